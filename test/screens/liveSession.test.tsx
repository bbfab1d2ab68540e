import { render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Linking } from 'react-native';

import { App } from '../../App';
import type { MachineOptions } from '../simulator/ftms/machineConfig';
import { launchServices, type LaunchOptions } from '../support/launchServices';
import {
  advanceTime,
  mountApp,
  pressButton,
  pressDialogButton,
  renderApp,
  runAction,
  type TestApp,
} from '../support/renderApp';
import {
  endWorkout,
  leaveLiveSession,
  pressDevice,
  recordSeconds,
  selectMode,
  startWorkout,
} from '../support/trainingActions';

async function recordRide(
  durationS: number,
  options: LaunchOptions & { machine?: MachineOptions } = {},
) {
  const app = await renderApp(options);
  const bike = app.phone.bleTransport.addMachine('bike', options.machine);
  bike.setMetrics({ powerW: 150, cadence: 80, speedKmh: 32.2 });
  await startWorkout(bike);
  await recordSeconds(durationS);
  return { ...app, bike };
}

async function remountApp({ phone, services }: Pick<TestApp, 'phone' | 'services'>) {
  screen.unmount();
  await mountApp(phone, services);
}

describe('a whole workout', () => {
  test.each([
    ['treadmill', { speedKmh: 10 }, 'Speed: 10.0 km/h'],
    ['bike', { powerW: 150 }, 'Power: 150 W'],
    ['rower', { speedKmh: 15 }, 'Pace: 2:00 /500 m'],
    ['elliptical', { cadence: 120 }, 'Step rate: 120 steps/min'],
    ['stepClimber', { cadence: 80 }, 'Step rate: 80 steps/min'],
    ['stairClimber', { cadence: 70 }, 'Step rate: 70 steps/min'],
  ] as const)(
    'on a %s leads with its main value and ends on the summary',
    async (kind, metrics, mainValue) => {
      const { phone } = await renderApp();
      const machine = phone.bleTransport.addMachine(kind);
      machine.setMetrics(metrics);
      await startWorkout(machine);
      await recordSeconds(60);
      expect(screen.getAllByRole('group')[0]).toHaveAccessibleName(mainValue);

      await endWorkout();
      expect(screen.getByText('Summary')).toBeOnTheScreen();
      expect(screen.getByLabelText('Time: 1:00')).toBeOnTheScreen();
    },
  );
});

describe('the live views', () => {
  test('show "Start moving" until the first packet', async () => {
    const { phone } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike');
    bike.isSilent = true;
    await startWorkout(bike);
    await advanceTime(120_000);
    expect(screen.getByText('Start moving')).toBeOnTheScreen();

    bike.isSilent = false;
    await advanceTime(1000);
    expect(screen.queryByText('Start moving')).toBeNull();
  });

  test('hide the metrics that the machine does not report', async () => {
    await recordRide(2, { machine: { reportedFields: ['powerW'] } });
    expect(screen.queryByLabelText(/^(Speed|Cadence|Distance|Heart.rate)/)).toBeNull();
  });

  test('use imperial units', async () => {
    await recordRide(2, { profile: { units: 'imperial' } });
    expect(screen.getByLabelText('Speed: 20.0 mph')).toBeOnTheScreen();
  });

  test('draw missing data as a gap', async () => {
    const { bike } = await recordRide(10);
    bike.isSilent = true;
    await advanceTime(15_000);
    bike.isSilent = false;
    await advanceTime(10_000);
    await selectMode('diagram');

    const chart = screen.getByLabelText('Power chart over 0:35: between 150 W and 150 W');
    const twoSubpaths = /^M[^M]+M[^M]+$/;
    expect(within(chart).getByTestId('chart-line')).toHaveProp(
      'd',
      expect.stringMatching(twoSubpaths),
    );
  });

  test("chart the machine's main metric first and the heart rate second", async () => {
    await recordRide(2, { machine: { measuresHeartRate: true } });
    await selectMode('diagram');
    const [firstChart, secondChart] = screen.getAllByLabelText(/ chart over /);
    expect(firstChart).toHaveAccessibleName(/^Power/);
    expect(secondChart).toHaveAccessibleName(/^Heart rate/);
  });

  test("leave a standstill out of a rower's pace chart", async () => {
    const { phone } = await renderApp();
    const rower = phone.bleTransport.addMachine('rower');
    rower.setMetrics({ speedKmh: 15 });
    await startWorkout(rower, { mode: 'diagram' });
    await recordSeconds(10);
    rower.setMetrics({ speedKmh: 0, cadence: 0, powerW: 0 });
    await recordSeconds(10);
    expect(
      screen.getByLabelText('Pace chart over 0:20: between 2:00 /500 m and 2:00 /500 m'),
    ).toBeOnTheScreen();
  });

  test('show the zone band after a strap is added', async () => {
    const { phone } = await recordRide(2, { profile: { maxHr: 200 } });
    const strap = phone.bleTransport.addStrap({ hr: 140 });
    await pressButton(/^Add heart-rate strap/);
    await pressDevice(strap);
    await advanceTime(2000);
    expect(screen.getByLabelText('Heart-rate zone: Z3, Moderate, 140 bpm')).toBeOnTheScreen();
  });

  test('leave the heart rate to the zone band while there is a strap', async () => {
    const { bleTransport } = (await renderApp()).phone;
    const strap = bleTransport.addStrap({ hr: 141 });
    await startWorkout(bleTransport.addMachine('bike'), { strap });
    await advanceTime(2000);
    expect(screen.getAllByLabelText(/141 bpm/)).toHaveLength(1);
  });
});

