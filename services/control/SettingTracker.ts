import {
  applyReportedValue,
  type SettingReport,
  type SettingState,
} from '../../domain/control/settingState';
import type { MachineSetting } from '../../domain/machine';
import { type Clock, getElapsedMs } from '../../utils/clock';

/** How long after a command its status can arrive. */
const STATUS_TIMEOUT_MS = 3000;
/** Below one step of a console's speed keys, and above the rounding of a speed to 0.01 mph. */
const SPEED_TOLERANCE_KMH = 0.09;

/**
 * Combines the data, the status and the app's own commands for one setting. Power is an exception:
 * its data is a measurement, which varies around the target and never replaces it.
 */
export class SettingTracker {
  /** The last target that the machine accepted or reported. */
  confirmedValue?: number;
  private state: SettingState = {};
  private sentTargets: { value: number; setAtMs: number }[] = [];

  constructor(
    private readonly setting: MachineSetting,
    private readonly clock: Clock,
  ) {}

  get report(): SettingReport | undefined {
    return this.state.report;
  }

  /** The value at which the setting will settle. */
  get expectedValue(): number | undefined {
    const { report, target } = this.state;
    const reportedValue = this.setting === 'powerW' ? undefined : report?.value;
    return target?.value ?? reportedValue ?? this.confirmedValue;
  }

  applyReading(value: number): SettingReport {
    const { report, target } = applyReportedValue(this.state, value, this.clock.getTimeMs());
    this.state = { report, target: this.setting === 'powerW' ? this.state.target : target };
    return report;
  }

  applyStatus(value: number): void {
    this.state = { ...this.state, target: { value, setAtMs: this.clock.getTimeMs() } };
    this.confirmedValue = value;
  }

  /** Returns a function that restores the previous target, for a command that is refused. */
  applyCommand(value: number): () => void {
    const previousTarget = this.state.target;
    const target = { value, setAtMs: this.clock.getTimeMs() };
    this.state = { ...this.state, target };
    this.sentTargets = [...this.listRecentCommands(), target];
    return () => {
      if (this.state.target === target) this.state = { ...this.state, target: previousTarget };
    };
  }

  /** Only a speed is compared, because machines report a resistance target in various scales. */
  isStatusOfOwnCommand(value: number): boolean {
    return this.listRecentCommands().some(
      (target) =>
        this.setting !== 'speedKmh' || Math.abs(target.value - value) <= SPEED_TOLERANCE_KMH,
    );
  }

  /** Discards the data and the target, and keeps `confirmedValue`. */
  invalidateState(): void {
    this.state = {};
  }

  clearTarget(): void {
    this.state = { report: this.state.report };
    this.confirmedValue = undefined;
  }

  resetTracker(): void {
    this.invalidateState();
    this.clearTarget();
  }

  private listRecentCommands(): typeof this.sentTargets {
    const timeMs = this.clock.getTimeMs();
    return this.sentTargets.filter(
      ({ setAtMs }) => getElapsedMs(setAtMs, timeMs) <= STATUS_TIMEOUT_MS,
    );
  }
}
