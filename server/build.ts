import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const outputDirectory = path.join(__dirname, 'dist');

rmSync(outputDirectory, { recursive: true, force: true });
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts', 'src/publishCatalog.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  keepNames: true,
});
cpSync(path.join(__dirname, 'src/database/migrations'), path.join(outputDirectory, 'migrations'), {
  recursive: true,
});
