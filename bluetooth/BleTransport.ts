import type { Unsubscribe } from '../utils/Emitter';

/** Lowercase. A Bluetooth SIG UUID has its 4-digit form (`1826`), any other the 128-bit form. */
export type Uuid = string;

export type AdapterState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface Advertisement {
  deviceId: string;
  name?: string;
  rssiDbm?: number;
  serviceUuids: readonly Uuid[];
  serviceData: Readonly<Partial<Record<Uuid, Uint8Array>>>;
}

export type ScanFailure = 'locationOff' | 'failed';

export interface CharacteristicId {
  serviceUuid: Uuid;
  characteristicUuid: Uuid;
}

/** One GATT connection. It is not reused after a disconnect. */
export interface BleConnection {
  /** The result of service discovery. */
  readonly characteristics: readonly CharacteristicId[];
  readCharacteristic(id: CharacteristicId): Promise<Uint8Array>;
  /** Writes with response. */
  writeCharacteristic(id: CharacteristicId, bytes: Uint8Array): Promise<void>;
  /**
   * Enables notifications or indications. Nothing signals completion, so await a read of another
   * characteristic before a write that depends on the subscription.
   */
  subscribeToCharacteristic(
    id: CharacteristicId,
    listener: (bytes: Uint8Array) => void,
  ): Unsubscribe;
  /** Reports link loss once. It does not fire for `closeConnection`. */
  subscribeToDisconnect(listener: () => void): Unsubscribe;
  /** Disconnects and removes every subscription. It never rejects. */
  closeConnection(): Promise<void>;
}

export interface BleTransport {
  /** True on iOS, where the system keeps a connection attempt pending while timers are stopped. */
  readonly supportsPendingConnection: boolean;
  /** Never rejects. */
  getAdapterState(): Promise<AdapterState>;
  subscribeToAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** Scans without a service filter until the returned function is called. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /**
   * Connects, requests a larger MTU and discovers services. The attempt has no timeout of its own
   * and can stay pending while the device is out of range. Aborting `signal` cancels and rejects it,
   * and has no effect once it has resolved. `onRadioConnected` is called before the discovery.
   */
  connectDevice(
    deviceId: string,
    signal: AbortSignal,
    onRadioConnected?: () => void,
  ): Promise<BleConnection>;
}
