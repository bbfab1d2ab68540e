import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './cleanup';

/** Holds `m/v1` and `t/v1.png`, and `link.mp4`, which links to `../outside.mp4`. */
export function createMediaDirectory(): string {
  const parentDirectory = mkdtempSync(path.join(tmpdir(), 'stillmile-'));
  registerCleanup(() => rmSync(parentDirectory, { recursive: true }));

  const files = { 'media/m/v1': '0123456789', 'media/t/v1.png': 'image', 'outside.mp4': 'outside' };
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(parentDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  symlinkSync('../outside.mp4', path.join(parentDirectory, 'media/link.mp4'));
  return path.join(parentDirectory, 'media');
}
