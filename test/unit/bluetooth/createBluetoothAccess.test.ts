import type { AdapterState } from '../../../bluetooth/BleTransport';
import {
  type BluetoothAccessLibrary,
  createBluetoothAccess,
} from '../../../platform/createBluetoothAccess';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

interface PhoneState {
  grantedPermissions?: string[];
  adapterState?: AdapterState;
}

function createAccess(
  Platform: BluetoothAccessLibrary['Platform'],
  { grantedPermissions = [], adapterState = 'on' }: PhoneState = {},
) {
  const Linking = {
    openSettings: jest.fn(async () => undefined),
    sendIntent: jest.fn(async () => undefined),
  };
  const PermissionsAndroid = {
    check: async (name: string) => grantedPermissions.includes(name),
    requestMultiple: async (names: string[]) =>
      Object.fromEntries(
        names.map((name) => [
          name,
          grantedPermissions.includes(name) ? 'granted' : 'never_ask_again',
        ]),
      ),
  } as BluetoothAccessLibrary['PermissionsAndroid'];
  const getAdapterState = jest.fn(async () => adapterState);
  const access = createBluetoothAccess(
    { Linking, PermissionsAndroid, Platform },
    { getAdapterState },
  );
  return { access, Linking, getAdapterState };
}

describe('on Android', () => {
  test.each([
    [31, [SCAN, CONNECT], true],
    [31, [SCAN, LOCATION], false],
    [30, [LOCATION], true],
    [30, [SCAN, CONNECT], false],
  ])(
    'at API level %d with %j reports the permission as %s',
    async (Version, grantedPermissions, expected) => {
      const { access } = createAccess({ OS: 'android', Version }, { grantedPermissions });
      expect(await access.requestPermission()).toBe(expected);
      expect(await access.hasPermission()).toBe(expected);
    },
  );

  test('opens the Bluetooth settings when the enable prompt fails', async () => {
    const { access, Linking } = createAccess({ OS: 'android', Version: 34 });
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));
    await access.requestEnableAdapter();
    expect(Linking.sendIntent.mock.calls).toEqual([
      ['android.bluetooth.adapter.action.REQUEST_ENABLE'],
      ['android.settings.BLUETOOTH_SETTINGS'],
    ]);
  });
});

describe('on iOS', () => {
  test.each([
    ['on', true],
    ['off', true],
    ['unauthorized', false],
  ] as const)(
    'with adapter state %s reports the permission as %s',
    async (adapterState, expected) => {
      const { access } = createAccess({ OS: 'ios', Version: '18.0' }, { adapterState });
      expect(await access.requestPermission()).toBe(expected);
      expect(await access.hasPermission()).toBe(expected);
    },
  );

  test('does not prompt in hasPermission', async () => {
    const { access, getAdapterState } = createAccess({ OS: 'ios', Version: '18.0' });
    await access.hasPermission();
    expect(getAdapterState).not.toHaveBeenCalled();
  });
});
