import { COACH_TIMEOUT_MS } from '../../api/schemas/coach';
import { createIdentityVerifier } from './auth/identityVerifiers';
import { createSmtpMailer } from './auth/mailer';
import { buildServer } from './buildServer';
import { createLanguageModel } from './coach/languageModel';
import { configSchema, parseEnvironment } from './config';
import { openDatabase } from './database/openDatabase';
import { closeOnSignal } from './http/closeOnSignal';
import { runCommand } from './runCommand';

// Long enough for a running coach request to finish.
const SHUTDOWN_GRACE_PERIOD_MS = COACH_TIMEOUT_MS + 5000;

runCommand(async () => {
  const config = parseEnvironment(configSchema, process.env);
  const database = await openDatabase(config.DATABASE_URL);
  const server = buildServer({
    database,
    clock: { getTimeMs: Date.now },
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    identityVerifiers: {
      google: createIdentityVerifier('google', config.GOOGLE_CLIENT_IDS),
      apple: createIdentityVerifier('apple', config.APPLE_CLIENT_IDS),
    },
    languageModel: createLanguageModel(config),
    tokenSecret: config.TOKEN_SECRET,
    mediaDirectory: config.MEDIA_DIRECTORY,
    getPublicUrl: () => config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    log: { level: 'info' },
  });
  server.addHook('onClose', () => database.$client.end());
  closeOnSignal(server, SHUTDOWN_GRACE_PERIOD_MS);
  await server.listen({ host: config.HOST, port: config.PORT });
});
