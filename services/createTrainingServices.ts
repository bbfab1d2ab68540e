import type { AccountContext } from './AccountContext';
import type { AppDependencies } from './AppDependencies';
import { BackgroundTracker } from './background/BackgroundTracker';
import { createControlServices, type ControlServices } from './control/createControlServices';
import { BleConnectionManager } from './devices/BleConnectionManager';
import { BleDeviceScanner } from './devices/BleDeviceScanner';
import type { ConnectionManager, DeviceScanner } from './devices/types';
import { ProgramAnnouncer } from './programs/ProgramAnnouncer';
import { ProgramLibrary } from './programs/ProgramLibrary';
import { QuestRunner } from './quest/QuestRunner';
import { MachineSessionRecorder } from './session/MachineSessionRecorder';
import type { SessionRecorder } from './session/types';
import { VoiceCues } from './voice/VoiceCues';

/** The services that run a live workout. */
export interface TrainingServices extends Omit<ControlServices, 'dispose'> {
  deviceScanner: DeviceScanner;
  connectionManager: ConnectionManager;
  recorder: SessionRecorder;
  programLibrary: ProgramLibrary;
  questRunner: QuestRunner;
  dispose(): Promise<void>;
}

export function createTrainingServices(
  context: AppDependencies & AccountContext,
): TrainingServices {
  const deviceScanner = new BleDeviceScanner(context);
  const connectionManager = new BleConnectionManager(context);
  const recorder = new MachineSessionRecorder({ ...context, connectionManager });
  const liveContext = { ...context, connectionManager, recorder };

  const programLibrary = new ProgramLibrary(context);
  const control = createControlServices({ ...liveContext, programLibrary });
  const backgroundTracker = new BackgroundTracker(liveContext);
  const voiceCues = new VoiceCues(liveContext);
  const programAnnouncer = new ProgramAnnouncer({ ...context, ...control, voiceCues });
  const questRunner = new QuestRunner({ ...liveContext, voiceCues });

  return {
    ...control,
    deviceScanner,
    connectionManager,
    recorder,
    programLibrary,
    questRunner,
    async dispose() {
      questRunner.dispose();
      programAnnouncer.dispose();
      voiceCues.dispose();
      await backgroundTracker.dispose();
      control.dispose();
      await recorder.dispose();
      await connectionManager.dispose();
      deviceScanner.stopScan();
    },
  };
}
