import { advanceSeconds } from '../../support/advanceSeconds';
import {
  listCommandTypes,
  listTargets,
  runWithoutStatus,
  startRun,
  startWorkout,
  type Workout,
} from './createControlHarness';

describe('stopBelt', () => {
  test('does not wait for a command in flight', async () => {
    const { machine, machineController } = await startRun(6, {
      machine: { answersCommands: false },
    });
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(1);
    void machineController.stopBelt();
    await advanceSeconds(0);
    expect(machine.isRunning).toBe(false);
  });

  test('works while speed and incline control are off', async () => {
    const { machine, machineController } = await startRun(6, {
      device: { calibrationState: 'revoked' },
    });
    await machineController.stopBelt();
    expect(machine.isRunning).toBe(false);
  });

  test('pauses the session until the console starts the belt', async () => {
    const { machine, machineController, getLiveSession } = await startRun(6);
    await machineController.stopBelt();
    expect(getLiveSession().pauseReason).toBe('machine');
    machine.pressStart();
    expect(getLiveSession().session.state).toBe('active');
  });

  test('reports a moving belt until the data shows a standstill', async () => {
    const { machineController, getControlState } = await startRun(6);
    await machineController.stopBelt();
    await advanceSeconds(2);
    expect(getControlState().isBeltMoving).toBe(true);
    await advanceSeconds(1);
    expect(getControlState().isBeltMoving).toBe(false);
  });

  test('treats 5 s of silence after a stop as a standstill', async () => {
    const { machine, machineController, getControlState } = await startRun(6);
    await machineController.stopBelt();
    machine.isSilent = true;
    await advanceSeconds(5);
    expect(getControlState().isBeltMoving).toBe(false);
  });

  test.each<[string, (workout: Workout) => unknown]>([
    ['refuses', ({ machine }) => Object.assign(machine.behavior, { refusesCommands: true })],
    [
      'ignores it',
      ({ machine }) =>
        Object.assign(machine.behavior, { refusesCommands: true, answersCommands: false }),
    ],
    ['is out of range', ({ machine }) => machine.powerOff()],
  ])('reports an unconfirmed stop when the machine %s', async (_name, prepareMachine) => {
    const workout = await startRun(6);
    prepareMachine(workout);
    void workout.machineController.stopBelt();
    await advanceSeconds(10);
    expect(workout.alerts).toEqual(['stopUnconfirmed']);
    expect(workout.getControlState()).toMatchObject({
      isStopUnconfirmed: true,
      isBeltMoving: true,
    });
  });

  test('reports an accepted stop after which the belt keeps its speed', async () => {
    const { machine, machineController, alerts } = await startRun(6);
    await machineController.stopBelt();
    machine.setMetrics({ speedKmh: 6 });
    await advanceSeconds(6);
    expect(alerts).toEqual(['stopUnconfirmed']);
  });

  test('warns again at End on a machine that has ignored an accepted stop', async () => {
    const { machine, machineController, workoutControls, alerts } = await startRun(6);
    await machineController.stopBelt();
    machine.setMetrics({ speedKmh: 6 });
    await advanceSeconds(6);
    await workoutControls.endWorkout();
    expect(alerts).toEqual(['stopUnconfirmed', 'stopUnconfirmed']);
  });

  test('accepts a falling speed in place of an answer', async () => {
    const { machineController, alerts } = await startRun(12, {
      machine: { answersCommands: false },
    });
    void machineController.stopBelt();
    await advanceSeconds(10);
    expect(alerts).toEqual([]);
  });

  test('ignores the refusal of a stop that follows a console stop', async () => {
    const { machine, machineController, alerts } = await startRun(12);
    machine.pressStop();
    await machineController.stopBelt();
    expect(alerts).toEqual([]);
  });

  test('clears the warning at the standstill', async () => {
    const { machine, machineController, getControlState } = await startRun(6, {
      machine: { refusesCommands: true },
    });
    await machineController.stopBelt();
    machine.pressStop();
    await advanceSeconds(3);
    expect(getControlState().isStopUnconfirmed).toBe(false);
  });
});

