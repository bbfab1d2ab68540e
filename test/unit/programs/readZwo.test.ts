import fc from 'fast-check';

import { ProgramFileError } from '../../../domain/programs/ProgramFileError';
import { programSchema } from '../../../domain/programs/programSchema';
import { buildTimeline } from '../../../domain/programs/timeline';
import { readZwo } from '../../../formats/zwo/readZwo';
import { buildZwo } from '../../support/buildProgram';

const RUN_HEADER = '<sportType>run</sportType><durationType>time</durationType>';
const STEADY_STEP = '<SteadyState Duration="60" Power="0.75"/>';

function readProgram(steps: string, header?: string) {
  return readZwo(buildZwo(steps, header), 'Tuesday.zwo');
}

function readSegments(steps: string, header?: string) {
  return buildTimeline(readProgram(steps, header)).map(({ segment }) => segment);
}

function expectRejection(bytes: Uint8Array, reason: string, detail = ''): void {
  expect(() => readZwo(bytes, 'a.zwo')).toThrow(
    expect.objectContaining({ reason, detail }) as Error,
  );
}

describe('the power of a step', () => {
  test.each([
    [STEADY_STEP, 75],
    ['<steadystate duration="60" POWER=" 0,75 "/>', 75],
    ['<SolidState Duration="60" Power=".75"/>', 75],
    ['<SteadyState Duration="60" PowerLow="0.7" PowerHigh="0.8"/>', 75],
    ['<SteadyState Duration="60" Power="0.75" Zone="6"/>', 75],
    ['<SteadyState Duration="60" Zone="2"/>', 65],
    ['<Warmup Duration="60" PowerLow="0.25" PowerHigh="0.75"/>', { from: 25, to: 75 }],
    ['<Warmup Duration="60" Power="0.5"/>', 50],
    ['<Ramp Duration="60" PowerLow="0.9" PowerHigh="0.6"/>', { from: 90, to: 60 }],
    ['<Ramp Duration="60" PowerLow="0.6" PowerHigh="0.6"/>', 60],
    ['<Cooldown Duration="60" PowerLow="0.7" PowerHigh="0.3"/>', { from: 70, to: 30 }],
    ['<Cooldown Duration="60" PowerLow="0.3" PowerHigh="0.7"/>', { from: 70, to: 30 }],
    ['<Freeride Duration="60" FlatRoad="1" Power="0"/>', undefined],
  ])('%s is %j percent of threshold', (step, expectedPct) => {
    expect(readSegments(step).map((segment) => segment.thresholdPowerPct)).toEqual([expectedPct]);
  });

  test('is in watts with ftpOverride', () => {
    expect(readSegments(STEADY_STEP, '<ftpOverride>200</ftpOverride>')).toEqual([
      { role: 'work', durationS: 60, powerW: 150 },
    ]);
  });

  test('is a hard effort for MaxEffort', () => {
    expect(readSegments('<MaxEffort Duration="20"/>')).toEqual([
      { role: 'work', durationS: 20, effort: 'hard' },
    ]);
  });
});

describe('IntervalsT', () => {
  test.each([
    'OnPower="1.3" OffPower="0.5"',
    'PowerOnLow="1.2" PowerOnHigh="1.4" PowerOffLow="0.5" PowerOffHigh="0.5"',
    'PowerOnZone="6" PowerOffZone="1"',
  ])('with %s becomes a repeated block', (power) => {
    const { blocks } = readProgram(
      `<IntervalsT Repeat="4" OnDuration="20" OffDuration="40" ${power}/>`,
    );
    const segments = [
      { role: 'work', durationS: 20, thresholdPowerPct: 130 },
      { role: 'recovery', durationS: 40, thresholdPowerPct: 50 },
    ];
    expect(blocks).toEqual([{ repeatCount: 4, segments }]);
  });

  test('has no recovery in an over-under', () => {
    const segments = readSegments(
      '<IntervalsT OnDuration="60" OffDuration="60" OnPower="1.05" OffPower="0.9"/>',
    );
    expect(segments.map(({ role }) => role)).toEqual(['work', 'work']);
  });
});

