import type { StoreApi } from 'zustand/vanilla';

import type { BleConnection, BleTransport } from '../../bluetooth/BleTransport';
import { createLoggedConnection, type PacketLog } from '../../bluetooth/PacketLog';
import { openStrapLink, type StrapLink } from '../../bluetooth/sensors/StrapLink';
import type { Device, DeviceSettings } from '../../domain/device';
import type { Clock } from '../../utils/clock';
import { Emitter } from '../../utils/Emitter';
import type { DeviceConnector, StopReconnecting } from './DeviceConnector';
import type { ConnectedStrap, ConnectionState } from './types';

interface StrapConnectionOptions {
  clock: Clock;
  bleTransport: BleTransport;
  connector: DeviceConnector;
  store: StoreApi<ConnectionState>;
  getPacketLog: () => PacketLog | undefined;
  rememberDevice: (device: Device) => Promise<void>;
}

/** Owns the strap's link and `strap` in the store. It retries only while there is a machine. */
export class StrapConnection {
  readonly heartRates = new Emitter<number | undefined>();
  private link?: StrapLink;
  /** The straps to connect without a tap. The first one that answers is used. */
  private candidates: readonly Device[] = [];
  private stopReconnecting?: StopReconnecting;

  constructor(private readonly options: StrapConnectionOptions) {
    options.store.subscribe(() => this.updateReconnecting());
  }

  attachLink(link: StrapLink, device: Device): void {
    void this.link?.closeConnection();
    this.link = link;
    this.setCandidates([]);
    link.subscribeToHeartRate((hr) => this.heartRates.emit(hr));
    link.subscribeToBattery((batteryPct) => this.updateStrap({ batteryPct }));
    link.subscribeToDisconnect(() => this.handleLinkLoss());
    this.options.store.setState({
      strap: { device, status: 'connected', batteryPct: link.initialBatteryPct },
    });
  }

  connectFirstAvailable(straps: readonly Device[]): void {
    if (!this.getStrap()) this.setCandidates(straps);
  }

  applySettings(deviceId: string, changes: Partial<DeviceSettings>): void {
    const device = this.getStrap()?.device;
    if (device?.id === deviceId) this.updateStrap({ device: { ...device, ...changes } });
    if (this.candidates.some(({ id }) => id === deviceId)) {
      this.setCandidates(
        this.candidates.map((strap) => (strap.id === deviceId ? { ...strap, ...changes } : strap)),
      );
    }
  }

  async forgetStrap(deviceId: string): Promise<void> {
    if (this.getStrap()?.device.id === deviceId) await this.closeConnection();
    else this.setCandidates(this.candidates.filter(({ id }) => id !== deviceId));
  }

  async closeConnection(): Promise<void> {
    const closing = this.closeLink();
    this.setCandidates([]);
    this.options.store.setState({ strap: undefined });
    await closing;
  }

  private async closeLink(): Promise<void> {
    const { link } = this;
    if (!link) return;
    this.link = undefined;
    this.heartRates.emit(undefined);
    await link.closeConnection();
  }

  private handleLinkLoss(): void {
    void this.closeLink();
    const strap = this.getStrap();
    this.updateStrap({ status: 'reconnecting' });
    if (strap) this.setCandidates([strap.device]);
  }

  private setCandidates(candidates: readonly Device[]): void {
    this.cancelAttempts();
    this.candidates = candidates;
    this.updateReconnecting();
  }

  private updateReconnecting(): void {
    if (this.candidates.length === 0) return;
    const { machine, isBluetoothOff } = this.options.store.getState();
    if (!machine) {
      void this.closeConnection();
    } else if (machine.status === 'connected' && !isBluetoothOff) {
      this.stopReconnecting ??= this.startReconnecting();
    } else {
      // Android makes one attempt at a time, so an absent strap would delay the machine's reconnect.
      this.cancelAttempts();
    }
  }

  private startReconnecting(): StopReconnecting {
    const { clock, bleTransport, connector, getPacketLog, rememberDevice } = this.options;
    const requests = this.candidates.map((candidate) => ({
      deviceId: candidate.id,
      openLink: (connection: BleConnection) =>
        openStrapLink(createLoggedConnection(connection, getPacketLog), clock),
      attachLink: (link: StrapLink) => {
        const device = { ...candidate, lastConnectedAtMs: clock.getTimeMs() };
        this.attachLink(link, device);
        void rememberDevice(device);
      },
    }));
    if (!bleTransport.supportsPendingConnection) return connector.startReconnecting(requests);

    // A pending attempt never times out, so each strap needs its own.
    const stopFunctions = requests.map((request) => connector.startReconnecting([request]));
    return () => stopFunctions.forEach((stopReconnecting) => stopReconnecting());
  }

  private cancelAttempts(): void {
    this.stopReconnecting?.();
    this.stopReconnecting = undefined;
  }

  private getStrap(): ConnectedStrap | undefined {
    return this.options.store.getState().strap;
  }

  private updateStrap(changes: Partial<ConnectedStrap>): void {
    const strap = this.getStrap();
    if (strap) this.options.store.setState({ strap: { ...strap, ...changes } });
  }
}
