import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../../utils/durations';
import { createSignedInServer } from './support/createTestServer';
import { DIETARY_PROFILE, PROFILE } from './support/fixtures';

for (const [url, key, value] of [
  ['/profile', 'profile', { ...PROFILE, goalWeightKg: 64.5, restingHr: 55, thresholdPowerW: 190 }],
  ['/dietary-profile', 'dietaryProfile', DIETARY_PROFILE],
] as const) {
  test(`GET ${url} returns the saved value`, async () => {
    const { user } = await createSignedInServer();
    await user.send(`PUT ${url}`, value);
    assert.deepEqual((await user.send(`GET ${url}`)).json(), { [key]: value });
  });

  test(`PUT ${url} takes the account from the token and not from the body`, async () => {
    const { server, user } = await createSignedInServer();
    const otherUser = await server.signIn('grace@example.com');
    await user.send(`PUT ${url}`, { ...value, accountId: otherUser.account.id });
    assert.deepEqual((await otherUser.send(`GET ${url}`)).json(), { [key]: null });
  });
}

test('clears an optional field that a later PUT omits', async () => {
  const { user } = await createSignedInServer();
  await user.send('PUT /profile', { ...PROFILE, goalWeightKg: 64, restingHr: 55 });
  await user.send('PUT /profile', PROFILE);
  assert.deepEqual((await user.send('GET /profile')).json(), { profile: PROFILE });
});

test('stores array syntax, quotes and emoji as typed', async () => {
  const { user } = await createSignedInServer();
  const dietaryProfile = { allergies: ['{a,"b"}\\', 'NULL', "piña's 🍍"], preferences: [] };
  await user.send('PUT /dietary-profile', dietaryProfile);
  assert.deepEqual((await user.send('GET /dietary-profile')).json(), { dietaryProfile });
});

for (const [birthYear, expectedStatus] of [
  [1926, 400],
  [1927, 200],
  [2014, 200],
  [2015, 400],
] as const) {
  test(`replies ${expectedStatus} to birthYear ${birthYear} in 2027`, async () => {
    const { user } = await createSignedInServer();
    const response = await user.send('PUT /profile', { ...PROFILE, birthYear });
    assert.equal(response.statusCode, expectedStatus);
  });
}

test('accepts an edit after the user turns 101', async () => {
  const { server, user } = await createSignedInServer();
  const profile = { ...PROFILE, birthYear: 1927 };
  await user.send('PUT /profile', profile);
  server.advanceClock(365 * DAY_MS);

  const returningUser = await server.signIn();
  const response = await returningUser.send('PUT /profile', { ...profile, weightKg: 67 });

  assert.equal(response.statusCode, 200);
});

test('forbids HTTP caches to store a profile', async () => {
  const { user } = await createSignedInServer();
  assert.equal((await user.send('GET /profile')).headers['cache-control'], 'no-store');
});