describe('a run', () => {
  const steps =
    '<SteadyState Duration="60" Power="1" Incline="0.06"/><SteadyState Duration="30" Power="0.5"/>';

  test('has efforts and inclines, and returns to level where the incline is omitted', () => {
    expect(readSegments(steps, RUN_HEADER)).toEqual([
      { role: 'work', durationS: 60, effort: 'hard', inclinePct: 6 },
      { role: 'work', durationS: 30, effort: 'easy', inclinePct: 0 },
    ]);
  });

  test('leaves the incline to the user when no step has one', () => {
    expect(readSegments(STEADY_STEP, RUN_HEADER)[0]?.inclinePct).toBeUndefined();
  });

  test('has a speed in every segment when the file has a threshold pace', () => {
    const segments = readSegments(
      `${steps}<FreeRide Duration="30"/>`,
      `${RUN_HEADER}<thresholdSecPerKm>300</thresholdSecPerKm>`,
    );
    expect(segments.map(({ speedKmh }) => speedKmh)).toEqual([12, 6, 7.2]);
  });
});

test.each([
  ['', 'bike'],
  ['<SportType>Ride</SportType>', 'bike'],
  [RUN_HEADER, 'treadmill'],
  ['<sportType>rowing</sportType>', 'rower'],
])('the header "%s" selects the %s', (header, machineKind) => {
  expect(readProgram(STEADY_STEP, header).machineKinds).toEqual([machineKind]);
});

test.each([
  ['<sportType>run</sportType>', true],
  [RUN_HEADER, false],
  ['<sportType>bike</sportType>', false],
])('the header "%s" sets isDurationUnitAssumed to %s', (header, expected) => {
  expect(readProgram(STEADY_STEP, header).isDurationUnitAssumed).toBe(expected);
});

test.each([
  ['entities', 'Over &amp; under &#233;', 'Over & under é'],
  ['an unescaped ampersand', '30 & 30', '30 & 30'],
  ['CDATA and line breaks', '<![CDATA[3 <\n  4 & 5]]>', '3 < 4 & 5'],
  ['a control character', 'Tempo\0', 'Tempo'],
  ['digits only', '007', '007'],
  ['no text', ' ', 'Tuesday'],
  ['a surrogate pair at the limit', `${'a'.repeat(79)}🚴`, 'a'.repeat(79)],
])('reads a name with %s', (_title, markup, expectedName) => {
  expect(readProgram(STEADY_STEP, `<name>${markup}</name>`).name).toBe(expectedName);
});

test.each([
  '<textevent timeoffset="5" duration="10" message="Go"/>',
  '<!-- <FreeRide Duration="60"/> -->',
  '<SteadyState Duration="0" Power="1"/>',
  '<IntervalsT Repeat="0" OnDuration="20" OffDuration="40"/>',
  '<run/>',
])('skips %s', (step) => {
  expect(readSegments(step + STEADY_STEP)).toHaveLength(1);
});

describe('rejects', () => {
  test.each([
    ['', 'empty', ''],
    ['<RestDay/>', 'empty', ''],
    ['<SteadyState Power="1"/>', 'missingDuration', 'SteadyState'],
    ['<SteadyState Distance="400" Power="1"/>', 'distanceBased', ''],
    ['<SteadyState Duration="-5"/>', 'invalidValue', 'Duration="-5"'],
    ['<SteadyState Duration="5:00"/>', 'invalidValue', 'Duration="5:00"'],
    ['<SteadyState Duration="1,200"/>', 'invalidValue', 'Duration="1,200"'],
    ['<SteadyState Duration="60" Power="75"/>', 'invalidValue', 'Power="75"'],
    ['<SteadyState Duration="60" Incline="6"/>', 'invalidValue', 'Incline="6"'],
    ['<Sprint Duration="60"/>', 'unsupportedStep', 'Sprint'],
    [`<Repeat Count="2">${STEADY_STEP}</Repeat>`, 'unsupportedStep', 'Repeat'],
    ['<IntervalsT Repeat="2.5" OnDuration="1" OffDuration="1"/>', 'invalidValue', 'Repeat="2.5"'],
    ['<IntervalsT Repeat="999999999" OnDuration="1" OffDuration="1"/>', 'tooManyRepeats', ''],
    ['<FreeRide Duration="43201"/>', 'tooLong', ''],
  ])('the step "%s" as %s', (step, reason, detail) => {
    expectRejection(buildZwo(step), reason, detail);
  });

  test.each([
    ['<durationType>Distance</durationType>', 'distanceBased', ''],
    ['<durationType>laps</durationType>', 'invalidValue', 'durationType="laps"'],
    ['<sportType>swim</sportType>', 'unsupportedSport', 'swim'],
    ['<tags>\n</tags>\n</tags>', 'malformed', '3'],
  ])('the header %j as %s', (header, reason, detail) => {
    expectRejection(buildZwo(STEADY_STEP, header), reason, detail);
  });

  test('more than 500 segments', () => {
    expectRejection(buildZwo(STEADY_STEP.repeat(501)), 'tooManySegments');
  });

  test('another XML format', () => {
    expectRejection(Buffer.from('<TrainingCenterDatabase/>'), 'notWorkout');
  });

  test.each([
    [0, 'empty'],
    [1_000_001, 'tooLarge'],
  ])('%d bytes as %s', (sizeBytes, reason) => {
    expectRejection(new Uint8Array(sizeBytes), reason);
  });
});

