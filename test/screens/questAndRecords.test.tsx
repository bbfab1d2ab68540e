import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../App';
import type { MetricValues, Session } from '../../domain/session/types';
import { buildSession, buildSessionWithSamples, storeSession } from '../support/buildSession';
import { launchSignedIn, type LaunchOptions } from '../support/launchServices';
import { lockScreen, unlockScreen } from '../support/lockScreen';
import {
  advanceTime,
  mountApp,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../support/renderApp';
import { endWorkout, startWorkout } from '../support/trainingActions';

describe('Momentum Quest', () => {
  async function renderQuest(metrics: MetricValues = {}) {
    const { phone, services } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike', { measuresHeartRate: true });
    bike.setMetrics({ powerW: 100, cadence: 70, hr: 130, ...metrics });
    await startWorkout(bike, { mode: 'quest' });
    return { phone, services, bike };
  }

  test.each([
    [{ powerW: 90 }, 'Power: 90 W, Target 100 W, Push'],
    [{ powerW: 105 }, 'Power: 105 W, Target 100 W, Hold'],
    [{ powerW: 110 }, 'Power: 110 W, Target 100 W, Ease off'],
    [
      { powerW: 90, hr: 181 },
      'Power: 90 W, Target 100 W, Ease off, Your heart rate is near your maximum.',
    ],
  ])('at %o the gauge reads "%s"', async (metrics, expectedLabel) => {
    await renderQuest(metrics);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('counts down to the next metric', async () => {
    await renderQuest();
    await advanceTime(15_000);
    expect(screen.getByLabelText('Cadence in: 0:45')).toBeOnTheScreen();
  });

  test('drains energy while the screen is locked and timers are suspended', async () => {
    const { phone } = await renderQuest();
    await lockScreen(phone, { areTimersSuspended: true });
    await advanceTime(130_000);
    await unlockScreen(phone);
    expect(screen.getByLabelText("Lido's energy")).toHaveAccessibilityValue({ now: 70 });
  });

  test('renders each packet in one commit, through a victory and its celebration', async () => {
    const { services } = await renderQuest();
    screen.unmount();
    await advanceTime(97_000);
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await advanceTime(0);
    await pressButton(/^Return to workout/);
    await advanceTime(1000);

    onRender.mockClear();
    for (let packetIndex = 0; packetIndex < 10; packetIndex += 1) await advanceTime(1000);
    expect(onRender).toHaveBeenCalledTimes(10);
  });

  test('shows no target while the machine is silent', async () => {
    const { bike } = await renderQuest();
    bike.isSilent = true;
    await advanceTime(8000);
    expect(screen.getByText('Your rival is waiting')).toBeOnTheScreen();
  });

  test('shows the results on Session Summary', async () => {
    await renderQuest();
    await advanceTime(110_000);
    await endWorkout();
    expect(screen.getByLabelText('Rivals beaten: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('XP: 220')).toBeOnTheScreen();
  });

  test.each([
    [0, 'Moss wins this one. Next time, hold the target to earn XP.'],
    [200, 'You made it to level 2, with Lido up next.'],
    [220, 'You finished on level 2, with Lido down to 90 % energy.'],
  ])('describes the outcome of %d XP', async (xp, expectedText) => {
    const { phone, services, accountServices } = await launchSignedIn();
    await storeSession(accountServices.database, buildSession({ modesUsed: ['quest'], xp }));
    await mountApp(phone, services);
    await pressButton(/^Last workout/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('personal records', () => {
  function buildWorkout(machineKind: Session['machineKind'], dayOfMonth: number, speedKmh: number) {
    return buildSessionWithSamples(
      { machineKind, startedAtMs: Date.UTC(2027, 2, dayOfMonth, 10), durationS: 900 },
      { speedKmh },
    );
  }

  async function renderProgress(options?: LaunchOptions) {
    const { phone, services, accountServices } = await launchSignedIn(options);
    for (const { session, samples } of [
      buildWorkout('bike', 1, 30),
      buildWorkout('bike', 2, 36),
      buildWorkout('rower', 3, 15),
    ]) {
      await storeSession(accountServices.database, session, samples);
    }
    await mountApp(phone, services);
    await pressControl('tab', 'Progress');
    await advanceTime(1000);
  }

  test('have an empty state', async () => {
    await renderApp();
    await pressControl('tab', 'Progress');
    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });

  test('a row opens its session, where the record is marked', async () => {
    await renderProgress();
    await pressButton(/^Fastest 5 km: 8:20/);
    expect(screen.getByLabelText('Fastest 5 km: 8:20, New record by 1:40')).toBeOnTheScreen();
  });

  test('deleting that session restores the previous record', async () => {
    await renderProgress();
    await pressButton(/^Fastest 5 km/);
    await pressButton('Delete');
    await pressDialogButton('Delete');
    expect(screen.getByRole('button', { name: /^Fastest 5 km: 10:00/ })).toBeOnTheScreen();
  });

  test('the splits after the sixth are shown on request', async () => {
    await renderProgress();
    await pressButton(/^Fastest 5 km/);
    expect(screen.queryByLabelText(/^7.00 km/)).toBeNull();
    await pressButton('Show all 9');
    expect(screen.getByLabelText('7.00 km: 1:40, 36.0 km/h')).toBeOnTheScreen();
  });

  test.each([
    ['Bike', /^Fastest 5 km/, '2.00 mi: 2:41, 22.4 mph'],
    ['Rower', /^Fastest 500 m/, '1,000 m: 2:00, 2:00 /500 m'],
  ])(
    'in imperial units, %s splits have their own distance',
    async (kindName, rowName, expectedLabel) => {
      await renderProgress({ profile: { units: 'imperial' } });
      await pressControl('radio', kindName);
      await pressButton(rowName);
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );
});