describe("a stop during the console's own countdown", () => {
  /** Returns after the start command. The belt stands still, so the machine refuses a stop. */
  async function startConsoleCountdown(answersCommands: boolean): Promise<Workout> {
    const workout = await startWorkout('treadmill', { machine: { answersCommands } });
    workout.machineController.startBelt();
    await advanceSeconds(3.6);
    workout.machine.setMetrics({ speedKmh: 0 });
    return workout;
  }

  test.each([true, false])(
    'is repeated when the belt moves with answersCommands %s',
    async (answersCommands) => {
      const { machine, machineController } = await startConsoleCountdown(answersCommands);
      void machineController.stopBelt();
      await advanceSeconds(2);
      runWithoutStatus(machine, () => machine.pressStart());
      await advanceSeconds(1);
      expect(machine.isRunning).toBe(false);
    },
  );

  test('is not repeated after a reported console start', async () => {
    const { machine, machineController } = await startConsoleCountdown(true);
    await machineController.stopBelt();
    await advanceSeconds(2);
    machine.pressStart();
    await advanceSeconds(2);
    expect(machine.isRunning).toBe(true);
  });

  test('is unconfirmed without an answer, although the speed is 0', async () => {
    const { machineController, alerts } = await startConsoleCountdown(false);
    void machineController.stopBelt();
    await advanceSeconds(4);
    expect(alerts).toEqual(['stopUnconfirmed']);
  });
});

describe('WorkoutControls', () => {
  test.each(['pauseWorkout', 'endWorkout', 'discardWorkout'] as const)(
    '%s stops the belt',
    async (method) => {
      const { machine, workoutControls } = await startRun(6);
      await workoutControls[method]();
      expect(machine.isRunning).toBe(false);
    },
  );

  test('stops the belt of a treadmill that is labelled as an elliptical', async () => {
    const { machine, workoutControls, getLiveSession } = await startRun(6, {
      device: { kind: 'elliptical' },
    });
    await workoutControls.pauseWorkout();
    expect(getLiveSession().session.machineKind).toBe('elliptical');
    expect(machine.isRunning).toBe(false);
  });

  test('pauses with the reason "user" before the machine answers', async () => {
    const { workoutControls, getLiveSession } = await startRun(6, {
      machine: { answersCommands: false },
    });
    void workoutControls.pauseWorkout();
    expect(getLiveSession().pauseReason).toBe('user');
  });

  test('saves the session and warns when the machine refuses the stop', async () => {
    const { workoutControls, alerts } = await startRun(6, { machine: { refusesCommands: true } });
    expect(await workoutControls.endWorkout()).toMatchObject({ state: 'ended', durationS: 3 });
    expect(alerts).toEqual(['stopUnconfirmed']);
  });

  test('sends no command to a bike', async () => {
    const { machine, workoutControls } = await startWorkout('bike');
    await workoutControls.pauseWorkout();
    await workoutControls.endWorkout();
    expect(machine.commands).toEqual([]);
  });
});

describe('automatic events', () => {
  test('do not stop the belt at a rest, a reconnect or the end of the program', async () => {
    const { machine, machineController } = await startRun(6, {
      segments: [{ durationS: 20, role: 'rest', speedKmh: 0 }],
      machine: { ranges: { speedKmh: { min: 0, max: 20, step: 0.5 } } },
    });
    machineController.setProgramSpeedEnabled(true);
    await advanceSeconds(10);
    machine.dropLink();
    await advanceSeconds(30);
    expect(listCommandTypes(machine)).toEqual(['setTarget']);
    expect(machine.getMetrics().speedKmh).toBe(0.5);
  });
});

describe('queued commands', () => {
  test.each<[string, (workout: Workout) => void]>([
    ['"Stop belt"', ({ machineController }) => void machineController.stopBelt()],
    ['a pause', ({ recorder }) => recorder.pauseSession('user')],
    ['a link loss', ({ machine }) => machine.dropLink()],
    ['a console stop', ({ machine }) => machine.pressStop()],
    ['a console pause', ({ machine }) => machine.pressPause()],
    ['a safety-key event', ({ machine }) => machine.removeSafetyKey()],
  ])('are dropped on %s', async (_name, runAction) => {
    const workout = await startRun(6, { machine: { responseDelayMs: 300 } });
    workout.machineController.stepSetting('inclinePct', 1);
    workout.machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(0.4);
    runAction(workout);
    await advanceSeconds(15);
    expect(listTargets(workout.machine, 'inclinePct')).toEqual([0.5]);
    expect(workout.alerts).toEqual([]);
  });
});

test.each(['pressStop', 'pressPause', 'removeSafetyKey'] as const)(
  '%s at the console pauses the session',
  async (method) => {
    const { machine, getLiveSession } = await startRun(6);
    machine[method]();
    expect(getLiveSession().pauseReason).toBe('machine');
  },
);
