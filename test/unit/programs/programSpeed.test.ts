import type { Segment } from '../../../domain/programs/types';
import { advanceSeconds } from '../../support/advanceSeconds';
import {
  listTargets,
  runWithoutStatus,
  startRun,
  UNCALIBRATED,
  type Workout,
} from '../control/createControlHarness';

const SEGMENTS: Segment[] = [
  { durationS: 20, role: 'work', speedKmh: 8, inclinePct: 1 },
  { durationS: 20, role: 'work', speedKmh: 14, inclinePct: 2 },
  { durationS: 20, role: 'coolDown', speedKmh: 5, inclinePct: 0 },
];

/** Returns 10 s into the first segment, at its speed of 8 km/h. */
async function startWithProgramSpeed(): Promise<Workout> {
  const workout = await startRun(6, { segments: SEGMENTS });
  workout.machineController.setProgramSpeedEnabled(true);
  await advanceSeconds(7);
  return workout;
}

describe('a program on a treadmill', () => {
  test('sends its incline and only suggests its speed by default', async () => {
    const { machine, programRunner } = await startRun(6, { segments: SEGMENTS });
    expect(programRunner.store.getState().run).toMatchObject({
      current: { targets: { speedKmh: 8 } },
      automaticSettings: ['inclinePct'],
    });
    await advanceSeconds(60);
    expect(listTargets(machine, 'inclinePct')).toEqual([1, 2, 0]);
    expect(listTargets(machine, 'speedKmh')).toEqual([]);
  });

  test.each(['treadmill', 'elliptical'] as const)(
    'sends nothing to an uncalibrated treadmill labelled as %s',
    async (kind) => {
      const { machine, machineController } = await startRun(6, {
        segments: SEGMENTS,
        device: { ...UNCALIBRATED, kind },
      });
      machineController.setProgramSpeedEnabled(true);
      await advanceSeconds(60);
      expect(machine.commands).toEqual([]);
    },
  );

  test('needs no calibration on a treadmill that accepts no speed', async () => {
    const { machine } = await startRun(6, {
      segments: SEGMENTS,
      device: UNCALIBRATED,
      machine: { ranges: { inclinePct: { min: 0, max: 10, step: 1 } } },
    });
    expect(listTargets(machine, 'inclinePct')).toEqual([1]);
  });
});

describe('"Let the program set speed"', () => {
  test('sends each speed, up to the speed limit', async () => {
    const { machine, getControlState } = await startWithProgramSpeed();
    await advanceSeconds(20);
    expect(getControlState().speedLimitCause).toBe('program');
    await advanceSeconds(30);
    expect(listTargets(machine, 'speedKmh')).toEqual([8, 12, 5]);
  });

  test.each<[string, (workout: Workout) => unknown]>([
    ['"Stop belt"', ({ machineController }) => machineController.stopBelt()],
    ['Pause', ({ workoutControls }) => workoutControls.pauseWorkout()],
    ['a console stop', ({ machine }) => machine.pressStop()],
    [
      'an unreported console stop',
      ({ machine }) => runWithoutStatus(machine, () => machine.pressStop()),
    ],
    ['the safety key', ({ machine }) => machine.removeSafetyKey()],
    ['a link loss', ({ machine }) => machine.dropLink()],
  ])('turns off on %s', async (_name, runAction) => {
    const workout = await startWithProgramSpeed();
    await runAction(workout);
    await advanceSeconds(5);
    workout.machine.insertSafetyKey();
    workout.machine.pressStart();
    await advanceSeconds(60);
    expect(workout.getControlState().isProgramSpeedEnabled).toBe(false);
    expect(listTargets(workout.machine, 'speedKmh')).toEqual([8]);
  });

  test.each<[string, number, (workout: Workout) => void]>([
    ['a tap', 7.9, ({ machineController }) => machineController.stepSetting('speedKmh', -1)],
    ['the console', 7, ({ machine }) => machine.setConsoleTarget('speedKmh', 7)],
    [
      'a console without status',
      6,
      ({ machine }) => runWithoutStatus(machine, () => machine.setConsoleTarget('speedKmh', 6)),
    ],
  ])('caps later segments after a slow-down by %s to %s km/h', async (_name, capKmh, slowDown) => {
    const workout = await startWithProgramSpeed();
    slowDown(workout);
    await advanceSeconds(25);
    expect(workout.machine.getMetrics().speedKmh).toBeCloseTo(capKmh);
    await advanceSeconds(20);
    expect(workout.machine.getMetrics().speedKmh).toBe(5);
  });

  test.each([
    { consoleSpeedsKmh: [7, 10], capKmh: 7 },
    { consoleSpeedsKmh: [7, 10, 9], capKmh: 9 },
  ])(
    'caps later segments at $capKmh km/h after the manual speeds $consoleSpeedsKmh',
    async ({ consoleSpeedsKmh, capKmh }) => {
      const { machine } = await startWithProgramSpeed();
      for (const speedKmh of consoleSpeedsKmh) machine.setConsoleTarget('speedKmh', speedKmh);
      await advanceSeconds(25);
      expect(machine.getMetrics().speedKmh).toBe(capKmh);
    },
  );

  test('is capped by a slow-down from before it was turned on', async () => {
    const { machine, machineController } = await startRun(6, { segments: SEGMENTS });
    machine.setConsoleTarget('speedKmh', 5.5);
    machineController.setProgramSpeedEnabled(true);
    await advanceSeconds(30);
    expect(machine.getMetrics().speedKmh).toBe(5.5);
  });

  test('is not capped by the deceleration of an unreported console stop', async () => {
    const { machine, getControlState } = await startWithProgramSpeed();
    runWithoutStatus(machine, () => machine.pressStop());
    await advanceSeconds(6);
    expect(getControlState().programSpeedCapKmh).toBeUndefined();
  });
});
