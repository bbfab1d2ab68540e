import { systemClock } from '../../../platform/systemClock';
import { advanceSeconds } from '../../support/advanceSeconds';
import { SuspendableClock } from '../../support/SuspendableClock';
import {
  listCommandTypes,
  listTargets,
  runWithoutStatus,
  startRun,
  startWorkout,
  UNCALIBRATED,
  type Workout,
  type WorkoutOptions,
} from './createControlHarness';

describe('a stationary belt', () => {
  test.each<[string, (workout: Workout) => void]>([
    ['connect', () => undefined],
    [
      'resume',
      ({ recorder }) => {
        recorder.pauseSession('user');
        recorder.resumeSession();
      },
    ],
    ['reconnect', ({ machine }) => machine.dropLink()],
    [
      'a tap on the speed stepper',
      ({ machineController }) => machineController.stepSetting('speedKmh', 1),
    ],
    [
      'a segment with program speed enabled',
      ({ machineController }) => machineController.setProgramSpeedEnabled(true),
    ],
    ['"Hold my zone"', ({ zoneHold }) => zoneHold.setZone(4)],
  ])('receives no command on %s', async (_name, runAction) => {
    const segment = { durationS: 5, role: 'work', speedKmh: 8, inclinePct: 3 } as const;
    const workout = await startWorkout('treadmill', {
      segments: [segment, segment],
      machine: { measuresHeartRate: true },
    });
    runAction(workout);
    await advanceSeconds(25);
    expect(listCommandTypes(workout.machine)).toEqual([]);
  });

  test('receives no speed while the last packet is older than 1.5 s', async () => {
    const { machine, machineController, alerts } = await startRun(6);
    machine.isSilent = true;
    await advanceSeconds(1.6);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(0);
    expect(listCommandTypes(machine)).toEqual([]);
    expect(alerts).toEqual(['speedUnavailable']);
  });

  test('receives no speed while it decelerates after an unreported console stop', async () => {
    const { machine, machineController } = await startRun(10);
    runWithoutStatus(machine, () => machine.pressStop());
    await advanceSeconds(1);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(0);
    expect(listCommandTypes(machine)).toEqual([]);
  });
});

describe('startBelt', () => {
  test('counts down for 3 s before the start command', async () => {
    const { machine, machineController, getControlState } = await startWorkout('treadmill');
    machineController.startBelt();
    for (const countdownS of [3, 2, 1]) {
      expect(getControlState().countdownS).toBe(countdownS);
      expect(machine.commands).toEqual([]);
      await advanceSeconds(1);
    }
    expect(listCommandTypes(machine)).toEqual(['start']);
    expect(getControlState()).toMatchObject({ countdownS: undefined, isBeltMoving: true });
  });

  test('starts at the minimum speed after a faster run', async () => {
    const { machine, machineController } = await startRun(10);
    await machineController.stopBelt();
    await advanceSeconds(6);
    machineController.startBelt();
    await advanceSeconds(20);
    expect(machine.getMetrics().speedKmh).toBe(1);
  });

  test.each<[string, (workout: Workout) => unknown]>([
    ['Cancel', ({ machineController }) => machineController.cancelCountdown()],
    ['Pause', ({ workoutControls }) => workoutControls.pauseWorkout()],
    ['End', ({ workoutControls }) => workoutControls.endWorkout()],
    ['a console stop', ({ machine }) => machine.pressStop()],
    ['a console start', ({ machine }) => machine.pressStart()],
    ['the safety key', ({ machine }) => machine.removeSafetyKey()],
    ['a link loss', ({ machine }) => machine.dropLink()],
    ['leaving the foreground', ({ appState }) => appState.setState({ isForeground: false })],
  ])('cancels the countdown on %s', async (_name, runAction) => {
    const workout = await startWorkout('treadmill');
    workout.machineController.startBelt();
    await advanceSeconds(2.9);
    await runAction(workout);
    await advanceSeconds(10);
    expect(listCommandTypes(workout.machine)).not.toContain('start');
    expect(workout.getControlState().countdownS).toBeUndefined();
  });

  test.each([
    ['during the countdown', 2.5],
    ['during an unanswered Request Control', 3.2],
  ])('sends no late start when timers are suspended %s', async (_name, delayS) => {
    const clock = new SuspendableClock();
    const { machine, machineController } = await startWorkout('treadmill', {
      clock,
      deviceClock: systemClock,
      machine: { answersCommands: false },
    });
    machineController.startBelt();
    await advanceSeconds(delayS);
    clock.suspendTimers();
    await advanceSeconds(20);
    clock.resumeTimers();
    await advanceSeconds(10);
    expect(listCommandTypes(machine)).toEqual([]);
  });

  test('is not delayed by unanswered incline commands', async () => {
    const { machine, machineController } = await startWorkout('treadmill', {
      machine: { answersCommands: false },
    });
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(1);
    machineController.stepSetting('inclinePct', 1);
    machineController.startBelt();
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(3);
    expect(machine.isRunning).toBe(true);
  });

  test('sends one start for two taps', async () => {
    const { machine, machineController } = await startWorkout('treadmill');
    machineController.startBelt();
    await advanceSeconds(1);
    machineController.startBelt();
    await advanceSeconds(10);
    expect(listCommandTypes(machine)).toEqual(['start']);
  });

  test('ignores the second tap of a double tap on Cancel', async () => {
    const { machine, machineController } = await startWorkout('treadmill');
    machineController.startBelt();
    await advanceSeconds(1);
    machineController.cancelCountdown();
    await advanceSeconds(0.3);
    machineController.startBelt();
    await advanceSeconds(5);
    expect(machine.commands).toEqual([]);
  });

  test('ignores repeated taps on "Stop belt" that outlast the movement', async () => {
    const { machine, machineController, getControlState } = await startRun(2);
    for (let tapIndex = 0; tapIndex < 10; tapIndex += 1) {
      if (getControlState().isBeltMoving) void machineController.stopBelt();
      else machineController.startBelt();
      await advanceSeconds(0.3);
    }
    await advanceSeconds(5);
    expect(listCommandTypes(machine)).not.toContain('start');
  });

  test('reports a moving belt while a started treadmill sends no data', async () => {
    const { machine, machineController, getControlState } = await startWorkout('treadmill');
    machine.isSilent = true;
    machineController.startBelt();
    await advanceSeconds(20);
    expect(getControlState().isBeltMoving).toBe(true);
  });

  test.each([true, false])(
    'ends a pause by tap with answersCommands %s',
    async (answersCommands) => {
      const { machineController, recorder, getLiveSession, alerts } = await startWorkout(
        'treadmill',
        { machine: { answersCommands } },
      );
      recorder.pauseSession('user');
      machineController.startBelt();
      await advanceSeconds(20);
      expect(getLiveSession().session.state).toBe('active');
      expect(alerts).toEqual([]);
    },
  );

  test.each([true, false])('reports a refusal with answersCommands %s', async (answersCommands) => {
    const { machineController, getControlState, alerts } = await startWorkout('treadmill', {
      machine: { answersCommands, refusesCommands: true },
    });
    machineController.startBelt();
    await advanceSeconds(15);
    expect(alerts).toEqual(['commandRejected']);
    expect(getControlState().isBeltMoving).toBe(false);
  });

  test('does not start a belt whose minimum speed exceeds the speed limit', async () => {
    const { machine, machineController, getControlState } = await startWorkout('treadmill', {
      preferences: { speedLimitKmh: 2 },
      machine: { ranges: { speedKmh: { min: 3, max: 20, step: 0.1 } } },
    });
    machineController.startBelt();
    await advanceSeconds(5);
    expect(machine.commands).toEqual([]);
    expect(getControlState().speedLimitCause).toBe('beltStart');
  });
});

