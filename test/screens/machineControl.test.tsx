import { screen, within } from '@testing-library/react-native';

import type { MachineKind } from '../../domain/machine';
import type { MachineOptions } from '../simulator/ftms/machineConfig';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  runAction,
} from '../support/renderApp';
import { leaveLiveSession, selectMode, startWorkout } from '../support/trainingActions';

async function openLiveSession(kind: MachineKind, options?: MachineOptions) {
  const { phone, accountServices } = await renderApp();
  const machine = phone.bleTransport.addMachine(kind, options);
  await startWorkout(machine);
  return { ...accountServices, machine };
}

async function openCalibratedRun(speedKmh: number, options?: MachineOptions) {
  const { machine, connectionManager } = await openLiveSession('treadmill', options);
  await runAction(() =>
    connectionManager.updateDevice(machine.id, { calibrationState: 'calibrated' }),
  );
  machine.setMetrics({ speedKmh });
  await advanceTime(2000);
  return machine;
}

/** The machine is remembered and disconnected, and a strap is connected. */
async function openPairedDevices(kind: MachineKind) {
  const { phone, accountServices } = await renderApp();
  const { connectionManager } = accountServices;
  const machine = phone.bleTransport.addMachine(kind, { name: 'Machine 1' });
  const strap = phone.bleTransport.addStrap({ batteryPct: 64 });
  await runAction(async () => {
    await connectionManager.connectDevice({ id: strap.id, category: 'strap', isRemembered: false });
    await connectionManager.connectDevice({
      id: machine.id,
      name: 'Machine 1',
      category: 'machine',
      isRemembered: false,
    });
    await connectionManager.disconnectMachine();
  });
  await pressButton('Settings');
  await pressButton(/^Paired devices/);
  const getStoredMachine = async () =>
    (await connectionManager.listDevices()).find(({ id }) => id === machine.id);
  return { machine, getStoredMachine };
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('Live Session', () => {
  test.each([
    ['a second tap', () => pressButton('Cancel. Belt starts in 2')],
    ['leaving the screen', leaveLiveSession],
  ])('cancels the countdown of "Start belt" on %s', async (_name, cancelCountdown) => {
    const { machine } = await openLiveSession('treadmill');
    await pressButton('Start belt');
    await advanceTime(1000);
    await cancelCountdown();
    await advanceTime(3000);
    expect(machine.commands).toEqual([]);
  });

  test('shows "Stop belt" in every mode', async () => {
    await openCalibratedRun(6);
    for (const mode of ['diagram', 'quest', 'dashboard'] as const) {
      await selectMode(mode);
      expect(getButton('Stop belt')).toBeEnabled();
    }
  });

  test('puts the steppers of a treadmill in the dock', async () => {
    await openCalibratedRun(6);
    const dock = within(screen.getByLabelText('Machine controls'));
    expect(dock.getByRole('button', { name: 'Increase Speed' })).toBeEnabled();
    expect(dock.getByRole('button', { name: 'Increase Incline' })).toBeEnabled();
  });

  test('has no dock on a machine without control', async () => {
    await openLiveSession('treadmill', { hasControlPoint: false });
    expect(screen.queryByLabelText('Machine controls')).toBeNull();
  });

  test('offers the calibration instead of the speed stepper of a new treadmill', async () => {
    await openLiveSession('treadmill');
    expect(screen.queryByRole('button', { name: 'Increase Speed' })).toBeNull();
    await pressButton('Run speed check');
    expect(screen.getByText('Stay off the belt')).toBeOnTheScreen();
  });

  test('shows only the stop warning when the stop after an overspeed is refused', async () => {
    const machine = await openCalibratedRun(6, { commandSpeedUnit: 'mph' });
    await pressButton('Increase Speed');
    machine.behavior.refusesCommands = true;
    await advanceTime(6000);
    expect(screen.getByText("The treadmill didn't confirm the stop.")).toBeOnTheScreen();
    expect(screen.queryByText('The belt ran faster than it was asked to')).toBeNull();
  });

  test('shows a toast for a refused change', async () => {
    await openLiveSession('bike', { refusesCommands: true });
    await pressButton('Increase Resistance');
    expect(screen.getByText('Machine rejected change')).toBeOnTheScreen();
  });

  test("names the console's stop key after the session has closed", async () => {
    await openCalibratedRun(6, { refusesCommands: true });
    await pressButton('End');
    await pressDialogButton('Discard');
    expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
    expect(screen.getByText(/Use the console's stop key/)).toBeOnTheScreen();
  });

  test('disables the steppers of a machine without control', async () => {
    await openLiveSession('treadmill', { hasControlPoint: false });
    expect(getButton('Increase Speed')).toBeDisabled();
    expect(getButton('Increase Incline')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Start belt' })).toBeNull();
  });

  test('names the speed limit when it applies', async () => {
    await openCalibratedRun(12);
    await pressButton('Increase Speed');
    expect(screen.getByText('Your speed limit is 12.0 km/h')).toBeOnTheScreen();
  });

  test('explains a stop by the overspeed guard', async () => {
    await openCalibratedRun(6, { commandSpeedUnit: 'mph' });
    await pressButton('Increase Speed');
    await advanceTime(2000);
    expect(screen.getByText('The belt ran faster than it was asked to')).toBeOnTheScreen();
    expect(getButton('Increase Incline')).toBeDisabled();
  });

  test('corrects the speed of a treadmill whose console shows mph', async () => {
    // The machine reports 3.0, which is 4.83 km/h.
    await openCalibratedRun(4.83, { dataSpeedUnit: 'mph' });
    await pressButton(/or 3\.0 mph/);
    await advanceTime(1000);
    expect(screen.getByLabelText('Speed: 4.8 km/h')).toBeOnTheScreen();
    expect(screen.queryByText('Which speed does the console show?')).toBeNull();
  });

  test('raises the power toward the selected zone', async () => {
    const { machine } = await openLiveSession('bike');
    machine.setMetrics({ hr: 123, powerW: 100 });
    await pressControl('switch', 'Hold my zone');
    await pressControl('radio', 'Z4');
    await advanceTime(20_000);
    expect(machine.getTarget('powerW')).toBe(110);
  });
});

describe('Paired devices', () => {
  test("shows a strap's battery level", async () => {
    await openPairedDevices('bike');
    expect(screen.getByText(/Connected, battery 64 %/)).toBeOnTheScreen();
  });

  test('stores the name, the kind and the resistance format', async () => {
    const { getStoredMachine } = await openPairedDevices('bike');
    await pressButton(/^Machine 1/);
    await enterText('Name', ' Garage ');
    await pressControl('radio', 'Elliptical');
    await pressControl('radio', 'Whole levels');
    await pressButton('Save name');
    expect(await getStoredMachine()).toMatchObject({
      name: 'Garage',
      kind: 'elliptical',
      isKindConfirmed: true,
      resistanceFormat: 'uint8Levels',
    });
    expect(screen.queryByRole('button', { name: 'Save name' })).toBeNull();
  });

  test('forgets a device after a confirmation', async () => {
    const { getStoredMachine } = await openPairedDevices('bike');
    await pressButton(/^Machine 1/);
    await pressButton('Forget device');
    await pressDialogButton('Forget');
    expect(await getStoredMachine()).toBeUndefined();
    expect(screen.queryByText('Machine 1')).toBeNull();
  });

  test('connects a treadmill and calibrates it', async () => {
    const { machine, getStoredMachine } = await openPairedDevices('treadmill');
    machine.behavior.commandSpeedUnit = 'mph';
    await pressButton(/^Machine 1/);
    await pressButton('Run speed check');
    await pressButton('Start belt');
    await advanceTime(20_000);
    await pressButton(/or 2\.0 mph/);
    await advanceTime(10_000);
    expect(screen.getByText('Your treadmill is ready')).toBeOnTheScreen();
    expect(await getStoredMachine()).toMatchObject({
      calibrationState: 'calibrated',
      commandSpeedUnit: 'mph',
    });
  });
});
