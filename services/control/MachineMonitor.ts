import { getSettingRanges, hasBelt } from '../../domain/control/availability';
import {
  type BeltPhase,
  getBeltPhaseAtSpeed,
  isSpeedReportRecent,
} from '../../domain/control/beltRules';
import { MACHINE_SETTINGS } from '../../domain/control/settings';
import { isSteady, type SettingReport } from '../../domain/control/settingState';
import type { MachineReading, MachineSetting, ValueRange } from '../../domain/machine';
import type { CancelTimer, Clock } from '../../utils/clock';
import { Emitter, type Unsubscribe } from '../../utils/Emitter';
import type { ConnectedMachine, ConnectionEvent, ConnectionManager } from '../devices/types';
import { SettingTracker } from './SettingTracker';
import type { ManualChange } from './types';

/** Some consoles stop notifying at rest, and never report a speed of 0. */
const SILENCE_TIMEOUT_MS = 5000;

interface MachineMonitorOptions {
  clock: Clock;
  connectionManager: Pick<ConnectionManager, 'store' | 'machineReadings' | 'machineEvents'>;
}

/** Tracks what is known about the connected machine. It sends no command. */
export class MachineMonitor {
  /** A stop of any origin, a link loss or another machine, which invalidates every pending action. */
  readonly interruptions = new Emitter();
  readonly beltSpeedReports = new Emitter<SettingReport>();
  /** Each speed target in the status, in km/h, whether the console or a command set it. */
  readonly speedTargets = new Emitter<number>();
  readonly consoleChanges = new Emitter<ManualChange>();
  readonly updates = new Emitter();
  readonly settings: Record<MachineSetting, SettingTracker>;
  private phase: BeltPhase = 'stationary';
  private hasStopConfirmation = false;
  private cancelSilenceTimer?: CancelTimer;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly options: MachineMonitorOptions) {
    const { clock, connectionManager } = options;
    this.settings = {
      speedKmh: new SettingTracker('speedKmh', clock),
      inclinePct: new SettingTracker('inclinePct', clock),
      resistance: new SettingTracker('resistance', clock),
      powerW: new SettingTracker('powerW', clock),
    };
    this.subscriptions = [
      connectionManager.machineReadings.subscribe((reading) => this.handleReading(reading)),
      connectionManager.machineEvents.subscribe((event) => this.handleEvent(event)),
      connectionManager.store.subscribe(({ machine }, previousState) =>
        this.handleMachineChange(machine, previousState.machine),
      ),
    ];
  }

  get machine(): ConnectedMachine | undefined {
    return this.options.connectionManager.store.getState().machine;
  }

  get hasBelt(): boolean {
    return this.machine !== undefined && hasBelt(this.machine);
  }

  get beltPhase(): BeltPhase {
    return this.phase;
  }

  /** True while the belt slows down after a stop that the machine reported or accepted. */
  get isStopConfirmed(): boolean {
    return this.hasStopConfirmation;
  }

  /** Some treadmills start on a speed command, also while they slow down after their stop key. */
  get canBeltAcceptSpeed(): boolean {
    return this.getRunningSpeedReport()?.isPredictable === true;
  }

  get isBeltRunningWithoutDeceleration(): boolean {
    const report = this.getRunningSpeedReport();
    return report !== undefined && report.lastChange.direction >= 0;
  }

  getRange(setting: MachineSetting): ValueRange | undefined {
    return this.machine && getSettingRanges(this.machine)[setting];
  }

  /** The speed and the target from before the start do not describe the new run. */
  recordStart(): void {
    this.settings.speedKmh.resetTracker();
    this.setPhase('starting');
  }

  recordFailedStart(): void {
    if (this.phase === 'starting') this.setPhase('stationary');
  }

  recordStop(): void {
    this.setPhase(this.phase === 'stationary' ? 'stationary' : 'stopping');
    this.interruptions.emit();
  }

  confirmStop(): void {
    this.hasStopConfirmation = this.phase === 'stopping';
  }

  dispose(): void {
    this.cancelSilenceTimer?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.interruptions.emit();
  }

  private getRunningSpeedReport(): SettingReport | undefined {
    const { report } = this.settings.speedKmh;
    const isRecent = report && isSpeedReportRecent(report, this.options.clock.getTimeMs());
    return this.phase === 'running' && isRecent ? report : undefined;
  }

  private handleReading(reading: MachineReading): void {
    for (const setting of MACHINE_SETTINGS) {
      const value = reading[setting];
      if (value === undefined) continue;
      if (setting !== 'speedKmh') this.settings[setting].applyReading(value);
      else if (this.hasBelt) this.handleBeltSpeed(value);
    }
    this.updates.emit();
  }

  private handleBeltSpeed(speedKmh: number): void {
    const wasRunning = this.phase === 'running';
    const wasPredictable = this.settings.speedKmh.report?.isPredictable;
    const report = this.settings.speedKmh.applyReading(speedKmh);
    this.setPhase(getBeltPhaseAtSpeed(this.phase, speedKmh));

    // On a console that sends no status, only the data shows its stop and speed keys. A stop
    // and a slow-down look the same until the speed settles.
    const hasSettled = !wasPredictable && isSteady(report);
    if (wasRunning && speedKmh === 0) {
      this.interruptions.emit();
    } else if (wasRunning && hasSettled && report.lastChange.direction < 0) {
      this.consoleChanges.emit({ setting: 'speedKmh', value: speedKmh, isDecrease: true });
    }
    this.beltSpeedReports.emit(report);
  }

  private handleEvent(event: ConnectionEvent): void {
    switch (event.type) {
      case 'started':
        if (this.hasBelt) this.recordStart();
        break;
      case 'stopped':
      case 'paused':
      case 'safetyKeyRemoved':
      case 'reset':
        this.recordStop();
        this.confirmStop();
        break;
      case 'targetChanged':
        this.handleTarget(event.setting, event.value);
        break;
      case 'disconnected':
        this.handleLinkLoss();
        break;
      case 'reconnected':
      case 'controlLost':
        break;
    }
  }

  private handleTarget(setting: MachineSetting, value: number): void {
    const tracker = this.settings[setting];
    const isDecrease = value < (tracker.expectedValue ?? value);
    // A treadmill lowers its own targets when it stops, and restores them when it starts.
    const isBeltIdle = this.hasBelt && this.phase !== 'running';
    const isConsoleChange = !isBeltIdle && !tracker.isStatusOfOwnCommand(value);
    tracker.applyStatus(value);

    if (setting === 'speedKmh' && value === 0 && !isBeltIdle) this.recordStop();
    else if (isConsoleChange) this.consoleChanges.emit({ setting, value, isDecrease });
    if (setting === 'speedKmh') this.speedTargets.emit(value);
    this.updates.emit();
  }

  /** The belt keeps its phase, so that "Stop belt" stays visible. */
  private handleLinkLoss(): void {
    this.cancelSilenceTimer?.();
    for (const setting of MACHINE_SETTINGS) this.settings[setting].invalidateState();
    this.interruptions.emit();
    this.updates.emit();
  }

  private handleMachineChange(machine?: ConnectedMachine, previous?: ConnectedMachine): void {
    if (machine?.device.id !== previous?.device.id) {
      for (const setting of MACHINE_SETTINGS) this.settings[setting].resetTracker();
      this.setPhase('stationary');
      this.interruptions.emit();
    } else if (machine?.device.dataSpeedUnit !== previous?.device.dataSpeedUnit) {
      // The next speed differs by a factor of 1.6, with no change of the belt.
      this.settings.speedKmh.resetTracker();
      this.interruptions.emit();
    }
  }

  private setPhase(phase: BeltPhase): void {
    this.phase = phase;
    this.hasStopConfirmation &&= phase === 'stopping';
    this.cancelSilenceTimer?.();
    if (phase === 'stopping' && this.machine?.status === 'connected') {
      this.cancelSilenceTimer = this.options.clock.setTimeout(
        () => this.setPhase('stationary'),
        SILENCE_TIMEOUT_MS,
      );
    }
    this.updates.emit();
  }
}
