import {
  getManualRestriction,
  listStepperSettings,
  type MachineDescription,
} from '../../../domain/control/availability';
import type { MachineSetting } from '../../../domain/machine';

const MAX_DOCK_STEPPER_COUNT = 2;

interface StepperGroups {
  dockSettings: MachineSetting[];
  panelSettings: MachineSetting[];
}

/** The dock gets the first settings that the machine accepts, and the scrolling panel the rest. */
export function groupStepperSettings(machine: MachineDescription): StepperGroups {
  const settings = listStepperSettings(machine);
  const dockSettings = settings
    .filter((setting) => getManualRestriction(machine, setting) !== 'unsupported')
    .slice(0, MAX_DOCK_STEPPER_COUNT);
  return {
    dockSettings,
    panelSettings: settings.filter((setting) => !dockSettings.includes(setting)),
  };
}
