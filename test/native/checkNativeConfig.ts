// Generates the native projects in a temporary directory and checks their configuration.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, type Document, type Element } from '@xmldom/xmldom';

import { LANGUAGES } from '../../domain/preferences';
import { createOutputDirectory, PROJECT_DIRECTORY, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins'];
const FOREGROUND_SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const EXPECTED_PERMISSIONS = [
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
  'health.READ_DISTANCE',
  'health.READ_EXERCISE',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_SLEEP',
  'health.READ_STEPS',
  'health.WRITE_ACTIVE_CALORIES_BURNED',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
  'health.WRITE_HEART_RATE',
  'health.WRITE_STEPS',
  'health.WRITE_WEIGHT',
].map((name) => `android.permission.${name}`);

/** Each row is an element's `android:name`, one of its attributes and the expected value. */
const EXPECTED_MANIFEST_ATTRIBUTES = [
  ['android.permission.READ_EXTERNAL_STORAGE', 'tools:node', 'remove'],
  ['android.permission.WRITE_EXTERNAL_STORAGE', 'tools:node', 'remove'],
  ['android.permission.SYSTEM_ALERT_WINDOW', 'tools:node', 'remove'],
  ['android.permission.USE_BIOMETRIC', 'tools:node', 'remove'],
  ['com.google.android.c2dm.permission.RECEIVE', 'tools:node', 'remove'],
  ['android.permission.BLUETOOTH_SCAN', 'android:usesPermissionFlags', 'neverForLocation'],
  ['android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion', '30'],
  ['android.permission.ACCESS_COARSE_LOCATION', 'android:maxSdkVersion', '30'],
  [FOREGROUND_SERVICE_NAME, 'android:foregroundServiceType', 'connectedDevice'],
  ['.MainActivity', 'android:screenOrientation', 'portrait'],
  ['.MainApplication', 'android:dataExtractionRules', '@xml/data_extraction_rules'],
  ['.MainApplication', 'android:fullBackupContent', 'false'],
  ['.MainApplication', 'android:usesCleartextTraffic', null],
  ['ViewPermissionUsageActivity', 'android:targetActivity', '.MainActivity'],
] as const;

function generateProjects(googleIosClientId: string): string {
  const directory = createOutputDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(directory, ['prebuild', '--no-install'], {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleIosClientId,
  });
  return directory;
}

function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

function readXml(...pathSegments: string[]): Document {
  return new DOMParser().parseFromString(readText(...pathSegments), 'text/xml');
}

function listElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns every string in the value of `key`, or undefined if the property list lacks that key. */
function getPlistStrings(plist: Document, key: string) {
  const elements = listElements(plist, '*');
  const keyIndex = elements.findIndex((node) => node.tagName === 'key' && node.textContent === key);
  if (keyIndex === -1) return undefined;
  const value = elements[keyIndex + 1]!;
  const strings = value.tagName === 'string' ? [value] : listElements(value, 'string');
  return strings.map((element) => element.textContent);
}

function checkAndroidManifest(directory: string) {
  const manifest = readXml(directory, 'android/app/src/main/AndroidManifest.xml');
  const permissions = listElements(manifest, 'uses-permission')
    .filter((element) => element.getAttribute('tools:node') !== 'remove')
    .map((element) => element.getAttribute('android:name'));
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);

  for (const [name, attribute, expectedValue] of EXPECTED_MANIFEST_ATTRIBUTES) {
    const values = listElements(manifest, '*')
      .filter((element) => element.getAttribute('android:name') === name)
      .map((element) => element.getAttribute(attribute));
    assert.deepEqual(new Set(values), new Set([expectedValue]), `${attribute} of ${name} differs`);
  }

  const schemes = listElements(manifest, 'data').map((data) => data.getAttribute('android:scheme'));
  assert.ok(schemes.includes('stillmile'), 'the manifest lacks the URL scheme stillmile');
}

function checkAndroidResources(directory: string) {
  for (const name of ['drawable-xxxhdpi/notification_icon.png', 'xml/data_extraction_rules.xml']) {
    const resourcePath = path.join(directory, 'android/app/src/main/res', name);
    assert.ok(existsSync(resourcePath), `resource ${name} is missing`);
  }
  assert.match(readText(directory, 'android/gradle.properties'), /^android.minSdkVersion=26$/m);
}

function checkIosProject(directory: string) {
  const plist = readXml(directory, 'ios/Stillmile/Info.plist');
  const backgroundModes = getPlistStrings(plist, 'UIBackgroundModes')?.sort();
  assert.deepEqual(backgroundModes, ['bluetooth-central', 'fetch', 'processing']);
  assert.match(String(getPlistStrings(plist, 'NSBluetoothAlwaysUsageDescription')), /^Stillmile /);
  assert.equal(getPlistStrings(plist, 'NSFaceIDUsageDescription'), undefined);
  for (const language of LANGUAGES) {
    const text = readText(
      directory,
      `ios/Stillmile/Supporting/${language}.lproj/InfoPlist.strings`,
    );
    assert.match(text, /NSBluetoothAlwaysUsageDescription = "Stillmile /);
  }

  const entitlements = readXml(directory, 'ios/Stillmile/Stillmile.entitlements');
  const entitlementKeys = listElements(entitlements, 'key').map((key) => key.textContent);
  assert.deepEqual(entitlementKeys, ['com.apple.developer.applesignin']);
}

function listGoogleUrlSchemes(directory: string) {
  const plist = readXml(directory, 'ios/Stillmile/Info.plist');
  return getPlistStrings(plist, 'CFBundleURLTypes')?.filter((scheme) => scheme?.includes('google'));
}

const GOOGLE_CONFIGURATIONS = [
  { clientId: '', expectedSchemes: [] },
  {
    clientId: '123-abc.apps.googleusercontent.com',
    expectedSchemes: ['com.googleusercontent.apps.123-abc'],
  },
];

for (const { clientId, expectedSchemes } of GOOGLE_CONFIGURATIONS) {
  const directory = generateProjects(clientId);
  checkAndroidManifest(directory);
  checkAndroidResources(directory);
  checkIosProject(directory);
  assert.deepEqual(listGoogleUrlSchemes(directory), expectedSchemes);
}
console.log('The native configuration is as expected, with and without Google sign-in.');
