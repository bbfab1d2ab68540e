import fc from 'fast-check';

import { MACHINE_KINDS, type MachineKind } from '../../../domain/machine';
import type { SessionEvent } from '../../../domain/session/applySessionEvent';
import { getSession } from '../../../domain/session/recordingState';
import { restoreRecordingState } from '../../../domain/session/restoreRecordingState';
import type { Session } from '../../../domain/session/types';
import { SessionDriver, STANDSTILL } from './SessionDriver';

interface Scenario {
  machineKind: MachineKind;
  steps: { delayMs: number; event: SessionEvent }[];
}

const readingArbitrary = fc.record(
  {
    speedKmh: fc.nat(40),
    cadence: fc.nat(120),
    powerW: fc.integer({ min: -10, max: 400 }),
    hr: fc.integer({ min: 30, max: 240 }),
    distanceM: fc.nat(400),
    kcal: fc.nat(12),
    strokeCount: fc.nat(30),
  },
  { requiredKeys: [] },
);

const eventArbitrary = fc.oneof(
  readingArbitrary.map((reading): SessionEvent => ({ type: 'reading', reading })),
  fc.constantFrom<SessionEvent>(
    { type: 'reading', reading: STANDSTILL },
    { type: 'strapHr', hr: 150 },
    { type: 'strapHr', hr: undefined },
    { type: 'disconnected' },
    { type: 'reconnected' },
    { type: 'pause', reason: 'user' },
    { type: 'pause', reason: 'machine' },
    { type: 'resume' },
    { type: 'setAutoPauseSuspended', isSuspended: true },
    { type: 'setAutoPauseSuspended', isSuspended: false },
    { type: 'setSpeedUnit', speedUnit: 'mph' },
    { type: 'setSpeedUnit', speedUnit: 'kmh' },
  ),
);

const delayArbitrary = fc.oneof(
  { arbitrary: fc.nat(2500), weight: 12 },
  { arbitrary: fc.constantFrom(-3_600_000, -1, 1000, 5000, 30_000, 60_000), weight: 1 },
);

const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  machineKind: fc.constantFrom(...MACHINE_KINDS),
  steps: fc.array(fc.record({ delayMs: delayArbitrary, event: eventArbitrary }), {
    maxLength: 50,
    size: 'max',
  }),
});

function runScenario({ machineKind, steps }: Scenario, tickIntervalMs = Infinity): SessionDriver {
  const driver = new SessionDriver(machineKind);
  for (const { delayMs, event } of steps) {
    const eventTimeMs = driver.clockTimeMs + delayMs;
    while (driver.clockTimeMs + tickIntervalMs <= eventTimeMs) driver.advanceClock(tickIntervalMs);
    driver.clockTimeMs = eventTimeMs;
    driver.sendEvent(event);
  }
  return driver;
}

function checkProperty(assertProperty: (scenario: Scenario) => void): void {
  fc.assert(fc.property(scenarioArbitrary, assertProperty), { seed: 20270310, numRuns: 150 });
}

function findDecreases(values: number[]): number[] {
  return values.filter((value, index) => !(value >= (values[index - 1] ?? 0) - 1e-9));
}

function roundNumbers(session: Session): unknown {
  const roundValue = (_key: string, value: unknown) =>
    typeof value === 'number' ? Math.fround(value) : value;
  return JSON.parse(JSON.stringify(session, roundValue));
}

test('numbers the samples from 0 to durationS - 1', () => {
  checkProperty((scenario) => {
    const { samples, session } = runScenario(scenario);
    expect(samples.map(({ t }) => t)).toEqual([...Array(session.durationS).keys()]);
  });
});

test('keeps timestamps at least 1 s apart', () => {
  checkProperty((scenario) => {
    const { samples, session } = runScenario(scenario);
    const pausedDurationsMs = samples.map(
      ({ t, timestampMs }) => timestampMs - session.startedAtMs - (t + 1) * 1000,
    );
    expect(findDecreases(pausedDurationsMs)).toEqual([]);
  });
});

test.each(['distanceM', 'kcal'] as const)(
  'never decreases %s from the samples to the total',
  (field) => {
    checkProperty((scenario) => {
      const { samples, session } = runScenario(scenario);
      expect(findDecreases([...samples, session].map((entry) => entry[field] ?? 0))).toEqual([]);
    });
  },
);

test('records the same samples with and without timer ticks', () => {
  checkProperty((scenario) => {
    const expected = runScenario(scenario);
    const actual = runScenario(scenario, 700);
    expect([actual.samples, actual.state.phase]).toEqual([expected.samples, expected.state.phase]);
  });
});

test('restores the same totals from the session and its samples', () => {
  checkProperty((scenario) => {
    const { samples, session, state, clockTimeMs } = runScenario(scenario);
    const restored = getSession(
      restoreRecordingState(session, samples, state.speedUnit, clockTimeMs),
    );
    expect(roundNumbers({ ...restored, state: session.state })).toEqual(roundNumbers(session));
  });
});

test('saves every abandoned session that has a sample', () => {
  checkProperty((scenario) => {
    const driver = runScenario(scenario);
    fc.pre(driver.samples.length > 0);
    driver.sendEvent({ type: 'setAutoPauseSuspended', isSuspended: false });
    driver.advanceClock(31 * 60_000);
    expect(driver.session.state).toBe('ended');
  });
});
