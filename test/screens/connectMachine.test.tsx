import { screen } from '@testing-library/react-native';

import type { TestPhone } from '../support/createTestPhone';
import {
  advanceTime,
  pressButton,
  pressDialogButton,
  renderApp,
  runAction,
} from '../support/renderApp';
import {
  connectMachine,
  leaveLiveSession,
  openConnectMachine,
  pressDevice,
  recordSeconds,
  startWorkout,
} from '../support/trainingActions';

function setForeground(phone: TestPhone, isForeground: boolean) {
  return runAction(() => phone.appState.setState({ isForeground }));
}

function expectModePicker() {
  expect(screen.getByText('Pick a mode')).toBeOnTheScreen();
}

describe('the scan', () => {
  test('lists each device with its kind and signal strength', async () => {
    const { phone } = await renderApp();
    phone.bleTransport.addMachine('rower', { name: 'Row 1', rssiDbm: -50 });
    phone.bleTransport.addStrap({ name: 'Strap 1', rssiDbm: -90 });
    await openConnectMachine();
    expect(screen.getByLabelText('Row 1, Rower, Strong signal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Strap 1, Heart-rate strap, Weak signal')).toBeOnTheScreen();
  });

  test('lists a remembered device first', async () => {
    const { phone } = await renderApp();
    phone.bleTransport.addMachine('bike', { name: 'Bike 1' });
    await connectMachine(phone.bleTransport.addMachine('bike', { name: 'Bike 2' }));
    await pressButton('Back');
    expect(screen.getAllByText(/^Bike \d$/)[0]).toHaveTextContent('Bike 2');
  });

  test('offers Retry after 20 s without a machine', async () => {
    const { phone } = await renderApp();
    await openConnectMachine();
    await advanceTime(20_000);
    expect(screen.getByText('No machines found')).toBeOnTheScreen();

    phone.bleTransport.addMachine('bike', { name: 'Bike 1' });
    await pressButton('Retry');
    expect(screen.getByText('Bike 1')).toBeOnTheScreen();
  });

  test('starts when the user turns on Bluetooth', async () => {
    const { phone } = await renderApp();
    phone.bleTransport.addMachine('bike', { name: 'Bike 1' });
    phone.bleTransport.setAdapterState('off');
    await openConnectMachine();
    await pressButton('Turn on Bluetooth');
    expect(screen.getByText('Bike 1')).toBeOnTheScreen();
  });

  test('links to the app settings when the permission is denied', async () => {
    const { phone } = await renderApp();
    phone.bluetoothAccess.permissionState = 'denied';
    await openConnectMachine();
    await pressButton('Open Settings');
    expect(phone.bluetoothAccess.openedSettings).toEqual(['app']);
  });

  test('links to the location settings when location is off', async () => {
    const { phone } = await renderApp();
    phone.bleTransport.scanFailure = 'locationOff';
    await openConnectMachine();
    await pressButton('Turn on Location');
    expect(phone.bluetoothAccess.openedSettings).toEqual(['location']);
  });

  test('starts on return from the settings with the permission granted', async () => {
    const { phone } = await renderApp();
    phone.bluetoothAccess.permissionState = 'denied';
    await openConnectMachine();
    await setForeground(phone, false);
    phone.bluetoothAccess.permissionState = 'granted';
    await setForeground(phone, true);
    expect(phone.bleTransport.countScans()).toBe(1);
  });

  test('does not request a denied permission again on return to the foreground', async () => {
    const { phone } = await renderApp();
    phone.bluetoothAccess.permissionState = 'denied';
    const requestPermission = jest.spyOn(phone.bluetoothAccess, 'requestPermission');
    await openConnectMachine();
    await setForeground(phone, false);
    await setForeground(phone, true);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('stops in the background', async () => {
    const { phone } = await renderApp();
    await openConnectMachine();
    await setForeground(phone, false);
    expect(phone.bleTransport.countScans()).toBe(0);
  });

  test('stops when Mode Picker opens', async () => {
    const { phone } = await renderApp();
    await connectMachine(phone.bleTransport.addMachine('bike'));
    expect(phone.bleTransport.countScans()).toBe(0);
  });
});

describe('connecting', () => {
  test('stays on the list and shows the battery of a strap', async () => {
    const { phone } = await renderApp();
    const strap = phone.bleTransport.addStrap({ batteryPct: 64 });
    await openConnectMachine();
    await pressDevice(strap);
    expect(screen.getByText('Connected · Battery 64 %')).toBeOnTheScreen();
  });

  test('connects a machine that is listed under "Other devices"', async () => {
    const { phone } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike', { serviceUuids: [], serviceData: {} });
    await openConnectMachine();
    expect(screen.getByText('Other devices')).toBeOnTheScreen();
    await pressDevice(bike);
    expectModePicker();
  });

  test('asks for a machine kind that cannot be detected', async () => {
    const { phone, accountServices } = await renderApp();
    await connectMachine(
      phone.bleTransport.addMachine('rower', {
        serviceData: {},
        extraDataKinds: ['bike'],
        isSilentUntilStarted: true,
      }),
    );
    await advanceTime(10_000);
    await pressButton('Rower');
    expect(accountServices.connectionManager.store.getState().machine?.machineKind).toBe('rower');
  });

  test('offers Retry after the 15 s timeout', async () => {
    const { phone } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike');
    await openConnectMachine();
    bike.powerOff();
    await pressDevice(bike);
    await advanceTime(15_000);
    expect(screen.getByText("It didn't answer")).toBeOnTheScreen();

    bike.powerOn();
    await pressButton('Retry');
    expectModePicker();
  });

  test('disconnects a machine that answers after the user went back', async () => {
    const { phone } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike');
    await openConnectMachine();
    bike.powerOff();
    await pressDevice(bike);
    await pressButton('Back');
    await runAction(() => bike.powerOn());
    await advanceTime(1000);
    expect(bike.isConnected).toBe(false);
  });

  test('reports a device without a supported service', async () => {
    const { phone } = await renderApp();
    await connectMachine(phone.bleTransport.addDevice({ name: 'Speaker', services: {} }));
    expect(screen.getByText("This device isn't supported")).toBeOnTheScreen();
  });

  test('shares the packet log of the last connection', async () => {
    const { phone } = await renderApp();
    await connectMachine(phone.bleTransport.addMachine('bike'));
    await advanceTime(2000);
    await pressButton('Back');
    await pressButton('Share diagnostics');
    expect(phone.fileExchange.sharedFiles[0]?.content).toContain('"characteristicUuid":"2ad2"');
  });
});

describe('connecting during a session', () => {
  async function selectRowerDuringRide() {
    const app = await renderApp();
    await startWorkout(app.phone.bleTransport.addMachine('bike'));
    await recordSeconds(20);
    await leaveLiveSession();
    await connectMachine(app.phone.bleTransport.addMachine('rower'));
    return app.accountServices;
  }

  test('saves the session before it connects another machine', async () => {
    const { sessionLibrary } = await selectRowerDuringRide();
    await pressDialogButton('End and save');
    expect(await sessionLibrary.getLatestSession()).toMatchObject({
      machineKind: 'bike',
      durationS: 20,
    });
    expectModePicker();
  });

  test('continues the session after Cancel', async () => {
    await selectRowerDuringRide();
    await pressDialogButton('Cancel');
    await advanceTime(5000);
    expect(screen.getByLabelText('Return to workout, Recording, 0:25')).toBeOnTheScreen();
  });
});

describe('Mode Picker', () => {
  test('disconnects the machine when the user goes back', async () => {
    const { phone } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike');
    await connectMachine(bike);
    await pressButton('Back');
    expect(bike.isConnected).toBe(false);
  });

  test('offers to connect again after a link loss', async () => {
    const { phone } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike');
    await connectMachine(bike);
    await runAction(() => bike.dropLink());
    await pressButton('Connect again');
    await pressDevice(bike);
    expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  });
});
