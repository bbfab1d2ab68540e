import { VideoProgressQueue } from '../../../services/videos/VideoProgressQueue';
import { createBackendHarness, listRequestBodies } from '../../support/createBackendHarness';

function createQueueHarness() {
  const harness = createBackendHarness();
  return {
    ...harness,
    queue: new VideoProgressQueue(harness),
    serverVideo: harness.videos.catalog[0]!,
  };
}

async function createHarnessWithFailedSaves(...positions: [videoId: string, positionS: number][]) {
  const harness = createQueueHarness();
  harness.backend.mode = 'offline';
  for (const [videoId, positionS] of positions)
    await harness.queue.savePosition(videoId, positionS);
  harness.backend.mode = 'online';
  return harness;
}

test('retries a failed save after 60 s with its original timestamp', async () => {
  const { serverVideo } = await createHarnessWithFailedSaves(['v1', 90]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(serverVideo).toMatchObject({
    positionS: 90,
    positionUpdatedAt: '2027-03-10T08:00:00.000Z',
  });
});

test('sends only the latest queued position of a video', async () => {
  const { queue, backend } = await createHarnessWithFailedSaves(['v1', 90], ['v1', 30]);
  await queue.flushQueue();
  expect(listRequestBodies(backend, '/progress')).toMatchObject([{ positionS: 30 }]);
});

test('sends a queued position after a restart', async () => {
  const harness = await createHarnessWithFailedSaves(['v1', 90]);
  harness.queue.dispose();
  const restartedQueue = new VideoProgressQueue(harness);
  await restartedQueue.loadQueue();
  await restartedQueue.flushQueue();
  expect(harness.serverVideo.positionS).toBe(90);
});

test('continues past a video that the server does not know', async () => {
  const { queue, serverVideo } = await createHarnessWithFailedSaves(['removed', 10], ['v1', 90]);
  await queue.flushQueue();
  expect(serverVideo.positionS).toBe(90);
});

test('sends a position that is saved during a request', async () => {
  const { queue, backend } = createQueueHarness();
  backend.setRoute(
    'PUT /videos/:id/progress',
    () => new Promise((resolve) => setTimeout(resolve, 1000, { status: 204 })),
  );
  void queue.savePosition('v1', 10);
  await jest.advanceTimersByTimeAsync(500);
  void queue.savePosition('v1', 20);
  await jest.advanceTimersByTimeAsync(2000);
  expect(listRequestBodies(backend, '/progress')).toMatchObject([
    { positionS: 10 },
    { positionS: 20 },
  ]);
});

test('keeps timestamps rising when the clock steps backward', async () => {
  const { queue, serverVideo } = createQueueHarness();
  await queue.savePosition('v1', 10);
  jest.setSystemTime(Date.now() - 60_000);
  await queue.savePosition('v1', 20);
  expect(serverVideo.positionUpdatedAt).toBe('2027-03-10T08:00:00.001Z');
});

test('sends a position when storage is full', async () => {
  const { queue, accountStorage, serverVideo } = createQueueHarness();
  jest.spyOn(accountStorage, 'writeValue').mockRejectedValue(new Error('disk is full'));
  await queue.savePosition('v1', 90);
  expect(serverVideo.positionS).toBe(90);
});

test('sends nothing after dispose', async () => {
  const { queue, backend } = await createHarnessWithFailedSaves(['v1', 90]);
  queue.dispose();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(backend.requests).toEqual([]);
});
