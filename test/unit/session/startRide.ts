import type { RecorderEvent, SessionChange } from '../../../services/session/types';
import type { MachineOptions } from '../../simulator/ftms/machineConfig';
import { advanceSeconds } from '../../support/advanceSeconds';
import {
  createTrainingHarness,
  type TrainingHarness,
  type TrainingHarnessOptions,
} from '../../support/createTrainingHarness';

interface RideOptions extends TrainingHarnessOptions {
  machine?: MachineOptions;
  programId?: string;
}

/** Starts a session on a bike at 10 m/s and 200 W, and returns at its first packet. */
export async function startRide({ machine, programId, ...options }: RideOptions = {}) {
  const harness = await createTrainingHarness(options);
  const events: RecorderEvent[] = [];
  const changes: SessionChange[] = [];
  harness.recorder.events.subscribe((event) => {
    if (event.type !== 'sampleRecorded') events.push(event);
  });
  harness.sessionChanges.subscribe((change) => changes.push(change));

  const bike = await harness.connectMachine('bike', machine);
  bike.setMetrics({ speedKmh: 36, cadence: 80, powerW: 200 });
  harness.recorder.startSession({ mode: 'dashboard', programId });
  await advanceSeconds(1);
  return { ...harness, bike, events, changes, sessionId: harness.getLiveSession().session.id };
}

export async function countRows({ database }: TrainingHarness, table: 'session' | 'sample') {
  const [row] = await database.getRows<{ count: number }>(`SELECT COUNT(*) AS count FROM ${table}`);
  return row!.count;
}

/** In WAL mode, SQLite reports a full disk at the commit. */
export function setStorageFull({ connection }: TrainingHarness, isFull: boolean): void {
  connection.onStatement = (sql) => {
    if (isFull && sql === 'COMMIT') throw new Error('database or disk is full');
  };
}
