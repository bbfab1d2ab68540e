import * as z from 'zod';

import { MACHINE_KINDS } from '../machine';
import { getProgramDurationS, sumOverSegments, type ProgramBlocks } from './programTotals';
import { EFFORTS, SEGMENT_ROLES, type Program, type SegmentTarget } from './types';

export type ProgramDefinition = Omit<Program, 'id'>;

export const PROGRAM_LIMITS = {
  nameLength: 80,
  repeatCount: 100,
  /** Counts every repeat. */
  segmentCount: 500,
  durationH: 12,
  fileSizeMb: 1,
};

export const TARGET_LIMITS = {
  speedKmh: { min: 0.5, max: 30 },
  inclinePct: { min: -10, max: 40 },
  resistancePct: { min: 0, max: 100 },
  powerW: { min: 0, max: 2500 },
  thresholdPowerPct: { min: 0, max: 500 },
};

export type TargetField = keyof typeof TARGET_LIMITS;

export const TARGET_FIELDS = Object.keys(TARGET_LIMITS) as TargetField[];

export type ProgramProblem =
  'empty' | 'tooManyRepeats' | 'tooManySegments' | 'tooLong' | 'missingSpeed';

function createTargetSchema(field: TargetField): z.ZodOptional<z.ZodType<SegmentTarget>> {
  const value = z.number().min(TARGET_LIMITS[field].min).max(TARGET_LIMITS[field].max);
  return z.union([value, z.object({ from: value, to: value })]).optional();
}

const segmentSchema = z.object({
  durationS: z.int().positive(),
  role: z.enum(SEGMENT_ROLES),
  effort: z.enum(EFFORTS).optional(),
  speedKmh: createTargetSchema('speedKmh'),
  inclinePct: createTargetSchema('inclinePct'),
  resistancePct: createTargetSchema('resistancePct'),
  powerW: createTargetSchema('powerW'),
  thresholdPowerPct: createTargetSchema('thresholdPowerPct'),
});

export const programNameSchema = z.string().trim().min(1).max(PROGRAM_LIMITS.nameLength);

export const programSchema: z.ZodType<ProgramDefinition> = z
  .object({
    name: programNameSchema,
    machineKinds: z.array(z.enum(MACHINE_KINDS)).min(1),
    blocks: z.array(
      z.object({ repeatCount: z.int().positive(), segments: z.array(segmentSchema).min(1) }),
    ),
  })
  .superRefine((program, context) => {
    const problem = findProgramProblem(program);
    if (problem) context.addIssue({ code: 'custom', path: ['blocks'], message: problem });
  });

/** Checks the rules that span several segments, without expanding a repeat. */
export function findProgramProblem(program: ProgramBlocks): ProgramProblem | undefined {
  const segmentCount = sumOverSegments(program, () => 1);
  if (segmentCount === 0) return 'empty';
  if (program.blocks.some(({ repeatCount }) => repeatCount > PROGRAM_LIMITS.repeatCount))
    return 'tooManyRepeats';
  if (segmentCount > PROGRAM_LIMITS.segmentCount) return 'tooManySegments';
  if (getProgramDurationS(program) > PROGRAM_LIMITS.durationH * 3600) return 'tooLong';

  // A segment without a speed would keep the belt at the speed of the sprint before it.
  const segments = program.blocks.flatMap((block) => block.segments);
  const setsSpeed = segments.some(
    ({ role, speedKmh }) => role !== 'rest' && speedKmh !== undefined,
  );
  const lacksSpeed = segments.some(({ speedKmh }) => speedKmh === undefined);
  return setsSpeed && lacksSpeed ? 'missingSpeed' : undefined;
}
