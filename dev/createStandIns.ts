import { createForegroundService } from '../platform/createForegroundService';
import { createHealthStore } from '../platform/createHealthStore';
import { createNotifications } from '../platform/createNotifications';
import { createScreenWakeLock } from '../platform/createScreenWakeLock';
import { createSpeech } from '../platform/createSpeech';
import type { AppDependencies } from '../services/AppDependencies';
import { SimulatedBleTransport } from '../test/simulator/SimulatedBleTransport';
import type { Clock } from '../utils/clock';
import { FakeBackgroundActions } from './fakes/FakeBackgroundActions';
import { FakeBluetoothAccess } from './fakes/FakeBluetoothAccess';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { FakeDialogs } from './fakes/FakeDialogs';
import { FakeHealthConnect } from './fakes/FakeHealthConnect';
import { FakeKeepAwake } from './fakes/FakeKeepAwake';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakeSpeech } from './fakes/FakeSpeech';

/** The stand-ins that the dev entry point and the tests share, with their controls. */
export interface StandIns extends Pick<
  AppDependencies,
  | 'foregroundService'
  | 'notifications'
  | 'screenWakeLock'
  | 'healthStore'
  | 'DatePicker'
  | 'speech'
  | 'showConfirmation'
  | 'loadSocialSignIns'
  | 'setNativeAppearance'
> {
  bleTransport: SimulatedBleTransport;
  bluetoothAccess: FakeBluetoothAccess;
  dialogs: FakeDialogs;
  /** The fake native libraries under the real `platform/` adapters. */
  libraries: {
    backgroundActions: FakeBackgroundActions;
    notifications: FakeNotifications;
    keepAwake: FakeKeepAwake;
    speech: FakeSpeech;
    healthConnect: FakeHealthConnect;
  };
}

export function createStandIns(clock: Clock): StandIns {
  const bleTransport = new SimulatedBleTransport(clock);
  const dialogs = new FakeDialogs();
  const libraries = {
    backgroundActions: new FakeBackgroundActions(),
    notifications: new FakeNotifications(),
    keepAwake: new FakeKeepAwake(),
    speech: new FakeSpeech(),
    healthConnect: new FakeHealthConnect(clock),
  };
  return {
    bleTransport,
    bluetoothAccess: new FakeBluetoothAccess(bleTransport),
    dialogs,
    libraries,
    foregroundService: createForegroundService(libraries.backgroundActions, clock),
    notifications: createNotifications(libraries.notifications),
    screenWakeLock: createScreenWakeLock(libraries.keepAwake),
    speech: createSpeech(libraries.speech),
    healthStore: createHealthStore(libraries.healthConnect, libraries.healthConnect.environment),
    DatePicker: FakeDatePicker,
    showConfirmation: dialogs.showConfirmation,
    loadSocialSignIns: async () => [],
    setNativeAppearance: () => undefined,
  };
}
