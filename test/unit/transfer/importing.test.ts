import { listSamples } from '../../../database/sampleRepository';
import { listFinishedSessions } from '../../../database/sessionRepository';
import { MACHINE_KINDS } from '../../../domain/machine';
import { writeFit } from '../../../formats/fit/writeFit';
import { writeTcx } from '../../../formats/tcx/writeTcx';
import { systemClock } from '../../../platform/systemClock';
import { createProgressReporter } from '../../../services/transfer/createProgressReporter';
import { buildSession, storeSession } from '../../support/buildSession';
import { buildLap, buildTcx, TCX_START_TIME_MS } from '../../support/buildTcx';
import { createTransferHarness, type TransferHarness } from '../../support/createTransferHarness';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { buildExportCase, ignoreProgress, type ExportCase } from '../formats/buildExportCase';

const RIDE_FILE = { name: 'ride.tcx', content: buildTcx() };
const UNKNOWN_KIND_FILE = {
  name: 'other.tcx',
  content: buildTcx([buildLap(), buildLap({ offsetS: 600 })], 'Other'),
};

let harness: TransferHarness;

beforeEach(async () => {
  harness = await createTransferHarness(createTemporaryDirectory());
});

const listSessions = () => listFinishedSessions(harness.database, { limit: 10 });

describe.each([
  ['FIT', writeFit],
  ['TCX', writeTcx],
])('re-import of an exported %s file', (_, writeContent) => {
  async function importExport({ session, samples }: ExportCase) {
    await harness.importFiles([
      { name: 'export', content: await writeContent(session, samples, ignoreProgress) },
    ]);
    return (await listSessions())[0]!;
  }

  test.each(MACHINE_KINDS)('keeps the kind and the totals of a %s session', async (machineKind) => {
    const exportCase = buildExportCase(machineKind);
    const { startedAtMs, endedAtMs, distanceM, avgPowerW, avgCadence, avgHr, zoneDurationsS } =
      exportCase.session;
    expect(await importExport(exportCase)).toMatchObject({
      machineKind,
      startedAtMs,
      endedAtMs,
      durationS: 40,
      distanceM: expect.closeTo(distanceM),
      kcal: 8,
      avgPowerW,
      avgCadence,
      avgHr,
      zoneDurationsS,
    });
  });

  test('keeps the pause and the absent values', async () => {
    const exportCase = buildExportCase('treadmill');
    const { id } = await importExport(exportCase);
    const samples = await listSamples(harness.database, id);
    expect(samples.map(({ timestampMs, hr }) => [timestampMs, hr])).toEqual(
      exportCase.samples.map(({ timestampMs, hr }) => [timestampMs, hr]),
    );
  });

  test.each([
    [-480, '2027-03-08'],
    [0, '2027-03-08'],
    [345, '2027-03-09'],
  ])('keeps the UTC offset %i and the local date %s', async (utcOffsetMin, localDate) => {
    const exportCase = buildExportCase('bike', {
      startedAtMs: Date.parse('2027-03-08T23:30:00.700Z'),
      utcOffsetMin,
    });
    expect(await importExport(exportCase)).toMatchObject({ utcOffsetMin, localDate });
  });

  test.each([
    ['rower', { strokeCount: 17 }],
    ['elliptical', { strideCount: 41 }],
    ['stepClimber', { stepCount: 83 }],
  ] as const)('keeps the counter of a %s session', async (machineKind, counters) => {
    expect(await importExport(buildExportCase(machineKind, counters))).toMatchObject(counters);
  });
});

