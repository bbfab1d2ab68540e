import { createStore } from 'zustand/vanilla';

import { getSettingRanges } from '../../domain/control/availability';
import {
  ADJUSTMENT_INTERVAL_S,
  calculateNextLoad,
  type HoldableZone,
  type LoadSetting,
  selectLoadSetting,
} from '../../domain/control/zoneHold';
import { listHeartRateZones } from '../../domain/heartRateZones';
import type { Unsubscribe } from '../../utils/Emitter';
import type { ConnectionManager } from '../devices/types';
import type { LiveSession, SessionRecorder } from '../session/types';
import type { MachineController } from './MachineController';

interface ZoneHoldOptions {
  connectionManager: Pick<ConnectionManager, 'store'>;
  recorder: Pick<SessionRecorder, 'store'>;
  machineController: MachineController;
}

/** Implements "Hold my zone". The session's samples drive it, so it needs no timer. */
export class ZoneHold {
  readonly store = createStore<{ zone?: HoldableZone }>(() => ({}));
  /** The session's `durationS` at the last change of the load, or decision to keep it. */
  private adjustedAtS = 0;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly options: ZoneHoldOptions) {
    this.subscriptions = [
      options.recorder.store.subscribe(({ live }) => {
        if (live === undefined) this.setZone(undefined);
        else this.adjustLoad(live);
      }),
      options.machineController.manualChanges.subscribe(({ setting }) => {
        if (setting === this.getLoadSetting()) this.restartInterval();
      }),
    ];
  }

  /** `undefined` turns it off, which leaves the load as it is. */
  setZone(zone: HoldableZone | undefined): void {
    this.restartInterval();
    this.store.setState({ zone });
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private adjustLoad({ session, recentSamples }: LiveSession): void {
    const { connectionManager, machineController } = this.options;
    const heldZone = this.store.getState().zone;
    const isDue = session.durationS - this.adjustedAtS >= ADJUSTMENT_INTERVAL_S;
    if (heldZone === undefined || !isDue) return;
    this.restartInterval();

    const { machine } = connectionManager.store.getState();
    const setting = this.getLoadSetting();
    const range = machine && setting && getSettingRanges(machine)[setting];
    const zone = listHeartRateZones(session.profileMaxHr)[heldZone - 1];
    if (!setting || !range || !zone) return;

    const value = machineController.getCurrentValue(setting, range);
    const samples = recentSamples.slice(-ADJUSTMENT_INTERVAL_S);
    const nextValue = calculateNextLoad({ setting, value, range, zone, samples });
    if (nextValue !== undefined) machineController.requestAutomaticTarget(setting, nextValue);
  }

  private getLoadSetting(): LoadSetting | undefined {
    const { machine } = this.options.connectionManager.store.getState();
    return machine && selectLoadSetting(machine);
  }

  private restartInterval(): void {
    this.adjustedAtS = this.options.recorder.store.getState().live?.session.durationS ?? 0;
  }
}
