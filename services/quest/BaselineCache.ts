import {
  calculateBaselines,
  getStoredBaselines,
  insertBaselines,
} from '../../database/baselineRepository';
import { MACHINE_KINDS, type MachineKind } from '../../domain/machine';
import { getDefaultBaselines, type Baselines } from '../../domain/quest/baselines';
import type { Session } from '../../domain/session/types';
import type { Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';

export type BaselineCacheOptions = Pick<AccountContext, 'clock' | 'database' | 'sessionChanges'>;

/** Stores the baselines after each change to the recorded sessions, so that a start reads no samples. */
export class BaselineCache {
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly options: BaselineCacheOptions) {
    this.unsubscribe = options.sessionChanges.subscribe((change) => {
      if (change.type !== 'reloaded' && change.session.source === 'imported') return;
      const machineKinds =
        change.type === 'reloaded' ? MACHINE_KINDS : [change.session.machineKind];
      // A failed write loses nothing, because `loadBaselines` calculates what is not stored.
      this.storeMissingBaselines(machineKinds).catch(() => undefined);
    });
  }

  /** Resolves to the baselines from the start of `session`, or to the defaults if the read fails. */
  async loadBaselines(
    { id, machineKind, profileMaxHr }: Session,
    isContinued: boolean,
  ): Promise<Baselines> {
    const baselines = await this.options.database
      .runExclusive(async (executor) => {
        // A continued session has been saved once, so the stored values include its own samples.
        const storedBaselines = isContinued
          ? undefined
          : await getStoredBaselines(executor, machineKind);
        return storedBaselines ?? calculateBaselines(executor, machineKind, id);
      })
      .catch(() => undefined);
    return { ...getDefaultBaselines(machineKind, profileMaxHr), ...baselines };
  }

  dispose(): void {
    this.unsubscribe();
  }

  private async storeMissingBaselines(machineKinds: readonly MachineKind[]): Promise<void> {
    const { clock, database } = this.options;
    for (const machineKind of machineKinds) {
      await database.runTransaction(async (executor) => {
        if (await getStoredBaselines(executor, machineKind)) return;
        const baselines = await calculateBaselines(executor, machineKind);
        await insertBaselines(executor, machineKind, baselines, clock.getTimeMs());
      });
    }
  }
}
