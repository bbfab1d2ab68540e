import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { registerRootComponent } from 'expo';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as BackgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as Speech from 'expo-speech';
import * as SQLite from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { createElement } from 'react';
import { Alert, Appearance, AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import * as BlePlx from 'react-native-ble-plx';
import * as HealthConnect from 'react-native-health-connect';

import { createAuthClient } from './api/authClient';
import { createHttpClient } from './api/httpClient';
import { parseApiUrl } from './api/parseApiUrl';
import { App } from './App';
import { createAppleSignIn } from './platform/createAppleSignIn';
import { createAppStateStore } from './platform/createAppStateStore';
import { createBleTransport } from './platform/createBleTransport';
import { createBluetoothAccess } from './platform/createBluetoothAccess';
import { createDatePicker } from './platform/createDatePicker';
import { createFileExchange } from './platform/createFileExchange';
import { createForegroundService } from './platform/createForegroundService';
import { createGoogleSignIn } from './platform/createGoogleSignIn';
import { createHaptics } from './platform/createHaptics';
import { createHealthStore } from './platform/createHealthStore';
import { createNotifications } from './platform/createNotifications';
import { createScreenWakeLock } from './platform/createScreenWakeLock';
import { createShowConfirmation } from './platform/createShowConfirmation';
import { createSpeech } from './platform/createSpeech';
import { createTokenStore } from './platform/createTokenStore';
import { readDeviceLocale } from './platform/readDeviceLocale';
import { registerBackgroundSync } from './platform/registerBackgroundSync';
import { systemClock } from './platform/systemClock';
import type { SocialSignIn } from './services/account/SocialSignIn';
import { createServices } from './services/createServices';
import { syncInBackground } from './services/health/syncInBackground';

const isAndroid = Platform.OS === 'android';

async function loadSocialSignIns(): Promise<SocialSignIn[]> {
  const socialSignIns = isAndroid ? [] : [createAppleSignIn(AppleAuthentication)];
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (webClientId && (isAndroid || iosClientId)) {
    // Importing this library creates its native object, so it loads only when configured.
    const library = await import('react-native-nitro-google-signin');
    socialSignIns.push(createGoogleSignIn(library, { webClientId, iosClientId }));
  }
  return socialSignIns;
}

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__);
const httpClient = createHttpClient(apiUrl, fetch, systemClock);
const bleTransport = createBleTransport(BlePlx, Platform.OS);

const services = createServices({
  clock: systemClock,
  createId: randomUUID,
  appState: createAppStateStore(AppState),
  deviceLocale: readDeviceLocale(Localization),

  openDatabase: SQLite.openDatabaseAsync,
  deleteDatabase: SQLite.deleteDatabaseAsync,
  keyValueStorage: AsyncStorage,
  tokenStore: createTokenStore(SecureStore),
  fileExchange: createFileExchange({ DocumentPicker, FileSystem, Sharing, SQLite }),

  httpClient,
  authClient: createAuthClient(httpClient),
  loadSocialSignIns,

  bleTransport,
  bluetoothAccess: createBluetoothAccess({ Linking, PermissionsAndroid, Platform }, bleTransport),

  foregroundService: isAndroid
    ? createForegroundService(BackgroundActions, systemClock)
    : undefined,
  notifications: createNotifications(Notifications),
  screenWakeLock: createScreenWakeLock(KeepAwake),

  healthStore: createHealthStore(HealthConnect, {
    androidApiLevel: Platform.OS === 'android' ? Platform.Version : undefined,
    packageName: Constants.expoConfig?.android?.package ?? '',
    openUrl: (url) => Linking.openURL(url),
  }),

  DatePicker: createDatePicker(DateTimePicker, Platform.OS),
  speech: createSpeech(Speech),
  showConfirmation: createShowConfirmation(Alert),
  haptics: createHaptics(Haptics),
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
});

registerBackgroundSync({ TaskManager, BackgroundTask }, () =>
  syncInBackground(services.accountManager),
);
registerRootComponent(() => createElement(App, { services }));
