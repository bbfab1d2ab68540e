import { hasControllableBelt } from '../../domain/control/availability';
import {
  getSteadyDurationMs,
  NOISE_TOLERANCE,
  type SettingReport,
} from '../../domain/control/settingState';
import type { CommandResult } from '../../domain/machine';
import type { CancelTimer } from '../../utils/clock';
import { Emitter } from '../../utils/Emitter';
import { StartCountdown } from './StartCountdown';
import type { TargetQueue } from './TargetQueue';
import type { ControlContext } from './types';

/** A console can count down for seconds before it moves the belt, and never answer the command. */
const START_TIMEOUT_MS = 10_000;
/** A speed that is constant for this long ends the acceleration after a start. */
const STEADY_DURATION_MS = 700;

type BeltStarterOptions = ControlContext & { queue: TargetQueue };

/** Runs "Start belt". Nothing else sends the start command to a treadmill. */
export class BeltStarter {
  /** A start that ended without moving the belt. */
  readonly failures = new Emitter<'cancelled' | 'rejected'>();
  private readonly countdown: StartCountdown;
  private stage: 'idle' | 'countdown' | 'commandSent' | 'accelerating' = 'idle';
  private cancelStartTimer?: CancelTimer;

  constructor(private readonly options: BeltStarterOptions) {
    const { monitor } = options;
    this.countdown = new StartCountdown(options);
    monitor.beltSpeedReports.subscribe((report) => this.handleSpeed(report));
    monitor.consoleChanges.subscribe(({ setting }) => {
      if (setting === 'speedKmh') this.endStart();
    });
    monitor.interruptions.subscribe(() => {
      this.cancelCountdown();
      this.endStart();
    });
    monitor.updates.subscribe(() => {
      // On some treadmills, a start command stops a belt that already runs.
      if (monitor.beltPhase !== 'stationary') this.cancelCountdown();
    });
  }

  /** Returns whether the countdown began. */
  startCountdown(): boolean {
    const { monitor, preferences, queue, store } = this.options;
    const { machine, beltPhase } = monitor;
    const canStart = hasControllableBelt(machine) && machine?.status === 'connected';
    if (!canStart || beltPhase !== 'stationary' || this.stage !== 'idle') return false;

    const minSpeedKmh = monitor.getRange('speedKmh')?.min ?? 0;
    const isSpeedLimited = minSpeedKmh > preferences.getState().speedLimitKmh;
    store.setState({ speedLimitCause: isSpeedLimited ? 'beltStart' : undefined });
    if (isSpeedLimited) return false;

    // The start command would wait behind an unanswered target, and move the belt late.
    queue.dropRequests();
    this.stage = 'countdown';
    this.countdown.startCountdown((isOnTime) => {
      if (isOnTime) void this.sendStart();
      else this.cancelCountdown();
    });
    return true;
  }

  cancelCountdown(): void {
    if (this.stage !== 'countdown') return;
    this.stage = 'idle';
    this.countdown.cancelCountdown();
    this.failures.emit('cancelled');
  }

  private async sendStart(): Promise<void> {
    const { clock, monitor, sendCommand } = this.options;
    this.stage = 'commandSent';
    this.cancelStartTimer = clock.setTimeout(() => this.failStart(), START_TIMEOUT_MS);
    monitor.recordStart();
    this.handleResult(await sendCommand({ type: 'start' }));
  }

  private handleResult(result: CommandResult): void {
    if (this.stage !== 'commandSent') return;
    if (result === 'accepted') this.options.recorder.resumeSession();
    if (result === 'rejected') this.failStart();
  }

  /** Some treadmills resume at their speed before a pause, which is corrected to the minimum. */
  private handleSpeed(report: SettingReport): void {
    const { monitor, recorder, queue } = this.options;
    if (this.stage === 'commandSent' && report.value > 0) {
      this.stage = 'accelerating';
      this.cancelStartTimer?.();
      recorder.resumeSession();
    }
    if (this.stage !== 'accelerating') return;

    const minSpeedKmh = monitor.getRange('speedKmh')?.min ?? Infinity;
    if (getSteadyDurationMs(report) >= STEADY_DURATION_MS) {
      this.endStart();
    } else if (report.value > minSpeedKmh + NOISE_TOLERANCE && monitor.isBeltAccelerating) {
      this.endStart();
      queue.enqueueRequest({ setting: 'speedKmh', value: minSpeedKmh, source: 'beltStart' });
    }
  }

  private failStart(): void {
    this.endStart();
    this.options.monitor.recordFailedStart();
    this.options.alerts.emit('commandRejected');
    this.failures.emit('rejected');
  }

  private endStart(): void {
    this.stage = 'idle';
    this.cancelStartTimer?.();
  }
}
