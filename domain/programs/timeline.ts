import type { Program, Segment } from './types';

/** One run of a segment, from `startS` up to but not including `endS`, in active seconds. */
export interface TimelineEntry {
  index: number;
  segment: Segment;
  startS: number;
  endS: number;
}

export type Timeline = readonly TimelineEntry[];

/** Expands the repeats of every block. */
export function buildTimeline({ blocks }: Pick<Program, 'blocks'>): Timeline {
  const segments = blocks.flatMap((block) =>
    Array.from({ length: block.repeatCount }, () => block.segments).flat(),
  );
  let endS = 0;
  return segments.map((segment, index) => {
    const startS = endS;
    endS += segment.durationS;
    return { index, segment, startS, endS };
  });
}

export function getTimelineDurationS(timeline: Timeline): number {
  return timeline.at(-1)?.endS ?? 0;
}

/** Returns `undefined` after the end. It is a binary search, because it runs every second. */
export function findTimelineEntry(timeline: Timeline, elapsedS: number): TimelineEntry | undefined {
  let lowIndex = 0;
  let highIndex = timeline.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const hasEnded = (timeline[middleIndex]?.endS ?? Infinity) <= elapsedS;
    if (hasEnded) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return timeline[lowIndex];
}
