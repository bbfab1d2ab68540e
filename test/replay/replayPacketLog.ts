import { getMachineKind } from '../../domain/device';
import { MACHINE_KINDS, type MachineKind } from '../../domain/machine';
import type { Sample, Session } from '../../domain/session/types';
import { DATA_CHARACTERISTIC_UUIDS } from '../simulator/ftms/encodeMachineData';
import { parsePacketLog } from '../simulator/parsePacketLog';
import { createTrainingHarness } from '../support/createTrainingHarness';
import { createVirtualClock } from '../support/createVirtualClock';

/** A packet log has no date. A fixed one keeps the output repeatable. */
const START_TIME_MS = Date.parse('2027-01-01T12:00:00Z');
const WEIGHT_KG = 70;

/** Plays `jsonLines` through the real link, recorder and database, and returns what was saved. */
export async function replayPacketLog(
  jsonLines: string,
): Promise<{ session: Session; samples: Sample[] }> {
  const clock = createVirtualClock(START_TIME_MS);
  const harness = await createTrainingHarness({ clock, profile: { weightKg: WEIGHT_KG } });
  const { transport, connectionManager, recorder, sessionLibrary } = harness;
  try {
    const player = transport.addPacketLog(jsonLines);
    const { machine, strap, loggedDevice } = player;
    if (machine === undefined) throw new Error('packet log has no packet of a supported machine');
    const machineKind = getMachineKind(loggedDevice?.kind) ?? findMostFrequentKind(jsonLines);
    await harness.connectDevice(machine, machineKind);
    if (strap !== undefined) await harness.connectDevice(strap);
    if (loggedDevice !== undefined) {
      await connectionManager.updateDevice(machine.id, {
        dataSpeedUnit: loggedDevice.dataSpeedUnit,
      });
    }

    recorder.startSession({ mode: 'dashboard' });
    player.startPlayback();
    await clock.advanceTime(player.durationMs);
    await recorder.endSession();

    const session = await sessionLibrary.getLatestSession();
    if (session === undefined) throw new Error('packet log has less than 1 s of machine data');
    return { session, samples: await sessionLibrary.listSamples(session.id) };
  } finally {
    await harness.dispose();
  }
}

/** Replaces the question that the app asks when several data characteristics deliver packets. */
function findMostFrequentKind(jsonLines: string): MachineKind | undefined {
  const packets = parsePacketLog(jsonLines);
  const countPackets = (kind: MachineKind) =>
    packets.filter((packet) => packet.characteristicUuid === DATA_CHARACTERISTIC_UUIDS[kind])
      .length;
  const loggedKinds = MACHINE_KINDS.filter((kind) => countPackets(kind) > 0);
  if (loggedKinds.length < 2) return undefined;
  return loggedKinds.sort((first, second) => countPackets(second) - countPackets(first))[0];
}
