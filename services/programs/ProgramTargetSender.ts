import {
  MACHINE_SETTINGS,
  type SettingRanges,
  type SettingValues,
} from '../../domain/control/settings';
import type { MachineSetting } from '../../domain/machine';
import { getEffortResistance, type ResolvedTargets } from '../../domain/programs/targets';
import type { MachineController } from '../control/MachineController';
import type { ZoneHold } from '../control/ZoneHold';

/** Both act on the same brake, so a target for one replaces a target for the other. */
const BRAKE_SETTINGS: readonly MachineSetting[] = ['resistance', 'powerW'];

export interface ProgramTargetSenderOptions {
  machineController: MachineController;
  zoneHold: Pick<ZoneHold, 'store'>;
}

/** Requests each target of a program once, except for a setting that the user has changed. */
export class ProgramTargetSender {
  private readonly overriddenSettings = new Set<MachineSetting>();
  private requestedValues: SettingValues = {};
  private isHoldingPower = false;
  private wasHoldingPowerAtSegmentStart = false;

  constructor(private readonly options: ProgramTargetSenderOptions) {}

  listOverriddenSettings(): MachineSetting[] {
    return [...this.overriddenSettings];
  }

  startSegment(): void {
    this.overriddenSettings.clear();
    this.wasHoldingPowerAtSegmentStart = this.isHoldingPower;
    this.invalidateRequests();
  }

  /** A pause or a link loss drops queued commands, and a console can reset its targets. */
  invalidateRequests(): void {
    this.requestedValues = {};
  }

  overrideSetting(setting: MachineSetting): void {
    const settings = BRAKE_SETTINGS.includes(setting) ? BRAKE_SETTINGS : [setting];
    for (const overriddenSetting of settings) this.overriddenSettings.add(overriddenSetting);
  }

  /** Returns the part of `targets` that the app sends. */
  selectAutomaticTargets(targets: ResolvedTargets, ranges: SettingRanges): SettingValues {
    const values: SettingValues = {};
    for (const setting of MACHINE_SETTINGS) {
      if (this.canAutomateSetting(setting)) values[setting] = targets[setting];
    }
    if (values.powerW !== undefined) return { ...values, resistance: undefined };
    if (values.resistance !== undefined || !this.wasHoldingPowerAtSegmentStart) return values;

    // Without a new load, the machine would hold the power of a sprint through the rest after it.
    if (ranges.resistance && this.canAutomateSetting('resistance')) {
      return { ...values, resistance: getEffortResistance(targets.effort, ranges.resistance) };
    }
    return this.canAutomateSetting('powerW') ? { ...values, powerW: ranges.powerW?.min } : values;
  }

  requestTargets(values: SettingValues): void {
    for (const setting of MACHINE_SETTINGS) {
      const value = values[setting];
      if (value === undefined) this.releaseSetting(setting);
      else this.requestTarget(setting, value);
    }
  }

  private requestTarget(setting: MachineSetting, value: number): void {
    if (this.overriddenSettings.has(setting) || this.requestedValues[setting] === value) return;
    if (!this.options.machineController.requestAutomaticTarget(setting, value)) return;
    this.requestedValues[setting] = value;
    if (BRAKE_SETTINGS.includes(setting)) this.isHoldingPower = setting === 'powerW';
  }

  /** The target applies at once when the user hands the setting back to the program. */
  private releaseSetting(setting: MachineSetting): void {
    this.requestedValues[setting] = undefined;
    this.overriddenSettings.delete(setting);
  }

  private canAutomateSetting(setting: MachineSetting): boolean {
    const { machineController, zoneHold } = this.options;
    const isSetByZoneHold = setting !== 'speedKmh' && zoneHold.store.getState().zone !== undefined;
    return !isSetByZoneHold && machineController.canAutomateSetting(setting);
  }
}
