import type { Uuid } from '../../bluetooth/BleTransport';
import type { Clock } from '../../utils/clock';
import type { LoggedPacket } from './parsePacketLog';
import type { DeviceOptions, SimulatedDevice } from './SimulatedDevice';
import { UART_NOTIFY_UUID, UART_SERVICE_UUID, UART_WRITE_UUID } from './SimulatedMcfBike';

type Services = DeviceOptions['services'];

const STRAP_SERVICES: Services = { '180d': ['2a37'] };
const MACHINE_SERVICES: Services = {
  '1826': [
    ...['2acc', '2acd', '2ace', '2acf', '2ad0', '2ad1', '2ad2', '2ad3'],
    ...['2ad4', '2ad5', '2ad6', '2ad7', '2ad8', '2ad9', '2ada'],
  ],
  '1818': ['2a63'],
  '1816': ['2a5b'],
  '1814': ['2a53'],
};
const MCF_DEVICE: DeviceOptions = {
  name: 'MCF-RECORDING',
  services: { [UART_SERVICE_UUID]: [UART_WRITE_UUID, UART_NOTIFY_UUID] },
};

/**
 * Plays a packet log through devices that have the characteristics that occur in it. They serve
 * the logged reads, and accept writes without answering them.
 */
export class PacketLogPlayer {
  /** Absent if the log has no packet of a supported machine or sensor. */
  readonly machine?: SimulatedDevice;
  /** Absent if the log has no `2a37` packet. */
  readonly strap?: SimulatedDevice;
  /** What the app knew about the device, if the log comes from Share diagnostics. */
  readonly loggedDevice: LoggedPacket['device'];
  /** The time from the first notification to the last. */
  readonly durationMs: number;
  private readonly notifications: readonly LoggedPacket[];

  constructor(
    private readonly clock: Clock,
    packets: readonly LoggedPacket[],
    addDevice: (options: DeviceOptions) => SimulatedDevice,
  ) {
    this.loggedDevice = packets.find((packet) => packet.device)?.device;
    const machineName = this.loggedDevice?.namePrefix ?? 'Recorded machine';
    const isMcf = packets.some((packet) => packet.characteristicUuid === UART_NOTIFY_UUID);
    const machineOptions = isMcf
      ? MCF_DEVICE
      : describeLoggedDevice(machineName, MACHINE_SERVICES, packets);
    const strapOptions = describeLoggedDevice('Recorded strap', STRAP_SERVICES, packets);
    this.machine = machineOptions && addDevice(machineOptions);
    this.strap = strapOptions && addDevice(strapOptions);

    const notifications = packets.filter(({ operation }) => operation === 'notification');
    const firstOffsetMs = notifications[0]?.offsetMs ?? 0;
    this.notifications = notifications.map((packet) => ({
      ...packet,
      offsetMs: Math.round(packet.offsetMs - firstOffsetMs),
    }));
    this.durationMs = this.notifications.at(-1)?.offsetMs ?? 0;
  }

  /** The first notification is due at once. One that has no subscriber is lost. */
  startPlayback(): void {
    this.scheduleNotification(0, this.clock.getTimeMs());
  }

  private scheduleNotification(index: number, startedAtMs: number): void {
    const packet = this.notifications[index];
    if (!packet) return;
    const delayMs = startedAtMs + packet.offsetMs - this.clock.getTimeMs();
    this.clock.setTimeout(() => {
      let nextIndex = index;
      // A nested timer of 0 ms takes 1 ms, so packets with the same offset share one timer.
      while (this.notifications[nextIndex]?.offsetMs === packet.offsetMs) {
        const { characteristicUuid, bytes } = this.notifications[nextIndex++]!;
        this.machine?.sendNotification(characteristicUuid, bytes);
        this.strap?.sendNotification(characteristicUuid, bytes);
      }
      this.scheduleNotification(nextIndex, startedAtMs);
    }, delayMs);
  }
}

function describeLoggedDevice(
  name: string,
  knownServices: Services,
  packets: readonly LoggedPacket[],
): DeviceOptions | undefined {
  const loggedUuids = new Set<Uuid>(packets.map((packet) => packet.characteristicUuid));
  const services: Services = {};
  for (const [serviceUuid, knownUuids] of Object.entries(knownServices)) {
    const uuids = knownUuids.filter((uuid) => loggedUuids.has(uuid));
    if (uuids.length > 0) services[serviceUuid] = uuids;
  }
  if (Object.keys(services).length === 0) return undefined;

  const reads = packets.filter(({ operation }) => operation === 'read');
  const readValues = Object.fromEntries(reads.map((read) => [read.characteristicUuid, read.bytes]));
  return { name, services, readValues };
}
