import { screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import type { Session } from '../../domain/session/types';
import { createServices } from '../../services/createServices';
import { syncInBackground } from '../../services/health/syncInBackground';
import { buildSession, storeSession } from '../support/buildSession';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { buildHrv, buildRestingHr, buildSleep } from '../support/healthRecords';
import { launchSignedIn } from '../support/launchServices';
import { advanceTime, mountApp, pressButton, pressControl, runAction } from '../support/renderApp';

let phone: TestPhone;
let healthConnect: TestPhone['libraries']['healthConnect'];

beforeEach(() => {
  phone = createTestPhone();
  healthConnect = phone.libraries.healthConnect;
});

async function renderHome(sessions: Session[] = []) {
  const { services, accountServices } = await launchSignedIn({ phone, profile: { restingHr: 60 } });
  for (const session of sessions) await storeSession(accountServices.database, session);
  await accountServices.healthSync.syncAll();
  await mountApp(phone, services);
  return services;
}

/** Both z-scores are -1, which gives a score of 50. */
function addLastNight() {
  healthConnect.grantPermissions();
  healthConnect.addRecords([
    buildSleep('2027-03-10T00:00', '2027-03-10T07:00'),
    buildRestingHr('2027-03-10T07:00', 62),
  ]);
}

describe('Home', () => {
  test('opens Connect Machine', async () => {
    phone.bleTransport.addMachine('bike');
    await renderHome();
    await pressButton('Connect machine');

    expect(screen.getByText('Veloce B5')).toBeOnTheScreen();
  });

  test('shows the last workout', async () => {
    await renderHome([buildSession({ startedAtMs: Date.parse('2027-03-09T18:00') })]);

    expect(
      screen.getByRole('button', {
        name: 'Last workout, Bike, Yesterday, 30:00, 13.50 km, 270 kcal',
      }),
    ).toBeOnTheScreen();
  });

  test('sums the workouts of the week', async () => {
    await renderHome([buildSession(), buildSession({ durationS: 600 })]);

    expect(screen.getByText('2 workouts · 40 min · 18.00 km')).toBeOnTheScreen();
  });

  test('starts a new week at midnight while it stays open', async () => {
    jest.setSystemTime(new Date('2027-03-14T23:59:50'));
    await renderHome([buildSession()]);
    expect(screen.getByLabelText('1 active day')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.getByLabelText('0 active days')).toBeOnTheScreen();
  });

  test('updates the Recovery Score on return to the foreground', async () => {
    await renderHome();
    await runAction(() => phone.appState.setState({ isForeground: false }));
    addLastNight();
    await runAction(() => phone.appState.setState({ isForeground: true }));

    expect(screen.getByLabelText('Recovery Score: 50 of 100')).toBeOnTheScreen();
  });

  test('shows a workout and a score after the sample data is loaded', async () => {
    const services = await renderHome();
    await runAction(() => loadSampleData({ services, standIns: phone }));

    expect(screen.getByText('Bike · Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('High')).toBeOnTheScreen();
  });
});

describe('Recovery', () => {
  test('shows the delta and the contribution of each input', async () => {
    addLastNight();
    await renderHome();
    await pressButton('See why');

    expect(screen.getByText('+2 bpm vs your usual 60 bpm')).toBeOnTheScreen();
    expect(screen.getByText('−1 h 0 min vs 8 hours')).toBeOnTheScreen();
    expect(screen.getAllByText('−10.0')).toHaveLength(2);
  });

  test('says what each input lacks', async () => {
    healthConnect.grantPermissions();
    healthConnect.addRecords([buildHrv('2027-03-09T06:00', 50), buildHrv('2027-03-10T06:00', 50)]);
    await renderHome();
    await pressButton("What's missing?");

    expect(screen.getByText('Needs 2 more days to learn your usual value')).toBeOnTheScreen();
    expect(screen.getAllByText('Nothing recorded today')).toHaveLength(2);
  });

  test('links to Settings without the permissions', async () => {
    await renderHome();
    await pressButton("What's missing?");
    await pressButton('Set up Health Connect');

    expect(screen.getByText('Permission needed')).toBeOnTheScreen();
  });
});

describe('Health Connect settings', () => {
  async function openSettings() {
    const services = await renderHome();
    await pressButton('Settings');
    await pressButton(/Health Connect/);
    return services;
  }

  test('stores a type that is turned off', async () => {
    const { preferences } = await openSettings();
    await pressControl('switch', 'Sleep');

    expect(preferences.store.getState().disabledHealthDataTypes).toEqual(['sleep']);
  });

  test('opens Google Play when Health Connect is missing', async () => {
    healthConnect.sdkStatus = 2;
    await openSettings();
    await pressButton('Get Health Connect');

    expect(healthConnect.openedPages).toEqual([
      expect.stringContaining('com.google.android.apps.healthdata'),
    ]);
  });

  test('explains an unsupported phone in place of the toggles', async () => {
    healthConnect.sdkStatus = 1;
    await openSettings();

    expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('sync status on Session Summary', () => {
  async function openSummary(overrides?: Partial<Session>) {
    await renderHome([buildSession(overrides)]);
    await pressButton(/^Last workout/);
  }

  test('syncs after the user follows the banner and grants the permissions', async () => {
    await openSummary();
    await pressButton('Open Settings');
    await pressButton('Allow access');
    await pressButton('Back');

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('retries a failed sync', async () => {
    healthConnect.grantPermissions();
    healthConnect.failCalls('insertRecords');
    await openSummary();
    healthConnect.onCall = undefined;
    await pressButton('Retry');

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('is absent for an imported session', async () => {
    await openSummary({ source: 'imported', hcSyncState: 'off' });

    expect(screen.queryByText(/Health Connect/)).toBeNull();
  });
});

test('the background task writes a failed session after a headless start', async () => {
  const { accountServices } = await launchSignedIn({ phone });
  await storeSession(accountServices.database, buildSession({ hcSyncState: 'failed' }));
  await accountServices.dispose();
  healthConnect.grantPermissions();
  const headlessPhone = { ...phone, appState: createStore(() => ({ isForeground: false })) };

  await syncInBackground(createServices(headlessPhone).accountManager);

  expect(healthConnect.listRecords('ExerciseSession')).toHaveLength(1);
});
