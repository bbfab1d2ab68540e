import type { MachineKind } from '../machine';
import { TARGET_LIMITS, type ProgramDefinition } from './programSchema';
import { COOL_DOWN, createBlock, createRecovery, createWork, WARM_UP } from './templates';
import type { ProgramBlock, Segment } from './types';

/**
 * `key` identifies the segment while it is edited and moved. A draft keeps the targets of other
 * machine kinds until it is saved, so that a change of kind can be undone.
 */
export interface DraftSegment extends Segment {
  key: string;
}

export interface DraftBlock extends ProgramBlock {
  key: string;
  segments: readonly DraftSegment[];
}

export const DEFAULT_SEGMENT = createWork(300, { speedKmh: 6.5, inclinePct: 1, resistancePct: 40 });

export const DEFAULT_REPEATED_BLOCK = createBlock(4, [
  createWork(60, { speedKmh: 10, inclinePct: 1, resistancePct: 60 }),
  createRecovery(60),
]);

/** A program never stops a belt, so a rest slows it to the machine's minimum. */
export const REST_TARGETS = {
  speedKmh: TARGET_LIMITS.speedKmh.min,
  inclinePct: 0,
  resistancePct: 0,
};

let keyCount = 0;

function createKey(): string {
  keyCount += 1;
  return String(keyCount);
}

export function createStarterProgram(machineKind: MachineKind): ProgramDefinition {
  const blocks = [WARM_UP, DEFAULT_SEGMENT, COOL_DOWN].map((segment) => createBlock(1, [segment]));
  return { name: '', machineKinds: [machineKind], blocks };
}

export function createDraftBlock({ repeatCount, segments }: ProgramBlock): DraftBlock {
  return {
    key: createKey(),
    repeatCount,
    segments: segments.map((segment) => ({ ...segment, key: createKey() })),
  };
}

/** Returns the segment of a block that has only one and does not repeat it. */
export function getSingleSegment({ repeatCount, segments }: DraftBlock): DraftSegment | undefined {
  return repeatCount === 1 && segments.length === 1 ? segments[0] : undefined;
}

/** Appends `block`, and keeps a final cool-down at the end. */
export function addBlock(blocks: readonly DraftBlock[], block: ProgramBlock): DraftBlock[] {
  const precedesCoolDown = isCoolDown(blocks.at(-1)) && !isCoolDown(block);
  const index = precedesCoolDown ? blocks.length - 1 : blocks.length;
  return [...blocks.slice(0, index), createDraftBlock(block), ...blocks.slice(index)];
}

/** A block that is left without segments is removed. */
export function updateBlock(blocks: readonly DraftBlock[], updatedBlock: DraftBlock): DraftBlock[] {
  return blocks
    .map((block) => (block.key === updatedBlock.key ? updatedBlock : block))
    .filter(({ segments }) => segments.length > 0);
}

export function addSegment(block: DraftBlock, segment: Segment): DraftBlock {
  return { ...block, segments: [...block.segments, { ...segment, key: createKey() }] };
}

export function replaceSegment(block: DraftBlock, key: string, replacement: Segment): DraftBlock {
  const segments = block.segments.map((segment) =>
    segment.key === key ? { ...replacement, key } : segment,
  );
  return { ...block, segments };
}

export function removeSegment(block: DraftBlock, key: string): DraftBlock {
  return { ...block, segments: block.segments.filter((segment) => segment.key !== key) };
}

function isCoolDown(block: ProgramBlock | undefined): boolean {
  return block?.segments.every(({ role }) => role === 'coolDown') ?? false;
}
