import type { MachineKind } from '../machine';
import { restrictBlocks } from './machineTargets';
import { getProgramDurationS } from './programTotals';
import { TEMPLATES, type TemplateId } from './templates';
import type { Program } from './types';

/** It has no name, because the name follows the language. */
export interface BuiltInProgram extends Omit<Program, 'name'> {
  templateId: TemplateId;
  durationMin: number;
}

/** One program for each template, length and machine kind. Sessions store the ids. */
export const BUILT_IN_PROGRAMS: readonly BuiltInProgram[] = TEMPLATES.flatMap(
  ({ id: templateId, machineKinds, lengths }) =>
    lengths.flatMap((blocks) => {
      const durationMin = getProgramDurationS({ blocks }) / 60;
      return machineKinds.map((kind) => ({
        id: `${templateId}-${durationMin}-${kind}`,
        templateId,
        durationMin,
        machineKinds: [kind],
        blocks: restrictBlocks(blocks, [kind]),
      }));
    }),
);

export function findBuiltInProgram(programId: string): BuiltInProgram | undefined {
  return BUILT_IN_PROGRAMS.find(({ id }) => id === programId);
}

/** Returns the id of the built-in program with the same template and length for `machineKind`. */
export function findEquivalentProgramId(
  programId: string,
  machineKind: MachineKind,
): string | undefined {
  const program = findBuiltInProgram(programId);
  return BUILT_IN_PROGRAMS.find(
    ({ templateId, durationMin, machineKinds }) =>
      templateId === program?.templateId &&
      durationMin === program.durationMin &&
      machineKinds.includes(machineKind),
  )?.id;
}
