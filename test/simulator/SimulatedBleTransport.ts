import type {
  AdapterState,
  Advertisement,
  BleConnection,
  BleTransport,
  ScanFailure,
} from '../../bluetooth/BleTransport';
import type { MachineKind } from '../../domain/machine';
import type { Clock } from '../../utils/clock';
import { Emitter, type Unsubscribe } from '../../utils/Emitter';
import { createMachineConfig, type MachineOptions } from './ftms/machineConfig';
import { PacketLogPlayer } from './PacketLogPlayer';
import { parsePacketLog } from './parsePacketLog';
import {
  type AdvertisementOptions,
  type DeviceContext,
  type DeviceOptions,
  SimulatedDevice,
} from './SimulatedDevice';
import { SimulatedMachine } from './SimulatedMachine';
import { type McfBikeOptions, SimulatedMcfBike } from './SimulatedMcfBike';
import { type SensorType, SimulatedSensor } from './SimulatedSensor';
import { SimulatedStrap, type StrapOptions } from './SimulatedStrap';
import { SimulatedUser } from './SimulatedUser';

const ADVERTISING_INTERVAL_MS = 1000;

/** A Bluetooth adapter and the devices around it. It exchanges the bytes that real devices do. */
export class SimulatedBleTransport implements BleTransport {
  /** The person on the connected equipment, whom every strap measures. */
  readonly user: SimulatedUser;
  /** Set to true to act as iOS. */
  supportsPendingConnection = false;
  /** Makes scans fail. */
  scanFailure?: ScanFailure;
  /** The number of `connectDevice` calls so far. */
  connectionAttemptCount = 0;

  private readonly devices: SimulatedDevice[] = [];
  private readonly adapterStates = new Emitter<AdapterState>();
  /** Each function settles its connection attempt if the outcome is known by now. */
  private readonly pendingAttempts = new Set<() => void>();
  private readonly activeScans = new Set<() => void>();
  private currentAdapterState: AdapterState = 'on';

  constructor(private readonly clock: Clock) {
    this.user = new SimulatedUser(clock);
  }

  get adapterState(): AdapterState {
    return this.currentAdapterState;
  }

  addMachine(kind: MachineKind, options: MachineOptions = {}): SimulatedMachine {
    const config = createMachineConfig(kind, options);
    return this.registerDevice((context) => new SimulatedMachine(context, kind, config));
  }

  addStrap(options: StrapOptions = {}): SimulatedStrap {
    return this.registerDevice((context) => new SimulatedStrap(context, options));
  }

  addMcfBike(options: McfBikeOptions = {}): SimulatedMcfBike {
    return this.registerDevice((context) => new SimulatedMcfBike(context, options));
  }

  addSensor(type: SensorType, options: AdvertisementOptions = {}): SimulatedSensor {
    return this.registerDevice((context) => new SimulatedSensor(context, type, options));
  }

  /** Adds a device that sends only what `sendNotification` is given. */
  addDevice(options: DeviceOptions): SimulatedDevice {
    return this.registerDevice((context) => new SimulatedDevice(context, options));
  }

  /** Throws an error that names the first invalid line of `jsonLines`. */
  addPacketLog(jsonLines: string): PacketLogPlayer {
    const packets = parsePacketLog(jsonLines);
    return new PacketLogPlayer(this.clock, packets, (options) => this.addDevice(options));
  }

  /** Any state but `on` drops every link and rejects every pending connection attempt. */
  setAdapterState(state: AdapterState): void {
    this.currentAdapterState = state;
    this.adapterStates.emit(state);
    if (state !== 'on') this.dropAllLinks();
    this.settlePendingAttempts();
  }

  private dropAllLinks(): void {
    for (const device of this.devices) device.dropLink();
  }

  countConnections(): number {
    return this.devices.filter((device) => device.isConnected).length;
  }

  countPendingConnections(): number {
    return this.pendingAttempts.size;
  }

  countSubscriptions(): number {
    return this.devices.flatMap((device) => device.listSubscribedUuids()).length;
  }

  countScans(): number {
    return this.activeScans.size;
  }

  async getAdapterState(): Promise<AdapterState> {
    return this.adapterState;
  }

  subscribeToAdapterState(listener: (state: AdapterState) => void): Unsubscribe {
    return this.adapterStates.subscribe(listener);
  }

  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe {
    const reportResults = (): void => {
      if (!this.activeScans.has(reportResults)) return;
      const failure = this.adapterState === 'on' ? this.scanFailure : 'failed';
      if (failure) {
        stopScan();
        onFailure(failure);
        return;
      }
      for (const device of this.devices) {
        if (device.isPoweredOn && !device.isConnected) onAdvertisement(device.advertisement);
      }
    };
    const cancelTimer = this.clock.setInterval(reportResults, ADVERTISING_INTERVAL_MS);
    const stopScan = (): void => {
      cancelTimer();
      this.activeScans.delete(reportResults);
    };
    this.activeScans.add(reportResults);
    void Promise.resolve().then(reportResults);
    return stopScan;
  }

  async connectDevice(deviceId: string, signal: AbortSignal): Promise<BleConnection> {
    this.connectionAttemptCount++;
    return new Promise((resolve, reject) => {
      const settleAttempt = (): void => {
        const outcome = this.attemptConnection(deviceId, signal);
        if (outcome === 'pending') return;
        this.pendingAttempts.delete(settleAttempt);
        signal.removeEventListener('abort', settleAttempt);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      };
      this.pendingAttempts.add(settleAttempt);
      signal.addEventListener('abort', settleAttempt);
      settleAttempt();
    });
  }

  private attemptConnection(
    deviceId: string,
    signal: AbortSignal,
  ): BleConnection | Error | 'pending' {
    if (signal.aborted) return new Error(`connection to ${deviceId} was cancelled`);
    if (this.adapterState !== 'on') return new Error(`adapter state is ${this.adapterState}`);
    const device = this.devices.find(({ id }) => id === deviceId);
    if (!device?.isPoweredOn) return 'pending';
    if (device.isConnected) return new Error(`device ${deviceId} is already connected`);
    if (device.refusesConnections) return new Error(`device ${deviceId} refused the connection`);
    return device.acceptConnection();
  }

  private settlePendingAttempts(): void {
    for (const settleAttempt of [...this.pendingAttempts]) settleAttempt();
  }

  private registerDevice<Device extends SimulatedDevice>(
    createDevice: (context: DeviceContext) => Device,
  ): Device {
    const addressSuffix = (this.devices.length + 1).toString(16).toUpperCase().padStart(2, '0');
    const device = createDevice({
      deviceId: `C4:7F:51:0A:3E:${addressSuffix}`,
      clock: this.clock,
      user: this.user,
      onPowerOn: () => this.settlePendingAttempts(),
    });
    this.devices.push(device);
    return device;
  }
}
