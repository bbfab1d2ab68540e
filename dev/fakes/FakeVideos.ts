import { videoProgressRequestSchema, type Video } from '../../api/schemas/videos';
import { createErrorReply, FAKE_BACKEND_URL, type FakeBackend } from './FakeBackend';

export function buildVideo(overrides: Partial<Video> = {}): Video {
  const id = overrides.id ?? 'v1';
  return {
    id,
    title: 'Hill Ride',
    coach: 'A. Lee',
    category: 'cycling',
    durationS: 1800,
    mediaKey: `m/${id}`,
    thumbKey: `t/${id}`,
    mediaUrl: `${FAKE_BACKEND_URL}/media/video/m/${id}`,
    thumbUrl: `${FAKE_BACKEND_URL}/media/thumbnail/t/${id}`,
    featured: false,
    releasedAt: '2025-01-05T00:00:00.000Z',
    positionS: 0,
    ...overrides,
  };
}

/** The video routes of the fake backend. */
export class FakeVideos {
  catalog: Video[] = [buildVideo()];

  constructor(backend: FakeBackend) {
    backend.setRoute('GET /videos', () => ({ status: 200, body: this.catalog }));
    backend.setRoute('PUT /videos/:id/progress', ({ route, body }) => {
      const video = this.catalog.find(({ id }) => route.includes(`/${id}/`));
      if (!video) return createErrorReply(404, 'notFound');
      const { positionS, updatedAt } = videoProgressRequestSchema.parse(body);
      video.positionS = positionS;
      video.positionUpdatedAt = updatedAt;
      return { status: 204 };
    });
  }
}
