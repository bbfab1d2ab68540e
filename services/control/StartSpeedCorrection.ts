import { exceedsStartSpeed } from '../../domain/control/beltRules';
import { isSteady, type SettingReport } from '../../domain/control/settingState';
import { getElapsedMs } from '../../utils/clock';
import type { TargetQueue } from './TargetQueue';
import type { ControlContext } from './types';

/** Some treadmills discard a speed in the 4 s after their start, so the command is repeated. */
const CORRECTION_TIMEOUT_MS = 6000;

type StartSpeedCorrectionOptions = Pick<ControlContext, 'monitor'> & { queue: TargetQueue };

/** Slows a belt to its minimum when "Start belt" makes it resume at its speed before a pause. */
export class StartSpeedCorrection {
  private isActive = false;
  private movedAtMs?: number;

  constructor(private readonly options: StartSpeedCorrectionOptions) {
    options.monitor.beltSpeedReports.subscribe((report) => this.handleSpeed(report));
    options.monitor.interruptions.subscribe(() => this.endCorrection());
  }

  beginCorrection(): void {
    this.isActive = true;
    this.movedAtMs = undefined;
  }

  endCorrection(): void {
    this.isActive = false;
  }

  private handleSpeed(report: SettingReport): void {
    if (!this.isActive || report.value === 0) return;
    const { monitor, queue } = this.options;
    const minSpeedKmh = monitor.getRange('speedKmh')?.min ?? Infinity;
    this.movedAtMs ??= report.receivedAtMs;
    const hasTimedOut = getElapsedMs(this.movedAtMs, report.receivedAtMs) > CORRECTION_TIMEOUT_MS;

    if (hasTimedOut || report.lastChange.direction < 0) {
      this.endCorrection();
    } else if (exceedsStartSpeed(report.value, minSpeedKmh)) {
      queue.enqueueRequest({ setting: 'speedKmh', value: minSpeedKmh, source: 'beltStart' });
    } else if (isSteady(report)) {
      this.endCorrection();
    }
  }
}
