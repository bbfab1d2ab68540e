import { screen } from '@testing-library/react-native';

import { launchServices } from '../support/launchServices';
import { lockScreen, unlockScreen } from '../support/lockScreen';
import { advanceTime, mountApp, pressButton } from '../support/renderApp';
import { renderRide } from '../support/renderRide';
import { endWorkout } from '../support/trainingActions';

const LOCKED_DURATION_MS = 120_000;

describe.each([
  ['running', false],
  ['suspended', true],
])('with the screen locked for 2 min and timers %s', (_timerState, areTimersSuspended) => {
  test('shows and saves 120 s with 120 samples', async () => {
    const { phone, readSavedRide } = await renderRide();
    await lockScreen(phone, { areTimersSuspended });
    await advanceTime(LOCKED_DURATION_MS);
    await unlockScreen(phone);

    expect(screen.getByLabelText('Time: 2:00')).toBeOnTheScreen();
    await endWorkout();
    expect(await readSavedRide()).toMatchObject({
      durationS: 120,
      sampleCount: 120,
      distanceM: 1200,
      kcal: 24,
      avgPowerW: 200,
    });
  });

  test('saves the same ride when packets are up to 900 ms late', async () => {
    const { phone, bike, readSavedRide } = await renderRide();
    bike.jitterMs = 900;
    await lockScreen(phone, { areTimersSuspended });
    await advanceTime(LOCKED_DURATION_MS);
    await unlockScreen(phone);
    await endWorkout();

    const ride = await readSavedRide();
    expect(ride).toMatchObject({ durationS: 120, sampleCount: 120, avgPowerW: 200 });
    // The packet with the last second's 10 m can still be outstanding.
    expect(Math.abs(ride.distanceM - 1200)).toBeLessThanOrEqual(10);
  });
});

test('shows elapsed time and distance in the foreground notification', async () => {
  const { phone } = await renderRide();
  await lockScreen(phone);
  await advanceTime(LOCKED_DURATION_MS);
  expect(phone.libraries.backgroundActions.runningService?.taskDesc).toMatch(/2:00.+1\.20\skm/);
});

test('continues a workout that a process death interrupted', async () => {
  const { phone, accountServices } = await renderRide();
  await advanceTime(30_000);
  screen.unmount();
  await accountServices.dispose();

  await mountApp(phone, await launchServices(phone));
  await pressButton('Continue workout');
  await advanceTime(11_000);

  expect(screen.getByLabelText('Time: 0:40')).toBeOnTheScreen();
});
