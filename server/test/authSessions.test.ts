import assert from 'node:assert/strict';
import { test } from 'node:test';

import { tokenPairSchema } from '../../api/schemas/auth';
import { DAY_MS, MINUTE_MS } from '../../utils/durations';
import { findOrCreateSocialAccount } from '../src/auth/accounts';
import * as tables from '../src/database/tables';
import { replaceCatalog } from '../src/videos/videoRepository';
import { postMessage } from './support/coachRequests';
import { createSignedInServer, type SendRequest } from './support/createTestServer';
import { buildVideo, DIETARY_PROFILE, EMAIL, PROFILE } from './support/fixtures';
import { assertError } from './support/responses';
import { dumpDatabase } from './support/testDatabase';

function postRefresh({ send }: { send: SendRequest }, refreshToken: string) {
  return send('POST /auth/refresh', { refreshToken });
}

async function refreshTokens(server: { send: SendRequest }, refreshToken: string) {
  return tokenPairSchema.parse((await postRefresh(server, refreshToken)).json());
}

for (const route of [
  'POST /auth/sign-out',
  'DELETE /account',
  'GET /profile',
  'PUT /profile',
  'GET /dietary-profile',
  'PUT /dietary-profile',
  'GET /videos',
  'PUT /videos/v1/progress',
  'GET /coach/messages',
  'POST /coach/messages',
  'DELETE /coach/messages',
  'POST /coach/messages/1/regeneration',
]) {
  test(`${route} requires a bearer token`, async () => {
    const { server } = await createSignedInServer();
    assertError(await server.send(route), 401, 'unauthorized');
  });
}

test('rejects a refresh token as a bearer token', async () => {
  const { server, user } = await createSignedInServer();
  assertError(await server.createClient(user.refreshToken)('GET /profile'), 401, 'unauthorized');
});

test('expires an access token after 15 minutes', async () => {
  const { server, user } = await createSignedInServer();
  server.advanceClock(15 * MINUTE_MS);
  assertError(await user.send('GET /profile'), 401, 'unauthorized');
});

test('issues a working access token on refresh', async () => {
  const { server, user } = await createSignedInServer();
  server.advanceClock(89 * DAY_MS);
  const { accessToken } = await refreshTokens(server, user.refreshToken);
  assert.equal((await server.createClient(accessToken)('GET /profile')).statusCode, 200);
});

test('expires an unused refresh token after 90 days', async () => {
  const { server, user } = await createSignedInServer();
  server.advanceClock(90 * DAY_MS);
  assertError(await postRefresh(server, user.refreshToken), 401, 'unauthorized');
});

test('rotates the refresh token', async () => {
  const { server, user } = await createSignedInServer();
  assert.notEqual((await refreshTokens(server, user.refreshToken)).refreshToken, user.refreshToken);
});

test('repeats a refresh whose reply was lost, days later', async () => {
  const { server, user } = await createSignedInServer();
  const lostTokens = await refreshTokens(server, user.refreshToken);
  server.advanceClock(7 * DAY_MS);
  const retriedTokens = await refreshTokens(server, user.refreshToken);
  assert.equal(retriedTokens.refreshToken, lostTokens.refreshToken);
});

test('gives parallel refreshes the same successor', async () => {
  const { server, user } = await createSignedInServer();
  const refreshes = Array.from({ length: 5 }, () => refreshTokens(server, user.refreshToken));
  const successors = (await Promise.all(refreshes)).map(({ refreshToken }) => refreshToken);
  assert.equal(new Set(successors).size, 1);
});

test('ends the session when a token is replayed after its successor was used', async () => {
  const { server, user } = await createSignedInServer();
  const secondTokens = await refreshTokens(server, user.refreshToken);
  const thirdTokens = await refreshTokens(server, secondTokens.refreshToken);
  assertError(await postRefresh(server, user.refreshToken), 401, 'unauthorized');
  assertError(await postRefresh(server, thirdTokens.refreshToken), 401, 'unauthorized');
});

test('stores no token in plain text', async () => {
  const { server, user } = await createSignedInServer();
  const dump = JSON.stringify(await dumpDatabase(server.database));
  assert.doesNotMatch(dump, new RegExp(`${user.accessToken}|${user.refreshToken}`));
});

for (const route of ['POST /auth/sign-out', 'DELETE /account']) {
  test(`${route} revokes both tokens at once`, async () => {
    const { server, user } = await createSignedInServer();
    assert.equal((await user.send(route)).statusCode, 204);
    assertError(await user.send('GET /profile'), 401, 'unauthorized');
    assertError(await postRefresh(server, user.refreshToken), 401, 'unauthorized');
  });
}

test('keeps another device signed in after sign-out', async () => {
  const { server, user } = await createSignedInServer();
  const otherDevice = await server.signIn();
  await user.send('POST /auth/sign-out');
  assert.equal((await otherDevice.send('GET /profile')).statusCode, 200);
});

test('leaves no row of a deleted account', async () => {
  const { server, user } = await createSignedInServer();
  await replaceCatalog(server.database, [buildVideo()]);
  await findOrCreateSocialAccount(server.database, {
    provider: 'apple',
    subject: 'subject-1',
    nonce: '',
    email: EMAIL,
    isEmailAuthoritative: true,
  });
  await user.send('PUT /profile', PROFILE);
  await user.send('PUT /dietary-profile', DIETARY_PROFILE);
  await user.send('PUT /videos/v1/progress', { positionS: 60 });
  await postMessage(user);
  await server.requestCode();
  await server.send('POST /auth/nonces');
  const filledTableCount = Object.keys(await dumpDatabase(server.database)).length;
  assert.equal(filledTableCount, Object.keys(tables).length, 'the setup must fill every table');

  await user.send('DELETE /account');

  const dump = await dumpDatabase(server.database);
  assert.deepEqual(Object.keys(dump).sort(), ['nonce', 'rate_limit', 'video']);
  const limitNames = dump.rate_limit!.map(({ name }) => name).sort();
  assert.deepEqual(limitNames, ['emailCodesPerClient', 'noncesPerClient']);
});

test('keeps the other accounts when one is deleted', async () => {
  const { server, user } = await createSignedInServer();
  const otherUser = await server.signIn('grace@example.com');
  await otherUser.send('PUT /profile', PROFILE);
  await user.send('DELETE /account');
  assert.deepEqual((await otherUser.send('GET /profile')).json(), { profile: PROFILE });
});
