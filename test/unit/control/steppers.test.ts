import { RESISTANCE_FORMATS } from '../../../domain/device';
import { advanceSeconds } from '../../support/advanceSeconds';
import {
  listCommandTypes,
  listTargets,
  runWithoutStatus,
  startRun,
  startWorkout,
  UNCALIBRATED,
} from './createControlHarness';

describe('stepSetting', () => {
  test("uses the machine's step", async () => {
    const { machine, machineController } = await startRun(1.6, {
      machine: { ranges: { speedKmh: { min: 0.96, max: 6.43, step: 0.32 } } },
    });
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(0);
    expect(listTargets(machine, 'speedKmh')).toEqual([1.92]);
  });

  test.each([
    [1.1, -1, 1],
    [19.9, 1, 20],
  ] as const)(
    'clamps taps from %s km/h in direction %s to %s',
    async (speedKmh, direction, expectedKmh) => {
      const { machine, machineController } = await startRun(speedKmh, {
        preferences: { speedLimitKmh: 25 },
      });
      for (let tapCount = 0; tapCount < 3; tapCount += 1)
        machineController.stepSetting('speedKmh', direction);
      await advanceSeconds(1);
      expect(listTargets(machine, 'speedKmh')).toEqual([expectedKmh]);
    },
  );

  test('sends nothing for a setting without its feature bit', async () => {
    const { machine, machineController } = await startWorkout('rower');
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(1);
    expect(machine.commands).toEqual([]);
  });

  test('sends no power target to a treadmill that accepts one', async () => {
    const { machine, machineController } = await startRun(6, {
      machine: { ranges: { powerW: { min: 25, max: 400, step: 5 } } },
    });
    machineController.stepSetting('powerW', 1);
    await advanceSeconds(1);
    expect(machine.commands).toEqual([]);
  });

  test('starts the first power target from the measured power', async () => {
    const { machine, machineController } = await startWorkout('bike');
    machine.setMetrics({ powerW: 121 });
    await advanceSeconds(1);
    machineController.stepSetting('powerW', 1);
    await advanceSeconds(0);
    expect(listTargets(machine, 'powerW')).toEqual([125]);
  });

  test('coalesces rapid taps into the last value', async () => {
    const { machine, machineController, getControlState } = await startRun(6, {
      machine: { responseDelayMs: 300 },
    });
    for (let tapCount = 0; tapCount < 5; tapCount += 1)
      machineController.stepSetting('inclinePct', 1);
    expect(getControlState().settingValues.inclinePct).toBe(2.5);
    await advanceSeconds(2);
    expect(listTargets(machine, 'inclinePct')).toEqual([0.5, 2.5]);
  });

  test('sends the next command after a timeout of 3 s', async () => {
    const { machine, machineController } = await startRun(6, {
      machine: { answersCommands: false },
    });
    machineController.stepSetting('inclinePct', 1);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(10);
    const [firstMs = 0, secondMs] = machine.commands
      .filter(({ type }) => type === 'setTarget')
      .map(({ receivedAtMs }) => receivedAtMs);
    expect(secondMs).toBe(firstMs + 3000);
  });

  test.each([
    {
      answersCommands: true,
      refusesCommands: true,
      expectedAlerts: ['commandRejected'],
      expectedPct: 0,
    },
    {
      answersCommands: false,
      refusesCommands: true,
      expectedAlerts: ['commandRejected'],
      expectedPct: 0,
    },
    { answersCommands: false, refusesCommands: false, expectedAlerts: [], expectedPct: 0.5 },
  ])(
    'reports $expectedAlerts with answersCommands $answersCommands and refusesCommands $refusesCommands',
    async ({ expectedAlerts, expectedPct, ...machine }) => {
      const { machineController, alerts, getControlState } = await startRun(6, { machine });
      machineController.stepSetting('inclinePct', 1);
      await advanceSeconds(3.5);
      expect(alerts).toEqual(expectedAlerts);
      expect(getControlState().settingValues.inclinePct).toBe(expectedPct);
    },
  );

  test('accepts a status in place of an answer', async () => {
    const { machine, machineController, alerts } = await startRun(6, {
      machine: { answersCommands: false, reportedFields: ['speedKmh'] },
    });
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(1);
    machine.setConsoleTarget('inclinePct', 0.5);
    await advanceSeconds(5);
    expect(alerts).toEqual([]);
  });

  test('keeps the last confirmed value of a setting that the machine does not report', async () => {
    const { machine, machineController, getControlState } = await startWorkout('bike', {
      machine: { reportedFields: ['powerW'] },
    });
    machineController.stepSetting('resistance', 1);
    await advanceSeconds(10);
    machine.behavior.refusesCommands = true;
    machineController.stepSetting('resistance', 1);
    await advanceSeconds(10);
    expect(getControlState()).toMatchObject({
      confirmedTargets: { resistance: 2 },
      settingValues: { resistance: 2 },
    });
  });

  test('steps from the reported speed after an unreported console change', async () => {
    const { machine, machineController } = await startRun(10);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(1);
    runWithoutStatus(machine, () => machine.setConsoleTarget('speedKmh', 5));
    await advanceSeconds(5);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(0);
    expect(listTargets(machine, 'speedKmh')).toEqual([10.1, 5.1]);
  });

  test('controls a machine that revokes control after each command', async () => {
    const { machine, machineController } = await startRun(6, { machine: { revokesControl: true } });
    machineController.stepSetting('inclinePct', 1);
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(1);
    expect(machine.getTarget('inclinePct')).toBe(1);
  });

  test.each(RESISTANCE_FORMATS)(
    'sets the resistance in the format %s',
    async (resistanceFormat) => {
      const { machine, machineController } = await startWorkout('bike', {
        machine: { resistanceFormat },
        device: { resistanceFormat },
      });
      machine.setConsoleTarget('resistance', 7);
      machineController.stepSetting('resistance', 1);
      await advanceSeconds(0);
      expect(machine.getTarget('resistance')).toBe(8);
    },
  );

  test('sends an uncalibrated treadmill an incline but no speed', async () => {
    const { machine, machineController } = await startRun(6, { device: UNCALIBRATED });
    machineController.stepSetting('speedKmh', 1);
    machineController.stepSetting('inclinePct', 1);
    await advanceSeconds(1);
    expect(machine.getMetrics()).toMatchObject({ speedKmh: 6, inclinePct: 0.5 });
  });
});

