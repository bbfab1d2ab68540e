import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'drizzle-orm';

import { registerCleanup } from './support/cleanup';
import { postMessage } from './support/coachRequests';
import { createSignedInServer, createTestServer } from './support/createTestServer';
import { DIETARY_PROFILE, EMAIL } from './support/fixtures';
import { assertError } from './support/responses';

test('logs requests without tokens, codes, addresses or health data', async () => {
  const { server, user } = await createSignedInServer();
  const code = await server.requestCode();
  await server.submitCode(code);
  await server.send('POST /auth/refresh', { refreshToken: user.refreshToken });
  await user.send('PUT /dietary-profile', DIETARY_PROFILE);
  await postMessage(user, { text: 'I have asthma' });

  const log = server.logLines.join('');
  assert.match(log, /\/dietary-profile/);
  for (const secret of [user.accessToken, user.refreshToken, `"${code}`, EMAIL, 'kiwi', 'asthma']) {
    assert.ok(!log.includes(secret), `the log contains ${secret}`);
  }
});

test('logs a media request without its signature', async () => {
  const server = await createTestServer();
  await server.send('GET /media/video/m/v1?expires=1&signature=secret-signature');
  assert.doesNotMatch(server.logLines.join(''), /secret-signature/);
});

test('reports a failed query by its SQLSTATE and without its parameters', async () => {
  const { server, user } = await createSignedInServer();
  const { database } = server;
  await database.execute(sql`ALTER TABLE dietary_profile ADD CONSTRAINT reject_all CHECK (false)`);
  registerCleanup(() =>
    database.execute(sql`ALTER TABLE dietary_profile DROP CONSTRAINT reject_all`),
  );

  const notes = 'first line\n    at kiwi';
  const response = await user.send('PUT /dietary-profile', { ...DIETARY_PROFILE, notes });

  assertError(response, 500, 'internalError');
  assert.match(server.logLines.join(''), /"code":"23514"/);
  assert.doesNotMatch(server.logLines.join('') + response.body, /kiwi/);
});
