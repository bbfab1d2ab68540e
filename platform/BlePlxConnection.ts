import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager } from 'react-native-ble-plx';

import type {
  BleConnection,
  BleTransport,
  CharacteristicId,
  Uuid,
} from '../bluetooth/BleTransport';
import { Emitter, type Unsubscribe } from '../utils/Emitter';

/** Android starts at 23, which truncates records over 20 bytes. iOS ignores the request. */
const REQUESTED_MTU = 247;
const SIG_UUID_PATTERN = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;

/** The library returns 128-bit UUIDs, and accepts both forms. */
export function shortenUuid(uuid: string): Uuid {
  return uuid.toLowerCase().replace(SIG_UUID_PATTERN, '$1');
}

/** One connection attempt on react-native-ble-plx, and the connection that it opens. */
export class BlePlxConnection implements BleConnection {
  readonly characteristics: CharacteristicId[] = [];
  private readonly disconnects = new Emitter();
  private readonly subscriptions = new Set<Unsubscribe>();
  private isClosed = false;

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
  ) {}

  async openConnection(transport: BleTransport, onRadioConnected?: () => void): Promise<void> {
    const { manager, deviceId } = this;
    await manager.connectToDevice(deviceId);
    if (this.isClosed) {
      // On Android the library awaits a query before it connects, and misses a cancel until then.
      await this.cancelNativeConnection();
      throw new Error('connection was closed while connectToDevice was pending');
    }
    onRadioConnected?.();

    // Android also reports failed attempts as disconnects, so this cannot be registered earlier.
    const subscription = manager.onDeviceDisconnected(deviceId, () => this.handleLinkLoss());
    this.subscriptions.add(() => subscription.remove());
    // Core Bluetooth reports no disconnect when Bluetooth is switched off.
    this.subscriptions.add(
      transport.subscribeToAdapterState((state) => {
        if (state !== 'on') this.handleLinkLoss();
      }),
    );

    await manager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(() => undefined);
    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    for (const service of await manager.servicesForDevice(deviceId)) {
      for (const { uuid } of await manager.characteristicsForDevice(deviceId, service.uuid)) {
        this.characteristics.push({
          serviceUuid: shortenUuid(service.uuid),
          characteristicUuid: shortenUuid(uuid),
        });
      }
    }
  }

  async readCharacteristic(id: CharacteristicId): Promise<Uint8Array> {
    const { value } = await this.manager.readCharacteristicForDevice(
      this.deviceId,
      id.serviceUuid,
      id.characteristicUuid,
    );
    return toByteArray(value ?? '');
  }

  async writeCharacteristic(id: CharacteristicId, bytes: Uint8Array): Promise<void> {
    // The library addresses a device, so a late write would reach that device's next connection.
    if (this.isClosed) throw new Error(`write to ${id.characteristicUuid} on a closed connection`);
    await this.manager.writeCharacteristicWithResponseForDevice(
      this.deviceId,
      id.serviceUuid,
      id.characteristicUuid,
      fromByteArray(bytes),
    );
  }

  subscribeToCharacteristic(
    id: CharacteristicId,
    listener: (bytes: Uint8Array) => void,
  ): Unsubscribe {
    if (this.isClosed) return () => undefined;
    const monitor = this.manager.monitorCharacteristicForDevice(
      this.deviceId,
      id.serviceUuid,
      id.characteristicUuid,
      // An error only ends the monitor: link loss has its own event. Values that are already
      // queued still arrive after `remove`.
      (_error, characteristic) => {
        if (characteristic?.value && this.subscriptions.has(unsubscribe)) {
          listener(toByteArray(characteristic.value));
        }
      },
    );
    const unsubscribe = (): void => {
      if (this.subscriptions.delete(unsubscribe)) monitor.remove();
    };
    this.subscriptions.add(unsubscribe);
    return unsubscribe;
  }

  subscribeToDisconnect(listener: () => void): Unsubscribe {
    return this.disconnects.subscribe(listener);
  }

  async closeConnection(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions.clear();
    await this.cancelNativeConnection();
  }

  private handleLinkLoss(): void {
    if (this.isClosed) return;
    void this.closeConnection();
    this.disconnects.emit();
  }

  /** The library rejects when the device is already disconnected. */
  private async cancelNativeConnection(): Promise<void> {
    await this.manager.cancelDeviceConnection(this.deviceId).catch(() => undefined);
  }
}
