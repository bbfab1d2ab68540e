import { TEST_PROFILE } from '../../support/createTestContext';
import { launchServices, launchSignedIn } from '../../support/launchServices';

async function editProfileOffline() {
  const app = await launchSignedIn({ profile: { restingHr: 55 } });
  app.phone.backend.mode = 'offline';
  await app.accountServices.updateProfile({ maxHr: 180, restingHr: undefined });
  await jest.advanceTimersByTimeAsync(0);
  app.phone.backend.mode = 'online';
  return app;
}

test('sends an offline edit after the retry delay', async () => {
  const { phone } = await editProfileOffline();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.backend.profile?.maxHr).toBe(180);
});

test('sends an offline edit after a relaunch, including a cleared field', async () => {
  const { phone } = await editProfileOffline();
  await launchServices(phone);
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.backend.profile).toEqual({ ...TEST_PROFILE, maxHr: 180 });
});

test('keeps a field that another phone changed in the meantime', async () => {
  const { phone, accountServices } = await editProfileOffline();
  phone.backend.profile = { ...TEST_PROFILE, heightCm: 175 };
  await accountServices.syncPendingData();
  expect(accountServices.getProfile()).toMatchObject({ maxHr: 180, heightCm: 175 });
});

test('sends the stored profile to a server that has none', async () => {
  const { phone, accountServices } = await launchSignedIn();
  await accountServices.syncPendingData();
  phone.backend.profile = undefined;
  await accountServices.syncPendingData();
  expect(phone.backend.profile).toEqual(TEST_PROFILE);
});

test('keeps an edit made while a PUT is in flight', async () => {
  const { phone, accountServices } = await editProfileOffline();
  phone.backend.setRoute('PUT /profile', async ({ body }) => {
    phone.backend.mode = 'offline';
    await accountServices.updateProfile({ maxHr: 170 });
    return { status: 200, body: { profile: body } };
  });
  await accountServices.syncPendingData();
  expect(accountServices.getProfile().maxHr).toBe(170);
});
