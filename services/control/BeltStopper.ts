import { hasControllableBelt } from '../../domain/control/availability';
import {
  getSteadyDurationMs,
  NOISE_TOLERANCE,
  type SettingReport,
} from '../../domain/control/settingState';
import { getElapsedMs } from '../../utils/clock';
import { START_TIMEOUT_MS } from './BeltStarter';
import type { ControlContext } from './types';

/** A belt that keeps its speed for this long has ignored a stop, whatever it answered. */
const DECELERATION_TIMEOUT_MS = 5000;

/** Sends the stop command past the queue, and reports a stop that the machine does not confirm. */
export class BeltStopper {
  private stopSentAtMs?: number;
  private hasIgnoredConfirmedStop = false;
  /** A console that is counting down to a start can refuse a stop, and then move the belt. */
  private stopDuringStartAtMs?: number;

  constructor(private readonly context: ControlContext) {
    const { monitor } = context;
    monitor.beltSpeedReports.subscribe((report) => {
      this.repeatStopAfterLateStart(report);
      this.checkDeceleration(report);
    });
    monitor.updates.subscribe(() => {
      if (monitor.beltPhase !== 'stopping') this.endStop();
      if (monitor.beltPhase === 'starting') this.stopDuringStartAtMs = undefined;
    });
  }

  async stopBelt(): Promise<void> {
    const { clock, monitor, recorder, sendCommand } = this.context;
    if (!hasControllableBelt(monitor.machine)) return;
    const speed = monitor.settings.speedKmh;
    // A belt that is already slowing to a lower target has to fall below that target.
    const speedBeforeKmh = Math.min(speed.report?.value ?? 0, speed.expectedValue ?? 0);
    const wasStarting = monitor.beltPhase === 'starting';

    const pendingResult = sendCommand({ type: 'stop' });
    this.stopSentAtMs = clock.getTimeMs();
    monitor.recordStop();
    if (wasStarting) this.stopDuringStartAtMs = clock.getTimeMs();
    recorder.pauseSession('machine');

    const result = await pendingResult;
    if (result === 'accepted') this.stopDuringStartAtMs = undefined;
    const canStillStart = wasStarting && result !== 'accepted';
    if (monitor.beltPhase === 'stationary' && !canStillStart) return;
    const isSlowing = (speed.report?.value ?? Infinity) < speedBeforeKmh - NOISE_TOLERANCE;
    const isAnswered = result === 'accepted' || monitor.isStopConfirmed;
    if (isSlowing || (isAnswered && !this.hasIgnoredConfirmedStop)) monitor.confirmStop();
    else this.reportUnconfirmedStop();
  }

  private repeatStopAfterLateStart({ receivedAtMs }: SettingReport): void {
    const { stopDuringStartAtMs } = this;
    if (stopDuringStartAtMs === undefined || this.context.monitor.beltPhase !== 'running') return;
    this.stopDuringStartAtMs = undefined;
    if (getElapsedMs(stopDuringStartAtMs, receivedAtMs) <= START_TIMEOUT_MS) void this.stopBelt();
  }

  private checkDeceleration(report: SettingReport): void {
    if (this.stopSentAtMs === undefined || this.context.store.getState().isStopUnconfirmed) return;
    const isOverdue =
      getElapsedMs(this.stopSentAtMs, report.receivedAtMs) >= DECELERATION_TIMEOUT_MS;
    if (isOverdue && getSteadyDurationMs(report) >= DECELERATION_TIMEOUT_MS) {
      this.hasIgnoredConfirmedStop = true;
      this.reportUnconfirmedStop();
    }
  }

  private reportUnconfirmedStop(): void {
    this.context.store.setState({ isStopUnconfirmed: true });
    this.context.alerts.emit('stopUnconfirmed');
  }

  private endStop(): void {
    const { store } = this.context;
    this.stopSentAtMs = undefined;
    this.hasIgnoredConfirmedStop = false;
    if (store.getState().isStopUnconfirmed) store.setState({ isStopUnconfirmed: false });
  }
}
