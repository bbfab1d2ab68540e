import assert from 'node:assert/strict';
import { test } from 'node:test';

import { videosReplySchema } from '../../api/schemas/videos';
import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { createSignedMediaPath } from '../src/videos/mediaUrls';
import { replaceCatalog } from '../src/videos/videoRepository';
import { createMediaDirectory } from './support/createMediaDirectory';
import { createSignedInServer, type SendRequest } from './support/createTestServer';
import { buildVideo, START_TIME_MS, TOKEN_SECRET } from './support/fixtures';
import { assertError } from './support/responses';

async function fetchVideos({ send }: { send: SendRequest }) {
  return videosReplySchema.parse((await send('GET /videos')).json());
}

async function setUpCatalog(videos = [buildVideo()]) {
  const { server, user } = await createSignedInServer({ mediaDirectory: createMediaDirectory() });
  await replaceCatalog(server.database, videos);
  return {
    server,
    user,
    video: (await fetchVideos(user))[0]!,
    savePosition: (positionS: number, updatedAt?: string) =>
      user.send('PUT /videos/v1/progress', { positionS, updatedAt }),
    fetchPosition: async () => (await fetchVideos(user))[0]?.positionS,
  };
}

test('lists released videos, newest first', async () => {
  const { user } = await setUpCatalog([
    buildVideo({ id: 'past', releasedAt: new Date(START_TIME_MS - 1) }),
    buildVideo({ id: 'present', releasedAt: new Date(START_TIME_MS) }),
    buildVideo({ id: 'future', releasedAt: new Date(START_TIME_MS + 1) }),
  ]);
  const ids = (await fetchVideos(user)).map(({ id }) => id);
  assert.deepEqual(ids, ['present', 'past']);
});

test('replaces the listed videos on a second publication', async () => {
  const { server, user } = await setUpCatalog([buildVideo(), buildVideo({ id: 'v2' })]);
  await replaceCatalog(server.database, [buildVideo({ title: 'Renamed' })]);
  const titles = (await fetchVideos(user)).map(({ title }) => title);
  assert.deepEqual(titles, ['Renamed']);
});

test('keeps the position of a video that is removed and published again', async () => {
  const { server, savePosition, fetchPosition } = await setUpCatalog();
  await savePosition(600);
  await replaceCatalog(server.database, []);
  await replaceCatalog(server.database, [buildVideo()]);
  assert.equal(await fetchPosition(), 600);
});

test('keeps positions per account', async () => {
  const { server, savePosition } = await setUpCatalog();
  await savePosition(600);
  const [video] = await fetchVideos(await server.signIn('grace@example.com'));
  assert.equal(video?.positionS, 0);
});

for (const [description, updatedAt, expectedPositionS] of [
  ['ignores an older queued position', '2027-03-10T07:59:00+01:00', 600],
  ['accepts a newer position that is earlier in the video', '2027-03-10T07:01:00Z', 30],
] as const) {
  test(description, async () => {
    const { savePosition, fetchPosition } = await setUpCatalog();
    await savePosition(600, '2027-03-10T07:00:00Z');
    assert.equal((await savePosition(30, updatedAt)).statusCode, 204);
    assert.equal(await fetchPosition(), expectedPositionS);
  });
}

test('does not let a timestamp in the far future block later saves', async () => {
  const { server, savePosition, fetchPosition } = await setUpCatalog();
  await savePosition(600, '2099-01-01T00:00:00Z');
  server.advanceClock(MINUTE_MS);
  await savePosition(660, '2027-03-10T08:01:00Z');
  assert.equal(await fetchPosition(), 660);
});

test('clamps positionS to durationS', async () => {
  const { savePosition, fetchPosition } = await setUpCatalog();
  await savePosition(1801);
  assert.equal(await fetchPosition(), 1800);
});

test('replies 404 to progress for an unknown video', async () => {
  const { user } = await setUpCatalog();
  assertError(await user.send('PUT /videos/v9/progress', { positionS: 1 }), 404, 'notFound');
});

test('serves a byte range without a bearer token', async () => {
  const { server, video } = await setUpCatalog();
  const headers = { range: 'bytes=2-5' };
  const response = await server.fastify.inject({ url: video.mediaUrl, headers });
  assert.equal(response.statusCode, 206);
  assert.equal(response.headers['content-range'], 'bytes 2-5/10');
  assert.equal(response.body, '2345');
});

test('replies 416 with the file size to a range past the end', async () => {
  const { server, video } = await setUpCatalog();
  const headers = { range: 'bytes=50-' };
  const response = await server.fastify.inject({ url: video.mediaUrl, headers });
  assertError(response, 416, 'invalidRequest');
  assert.equal(response.headers['content-range'], 'bytes */10');
});

for (const [description, urlKey, expectedType] of [
  ['a key without an extension', 'mediaUrl', 'video/mp4'],
  ['a .png key', 'thumbUrl', 'image/png'],
] as const) {
  test(`serves ${description} as ${expectedType}`, async () => {
    const { server, video } = await setUpCatalog();
    assert.equal((await server.send(`GET ${video[urlKey]}`)).headers['content-type'], expectedType);
  });
}

for (const [ageHours, expectedStatus] of [
  [12, 200],
  [24, 403],
] as const) {
  test(`replies ${expectedStatus} to a media URL that is ${ageHours} hours old`, async () => {
    const { server, video } = await setUpCatalog();
    server.advanceClock(ageHours * HOUR_MS);
    assert.equal((await server.send(`GET ${video.mediaUrl}`)).statusCode, expectedStatus);
  });
}

for (const [part, original, replacement] of [
  ['key', 'm/v1', 't/v1.png'],
  ['expiry', 'expires=', 'expires=1'],
  ['signature', 'signature=', 'signature=a'],
] as const) {
  test(`rejects a media URL with a changed ${part}`, async () => {
    const { server, video } = await setUpCatalog();
    const response = await server.send(`GET ${video.mediaUrl.replace(original, replacement)}`);
    assertError(response, 403, 'unauthorized');
  });
}

for (const [description, key, expectedStatus] of [
  ['a file in the parent directory', '../outside.mp4', 400],
  ['a link that leaves the media directory', 'link.mp4', 404],
  ['a directory', 't', 404],
  ['a missing file', 'm/v2', 404],
] as const) {
  test(`replies ${expectedStatus} to a signed key that names ${description}`, async () => {
    const { server } = await setUpCatalog();
    const grant = { kind: 'video', key, expiresAtMs: START_TIME_MS + HOUR_MS } as const;
    const url = createSignedMediaPath(TOKEN_SECRET, grant).replace('../', '..%2F');
    assert.equal((await server.send(`GET ${url}`)).statusCode, expectedStatus);
  });
}
