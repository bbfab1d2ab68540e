import { MACHINE_DATA, RUNNING_SPEED_CADENCE } from '../../bluetooth/characteristics';
import { decodeMachineData } from '../../bluetooth/ftms/decodeMachineData';
import { MACHINE_KINDS, type MachineKind } from '../../domain/machine';
import { isMoving } from '../../domain/session/metrics';
import type { LoggedPacket } from '../simulator/parsePacketLog';

/**
 * Answers the question that the app asks when characteristics of several kinds deliver packets.
 * The kind with the most packets that show movement is selected, then the one with the most packets.
 */
export function selectMachineKind(packets: readonly LoggedPacket[]): MachineKind {
  const listPackets = (uuid: string) =>
    packets.filter(({ characteristicUuid }) => characteristicUuid === uuid);
  const [candidate] = MACHINE_KINDS.map((kind) => {
    const readings = listPackets(MACHINE_DATA[kind].characteristicUuid).map(({ bytes }) =>
      decodeMachineData(kind, bytes),
    );
    return { kind, packetCount: readings.length, movingCount: readings.filter(isMoving).length };
  })
    .filter(({ packetCount }) => packetCount > 0)
    .sort(
      (first, second) =>
        second.movingCount - first.movingCount || second.packetCount - first.packetCount,
    );
  if (candidate !== undefined) return candidate.kind;
  // A running power meter sends Cycling Power too.
  return listPackets(RUNNING_SPEED_CADENCE.characteristicUuid).length > 0 ? 'treadmill' : 'bike';
}
