import path from 'node:path';

import type { CatalogVideo } from '../../server/src/videos/videoRepository';
import { DAY_MS } from '../../utils/durations';

export const SAMPLE_MEDIA_DIRECTORY = path.join(__dirname, 'media');

/** The coaches are fictional. A negative `ageDays` is a future release. */
const SAMPLE_VIDEOS = [
  {
    id: 'boxing-rounds',
    title: 'Heavy Bag Rounds',
    coach: 'Marcus Okafor',
    category: 'boxing',
    durationS: 180,
    featured: false,
    ageDays: 2,
  },
  {
    id: 'sunrise-flow',
    title: 'Sunrise Flow',
    coach: 'Priya Raman',
    category: 'yoga',
    durationS: 240,
    featured: false,
    ageDays: 5,
  },
  {
    id: 'tempo-run',
    title: 'Tempo Run',
    coach: 'Lucía Ferrer',
    category: 'running',
    durationS: 300,
    featured: false,
    ageDays: 8,
  },
  {
    id: 'stair-climb',
    title: 'Fifty Floors',
    coach: 'Jonas Weber',
    category: 'stepper',
    durationS: 120,
    featured: false,
    ageDays: 12,
  },
  {
    id: 'hill-ride',
    title: 'Hill Ride',
    coach: 'Amara Lee',
    category: 'cycling',
    durationS: 300,
    featured: true,
    ageDays: 32,
  },
  {
    id: 'steady-row',
    title: 'Steady State Row',
    coach: 'Ingrid Solberg',
    category: 'rowing',
    durationS: 240,
    featured: true,
    ageDays: 35,
  },
  {
    id: 'full-body-strength',
    title: 'Full-Body Strength',
    coach: 'Marcus Okafor',
    category: 'strength',
    durationS: 240,
    featured: true,
    ageDays: 37,
  },
  {
    id: 'sprint-ladder',
    title: 'Sprint Ladder',
    coach: 'Jonas Weber',
    category: 'cycling',
    durationS: 120,
    featured: false,
    ageDays: 45,
  },
  {
    id: 'smooth-strides',
    title: 'Low-Impact Intervals',
    coach: 'Amara Lee',
    category: 'elliptical',
    durationS: 180,
    featured: false,
    ageDays: 58,
  },
  {
    id: 'power-strokes',
    title: 'Power Strokes',
    coach: 'Kenji Mori',
    category: 'rowing',
    durationS: 120,
    featured: false,
    ageDays: 72,
  },
  {
    id: 'kettlebell-basics',
    title: 'Kettlebell Basics',
    coach: 'Ingrid Solberg',
    category: 'strength',
    durationS: 180,
    featured: false,
    ageDays: 90,
  },
  {
    id: 'evening-balance',
    title: 'Evening Balance and Stretch',
    coach: 'Priya Raman',
    category: 'yoga',
    durationS: 120,
    featured: false,
    ageDays: 110,
  },
  {
    id: 'incline-walk',
    title: 'Incline Walk',
    coach: 'Kenji Mori',
    category: 'running',
    durationS: 180,
    featured: false,
    ageDays: 140,
  },
  {
    id: 'shadow-boxing',
    title: 'Shadow Boxing',
    coach: 'Lucía Ferrer',
    category: 'boxing',
    durationS: 60,
    featured: false,
    ageDays: -7,
  },
];

export function buildSampleCatalog(nowMs: number): CatalogVideo[] {
  return SAMPLE_VIDEOS.map(({ ageDays, ...video }) => ({
    ...video,
    mediaKey: `clips/${video.id}.mp4`,
    thumbKey: `thumbnails/${video.id}.jpg`,
    releasedAt: new Date(nowMs - ageDays * DAY_MS),
  }));
}
