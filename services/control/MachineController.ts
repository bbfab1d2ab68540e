import { createStore } from 'zustand/vanilla';

import { getAutomaticRestriction } from '../../domain/control/availability';
import { applySpeedLimit } from '../../domain/control/beltRules';
import type { OverspeedCause } from '../../domain/control/overspeed';
import type { Direction } from '../../domain/control/settings';
import { snapToRange, stepValue } from '../../domain/control/valueRange';
import type { DeviceSettings } from '../../domain/device';
import type { MachineSetting, ValueRange } from '../../domain/machine';
import { Emitter, type Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { ConnectionManager } from '../devices/types';
import type { RecorderEvent, SessionRecorder } from '../session/types';
import { BeltStarter } from './BeltStarter';
import { BeltStopper } from './BeltStopper';
import { Calibration } from './Calibration';
import { MachineMonitor } from './MachineMonitor';
import { OverspeedGuard } from './OverspeedGuard';
import { ProgramSpeed } from './ProgramSpeed';
import { publishMachineState } from './publishMachineState';
import { StartSpeedCorrection } from './StartSpeedCorrection';
import { TargetQueue } from './TargetQueue';
import type { ControlAlert, ControlContext, ControlState, ManualChange } from './types';

export type MachineControllerOptions = Pick<
  AccountContext,
  'clock' | 'appState' | 'preferences'
> & {
  connectionManager: ConnectionManager;
  recorder: SessionRecorder;
};

const INITIAL_SESSION_STATE = {
  isProgramSpeedEnabled: false,
  programSpeedCapKmh: undefined,
  speedLimitCause: undefined,
  overspeedCause: undefined,
} satisfies Partial<ControlState>;

/** The only sender of machine commands. Its parts in this directory hold the safety rules. */
export class MachineController {
  readonly store = createStore<ControlState>(() => ({
    ...INITIAL_SESSION_STATE,
    isBeltMoving: false,
    isStopUnconfirmed: false,
    settingValues: {},
    confirmedTargets: {},
  }));
  readonly alerts = new Emitter<ControlAlert>();
  readonly manualChanges = new Emitter<ManualChange>();
  readonly calibration: Calibration;
  private readonly monitor: MachineMonitor;
  private readonly queue: TargetQueue;
  private readonly correction: StartSpeedCorrection;
  private readonly starter: BeltStarter;
  private readonly stopper: BeltStopper;
  private readonly programSpeed: ProgramSpeed;
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly options: MachineControllerOptions) {
    const { appState, connectionManager, preferences, recorder } = options;
    this.monitor = new MachineMonitor(options);
    const context: ControlContext = {
      ...options,
      store: this.store,
      alerts: this.alerts,
      monitor: this.monitor,
      sendCommand: (command) => connectionManager.sendCommand(command),
      updateDevice: (changes) => this.updateDevice(changes),
    };
    const guard = new OverspeedGuard(context);
    this.queue = new TargetQueue({ ...context, guard });
    this.correction = new StartSpeedCorrection({ ...context, queue: this.queue });
    this.starter = new BeltStarter({ ...context, queue: this.queue, correction: this.correction });
    this.stopper = new BeltStopper(context);
    this.programSpeed = new ProgramSpeed({ ...context, queue: this.queue });
    this.calibration = new Calibration({
      ...context,
      starter: this.starter,
      stopper: this.stopper,
    });

    const clearLimitNotice = (): void => this.store.setState({ speedLimitCause: undefined });
    this.subscriptions = [
      preferences.subscribe(clearLimitNotice),
      this.monitor.interruptions.subscribe(clearLimitNotice),
      guard.detections.subscribe((cause) => this.handleOverspeed(cause)),
      this.monitor.updates.subscribe(() => publishMachineState(context, this.queue)),
      this.monitor.consoleChanges.subscribe((change) => this.handleConsoleChange(change)),
      recorder.events.subscribe((event) => this.handleRecorderEvent(event)),
      appState.subscribe(({ isForeground }) => {
        if (!isForeground) this.handleBackground();
      }),
    ];
  }

  /** For a tap on "Start belt" only. The command follows a countdown. */
  startBelt(): void {
    this.starter.startCountdown('workout');
  }

  cancelCountdown(): void {
    this.starter.cancelCountdown();
  }

  /** Resolves when the machine has answered or timed out. Does nothing without a belt. */
  stopBelt(): Promise<void> {
    this.starter.recordStopTap();
    return this.stopper.stopBelt();
  }

  /** Applies one tap on a stepper. */
  stepSetting(setting: MachineSetting, direction: Direction): void {
    const range = this.monitor.getRange(setting);
    if (range === undefined || this.calibration.isRunning) return;
    if (!this.queue.canSendTarget(setting, 'manual')) {
      if (setting === 'speedKmh') this.alerts.emit('speedUnavailable');
      return;
    }
    const currentValue = this.getCurrentValue(setting, range);
    const value =
      setting === 'speedKmh'
        ? this.stepSpeed(currentValue, direction, range)
        : stepValue(setting, currentValue, direction, range);
    if (value === undefined) return;

    this.applyManualChange({ setting, value, isDecrease: direction < 0 });
    this.queue.enqueueRequest({ setting, value, source: 'manual' });
  }

  /** Returns the value from which a step starts. Without a power target, it is the measured power. */
  getCurrentValue(setting: MachineSetting, range: ValueRange): number {
    const measuredValue = this.monitor.settings[setting].report?.value ?? 0;
    return this.queue.getRequestedValue(setting) ?? snapToRange(measuredValue, range);
  }

  /** "Let the program set speed". Any stop turns it off again. */
  setProgramSpeedEnabled(isEnabled: boolean): void {
    this.programSpeed.setEnabled(isEnabled);
  }

  /** Whether a program or "Hold my zone" is permitted to set `setting` in this session. */
  canAutomateSetting(setting: MachineSetting): boolean {
    const { machine } = this.monitor;
    if (machine === undefined || getAutomaticRestriction(machine, setting)) return false;
    return setting !== 'speedKmh' || this.store.getState().isProgramSpeedEnabled;
  }

  /** Returns false when the target cannot be sent now, as in a pause or to a stationary belt. */
  requestAutomaticTarget(setting: MachineSetting, value: number): boolean {
    const canSend =
      this.options.recorder.store.getState().live?.session.state === 'active' &&
      !this.calibration.isRunning &&
      this.canAutomateSetting(setting) &&
      this.queue.canSendTarget(setting, 'automatic');
    if (!canSend) return false;

    if (setting === 'speedKmh') {
      this.correction.endCorrection();
      this.programSpeed.requestSpeed(value);
    } else {
      this.queue.enqueueRequest({ setting, value, source: 'automatic' });
    }
    return true;
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.monitor.dispose();
  }

  private stepSpeed(
    currentKmh: number,
    direction: Direction,
    range: ValueRange,
  ): number | undefined {
    const requestedKmh = stepValue('speedKmh', currentKmh, direction, range);
    if (requestedKmh === undefined) return undefined;
    const limitKmh = this.options.preferences.getState().speedLimitKmh;
    const speedKmh = applySpeedLimit(requestedKmh, { currentKmh, limitKmh, range });
    this.store.setState({ speedLimitCause: speedKmh === requestedKmh ? undefined : 'stepper' });
    return speedKmh;
  }

  private applyManualChange(change: ManualChange): void {
    this.manualChanges.emit(change);
    if (change.setting !== 'speedKmh') return;
    this.correction.endCorrection();
    this.programSpeed.applyManualChange(change);
  }

  private handleConsoleChange(change: ManualChange): void {
    if (this.calibration.isRunning) return;
    this.applyManualChange(change);
    this.queue.dropRequests(change.setting);
  }

  private handleRecorderEvent({ type }: RecorderEvent): void {
    if (type === 'opened' || type === 'closed') this.store.setState(INITIAL_SESSION_STATE);
    if (type === 'paused') {
      this.programSpeed.dropPendingSpeed();
      this.queue.dropRequests();
    }
  }

  /** Neither a countdown nor a calibration goes on while the user cannot reach "Stop belt". */
  private handleBackground(): void {
    this.starter.cancelCountdown();
    if (this.calibration.isRunning) this.calibration.closeCalibration();
  }

  private handleOverspeed(overspeedCause: OverspeedCause): void {
    void this.stopper.stopBelt();
    this.updateDevice({ calibrationState: 'revoked' });
    this.store.setState({ overspeedCause });
    this.alerts.emit('overspeed');
  }

  private updateDevice(changes: Partial<DeviceSettings>): void {
    const deviceId = this.monitor.machine?.device.id;
    if (deviceId === undefined) return;
    // With full storage, the changes still apply until the machine is disconnected.
    this.options.connectionManager.updateDevice(deviceId, changes).catch(() => undefined);
  }
}