describe('the speed limit', () => {
  test('ends a series of taps at the limit and reports it', async () => {
    const { machine, machineController, getControlState } = await startRun(11.9);
    machineController.stepSetting('speedKmh', 1);
    expect(getControlState().speedLimitCause).toBeUndefined();
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(1);
    expect(listTargets(machine, 'speedKmh')).toEqual([12]);
    expect(getControlState().speedLimitCause).toBe('stepper');
  });

  test('does not round a command in mph above the limit', async () => {
    const units = { commandSpeedUnit: 'mph' } as const;
    const { machine, machineController } = await startRun(11.9, { machine: units, device: units });
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(1);
    // 12 km/h is 7.456 mph.
    expect(listTargets(machine, 'speedKmh')).toEqual([7.45]);
  });

  test('slows a belt above the limit by one step per tap', async () => {
    const { machine, machineController } = await startRun(15);
    machineController.stepSetting('speedKmh', -1);
    await advanceSeconds(1);
    expect(listTargets(machine, 'speedKmh')).toEqual([14.9]);
  });

  test('sends nothing for a faster speed above the limit', async () => {
    const { machine, machineController } = await startRun(15);
    machineController.stepSetting('speedKmh', 1);
    await advanceSeconds(1);
    expect(listCommandTypes(machine)).toEqual([]);
  });

  test('applies a limit that was lowered while the speed was queued', async () => {
    const { machine, machineController, updatePreferences } = await startRun(8, {
      machine: { answersCommands: false },
    });
    machineController.stepSetting('inclinePct', 1);
    machineController.stepSetting('speedKmh', 1);
    await updatePreferences({ speedLimitKmh: 8 });
    await advanceSeconds(10);
    expect(listTargets(machine, 'speedKmh')).toEqual([]);
  });

  test('drops a queued slow-down that a console change has turned into an increase', async () => {
    const { machine, machineController } = await startRun(15, {
      machine: { answersCommands: false },
    });
    machineController.stepSetting('inclinePct', 1);
    machineController.stepSetting('speedKmh', -1);
    machine.setConsoleTarget('speedKmh', 11);
    await advanceSeconds(10);
    expect(listTargets(machine, 'speedKmh')).toEqual([]);
  });
});
