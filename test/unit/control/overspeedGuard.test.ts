import { advanceSeconds } from '../../support/advanceSeconds';
import { listTargets, startRun, UNCALIBRATED } from './createControlHarness';

const MISREADING_MACHINE = { commandSpeedUnit: 'mph' } as const;

describe('after an incline command', () => {
  test.each(['treadmill', 'elliptical'] as const)(
    'stops an uncalibrated treadmill labelled as %s that multiplies its speed',
    async (kind) => {
      const { machine, machineController, getControlState } = await startRun(4, {
        machine: { doesInclineChangeSpeed: true },
        device: { ...UNCALIBRATED, kind },
      });
      machineController.stepSetting('inclinePct', 1);
      await advanceSeconds(0);
      expect(machine.isRunning).toBe(false);
      expect(getControlState().overspeedCause).toBe('inclineCommand');
    },
  );

  test.each([
    { ratio: 1.54, delayS: 1, isRunning: true },
    { ratio: 1.55, delayS: 1, isRunning: false },
    { ratio: 1.67, delayS: 2, isRunning: false },
    { ratio: 1.68, delayS: 1, isRunning: true },
    { ratio: 1.6, delayS: 2.1, isRunning: true },
  ])(
    'leaves isRunning $isRunning for a target of $ratio times the speed after $delayS s',
    async ({ ratio, delayS, isRunning }) => {
      const { machine, machineController } = await startRun(4, { device: UNCALIBRATED });
      machineController.stepSetting('inclinePct', 1);
      await advanceSeconds(delayS);
      machine.setConsoleTarget('speedKmh', 4 * ratio);
      await advanceSeconds(5);
      expect(machine.isRunning).toBe(isRunning);
    },
  );

  test('ignores the same target on a calibrated treadmill', async () => {
    const { machine, machineController } = await startRun(5);
    machineController.stepSetting('inclinePct', 1);
    machine.setConsoleTarget('speedKmh', 8);
    await advanceSeconds(5);
    expect(machine.isRunning).toBe(true);
  });
});

describe('after a speed command', () => {
  test.each([
    { direction: 1, answersCommands: true },
    { direction: -1, answersCommands: true },
    { direction: 1, answersCommands: false },
  ] as const)(
    'stops a belt that reads a step of $direction as mph with answersCommands $answersCommands',
    async ({ direction, answersCommands }) => {
      const { machine, machineController, getControlState } = await startRun(6, {
        machine: { ...MISREADING_MACHINE, answersCommands },
      });
      machineController.stepSetting('speedKmh', direction);
      await advanceSeconds(2);
      expect(machine.isRunning).toBe(false);
      expect(getControlState().overspeedCause).toBe('speedCommand');
    },
  );

  test('stops a belt that reads a program speed of 6 mph as 9.7 mph', async () => {
    const { machine, machineController, alerts } = await startRun(5, {
      machine: MISREADING_MACHINE,
      segments: [{ durationS: 60, role: 'work', speedKmh: 9.66 }],
    });
    machineController.setProgramSpeedEnabled(true);
    await advanceSeconds(9);
    expect(machine.isRunning).toBe(false);
    expect(alerts).toEqual(['overspeed']);
  });

  test('sends no further speed after a misread target', async () => {
    const { machine, machineController } = await startRun(6, { machine: MISREADING_MACHINE });
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(0.2);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(0.2);
    expect(listTargets(machine, 'speedKmh')).toEqual([6.1]);
  });

  test.each([
    { speedKmh: 12, delayS: 5, isRunning: true },
    { speedKmh: 12.1, delayS: 5, isRunning: false },
    { speedKmh: 12.1, delayS: 15, isRunning: false },
    { speedKmh: 12.1, delayS: 16, isRunning: true },
  ])(
    'leaves isRunning $isRunning at $speedKmh km/h, $delayS s after a target of 10',
    async ({ speedKmh, delayS, isRunning }) => {
      const { machine, machineController } = await startRun(9.9);
      machineController.stepSetting('speedKmh', 1);
      await advanceSeconds(delayS - 1);
      machine.setMetrics({ speedKmh });
      await advanceSeconds(1);
      expect(machine.isRunning).toBe(isRunning);
    },
  );

  test('keeps watching after a repeated status of the commanded speed', async () => {
    const { machine, machineController } = await startRun(4.9);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(1);
    machine.setConsoleTarget('speedKmh', 5);
    machine.setMetrics({ speedKmh: 8 });
    await advanceSeconds(1);
    expect(machine.isRunning).toBe(false);
  });

  test.each([8, 14])('ignores a console target of %s km/h', async (speedKmh) => {
    const { machine, machineController } = await startRun(4.9);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(1);
    machine.setConsoleTarget('speedKmh', speedKmh);
    await advanceSeconds(15);
    expect(machine.getMetrics().speedKmh).toBe(speedKmh);
  });

  test('ignores a belt that is still slowing down', async () => {
    const { machine, machineController } = await startRun(12, {
      segments: [{ durationS: 60, role: 'recovery', speedKmh: 4 }],
    });
    machineController.setProgramSpeedEnabled(true);
    await advanceSeconds(15);
    expect(machine.getMetrics().speedKmh).toBe(4);
  });
});

describe('after a detection', () => {
  async function triggerGuard() {
    const workout = await startRun(6, { machine: MISREADING_MACHINE });
    workout.machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(10);
    return workout;
  }

  test('stores that the calibration is revoked', async () => {
    const { connectionManager } = await triggerGuard();
    expect(await connectionManager.listDevices()).toMatchObject([{ calibrationState: 'revoked' }]);
  });

  test('sends no speed and no incline', async () => {
    const { machine, machineController } = await triggerGuard();
    machine.pressStart();
    await advanceSeconds(5);
    machineController.stepSetting('speedKmh', 1);
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(5);
    expect(machine.getMetrics()).toMatchObject({ speedKmh: 1, inclinePct: 0 });
  });
});
