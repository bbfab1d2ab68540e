import type { BluetoothAccess } from '../../services/devices/BluetoothAccess';
import type { SimulatedBleTransport } from '../../test/simulator/SimulatedBleTransport';

/** `undetermined` is granted at the first prompt, and `denied` stays denied. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

/** A user who answers the system's prompts, and agrees to turn on the adapter of `transport`. */
export class FakeBluetoothAccess implements BluetoothAccess {
  permissionState: PermissionState = 'granted';
  readonly openedSettings: ('app' | 'location')[] = [];

  constructor(private readonly transport?: SimulatedBleTransport) {}

  async hasPermission(): Promise<boolean> {
    return this.permissionState === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permissionState === 'undetermined') this.permissionState = 'granted';
    return this.hasPermission();
  }

  async requestEnableAdapter(): Promise<void> {
    this.transport?.setAdapterState('on');
  }

  async openAppSettings(): Promise<void> {
    this.openedSettings.push('app');
  }

  async openLocationSettings(): Promise<void> {
    this.openedSettings.push('location');
  }
}
