import type { SpeedUnit } from '../../../domain/device';
import type { MachineOptions } from '../../simulator/ftms/machineConfig';
import { advanceSeconds } from '../../support/advanceSeconds';
import {
  listTargets,
  startRun,
  startWorkout,
  UNCALIBRATED,
  type Workout,
  type WorkoutOptions,
} from './createControlHarness';

async function advanceToQuestion(options: WorkoutOptions = {}) {
  const workout = await startWorkout('treadmill', { device: UNCALIBRATED, ...options });
  const { calibration } = workout.machineController;
  calibration.startCalibration();
  await advanceSeconds(20);
  return { ...workout, calibration, getStep: () => calibration.store.getState().step };
}

async function runCalibration(consoleUnit: SpeedUnit | undefined, options?: WorkoutOptions) {
  const workout = await advanceToQuestion(options);
  workout.calibration.answerQuestion(consoleUnit);
  await advanceSeconds(15);
  return workout;
}

test.each([
  { method: 'endWorkout', isDataSpeedUnitConfirmed: true },
  { method: 'discardWorkout', isDataSpeedUnitConfirmed: false },
] as const)(
  '$method with the console speed unanswered stores isDataSpeedUnitConfirmed $isDataSpeedUnitConfirmed',
  async ({ method, isDataSpeedUnitConfirmed }) => {
    const { workoutControls, connectionManager } = await startRun(6, { device: UNCALIBRATED });
    await workoutControls[method]();
    await advanceSeconds(0);
    expect(await connectionManager.listDevices()).toMatchObject([{ isDataSpeedUnitConfirmed }]);
  },
);

describe('Calibration', () => {
  test('sends 2 km/h and one incline step, restores the incline and stops the belt', async () => {
    const { machine } = await runCalibration('kmh');
    expect(listTargets(machine, 'speedKmh')).toEqual([2]);
    expect(listTargets(machine, 'inclinePct')).toEqual([0.5, 0]);
    expect(machine.getMetrics().speedKmh).toBe(0);
  });

  test('sends the minimum speed of a machine that cannot run at 2 km/h', async () => {
    const { machine } = await runCalibration('kmh', {
      machine: { ranges: { speedKmh: { min: 3, max: 20, step: 0.1 } } },
    });
    expect(listTargets(machine, 'speedKmh')).toEqual([3]);
  });

  test.each([
    { commandSpeedUnit: 'kmh', dataSpeedUnit: 'kmh', rangeSpeedUnit: 'kmh' },
    { commandSpeedUnit: 'mph', dataSpeedUnit: 'kmh', rangeSpeedUnit: 'kmh' },
    { commandSpeedUnit: 'mph', dataSpeedUnit: 'kmh', rangeSpeedUnit: 'mph' },
    { commandSpeedUnit: 'mph', dataSpeedUnit: 'mph', rangeSpeedUnit: 'mph' },
    { commandSpeedUnit: 'kmh', dataSpeedUnit: 'mph', rangeSpeedUnit: 'mph' },
    { commandSpeedUnit: 'kmh', dataSpeedUnit: 'mph', rangeSpeedUnit: 'kmh' },
  ] as const)(
    'stores commands in $commandSpeedUnit, data in $dataSpeedUnit and the range in $rangeSpeedUnit',
    async (units) => {
      const { connectionManager, alerts } = await runCalibration(units.commandSpeedUnit, {
        machine: units,
      });
      expect(await connectionManager.listDevices()).toMatchObject([
        {
          ...units,
          calibrationState: 'calibrated',
          isDataSpeedUnitConfirmed: true,
          doesInclineChangeSpeed: false,
        },
      ]);
      expect(alerts).toEqual([]);
    },
  );

  test.each(['kmh', 'mph'] as const)(
    'detects commands in %s with the answer "No display"',
    async (commandSpeedUnit) => {
      const { getDevice } = await runCalibration(undefined, { machine: { commandSpeedUnit } });
      expect(getDevice()).toMatchObject({
        commandSpeedUnit,
        dataSpeedUnit: 'kmh',
        calibrationState: 'calibrated',
      });
    },
  );

  test('keeps a stored data unit of mph with the answer "No display"', async () => {
    const units = { commandSpeedUnit: 'mph', dataSpeedUnit: 'mph' } as const;
    const { getDevice } = await runCalibration(undefined, {
      machine: units,
      device: { ...UNCALIBRATED, dataSpeedUnit: 'mph' },
    });
    expect(getDevice()).toMatchObject(units);
  });

  test.each<MachineOptions>([
    { answersCommands: false },
    { revokesControl: true },
    { isSilentUntilStarted: true },
    { ranges: { inclinePct: { min: 0, max: 10, step: 1 } } },
  ])('restores a revoked calibration with %j', async (machine) => {
    const { getDevice } = await runCalibration('kmh', {
      machine,
      device: { calibrationState: 'revoked' },
    });
    expect(getDevice()?.calibrationState).toBe('calibrated');
  });

  test('keeps incline control off when the incline step changed the speed', async () => {
    const { machine, machineController, getStep, alerts } = await runCalibration('kmh', {
      machine: { doesInclineChangeSpeed: true },
    });
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(1);
    expect(getStep()).toEqual({ name: 'done', doesInclineChangeSpeed: true });
    expect(listTargets(machine, 'inclinePct')).toEqual([0.5]);
    expect(alerts).toEqual([]);
  });

  test('stops the belt and stores nothing when the answer contradicts the data', async () => {
    const { machine, getStep, getDevice } = await runCalibration('kmh', {
      machine: { commandSpeedUnit: 'mph' },
    });
    expect(getStep()).toEqual({ name: 'failed', failure: 'inconclusive' });
    expect(machine.isRunning).toBe(false);
    expect(getDevice()).toMatchObject(UNCALIBRATED);
  });

  test('fails when the machine refuses the start', async () => {
    const { getStep } = await advanceToQuestion({ machine: { refusesCommands: true } });
    expect(getStep()).toEqual({ name: 'failed', failure: 'rejected' });
  });

  test.each<[string, (workout: Workout) => unknown]>([
    ['"Stop belt"', ({ machineController }) => machineController.stopBelt()],
    ['the safety key', ({ machine }) => machine.removeSafetyKey()],
    [
      'leaving the screen',
      ({ machineController }) => machineController.calibration.closeCalibration(),
    ],
    ['leaving the foreground', ({ appState }) => appState.setState({ isForeground: false })],
    ['60 s without an answer', () => advanceSeconds(60)],
  ])('ends with a stopped belt and no result on %s', async (_name, runAction) => {
    const workout = await advanceToQuestion();
    await runAction(workout);
    workout.calibration.answerQuestion('kmh');
    await advanceSeconds(15);
    expect(workout.machine.isRunning).toBe(false);
    expect(workout.getDevice()).toMatchObject(UNCALIBRATED);
  });

  test('fails on a link loss', async () => {
    const { machine, getStep } = await advanceToQuestion();
    machine.dropLink();
    await advanceSeconds(10);
    expect(getStep()).toEqual({ name: 'failed', failure: 'linkLost' });
  });

  test('does not begin on a moving belt', async () => {
    const { machine, machineController } = await startRun(6, { device: UNCALIBRATED });
    machineController.calibration.startCalibration();
    await advanceSeconds(20);
    expect(machine.commands).toEqual([]);
  });

  test('pauses the session while the empty belt runs', async () => {
    const { getLiveSession } = await advanceToQuestion();
    expect(getLiveSession().session.state).toBe('paused');
  });
});
