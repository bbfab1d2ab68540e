import { insertBestEfforts } from '../../database/bestEffortRepository';
import type { Database } from '../../database/Database';
import {
  dequeueSession,
  getPendingSession,
  listEffortSamples,
} from '../../database/pendingBestEffortRepository';
import { insertSplits } from '../../database/splitRepository';
import { calculateBestEfforts } from '../../domain/records/bestEfforts';
import { buildDistanceCurve } from '../../domain/records/distanceCurve';
import { calculateSplits, listSplitUnits } from '../../domain/records/splits';
import type { Session } from '../../domain/session/types';

/** Calculates and stores the best efforts and splits of a pending session. */
export async function analyzeSession(database: Database, session: Session): Promise<void> {
  const samples = await listEffortSamples(database, session.id);
  const efforts = calculateBestEfforts(session, samples);
  const curve = buildDistanceCurve(samples);

  await database.runTransaction(async (executor) => {
    // During the reads, the session can have been deleted or continued.
    const currentSession = await getPendingSession(executor, session.id);
    if (currentSession?.durationS !== session.durationS) return;

    await insertBestEfforts(executor, session, efforts);
    for (const unit of listSplitUnits(session.machineKind)) {
      await insertSplits(executor, session.id, unit, calculateSplits(curve, unit));
    }
    await dequeueSession(executor, session.id);
  });
}
