import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { replaceCatalog } from '../src/videos/videoRepository';
import { createSignedInServer, createTestServer } from './support/createTestServer';
import { buildVideo, DIETARY_PROFILE, EMAIL, PROFILE } from './support/fixtures';
import { assertError } from './support/responses';

const CHAT = { kind: 'chat', text: 'Hello' };
const SUMMARY = { machineKind: 'bike', durationS: 1200, distanceM: 9000, kcal: 200 };

const INVALID_REQUESTS: [description: string, route: string, field: string, body?: object][] = [
  ['a missing body', 'PUT /profile', 'body'],
  ['two addresses', 'POST /auth/email-codes', 'email', { email: 'a@example.com,b@example.com' }],
  ['an unknown provider', 'POST /auth/sign-in', 'provider', { provider: 'sms' }],
  ['a short code', 'POST /auth/sign-in', 'code', { provider: 'email', email: EMAIL, code: '1' }],
  ['a value out of range', 'PUT /profile', 'weightKg', { ...PROFILE, weightKg: 4000 }],
  ['a fraction', 'PUT /profile', 'maxHr', { ...PROFILE, maxHr: 180.5 }],
  ['a huge number', 'PUT /profile', 'birthYear', { ...PROFILE, birthYear: 2 ** 40 }],
  ['a NUL', 'PUT /dietary-profile', 'allergies.0', { allergies: ['a\0'], preferences: [] }],
  ['a huge number', 'PUT /videos/v1/progress', 'positionS', { positionS: 1e300 }],
  [
    'year 0',
    'PUT /videos/v1/progress',
    'updatedAt',
    { positionS: 1, updatedAt: '0000-01-01T00:00:00Z' },
  ],
  ['a NUL', 'PUT /videos/v%00/progress', 'id', { positionS: 1 }],
  ['blank text', 'POST /coach/messages', 'text', { ...CHAT, text: ' \n' }],
  ['2,001 characters', 'POST /coach/messages', 'text', { ...CHAT, text: 'a'.repeat(2001) }],
  ['a lone surrogate', 'POST /coach/messages', 'text', { ...CHAT, text: 'a\ud83d' }],
  ['an unknown language', 'POST /coach/messages', 'language', { ...CHAT, language: 'xx' }],
  [
    'a negative total',
    'POST /coach/messages',
    'sessionSummary.kcal',
    { ...CHAT, sessionSummary: { ...SUMMARY, kcal: -1 } },
  ],
  ['a malformed UUID', 'POST /coach/messages/1/regeneration', 'id', { rejectedTerms: [] }],
  ['a huge number', 'GET /coach/messages?cursor=99999999999999999999', 'cursor'],
];

for (const [description, route, field, body] of INVALID_REQUESTS) {
  test(`${route} names ${field} for ${description}`, async () => {
    const { user } = await createSignedInServer();
    assert.equal(assertError(await user.send(route, body), 400, 'invalidRequest').field, field);
  });
}

for (const [description, contentType, body, expectedStatus] of [
  ['malformed JSON', 'application/json', '{"email":', 400],
  ['a body over 64 KiB', 'application/json', JSON.stringify({ email: 'a'.repeat(65_536) }), 413],
  ['an unsupported content type', 'application/xml', '<email/>', 415],
] as const) {
  test(`replies ${expectedStatus} to ${description}`, async () => {
    const { fastify } = await createTestServer();
    const headers = { 'content-type': contentType };
    const response = await fastify.inject({ method: 'POST', url: '/auth/sign-in', headers, body });
    assertError(response, expectedStatus, 'invalidRequest');
  });
}

for (const [method, url] of [
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
] as const) {
  test(`${method} ${url} accepts a JSON content type without a body`, async () => {
    const { server, user } = await createSignedInServer();
    const headers = {
      authorization: `Bearer ${user.accessToken}`,
      'content-type': 'application/json',
    };
    assert.equal((await server.fastify.inject({ method, url, headers })).statusCode, 204);
  });
}

test('replies 400 to a malformed URL', async () => {
  const { user } = await createSignedInServer();
  assertError(await user.send('PUT /videos/%ff/progress', {}), 400, 'invalidRequest');
});

test('replies 404 to an unknown route', async () => {
  const server = await createTestServer();
  assertError(await server.send('GET /dev/email-codes'), 404, 'notFound');
});

const VALID_BODIES = {
  'POST /auth/email-codes': { email: EMAIL, language: 'en' },
  'POST /auth/sign-in': { provider: 'email', email: EMAIL, code: '123456' },
  'POST /auth/refresh': { refreshToken: 'token' },
  'PUT /profile': { ...PROFILE, goalWeightKg: 64, restingHr: 55 },
  'PUT /dietary-profile': DIETARY_PROFILE,
  'PUT /videos/v1/progress': { positionS: 1, updatedAt: '2027-01-01T00:00:00Z' },
  'POST /coach/messages': {
    ...CHAT,
    sessionId: 's1',
    sessionSummary: SUMMARY,
    idempotencyKey: undefined,
  },
};
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', '\0', '\ud800', '\udc00', '\\', '"'),
});
const valueArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.maxSafeInteger(),
  textArbitrary,
  fc.array(textArbitrary),
);

for (const [route, body] of Object.entries(VALID_BODIES)) {
  test(`${route} never replies 5xx to an arbitrary field value`, async () => {
    const { server, user } = await createSignedInServer();
    await replaceCatalog(server.database, [buildVideo()]);
    const fieldArbitrary = fc.constantFrom(...Object.keys(body));
    const property = fc.asyncProperty(fieldArbitrary, valueArbitrary, async (field, value) => {
      const response = await user.send(route, { ...body, [field]: value });
      return response.statusCode < 500;
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
}