describe('a belt that resumes at 10 km/h after startBelt', () => {
  async function resumeBelt(options?: WorkoutOptions): Promise<Workout> {
    const workout = await startWorkout('treadmill', options);
    workout.machineController.startBelt();
    await advanceSeconds(3);
    workout.machine.setConsoleTarget('speedKmh', 10);
    return workout;
  }

  test.each<[string, number, WorkoutOptions]>([
    ['calibrated', 1, {}],
    ['uncalibrated', 1, { device: UNCALIBRATED }],
    [
      'uncalibrated and reads commands as mph',
      1.61,
      { device: UNCALIBRATED, machine: { commandSpeedUnit: 'mph' } },
    ],
  ])('is %s and slows to %s km/h', async (_name, expectedSpeedKmh, options) => {
    const { machine } = await resumeBelt(options);
    await advanceSeconds(15);
    expect(listTargets(machine, 'speedKmh')).toEqual([1]);
    expect(machine.getMetrics().speedKmh).toBeCloseTo(expectedSpeedKmh);
  });

  test('slows to the minimum when its first packet already reports 10 km/h', async () => {
    const { machine } = await resumeBelt();
    machine.setMetrics({ speedKmh: 10 });
    await advanceSeconds(15);
    expect(machine.getMetrics().speedKmh).toBe(1);
  });

  test('slows to the minimum when it accepts no speed for 4 s', async () => {
    const { machine } = await resumeBelt();
    machine.behavior.refusesCommands = true;
    await advanceSeconds(4);
    machine.behavior.refusesCommands = false;
    await advanceSeconds(15);
    expect(machine.getMetrics().speedKmh).toBe(1);
  });

  test('keeps a later speed from a console without status', async () => {
    const { machine } = await resumeBelt();
    await advanceSeconds(4);
    runWithoutStatus(machine, () => machine.setConsoleTarget('speedKmh', 6));
    await advanceSeconds(15);
    expect(machine.getMetrics().speedKmh).toBe(6);
  });

  test('receives no speed after the overspeed guard has revoked its calibration', async () => {
    const { machine } = await resumeBelt({ device: { calibrationState: 'revoked' } });
    await advanceSeconds(15);
    expect(listTargets(machine, 'speedKmh')).toEqual([]);
  });
});
