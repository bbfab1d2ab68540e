import type { Device } from '../device';
import type { MachineCapabilities, MachineKind, MachineSetting } from '../machine';
import { KMH_PER_SPEED_UNIT, MACHINE_SETTINGS, type SettingRanges } from './settings';

export interface MachineDescription {
  device: Device;
  machineKind: MachineKind;
  capabilities: MachineCapabilities;
}

/** The reason why a setting accepts no command. */
type Restriction = 'unsupported' | 'calibrationRequired' | 'overspeed' | 'unsafeIncline';

/** The belt rules also apply to a treadmill that the user has labelled as another kind. */
export function hasBelt({ machineKind, capabilities }: MachineDescription): boolean {
  return machineKind === 'treadmill' || capabilities.hasBelt;
}

export function hasControllableBelt(machine: MachineDescription | undefined): boolean {
  return machine !== undefined && hasBelt(machine) && machine.capabilities.supportsControl;
}

export function acceptsTarget(machine: MachineDescription, setting: MachineSetting): boolean {
  return machine.capabilities.controllableSettings.includes(setting);
}

export function canCalibrate(machine: MachineDescription): boolean {
  return (
    hasBelt(machine) && (acceptsTarget(machine, 'speedKmh') || acceptsTarget(machine, 'inclinePct'))
  );
}

/** The speed field of an MCF bike or an FTMS treadmill can hold mph instead of km/h. */
export function isDataSpeedUnitUnknown(machine: MachineDescription): boolean {
  const { protocol, isDataSpeedUnitConfirmed } = machine.device;
  const canReportMph = protocol === 'mcf' || (protocol === 'ftms' && hasBelt(machine));
  return canReportMph && !isDataSpeedUnitConfirmed;
}

export function getManualRestriction(
  machine: MachineDescription,
  setting: MachineSetting,
): Restriction | undefined {
  if (!acceptsTarget(machine, setting)) return 'unsupported';
  if (!hasBelt(machine)) return setting === 'speedKmh' ? 'unsupported' : undefined;

  const { calibrationState, doesInclineChangeSpeed } = machine.device;
  switch (setting) {
    case 'speedKmh':
      if (calibrationState === 'revoked') return 'overspeed';
      return calibrationState === 'uncalibrated' ? 'calibrationRequired' : undefined;
    case 'inclinePct':
      if (calibrationState === 'revoked') return 'overspeed';
      return doesInclineChangeSpeed ? 'unsafeIncline' : undefined;
    case 'resistance':
      return undefined;
    case 'powerW':
      // A treadmill would reach a power target by changing its speed, past the speed rules.
      return 'unsupported';
  }
}

/** Applies to the commands of a program and of "Hold my zone". */
export function getAutomaticRestriction(
  machine: MachineDescription,
  setting: MachineSetting,
): Restriction | undefined {
  const restriction = getManualRestriction(machine, setting);
  if (restriction !== undefined || !hasBelt(machine)) return restriction;
  if (setting === 'resistance') return 'unsupported';
  return acceptsTarget(machine, 'speedKmh') ? getManualRestriction(machine, 'speedKmh') : undefined;
}

/** Lists the usual settings of the machine's kind, controllable or not, and any others it accepts. */
export function listStepperSettings(machine: MachineDescription): MachineSetting[] {
  const usualSettings = hasBelt(machine) ? ['speedKmh', 'inclinePct'] : ['resistance'];
  return MACHINE_SETTINGS.filter(
    (setting) =>
      usualSettings.includes(setting) || getManualRestriction(machine, setting) !== 'unsupported',
  );
}

/** Returns the restriction to explain. It is `unsupported` only if no setting accepts a target. */
export function getMainRestriction(machine: MachineDescription): Restriction | undefined {
  const restrictions = MACHINE_SETTINGS.map((setting) =>
    getManualRestriction(machine, setting),
  ).filter((restriction) => restriction !== 'unsupported');
  if (restrictions.length === 0) return 'unsupported';
  return restrictions.find((restriction) => restriction !== undefined);
}

/** Returns the machine's ranges, with the speed range in true km/h. */
export function getSettingRanges({ device, capabilities }: MachineDescription): SettingRanges {
  const { ranges } = capabilities;
  if (ranges.speedKmh === undefined) return ranges;
  const { min, max, step } = ranges.speedKmh;
  // The user can correct the other two units after a calibration, but not that of the range.
  const usesMph = device.commandSpeedUnit === 'mph' || device.dataSpeedUnit === 'mph';
  const factor = usesMph ? KMH_PER_SPEED_UNIT[device.rangeSpeedUnit] : 1;
  // Some ranges begin at 0, but a speed command must never stop the belt.
  const minMovingSpeed = min > 0 ? min : step;
  return {
    ...ranges,
    speedKmh: { min: minMovingSpeed * factor, max: max * factor, step: step * factor },
  };
}
