import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createSmtpMailer } from '../../server/src/auth/mailer';
import { buildServer } from '../../server/src/buildServer';
import type { LanguageModel } from '../../server/src/coach/languageModel';
import { openDatabase } from '../../server/src/database/openDatabase';
import { SAMPLE_MEDIA_DIRECTORY } from '../catalog/sampleCatalog';
import { cannedModel } from './cannedModel/cannedModel';
import { createDatabaseIfMissing } from './databases';
import { publishSampleCatalog } from './publishSampleCatalog';
import { startMailServer, type EmailCode } from './startMailServer';

interface DevServerOptions {
  databaseUrl: string;
  port: number;
  /** The default accepts connections from this computer only. */
  host?: string;
  /** The default is the canned model. */
  languageModel?: LanguageModel;
  onEmailCode?: (emailCode: EmailCode) => void;
}

// Constant, so that a restart signs nobody out.
const DEV_TOKEN_SECRET = 'stillmile-development-token-secret';
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|(127|10|172|192)(\.\d+){3})(:\d+)?$/;

/** Starts the real server with local stand-ins. Its `close()` stops them too. */
export async function startDevServer({
  databaseUrl,
  port,
  host = 'localhost',
  languageModel = cannedModel,
  onEmailCode,
}: DevServerOptions): Promise<FastifyInstance> {
  await createDatabaseIfMissing(databaseUrl);
  const database = await openDatabase(databaseUrl);
  await publishSampleCatalog(database);

  const emailCodes: EmailCode[] = [];
  const mailServer = await startMailServer((emailCode) => {
    emailCodes.unshift(emailCode);
    onEmailCode?.(emailCode);
  });

  const server = buildServer({
    database,
    clock: { getTimeMs: Date.now },
    mailer: createSmtpMailer(mailServer.smtpUrl, 'Stillmile <sign-in@stillmile.test>'),
    identityVerifiers: {},
    languageModel,
    tokenSecret: DEV_TOKEN_SECRET,
    mediaDirectory: SAMPLE_MEDIA_DIRECTORY,
    // A browser and a phone reach this computer at different addresses.
    getPublicUrl: (request) => `http://${request.host}`,
    hourlyClientLimit: 100_000,
    log: { level: 'warn' },
  });
  server.register(cors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  // Other devices on the network must not read sign-in codes.
  server.get('/dev/email-codes', (request) =>
    LOOPBACK_ADDRESSES.includes(request.ip) ? emailCodes : [],
  );
  server.addHook('onClose', async () => {
    await Promise.all([mailServer.close(), database.$client.end()]);
  });

  await server.listen({ host, port });
  return server;
}
