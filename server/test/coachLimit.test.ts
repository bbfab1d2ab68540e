import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { fetchRemainingCount, fetchReply, postMessage } from './support/coachRequests';
import { createSignedInServer } from './support/createTestServer';
import { assertError, sendInParallel } from './support/responses';

const KEYED_MESSAGE = { idempotencyKey: 'key-1' };

async function setUpExhaustedLimit() {
  const { server, user } = await createSignedInServer();
  await sendInParallel(30, (index) => postMessage(user, { idempotencyKey: `key-${index}` }));
  return { server, user };
}

test('answers exactly 30 of 50 parallel messages over two instances', async () => {
  const instances = [await createSignedInServer(), await createSignedInServer()];
  const statusCounts = await sendInParallel(50, (index) => postMessage(instances[index % 2]!.user));
  assert.deepEqual(statusCounts, { 200: 30, 429: 20 });
  assert.equal(instances.flatMap(({ server }) => server.model.prompts).length, 30);
});

test('names the next midnight UTC in the 429', async () => {
  const { user } = await setUpExhaustedLimit();
  const error = assertError(await postMessage(user), 429, 'rateLimited');
  assert.equal(error.retryAt, '2027-03-11T00:00:00.000Z');
});

test('resets the limit at midnight UTC', async () => {
  const { server } = await setUpExhaustedLimit();
  server.advanceClock(16 * HOUR_MS - 1);
  const user = await server.signIn();
  assert.equal(await fetchRemainingCount(user), 0);
  server.advanceClock(1);
  assert.equal(await fetchRemainingCount(user), 30);
});

test('counts per account', async () => {
  const { server } = await setUpExhaustedLimit();
  assert.equal(await fetchRemainingCount(await server.signIn('grace@example.com')), 30);
});

test('does not reset the limit when the thread is cleared', async () => {
  const { user } = await setUpExhaustedLimit();
  await user.send('DELETE /coach/messages');
  assertError(await postMessage(user, KEYED_MESSAGE), 429, 'rateLimited');
});

test('does not count a failed model call', async () => {
  const { server, user } = await createSignedInServer();
  server.model.replyText = '';
  await postMessage(user);
  assert.equal(await fetchRemainingCount(user), 30);
});

test('limits failing model calls to 120 an hour', async () => {
  const { server, user } = await createSignedInServer();
  server.model.replyText = '';
  for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
    await sendInParallel(25, () => postMessage(user));
  }
  assert.equal(server.model.prompts.length, 120);
});

test('stops counting a call that never finishes', async () => {
  const { server, user } = await createSignedInServer();
  const suspension = server.model.suspendNextCall();
  await Promise.race([postMessage(user), suspension]);
  assert.equal(await fetchRemainingCount(user), 29);
  server.advanceClock(2 * MINUTE_MS);
  assert.equal(await fetchRemainingCount(user), 30);
});

test('returns the first reply and quota to a retry', async () => {
  const { user } = await createSignedInServer();
  assert.deepEqual(await fetchReply(user, KEYED_MESSAGE), await fetchReply(user, KEYED_MESSAGE));
});

test('answers a retry after the limit is reached', async () => {
  const { user } = await setUpExhaustedLimit();
  assert.equal((await postMessage(user, KEYED_MESSAGE)).statusCode, 200);
});

test('calls the model once for parallel requests with one idempotencyKey', async () => {
  const { server, user } = await createSignedInServer();
  assert.deepEqual(await sendInParallel(10, () => postMessage(user, KEYED_MESSAGE)), { 200: 10 });
  assert.equal(server.model.prompts.length, 1);
});

test('calls the model again for the retry of a failed call', async () => {
  const { server, user } = await createSignedInServer();
  server.model.replyText = '';
  await postMessage(user, KEYED_MESSAGE);
  server.model.replyText = 'Second attempt';
  assert.equal((await fetchReply(user, KEYED_MESSAGE)).reply.text, 'Second attempt');
});

test('rejects an idempotencyKey that is reused for other text', async () => {
  const { user } = await createSignedInServer();
  await postMessage(user, KEYED_MESSAGE);
  assertError(await postMessage(user, { ...KEYED_MESSAGE, text: 'Edited' }), 409, 'conflict');
});

test('scopes an idempotencyKey to its account', async () => {
  const { server, user } = await createSignedInServer();
  const first = await fetchReply(user, KEYED_MESSAGE);
  const second = await fetchReply(await server.signIn('grace@example.com'), KEYED_MESSAGE);
  assert.notEqual(second.reply.id, first.reply.id);
});
