import type { MachineCapabilities, MachineSetting, ValueRange } from '../../domain/machine';
import type { Clock } from '../../utils/clock';
import type { BleConnection } from '../BleTransport';
import { INT16, type IntegerType, isBitSet, readInteger, UINT8, UINT16, UINT32 } from '../bytes';
import { CONTROL_POINT, MACHINE_FEATURE, SUPPORTED_RANGE } from '../characteristics';
import { hasCharacteristic, readOptionalCharacteristic } from '../optionalCharacteristics';
import { listFtmsSources } from './subscribeToMachineData';

export interface SettingFormat {
  type: IntegerType;
  divisor: number;
}

/** A setting has the same format in its range, its command and its status. */
export const SETTING_FORMATS: Record<MachineSetting, SettingFormat> = {
  speedKmh: { type: UINT16, divisor: 100 },
  inclinePct: { type: INT16, divisor: 10 },
  resistance: { type: INT16, divisor: 10 },
  powerW: { type: INT16, divisor: 1 },
};

/** `defaultStep` replaces a reported increment of 0. */
const TARGET_FEATURES = [
  { setting: 'speedKmh', featureBit: 0, defaultStep: 0.1 },
  { setting: 'inclinePct', featureBit: 1, defaultStep: 1 },
  { setting: 'resistance', featureBit: 2, defaultStep: 1 },
  { setting: 'powerW', featureBit: 3, defaultStep: 1 },
] as const;

interface FeatureBits {
  /** Unreliable on real machines, so each packet is decoded by its own flags. */
  machineFeatures?: number;
  targetFeatures?: number;
}

export function decodeFeatures(bytes: Uint8Array): FeatureBits {
  return {
    machineFeatures: readInteger(bytes, 0, UINT32),
    targetFeatures: readInteger(bytes, 4, UINT32),
  };
}

export function decodeRange(setting: MachineSetting, bytes: Uint8Array): ValueRange | undefined {
  // The GATT Specification Supplement defines the resistance range as three uint8 whole levels.
  const hasUint8Levels = setting === 'resistance' && bytes.length === 3;
  const { type, divisor } = hasUint8Levels ? { type: UINT8, divisor: 1 } : SETTING_FORMATS[setting];
  const [min, max, step] = [0, 1, 2].map((index) =>
    readInteger(bytes, index * type.byteCount, type),
  );
  if (min === undefined || max === undefined || step === undefined) return undefined;
  return { min: min / divisor, max: max / divisor, step: step / divisor };
}

/** Never rejects. A setting whose feature bit or range cannot be read is not controllable. */
export async function readCapabilities(
  connection: BleConnection,
  clock: Clock,
): Promise<MachineCapabilities> {
  const [featureBytes, targets] = await Promise.all([
    readOptionalCharacteristic(connection, MACHINE_FEATURE, clock),
    Promise.all(
      TARGET_FEATURES.map(async (target) => {
        const id = SUPPORTED_RANGE[target.setting];
        const bytes = await readOptionalCharacteristic(connection, id, clock);
        return { ...target, range: decodeRange(target.setting, bytes) };
      }),
    ),
  ]);
  const { targetFeatures = 0 } = decodeFeatures(featureBytes);
  const supportsControl = hasCharacteristic(connection, CONTROL_POINT);

  const ranges: MachineCapabilities['ranges'] = {};
  const controllableSettings: MachineSetting[] = [];
  for (const { setting, featureBit, defaultStep, range } of targets) {
    if (!range || range.max <= range.min) continue;
    ranges[setting] = { ...range, step: range.step > 0 ? range.step : defaultStep };
    if (supportsControl && isBitSet(targetFeatures, featureBit)) controllableSettings.push(setting);
  }
  // Some ellipticals list Treadmill Data beside their own, but they accept no speed target.
  const listedKinds = listFtmsSources(connection).map(({ machineKind }) => machineKind);
  const hasBelt =
    listedKinds.includes('treadmill') &&
    (listedKinds.length === 1 || controllableSettings.includes('speedKmh'));
  return { supportsControl, hasBelt, controllableSettings, ranges };
}