describe('ActivityImporter', () => {
  test('emits a saved session that is imported and not synced', async () => {
    const listener = jest.fn();
    harness.sessionChanges.subscribe(listener);
    await harness.importFiles([RIDE_FILE]);
    expect(listener.mock.calls).toMatchObject([
      [{ type: 'saved', session: { source: 'imported', hcSyncState: 'off' } }],
    ]);
  });

  test.each([
    [-30, 'overlapping'],
    [30, 'overlapping'],
    [-60, 'imported'],
    [59.5, 'imported'],
  ])('with a stored minute that starts at %d s, the result is %s', async (offsetS, status) => {
    await storeSession(
      harness.database,
      buildSession({ startedAtMs: TCX_START_TIME_MS + offsetS * 1000, durationS: 60 }),
    );
    expect(await harness.importFiles([RIDE_FILE])).toMatchObject([{ status }]);
  });

  test('skips a duplicate within one selection', async () => {
    expect(await harness.importFiles([RIDE_FILE, RIDE_FILE])).toMatchObject([
      { status: 'imported' },
      { status: 'overlapping' },
    ]);
  });

  test.each([
    ['empty', { content: '' }],
    ['tooLarge', { content: 'not parsed', sizeBytes: 60_000_001 }],
    ['tooLarge', { content: '12345678.FIT', sizeBytes: 10_000_001 }],
    ['invalidDate', { content: buildTcx().replace('2027', '1989') }],
    ['invalidDate', { content: buildTcx().replace('2027', '2028') }],
    ['invalidValue', { content: buildTcx([buildLap({ distanceM: 42_949_672 })]) }],
  ])('rejects a file as %s and imports the next', async (reason, file) => {
    expect(await harness.importFiles([{ name: 'bad', ...file }, RIDE_FILE])).toMatchObject([
      { fileName: 'bad', failure: { reason } },
      { status: 'imported' },
    ]);
  });

  test('stores no session when its samples cannot be written', async () => {
    harness.connection.onStatement = (sql) => {
      if (sql.startsWith('INSERT INTO sample')) throw new Error('database or disk is full');
    };
    expect(await harness.importFiles([RIDE_FILE])).toMatchObject([
      { failure: { reason: 'storage' } },
    ]);
    expect(await listSessions()).toEqual([]);
  });

  test('deletes the copies of imported and rejected files', async () => {
    await harness.importFiles([RIDE_FILE, { name: 'bad', content: '' }]);
    expect(harness.fileExchange.listCopies()).toEqual([]);
  });

  test('skips an activity when no machine kind is chosen', async () => {
    expect(await harness.importFiles([UNKNOWN_KIND_FILE])).toMatchObject([
      { status: 'skipped' },
      { status: 'skipped' },
    ]);
  });

  test('applies one answer to the remaining activities without a kind', async () => {
    harness.fileExchange.selectedFiles = [UNKNOWN_KIND_FILE];
    const importing = harness.activityImporter.importFiles();
    await jest.advanceTimersByTimeAsync(0);
    harness.activityImporter.answerQuestion({
      machineKind: 'elliptical',
      appliesToRemaining: true,
    });
    await importing;
    expect(await listSessions()).toMatchObject([
      { machineKind: 'elliptical' },
      { machineKind: 'elliptical' },
    ]);
  });

  test('reports no failure for the file that it was reading when closed', async () => {
    harness.fileExchange.selectedFiles = [{ name: 'cut.tcx', content: buildTcx().slice(0, -30) }];
    const importing = harness.activityImporter.importFiles();
    await new Promise((resolve) => harness.activityImporter.store.subscribe(resolve));
    harness.activityImporter.closeImport();
    await importing;
    expect(harness.activityImporter.store.getState()).toMatchObject({ results: [] });
  });

  test('imports nothing more after it is closed', async () => {
    harness.fileExchange.selectedFiles = [UNKNOWN_KIND_FILE, RIDE_FILE];
    const importing = harness.activityImporter.importFiles();
    await jest.advanceTimersByTimeAsync(0);
    harness.activityImporter.closeImport();
    await importing;
    expect(harness.activityImporter.store.getState()).toMatchObject({ isCancelled: true });
    expect(await listSessions()).toEqual([]);
  });
});

test.each([
  ['an export', () => harness.sessionExporter.shareSession(buildSession(), 'fit', jest.fn())],
  ['an import', () => harness.activityImporter.importFiles()],
  ['a backup', () => harness.backupExporter.shareBackup()],
  ['a restore', () => harness.backupRestorer.previewBackup()],
])('refuses %s during a session', async (_, runTransfer) => {
  harness.recorder.store.setState({ live: {} });
  await expect(runTransfer()).rejects.toThrow('unavailable during a session');
});

test('publishes progress and yields only after 50 ms of work', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(systemClock, onProgress);
  await reportProgress(0.1);
  jest.advanceTimersByTime(50);
  void reportProgress(0.2);
  expect([onProgress.mock.calls, jest.getTimerCount()]).toEqual([[[0.2]], 1]);
});
