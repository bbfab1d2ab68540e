// The child process of processDeath.test.ts. It records a ride at 10 m/s, 200 W and 150 bpm.
// Before its nth SQL statement it prints the recorded seconds and sends itself SIGKILL.
import { writeSync } from 'node:fs';

import { HOUR_MS } from '../../../utils/durations';
import { createTrainingHarness } from '../../support/createTrainingHarness';
import { createVirtualClock } from '../../support/createVirtualClock';

async function recordUntilKilled(databasePath: string, statementNumber: number): Promise<void> {
  const clock = createVirtualClock(Date.parse('2027-03-10T07:00:00Z'));
  const harness = await createTrainingHarness({ clock, databasePath });
  const bike = await harness.connectMachine('bike', { measuresHeartRate: true });
  bike.setMetrics({ speedKmh: 36, powerW: 200, hr: 150 });
  harness.recorder.startSession({ mode: 'dashboard' });

  const { connection } = harness;
  connection.statementCount = 0;
  connection.onStatement = () => {
    if (connection.statementCount < statementNumber) return;
    writeSync(process.stdout.fd, String(harness.getLiveSession().session.durationS));
    process.kill(process.pid, 'SIGKILL');
  };
  await clock.advanceTime(HOUR_MS);
}

void recordUntilKilled(process.argv[2]!, Number(process.argv[3]));
