import { getHeartRateZone, listHeartRateZones } from '../../../domain/heartRateZones';
import type { MachineKind, MachineReading } from '../../../domain/machine';
import { estimateKcalPerSecond } from '../../../domain/session/calories';
import { calculateSessionTotals } from '../../../domain/session/totals';
import type { MetricValues, Sample } from '../../../domain/session/types';
import { buildSession } from '../../support/buildSession';
import { MOVING, SessionDriver, STANDSTILL } from './SessionDriver';

describe('held values', () => {
  test('holds a metric for 5 s, after which it is absent', () => {
    const driver = new SessionDriver();
    driver.sendReading({ cadence: 80 });
    driver.sendReadings(6, { speedKmh: 30 });
    expect(driver.samples.map(({ cadence }) => cadence)).toEqual([80, 80, 80, 80, 80, undefined]);
  });

  test('treats power as absent until it has been above zero', () => {
    const driver = new SessionDriver();
    driver.sendReadings(3, (index) => ({ ...MOVING, powerW: [0, 120, 0][index] }));
    expect(driver.samples.map(({ powerW }) => powerW)).toEqual([undefined, 120, 0]);
  });
});

describe('stale values', () => {
  const ROWING = { speedKmh: 14, cadence: 24, powerW: 160 };

  test('zeroes a rower whose stroke count and distance are unchanged for 6 s', () => {
    const driver = new SessionDriver('rower');
    driver.sendReadings(5, { ...ROWING, strokeCount: 40, distanceM: 400 });
    expect(driver.metrics).toEqual(ROWING);
    driver.advanceClock(1000);
    expect(driver.metrics).toEqual({ speedKmh: 0, cadence: 0, powerW: 0 });
  });

  test.each<[string, (index: number) => MachineReading]>([
    ['only its stroke count changes', (index) => ({ strokeCount: index, distanceM: 0 })],
    ['only its distance changes', (index) => ({ strokeCount: 0, distanceM: index })],
    ['it has neither counter', () => ({})],
  ])('keeps the values of a rower when %s', (_description, getCounters) => {
    const driver = new SessionDriver('rower');
    driver.sendReadings(10, (index) => ({ ...ROWING, ...getCounters(index) }));
    expect(driver.metrics).toEqual(ROWING);
  });

  test('zeroes power that is unchanged for 5 s at zero speed and cadence', () => {
    const driver = new SessionDriver();
    driver.sendReadings(5, { ...STANDSTILL, powerW: 90 });
    expect(driver.samples.map(({ powerW }) => powerW)).toEqual([90, 90, 90, 90, 0]);
  });

  test.each<MachineReading>([{}, { speedKmh: 0, cadence: 70 }, { speedKmh: 20, cadence: 0 }])(
    'keeps constant power with %j',
    (reading) => {
      const driver = new SessionDriver();
      driver.sendReadings(10, { ...reading, powerW: 90 });
      expect(driver.metrics.powerW).toBe(90);
    },
  );
});

describe('heart rate', () => {
  function startWithStrap(): SessionDriver {
    const driver = new SessionDriver();
    driver.sendEvent({ type: 'strapHr', hr: 150 });
    driver.sendReadings(1, { ...MOVING, hr: 110 });
    return driver;
  }

  test('prefers the strap to the machine', () => {
    expect(startWithStrap().samples[0]?.hr).toBe(150);
  });

  test('falls back to the machine at once when the strap is lost', () => {
    const driver = startWithStrap();
    driver.sendEvent({ type: 'strapHr', hr: undefined });
    expect([driver.metrics.hr, driver.session.state]).toEqual([110, 'active']);
  });

  test('falls back to the machine when the strap is silent for more than 5 s', () => {
    const driver = startWithStrap();
    driver.sendReadings(5, { ...MOVING, hr: 110 });
    expect(driver.samples.slice(-2).map(({ hr }) => hr)).toEqual([150, 110]);
  });

  test('does not start a session', () => {
    const driver = new SessionDriver();
    driver.sendEvent({ type: 'strapHr', hr: 150 });
    expect(driver.session.state).toBe('connecting');
  });

  test.each([
    [99, undefined],
    [100, 1],
    [119, 1],
    [120, 2],
    [140, 3],
    [160, 4],
    [180, 5],
    [215, 5],
  ])('puts %i of 200 bpm in zone %s', (hr, zone) => {
    expect(getHeartRateZone(hr, 200)).toBe(zone);
  });

  test('lists zone bounds in whole bpm without gaps', () => {
    expect(listHeartRateZones(187).map(({ minBpm, maxBpm }) => `${minBpm}-${maxBpm}`)).toEqual([
      '94-112',
      '113-130',
      '131-149',
      '150-168',
      '169-187',
    ]);
  });
});

