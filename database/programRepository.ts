import { programSchema } from '../domain/programs/programSchema';
import type { Program } from '../domain/programs/types';
import { parseJson } from '../utils/parseJson';
import type { SqlExecutor, SqlValue } from './Database';

interface ProgramRow {
  id: string;
  name: string;
  machine_kinds: string;
  blocks: string;
}

/** A new program comes first in the list, and an existing one keeps its index. */
export async function upsertProgram(
  executor: SqlExecutor,
  { id, name, machineKinds, blocks }: Program,
  updatedAtMs: number,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO program (id, name, machine_kinds, blocks, updated_at_ms, sort_index)
     VALUES (?, ?, ?, ?, ?, (SELECT COALESCE(MIN(sort_index), 0) - 1 FROM program))
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name,
       machine_kinds = excluded.machine_kinds,
       blocks = excluded.blocks,
       updated_at_ms = excluded.updated_at_ms`,
    [id, name, JSON.stringify(machineKinds), JSON.stringify(blocks), updatedAtMs],
  );
}

export async function deleteProgram(executor: SqlExecutor, programId: string): Promise<void> {
  await executor.runStatement('DELETE FROM program WHERE id = ?', [programId]);
}

export function listPrograms(executor: SqlExecutor): Promise<Program[]> {
  return selectPrograms(executor, 'ORDER BY sort_index, id');
}

export async function getProgram(
  executor: SqlExecutor,
  programId: string,
): Promise<Program | undefined> {
  const [program] = await selectPrograms(executor, 'WHERE id = ?', [programId]);
  return program;
}

export async function updateProgramOrder(
  executor: SqlExecutor,
  programIds: readonly string[],
): Promise<void> {
  await executor.runStatement(
    `UPDATE program SET sort_index = entry.key
     FROM json_each(?) AS entry WHERE program.id = entry.value`,
    [JSON.stringify(programIds)],
  );
}

/** Leaves out an invalid row, such as one from an edited backup, so that it drives no machine. */
async function selectPrograms(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Program[]> {
  const rows = await executor.getRows<ProgramRow>(
    `SELECT id, name, machine_kinds, blocks FROM program ${clauses}`,
    parameters,
  );
  return rows.flatMap((row) => {
    const { data: definition } = programSchema.safeParse({
      name: row.name,
      machineKinds: parseJson(row.machine_kinds),
      blocks: parseJson(row.blocks),
    });
    return definition ? { id: row.id, ...definition } : [];
  });
}
