import type { MachineKind } from '../../../domain/machine';
import type { UnitSystem } from '../../../domain/profile';
import { restrictSegment, toggleMachineKind } from '../../../domain/programs/machineTargets';
import {
  addBlock,
  createDraftBlock,
  removeSegment,
  updateBlock,
} from '../../../domain/programs/programDraft';
import { findProgramProblem } from '../../../domain/programs/programSchema';
import { estimateSegmentLoad } from '../../../domain/programs/segmentLoad';
import { createBlock } from '../../../domain/programs/templates';
import type { Segment, SegmentRole } from '../../../domain/programs/types';
import {
  createSegmentFormValues,
  createSegmentSchema,
  type SegmentFormValues,
} from '../../../screens/train/programs/segmentForm';
import { createTestContext } from '../../support/createTestContext';

const MINUTE: Segment = { role: 'work', durationS: 60 };

describe('findProgramProblem', () => {
  test.each([
    ['no blocks', [], 'empty'],
    ['500 segments in 100 repeats', [createBlock(100, Array<Segment>(5).fill(MINUTE))], undefined],
    ['101 repeats', [createBlock(101, [MINUTE])], 'tooManyRepeats'],
    ['501 segments', [createBlock(3, Array<Segment>(167).fill(MINUTE))], 'tooManySegments'],
    ['12 h', [createBlock(12, [{ ...MINUTE, durationS: 3600 }])], undefined],
    ['more than 12 h', [createBlock(12, [{ ...MINUTE, durationS: 3601 }])], 'tooLong'],
    [
      'a speed in some segments',
      [createBlock(1, [{ ...MINUTE, speedKmh: 12 }, MINUTE])],
      'missingSpeed',
    ],
    [
      'a speed only in a rest',
      [createBlock(1, [MINUTE, { ...MINUTE, role: 'rest', speedKmh: 0.5 }])],
      undefined,
    ],
  ])('classifies %s', (_title, blocks, expectedProblem) => {
    expect(findProgramProblem({ blocks })).toBe(expectedProblem);
  });
});

test.each<[MachineKind, MachineKind[], MachineKind[]]>([
  ['rower', ['bike'], ['bike', 'rower']],
  ['bike', ['bike', 'rower'], ['rower']],
  ['bike', ['bike'], ['bike']],
  ['treadmill', ['bike', 'rower'], ['treadmill']],
  ['bike', ['treadmill'], ['bike']],
])('toggling %s in %j gives %j', (kind, kinds, expectedKinds) => {
  expect(toggleMachineKind(kinds, kind)).toEqual(expectedKinds);
});

test('a treadmill sprint becomes a hard effort on a bike', () => {
  expect(restrictSegment({ ...MINUTE, speedKmh: 12, inclinePct: 1 }, ['bike'])).toEqual({
    ...MINUTE,
    effort: 'hard',
  });
});

describe('a draft', () => {
  const buildBlock = (role: SegmentRole) => createDraftBlock(createBlock(1, [{ ...MINUTE, role }]));

  test.each<[SegmentRole[], SegmentRole[]]>([
    [[], ['rest']],
    [['work'], ['work', 'rest']],
    [
      ['work', 'coolDown'],
      ['work', 'rest', 'coolDown'],
    ],
  ])('with %j and an added rest is %j', (roles, expectedRoles) => {
    const blocks = addBlock(roles.map(buildBlock), buildBlock('rest'));
    expect(blocks.map(({ segments }) => segments[0]?.role)).toEqual(expectedRoles);
  });

  test('loses a block with its last segment', () => {
    const block = buildBlock('work');
    expect(updateBlock([block], removeSegment(block, block.segments[0]!.key))).toEqual([]);
  });
});

test('the preview draws watts and threshold percentages on one scale', () => {
  expect(estimateSegmentLoad({ ...MINUTE, powerW: 150 }, 300)).toEqual(
    estimateSegmentLoad({ ...MINUTE, thresholdPowerPct: 50 }),
  );
});

describe('the segment form', () => {
  const segment: Segment = { ...MINUTE, speedKmh: 8, inclinePct: 1, resistancePct: 40 };

  async function parseForm(
    kind: MachineKind,
    changes: Partial<SegmentFormValues>,
    units: UnitSystem = 'metric',
  ) {
    const formatter = (await createTestContext({ profile: { units } })).getFormatter();
    const values = { ...createSegmentFormValues(segment, formatter), ...changes };
    return createSegmentSchema(values, [kind], formatter).safeParse(values);
  }

  test.each<[string, MachineKind, Partial<SegmentFormValues>, Partial<Segment>]>([
    ['unchanged values', 'treadmill', {}, { speedKmh: 8, inclinePct: 1 }],
    [
      '90 seconds without minutes',
      'bike',
      { minutes: '', seconds: '90' },
      { durationS: 90, resistancePct: 40 },
    ],
    [
      'a negative decimal with a comma',
      'treadmill',
      { inclinePct: { from: '-1,5', to: '' } },
      { speedKmh: 8, inclinePct: -1.5 },
    ],
    [
      'only the selected load',
      'bike',
      { loadField: 'powerW', powerW: { from: '200', to: 'x' } },
      { powerW: 200 },
    ],
    [
      'a ramp of one of two targets',
      'treadmill',
      { isRamp: true, speedKmh: { from: '6', to: '9' } },
      { speedKmh: { from: 6, to: 9 }, inclinePct: 1 },
    ],
    [
      'an effort without a load',
      'bike',
      { resistancePct: { from: ' ', to: '40' }, effort: 'hard' },
      { effort: 'hard' },
    ],
    [
      'the minimum load for a rest',
      'bike',
      { role: 'rest' },
      { role: 'rest', speedKmh: 0.5, inclinePct: 0, resistancePct: 0 },
    ],
  ])('returns %s', async (_title, kind, changes, expectedFields) => {
    expect((await parseForm(kind, changes)).data).toEqual({ ...MINUTE, ...expectedFields });
  });

  test('converts mph to km/h', async () => {
    const { data } = await parseForm('treadmill', { speedKmh: { from: '5', to: '' } }, 'imperial');
    expect(data?.speedKmh).toBeCloseTo(8.047, 3);
  });

  test.each<[Partial<SegmentFormValues>, string[], string]>([
    [{ minutes: '0', seconds: '' }, ['minutes'], 'Enter a duration.'],
    [{ minutes: '721' }, ['minutes'], 'Enter 0 to 720.'],
    [{ resistancePct: { from: '101', to: '' } }, ['resistancePct', 'from'], 'Enter 0 to 100.'],
    [
      { isRamp: true, resistancePct: { from: '10', to: '' } },
      ['resistancePct', 'to'],
      'Enter 0 to 100.',
    ],
  ])('rejects %j at %j', async (changes, path, message) => {
    expect((await parseForm('bike', changes)).error?.issues).toMatchObject([{ path, message }]);
  });
});
