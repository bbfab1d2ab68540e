import type { BackendClient } from '../api/httpClient';
import type { Preferences } from '../domain/preferences';
import type { AccountStorage } from './account/AccountStorage';
import type { AccountContext } from './AccountContext';
import type { AppDependencies } from './AppDependencies';
import { CoachClient } from './coach/CoachClient';
import { DietaryProfileCache } from './coach/DietaryProfileCache';
import { createTrainingServices, type TrainingServices } from './createTrainingServices';
import { HealthSync } from './health/HealthSync';
import { Calendar } from './progress/Calendar';
import { ProgressReports } from './progress/ProgressReports';
import { WeightLog } from './progress/WeightLog';
import { PersonalRecords } from './records/PersonalRecords';
import { SessionLibrary } from './session/SessionLibrary';
import { createTransferServices, type TransferServices } from './transfer/createTransferServices';
import { VideoCatalog } from './videos/VideoCatalog';
import { VideoProgressQueue } from './videos/VideoProgressQueue';

interface FeatureContext extends AppDependencies, AccountContext {
  accountStorage: AccountStorage;
  backendClient: BackendClient;
  getPreferenceOverrides: () => Partial<Preferences>;
}

export interface FeatureServices extends TrainingServices, TransferServices {
  sessionLibrary: SessionLibrary;
  personalRecords: PersonalRecords;
  calendar: Calendar;
  healthSync: HealthSync;
  weightLog: WeightLog;
  progressReports: ProgressReports;
  videoCatalog: VideoCatalog;
  videoProgress: VideoProgressQueue;
  dietaryProfileCache: DietaryProfileCache;
  coachClient: CoachClient;
  /** Runs every queued upload and import. Never rejects. */
  syncPendingData(): Promise<void>;
}

export async function createFeatureServices(context: FeatureContext): Promise<FeatureServices> {
  const videoProgress = new VideoProgressQueue(context);
  await videoProgress.loadQueue();

  const training = createTrainingServices(context);
  const personalRecords = new PersonalRecords({ ...context, ...training });
  const calendar = new Calendar(context);
  const healthSync = new HealthSync({ ...context, calendar });
  // Recovery saves a session, so it runs after every service has subscribed to `sessionChanges`.
  await training.recorder.recoverUnfinishedSession();

  return {
    ...training,
    ...createTransferServices({ ...context, ...training }),
    sessionLibrary: new SessionLibrary(context),
    personalRecords,
    calendar,
    healthSync,
    weightLog: new WeightLog({ ...context, healthSync }),
    progressReports: new ProgressReports(context),
    videoCatalog: new VideoCatalog(context),
    videoProgress,
    dietaryProfileCache: new DietaryProfileCache(context),
    coachClient: new CoachClient(context),
    async syncPendingData() {
      await Promise.all([healthSync.syncAll(), videoProgress.flushQueue()]);
    },
    async dispose() {
      healthSync.dispose();
      calendar.dispose();
      personalRecords.dispose();
      videoProgress.dispose();
      await training.dispose();
    },
  };
}
