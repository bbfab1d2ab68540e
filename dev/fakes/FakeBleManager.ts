import { Emitter } from '../../utils/Emitter';

interface FakeBleError {
  errorCode: number;
}

type ResultListener<Value> = (error: FakeBleError | null, value: Value | null) => void;

interface Subscription {
  remove(): void;
}

const OPERATION_CANCELLED: FakeBleError = { errorCode: 2 };

export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** react-native-ble-plx's `BleManager` on Android, with one indoor bike in range. */
export class FakeBleManager {
  isDeviceInRange = true;
  isConnected = false;
  failingOperation?: 'requestMtu' | 'discover';
  requestedMtu?: number;
  readValue: string | null = null;
  readonly writtenValues: string[] = [];
  scanListener?: ResultListener<object>;
  scanArguments?: unknown[];
  readonly monitors = new Set<ResultListener<{ value: string }>>();
  rejectPendingConnection?: (error: Error) => void;
  private adapterState = 'PoweredOn';
  private isDiscovered = false;
  private readonly stateChanges = new Emitter<string>();
  private readonly disconnects = new Emitter();

  setAdapterState(state: string): void {
    this.adapterState = state;
    this.stateChanges.emit(state);
  }

  dropLink(): void {
    this.isConnected = false;
    this.isDiscovered = false;
    this.disconnects.emit();
  }

  onStateChange(listener: (state: string) => void, emitCurrentState = false): Subscription {
    if (emitCurrentState) void Promise.resolve(this.adapterState).then(listener);
    return { remove: this.stateChanges.subscribe(listener) };
  }

  /** Errors reach the listener, not the promise. */
  async startDeviceScan(
    uuids: unknown,
    options: unknown,
    listener: ResultListener<object>,
  ): Promise<void> {
    this.scanArguments = [uuids, options];
    this.scanListener = listener;
  }

  async stopDeviceScan(): Promise<void> {
    this.scanListener = undefined;
  }

  async connectToDevice(): Promise<void> {
    // The library awaits `isDeviceConnected` here, and a cancel finds nothing to cancel yet.
    await Promise.resolve();
    if (!this.isDeviceInRange) {
      await new Promise((_resolve, reject) => (this.rejectPendingConnection = reject));
    }
    this.isConnected = true;
  }

  /** The app's own cancel is reported as a disconnect too. */
  async cancelDeviceConnection(): Promise<void> {
    if (!this.isConnected && !this.rejectPendingConnection)
      throw new Error('Device is not connected');
    this.rejectPendingConnection?.(new Error('Operation was cancelled'));
    this.rejectPendingConnection = undefined;
    this.dropLink();
  }

  onDeviceDisconnected(_deviceId: string, listener: () => void): Subscription {
    return { remove: this.disconnects.subscribe(listener) };
  }

  async requestMTUForDevice(_deviceId: string, mtu: number): Promise<void> {
    if (this.failingOperation === 'requestMtu') throw new Error('Device could not change MTU size');
    this.requestedMtu = mtu;
  }

  async discoverAllServicesAndCharacteristicsForDevice(): Promise<void> {
    if (this.failingOperation === 'discover') throw new Error('Services discovery failed');
    this.isDiscovered = true;
  }

  async servicesForDevice(): Promise<{ uuid: string }[]> {
    if (!this.isDiscovered) throw new Error('Services not discovered');
    return [{ uuid: expandUuid('1826') }];
  }

  async characteristicsForDevice(): Promise<{ uuid: string }[]> {
    return [{ uuid: expandUuid('2ad2') }];
  }

  async readCharacteristicForDevice(): Promise<{ value: string | null }> {
    return { value: this.readValue };
  }

  async writeCharacteristicWithResponseForDevice(
    _deviceId: string,
    _serviceUuid: string,
    _characteristicUuid: string,
    base64Value: string,
  ): Promise<void> {
    this.writtenValues.push(base64Value);
  }

  monitorCharacteristicForDevice(
    _deviceId: string,
    _serviceUuid: string,
    _characteristicUuid: string,
    listener: ResultListener<{ value: string }>,
  ): Subscription {
    this.monitors.add(listener);
    // The monitor ends only when the native module has answered, and then reports an error.
    const endMonitor = (): void => {
      this.monitors.delete(listener);
      listener(OPERATION_CANCELLED, null);
    };
    return { remove: () => void Promise.resolve().then(endMonitor) };
  }

  sendNotification(base64Value: string): void {
    for (const listener of this.monitors) listener(null, { value: base64Value });
  }
}
