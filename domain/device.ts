import type { MachineKind } from './machine';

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
  name: string;
  kind: DeviceKind;
  /** True when the user chose `kind`, which then overrides detection. */
  isKindConfirmed: boolean;
  resistanceFormat: ResistanceFormat;
  /** The unit in which the machine reads a speed command. */
  commandSpeedUnit: SpeedUnit;
  /** The unit in which the machine reports its speed. */
  dataSpeedUnit: SpeedUnit;
  isDataSpeedUnitConfirmed: boolean;
  calibrationState: CalibrationState;
  /** True when the calibration's incline step changed the belt speed. */
  doesInclineChangeSpeed: boolean;
}

export interface Device extends DeviceSettings {
  /** A MAC address on Android, a per-phone UUID on iOS. */
  id: string;
  protocol: DeviceProtocol;
  supportsControl: boolean;
  lastConnectedAtMs: number;
}
