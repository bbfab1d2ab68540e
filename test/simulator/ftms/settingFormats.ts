import type { Uuid } from '../../../bluetooth/BleTransport';
import type { SpeedUnit } from '../../../domain/device';
import type { MachineSetting } from '../../../domain/machine';
import { KM_PER_MILE } from '../../../utils/units';

interface SettingFormat {
  featureBit: number;
  rangeUuid: Uuid;
  controlOpcode: number;
  statusOpcode: number;
  /** The encoded integer is the value times this factor. */
  scale: number;
}

export const SETTINGS = ['speedKmh', 'inclinePct', 'resistance', 'powerW'] as const;

export const SETTING_FORMATS: Record<MachineSetting, SettingFormat> = {
  speedKmh: { featureBit: 0, rangeUuid: '2ad4', controlOpcode: 2, statusOpcode: 5, scale: 100 },
  inclinePct: { featureBit: 1, rangeUuid: '2ad5', controlOpcode: 3, statusOpcode: 6, scale: 10 },
  resistance: { featureBit: 2, rangeUuid: '2ad6', controlOpcode: 4, statusOpcode: 7, scale: 10 },
  powerW: { featureBit: 3, rangeUuid: '2ad8', controlOpcode: 5, statusOpcode: 8, scale: 1 },
};

/** The factor that converts a transmitted value of `setting` to its true unit. */
export function getUnitFactor(setting: MachineSetting, speedUnit: SpeedUnit): number {
  return setting === 'speedKmh' && speedUnit === 'mph' ? KM_PER_MILE : 1;
}
