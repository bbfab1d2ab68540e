import type { Readable } from 'node:stream';

/** Reads a server process's output up to its address, and discards the rest. */
export async function readListeningUrl(output: Readable): Promise<string> {
  let text = '';
  let url: string | undefined;
  for await (const chunk of output.iterator({ destroyOnReturn: false })) {
    text += String(chunk);
    url = /listening at (http:[^"\n]+)["\n]/.exec(text)?.[1];
    if (url) break;
  }
  if (!url) throw new Error('the server process exited before listening');
  output.resume();
  return url;
}
