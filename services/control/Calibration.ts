import { createStore } from 'zustand/vanilla';

import { acceptsTarget, canCalibrate } from '../../domain/control/availability';
import {
  areSpeedsEqual,
  getRawSpeed,
  getTestSpeed,
  listPossibleUnits,
  selectUnits,
  type SpeedMeasurement,
  type SpeedUnits,
} from '../../domain/control/calibration';
import { getSteadyDurationMs, type SettingReport } from '../../domain/control/settingState';
import { snapToRange, stepValue } from '../../domain/control/valueRange';
import type { SpeedUnit } from '../../domain/device';
import type { CommandResult, MachineSetting, ValueRange } from '../../domain/machine';
import { type CancelTimer, getElapsedMs } from '../../utils/clock';
import type { BeltStarter } from './BeltStarter';
import type { BeltStopper } from './BeltStopper';
import type { ControlContext } from './types';

/** Some treadmills discard a speed that arrives within 4 s of their start. */
const SETTLING_DURATION_MS = 4000;
const STEP_TIMEOUT_MS = 60_000;

type CalibrationFailure = 'interrupted' | 'linkLost' | 'rejected' | 'timeout' | 'inconclusive';

export type CalibrationStep =
  | { name: 'idle' }
  | { name: 'start' }
  | { name: 'speed'; measurement: Omit<SpeedMeasurement, 'speedAfterCommand'> }
  | { name: 'question'; commandedSpeed: number; possibleUnits: readonly SpeedUnits[] }
  | { name: 'incline'; units?: SpeedUnits; speedBeforeKmh: number; inclineBeforePct: number }
  | { name: 'stop' }
  | { name: 'done'; doesInclineChangeSpeed: boolean }
  | { name: 'failed'; failure: CalibrationFailure };

type CalibrationOptions = ControlContext & { starter: BeltStarter; stopper: BeltStopper };

/** The guided check of a treadmill's speed units and incline command, with the user off the belt. */
export class Calibration {
  readonly store = createStore<{ step: CalibrationStep }>(() => ({ step: { name: 'idle' } }));
  private stepStartedAtMs = 0;
  private cancelStepTimer?: CancelTimer;

  constructor(private readonly options: CalibrationOptions) {
    const { monitor, starter } = options;
    monitor.beltSpeedReports.subscribe((report) => this.handleSpeed(report));
    monitor.interruptions.subscribe(() => {
      const failure = monitor.machine?.status === 'connected' ? 'interrupted' : 'linkLost';
      if (this.isRunning) this.setStep({ name: 'failed', failure });
    });
    starter.failures.subscribe((failure) => {
      if (!this.isRunning) return;
      this.setStep(failure === 'cancelled' ? { name: 'idle' } : { name: 'failed', failure });
    });
  }

  get isRunning(): boolean {
    return !['idle', 'done', 'failed'].includes(this.step.name);
  }

  /** For a tap on "Start belt" only. It begins with the same countdown as any other start. */
  startCalibration(): void {
    const { monitor, starter } = this.options;
    if (monitor.machine && canCalibrate(monitor.machine) && starter.startCountdown('calibration')) {
      this.setStep({ name: 'start' });
    }
  }

  /** `consoleUnit` is the unit in which the console shows `commandedSpeed`, if it has a display. */
  answerQuestion(consoleUnit: SpeedUnit | undefined): void {
    const { step } = this;
    if (step.name !== 'question') return;
    const units = selectUnits(step.possibleUnits, consoleUnit, this.dataSpeedUnit);
    if (units) void this.testIncline(units);
    else this.failCalibration('inconclusive');
  }

  /** Stops a belt that the calibration started, and discards the last result. */
  closeCalibration(): void {
    this.options.starter.cancelCountdown();
    const wasRunning = this.isRunning;
    this.setStep({ name: 'idle' });
    if (wasRunning) void this.options.stopper.stopBelt();
  }

  private get step(): CalibrationStep {
    return this.store.getState().step;
  }

  private get dataSpeedUnit(): SpeedUnit {
    return this.options.monitor.machine?.device.dataSpeedUnit ?? 'kmh';
  }