describe('properties', () => {
  const parameters = { seed: 9, numRuns: 300 };

  function expectValidOrRejected(bytes: Uint8Array): void {
    try {
      programSchema.parse(readZwo(bytes, 'a.zwo'));
    } catch (error) {
      expect(error).toBeInstanceOf(ProgramFileError);
    }
  }

  test('the timeline has every repeat, in file order', () => {
    const durationS = fc.integer({ min: 1, max: 300 });
    const intervals = fc.array(fc.tuple(fc.integer({ min: 1, max: 8 }), durationS, durationS), {
      minLength: 1,
      maxLength: 8,
    });
    const property = fc.property(intervals, (rows) => {
      const steps = rows.map(
        ([count, onS, offS]) =>
          `<IntervalsT Repeat="${count}" OnDuration="${onS}.00001" OffDuration="${offS}"/>`,
      );
      const expectedDurationsS = rows.flatMap(([count, ...pair]) =>
        Array.from({ length: count }, () => pair).flat(),
      );
      expect(readSegments(steps.join('')).map((segment) => segment.durationS)).toEqual(
        expectedDurationsS,
      );
    });
    fc.assert(property, parameters);
  });

  test('any attribute values give a valid program or a named cause', () => {
    const value = fc.oneof(
      { arbitrary: fc.nat(400).map((count) => count / 1000), weight: 12 },
      fc.nat(5),
      fc.double(),
      fc.constantFrom('', 'x'),
    );
    const attributes = fc.record({
      Duration: fc.nat(900),
      OnDuration: fc.nat(9),
      OffDuration: value,
      Power: value,
      PowerLow: value,
      PowerHigh: value,
      OnPower: value,
      Incline: value,
    });
    const name = fc.constantFrom('Warmup', 'SteadyState', 'IntervalsT', 'Cooldown', 'FreeRide');
    const header = fc.constantFrom(
      '',
      '<ftpOverride>2500</ftpOverride>',
      RUN_HEADER,
      `${RUN_HEADER}<thresholdSecPerKm>120</thresholdSecPerKm>`,
    );
    const step = fc.tuple(name, attributes).map(
      ([element, values]) =>
        `<${element} ${Object.entries(values)
          .map(([key, text]) => `${key}="${text}"`)
          .join(' ')}/>`,
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 3 }), header, (steps, markup) =>
        expectValidOrRejected(buildZwo(steps.join(''), markup)),
      ),
      parameters,
    );
  });

  test('any corrupted bytes give a valid program or a named cause', () => {
    const validBytes = buildZwo(STEADY_STEP.repeat(3), '<name>Tempo</name>');
    const changes = fc.array(fc.tuple(fc.nat(validBytes.length - 1), fc.nat(255)), {
      maxLength: 3,
    });
    const property = fc.property(changes, (byteChanges) => {
      const bytes = Uint8Array.from(validBytes);
      for (const [index, byte] of byteChanges) bytes[index] = byte;
      expectValidOrRejected(bytes);
    });
    fc.assert(property, parameters);
  });
});
