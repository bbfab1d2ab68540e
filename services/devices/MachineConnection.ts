import type { StoreApi } from 'zustand/vanilla';

import type { BleConnection } from '../../bluetooth/BleTransport';
import type { MachineLink } from '../../bluetooth/MachineLink';
import { type MachineLinkOptions, openMachineLink } from '../../bluetooth/openMachineLink';
import { createLoggedConnection, type PacketLog } from '../../bluetooth/PacketLog';
import {
  convertEventToKmh,
  convertReadingToKmh,
  DEFAULT_DEVICE_SETTINGS,
  type Device,
  type DeviceSettings,
  getMachineKind,
} from '../../domain/device';
import {
  type CommandResult,
  type MachineCapabilities,
  type MachineCommand,
  type MachineKind,
  type MachineReading,
  READ_ONLY_CAPABILITIES,
} from '../../domain/machine';
import type { Clock } from '../../utils/clock';
import { Emitter } from '../../utils/Emitter';
import type { DeviceConnector, StopReconnecting } from './DeviceConnector';
import type { ConnectedMachine, ConnectionEvent, ConnectionState } from './types';

interface MachineConnectionOptions {
  clock: Clock;
  connector: DeviceConnector;
  store: StoreApi<ConnectionState>;
}

/** The speed safety rules exist only for belts, so no other machine accepts a speed target. */
function selectCapabilities(link: MachineLink, machineKind: MachineKind): MachineCapabilities {
  const controllableSettings = link.capabilities.controllableSettings.filter(
    (setting) => setting !== 'speedKmh' || machineKind === 'treadmill' || link.capabilities.hasBelt,
  );
  return { ...link.capabilities, controllableSettings };
}

/** Owns the machine's link and `machine` in the store, across reconnects. */
export class MachineConnection {
  readonly readings = new Emitter<MachineReading>();
  readonly events = new Emitter<ConnectionEvent>();
  /** The machine of the open session, which is reconnected after a link loss. */
  keptDeviceId?: string;
  packetLog?: PacketLog;
  private link?: MachineLink;
  private hasSentCommand = false;
  private stopReconnecting?: StopReconnecting;

  constructor(private readonly options: MachineConnectionOptions) {
    options.store.subscribe(() => this.updateReconnecting());
  }

  openLink(
    connection: BleConnection,
    linkOptions: Omit<MachineLinkOptions, 'clock' | 'getResistanceFormat'>,
  ): Promise<MachineLink> {
    return openMachineLink(connection, {
      ...linkOptions,
      clock: this.options.clock,
      getResistanceFormat: () => this.getSettings().resistanceFormat,
    });
  }

  attachLink(link: MachineLink, device: Device, packetLog: PacketLog | undefined): void {
    const wasReconnecting = this.getMachine()?.status === 'reconnecting';
    void this.link?.closeConnection();
    this.link = link;
    this.packetLog = packetLog;
    this.hasSentCommand &&= wasReconnecting;

    link.subscribeToReadings((reading) => {
      this.readings.emit(convertReadingToKmh(reading, this.getSettings().dataSpeedUnit));
    });
    link.subscribeToEvents((event) => {
      if (event.type === 'disconnected') this.handleLinkLoss();
      this.events.emit(convertEventToKmh(event, this.getSettings().dataSpeedUnit));
    });

    const { machineKind } = link;
    const capabilities = selectCapabilities(link, machineKind);
    this.setMachine({ device, machineKind, capabilities, status: 'connected' });
    if (wasReconnecting) this.events.emit({ type: 'reconnected' });
  }

  /** Starts reconnecting to a machine that has no link, as after a restart of the app. */
  restoreMachine(device: Device, machineKind: MachineKind, packetLog: PacketLog): void {
    this.packetLog = packetLog;
    const capabilities = READ_ONLY_CAPABILITIES;
    this.setMachine({ device, machineKind, capabilities, status: 'reconnecting' });
  }

  sendCommand(command: MachineCommand): Promise<CommandResult> {
    if (!this.link) return Promise.resolve('rejected');
    this.hasSentCommand = true;
    return this.link.sendCommand(command);
  }

  applySettings(deviceId: string, changes: Partial<DeviceSettings>): void {
    const machine = this.getMachine();
    if (machine?.device.id !== deviceId) return;
    const updatedMachine = { ...machine, device: { ...machine.device, ...changes } };
    const machineKind = getMachineKind(changes.kind);
    // An open session keeps its machine kind, and with it the safety rules of that kind.
    if (machineKind && this.link && this.keptDeviceId === undefined) {
      updatedMachine.machineKind = machineKind;
      updatedMachine.capabilities = selectCapabilities(this.link, machineKind);
    }
    this.setMachine(updatedMachine);
  }

  async closeConnection(): Promise<void> {
    const closing = this.link?.closeConnection();
    this.link = undefined;
    this.keptDeviceId = undefined;
    this.hasSentCommand = false;
    this.setMachine(undefined);
    await closing;
  }

  private handleLinkLoss(): void {
    void this.link?.closeConnection();
    this.link = undefined;
    const machine = this.getMachine();
    const isKept = machine !== undefined && machine.device.id === this.keptDeviceId;
    this.setMachine(isKept ? { ...machine, status: 'reconnecting' } : undefined);
  }

  private updateReconnecting(): void {
    const { machine, isBluetoothOff } = this.options.store.getState();
    if (machine?.status === 'reconnecting' && !isBluetoothOff) {
      this.stopReconnecting ??= this.startReconnecting(machine);
    } else {
      this.stopReconnecting?.();
      this.stopReconnecting = undefined;
    }
  }

  private startReconnecting({ device, machineKind }: ConnectedMachine): StopReconnecting {
    const openLink = (connection: BleConnection): Promise<MachineLink> =>
      this.openLink(
        createLoggedConnection(connection, () => this.packetLog),
        {
          advertisedName: device.advertisedName,
          knownKind: machineKind,
          shouldRequestControl: this.hasSentCommand,
        },
      );
    // The settings can change while the link is down.
    const attachLink = (link: MachineLink): void =>
      this.attachLink(link, this.getMachine()?.device ?? device, this.packetLog);
    return this.options.connector.startReconnecting([
      { deviceId: device.id, openLink, attachLink },
    ]);
  }

  private getMachine(): ConnectedMachine | undefined {
    return this.options.store.getState().machine;
  }

  private getSettings(): typeof DEFAULT_DEVICE_SETTINGS {
    return this.getMachine()?.device ?? DEFAULT_DEVICE_SETTINGS;
  }

  private setMachine(machine: ConnectedMachine | undefined): void {
    if (machine) this.packetLog?.describeDevice(machine.device);
    else this.packetLog = undefined;
    this.options.store.setState({ machine });
  }
}
