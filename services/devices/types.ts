import type { Device, DeviceKind, DeviceSettings } from '../../domain/device';
import type {
  CommandResult,
  MachineCapabilities,
  MachineCommand,
  MachineEvent,
  MachineKind,
  MachineReading,
} from '../../domain/machine';
import type { Subscribable } from '../../utils/Emitter';
import type { ReadableStore } from '../../utils/store';

export interface DiscoveredDevice {
  id: string;
  /** The stored name of a remembered device, else the advertised one. */
  name?: string;
  /** `other` advertises no known service. */
  category: 'machine' | 'strap' | 'other';
  kind?: DeviceKind;
  /** Absent for a remembered device that this scan has not seen. */
  rssiDbm?: number;
  isRemembered: boolean;
}

export type ScanStatus =
  | 'idle'
  | 'scanning'
  /** No machine advertised within 20 s. */
  | 'timedOut'
  | 'bluetoothOff'
  | 'permissionDenied'
  | 'locationOff'
  | 'unsupported'
  | 'failed';

export interface ScanState {
  status: ScanStatus;
  /** Remembered devices first, then in discovery order, so that rows do not move under a finger. */
  devices: readonly DiscoveredDevice[];
}

export interface DeviceScanner {
  readonly store: ReadableStore<ScanState>;
  /** Requests the permission if needed. The scan restarts by itself when Bluetooth turns on. */
  startScan(): Promise<void>;
  stopScan(): void;
}

export type LinkStatus = 'connected' | 'reconnecting';

export interface ConnectedMachine {
  device: Device;
  machineKind: MachineKind;
  capabilities: MachineCapabilities;
  status: LinkStatus;
}

export interface ConnectedStrap {
  device: Device;
  status: LinkStatus;
  batteryPct?: number;
}

export interface ConnectionState {
  machine?: ConnectedMachine;
  strap?: ConnectedStrap;
  isBluetoothOff: boolean;
  hasPacketLog: boolean;
}

export type ConnectResult =
  | { type: 'machineConnected' }
  | { type: 'strapConnected' }
  /** Ask the user, then call `connectDevice` again with `machineKind`. */
  | { type: 'kindRequired' }
  | { type: 'failed'; reason: 'timeout' | 'unsupportedDevice' | 'error' };

export type ConnectionEvent = MachineEvent | { type: 'reconnected' };

/** Owns the links to one machine and one strap. Its subscriptions stay valid across reconnects. */
export interface ConnectionManager {
  readonly store: ReadableStore<ConnectionState>;
  /** Readings in true km/h. Those of a device whose `dataSpeedUnit` is mph have no `distanceM`. */
  readonly machineReadings: Subscribable<MachineReading>;
  readonly machineEvents: Subscribable<ConnectionEvent>;
  /** `undefined` when the strap reports no valid value or its link is lost. */
  readonly strapHeartRates: Subscribable<number | undefined>;
  /**
   * Replaces the connected machine or strap, and remembers the device. Never rejects. Another
   * machine fails while `keepMachineConnected` is in force.
   */
  connectDevice(device: DiscoveredDevice, machineKind?: MachineKind): Promise<ConnectResult>;
  /**
   * Reconnects to the remembered machine whenever its link is down, until `disconnectMachine`.
   * Without this call, a link loss removes the machine from the store.
   */
  keepMachineConnected(deviceId: string): void;
  disconnectMachine(): Promise<void>;
  disconnectStrap(): Promise<void>;
  /** For `MachineController` only, which applies the safety rules and `commandSpeedUnit`. */
  sendCommand(command: MachineCommand): Promise<CommandResult>;
  listDevices(): Promise<Device[]>;
  /** Applies `changes` to the store synchronously, then stores them. */
  updateDevice(deviceId: string, changes: Partial<DeviceSettings>): Promise<void>;
  forgetDevice(deviceId: string): Promise<void>;
  /** The bounded packet log of the last connection, as JSON Lines without device addresses. */
  exportPacketLog(): string;
  dispose(): Promise<void>;
}
