import type { AuthClient } from '../api/authClient';
import type { HttpClient } from '../api/httpClient';
import type { BleTransport } from '../bluetooth/BleTransport';
import type { SqlConnection } from '../database/Database';
import type { DeviceLocale } from '../domain/localeDefaults';
import type { Preferences } from '../domain/preferences';
import type { KeyValueStorage } from './account/AccountStorage';
import type { TokenStore } from './account/credentials';
import type { SocialSignIn } from './account/SocialSignIn';
import type { AccountContext } from './AccountContext';
import type { ForegroundService, Notifications, ScreenWakeLock } from './background/types';
import type { BluetoothAccess } from './devices/BluetoothAccess';
import type { Haptics, ShowConfirmation } from './feedback';
import type { FileExchange } from './files';
import type { HealthStore } from './health/HealthStore';
import type { DatePicker } from './progress/DatePicker';
import type { Speech } from './voice/VoiceCues';

/** Everything that differs between a phone, the dev entry point and a test. */
export interface AppDependencies extends Pick<AccountContext, 'clock' | 'createId' | 'appState'> {
  deviceLocale: DeviceLocale;

  openDatabase: (name: string) => Promise<SqlConnection>;
  deleteDatabase: (name: string) => Promise<void>;
  keyValueStorage: KeyValueStorage;
  tokenStore: TokenStore;
  fileExchange: FileExchange;

  httpClient: HttpClient;
  authClient: AuthClient;
  loadSocialSignIns: () => Promise<SocialSignIn[]>;

  bleTransport: BleTransport;
  bluetoothAccess: BluetoothAccess;

  /** Absent on iOS, where Bluetooth packets wake the app. */
  foregroundService?: ForegroundService;
  notifications: Notifications;
  screenWakeLock: ScreenWakeLock;

  healthStore: HealthStore;

  DatePicker: DatePicker;
  speech: Speech;
  showConfirmation: ShowConfirmation;
  haptics: Haptics;
  /** Makes native dialogs and pickers follow the app's theme. */
  setNativeAppearance: (appearance: Preferences['appearance']) => void;
}
