import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as z from 'zod';

import { listSamples } from '../../database/sampleRepository';
import { listFinishedSessions } from '../../database/sessionRepository';
import { createTransferHarness } from '../support/createTransferHarness';
import type { ConformanceCase } from './ConformanceCase';

/** In seconds and in metres. */
const TOLERANCE = 1;

const entriesSchema = z.array(z.looseObject({ file: z.string() }));
const totalsSchema = z.object({ durationS: z.number(), distanceM: z.number() });

export function listActivityFileCases(dataDirectory: string): ConformanceCase[] {
  const directory = path.join(dataDirectory, 'import-files');
  const entries = entriesSchema.parse(
    JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8')),
  );

  return entries
    .filter(({ file }) => /\.(fit|tcx)$/i.test(file))
    .map((entry) => ({
      name: entry.file,
      async runCheck() {
        const expected = totalsSchema.parse(entry);
        const { session, samples } = await importFile(path.join(directory, entry.file));
        assert.equal(samples.length, session.durationS, 'sample count differs from durationS');
        for (const name of ['durationS', 'distanceM'] as const) {
          assert.ok(
            Math.abs(session[name] - expected[name]) <= TOLERANCE,
            `${name} is ${session[name]}, expected ${expected[name]}`,
          );
        }
      },
    }));
}

/** Imports into an empty database. Duration and distance do not depend on the machine kind. */
async function importFile(filePath: string) {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'stillmile-'));
  try {
    const { database, importFiles } = await createTransferHarness(temporaryDirectory);
    const results = await importFiles([{ name: path.basename(filePath), filePath }], 'rower');
    const [session] = await listFinishedSessions(database, { limit: 1 });
    assert.ok(session, `no session was stored: ${JSON.stringify(results)}`);
    return { session, samples: await listSamples(database, session.id) };
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
