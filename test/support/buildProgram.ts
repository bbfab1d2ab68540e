import type { ProgramDefinition } from '../../domain/programs/programSchema';
import type { Segment } from '../../domain/programs/types';

interface ProgramOverrides extends Partial<ProgramDefinition> {
  /** Each becomes a block that runs once. */
  segments?: readonly Segment[];
}

export function buildProgram({
  segments = [{ role: 'work', durationS: 600, powerW: 150 }],
  ...overrides
}: ProgramOverrides = {}): ProgramDefinition {
  const blocks = segments.map((segment) => ({ repeatCount: 1, segments: [segment] }));
  return { name: 'Tempo', machineKinds: ['bike'], blocks, ...overrides };
}

/** `header` is the markup before `<workout>`. */
export function buildZwo(steps: string, header = ''): Uint8Array {
  return new TextEncoder().encode(
    `<workout_file>${header}<workout>${steps}</workout></workout_file>`,
  );
}
