import type { ExpoConfig } from 'expo/config';

import de from './locales/de/translation.json';
import en from './locales/en/translation.json';
import es from './locales/es/translation.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.stillmile';

const HEALTH_PERMISSIONS = [
  'READ_DISTANCE',
  'READ_EXERCISE',
  'READ_HEART_RATE_VARIABILITY',
  'READ_RESTING_HEART_RATE',
  'READ_SLEEP',
  'READ_STEPS',
  'WRITE_ACTIVE_CALORIES_BURNED',
  'WRITE_DISTANCE',
  'WRITE_EXERCISE',
  'WRITE_HEART_RATE',
  'WRITE_STEPS',
  'WRITE_WEIGHT',
].map((name) => `android.permission.health.${name}`);

/** The template and the libraries declare these for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Biometric prompts, from expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages and launcher badges, from expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
// Google's URL scheme is the iOS client id with its parts reversed. Its plugin throws without one.
const iosUrlScheme = iosClientId?.split('.').reverse().join('.');
const googlePlugins: NonNullable<ExpoConfig['plugins']> = iosUrlScheme
  ? [['react-native-nitro-google-signin', { iosUrlScheme }]]
  : [];
// The GoogleSignIn pod is linked either way, and needs the modular headers that the plugin adds.
const extraPods = iosUrlScheme
  ? []
  : ['AppCheckCore', 'GoogleUtilities', 'RecaptchaInterop'].map((name) => ({
      name,
      modular_headers: true,
    }));

const config: ExpoConfig = {
  name: 'Stillmile',
  slug: 'stillmile',
  scheme: 'stillmile',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSBluetoothAlwaysUsageDescription: en.background.bluetoothUsage } },
    de: { ios: { NSBluetoothAlwaysUsageDescription: de.background.bluetoothUsage } },
    es: { ios: { NSBluetoothAlwaysUsageDescription: es.background.bluetoothUsage } },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
    permissions: ['android.permission.POST_NOTIFICATIONS', ...HEALTH_PERMISSIONS],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // iPad multitasking would require all four orientations.
    requireFullScreen: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    // Plugins modify a file in reverse order, so this one precedes expo-notifications.
    './plugins/withoutPushEntitlement.ts',
    './plugins/withForegroundService.ts',
    './plugins/withBackupRules.ts',
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        modes: ['central'],
        bluetoothAlwaysPermission: en.background.bluetoothUsage,
      },
    ],
    'react-native-health-connect',
    // Health Connect's client library requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { extraPods } }],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121212' },
      },
    ],
    'expo-apple-authentication',
    'expo-background-task',
    ...googlePlugins,
  ],
};

export default config;
