import type { MachineSetting } from '../../../domain/machine';
import { encodeInteger } from '../encodeInteger';
import { type MachineModel, ZERO_COUNTERS } from '../MachineModel';
import type { MachineConfig } from './machineConfig';
import { getUnitFactor, SETTING_FORMATS } from './settingFormats';

/** The value of a Machine Status notification. */
export type StatusPacket = number[];

/** The operations that console keys and the control point share. Each returns its status. */
export class MachineConsole {
  isSafetyKeyInserted = true;

  constructor(
    private readonly model: MachineModel,
    private readonly config: MachineConfig,
  ) {}

  get canStart(): boolean {
    return this.isSafetyKeyInserted && !this.model.isRunning;
  }

  /** The bounds of `setting` in true units, or undefined if it accepts no target. */
  getBounds(setting: MachineSetting): { min: number; max: number } | undefined {
    const range = this.config.ranges[setting];
    const unitFactor = getUnitFactor(setting, this.config.rangeSpeedUnit);
    return range && { min: range.min * unitFactor, max: range.max * unitFactor };
  }

  /** A belt starts at its minimum speed, also after a pause. */
  startMachine(): StatusPacket {
    this.model.setRunning(true);
    this.model.setTarget('speedKmh', this.getBounds('speedKmh')?.min ?? 1);
    return [0x04];
  }

  stopMachine(type: 'stop' | 'pause'): StatusPacket {
    this.model.setRunning(false);
    return [0x02, type === 'stop' ? 0x01 : 0x02];
  }

  resetMachine(): StatusPacket {
    this.model.setRunning(false);
    this.model.setTarget('inclinePct', 0);
    this.model.setCounters(ZERO_COUNTERS);
    return [0x01];
  }

  removeSafetyKey(): StatusPacket {
    this.isSafetyKeyInserted = false;
    this.model.setRunning(false);
    return [0x03];
  }

  /** `value` is in true units. */
  setTarget(setting: MachineSetting, value: number): StatusPacket {
    this.model.setTarget(setting, value);
    const { statusOpcode, scale } = SETTING_FORMATS[setting];
    const reportedValue = value / getUnitFactor(setting, this.config.dataSpeedUnit);
    return [statusOpcode, ...encodeInteger(reportedValue * scale, 2)];
  }
}
