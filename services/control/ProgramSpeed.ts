import { getAutomaticRestriction } from '../../domain/control/availability';
import { floorToRange } from '../../domain/control/valueRange';
import type { TargetQueue } from './TargetQueue';
import type { ControlContext, ManualChange } from './types';

type ProgramSpeedOptions = ControlContext & { queue: TargetQueue };

/** Implements "Let the program set speed". */
export class ProgramSpeed {
  private pendingSpeedKmh?: number;

  constructor(private readonly options: ProgramSpeedOptions) {
    const { monitor } = options;
    monitor.beltSpeedReports.subscribe(() => this.sendPendingSpeed());
    // This includes a link loss, during which a stop would go unnoticed.
    monitor.interruptions.subscribe(() => this.setEnabled(false));
  }

  setEnabled(isEnabled: boolean): void {
    const { monitor, queue, store } = this.options;
    const { machine } = monitor;
    const isAllowed = machine !== undefined && !getAutomaticRestriction(machine, 'speedKmh');
    if (!isEnabled) {
      this.dropPendingSpeed();
      queue.dropRequests('speedKmh');
    }
    store.setState({ isProgramSpeedEnabled: isEnabled && isAllowed });
  }

  /** The speed is sent directly after the next packet that shows a running belt. */
  requestSpeed(speedKmh: number): void {
    this.pendingSpeedKmh = speedKmh;
  }

  dropPendingSpeed(): void {
    this.pendingSpeedKmh = undefined;
  }

  applyManualChange({ value, isDecrease }: ManualChange): void {
    this.dropPendingSpeed();
    if (isDecrease) this.options.store.setState({ programSpeedCapKmh: value });
  }

  private sendPendingSpeed(): void {
    const { monitor, preferences, queue, store } = this.options;
    if (this.pendingSpeedKmh === undefined) return;
    const range = monitor.getRange('speedKmh');
    if (range === undefined || !queue.canSendTarget('speedKmh', 'automatic')) return;

    const { speedLimitKmh } = preferences.getState();
    const { programSpeedCapKmh = Infinity } = store.getState();
    const speedKmh = Math.min(this.pendingSpeedKmh, programSpeedCapKmh);
    this.dropPendingSpeed();
    store.setState({ speedLimitCause: speedKmh > speedLimitKmh ? 'program' : undefined });
    const value = floorToRange(Math.min(speedKmh, speedLimitKmh), range);
    if (value === queue.getRequestedValue('speedKmh')) return;
    queue.enqueueRequest({ setting: 'speedKmh', value, source: 'automatic' });
  }
}
