import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';

import { SignJWT, type JWTPayload } from 'jose';

import { nonceReplySchema, signInReplySchema, type SocialProvider } from '../../api/schemas/auth';
import { MINUTE_MS } from '../../utils/durations';
import { createIdentityVerifier } from '../src/auth/identityVerifiers';
import { createTestServer } from './support/createTestServer';
import { START_TIME_MS } from './support/fixtures';
import { assertError } from './support/responses';
import { sendJson, startHttpServer } from './support/startHttpServer';

const CLIENT_ID = 'stillmile-client';
const GMAIL_ADDRESS = 'ada@gmail.com';
const ISSUERS = { google: 'https://accounts.google.com', apple: 'https://appleid.apple.com' };
const providerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const otherKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Runs the real verifier against a key set on a loopback port. */
async function setUpProvider(provider: SocialProvider, jwksStatusCode = 200) {
  const keySet = { keys: [providerKeys.publicKey.export({ format: 'jwk' })] };
  const jwksUrl = await startHttpServer((_, response) =>
    sendJson(response, keySet, jwksStatusCode),
  );
  const server = await createTestServer({
    identityVerifiers: { [provider]: createIdentityVerifier(provider, [CLIENT_ID], jwksUrl) },
  });

  async function createCredentials(claims: JWTPayload = {}, key = providerKeys.privateKey) {
    const { nonce } = nonceReplySchema.parse((await server.send('POST /auth/nonces')).json());
    const payload = {
      iss: ISSUERS[provider],
      aud: CLIENT_ID,
      sub: 'subject-1',
      exp: START_TIME_MS / 1000 + 3600,
      nonce,
      email: GMAIL_ADDRESS,
      email_verified: true,
      ...claims,
    };
    const idToken = await new SignJWT(payload).setProtectedHeader({ alg: 'RS256' }).sign(key);
    return { provider, idToken, nonce };
  }

  function submitCredentials(credentials: object) {
    return server.send('POST /auth/sign-in', credentials);
  }

  async function fetchAccountId(claims?: JWTPayload) {
    const response = await submitCredentials(await createCredentials(claims));
    return signInReplySchema.parse(response.json()).account.id;
  }

  return { server, createCredentials, submitCredentials, fetchAccountId };
}

const INVALID_CLAIMS: Record<string, JWTPayload> = {
  'a wrong issuer': { iss: 'https://issuer.example.com' },
  'a wrong audience': { aud: 'another-client' },
  'a wrong nonce': { nonce: 'another-nonce' },
  'no nonce': { nonce: undefined },
  'no subject': { sub: undefined },
  'no expiry': { exp: undefined },
  'a past expiry': { exp: START_TIME_MS / 1000 - 1 },
};

for (const provider of ['google', 'apple'] as const) {
  for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
    test(`${provider}: rejects an ID token with ${description}`, async () => {
      const { createCredentials, submitCredentials } = await setUpProvider(provider);
      assertError(await submitCredentials(await createCredentials(claims)), 401, 'invalidIdToken');
    });
  }

  test(`${provider}: rejects an ID token signed with a wrong key`, async () => {
    const { createCredentials, submitCredentials } = await setUpProvider(provider);
    const credentials = await createCredentials({}, otherKeys.privateKey);
    assertError(await submitCredentials(credentials), 401, 'invalidIdToken');
  });

  test(`${provider}: finds the account by subject after the address changes`, async () => {
    const { fetchAccountId } = await setUpProvider(provider);
    assert.equal(await fetchAccountId(), await fetchAccountId({ email: 'changed@gmail.com' }));
  });
}

test('rejects a reused nonce', async () => {
  const { createCredentials, submitCredentials } = await setUpProvider('google');
  const credentials = await createCredentials();
  await submitCredentials(credentials);
  assertError(await submitCredentials(credentials), 401, 'invalidIdToken');
});

test('rejects an expired nonce', async () => {
  const { server, createCredentials, submitCredentials } = await setUpProvider('google');
  const credentials = await createCredentials();
  server.advanceClock(10 * MINUTE_MS);
  assertError(await submitCredentials(credentials), 401, 'invalidIdToken');
});

test('rejects a nonce that the server did not issue', async () => {
  const { createCredentials, submitCredentials } = await setUpProvider('google');
  const credentials = { ...(await createCredentials({ nonce: 'unissued' })), nonce: 'unissued' };
  assertError(await submitCredentials(credentials), 401, 'invalidIdToken');
});

for (const [provider, claims] of [
  ['google', { email: GMAIL_ADDRESS }],
  ['google', { email: 'ada@example.com', hd: 'example.com' }],
  ['apple', { email: 'ada@example.com', email_verified: 'true' }],
] as const) {
  test(`${provider}: links ${JSON.stringify(claims)} to the account of that address`, async () => {
    const { server, fetchAccountId } = await setUpProvider(provider);
    const { account } = await server.signIn(claims.email);
    assert.equal(await fetchAccountId(claims), account.id);
  });
}

for (const [provider, claims] of [
  ['google', { email: 'ada@example.com' }],
  ['google', { email_verified: false }],
  ['apple', { email_verified: 'false' }],
] as const) {
  test(`${provider}: requires an email code for ${JSON.stringify(claims)}`, async () => {
    const { createCredentials, submitCredentials } = await setUpProvider(provider);
    assertError(await submitCredentials(await createCredentials(claims)), 403, 'emailNotVerified');
  });
}

test('creates one account for parallel first sign-ins without an address', async () => {
  const { fetchAccountId } = await setUpProvider('apple');
  const signIns = Array.from({ length: 5 }, () => fetchAccountId({ email: undefined }));
  assert.equal(new Set(await Promise.all(signIns)).size, 1);
});

test('reports an unavailable key set as a provider failure', async () => {
  const { createCredentials, submitCredentials } = await setUpProvider('google', 503);
  assertError(await submitCredentials(await createCredentials()), 502, 'providerUnavailable');
});

test('offers only the configured providers', async () => {
  const { server } = await setUpProvider('apple');
  const response = await server.send('GET /auth/providers');
  assert.deepEqual(response.json(), { providers: ['email', 'apple'] });
});

test('refuses a provider that is not configured', async () => {
  const { createCredentials, submitCredentials } = await setUpProvider('apple');
  const credentials = { ...(await createCredentials()), provider: 'google' };
  assertError(await submitCredentials(credentials), 400, 'providerNotConfigured');
});
