import { existsSync } from 'node:fs';
import path from 'node:path';

import { createLanguageModel } from '../../server/src/coach/languageModel';
import { configSchema, parseEnvironment } from '../../server/src/config';
import { closeOnSignal } from '../../server/src/http/closeOnSignal';
import { runCommand } from '../../server/src/runCommand';
import { getDevDatabaseUrl } from './databases';
import { startDevServer } from './startDevServer';

const ENV_FILE_PATH = path.join(__dirname, '../../.env');
const SHUTDOWN_GRACE_PERIOD_MS = 500;

const devConfigSchema = configSchema.pick({
  HOST: true,
  PORT: true,
  COACH_BASE_URL: true,
  COACH_MODEL: true,
  COACH_API_KEY: true,
});

runCommand(async () => {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const config = parseEnvironment(devConfigSchema, process.env);
  const server = await startDevServer({
    databaseUrl: getDevDatabaseUrl(),
    host: config.HOST,
    port: config.PORT,
    languageModel: createLanguageModel(config),
    onEmailCode: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  closeOnSignal(server, SHUTDOWN_GRACE_PERIOD_MS);

  const coachSource = config.COACH_BASE_URL ?? 'canned replies';
  console.log(`Server listening on http://localhost:${config.PORT} (coach: ${coachSource})`);
});