describe('energy', () => {
  test.each<[MachineKind, MetricValues, number]>([
    ['bike', { powerW: 100 }, 179],
    ['bike', { powerW: -20, cadence: 60 }, 0],
    ['treadmill', { speedKmh: 4 }, 102],
    ['treadmill', { speedKmh: 4, inclinePct: 5 }, 162],
    ['treadmill', { speedKmh: 4, inclinePct: -3 }, 102],
    ['treadmill', { speedKmh: 7 }, 268],
    ['treadmill', { speedKmh: 12, inclinePct: 5 }, 525],
    ['treadmill', { speedKmh: 0 }, 0],
    ['bike', { cadence: 60 }, 245],
    ['rower', { cadence: 24 }, 168],
    ['elliptical', { cadence: 60 }, 175],
    ['stepClimber', { cadence: 60 }, 315],
    ['stairClimber', { cadence: 60 }, 315],
  ])('estimates 30 min at 70 kg on a %s with %j as %i kcal', (machineKind, metrics, kcal) => {
    expect(Math.round(estimateKcalPerSecond(metrics, machineKind, 70) * 1800)).toBe(kcal);
  });

  test('uses MET for a console that reports a constant 0 W and 0 kcal', () => {
    const driver = new SessionDriver();
    driver.sendReadings(36, { ...MOVING, powerW: 0, kcal: 0 });
    expect(driver.session).toMatchObject({ kcal: expect.closeTo(4.9), isKcalEstimated: true });
  });
});

describe('calculateSessionTotals', () => {
  function calculateTotals(values: Partial<Sample>[], reportedTotals?: { distanceM: number }) {
    const samples = values.map((value, t) => ({ t, timestampMs: (t + 1) * 1000, ...value }));
    return calculateSessionTotals(samples, buildSession({ profileMaxHr: 200 }), reportedTotals);
  }

  test('leaves standstill seconds out of average speed, power and cadence', () => {
    const totals = calculateTotals([
      { speedKmh: 36, powerW: 200, cadence: 90 },
      { speedKmh: 18, powerW: 0, cadence: 0 },
      { speedKmh: 0, powerW: 0, cadence: 0 },
    ]);
    expect(totals).toMatchObject({ avgSpeedKmh: 27, avgPowerW: 100, avgCadence: 45 });
  });

  test('averages heart rate over the samples that have it', () => {
    const totals = calculateTotals([{ ...MOVING, hr: 150 }, MOVING, { ...STANDSTILL, hr: 121 }]);
    expect(totals).toMatchObject({ avgHr: 136, maxHr: 150 });
  });

  test('counts the seconds in each zone', () => {
    const totals = calculateTotals([90, 100, 145, 150, 210].map((hr) => ({ hr })));
    expect(totals.zoneDurationsS).toEqual([1, 0, 2, 0, 1]);
  });

  test('leaves the averages of unreported metrics absent', () => {
    const { avgSpeedKmh, avgPowerW, avgHr } = calculateTotals([{ cadence: 60 }]);
    expect([avgSpeedKmh, avgPowerW, avgHr]).toEqual([undefined, undefined, undefined]);
  });

  test('derives movement from distance when the samples have no speed', () => {
    const totals = calculateTotals([{ distanceM: 5 }, { distanceM: 5 }, { distanceM: 10 }, {}]);
    expect(totals).toMatchObject({ distanceM: 10, avgSpeedKmh: 18 });
  });

  test('prefers a reported total to the samples', () => {
    expect(calculateTotals([{ distanceM: 5 }], { distanceM: 7 }).distanceM).toBe(7);
  });
});
