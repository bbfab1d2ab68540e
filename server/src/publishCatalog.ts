import { readFile } from 'node:fs/promises';

import { configSchema, parseEnvironment, resolveCallerPath } from './config';
import { openDatabase } from './database/openDatabase';
import { describeError, runCommand } from './runCommand';
import { validateCatalog } from './videos/validateCatalog';
import { replaceCatalog } from './videos/videoRepository';

const publishConfigSchema = configSchema.pick({ DATABASE_URL: true, MEDIA_DIRECTORY: true });

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    // TextDecoder drops a byte order mark, which JSON.parse refuses.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath} as JSON: ${describeError(cause)}`, { cause });
  }
}

runCommand(async () => {
  const [catalogPath, ...extraArguments] = process.argv.slice(2);
  if (catalogPath === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run publish-catalog -w server -- CATALOG_FILE');
  }
  const config = parseEnvironment(publishConfigSchema, process.env);
  const catalog = await readJsonFile(resolveCallerPath(catalogPath));
  const videos = await validateCatalog(catalog, config.MEDIA_DIRECTORY);

  const database = await openDatabase(config.DATABASE_URL);
  await replaceCatalog(database, videos);
  await database.$client.end();
  console.log(`Published the catalog. Video count: ${videos.length}`);
});
