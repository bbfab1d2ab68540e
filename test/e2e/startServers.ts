import { execFileSync } from 'node:child_process';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/startDevServer';

// The export inlines the port and Metro caches the result, so the port is constant.
const SERVER_PORT = 39_417;
const EXPORT_DIRECTORY = path.resolve('dev/dist');

/** Serves a static export of the dev entry point, and the real server on a temporary database. */
export default async function startServers(): Promise<() => Promise<void>> {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_SERVER_PORT: String(SERVER_PORT) },
  });
  const appServer = Fastify({ forceCloseConnections: true });
  await appServer.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  await appServer.listen({ host: '127.0.0.1', port: 0 });
  process.env.PLAYWRIGHT_TEST_BASE_URL = appServer.listeningOrigin;

  const databaseUrl = await createTemporaryDatabase();
  const server = await startDevServer({ databaseUrl, host: '127.0.0.1', port: SERVER_PORT });

  return async () => {
    await Promise.all([appServer.close(), server.close()]);
    await dropTemporaryDatabase(databaseUrl);
  };
}
