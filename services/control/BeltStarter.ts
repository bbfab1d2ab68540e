import { hasControllableBelt } from '../../domain/control/availability';
import type { CommandResult } from '../../domain/machine';
import { type CancelTimer, getElapsedMs } from '../../utils/clock';
import { Emitter } from '../../utils/Emitter';
import { StartCountdown } from './StartCountdown';
import type { StartSpeedCorrection } from './StartSpeedCorrection';
import type { TargetQueue } from './TargetQueue';
import type { ControlContext } from './types';

/** A console can count down for seconds before it moves the belt, and never answer the command. */
export const START_TIMEOUT_MS = 10_000;
/** "Start belt" replaces "Stop belt" and Cancel on screen, so a repeated tap can land on it. */
const REPEATED_TAP_INTERVAL_MS = 600;

type BeltStarterOptions = ControlContext & { queue: TargetQueue; correction: StartSpeedCorrection };

/** Runs "Start belt". Nothing else sends the start command to a treadmill. */
export class BeltStarter {
  /** A start that ended without moving the belt. */
  readonly failures = new Emitter<'cancelled' | 'rejected'>();
  private readonly countdown: StartCountdown;
  private stage: 'idle' | 'countdown' | 'commandSent' = 'idle';
  private lastStopTapAtMs = -Infinity;
  private cancelStartTimer?: CancelTimer;

  constructor(private readonly options: BeltStarterOptions) {
    const { monitor } = options;
    this.countdown = new StartCountdown(options);
    monitor.beltSpeedReports.subscribe(({ value }) => {
      if (value > 0) this.handleMovement();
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

  /** Returns whether the countdown began. A calibration measures the uncorrected start speed. */
  startCountdown(purpose: 'workout' | 'calibration'): boolean {
    const { clock, correction, monitor, preferences, queue, store } = this.options;
    if (getElapsedMs(this.lastStopTapAtMs, clock.getTimeMs()) < REPEATED_TAP_INTERVAL_MS) {
      this.recordStopTap();
      return false;
    }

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
      if (!isOnTime) {
        this.cancelCountdown();
        return;
      }
      if (purpose === 'workout') correction.beginCorrection();
      void this.sendStart();
    });
    return true;
  }

  cancelCountdown(): void {
    if (this.stage !== 'countdown') return;
    this.stage = 'idle';
    this.recordStopTap();
    this.countdown.cancelCountdown();
    this.failures.emit('cancelled');
  }

  recordStopTap(): void {
    this.lastStopTapAtMs = this.options.clock.getTimeMs();
  }

  private async sendStart(): Promise<void> {
    const { clock, monitor, sendCommand } = this.options;
    this.stage = 'commandSent';
    this.cancelStartTimer = clock.setTimeout(() => this.handleTimeout(), START_TIMEOUT_MS);
    monitor.recordStart();
    this.handleResult(await sendCommand({ type: 'start' }));
  }

  private handleResult(result: CommandResult): void {
    if (this.stage !== 'commandSent') return;
    if (result === 'accepted') this.options.recorder.resumeSession();
    if (result === 'rejected') this.failStart();
  }

  private handleMovement(): void {
    if (this.stage !== 'commandSent') return;
    this.endStart();
    this.options.recorder.resumeSession();
  }

  private handleTimeout(): void {
    const hasSpeedData = this.options.monitor.settings.speedKmh.report !== undefined;
    // Without data the belt can be moving, so "Stop belt" has to stay available.
    if (hasSpeedData) this.failStart();
    else this.endStart();
  }

  private failStart(): void {
    this.endStart();
    this.options.correction.endCorrection();
    this.options.monitor.recordFailedStart();
    this.options.alerts.emit('commandRejected');
    this.failures.emit('rejected');
  }

  private endStart(): void {
    this.stage = 'idle';
    this.cancelStartTimer?.();
  }
}
