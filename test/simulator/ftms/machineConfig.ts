import type { ResistanceFormat, SpeedUnit } from '../../../domain/device';
import type { MachineKind } from '../../../domain/machine';
import { MACHINE_PROFILES, type SettingRanges } from '../machineProfiles';
import type { AdvertisementOptions } from '../SimulatedDevice';
import { type DataField, listDataFields } from './encodeMachineData';

/** What a test can change at any time, through `machine.behavior`. */
export interface MachineBehavior {
  reportedFields: readonly DataField[];
  /** Reports the simulated user's heart rate. Otherwise `hr` is 0 until `setMetrics` sets it. */
  measuresHeartRate: boolean;
  /** The unit in which a speed command is read. */
  commandSpeedUnit: SpeedUnit;
  resistanceFormat: ResistanceFormat;
  /** Each incline command multiplies the target speed by 1.609. */
  doesInclineChangeSpeed: boolean;
  /** Answers every command except Request Control with "operation failed". */
  refusesCommands: boolean;
  /** When false, a command takes effect with no indication and no status notification. */
  answersCommands: boolean;
  /** Revokes control after each command other than Request Control. */
  revokesControl: boolean;
  /** Sends no data on a connection until it receives Start. */
  isSilentUntilStarted: boolean;
  /** The time from a write to its effect and indication. At 0, no timer is involved. */
  responseDelayMs: number;
}

export interface MachineConfig extends MachineBehavior, AdvertisementOptions {
  /** The settings that accept a target. */
  ranges: SettingRanges;
  /** The unit of the speed range. It defaults to `dataSpeedUnit`. */
  rangeSpeedUnit: SpeedUnit;
  /** The unit of reported speeds. With `mph`, the distance is in thousandths of a mile. */
  dataSpeedUnit: SpeedUnit;
  hasControlPoint: boolean;
  /** Other kinds whose data characteristics exist but never notify. */
  extraDataKinds: readonly MachineKind[];
}

export type MachineOptions = Partial<MachineConfig>;

const MPH_SPEED_RANGE = { min: 0.5, max: 12, step: 0.1 };

/** The defaults describe a machine that follows the standard. */
export function createMachineConfig(kind: MachineKind, options: MachineOptions): MachineConfig {
  const { name, ranges } = MACHINE_PROFILES[kind];
  const { dataSpeedUnit = 'kmh', rangeSpeedUnit = dataSpeedUnit } = options;
  const hasMphRange = kind === 'treadmill' && rangeSpeedUnit === 'mph';
  return {
    name,
    ranges: hasMphRange ? { ...ranges, speedKmh: MPH_SPEED_RANGE } : ranges,
    rangeSpeedUnit,
    dataSpeedUnit,
    hasControlPoint: true,
    extraDataKinds: [],
    reportedFields: listDataFields(kind),
    measuresHeartRate: false,
    commandSpeedUnit: 'kmh',
    resistanceFormat: 'int16Tenths',
    doesInclineChangeSpeed: false,
    refusesCommands: false,
    answersCommands: true,
    revokesControl: false,
    isSilentUntilStarted: false,
    responseDelayMs: 0,
    ...options,
  };
}
