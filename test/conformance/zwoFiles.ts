import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { programSchema } from '../../domain/programs/programSchema';
import { buildTimeline } from '../../domain/programs/timeline';
import { readZwo } from '../../formats/zwo/readZwo';
import type { ConformanceCase } from './ConformanceCase';

const expectationsSchema = z.array(
  z.object({
    file: z.string(),
    durationS: z.number().optional(),
    segmentCount: z.number().optional(),
    rejectionReason: z.string().optional(),
  }),
);

export function listZwoFileCases(dataDirectory: string): ConformanceCase[] {
  const readFile = (fileName: string) =>
    readFileSync(path.join(dataDirectory, 'import-files', fileName));
  const expectations = expectationsSchema.parse(JSON.parse(readFile('expected.json').toString()));

  return expectations
    .filter(({ file }) => /\.zwo$/i.test(file))
    .map(({ file, durationS, segmentCount, rejectionReason }) => ({
      name: file,
      runCheck() {
        const readProgram = () => programSchema.parse(readZwo(readFile(file), file));
        if (rejectionReason !== undefined) {
          assert.throws(readProgram, { name: 'ProgramFileError', reason: rejectionReason });
          return;
        }
        const timeline = buildTimeline(readProgram());
        assert.deepEqual(
          { durationS: timeline.at(-1)?.endS, segmentCount: timeline.length },
          { durationS, segmentCount },
        );
      },
    }));
}
