import type * as ReactNative from 'react-native';

import type { BleTransport } from '../bluetooth/BleTransport';
import type { BluetoothAccess } from '../services/devices/BluetoothAccess';

const ANDROID_12_API_LEVEL = 31;

export interface BluetoothAccessLibrary {
  Linking: Pick<typeof ReactNative.Linking, 'openSettings' | 'sendIntent'>;
  PermissionsAndroid: Pick<typeof ReactNative.PermissionsAndroid, 'check' | 'requestMultiple'>;
  Platform: Pick<typeof ReactNative.Platform, 'OS' | 'Version'>;
}

type AdapterStateSource = Pick<BleTransport, 'getAdapterState'>;

function createAndroidAccess(library: BluetoothAccessLibrary): BluetoothAccess {
  const { Linking, PermissionsAndroid, Platform } = library;
  const permissions: ReactNative.Permission[] =
    Number(Platform.Version) >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];

  return {
    async hasPermission() {
      const results = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
      return results.every(Boolean);
    },
    async requestPermission() {
      const statuses = await PermissionsAndroid.requestMultiple(permissions);
      return permissions.every((name) => statuses[name] === 'granted');
    },
    // The Bluetooth library's `enable` shows nothing on Android 12 and later.
    requestEnableAdapter: () =>
      Linking.sendIntent('android.bluetooth.adapter.action.REQUEST_ENABLE').catch(() =>
        Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
      ),
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}

/** iOS shows the permission only through the adapter state, and the first query of it prompts. */
function createIosAccess(
  { Linking }: BluetoothAccessLibrary,
  bleTransport: AdapterStateSource,
): BluetoothAccess {
  let isGranted = false;
  // An app can open only its own page of Settings.
  const openSettings = (): Promise<void> => Linking.openSettings();
  return {
    hasPermission: () => Promise.resolve(isGranted),
    async requestPermission() {
      isGranted = (await bleTransport.getAdapterState()) !== 'unauthorized';
      return isGranted;
    },
    requestEnableAdapter: openSettings,
    openAppSettings: openSettings,
    openLocationSettings: openSettings,
  };
}

export function createBluetoothAccess(
  library: BluetoothAccessLibrary,
  bleTransport: AdapterStateSource,
): BluetoothAccess {
  return library.Platform.OS === 'android'
    ? createAndroidAccess(library)
    : createIosAccess(library, bleTransport);
}
