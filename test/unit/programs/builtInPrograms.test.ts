import { MACHINE_KINDS } from '../../../domain/machine';
import { DEFAULT_SPEED_LIMIT_KMH } from '../../../domain/preferences';
import {
  BUILT_IN_PROGRAMS,
  findEquivalentProgramId,
} from '../../../domain/programs/builtInPrograms';
import { convertTargetToRamp } from '../../../domain/programs/machineTargets';
import { programSchema, TARGET_FIELDS } from '../../../domain/programs/programSchema';
import type { ProgramBlocks } from '../../../domain/programs/programTotals';

function listSegments({ blocks }: ProgramBlocks) {
  return blocks.flatMap(({ segments }) => segments);
}

test.each(MACHINE_KINDS)('the %s has four templates in 20 and 40 minutes', (kind) => {
  const expectedIds = ['hills', 'sprints', 'climbs', 'intervals'].flatMap((id) => [
    `${id}-20-${kind}`,
    `${id}-40-${kind}`,
  ]);
  expect(BUILT_IN_PROGRAMS.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
});

test.each([
  ['treadmill', ['speedKmh,inclinePct']],
  ['bike', ['resistancePct', 'thresholdPowerPct']],
  ['rower', ['resistancePct', 'thresholdPowerPct']],
  ['elliptical', ['inclinePct,resistancePct']],
  ['stepClimber', ['resistancePct']],
  ['stairClimber', ['resistancePct']],
] as const)('each segment for the %s has one of the target sets %j', (kind, expectedSets) => {
  const targetSets = BUILT_IN_PROGRAMS.filter(({ machineKinds }) => machineKinds.includes(kind))
    .flatMap(listSegments)
    .map((segment) => TARGET_FIELDS.filter((field) => segment[field] !== undefined).join());
  expect([...new Set(targetSets)]).toEqual(expectedSets);
});

test('every program starts with a warm-up and ends with a cool-down', () => {
  for (const segments of BUILT_IN_PROGRAMS.map(listSegments)) {
    expect([segments[0]?.role, segments.at(-1)?.role]).toEqual(['warmUp', 'coolDown']);
  }
});

test('every program can be saved as a copy', () => {
  expect(
    BUILT_IN_PROGRAMS.filter(
      (program) => !programSchema.safeParse({ ...program, name: 'Copy' }).success,
    ),
  ).toEqual([]);
});

test('no speed exceeds the default speed limit', () => {
  const ramps = BUILT_IN_PROGRAMS.flatMap(listSegments).map(({ speedKmh = 0 }) =>
    convertTargetToRamp(speedKmh),
  );
  expect(Math.max(...ramps.flatMap(({ from, to }) => [from, to]))).toBeLessThanOrEqual(
    DEFAULT_SPEED_LIMIT_KMH,
  );
});

test.each([
  ['hills-40-bike', 'hills-40-treadmill'],
  ['sweetSpot-30-bike', undefined],
  ['own-program', undefined],
])('the treadmill equivalent of %s is %s', (programId, expectedId) => {
  expect(findEquivalentProgramId(programId, 'treadmill')).toBe(expectedId);
});
