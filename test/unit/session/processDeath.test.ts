import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import fc from 'fast-check';

import { calculateSessionTotals } from '../../../domain/session/totals';
import { createTrainingHarness } from '../../support/createTrainingHarness';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

// A second takes four statements, so the points fall before, inside and after a transaction.
const [STATEMENT_NUMBERS = []] = fc.sample(
  fc.uniqueArray(fc.noBias(fc.integer({ min: 5, max: 200 })), { minLength: 50, maxLength: 50 }),
  { seed: 20270310, numRuns: 1 },
);

const directory = createTemporaryDirectory();
const scriptPath = path.join(directory, 'recordUntilKilled.cjs');

beforeAll(() => {
  execFileSync(require.resolve('esbuild/bin/esbuild'), [
    path.join(__dirname, 'recordUntilKilled.ts'),
    `--outfile=${scriptPath}`,
    ...['--bundle', '--platform=node', '--external:better-sqlite3', '--log-level=error'],
  ]);
});

test.each(STATEMENT_NUMBERS)(
  'recovers from SIGKILL at SQL statement %i',
  async (statementNumber) => {
    const databasePath = path.join(directory, `${statementNumber}.db`);
    const child = spawnSync(process.execPath, [scriptPath, databasePath, String(statementNumber)], {
      encoding: 'utf8',
      env: { ...process.env, NODE_PATH: path.resolve('node_modules') },
    });
    expect(child).toMatchObject({ signal: 'SIGKILL', stderr: '' });

    const harness = await createTrainingHarness({ databasePath });
    await harness.recorder.recoverUnfinishedSession();
    const session = (await harness.sessionLibrary.getLatestSession())!;
    const samples = await harness.sessionLibrary.listSamples(session.id);
    const integrityRows = await harness.database.getRows('PRAGMA integrity_check');
    await harness.dispose();

    expect(integrityRows).toEqual([{ integrity_check: 'ok' }]);
    expect([0, 1]).toContain(Number(child.stdout) - samples.length);
    expect(session).toMatchObject(calculateSessionTotals(samples, session));
    expect(session).toMatchObject({ distanceM: samples.length * 10, avgPowerW: 200, avgHr: 150 });
  },
);
