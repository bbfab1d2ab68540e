import {
  applyReportedTarget,
  createSpeedWatch,
  didInclineMultiplySpeed,
  type InclineWatch,
  isOverspeed,
  isWatchActive,
  type OverspeedCause,
  type SpeedWatch,
} from '../../domain/control/overspeed';
import type { MachineSetting } from '../../domain/machine';
import { Emitter } from '../../utils/Emitter';
import type { ControlContext } from './types';

/** Detects a belt that one of the app's commands has made faster than it asked for. */
export class OverspeedGuard {
  readonly detections = new Emitter<OverspeedCause>();
  private inclineWatch?: InclineWatch;
  private speedWatch?: SpeedWatch;

  constructor(private readonly context: Pick<ControlContext, 'clock' | 'monitor'>) {
    const { monitor } = context;
    monitor.speedTargets.subscribe((targetKmh) => this.checkTarget(targetKmh));
    monitor.beltSpeedReports.subscribe(({ value }) => this.checkSpeed(value));
    monitor.interruptions.subscribe(() => this.clearWatches());
  }

  /** A further step would start from the misread target, and be multiplied again. */
  get isSpeedMisread(): boolean {
    const watch = this.speedWatch;
    return watch?.isMisread === true && isWatchActive(watch, this.context.clock.getTimeMs());
  }

  /** Returns a function that ends the watch, for a command that the machine rejects. */
  watchCommand(setting: MachineSetting, value: number): (() => void) | undefined {
    if (setting === 'speedKmh') return this.watchSpeedCommand(value);
    const { machine, hasBelt } = this.context.monitor;
    const isUncalibratedBelt = hasBelt && machine?.device.calibrationState !== 'calibrated';
    return setting === 'inclinePct' && isUncalibratedBelt ? this.watchInclineCommand() : undefined;
  }

  private watchSpeedCommand(targetKmh: number): () => void {
    const previousWatch = this.speedWatch;
    const watch = createSpeedWatch(previousWatch, {
      targetKmh,
      speedBeforeKmh: Math.max(...this.listCurrentSpeedsKmh()),
      sentAtMs: this.context.clock.getTimeMs(),
    });
    this.speedWatch = watch;
    return () => {
      this.speedWatch = this.speedWatch === watch ? previousWatch : undefined;
    };
  }

  private watchInclineCommand(): () => void {
    const previousWatch = this.inclineWatch;
    const sentAtMs = this.context.clock.getTimeMs();
    this.inclineWatch = { sentAtMs, speedsKmh: this.listCurrentSpeedsKmh() };
    return () => {
      this.inclineWatch &&= previousWatch;
    };
  }

  private listCurrentSpeedsKmh(): number[] {
    const { report, expectedValue = 0 } = this.context.monitor.settings.speedKmh;
    return [report?.value ?? 0, expectedValue];
  }

  private checkTarget(targetKmh: number): void {
    const timeMs = this.context.clock.getTimeMs();
    this.speedWatch &&= applyReportedTarget(this.speedWatch, targetKmh, timeMs);
    if (this.inclineWatch && didInclineMultiplySpeed(this.inclineWatch, targetKmh, timeMs)) {
      this.detections.emit('inclineCommand');
    }
  }

  private checkSpeed(speedKmh: number): void {
    if (this.speedWatch && isOverspeed(this.speedWatch, speedKmh, this.context.clock.getTimeMs())) {
      this.detections.emit('speedCommand');
    }
  }

  private clearWatches(): void {
    this.inclineWatch = undefined;
    this.speedWatch = undefined;
  }
}
