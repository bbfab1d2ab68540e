import type { BackendClient } from '../api/httpClient';
import type { Preferences } from '../domain/preferences';
import type { AccountStorage } from './account/AccountStorage';
import type { AccountContext } from './AccountContext';
import type { AppDependencies } from './AppDependencies';
import { BackgroundTracker } from './background/BackgroundTracker';
import { CoachClient } from './coach/CoachClient';
import { DietaryProfileCache } from './coach/DietaryProfileCache';
import { createControlServices, type ControlServices } from './control/createControlServices';
import { BleConnectionManager } from './devices/BleConnectionManager';
import { BleDeviceScanner } from './devices/BleDeviceScanner';
import type { ConnectionManager, DeviceScanner } from './devices/types';
import { HealthSync } from './health/HealthSync';
import { ProgramAnnouncer } from './programs/ProgramAnnouncer';
import { ProgramLibrary } from './programs/ProgramLibrary';
import { Calendar } from './progress/Calendar';
import { ProgressReports } from './progress/ProgressReports';
import { WeightLog } from './progress/WeightLog';
import { QuestRunner } from './quest/QuestRunner';
import { PersonalRecords } from './records/PersonalRecords';
import { MachineSessionRecorder } from './session/MachineSessionRecorder';
import { SessionLibrary } from './session/SessionLibrary';
import type { SessionRecorder } from './session/types';
import { createTransferServices, type TransferServices } from './transfer/createTransferServices';
import { VideoCatalog } from './videos/VideoCatalog';
import { VideoProgressQueue } from './videos/VideoProgressQueue';
import { VoiceCues } from './voice/VoiceCues';

export interface FeatureContext extends AppDependencies, AccountContext {
  accountStorage: AccountStorage;
  backendClient: BackendClient;
  getPreferenceOverrides: () => Partial<Preferences>;
}

export interface FeatureServices extends Omit<ControlServices, 'dispose'>, TransferServices {
  deviceScanner: DeviceScanner;
  connectionManager: ConnectionManager;
  recorder: SessionRecorder;
  sessionLibrary: SessionLibrary;
  programLibrary: ProgramLibrary;
  videoCatalog: VideoCatalog;
  videoProgress: VideoProgressQueue;
  dietaryProfileCache: DietaryProfileCache;
  coachClient: CoachClient;
  calendar: Calendar;
  healthSync: HealthSync;
  weightLog: WeightLog;
  progressReports: ProgressReports;
  questRunner: QuestRunner;
  personalRecords: PersonalRecords;
  /** Runs every queued upload and import. Never rejects. */
  syncPendingData(): Promise<void>;
  dispose(): Promise<void>;
}

export async function createFeatureServices(context: FeatureContext): Promise<FeatureServices> {
  const deviceScanner = new BleDeviceScanner(context);
  const connectionManager = new BleConnectionManager(context);
  const recorder = new MachineSessionRecorder({ ...context, connectionManager });
  const liveContext = { ...context, connectionManager, recorder };
  const programLibrary = new ProgramLibrary(context);
  const control = createControlServices({
    ...liveContext,
    programLibrary,
  });
  const backgroundTracker = new BackgroundTracker(liveContext);
  const voiceCues = new VoiceCues(liveContext);
  const videoCatalog = new VideoCatalog(context);
  const videoProgress = new VideoProgressQueue(context);
  const dietaryProfileCache = new DietaryProfileCache(context);
  const coachClient = new CoachClient(context);
  const calendar = new Calendar(context);
  const healthSync = new HealthSync({ ...context, calendar });
  const weightLog = new WeightLog({ ...context, healthSync });
  const progressReports = new ProgressReports(context);
  const programAnnouncer = new ProgramAnnouncer({
    ...context,
    programRunner: control.programRunner,
    voiceCues,
  });
  const questRunner = new QuestRunner({ ...liveContext, voiceCues });
  const personalRecords = new PersonalRecords(context);

  await recorder.recoverUnfinishedSession();
  await videoProgress.loadQueue();

  return {
    ...control,
    ...createTransferServices(liveContext),
    deviceScanner,
    connectionManager,
    recorder,
    sessionLibrary: new SessionLibrary(context),
    programLibrary,
    videoCatalog,
    videoProgress,
    dietaryProfileCache,
    coachClient,
    calendar,
    healthSync,
    weightLog,
    progressReports,
    questRunner,
    personalRecords,
    async syncPendingData() {
      await Promise.all([healthSync.syncAll(), videoProgress.flushQueue()]);
    },
    async dispose() {
      personalRecords.dispose();
      questRunner.dispose();
      programAnnouncer.dispose();
      healthSync.dispose();
      calendar.dispose();
      videoProgress.dispose();
      voiceCues.dispose();
      await backgroundTracker.dispose();
      control.dispose();
      await recorder.dispose();
      await connectionManager.dispose();
      deviceScanner.stopScan();
    },
  };
}
