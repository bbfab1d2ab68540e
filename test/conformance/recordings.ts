import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import type { Sample } from '../../domain/session/types';
import { calculateMean } from '../../utils/statistics';
import { replayPacketLog } from '../replay/replayPacketLog';
import type { ConformanceCase } from './ConformanceCase';

/** Each key but `file` names a figure and holds its inclusive minimum and maximum. */
const expectationsSchema = z.array(
  z.object({ file: z.string() }).catchall(z.tuple([z.number(), z.number()])),
);

export function listRecordingCases(dataDirectory: string): ConformanceCase[] {
  const readText = (fileName: string) =>
    readFileSync(path.join(dataDirectory, 'recordings', fileName), 'utf8');
  const expectations = expectationsSchema.parse(JSON.parse(readText('expected.json')));

  return expectations.map(({ file, ...ranges }) => ({
    name: file,
    async runCheck() {
      const { session, samples } = await replayPacketLog(readText(file));
      assert.equal(samples.length, session.durationS, 'sample count differs from durationS');
      const figures: Record<string, unknown> = {
        ...session,
        avgCadence: calculateMeanCadence(samples),
      };
      for (const [name, [min, max]] of Object.entries(ranges)) {
        const value = Number(figures[name]);
        assert.ok(value >= min && value <= max, `${name} is ${value}, expected ${min} to ${max}`);
      }
    },
  }));
}

/** Unlike the session's `avgCadence`, this includes the seconds at a standstill. */
function calculateMeanCadence(samples: readonly Sample[]): number {
  const cadences = samples.flatMap(({ cadence }) => cadence ?? []);
  return calculateMean(cadences);
}
