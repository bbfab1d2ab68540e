import { getAutomaticRestriction, getManualRestriction } from '../../domain/control/availability';
import { applySpeedLimit, convertToCommandUnit } from '../../domain/control/beltRules';
import { hasApproachedTarget } from '../../domain/control/settingState';
import { snapToRange } from '../../domain/control/valueRange';
import type { MachineSetting } from '../../domain/machine';
import type { OverspeedGuard } from './OverspeedGuard';
import type { ControlContext } from './types';

/** `beltStart` is the minimum speed, for a belt that runs faster after "Start belt". */
type TargetSource = 'manual' | 'automatic' | 'beltStart';

interface TargetRequest {
  setting: MachineSetting;
  value: number;
  source: TargetSource;
}

type TargetQueueOptions = ControlContext & { guard: OverspeedGuard };

/**
 * Sends one target at a time, and keeps only the last request for each setting. The rules are
 * checked again when a request leaves the queue, because the belt can have changed by then.
 */
export class TargetQueue {
  private readonly requests = new Map<MachineSetting, TargetRequest>();
  private isSending = false;
  private interruptionCount = 0;

  constructor(private readonly options: TargetQueueOptions) {
    options.monitor.interruptions.subscribe(() => {
      this.interruptionCount += 1;
      this.dropRequests();
    });
  }

  /** Returns the value that the setting has once the queue is empty. */
  getRequestedValue(setting: MachineSetting): number | undefined {
    return (
      this.requests.get(setting)?.value ?? this.options.monitor.settings[setting].expectedValue
    );
  }

  canSendTarget(setting: MachineSetting, source: TargetSource): boolean {
    const { monitor, guard, store } = this.options;
    const { machine } = monitor;
    if (machine?.status !== 'connected' || store.getState().countdownS !== undefined) return false;
    const getRestriction = source === 'manual' ? getManualRestriction : getAutomaticRestriction;
    const restriction = getRestriction(machine, setting);
    if (source === 'beltStart') {
      // It needs no calibration, because it slows the belt in either unit.
      const isPermitted = restriction === undefined || restriction === 'calibrationRequired';
      return isPermitted && monitor.isBeltRunningWithoutDeceleration;
    }
    if (restriction !== undefined) return false;

    const needsRunningBelt = monitor.hasBelt && (setting === 'speedKmh' || source === 'automatic');
    return !needsRunningBelt || (monitor.canBeltAcceptSpeed && !guard.isSpeedMisread);
  }

  enqueueRequest(request: TargetRequest): void {
    this.requests.set(request.setting, request);
    if (!this.isSending) void this.drainQueue();
    this.options.monitor.updates.emit();
  }

  /** Drops the request for `setting`, or all requests without it. */
  dropRequests(setting?: MachineSetting): void {
    if (setting === undefined) this.requests.clear();
    else this.requests.delete(setting);
    this.options.monitor.updates.emit();
  }

  private async drainQueue(): Promise<void> {
    this.isSending = true;
    // A Map iterator also visits the entries that are added during the loop.
    for (const request of this.requests.values()) {
      this.requests.delete(request.setting);
      await this.sendRequest(request);
      this.options.monitor.updates.emit();
    }
    this.isSending = false;
  }

  private async sendRequest(request: TargetRequest): Promise<void> {
    const { setting, value, source } = request;
    const { monitor, preferences } = this.options;
    const { machine } = monitor;
    const range = monitor.getRange(setting);
    if (!machine || !range || !this.canSendTarget(setting, source)) return;
    const targetValue = snapToRange(value, range);
    if (setting !== 'speedKmh') {
      return this.sendTarget({ ...request, value: targetValue }, targetValue);
    }

    const speedKmh = applySpeedLimit(targetValue, {
      currentKmh: monitor.settings.speedKmh.expectedValue ?? 0,
      limitKmh: preferences.getState().speedLimitKmh,
      range,
    });
    if (speedKmh === undefined) return;
    const commandValue = convertToCommandUnit(speedKmh, machine.device.commandSpeedUnit, range);
    return this.sendTarget({ ...request, value: speedKmh }, commandValue);
  }

  /** `commandValue` is `value` in the unit that the machine reads. */
  private async sendTarget(
    { setting, value, source }: TargetRequest,
    commandValue: number,
  ): Promise<void> {
    const { monitor, guard, alerts, sendCommand } = this.options;
    const { interruptionCount } = this;
    const tracker = monitor.settings[setting];
    const { report: reportBefore, confirmedValue: confirmedValueBefore } = tracker;
    // A misread minimum is harmless, and the user is about to choose a speed at the console.
    const cancelWatch = source === 'beltStart' ? undefined : guard.watchCommand(setting, value);
    const restoreTarget = tracker.applyCommand(value);

    const result = await sendCommand({ type: 'setTarget', setting, value: commandValue });
    const isChangeVisible =
      hasApproachedTarget(value, reportBefore?.value, tracker.report?.value) ||
      hasApproachedTarget(value, confirmedValueBefore, tracker.confirmedValue);
    if (result === 'accepted' || (result === 'timeout' && isChangeVisible)) {
      tracker.confirmedValue = value;
      // A resistance level ends constant-power mode.
      if (setting === 'resistance') monitor.settings.powerW.clearTarget();
      return;
    }

    restoreTarget();
    if (result === 'rejected') cancelWatch?.();
    // A stop or a link loss cancels the command, which is not a refusal by the machine.
    if (interruptionCount === this.interruptionCount) alerts.emit('commandRejected');
  }
}
