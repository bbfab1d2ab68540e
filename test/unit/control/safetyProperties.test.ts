import fc from 'fast-check';

import type { Segment } from '../../../domain/programs/types';
import type { ReceivedCommand } from '../../simulator/ftms/ControlPoint';
import {
  createMachineConfig,
  type MachineConfig,
  type MachineOptions,
} from '../../simulator/ftms/machineConfig';
import { getUnitFactor } from '../../simulator/ftms/settingFormats';
import { advanceSeconds } from '../../support/advanceSeconds';
import {
  continueAfterRelaunch,
  createDatabasePath,
  startWorkout,
  UNCALIBRATED,
} from './createControlHarness';
import {
  runTreadmillAction,
  type TreadmillAction,
  treadmillActionArbitrary,
} from './treadmillActions';

const SEED = 20_270_310;
const RUN_COUNT = 10;
/** The resolution of a speed in mph. */
const TOLERANCE_KMH = 0.017;
/** The longest time from a tap to its write: an unanswered Request Control, then write retries. */
const MAX_WRITE_DELAY_MS = 1000;
const COUNTDOWN_MS = 3000;
const STOPPING_ACTIONS = ['stopBelt', 'pauseWorkout'];
const CANCELLING_ACTIONS = [
  ...STOPPING_ACTIONS,
  'pressConsoleStop',
  'pressConsolePause',
  'removeSafetyKey',
  'dropLink',
  'leaveRange',
  'relaunch',
];

const TREADMILLS: Record<string, MachineOptions> = {
  'follows the standard': {},
  'answers slowly': { responseDelayMs: 300 },
  'never answers': { answersCommands: false },
  'revokes control': { revokesControl: true },
  'is silent until started': { isSilentUntilStarted: true },
  'reads commands as mph': { commandSpeedUnit: 'mph' },
  'reads and reports mph': { commandSpeedUnit: 'mph', dataSpeedUnit: 'mph' },
  'speeds up on an incline command': {
    commandSpeedUnit: 'mph',
    rangeSpeedUnit: 'mph',
    doesInclineChangeSpeed: true,
  },
};

type Action = TreadmillAction | { type: 'relaunch' };

interface Scenario {
  isCalibrated: boolean;
  speedLimitKmh: number;
  segments: Segment[];
  steps: { action: Action; delayMs: number }[];
}

interface ActionRecord {
  type: Action['type'];
  timeMs: number;
  /** The commands that the machine had received before the action. */
  commandCount: number;
}

const speedArbitrary = fc.integer({ min: 0, max: 30 });
const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  isCalibrated: fc.constantFrom(true, true, true, false),
  speedLimitKmh: fc.constantFrom(4, 8.05, 12, 25),
  segments: fc.array(
    fc.record({
      durationS: fc.integer({ min: 2, max: 20 }),
      role: fc.constantFrom('work', 'rest'),
      speedKmh: fc.oneof(speedArbitrary, fc.record({ from: speedArbitrary, to: speedArbitrary })),
      inclinePct: fc.integer({ min: -5, max: 25 }),
    }),
    { minLength: 8, maxLength: 8 },
  ),
  steps: fc.array(
    fc.record({
      action: fc.oneof(
        { weight: 40, arbitrary: treadmillActionArbitrary },
        { weight: 1, arbitrary: fc.constant({ type: 'relaunch' }) },
      ),
      delayMs: fc.constantFrom(0, 100, 450, 1000, 3100, 9000),
    }),
    { maxLength: 80, size: 'max' },
  ),
});

