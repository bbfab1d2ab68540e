import type { MachineKind } from '../../../domain/machine';
import { MOVING, SessionDriver } from './SessionDriver';

describe('counters', () => {
  test('sums 2300 to 4300, a reset, and 0 to 500 to 2500 m', () => {
    const driver = new SessionDriver();
    driver.sendReadings(21, (index) => ({ ...MOVING, distanceM: 2300 + index * 100 }));
    driver.sendReadings(6, (index) => ({ ...MOVING, distanceM: index * 100 }));
    expect(driver.session).toMatchObject({ distanceM: 2500, isDistanceEstimated: false });
  });

  describe.each<[MachineKind, string, number]>([
    ['treadmill', 'distanceM', 225],
    ['bike', 'distanceM', 300],
    ['bike', 'kcal', 8],
    ['rower', 'strokeCount', 28],
    ['elliptical', 'strideCount', 28],
    ['stepClimber', 'stepCount', 28],
    ['stairClimber', 'floorCount', 28],
  ])('%s %s, 3 s after its last change', (machineKind, counter, maxIncrease) => {
    function sendValues(values: number[]) {
      const driver = new SessionDriver(machineKind);
      driver.sendReadings(values.length, (index) => ({ [counter]: values[index] }));
      return driver.session;
    }

    test(`adds an increase of ${maxIncrease}`, () => {
      expect(sendValues([0, 0, 0, maxIncrease])).toHaveProperty(counter, maxIncrease);
    });

    test('counts on from the new value after a larger increase', () => {
      expect(sendValues([0, 0, 0, maxIncrease + 1, maxIncrease + 3])).toHaveProperty(counter, 2);
    });
  });

  test.each([
    ['lost packets', 300],
    ['a rest', 150],
  ])('keeps the average speed across 20 s of silence caused by %s', (_description, distanceM) => {
    const driver = new SessionDriver();
    driver.sendReadings(11, (index) => ({ ...MOVING, distanceM: index * 10 }));
    driver.advanceClock(19_000);
    driver.sendReadings(1, { ...MOVING, distanceM });
    driver.sendReading({ ...MOVING, distanceM: distanceM + 10 });
    expect(driver.session.avgSpeedKmh).toBeCloseTo(36);
  });

  test('leaves out increases during a pause', () => {
    const driver = new SessionDriver();
    driver.sendReadings(3, (index) => ({ ...MOVING, distanceM: index * 10 }));
    driver.sendEvent({ type: 'pause', reason: 'user' });
    driver.sendReadings(3, (index) => ({ ...MOVING, distanceM: 30 + index * 10 }));
    driver.sendEvent({ type: 'resume' });
    driver.sendReading({ ...MOVING, distanceM: 60 });
    expect(driver.session.distanceM).toBe(30);
  });

  test('leaves out the increase across a link loss during a pause', () => {
    const driver = new SessionDriver();
    driver.sendReadings(3, (index) => ({ ...MOVING, distanceM: index * 10 }));
    driver.sendEvent({ type: 'pause', reason: 'machine' });
    driver.sendEvent({ type: 'disconnected' });
    driver.advanceClock(500_000);
    driver.sendReadings(2, (index) => ({ ...MOVING, distanceM: 5000 + index * 10 }));
    expect(driver.session.distanceM).toBe(30);
  });
});

describe('distance estimate', () => {
  test.each([undefined, 0, 700])(
    'integrates the speed while the counter stays at %s',
    (distanceM) => {
      const driver = new SessionDriver();
      driver.sendReadings(12, { ...MOVING, distanceM });
      expect(driver.session).toMatchObject({ distanceM: 120, isDistanceEstimated: true });
    },
  );

  test('is replaced by the first increase of the counter', () => {
    const driver = new SessionDriver();
    driver.sendReadings(8, { ...MOVING, distanceM: 0 });
    driver.sendReading({ ...MOVING, distanceM: 100 });
    expect(driver.session.distanceM).toBe(100);
  });

  test('is capped in the earlier samples when the first increase is lower', () => {
    const driver = new SessionDriver();
    driver.sendReadings(3, { ...MOVING, distanceM: 0 });
    driver.sendReadings(1, { ...MOVING, distanceM: 15 });
    expect(driver.samples.map(({ distanceM }) => distanceM)).toEqual([10, 15, 15, 15]);
  });
});

describe('speed unit correction', () => {
  const SPEED_KMH_AT_5_MPH = 8.04672;

  test('gives the session that the correct unit would have recorded', () => {
    const expectedDriver = new SessionDriver('treadmill');
    expectedDriver.sendReadings(61, { speedKmh: SPEED_KMH_AT_5_MPH, inclinePct: 2 });

    // 5 km/h uses the walking equation, and 5 mph the running equation.
    const driver = new SessionDriver('treadmill');
    driver.sendReadings(60, { speedKmh: 5, inclinePct: 2 });
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'mph' });
    driver.advanceClock(1000);

    expect(driver.samples).toEqual(
      expectedDriver.samples.map((sample) => ({
        ...sample,
        speedKmh: expect.closeTo(SPEED_KMH_AT_5_MPH, 6),
        distanceM: expect.closeTo(sample.distanceM!, 6),
        kcal: expect.closeTo(sample.kcal!, 6),
      })),
    );
  });

  test('replaces the distance counter by the integral of the corrected speed', () => {
    const driver = new SessionDriver('treadmill');
    driver.sendReadings(36, (index) => ({ speedKmh: 5, distanceM: index }));
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'mph' });
    driver.sendReadings(36, { speedKmh: SPEED_KMH_AT_5_MPH });
    expect(driver.session.distanceM).toBeCloseTo(160.93);
  });

  test('converts the distance of a link gap, which has no speed', () => {
    const driver = new SessionDriver('treadmill');
    driver.sendReading({ speedKmh: 9, distanceM: 0 });
    driver.sendEvent({ type: 'disconnected' });
    driver.advanceClock(40_000);
    driver.sendReading({ speedKmh: 9, distanceM: 100 });
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'mph' });
    expect(driver.session.distanceM).toBeCloseTo(160.93);
  });

  test('keeps the earlier distance when the counter returns with km/h', () => {
    const driver = new SessionDriver('treadmill');
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'mph' });
    driver.sendReadings(36, { speedKmh: SPEED_KMH_AT_5_MPH });
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'kmh' });
    driver.sendReadings(2, (index) => ({ speedKmh: 5, distanceM: 400 + index }));
    expect(driver.session.distanceM).toBeCloseTo(51);
  });

  test('keeps the energy that the console counted', () => {
    const driver = new SessionDriver('treadmill');
    driver.sendReadings(4, (index) => ({ speedKmh: 5, kcal: index }));
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'mph' });
    expect([driver.session.kcal, driver.samples.at(-1)?.kcal]).toEqual([3, 3]);
  });

  test('is undone by a change back to km/h', () => {
    const driver = new SessionDriver('treadmill');
    driver.sendReadings(36, { speedKmh: 5 });
    const { kcal } = driver.session;
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'mph' });
    driver.sendEvent({ type: 'setSpeedUnit', speedUnit: 'kmh' });
    expect(driver.session).toMatchObject({ distanceM: expect.closeTo(50), kcal });
  });
});
