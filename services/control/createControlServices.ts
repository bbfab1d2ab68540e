import { ProgramRunner, type ProgramRunnerOptions } from '../programs/ProgramRunner';
import { dismissUnansweredSpeedQuestion } from './dismissUnansweredSpeedQuestion';
import { MachineController, type MachineControllerOptions } from './MachineController';
import { WorkoutControls } from './WorkoutControls';
import { ZoneHold } from './ZoneHold';

type ControlServicesOptions = MachineControllerOptions &
  Pick<ProgramRunnerOptions, 'getProfile' | 'programLibrary'>;

export interface ControlServices {
  machineController: MachineController;
  workoutControls: WorkoutControls;
  zoneHold: ZoneHold;
  programRunner: ProgramRunner;
  dispose(): void;
}

/** Builds `MachineController` and every source of commands for it. */
export function createControlServices(options: ControlServicesOptions): ControlServices {
  const machineController = new MachineController(options);
  const zoneHold = new ZoneHold({ ...options, machineController });
  const programRunner = new ProgramRunner({ ...options, machineController, zoneHold });
  const unsubscribeFromRecorder = dismissUnansweredSpeedQuestion(options);
  return {
    machineController,
    workoutControls: new WorkoutControls({ ...options, machineController }),
    zoneHold,
    programRunner,
    dispose() {
      unsubscribeFromRecorder();
      programRunner.dispose();
      zoneHold.dispose();
      machineController.dispose();
    },
  };
}