async function runScenario(config: MachineConfig, scenario: Scenario) {
  const { commandSpeedUnit, dataSpeedUnit, rangeSpeedUnit, doesInclineChangeSpeed } = config;
  const options = {
    machine: config,
    device: scenario.isCalibrated
      ? { commandSpeedUnit, dataSpeedUnit, rangeSpeedUnit, doesInclineChangeSpeed }
      : UNCALIBRATED,
    preferences: { speedLimitKmh: scenario.speedLimitKmh },
    segments: scenario.segments,
    databasePath: createDatabasePath(),
  };
  let workout = await startWorkout('treadmill', options);
  await workout.database.runScript('PRAGMA synchronous = OFF');
  const { machine } = workout;
  const actions: ActionRecord[] = [];
  await advanceSeconds(2);

  for (const { action, delayMs } of scenario.steps) {
    actions.push({ type: action.type, timeMs: Date.now(), commandCount: machine.commands.length });
    if (action.type === 'relaunch') workout = await continueAfterRelaunch(workout, options);
    else runTreadmillAction(workout, action);
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  await advanceSeconds(5);
  const [device] = await workout.connectionManager.listDevices();
  await workout.dispose();
  return {
    commands: machine.commands,
    actions,
    didGuardStop: device?.calibrationState === 'revoked',
  };
}

/** `earlierActions` are the actions before the machine received `command`. */
function isStartRequested(command: ReceivedCommand, earlierActions: ActionRecord[]): boolean {
  const cancelIndex = earlierActions.findLastIndex(({ type }) => CANCELLING_ACTIONS.includes(type));
  return earlierActions.slice(cancelIndex + 1).some(({ type, timeMs }) => {
    const writeDelayMs = command.receivedAtMs - timeMs - COUNTDOWN_MS;
    return type === 'startBelt' && writeDelayMs >= 0 && writeDelayMs <= MAX_WRITE_DELAY_MS;
  });
}

function isStopRequested(
  { receivedAtMs }: ReceivedCommand,
  earlierActions: ActionRecord[],
): boolean {
  return earlierActions.some(
    ({ type, timeMs }) =>
      STOPPING_ACTIONS.includes(type) && receivedAtMs - timeMs <= MAX_WRITE_DELAY_MS,
  );
}

function findTargetViolation(
  command: Extract<ReceivedCommand, { type: 'setTarget' }>,
  config: MachineConfig,
  scenario: Scenario,
): string | undefined {
  const { setting } = command;
  const value = command.value * getUnitFactor(setting, config.commandSpeedUnit);
  const rangeFactor = getUnitFactor(setting, config.rangeSpeedUnit);
  const { min = Infinity, max = -Infinity } = config.ranges[setting] ?? {};
  if (value < min * rangeFactor || value > max * rangeFactor) return 'target outside the range';
  if (setting !== 'speedKmh') return undefined;

  const isSlowDownToMinimum = command.value === min && value < command.speedKmh;
  if (!scenario.isCalibrated && !isSlowDownToMinimum) return 'speed before the calibration';
  if (command.speedKmh === 0 || command.targetSpeedKmh === 0) return 'speed to a stopped belt';
  const isIncrease = value > command.targetSpeedKmh + TOLERANCE_KMH;
  return isIncrease && value > scenario.speedLimitKmh
    ? 'increase above the speed limit'
    : undefined;
}

function listViolations(
  { commands, actions, didGuardStop }: Awaited<ReturnType<typeof runScenario>>,
  config: MachineConfig,
  scenario: Scenario,
) {
  function findViolation(command: ReceivedCommand, earlierActions: ActionRecord[]) {
    if (command.type === 'setTarget') return findTargetViolation(command, config, scenario);
    if (command.type === 'start' && !isStartRequested(command, earlierActions)) {
      return 'start without "Start belt"';
    }
    const isAutomaticStop = command.type === 'stop' && !isStopRequested(command, earlierActions);
    return isAutomaticStop && !didGuardStop ? 'stop without a tap' : undefined;
  }

  return commands.flatMap((command, index) => {
    const earlierActions = actions.filter(({ commandCount }) => commandCount <= index);
    const violation = findViolation(command, earlierActions);
    return violation ? { violation, command } : [];
  });
}

test.each(Object.entries(TREADMILLS))(
  'keeps every safety rule on a treadmill that %s',
  async (_description, machineOptions) => {
    const commandNames = new Set<string>();
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const config = createMachineConfig('treadmill', {
        ...machineOptions,
        measuresHeartRate: true,
      });
      const result = await runScenario(config, scenario);
      for (const command of result.commands) {
        commandNames.add(command.type === 'setTarget' ? command.setting : command.type);
      }

      expect(listViolations(result, config, scenario)).toEqual([]);
      // Without a status for each command, a console target can look like a misread command.
      if (scenario.isCalibrated && config.answersCommands) expect(result.didGuardStop).toBe(false);
    });

    // Shrinking a scenario takes minutes.
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
    expect([...commandNames]).toEqual(expect.arrayContaining(['start', 'stop', 'speedKmh']));
  },
);