  private handleSpeed(report: SettingReport): void {
    if (!this.isRunning || report.value === 0) return;
    // Nobody is on the belt, so an open session must not record its movement.
    this.options.recorder.pauseSession('user');
    const stepDurationMs = getElapsedMs(this.stepStartedAtMs, report.receivedAtMs);
    if (Math.min(stepDurationMs, getSteadyDurationMs(report)) < SETTLING_DURATION_MS) return;

    const { step } = this;
    const rawSpeed = getRawSpeed(report.value, this.dataSpeedUnit);
    if (step.name === 'start') void this.testSpeed(rawSpeed);
    if (step.name === 'speed') {
      this.askQuestion({ ...step.measurement, speedAfterCommand: rawSpeed });
    }
    if (step.name === 'incline') void this.evaluateIncline(step, report.value);
  }

  private async testSpeed(speedAfterStart: number): Promise<void> {
    const range = this.getRawRange('speedKmh');
    if (range === undefined) return this.testIncline(undefined);

    const commandedSpeed = getTestSpeed(range);
    const measurement = { rangeMin: range.min, speedAfterStart, commandedSpeed };
    const result = await this.runStep({ name: 'speed', measurement }, 'speedKmh', commandedSpeed);
    if (result === 'rejected') this.failCalibration('rejected');
  }

  private askQuestion(measurement: SpeedMeasurement): void {
    const { commandedSpeed } = measurement;
    const possibleUnits = listPossibleUnits(measurement);
    if (possibleUnits.length === 0) this.failCalibration('inconclusive');
    else this.setStep({ name: 'question', commandedSpeed, possibleUnits });
  }

  private async testIncline(units: SpeedUnits | undefined): Promise<void> {
    const { speedKmh, inclinePct } = this.options.monitor.settings;
    const range = this.getRawRange('inclinePct');
    if (range === undefined) {
      this.finishCalibration(units, false);
      return;
    }
    const inclineBeforePct = snapToRange(inclinePct.expectedValue ?? 0, range);
    const testPct = stepValue('inclinePct', inclineBeforePct, 1, range) ?? range.max - range.step;
    const speedBeforeKmh = speedKmh.report?.value ?? 0;
    const step = { name: 'incline', units, speedBeforeKmh, inclineBeforePct } as const;
    const result = await this.runStep(step, 'inclinePct', testPct);
    // An incline command that could not be tested counts as unsafe.
    if (result === 'rejected') this.finishCalibration(units, true);
  }

  private async evaluateIncline(
    { units, speedBeforeKmh, inclineBeforePct }: Extract<CalibrationStep, { name: 'incline' }>,
    speedKmh: number,
  ): Promise<void> {
    if (!areSpeedsEqual(speedKmh, speedBeforeKmh)) {
      this.finishCalibration(units, true);
      return;
    }
    const result = await this.runStep({ name: 'stop' }, 'inclinePct', inclineBeforePct);
    if (result !== undefined) this.finishCalibration(units, false);
  }

  /** Enters `step` and sends its target. Resolves to `undefined` if the step has ended by then. */
  private async runStep(
    step: CalibrationStep,
    setting: MachineSetting,
    value: number,
  ): Promise<CommandResult | undefined> {
    this.setStep(step);
    const result = await this.options.sendCommand({ type: 'setTarget', setting, value });
    return this.step === step ? result : undefined;
  }

  private finishCalibration(units: SpeedUnits | undefined, doesInclineChangeSpeed: boolean): void {
    const { stopper, store, updateDevice } = this.options;
    this.setStep({ name: 'done', doesInclineChangeSpeed });
    void stopper.stopBelt();
    const unitSettings = units && { ...units, isDataSpeedUnitConfirmed: true };
    updateDevice({ ...unitSettings, calibrationState: 'calibrated', doesInclineChangeSpeed });
    store.setState({ overspeedCause: undefined });
  }

  private failCalibration(failure: CalibrationFailure): void {
    this.setStep({ name: 'failed', failure });
    void this.options.stopper.stopBelt();
  }

  /** Returns the range as the machine reports it, if `setting` accepts a target. */
  private getRawRange(setting: MachineSetting): ValueRange | undefined {
    const { machine } = this.options.monitor;
    if (machine === undefined || !acceptsTarget(machine, setting)) return undefined;
    return machine.capabilities.ranges[setting];
  }

  private setStep(step: CalibrationStep): void {
    const { clock } = this.options;
    this.cancelStepTimer?.();
    this.stepStartedAtMs = clock.getTimeMs();
    this.store.setState({ step });
    if (!this.isRunning) return;
    this.cancelStepTimer = clock.setTimeout(() => this.failCalibration('timeout'), STEP_TIMEOUT_MS);
  }
}
