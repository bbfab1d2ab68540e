import { calculateNextLoad } from '../../../domain/control/zoneHold';
import { listHeartRateZones } from '../../../domain/heartRateZones';
import type { MachineKind } from '../../../domain/machine';
import { advanceSeconds } from '../../support/advanceSeconds';
import {
  listTargets,
  startRun,
  startWorkout,
  UNCALIBRATED,
  type WorkoutOptions,
} from './createControlHarness';

/** The zones of a maximum heart rate of 190. */
const ZONE_BOUNDS_BPM = { 1: [95, 113], 2: [114, 132], 3: [133, 151], 4: [152, 170] } as const;

/** Holds zone 2 at a fixed heart rate. */
async function startHolding(kind: MachineKind, hr: number, options?: WorkoutOptions) {
  const workout = await (kind === 'treadmill' ? startRun(6, options) : startWorkout(kind, options));
  workout.machine.setMetrics({ hr, resistance: 8 });
  workout.zoneHold.setZone(2);
  return workout;
}

describe('ZoneHold', () => {
  describe.each([
    { kind: 'bike', setting: 'powerW' },
    { kind: 'rower', setting: 'resistance' },
    { kind: 'treadmill', setting: 'inclinePct' },
  ] as const)('with $setting', ({ kind, setting }) => {
    test.each([
      { maxPowerW: 160, lagS: 60, zone: 2, speedKmh: 3 },
      { maxPowerW: 160, lagS: 20, zone: 4, speedKmh: 5 },
      { maxPowerW: 250, lagS: 40, zone: 1, speedKmh: 4 },
      { maxPowerW: 380, lagS: 20, zone: 3, speedKmh: 9 },
      { maxPowerW: 380, lagS: 60, zone: 4, speedKmh: 10 },
    ] as const)(
      'keeps maxPowerW $maxPowerW with lagS $lagS in zone $zone for 90 percent of minutes 10 to 40',
      async ({ zone, speedKmh, ...user }) => {
        const { machine, transport, recorder, zoneHold } = await startWorkout(kind, {
          machine: { measuresHeartRate: true },
        });
        Object.assign(transport.user, user);
        if (kind === 'treadmill') machine.setMetrics({ speedKmh });
        const heartRates: number[] = [];
        recorder.events.subscribe((event) => {
          if (event.type === 'sampleRecorded') heartRates.push(event.sample.hr ?? 0);
        });

        zoneHold.setZone(zone);
        // Settling promises after each timer would take most of the test's time.
        for (let elapsedS = 0; elapsedS < 2400; elapsedS += 20) {
          jest.advanceTimersByTime(20_000);
          await advanceSeconds(0);
        }

        const [minBpm, maxBpm] = ZONE_BOUNDS_BPM[zone];
        const zoneDurationS = heartRates
          .slice(600)
          .filter((hr) => hr >= minBpm && hr <= maxBpm).length;
        expect(zoneDurationS).toBeGreaterThanOrEqual(0.9 * 1800);
        expect(listTargets(machine, setting)).not.toEqual([]);
        expect(listTargets(machine, 'speedKmh')).toEqual([]);
      },
    );
  });

  test('raises the incline by at most 1 % every 20 s', async () => {
    const { machine } = await startHolding('treadmill', 70);
    await advanceSeconds(60);
    expect(listTargets(machine, 'inclinePct')).toEqual([1, 2, 3]);
  });

  test('lowers the load above the zone', async () => {
    const { machine } = await startHolding('rower', 133);
    await advanceSeconds(40);
    expect(listTargets(machine, 'resistance')).toEqual([7, 6]);
  });

  test('keeps the load in the middle of the zone', async () => {
    const { machine } = await startHolding('rower', 123);
    await advanceSeconds(60);
    expect(machine.commands).toEqual([]);
  });

  test('stops raising the load when the heart rate is absent', async () => {
    const { machine } = await startHolding('rower', 90);
    await advanceSeconds(30);
    machine.setMetrics({ hr: 0 });
    await advanceSeconds(120);
    expect(listTargets(machine, 'resistance')).toEqual([9]);
  });

  test('does not raise the load of a user who has stopped', async () => {
    const { machine } = await startHolding('elliptical', 90);
    machine.setEffort(0);
    await advanceSeconds(25);
    expect(machine.commands).toEqual([]);
  });

  test('does not raise a power target that the user does not reach', async () => {
    const { machine } = await startHolding('bike', 90);
    machine.setConsoleTarget('powerW', 200);
    machine.setMetrics({ powerW: 120 });
    await advanceSeconds(60);
    expect(machine.commands).toEqual([]);
  });

  test('waits a full interval after a manual change, and continues from it', async () => {
    const { machine } = await startHolding('rower', 90);
    await advanceSeconds(15);
    machine.setConsoleTarget('resistance', 3);
    await advanceSeconds(19);
    expect(machine.commands).toEqual([]);
    await advanceSeconds(1);
    expect(listTargets(machine, 'resistance')).toEqual([4]);
  });

  test('sends nothing to an uncalibrated treadmill', async () => {
    const { machine } = await startHolding('treadmill', 90, { device: UNCALIBRATED });
    await advanceSeconds(60);
    expect(machine.commands).toEqual([]);
  });

  test('turns off at the end of the session', async () => {
    const { zoneHold, workoutControls } = await startHolding('bike', 90);
    await workoutControls.discardWorkout();
    expect(zoneHold.store.getState().zone).toBeUndefined();
  });
});

describe('calculateNextLoad', () => {
  test.each([
    { lastHr: 90, expectedResistance: 9 },
    { lastHr: undefined, expectedResistance: undefined },
  ])(
    'returns $expectedResistance below the zone when the last heart rate is $lastHr',
    ({ lastHr, expectedResistance }) => {
      const heartRates = [...Array.from({ length: 19 }, () => 90), lastHr];
      const resistance = calculateNextLoad({
        setting: 'resistance',
        value: 8,
        range: { min: 1, max: 16, step: 1 },
        zone: listHeartRateZones(190)[1]!,
        samples: heartRates.map((hr) => ({ hr, cadence: 24 })),
      });
      expect(resistance).toBe(expectedResistance);
    },
  );
});
