// Plays a packet log on a virtual clock and prints the saved session as one JSON object.
import { readFile } from 'node:fs/promises';

import { replayPacketLog } from './replayPacketLog';

async function printReplayedSession(filePath: string): Promise<void> {
  const { session, samples } = await replayPacketLog(await readFile(filePath, 'utf8'));
  const { startedAtMs, endedAtMs, ...fields } = session;
  const output = {
    ...fields,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs!).toISOString(),
    sampleCount: samples.length,
  };
  console.log(JSON.stringify(output));
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('usage: npm run --silent replay -- FILE');
  process.exit(2);
}
printReplayedSession(filePath).catch((error: unknown) => {
  console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
