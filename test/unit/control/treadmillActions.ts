import fc from 'fast-check';

import type { HoldableZone } from '../../../domain/control/zoneHold';
import type { Workout } from './createControlHarness';

const SIMPLE_ACTIONS = {
  startBelt: ({ machineController }) => machineController.startBelt(),
  cancelCountdown: ({ machineController }) => machineController.cancelCountdown(),
  stopBelt: ({ machineController }) => void machineController.stopBelt(),
  pauseWorkout: ({ workoutControls }) => void workoutControls.pauseWorkout(),
  resumeWorkout: ({ recorder }) => recorder.resumeSession(),
  enableProgramSpeed: ({ machineController }) => machineController.setProgramSpeedEnabled(true),
  pressConsoleStart: ({ machine }) => {
    machine.insertSafetyKey();
    machine.pressStart();
  },
  pressConsoleStop: ({ machine }) => machine.pressStop(),
  pressConsolePause: ({ machine }) => machine.pressPause(),
  removeSafetyKey: ({ machine }) => machine.removeSafetyKey(),
  revokeControl: ({ machine }) => machine.revokeControl(),
  dropLink: ({ machine }) => machine.dropLink(),
  leaveRange: ({ machine }) => machine.powerOff(),
  refuseCommands: ({ machine }) => {
    machine.behavior.refusesCommands = true;
  },
  clearFaults: ({ machine }) => {
    machine.behavior.refusesCommands = false;
    machine.powerOn();
  },
} satisfies Record<string, (workout: Workout) => void>;

type SimpleActionType = keyof typeof SIMPLE_ACTIONS;

export type TreadmillAction =
  | { type: SimpleActionType }
  | { type: 'tapStepper'; setting: 'speedKmh' | 'inclinePct'; direction: 1 | -1; tapCount: number }
  | { type: 'setConsoleSpeed'; speedKmh: number }
  | { type: 'holdZone'; zone: HoldableZone };

function createSimpleActions(types: readonly SimpleActionType[]): fc.Arbitrary<TreadmillAction> {
  return fc.record({ type: fc.constantFrom(...types) });
}

/** The weights keep the belt running and reachable for most of a sequence. */
export const treadmillActionArbitrary: fc.Arbitrary<TreadmillAction> = fc.oneof(
  { weight: 4, arbitrary: createSimpleActions(Object.keys(SIMPLE_ACTIONS) as SimpleActionType[]) },
  {
    weight: 5,
    arbitrary: createSimpleActions([
      'startBelt',
      'pressConsoleStart',
      'enableProgramSpeed',
      'clearFaults',
    ]),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('tapStepper'),
      setting: fc.constantFrom('speedKmh', 'inclinePct'),
      direction: fc.constantFrom(1, -1),
      tapCount: fc.constantFrom(1, 3, 40),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('setConsoleSpeed'),
      speedKmh: fc.integer({ min: 1, max: 19 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('holdZone'), zone: fc.constantFrom(1, 4) }),
  },
);

export function runTreadmillAction(workout: Workout, action: TreadmillAction): void {
  if (action.type === 'tapStepper') {
    for (let tapIndex = 0; tapIndex < action.tapCount; tapIndex += 1) {
      workout.machineController.stepSetting(action.setting, action.direction);
    }
  } else if (action.type === 'setConsoleSpeed') {
    workout.machine.setConsoleTarget('speedKmh', action.speedKmh);
  } else if (action.type === 'holdZone') {
    workout.zoneHold.setZone(action.zone);
  } else {
    SIMPLE_ACTIONS[action.type](workout);
  }
}
