import { fireEvent, screen } from '@testing-library/react-native';

import { DARK_THEME } from '../../context/theme';
import { TEST_PROFILE } from '../support/createTestContext';
import type { LaunchOptions } from '../support/launchServices';
import {
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  runAction,
} from '../support/renderApp';
import { startBikeSession } from '../support/startBikeSession';

async function openSettings(options?: LaunchOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('preferences', () => {
  test('Dark applies the dark theme', async () => {
    await openSettings();
    await pressControl('radio', 'Dark');
    expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_THEME.colors.text });
  });

  test('a language choice translates the open screen', async () => {
    await openSettings();
    await pressControl('radio', 'Deutsch');
    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
  });

  test('imperial units convert the displayed speed limit', async () => {
    await openSettings();
    await runAction(() => fireEvent(screen.getByLabelText('Units'), 'valueChange', 'imperial'));
    expect(screen.getByText('7.5 mph')).toBeOnTheScreen();
  });

  test('the speed limit steps by 0.5 km/h', async () => {
    const { accountServices } = await openSettings();
    await pressButton('Decrease Speed limit');
    expect(accountServices.preferences.getState().speedLimitKmh).toBe(11.5);
  });
});

describe('Profile', () => {
  test('saves an edit without rounding the unedited fields', async () => {
    const { phone } = await openSettings({ profile: { units: 'imperial' } });
    await pressButton('Profile');
    await enterText('Threshold power (W)', '220');
    await pressButton('Save');
    expect(phone.backend.profile).toEqual({
      ...TEST_PROFILE,
      units: 'imperial',
      thresholdPowerW: 220,
    });
  });

  test('saves an edit after the user turns 101', async () => {
    const { phone } = await openSettings({ profile: { birthYear: 1926 } });
    await pressButton('Profile');
    await enterText('Height (cm)', '165');
    await pressButton('Save');
    expect(phone.backend.profile?.heightCm).toBe(165);
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await openSettings();
    await pressButton('Profile');
    await enterText('Height (cm)', '180');
    await pressButton('Back');
    await pressDialogButton('Keep editing');
    expect(screen.getByLabelText('Height (cm)')).toHaveDisplayValue('180');
  });
});

test('a saved maxHr changes the zone bounds', async () => {
  await openSettings();
  await pressButton('Heart-rate zones');
  await enterText('Maximum heart rate (bpm)', '200');
  await pressButton('Save');
  expect(screen.getByText('140–159 bpm')).toBeOnTheScreen();
});

describe('account', () => {
  test('Sign out returns to Sign-in', async () => {
    await openSettings();
    await pressButton('Sign out');
    await pressDialogButton('Sign out');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  test.each(['Sign out', 'Delete account'])('%s is disabled during a session', async (name) => {
    const app = await openSettings();
    await runAction(() => startBikeSession(app));
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('Delete account sends the request only after the confirmation', async () => {
    const { phone } = await openSettings();
    await pressButton('Delete account');
    expect(phone.backend.profile).toBeDefined();
    // One `act` scope, so that Sign-in's navigator mounts only after the deletion has finished.
    const confirmButton = screen.getByRole('button', { name: 'Delete everything' });
    await runAction(() => fireEvent.press(confirmButton));
    expect(phone.backend.profile).toBeUndefined();
  });

  test('Delete account shows the retry state when offline', async () => {
    const { phone } = await openSettings();
    phone.backend.mode = 'offline';
    await pressButton('Delete account');
    await pressButton('Delete everything');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
