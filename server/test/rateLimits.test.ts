import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { FastifyInstance } from 'fastify';

import { MINUTE_MS } from '../../utils/durations';
import { getClientSubject } from '../src/http/rateLimits';
import { createTestServer } from './support/createTestServer';
import { EMAIL } from './support/fixtures';
import { assertError, sendInParallel } from './support/responses';

const PROXY_ADDRESS = '192.0.2.1';

function requestCode(fastify: FastifyInstance, email = EMAIL, forwardedFor = '203.0.113.1') {
  return fastify.inject({
    method: 'POST',
    url: '/auth/email-codes',
    remoteAddress: PROXY_ADDRESS,
    headers: { 'x-forwarded-for': forwardedFor },
    body: { email },
  });
}

test('limits an address to 5 codes across instances', async () => {
  const servers = [await createTestServer(), await createTestServer()];
  const statusCounts = await sendInParallel(8, (index) => requestCode(servers[index % 2]!.fastify));
  assert.deepEqual(statusCounts, { 204: 5, 429: 3 });
});

test('says when a limit resets', async () => {
  const { fastify } = await createTestServer();
  await sendInParallel(5, () => requestCode(fastify));
  const response = await requestCode(fastify);
  assert.equal(assertError(response, 429, 'rateLimited').retryAt, '2027-03-10T08:15:00.000Z');
  assert.equal(response.headers['retry-after'], '900');
});

test('limits an address to 20 codes a day', async () => {
  const server = await createTestServer();
  for (let windowIndex = 0; windowIndex < 5; windowIndex++) {
    await sendInParallel(5, () => requestCode(server.fastify));
    server.advanceClock(15 * MINUTE_MS);
  }
  assert.equal(server.mails.length, 20);
});

test('limits a client to 60 codes whatever its X-Forwarded-For says', async () => {
  const { fastify } = await createTestServer();
  const statusCounts = await sendInParallel(62, (index) =>
    requestCode(fastify, `user${index}@example.com`, `203.0.113.${index}`),
  );
  assert.deepEqual(statusCounts, { 204: 60, 429: 2 });
});

const BEHIND_PROXY = { hourlyClientLimit: 1, trustedProxies: [PROXY_ADDRESS] };

test('counts the clients behind a trusted proxy separately', async () => {
  const { fastify } = await createTestServer(BEHIND_PROXY);
  const statusCounts = await sendInParallel(3, (index) =>
    requestCode(fastify, EMAIL, `203.0.113.${index}`),
  );
  assert.deepEqual(statusCounts, { 204: 3 });
});

test('uses only the address that the trusted proxy appended', async () => {
  const { fastify } = await createTestServer(BEHIND_PROXY);
  const statusCounts = await sendInParallel(3, (index) =>
    requestCode(fastify, EMAIL, `198.51.100.${index}, 203.0.113.1`),
  );
  assert.deepEqual(statusCounts, { 204: 1, 429: 2 });
});

test('limits the nonces of a client', async () => {
  const server = await createTestServer({ hourlyClientLimit: 2 });
  const statusCounts = await sendInParallel(3, () => server.send('POST /auth/nonces'));
  assert.deepEqual(statusCounts, { 200: 2, 429: 1 });
});

for (const [firstAddress, secondAddress, isSameClient] of [
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:203.0.113.1', '203.0.113.1', true],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2', false],
] as const) {
  test(`treats ${firstAddress} and ${secondAddress} as ${isSameClient ? 'one client' : 'two clients'}`, () => {
    assert.equal(getClientSubject(firstAddress) === getClientSubject(secondAddress), isSameClient);
  });
}
