import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '../../utils/durations';
import { createTestServer } from './support/createTestServer';
import { EMAIL } from './support/fixtures';
import { assertError, sendInParallel } from './support/responses';
import { dumpDatabase } from './support/testDatabase';

function createWrongCode(code: string, index = 0) {
  return String((Number(code) + 1 + index) % 1_000_000).padStart(6, '0');
}

test('ignores case and surrounding spaces in an address', async () => {
  const server = await createTestServer();
  const first = await server.signIn('ada@example.com');
  const second = await server.signIn('  ADA@Example.com ');
  assert.deepEqual(second.account, { id: first.account.id, email: 'ada@example.com' });
});

test('writes the email in the requested language', async () => {
  const server = await createTestServer();
  await server.send('POST /auth/email-codes', { email: EMAIL, language: 'de' });
  assert.match(server.mails[0]!.subject, /^\d{6} ist dein/);
});

for (const [ageMs, expectedStatus] of [
  [10 * MINUTE_MS - 1, 200],
  [10 * MINUTE_MS, 401],
] as const) {
  test(`replies ${expectedStatus} to a code that is ${ageMs} ms old`, async () => {
    const server = await createTestServer();
    const code = await server.requestCode();
    server.advanceClock(ageMs);
    assert.equal((await server.submitCode(code)).statusCode, expectedStatus);
  });
}

test('rejects a reused code', async () => {
  const server = await createTestServer();
  const code = await server.requestCode();
  await server.submitCode(code);
  assertError(await server.submitCode(code), 401, 'invalidCode');
});

test('accepts one of several parallel uses of a code', async () => {
  const server = await createTestServer();
  const code = await server.requestCode();
  assert.deepEqual(await sendInParallel(5, () => server.submitCode(code)), { 200: 1, 401: 4 });
});

test('rejects the code of another address', async () => {
  const server = await createTestServer();
  const code = await server.requestCode('grace@example.com');
  assertError(await server.submitCode(code, EMAIL), 401, 'invalidCode');
});

for (const [guessCount, expectedStatus] of [
  [4, 200],
  [5, 401],
] as const) {
  test(`replies ${expectedStatus} to the correct code after ${guessCount} wrong guesses`, async () => {
    const server = await createTestServer();
    const code = await server.requestCode();
    await sendInParallel(guessCount, (index) => server.submitCode(createWrongCode(code, index)));
    assert.equal((await server.submitCode(code)).statusCode, expectedStatus);
  });
}

test('compares only 5 of 50 parallel guesses', async () => {
  const server = await createTestServer();
  const code = await server.requestCode();
  await sendInParallel(50, (index) => server.submitCode(createWrongCode(code, index)));
  assert.equal((await dumpDatabase(server.database)).email_code?.[0]?.attemptCount, 5);
});

test('gives a new code its own attempts', async () => {
  const server = await createTestServer();
  const firstCode = await server.requestCode();
  await sendInParallel(5, () => server.submitCode(createWrongCode(firstCode)));
  assert.equal((await server.submitCode(await server.requestCode())).statusCode, 200);
});

test('stores neither the code nor the address in plain text', async () => {
  const server = await createTestServer();
  const code = await server.requestCode();
  const dump = JSON.stringify(await dumpDatabase(server.database));
  assert.doesNotMatch(dump, new RegExp(`${code}|${EMAIL}`));
});

test('replies identically for an address with and without an account', async () => {
  const server = await createTestServer();
  await server.signIn(EMAIL);
  async function collectReplies(email: string) {
    const codeResponse = await server.send('POST /auth/email-codes', { email });
    const guess = createWrongCode(await server.requestCode(email));
    const guessResponse = await server.submitCode(guess, email);
    return [codeResponse, guessResponse].map(({ statusCode, body }) => ({ statusCode, body }));
  }
  assert.deepEqual(await collectReplies(EMAIL), await collectReplies('unknown@example.com'));
});

const failingMailer = { sendMail: () => Promise.reject(new Error('connection refused')) };

test('reports a failed email as an error', async () => {
  const server = await createTestServer({ mailer: failingMailer });
  assertError(await server.send('POST /auth/email-codes', { email: EMAIL }), 502, 'mailFailed');
});

test('keeps the previous code valid after a failed email', async () => {
  const server = await createTestServer();
  const failingServer = await createTestServer({ mailer: failingMailer });
  const code = await server.requestCode();
  await failingServer.send('POST /auth/email-codes', { email: EMAIL });
  assert.equal((await server.submitCode(code)).statusCode, 200);
});

test('does not count a failed email toward the address limit', async () => {
  const server = await createTestServer();
  const failingServer = await createTestServer({ mailer: failingMailer });
  await sendInParallel(5, () => failingServer.send('POST /auth/email-codes', { email: EMAIL }));
  assert.equal((await server.send('POST /auth/email-codes', { email: EMAIL })).statusCode, 204);
});
