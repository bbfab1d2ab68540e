import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createErrorReply } from '../../dev/fakes/FakeBackend';
import { TEST_CODE, TEST_EMAIL } from '../../dev/testLogin';
import type { SocialSignIn } from '../../services/account/SocialSignIn';
import { TEST_PROFILE } from '../support/createTestContext';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { launchServices } from '../support/launchServices';
import { advanceTime, enterText, mountApp, pressButton, runAction } from '../support/renderApp';

async function renderSignIn(phone = createTestPhone()) {
  const services = await launchServices(phone);
  await mountApp(phone, services);
  return { phone, services };
}

async function requestCode(email = TEST_EMAIL) {
  await enterText('Email address', email);
  await pressButton('Send code');
}

async function renderSignedIn(phone?: TestPhone) {
  const app = await renderSignIn(phone);
  await requestCode();
  await enterText('6-digit code', TEST_CODE);
  return app;
}

describe('Sign-in', () => {
  test('sends the address without case or surrounding spaces', async () => {
    const { phone } = await renderSignIn();
    await requestCode('  Ada@Example.com ');
    expect(phone.backend.requests.at(-1)?.body).toMatchObject({ email: 'ada@example.com' });
  });

  test('shows an error beside a malformed address', async () => {
    await renderSignIn();
    await requestCode('ada@example');
    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  });

  test('retries the code request after a network failure', async () => {
    const { phone } = await renderSignIn();
    phone.backend.mode = 'offline';
    await requestCode();
    phone.backend.mode = 'online';
    await pressButton('Retry');
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  test('shows the retry state after a 15 s timeout', async () => {
    const { phone } = await renderSignIn();
    phone.backend.mode = 'slow';
    await requestCode();
    await advanceTime(15_001);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows the wait time of a 429 reply', async () => {
    const { phone } = await renderSignIn();
    phone.backend.mode = 'rateLimited';
    await requestCode();
    expect(screen.getByText('Too many tries. Wait 15 minutes and try again.')).toBeOnTheScreen();
  });

  test('shows a wait time over an hour in hours', async () => {
    const { phone } = await renderSignIn();
    phone.backend.setRoute('POST /auth/email-codes', () =>
      createErrorReply(429, 'rateLimited', '2027-03-10T17:30:00Z'),
    );
    await requestCode();
    expect(screen.getByText('Too many tries. Wait 10 hours and try again.')).toBeOnTheScreen();
  });

  test('shows the reason for a refused code', async () => {
    await renderSignIn();
    await requestCode();
    await enterText('6-digit code', '000000');
    expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('removes Retry when the code is edited', async () => {
    const { phone } = await renderSignIn();
    await requestCode();
    phone.backend.mode = 'offline';
    await enterText('6-digit code', TEST_CODE);
    await enterText('6-digit code', TEST_CODE.slice(0, 5));
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('accepts a pasted code that contains spaces', async () => {
    await renderSignIn();
    await requestCode();
    await enterText('6-digit code', ` ${TEST_CODE.slice(0, 3)} ${TEST_CODE.slice(3)}`);
    expect(screen.getByText('About you')).toBeOnTheScreen();
  });

  test('skips the profile form for an account that has a profile', async () => {
    const phone = createTestPhone();
    phone.backend.profile = TEST_PROFILE;
    await renderSignedIn(phone);
    expect(screen.getByRole('button', { name: 'Allow Bluetooth' })).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  const googleSignIn: SocialSignIn = {
    provider: 'google',
    Button: ({ onPress }) => <Button title="Google" onPress={onPress} />,
    requestIdToken: async (nonce) => `token-for-${nonce}`,
  };

  function renderWithProviders(serverProviders: string[]) {
    const phone = { ...createTestPhone(), loadSocialSignIns: async () => [googleSignIn] };
    phone.auth.providers = serverProviders;
    return renderSignIn(phone);
  }

  test('hides a provider that the server has not configured', async () => {
    await renderWithProviders(['apple']);
    expect(screen.queryByRole('button', { name: /google/i })).toBeNull();
  });

  test('sends the ID token with the nonce that the server issued', async () => {
    const { phone } = await renderWithProviders(['google']);
    await pressButton(/google/i);
    expect(
      phone.backend.requests.find(({ route }) => route === 'POST /auth/sign-in')?.body,
    ).toEqual({ provider: 'google', idToken: 'token-for-test-nonce', nonce: 'test-nonce' });
  });
});

describe('Onboarding', () => {
  async function submitProfile({ height = '172', weight = '70' } = {}) {
    await enterText('Birth year', '1990');
    await enterText(/^Height/, height);
    await enterText(/^Weight/, weight);
    await pressButton('Continue');
  }

  test('prefills maxHr with 220 minus the age', async () => {
    await renderSignedIn();
    await enterText('Birth year', '1990');
    expect(screen.getByLabelText('Maximum heart rate (bpm)')).toHaveDisplayValue('183');
  });

  test('keeps an out-of-range weight in its field beside the error', async () => {
    await renderSignedIn();
    await submitProfile({ weight: '4000' });
    expect(screen.getByText('Enter a weight between 20 and 400 kg.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('4000');
  });

  test('stores imperial input in metric units', async () => {
    const { phone } = await renderSignedIn();
    await runAction(() => fireEvent(screen.getByLabelText('Units'), 'valueChange', 'imperial'));
    await submitProfile({ height: `5' 10"`, weight: ' 165,5 ' });
    expect(phone.backend.profile).toMatchObject({
      heightCm: expect.closeTo(177.8),
      weightKg: expect.closeTo(75.07),
    });
  });

  test('requests the Bluetooth permission on Allow', async () => {
    const { phone } = await renderSignedIn();
    phone.bluetoothAccess.permissionState = 'undetermined';
    await submitProfile();
    await pressButton('Allow Bluetooth');
    expect(phone.bluetoothAccess.permissionState).toBe('granted');
  });
});
