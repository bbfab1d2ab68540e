import type { Device } from '../domain/device';
import type { Clock } from '../utils/clock';
import type { BleConnection, Uuid } from './BleTransport';
import { formatHex } from './bytes';
import { findNameRule } from './nameRules';

/** About an hour of a machine that notifies once a second. */
export const MAX_PACKET_COUNT = 4000;

interface Packet {
  characteristicUuid: Uuid;
  payloadHex: string;
  /** Absent for a notification or an indication. */
  operation?: 'discover' | 'read' | 'write' | 'disconnect';
  serviceUuid?: Uuid;
}

interface LogEntry extends Packet {
  offsetMs: number;
}

type DeviceDescription = Pick<Device, 'protocol' | 'kind' | 'dataSpeedUnit'> & {
  namePrefix?: string;
};

/** The latest packets of a connection, and its discovery and reads, which a replay always needs. */
export class PacketLog {
  private readonly setupEntries = new Map<string, LogEntry>();
  private readonly ringBuffer: LogEntry[] = [];
  private nextIndex = 0;
  private offsetMs = 0;
  private lastEntryAtMs: number;
  private device?: DeviceDescription;

  constructor(private readonly clock: Clock) {
    this.lastEntryAtMs = clock.getTimeMs();
  }

  /** Keeps only the part of the name that selects a rule, because a name can contain an address. */
  describeDevice({ advertisedName, protocol, kind, dataSpeedUnit }: Device): void {
    const namePrefix = findNameRule(advertisedName)?.namePrefix;
    this.device = { namePrefix, protocol, kind, dataSpeedUnit };
  }

  appendPacket(packet: Packet): void {
    const nowMs = this.clock.getTimeMs();
    this.offsetMs += Math.max(0, nowMs - this.lastEntryAtMs);
    this.lastEntryAtMs = nowMs;
    const entry = { offsetMs: this.offsetMs, ...packet };

    if (packet.operation === 'discover' || packet.operation === 'read') {
      const key = `${packet.operation} ${packet.characteristicUuid}`;
      if (!this.setupEntries.has(key)) this.setupEntries.set(key, entry);
      return;
    }
    this.ringBuffer[this.nextIndex] = entry;
    this.nextIndex = (this.nextIndex + 1) % MAX_PACKET_COUNT;
  }

  /** The first line also holds the description of the device. */
  formatJsonLines(): string {
    const entries = [
      ...this.setupEntries.values(),
      ...this.ringBuffer.slice(this.nextIndex),
      ...this.ringBuffer.slice(0, this.nextIndex),
    ].sort((first, second) => first.offsetMs - second.offsetMs);
    return entries
      .map((entry, index) => (index === 0 ? { ...entry, device: this.device } : entry))
      .map((entry) => `${JSON.stringify(entry)}\n`)
      .join('');
  }
}

/** Wraps `connection`, so that its traffic is appended to the log that `getLog` returns. */
export function createLoggedConnection(
  connection: BleConnection,
  getLog: () => PacketLog | undefined,
): BleConnection {
  function logBytes(
    characteristicUuid: Uuid,
    bytes: Uint8Array,
    operation?: 'read' | 'write',
  ): void {
    getLog()?.appendPacket({ characteristicUuid, payloadHex: formatHex(bytes), operation });
  }

  for (const id of connection.characteristics) {
    getLog()?.appendPacket({ ...id, payloadHex: '', operation: 'discover' });
  }
  connection.subscribeToDisconnect(() => {
    getLog()?.appendPacket({ characteristicUuid: '', payloadHex: '', operation: 'disconnect' });
  });

  const loggedUuids = new Set<Uuid>();
  return {
    characteristics: connection.characteristics,
    async readCharacteristic(id) {
      const bytes = await connection.readCharacteristic(id);
      logBytes(id.characteristicUuid, bytes, 'read');
      return bytes;
    },
    writeCharacteristic(id, bytes) {
      logBytes(id.characteristicUuid, bytes, 'write');
      return connection.writeCharacteristic(id, bytes);
    },
    subscribeToCharacteristic(id, listener) {
      const isFirstSubscription = !loggedUuids.has(id.characteristicUuid);
      loggedUuids.add(id.characteristicUuid);
      return connection.subscribeToCharacteristic(id, (bytes) => {
        if (isFirstSubscription) logBytes(id.characteristicUuid, bytes);
        listener(bytes);
      });
    },
    subscribeToDisconnect: (listener) => connection.subscribeToDisconnect(listener),
    closeConnection: () => connection.closeConnection(),
  };
}
