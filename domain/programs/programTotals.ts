import { calculateSum } from '../../utils/statistics';
import { getSegmentEffort } from './targets';
import type { Effort, Program, Segment } from './types';

export type ProgramBlocks = Pick<Program, 'blocks'>;

/** Counts every repeat of a segment, without expanding it. */
export function sumOverSegments(
  { blocks }: ProgramBlocks,
  getValue: (segment: Segment) => number,
): number {
  return calculateSum(
    blocks.flatMap(({ repeatCount, segments }) =>
      segments.map((segment) => repeatCount * getValue(segment)),
    ),
  );
}

export function getProgramDurationS(program: ProgramBlocks): number {
  return sumOverSegments(program, ({ durationS }) => durationS);
}

export function getEffortDurationS(program: ProgramBlocks, effort: Effort): number {
  return sumOverSegments(program, (segment) =>
    getSegmentEffort(segment) === effort ? segment.durationS : 0,
  );
}

export function hasTarget({ blocks }: ProgramBlocks, field: keyof Segment): boolean {
  return blocks.some(({ segments }) => segments.some((segment) => segment[field] !== undefined));
}
