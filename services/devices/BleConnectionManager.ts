import { createStore } from 'zustand/vanilla';

import type { BleConnection, BleTransport } from '../../bluetooth/BleTransport';
import { identifyProtocol } from '../../bluetooth/identifyDevice';
import type { MachineLink } from '../../bluetooth/MachineLink';
import { UnknownMachineKindError, UnsupportedDeviceError } from '../../bluetooth/openMachineLink';
import { createLoggedConnection, PacketLog } from '../../bluetooth/PacketLog';
import { openStrapLink, StrapLink } from '../../bluetooth/sensors/StrapLink';
import { deleteDevice, findDevice, listDevices, saveDevice } from '../../database/deviceRepository';
import { type Device, type DeviceSettings, getMachineKind } from '../../domain/device';
import type { CommandResult, MachineCommand, MachineKind } from '../../domain/machine';
import { TimeoutError } from '../../utils/clock';
import type { Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { BluetoothAccess } from './BluetoothAccess';
import { type ConnectTarget, createConnectTarget, createDeviceRecord } from './connectTarget';
import { DeviceConnector } from './DeviceConnector';
import { MachineConnection } from './MachineConnection';
import { observeAdapterState } from './observeAdapterState';
import { scanAfterBluetoothRestart } from './scanAfterBluetoothRestart';
import { StrapConnection } from './StrapConnection';
import type { ConnectionManager, ConnectionState, ConnectResult, DiscoveredDevice } from './types';

type ConnectionManagerOptions = Pick<
  AccountContext,
  'clock' | 'database' | 'refreshLocalQueries'
> & {
  bleTransport: BleTransport;
  bluetoothAccess: Pick<BluetoothAccess, 'requestPermission'>;
};

function convertConnectError(error: unknown): ConnectResult {
  if (error instanceof UnknownMachineKindError) return { type: 'kindRequired' };
  if (error instanceof UnsupportedDeviceError)
    return { type: 'failed', reason: 'unsupportedDevice' };
  return { type: 'failed', reason: error instanceof TimeoutError ? 'timeout' : 'error' };
}

export class BleConnectionManager implements ConnectionManager {
  readonly store = createStore<ConnectionState>(() => ({
    isBluetoothOff: false,
    hasPacketLog: false,
  }));
  readonly machineReadings: ConnectionManager['machineReadings'];
  readonly machineEvents: ConnectionManager['machineEvents'];
  readonly strapHeartRates: ConnectionManager['strapHeartRates'];
  private readonly connector: DeviceConnector;
  private readonly machine: MachineConnection;
  private readonly strap: StrapConnection;
  private readonly pendingResults = new Map<string, Promise<ConnectResult>>();
  private lastPacketLog?: PacketLog;
  private unsubscribeFromAdapter?: Unsubscribe;

  constructor(private readonly options: ConnectionManagerOptions) {
    this.connector = new DeviceConnector(options);
    const sharedOptions = { ...options, connector: this.connector, store: this.store };
    this.machine = new MachineConnection(sharedOptions);
    this.strap = new StrapConnection({
      ...sharedOptions,
      getPacketLog: () => this.machine.packetLog,
      rememberDevice: (device) => this.rememberDevice(device),
    });
    scanAfterBluetoothRestart(this.store, options);
    this.machineReadings = this.machine.readings;
    this.machineEvents = this.machine.events;
    this.strapHeartRates = this.strap.heartRates;
  }

  /** A second call for a device that is still connecting shares the first call's result. */
  connectDevice(device: DiscoveredDevice, machineKind?: MachineKind): Promise<ConnectResult> {
    const result =
      this.pendingResults.get(device.id) ??
      this.runConnect(device, machineKind)
        .catch(convertConnectError)
        .finally(() => this.pendingResults.delete(device.id));
    this.pendingResults.set(device.id, result);
    return result;
  }

  keepMachineConnected(deviceId: string): void {
    const isCurrentMachine = this.store.getState().machine?.device.id === deviceId;
    if (!isCurrentMachine) void this.machine.closeConnection();
    this.machine.keptDeviceId = deviceId;
    // If the device cannot be read, the session ends by its reconnect timeout.
    if (!isCurrentMachine) this.restoreMachine(deviceId).catch(() => undefined);
  }

  disconnectMachine(): Promise<void> {
    return this.machine.closeConnection();
  }

  disconnectStrap(): Promise<void> {
    return this.strap.closeConnection();
  }

  sendCommand(command: MachineCommand): Promise<CommandResult> {
    return this.machine.sendCommand(command);
  }

  listDevices(): Promise<Device[]> {
    return listDevices(this.options.database);
  }

  async updateDevice(deviceId: string, changes: Partial<DeviceSettings>): Promise<void> {
    this.machine.applySettings(deviceId, changes);
    this.strap.applySettings(deviceId, changes);
    await this.options.database.runExclusive(async (executor) => {
      const device = await findDevice(executor, deviceId);
      if (device) await saveDevice(executor, { ...device, ...changes });
    });
    this.options.refreshLocalQueries();
  }

  /** The machine of an open session stays connected until that session ends. */
  async forgetDevice(deviceId: string): Promise<void> {
    const isCurrentMachine = this.store.getState().machine?.device.id === deviceId;
    if (isCurrentMachine && this.machine.keptDeviceId !== deviceId) await this.disconnectMachine();
    await this.strap.forgetStrap(deviceId);
    await deleteDevice(this.options.database, deviceId);
    this.options.refreshLocalQueries();
  }

  exportPacketLog(): string {
    return this.lastPacketLog?.formatJsonLines() ?? '';
  }

  async dispose(): Promise<void> {
    this.unsubscribeFromAdapter?.();
    this.connector.dispose();
    await Promise.all([this.disconnectMachine(), this.disconnectStrap()]);
  }

  private async runConnect(
    discoveredDevice: DiscoveredDevice,
    chosenKind: MachineKind | undefined,
  ): Promise<ConnectResult> {
    const deviceId = discoveredDevice.id;
    this.observeAdapter();
    const isPermitted = await this.options.bluetoothAccess.requestPermission();
    if (!isPermitted) return { type: 'failed', reason: 'error' };
    const storedDevice = await findDevice(this.options.database, deviceId);

    // On Android, connecting to a connected device would disconnect it first.
    const { machine, strap } = this.store.getState();
    if (strap?.device.id === deviceId && strap.status === 'connected') {
      return { type: 'strapConnected' };
    }
    if (machine?.device.id === deviceId && machine.status === 'connected') {
      if (chosenKind)
        await this.updateDevice(deviceId, { kind: chosenKind, isKindConfirmed: true });
      return { type: 'machineConnected' };
    }
    return this.connectTarget(createConnectTarget(discoveredDevice, storedDevice, chosenKind));
  }

  private async connectTarget(target: ConnectTarget): Promise<ConnectResult> {
    const packetLog = new PacketLog(this.options.clock);
    const device = await this.connector.connectOnce({
      deviceId: target.deviceId,
      openLink: (connection) => this.openLink(connection, target, packetLog),
      attachLink: (link) => this.attachLink(link, target, packetLog),
    });
    await this.rememberDevice(device);
    if (device.kind === 'hrStrap') return { type: 'strapConnected' };
    await this.connectRememberedStraps();
    return { type: 'machineConnected' };
  }

  private openLink(
    connection: BleConnection,
    target: ConnectTarget,
    packetLog: PacketLog,
  ): Promise<MachineLink | StrapLink> {
    if (identifyProtocol(connection, target) === 'hrs') {
      // While there is a machine, its log also holds the strap's packets.
      if (!this.machine.packetLog) this.publishPacketLog(packetLog);
      const getLog = (): PacketLog => this.machine.packetLog ?? packetLog;
      return openStrapLink(createLoggedConnection(connection, getLog), this.options.clock);
    }
    this.assertMachineReplaceable(target.deviceId);
    this.publishPacketLog(packetLog);
    const loggedConnection = createLoggedConnection(connection, () => packetLog);
    return this.machine.openLink(loggedConnection, target);
  }

  private attachLink(
    link: MachineLink | StrapLink,
    target: ConnectTarget,
    packetLog: PacketLog,
  ): Device {
    const device = createDeviceRecord(target, link, this.options.clock.getTimeMs());
    if (link instanceof StrapLink) {
      this.strap.attachLink(link, device);
    } else {
      this.assertMachineReplaceable(target.deviceId);
      this.machine.attachLink(link, device, packetLog);
    }
    return device;
  }

  /** Another machine's readings must not enter the open session. */
  private assertMachineReplaceable(deviceId: string): void {
    const { keptDeviceId = deviceId } = this.machine;
    if (keptDeviceId !== deviceId) throw new Error('deviceId differs from keptDeviceId');
  }

  private async restoreMachine(deviceId: string): Promise<void> {
    this.observeAdapter();
    const device = await findDevice(this.options.database, deviceId);
    const machineKind = getMachineKind(device?.kind);
    const isStillNeeded = this.machine.keptDeviceId === deviceId && !this.store.getState().machine;
    if (!device || !machineKind || !isStillNeeded) return;

    const packetLog = new PacketLog(this.options.clock);
    this.publishPacketLog(packetLog);
    this.machine.restoreMachine(device, machineKind, packetLog);
    await this.connectRememberedStraps();
  }

  private async connectRememberedStraps(): Promise<void> {
    const devices = await this.listDevices();
    this.strap.connectFirstAvailable(devices.filter(({ kind }) => kind === 'hrStrap'));
  }

  private async rememberDevice(device: Device): Promise<void> {
    try {
      await saveDevice(this.options.database, device);
      this.options.refreshLocalQueries();
    } catch {
      // Full storage must not prevent a workout. The next connection saves the device again.
    }
  }

  private publishPacketLog(packetLog: PacketLog): void {
    this.lastPacketLog = packetLog;
    this.store.setState({ hasPacketLog: true });
  }

  /** Deferred until the first connection, because it shows the permission prompt on iOS. */
  private observeAdapter(): void {
    this.unsubscribeFromAdapter ??= observeAdapterState(this.options.bleTransport, (state) => {
      this.store.setState({ isBluetoothOff: state === 'off' });
    });
  }
}