describe('Pause and End', () => {
  test('the timer leaves out paused time', async () => {
    await recordRide(10);
    await pressButton('Pause');
    await advanceTime(20_000);
    await pressButton('Resume');
    await advanceTime(5000);
    expect(screen.getByLabelText('Time: 0:15')).toBeOnTheScreen();
  });

  test('Discard at 59 s saves nothing and returns to Train', async () => {
    const { accountServices } = await recordRide(59);
    await pressButton('End');
    await pressDialogButton('Discard');
    expect(await accountServices.sessionLibrary.getLatestSession()).toBeUndefined();
    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  });

  test('End stops a belt before the prompt is answered', async () => {
    const { phone } = await renderApp();
    const treadmill = phone.bleTransport.addMachine('treadmill');
    treadmill.setMetrics({ speedKmh: 10 });
    await startWorkout(treadmill);
    await pressButton('End');
    expect(treadmill.commands.at(-1)?.type).toBe('stop');
  });

  test('"Keep going" continues the recording', async () => {
    await recordRide(30);
    await pressButton('End');
    await pressDialogButton('Keep going');
    await advanceTime(5000);
    expect(screen.getByLabelText('Time: 0:35')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  test('reports a link loss during a pause', async () => {
    const { bike } = await recordRide(5);
    await pressButton('Pause');
    await runAction(() => bike.powerOff());
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  test('reports that Bluetooth is off', async () => {
    const { phone } = await recordRide(5);
    await runAction(() => phone.bleTransport.setAdapterState('off'));
    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  test('reports movement 30 s after Pause', async () => {
    await recordRide(5);
    await pressButton('Pause');
    await advanceTime(31_000);
    expect(screen.getByText('Your workout is paused')).toBeOnTheScreen();
  });

  test('reports full storage until Retry has saved the session', async () => {
    const { phone } = await recordRide(60);
    const connection = phone.connections[0]!;
    connection.onStatement = (sql) => {
      if (sql.includes('INSERT')) throw new Error('database or disk is full');
    };
    await advanceTime(10_000);
    await endWorkout();
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();

    connection.onStatement = undefined;
    await pressButton('Retry');
    expect(screen.getByText('Summary')).toBeOnTheScreen();
  });
});

describe('leaving Live Session', () => {
  test("by Android's back button continues the recording", async () => {
    await recordRide(10);
    await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime(5000);
    await pressButton('Return to workout, Recording, 0:15');
    expect(screen.getByLabelText('Power: 150 W')).toBeOnTheScreen();
  });

  test('for a screen that covers the tabs stops the render of each packet', async () => {
    const { services } = await recordRide(5);
    const onRender = jest.fn();
    screen.unmount();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await advanceTime(0);
    await pressButton('Settings');
    await advanceTime(2000);

    onRender.mockClear();
    await advanceTime(5000);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('by unmounting App loses no sample', async () => {
    const {
      phone,
      services,
      accountServices: { sessionLibrary },
    } = await recordRide(20);
    screen.unmount();
    await jest.advanceTimersByTimeAsync(30_000);
    await mountApp(phone, services);
    await pressButton(/^Return to workout/);
    await advanceTime(20_000);
    await endWorkout();

    const session = await sessionLibrary.getLatestSession();
    const samples = await sessionLibrary.listSamples(session!.id);
    expect(samples.map(({ powerW }) => powerW)).toEqual(Array(70).fill(150));
  });
});

describe('stillmile://live', () => {
  test('opens the running session', async () => {
    const app = await recordRide(10);
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('stillmile://live');
    await remountApp(app);
    expect(screen.getByLabelText('Time: 0:10')).toBeOnTheScreen();
  });

  test('opens the tabs without a session', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('stillmile://live');
    await renderApp();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('a session that ends without a tap', () => {
  async function relaunchDuringRide() {
    const { phone, accountServices } = await recordRide(90);
    screen.unmount();
    await accountServices.dispose();
    await mountApp(phone, await launchServices(phone));
  }

  test('is explained once, on the summary that replaces Live Session', async () => {
    const { bike } = await recordRide(10);
    await runAction(() => bike.powerOff());
    await advanceTime(60_000);
    expect(screen.getByText('Connection lost')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.queryByText('Connection lost')).toBeNull();
  });

  test('is explained in a sheet on the tabs', async () => {
    const { bike } = await recordRide(10);
    await pressButton('Pause');
    await leaveLiveSession();
    bike.isSilent = true;
    await advanceTime(31 * 60_000);
    expect(screen.getByText('Ended after a long pause')).toBeOnTheScreen();
  });

  test('can be continued after a process death', async () => {
    await relaunchDuringRide();
    await pressButton('Continue workout');
    expect(screen.getByRole('timer')).toHaveTextContent('1:30');
  });

  test('cannot be continued after 10 min', async () => {
    await relaunchDuringRide();
    await advanceTime(10 * 60_000 + 1000);
    await pressButton('Continue workout');
    expect(screen.getByText("This workout can't be continued any more.")).toBeOnTheScreen();
  });
});
