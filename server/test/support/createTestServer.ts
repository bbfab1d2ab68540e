import { tmpdir } from 'node:os';

import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { signInReplySchema } from '../../../api/schemas/auth';
import type { Mail } from '../../src/auth/mailer';
import { buildServer } from '../../src/buildServer';
import type { ServerDependencies } from '../../src/ServerDependencies';
import { registerCleanup } from './cleanup';
import { FakeLanguageModel } from './FakeLanguageModel';
import { EMAIL, START_TIME_MS, TOKEN_SECRET } from './fixtures';
import { openTestDatabase } from './testDatabase';

/** `route` is a method and a URL, such as `GET /profile`. */
export type SendRequest = (route: string, body?: object) => Promise<LightMyRequestResponse>;

/** Builds one instance. Instances of the same test share the database and nothing else. */
export async function createTestServer(overrides: Partial<ServerDependencies> = {}) {
  const database = await openTestDatabase();
  const model = new FakeLanguageModel();
  const mails: Mail[] = [];
  const logLines: string[] = [];
  let timeMs = START_TIME_MS;

  const fastify = buildServer({
    database,
    clock: { getTimeMs: () => timeMs },
    mailer: {
      async sendMail(mail) {
        mails.push(mail);
      },
    },
    identityVerifiers: {},
    languageModel: model,
    tokenSecret: TOKEN_SECRET,
    mediaDirectory: tmpdir(),
    getPublicUrl: () => 'https://stillmile.test',
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    ...overrides,
  });
  registerCleanup(() => fastify.close());

  function createClient(accessToken?: string): SendRequest {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    return (route, body) => {
      const [method, url] = route.split(' ') as [InjectOptions['method'], string];
      return fastify.inject({ method, url, headers, body });
    };
  }
  const send = createClient();

  async function requestCode(email = EMAIL) {
    await send('POST /auth/email-codes', { email });
    return /\d{6}/.exec(mails.at(-1)!.text)![0];
  }

  function submitCode(code: string, email = EMAIL) {
    return send('POST /auth/sign-in', { provider: 'email', email, code });
  }

  async function signIn(email = EMAIL) {
    const response = await submitCode(await requestCode(email), email);
    const reply = signInReplySchema.parse(response.json());
    return { ...reply, send: createClient(reply.accessToken) };
  }

  function advanceClock(durationMs: number) {
    timeMs += durationMs;
  }

  return {
    fastify,
    database,
    model,
    mails,
    logLines,
    send,
    createClient,
    requestCode,
    submitCode,
    signIn,
    advanceClock,
  };
}

export async function createSignedInServer(overrides?: Partial<ServerDependencies>) {
  const server = await createTestServer(overrides);
  return { server, user: await server.signIn() };
}
