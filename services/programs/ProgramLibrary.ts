import {
  deleteProgram,
  getProgram,
  listPrograms,
  updateProgramOrder,
  upsertProgram,
} from '../../database/programRepository';
import type { MachineKind } from '../../domain/machine';
import {
  BUILT_IN_PROGRAMS,
  findBuiltInProgram,
  type BuiltInProgram,
} from '../../domain/programs/builtInPrograms';
import { ProgramFileError } from '../../domain/programs/ProgramFileError';
import { programSchema, type ProgramDefinition } from '../../domain/programs/programSchema';
import { getProgramDurationS } from '../../domain/programs/programTotals';
import type { TemplateId } from '../../domain/programs/templates';
import type { Program } from '../../domain/programs/types';
import { readZwo, validateZwoSize } from '../../formats/zwo/readZwo';
import { Emitter } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { ShowConfirmation } from '../feedback';
import type { FileExchange, PickedFile } from '../files';

export interface LibraryProgram extends Program {
  /** Absent for the user's own programs. */
  templateId?: TemplateId;
}

interface ProgramImportResult {
  importedCount: number;
  rejectedFiles: { fileName: string; error: ProgramFileError }[];
}

type ProgramLibraryOptions = Pick<
  AccountContext,
  'clock' | 'createId' | 'database' | 'getFormatter' | 'translate'
> & { fileExchange: Pick<FileExchange, 'pickFiles'>; showConfirmation: ShowConfirmation };

/** Holds the built-in programs and the user's own. */
export class ProgramLibrary {
  readonly savedPrograms = new Emitter<Program>();

  constructor(private readonly options: ProgramLibraryOptions) {}

  listBuiltInPrograms(machineKind: MachineKind): LibraryProgram[] {
    return BUILT_IN_PROGRAMS.filter(({ machineKinds }) => machineKinds.includes(machineKind)).map(
      (program) => this.addTranslatedName(program),
    );
  }

  async listOwnPrograms(machineKind: MachineKind): Promise<Program[]> {
    const programs = await listPrograms(this.options.database);
    return programs.filter(({ machineKinds }) => machineKinds.includes(machineKind));
  }

  async getProgram(programId: string): Promise<LibraryProgram | undefined> {
    const builtInProgram = findBuiltInProgram(programId);
    return builtInProgram
      ? this.addTranslatedName(builtInProgram)
      : getProgram(this.options.database, programId);
  }

  /** Adds a program, or replaces the one with `programId`. Rejects if `definition` is invalid. */
  async saveProgram(
    definition: ProgramDefinition,
    programId = this.options.createId(),
  ): Promise<Program> {
    const { clock, database } = this.options;
    const program = { id: programId, ...programSchema.parse(definition) };
    await upsertProgram(database, program, clock.getTimeMs());
    this.savedPrograms.emit(program);
    return program;
  }

  deleteProgram(programId: string): Promise<void> {
    return deleteProgram(this.options.database, programId);
  }

  /** `programIds` can be a filtered list. Every other program keeps its index. */
  reorderPrograms(programIds: readonly string[]): Promise<void> {
    return this.options.database.runTransaction(async (executor) => {
      const remainingIds = [...programIds];
      const orderedIds = (await listPrograms(executor)).map(({ id }) =>
        programIds.includes(id) ? (remainingIds.shift() ?? id) : id,
      );
      await updateProgramOrder(executor, orderedIds);
    });
  }

  /** Lets the user pick ZWO files, and saves each one that can become a program. */
  async importPrograms(): Promise<ProgramImportResult> {
    const files = await this.options.fileExchange.pickFiles({ allowsMultiple: true });
    const rejectedFiles: ProgramImportResult['rejectedFiles'] = [];
    try {
      for (const file of files) {
        await this.importFile(file).catch((error: unknown) => {
          if (!(error instanceof ProgramFileError)) throw error;
          rejectedFiles.push({ fileName: file.name, error });
        });
      }
    } finally {
      await Promise.all(files.map((file) => file.deleteCopy()));
    }
    return { importedCount: files.length - rejectedFiles.length, rejectedFiles };
  }

  private async importFile(file: PickedFile): Promise<void> {
    validateZwoSize(file.sizeBytes);
    const { isDurationUnitAssumed, ...definition } = readZwo(await file.readBytes(), file.name);
    if (isDurationUnitAssumed && !(await this.confirmTimeBased(definition))) {
      throw new ProgramFileError('distanceBased');
    }
    await this.saveProgram(definition);
  }

  /** Shows the sum of the file's durations both as seconds and as metres. */
  private confirmTimeBased(definition: ProgramDefinition): Promise<boolean> {
    const { getFormatter, showConfirmation, translate } = this.options;
    const total = getProgramDurationS(definition);
    return showConfirmation({
      title: translate('programs.import.unit.title'),
      message: translate('programs.import.unit.message', {
        name: definition.name,
        duration: getFormatter().formatHoursAndMinutes(total),
        distance: getFormatter().formatDistance(total).text,
      }),
      confirmLabel: translate('programs.import.unit.time'),
      cancelLabel: translate('programs.import.unit.distance'),
    });
  }

  private addTranslatedName(program: BuiltInProgram): LibraryProgram {
    return {
      ...program,
      name: this.options.translate(`programs.templates.${program.templateId}.name`),
    };
  }
}
