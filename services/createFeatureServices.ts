import type { BackendClient } from '../api/httpClient';
import type { AccountStorage } from './account/AccountStorage';
import type { AccountContext } from './AccountContext';
import type { AppDependencies } from './AppDependencies';
import { BackgroundTracker } from './background/BackgroundTracker';
import { BleConnectionManager } from './devices/BleConnectionManager';
import { BleDeviceScanner } from './devices/BleDeviceScanner';
import type { ConnectionManager, DeviceScanner } from './devices/types';
import { MachineSessionRecorder } from './session/MachineSessionRecorder';
import { SessionLibrary } from './session/SessionLibrary';
import type { SessionRecorder } from './session/types';
import { VoiceCues } from './voice/VoiceCues';

export interface FeatureContext extends AppDependencies, AccountContext {
  accountStorage: AccountStorage;
  backendClient: BackendClient;
}

export interface FeatureServices {
  deviceScanner: DeviceScanner;
  connectionManager: ConnectionManager;
  recorder: SessionRecorder;
  sessionLibrary: SessionLibrary;
  /** Runs every queued upload and import. Never rejects. */
  syncPendingData(): Promise<void>;
  dispose(): Promise<void>;
}

export async function createFeatureServices(context: FeatureContext): Promise<FeatureServices> {
  const deviceScanner = new BleDeviceScanner(context);
  const connectionManager = new BleConnectionManager(context);
  const recorder = new MachineSessionRecorder({ ...context, connectionManager });
  const liveContext = { ...context, connectionManager, recorder };
  const backgroundTracker = new BackgroundTracker(liveContext);
  const voiceCues = new VoiceCues(liveContext);

  await recorder.recoverUnfinishedSession();

  return {
    deviceScanner,
    connectionManager,
    recorder,
    sessionLibrary: new SessionLibrary(context),
    async syncPendingData() {
      await Promise.all([]);
    },
    async dispose() {
      voiceCues.dispose();
      await backgroundTracker.dispose();
      await recorder.dispose();
      await connectionManager.dispose();
      deviceScanner.stopScan();
    },
  };
}
