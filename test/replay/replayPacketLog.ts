import { getMachineKind } from '../../domain/device';
import { SAMPLE_INTERVAL_MS } from '../../domain/session/limits';
import type { Sample, Session } from '../../domain/session/types';
import { parsePacketLog } from '../simulator/parsePacketLog';
import { createTrainingHarness } from '../support/createTrainingHarness';
import { createVirtualClock } from '../support/createVirtualClock';
import { selectMachineKind } from './selectMachineKind';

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
    const machineKind =
      getMachineKind(loggedDevice?.kind) ?? selectMachineKind(parsePacketLog(jsonLines));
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
    if (recorder.store.getState().live?.session.durationS === 0) {
      // Only a session with a sample is saved, so a shorter log completes its first second.
      recorder.resumeSession();
      await clock.advanceTime(SAMPLE_INTERVAL_MS);
    }
    await recorder.endSession();

    const session = await sessionLibrary.getLatestSession();
    if (session === undefined) throw new Error('packet log has no notification with machine data');
    return { session, samples: await sessionLibrary.listSamples(session.id) };
  } finally {
    await harness.dispose();
  }
}
