import type { Segment } from '../../../domain/programs/types';
import { systemClock } from '../../../platform/systemClock';
import type { ProgramEvent } from '../../../services/programs/types';
import { advanceSeconds } from '../../support/advanceSeconds';
import { SuspendableClock } from '../../support/SuspendableClock';
import {
  continueAfterRelaunch,
  createDatabasePath,
  listTargets,
  startWorkout,
} from '../control/createControlHarness';

/** Levels 4, 13 and 7 in the rower's range of 1 to 16. */
const INTERVALS: Segment[] = [
  { durationS: 10, role: 'warmUp', resistancePct: 20 },
  { durationS: 20, role: 'work', resistancePct: 80 },
  { durationS: 10, role: 'coolDown', resistancePct: 40 },
];

describe('ProgramRunner', () => {
  test('sends each target once, at the start of its segment', async () => {
    const { machine } = await startWorkout('rower', { segments: INTERVALS });
    await advanceSeconds(9);
    expect(listTargets(machine, 'resistance')).toEqual([4]);
    await advanceSeconds(1);
    expect(listTargets(machine, 'resistance')).toEqual([4, 13]);
  });

  test('publishes the current segment, its remaining time and the next segment', async () => {
    const { programRunner } = await startWorkout('rower', { segments: INTERVALS });
    await advanceSeconds(12);
    expect(programRunner.store.getState().run).toMatchObject({
      current: { index: 1, remainingS: 18, targets: { resistance: 13, effort: 'hard' } },
      next: { index: 2, targets: { resistance: 7 } },
      automaticSettings: ['resistance'],
    });
  });

  test('emits each segment start and the end, and leaves the session active', async () => {
    const { programRunner, getLiveSession } = await startWorkout('rower', { segments: INTERVALS });
    const events: ProgramEvent[] = [];
    programRunner.events.subscribe((event) => events.push(event));
    await advanceSeconds(50);
    expect(events.map(({ type }) => type)).toEqual([
      'segmentStarted',
      'segmentStarted',
      'finished',
    ]);
    expect(getLiveSession().session.state).toBe('active');
  });

  test('runs on a machine without control', async () => {
    const { programRunner } = await startWorkout('rower', {
      segments: INTERVALS,
      machine: { hasControlPoint: false, ranges: {} },
    });
    await advanceSeconds(12);
    const { run } = programRunner.store.getState();
    expect(run?.current?.targets).toEqual({ effort: 'hard' });
    expect(run?.automaticSettings).toEqual([]);
  });

  test('counts only active time', async () => {
    const { programRunner, workoutControls } = await startWorkout('rower', { segments: INTERVALS });
    await advanceSeconds(4);
    await workoutControls.pauseWorkout();
    await advanceSeconds(60);
    expect(programRunner.store.getState().run?.current).toMatchObject({ index: 0, remainingS: 6 });
  });

  test('suspends auto-pause during a rest only', async () => {
    const { machine, getLiveSession } = await startWorkout('elliptical', {
      segments: [{ durationS: 60, role: 'rest' }, ...INTERVALS],
    });
    machine.setEffort(0);
    await advanceSeconds(120);
    expect(getLiveSession().session).toMatchObject({ state: 'paused', durationS: 90 });
  });

  test.each(['stepper', 'console'])(
    'keeps a change by %s until the next segment',
    async (origin) => {
      const ramp: Segment = { durationS: 60, role: 'work', resistancePct: { from: 20, to: 100 } };
      const { machine, machineController } = await startWorkout('rower', {
        segments: [ramp, ...INTERVALS],
      });
      await advanceSeconds(4);
      if (origin === 'stepper') machineController.stepSetting('resistance', -1);
      else machine.setConsoleTarget('resistance', 3);
      await advanceSeconds(55);
      expect(machine.getTarget('resistance')).toBe(3);
      await advanceSeconds(1);
      expect(machine.getTarget('resistance')).toBe(4);
    },
  );

  test('sends a power ramp every 5 s in place of the resistance', async () => {
    const { machine } = await startWorkout('bike', {
      profile: { thresholdPowerW: 200 },
      segments: [
        {
          durationS: 15,
          role: 'work',
          resistancePct: 50,
          thresholdPowerPct: { from: 50, to: 100 },
        },
      ],
    });
    await advanceSeconds(14);
    expect(listTargets(machine, 'powerW')).toEqual([100, 150, 200]);
    expect(listTargets(machine, 'resistance')).toEqual([]);
  });

  test('ends constant-power mode in a segment without a load target', async () => {
    const { machine } = await startWorkout('bike', {
      segments: [
        { durationS: 10, role: 'work', powerW: 400 },
        { durationS: 10, role: 'rest' },
      ],
    });
    await advanceSeconds(10);
    expect(machine.getTarget('powerW')).toBe(0);
  });

  test('ends constant-power mode at the end of the program', async () => {
    const { machine } = await startWorkout('bike', {
      segments: [{ durationS: 10, role: 'work', powerW: 400 }],
    });
    await advanceSeconds(10);
    expect(machine.getTarget('powerW')).toBe(0);
  });

  test('leaves the load to "Hold my zone" until that is turned off', async () => {
    const { machine, zoneHold } = await startWorkout('rower', { segments: INTERVALS });
    zoneHold.setZone(2);
    await advanceSeconds(15);
    expect(listTargets(machine, 'resistance')).toEqual([4]);
    zoneHold.setZone(undefined);
    await advanceSeconds(0);
    expect(listTargets(machine, 'resistance')).toEqual([4, 13]);
  });

  test('reports a refused target once per segment', async () => {
    const { alerts } = await startWorkout('rower', {
      segments: INTERVALS,
      machine: { refusesCommands: true },
    });
    await advanceSeconds(25);
    expect(alerts).toEqual(['commandRejected', 'commandRejected']);
  });

  test('sends only the current target after a link loss that spans a segment', async () => {
    const { machine } = await startWorkout('rower', { segments: INTERVALS });
    await advanceSeconds(5);
    machine.powerOff();
    await advanceSeconds(26);
    machine.powerOn();
    await advanceSeconds(8);
    expect(listTargets(machine, 'resistance')).toEqual([4, 7]);
  });

  test('goes on while timers are suspended', async () => {
    const clock = new SuspendableClock();
    const { machine } = await startWorkout('rower', {
      segments: INTERVALS,
      clock,
      deviceClock: systemClock,
    });
    clock.suspendTimers();
    await advanceSeconds(40);
    expect(listTargets(machine, 'resistance')).toEqual([4, 13, 7]);
  });

  test('resumes at the same position in a continued session', async () => {
    const options = { segments: INTERVALS, databasePath: createDatabasePath() };
    const workout = await startWorkout('rower', options);
    await advanceSeconds(12);
    const { programRunner } = await continueAfterRelaunch(workout, options);
    await advanceSeconds(0);
    expect(programRunner.store.getState().run?.current).toMatchObject({ index: 1, remainingS: 18 });
  });

  test('clears the run at the end of the session', async () => {
    const { programRunner, workoutControls } = await startWorkout('rower', { segments: INTERVALS });
    await workoutControls.discardWorkout();
    expect(programRunner.store.getState().run).toBeUndefined();
  });
});
