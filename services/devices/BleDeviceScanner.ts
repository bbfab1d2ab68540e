import { createStore } from 'zustand/vanilla';

import type { AdapterState, Advertisement, BleTransport } from '../../bluetooth/BleTransport';
import { listDevices } from '../../database/deviceRepository';
import type { CancelTimer } from '../../utils/clock';
import type { Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { BluetoothAccess } from './BluetoothAccess';
import { describeRememberedDevice, hasSameIdentity, mergeAdvertisement } from './discoveredDevices';
import { observeAdapterState } from './observeAdapterState';
import type { DeviceScanner, DiscoveredDevice, ScanState, ScanStatus } from './types';

const SCAN_TIMEOUT_MS = 20_000;
/** A device advertises many times a second, and each update renders the list. */
const RSSI_UPDATE_INTERVAL_MS = 2000;
const MAX_OTHER_DEVICE_COUNT = 50;

const UNAVAILABLE_STATUSES: Record<Exclude<AdapterState, 'on'>, ScanStatus> = {
  off: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'unsupported',
};

type DeviceScannerOptions = Pick<AccountContext, 'clock' | 'database'> & {
  bleTransport: BleTransport;
  bluetoothAccess: Pick<BluetoothAccess, 'requestPermission'>;
};

export class BleDeviceScanner implements DeviceScanner {
  readonly store = createStore<ScanState>(() => ({ status: 'idle', devices: [] }));
  private readonly updateTimesMs = new Map<string, number>();
  /** Changes at each start and stop, so that a `startScan` that was waiting does not continue. */
  private scanId = 0;
  private unsubscribeFromAdapter?: Unsubscribe;
  private stopTransportScan?: Unsubscribe;
  private cancelTimeout?: CancelTimer;

  constructor(private readonly options: DeviceScannerOptions) {}

  async startScan(): Promise<void> {
    const { database, bleTransport, bluetoothAccess } = this.options;
    this.resetScan('scanning');
    const { scanId } = this;
    try {
      const [rememberedDevices, isPermitted] = await Promise.all([
        listDevices(database),
        bluetoothAccess.requestPermission(),
      ]);
      if (scanId !== this.scanId) return;
      this.store.setState({
        status: isPermitted ? 'scanning' : 'permissionDenied',
        devices: rememberedDevices.map(describeRememberedDevice),
      });
      if (!isPermitted) return;
      this.unsubscribeFromAdapter = observeAdapterState(bleTransport, (state) => {
        if (state === 'on') this.startRadioScan();
        else this.stopRadioScan(UNAVAILABLE_STATUSES[state]);
      });
    } catch {
      if (scanId === this.scanId) this.stopRadioScan('failed');
    }
  }

  stopScan(): void {
    this.resetScan('idle');
  }

  private resetScan(status: ScanStatus): void {
    this.scanId += 1;
    this.unsubscribeFromAdapter?.();
    this.unsubscribeFromAdapter = undefined;
    this.stopRadioScan(status);
  }

  private startRadioScan(): void {
    const { clock, bleTransport } = this.options;
    this.store.setState({ status: 'scanning' });
    this.cancelTimeout = clock.setTimeout(() => this.stopRadioScan('timedOut'), SCAN_TIMEOUT_MS);
    this.stopTransportScan = bleTransport.startScan(
      (advertisement) => this.handleAdvertisement(advertisement),
      (failure) => this.stopRadioScan(failure),
    );
  }

  private stopRadioScan(status: ScanStatus): void {
    this.cancelTimeout?.();
    this.stopTransportScan?.();
    this.stopTransportScan = undefined;
    this.updateTimesMs.clear();
    this.store.setState({ status });
  }

  private handleAdvertisement(advertisement: Advertisement): void {
    const { devices } = this.store.getState();
    const listedDevice = devices.find(({ id }) => id === advertisement.deviceId);
    const device = mergeAdvertisement(listedDevice, advertisement);
    if (device.category === 'machine') this.cancelTimeout?.();

    const shouldPublish = listedDevice
      ? !hasSameIdentity(listedDevice, device) || this.isRssiUpdateDue(device.id)
      : this.canListDevice(device);
    if (!shouldPublish) return;
    this.updateTimesMs.set(device.id, this.options.clock.getTimeMs());
    this.store.setState({
      devices: listedDevice
        ? devices.map((entry) => (entry === listedDevice ? device : entry))
        : [...devices, device],
    });
  }

  private isRssiUpdateDue(deviceId: string): boolean {
    const updatedAtMs = this.updateTimesMs.get(deviceId) ?? -Infinity;
    return this.options.clock.getTimeMs() - updatedAtMs >= RSSI_UPDATE_INTERVAL_MS;
  }

  /** Phones and beacons advertise neither a name nor a known service, and nobody could pick one. */
  private canListDevice({ category, name }: DiscoveredDevice): boolean {
    if (category !== 'other') return true;
    const otherDevices = this.store
      .getState()
      .devices.filter((entry) => entry.category === 'other');
    return name !== undefined && otherDevices.length < MAX_OTHER_DEVICE_COUNT;
  }
}
