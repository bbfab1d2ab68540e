import type { Advertisement, BleConnection, Uuid } from '../../bluetooth/BleTransport';
import type { CancelTimer, Clock } from '../../utils/clock';
import { SimulatedConnection } from './SimulatedConnection';
import type { SimulatedUser } from './SimulatedUser';

const PACKET_INTERVAL_MS = 1000;
/** Successive packets are late by these fractions of `jitterMs`, so that runs are repeatable. */
const JITTER_FRACTIONS = [0.1, 0.9, 0, 0.6, 1, 0.2, 0.75];

/** What the transport gives to each of its devices. */
export interface DeviceContext {
  deviceId: string;
  clock: Clock;
  user: SimulatedUser;
  onPowerOn: () => void;
}

export type AdvertisementOptions = Partial<Omit<Advertisement, 'deviceId'>>;

export interface DeviceOptions extends AdvertisementOptions {
  /** The characteristics of each service. By default, every service is advertised. */
  services: Record<Uuid, readonly Uuid[]>;
  /** A read of any other characteristic fails. */
  readValues?: Record<Uuid, ArrayLike<number>>;
}

/** A peripheral that accepts one connection. It holds timers only while it is connected. */
export class SimulatedDevice {
  readonly id: string;
  readonly advertisement: Advertisement;
  /** Replace an entry for a malformed read, or delete it for a failing one. */
  readonly readValues: Map<Uuid, ArrayLike<number>>;
  /** Suppresses the periodic packets while the link stays up. */
  isSilent = false;
  /** The maximum delay of a periodic packet, below 1000. The mean rate stays 1 Hz. */
  jitterMs = 0;
  /** Makes connection attempts fail at once. */
  refusesConnections = false;

  private hasPower = true;
  private connection?: SimulatedConnection;
  private cancelPacketTimer?: CancelTimer;

  constructor(
    protected readonly context: DeviceContext,
    private readonly deviceOptions: DeviceOptions,
  ) {
    const { name, rssiDbm = -58, services, serviceData = {}, readValues = {} } = deviceOptions;
    const serviceUuids = deviceOptions.serviceUuids ?? Object.keys(services);
    this.id = context.deviceId;
    this.advertisement = { deviceId: this.id, name, rssiDbm, serviceUuids, serviceData };
    this.readValues = new Map(Object.entries(readValues));
  }

  get isPoweredOn(): boolean {
    return this.hasPower;
  }

  get isConnected(): boolean {
    return this.connection !== undefined;
  }

  /** The device accepts a new connection at once. */
  dropLink(): void {
    this.connection?.dropLink();
  }

  /** Turns the radio off, which equals leaving the range: counters and a belt keep running. */
  powerOff(): void {
    this.hasPower = false;
    this.dropLink();
  }

  powerOn(): void {
    this.hasPower = true;
    this.context.onPowerOn();
  }

  sendNotification(characteristicUuid: Uuid, bytes: ArrayLike<number>): void {
    this.connection?.sendNotification(characteristicUuid, Uint8Array.from(bytes));
  }

  listSubscribedUuids(): Uuid[] {
    return this.connection?.listSubscribedUuids() ?? [];
  }

  /** For the transport only. */
  acceptConnection(): BleConnection {
    const connection = new SimulatedConnection({
      characteristics: Object.entries(this.deviceOptions.services).flatMap(([serviceUuid, uuids]) =>
        uuids.map((characteristicUuid) => ({ serviceUuid, characteristicUuid })),
      ),
      handleRead: (uuid) => this.handleRead(uuid),
      handleWrite: (uuid, bytes) => this.handleWrite?.(uuid, bytes),
      handleDisconnect: () => {
        this.connection = undefined;
        this.cancelPacketTimer?.();
        this.handleDisconnect?.();
      },
    });
    this.connection = connection;
    this.handleConnect?.();
    if (this.sendPeriodicPackets) this.schedulePacket(0, 0);
    return connection;
  }

  protected handleConnect?(): void;
  protected handleDisconnect?(): void;
  /** An exception becomes the ATT error of the write. */
  protected handleWrite?(characteristicUuid: Uuid, bytes: Uint8Array): void;
  protected sendPeriodicPackets?(): void;

  private handleRead(characteristicUuid: Uuid): Uint8Array {
    const bytes = this.readValues.get(characteristicUuid);
    if (!bytes) throw new Error(`characteristic ${characteristicUuid} is not readable`);
    return Uint8Array.from(bytes);
  }

  private schedulePacket(packetIndex: number, previousDelayMs: number): void {
    const jitterFraction = JITTER_FRACTIONS[packetIndex % JITTER_FRACTIONS.length]!;
    const delayMs = Math.round(this.jitterMs * jitterFraction);
    this.cancelPacketTimer = this.context.clock.setTimeout(
      () => {
        this.schedulePacket(packetIndex + 1, delayMs);
        if (!this.isSilent) this.sendPeriodicPackets?.();
      },
      PACKET_INTERVAL_MS + delayMs - previousDelayMs,
    );
  }
}
