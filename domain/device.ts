import { KM_PER_MILE } from '../utils/units';
import type { MachineEvent, MachineKind, MachineReading } from './machine';

export type DeviceKind = MachineKind | 'hrStrap';

/** `sensor` is any mix of Cycling Power, Cycling Speed and Cadence, and Running Speed and Cadence. */
export type DeviceProtocol = 'ftms' | 'mcf' | 'hrs' | 'sensor';

export type SpeedUnit = 'kmh' | 'mph';

/** Level 8 is sent as `50 00`, `50` or `08`. */
export const RESISTANCE_FORMATS = ['int16Tenths', 'uint8Tenths', 'uint8Levels'] as const;

export type ResistanceFormat = (typeof RESISTANCE_FORMATS)[number];

/** `revoked` is set by the overspeed guard and disables speed and incline control. */
export type CalibrationState = 'uncalibrated' | 'calibrated' | 'revoked';

/** What the user or the calibration can change about a remembered device. */
export interface DeviceSettings {
  /** Empty for a device that advertises no name. */
  name: string;
  kind: DeviceKind;
  /** True when the user chose `kind`, which then overrides detection. */
  isKindConfirmed: boolean;
  resistanceFormat: ResistanceFormat;
  /** The unit in which the machine reads a speed command. */
  commandSpeedUnit: SpeedUnit;
  /** The unit in which the machine reports its speed. */
  dataSpeedUnit: SpeedUnit;
  /** The unit of the machine's speed range, as the calibration measured it. */
  rangeSpeedUnit: SpeedUnit;
  isDataSpeedUnitConfirmed: boolean;
  calibrationState: CalibrationState;
  /** True when the calibration's incline step changed the belt speed. */
  doesInclineChangeSpeed: boolean;
}

export interface Device extends DeviceSettings {
  /** A MAC address on Android, a per-phone UUID on iOS. */
  id: string;
  /** The name at the first connection. Unlike `name`, the user cannot change it. */
  advertisedName?: string;
  protocol: DeviceProtocol;
  supportsControl: boolean;
  lastConnectedAtMs: number;
}

export const DEFAULT_DEVICE_SETTINGS: Omit<DeviceSettings, 'name' | 'kind'> = {
  isKindConfirmed: false,
  resistanceFormat: 'int16Tenths',
  commandSpeedUnit: 'kmh',
  dataSpeedUnit: 'kmh',
  rangeSpeedUnit: 'kmh',
  isDataSpeedUnitConfirmed: false,
  calibrationState: 'uncalibrated',
  doesInclineChangeSpeed: false,
};

export function getMachineKind(kind: DeviceKind | undefined): MachineKind | undefined {
  return kind === 'hrStrap' ? undefined : kind;
}

/**
 * The unit of the distance counter is unknown on a machine that reports mph. It is left out, so
 * that the session integrates the converted speed.
 */
export function convertReadingToKmh(reading: MachineReading, unit: SpeedUnit): MachineReading {
  if (unit === 'kmh') return reading;
  const convertedReading = { ...reading };
  delete convertedReading.distanceM;
  if (reading.speedKmh !== undefined) convertedReading.speedKmh = reading.speedKmh * KM_PER_MILE;
  return convertedReading;
}

export function convertEventToKmh(event: MachineEvent, unit: SpeedUnit): MachineEvent {
  const isSpeedTarget = event.type === 'targetChanged' && event.setting === 'speedKmh';
  return unit === 'mph' && isSpeedTarget ? { ...event, value: event.value * KM_PER_MILE } : event;
}
