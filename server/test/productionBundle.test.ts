import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';

import { signInReplySchema } from '../../api/schemas/auth';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/server/databases';
import { startMailServer, type EmailCode } from '../../dev/server/startMailServer';
import { videoTable } from '../src/database/tables';
import { registerCleanup } from './support/cleanup';
import { createMediaDirectory } from './support/createMediaDirectory';
import { buildVideo, EMAIL, TOKEN_SECRET } from './support/fixtures';
import { readListeningUrl } from './support/readListeningUrl';
import { sendJson, startHttpServer } from './support/startHttpServer';
import { getTestDatabaseUrl, openTestDatabase } from './support/testDatabase';

const runProcess = promisify(execFile);
// Outside the repository, where no node_modules can hide a dependency that the bundle lacks.
const bundleDirectory = mkdtempSync(path.join(tmpdir(), 'stillmile-bundle-'));

before(async () => {
  const serverDirectory = path.join(__dirname, '..');
  await runProcess(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: serverDirectory });
  cpSync(path.join(serverDirectory, 'dist'), bundleDirectory, { recursive: true });
});
after(() => rmSync(bundleDirectory, { recursive: true }));

async function setUpEnvironment(overrides: Record<string, string> = {}) {
  const emailCodes: EmailCode[] = [];
  const mailServer = await startMailServer((emailCode) => emailCodes.push(emailCode));
  registerCleanup(() => mailServer.close());
  const env = {
    ...process.env,
    DATABASE_URL: await getTestDatabaseUrl(),
    PUBLIC_URL: 'https://stillmile.test',
    TOKEN_SECRET,
    SMTP_URL: mailServer.smtpUrl,
    MAIL_FROM: 'sign-in@stillmile.test',
    MEDIA_DIRECTORY: createMediaDirectory(),
    HOST: '127.0.0.1',
    PORT: '0',
    ...overrides,
  };
  return { emailCodes, options: { cwd: bundleDirectory, env } };
}

async function startServerProcess(overrides: Record<string, string>) {
  const { emailCodes, options } = await setUpEnvironment(overrides);
  const child = spawn(process.execPath, ['main.js'], options);
  registerCleanup(() => child.kill('SIGKILL'));
  const baseUrl = await readListeningUrl(child.stdout);

  function postJson(url: string, body: object, accessToken = '') {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
    return fetch(baseUrl + url, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  async function signIn() {
    await postJson('/auth/email-codes', { email: EMAIL });
    const response = await postJson('/auth/sign-in', { provider: 'email', ...emailCodes[0] });
    return signInReplySchema.parse(await response.json());
  }

  return { child, postJson, signIn };
}

async function runPublishCommand(catalog: object[]) {
  const { options } = await setUpEnvironment();
  const catalogPath = path.join(bundleDirectory, 'catalog.json');
  writeFileSync(catalogPath, JSON.stringify(catalog));
  return runProcess(process.execPath, ['publishCatalog.js', catalogPath], options);
}

test('migrates an empty database and signs a user in over SMTP', async () => {
  const DATABASE_URL = await createTemporaryDatabase();
  registerCleanup(() => dropTemporaryDatabase(DATABASE_URL));
  const { signIn } = await startServerProcess({ DATABASE_URL });
  assert.equal((await signIn()).account.email, EMAIL);
});

test('finishes a running request after SIGTERM and exits with 0', async () => {
  const modelEvents = new EventEmitter();
  const COACH_BASE_URL = await startHttpServer((_, response) => modelEvents.emit('call', response));
  const { child, postJson, signIn } = await startServerProcess({ COACH_BASE_URL });
  const { accessToken } = await signIn();
  const coachRequest = postJson('/coach/messages', { kind: 'chat', text: 'Hello' }, accessToken);
  const [modelResponse] = (await once(modelEvents, 'call')) as [ServerResponse];
  const exit = once(child, 'exit');

  child.kill('SIGTERM');
  sendJson(modelResponse, { choices: [{ message: { content: 'Rest today.' } }] });

  assert.equal((await coachRequest).status, 200);
  assert.deepEqual(await exit, [0, null]);
});

test('exits with one line that names DATABASE_URL when the connection fails', async () => {
  const closingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  registerCleanup(() => closingServer.close());
  await once(closingServer, 'listening');
  const { port } = closingServer.address() as AddressInfo;
  const { options } = await setUpEnvironment({ DATABASE_URL: `postgres://a@127.0.0.1:${port}/a` });

  await assert.rejects(runProcess(process.execPath, ['main.js'], options), {
    code: 1,
    stderr: /^Cannot connect to PostgreSQL .*DATABASE_URL.*\n$/,
  });
});

test('publishes the same catalog twice without a duplicate', async () => {
  const database = await openTestDatabase();
  await runPublishCommand([buildVideo()]);
  await runPublishCommand([buildVideo()]);
  assert.deepEqual(await database.select().from(videoTable), [{ ...buildVideo(), isListed: true }]);
});

test('publishes nothing when one record is invalid', async () => {
  const database = await openTestDatabase();
  const catalog = [buildVideo(), buildVideo({ id: 'v2', durationS: 0 })];
  await assert.rejects(runPublishCommand(catalog), { code: 1, stderr: /record 2 \(v2\)/ });
  assert.equal(await database.$count(videoTable), 0);
});
