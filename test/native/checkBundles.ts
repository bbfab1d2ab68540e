// Exports the production bundles, checks what they contain and prints their sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { calculateSum } from '../../utils/statistics';
import { createOutputDirectory, PROJECT_DIRECTORY, runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'] as const;
/** The Linux build of the Hermes compiler exists only for x64. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string(), ext: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const outputDirectory = createOutputDirectory();

function readOutputJson(filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = calculateSum(
    [...new Set(filePaths)].map((filePath) => statSync(path.join(outputDirectory, filePath)).size),
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

runExpo(PROJECT_DIRECTORY, [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--output-dir',
  outputDirectory,
  '--source-maps',
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));

  // This proves the form of the paths, without which the next assertion could never fail.
  assert.ok(sources.includes('/App.tsx'), `the ${platform} source map lacks /App.tsx`);
  const developmentSources = sources.filter((source) => /^\/(dev|test|server)\//.test(source));
  assert.deepEqual(developmentSources, []);

  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  assert.equal(fontCount, 1, `expected only the Ionicons font, received ${fontCount} fonts`);

  const bundleSize = formatTotalSize([bundle]);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${sources.length} modules, bundle ${bundleSize}, assets ${assetSize}`);
}
