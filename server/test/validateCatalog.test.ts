import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateCatalog } from '../src/videos/validateCatalog';
import { createMediaDirectory } from './support/createMediaDirectory';
import { buildVideo } from './support/fixtures';

const RECORD = { ...buildVideo(), releasedAt: '2025-01-05T00:00:00Z' };

test('normalises a valid record', async () => {
  const catalog = [{ ...RECORD, category: ' Cycling', releasedAt: '2025-01-05T01:00:00+01:00' }];
  assert.deepEqual(await validateCatalog(catalog, createMediaDirectory()), [buildVideo()]);
});

for (const [field, value] of [
  ['title', ' '],
  ['coach', 'A.\0Lee'],
  ['durationS', 0],
  ['durationS', '1800'],
  ['releasedAt', '2025-02-30T00:00:00Z'],
  ['mediaKey', '../outside.mp4'],
  ['mediaKey', '/m/v1'],
  ['mediaKey', 'link.mp4'],
  ['thumbKey', 't/missing.png'],
  ['feautred', true],
] as const) {
  test(`rejects ${field} ${JSON.stringify(value)}`, async () => {
    await assert.rejects(
      validateCatalog([{ ...RECORD, [field]: value }], createMediaDirectory()),
      new RegExp(String.raw`record 1 \(v1\): .*${field}`),
    );
  });
}

test('rejects a duplicate id', async () => {
  const validation = validateCatalog([RECORD, RECORD], createMediaDirectory());
  await assert.rejects(validation, /record 2 \(v1\): id: is not unique/);
});

test('names every bad record', async () => {
  const catalog = [null, RECORD, { ...RECORD, id: 'v3', durationS: -1 }];
  const validation = validateCatalog(catalog, createMediaDirectory());
  await assert.rejects(validation, /record 1 \(no valid id\): .*\nrecord 3 \(v3\): durationS/);
});

test('rejects a catalog that is not an array', async () => {
  await assert.rejects(validateCatalog({}, createMediaDirectory()), /must be a JSON array/);
});
