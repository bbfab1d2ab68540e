import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

/** A relative path whose segments do not start with a dot, which rules out `..`. */
export const mediaKeySchema = z
  .string()
  .max(255)
  .regex(
    /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/,
    'must be a relative path of letters, digits, "_", "-" and ".", with no segment that starts with "."',
  );

/** Returns whether `key` names a file that is inside `mediaDirectory` once links are resolved. */
export async function isMediaFile(mediaDirectory: string, key: string): Promise<boolean> {
  const rootPath = await realpath(mediaDirectory);
  const filePath = await realpath(path.join(rootPath, key)).catch(() => undefined);
  if (!filePath?.startsWith(rootPath + path.sep)) return false;
  return (await stat(filePath)).isFile();
}
