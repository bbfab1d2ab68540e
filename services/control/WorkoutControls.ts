import type { Session } from '../../domain/session/types';
import type { SessionRecorder } from '../session/types';
import type { MachineController } from './MachineController';

interface WorkoutControlsOptions {
  machineController: Pick<MachineController, 'stopBelt'>;
  recorder: Pick<SessionRecorder, 'pauseSession' | 'endSession' | 'discardSession'>;
}

/** The taps that pause or end a session. Each also stops a belt, which the recorder never does. */
export class WorkoutControls {
  constructor(private readonly options: WorkoutControlsOptions) {}

  async pauseWorkout(): Promise<void> {
    const pendingStop = this.options.machineController.stopBelt();
    this.options.recorder.pauseSession('user');
    await pendingStop;
  }

  /** Waits for the stop, because the end of a session disconnects its machine. */
  async endWorkout(): Promise<Session | undefined> {
    await this.options.machineController.stopBelt();
    return this.options.recorder.endSession();
  }

  async discardWorkout(): Promise<void> {
    await this.options.machineController.stopBelt();
    await this.options.recorder.discardSession();
  }
}
