import { roundToDigits } from '../../utils/numbers';
import type { SpeedUnit } from '../device';
import type { ValueRange } from '../machine';
import { getElapsedMs } from './elapsedTime';
import { KMH_PER_SPEED_UNIT } from './settings';
import type { SettingReport } from './settingState';
import { floorToRange } from './valueRange';

/** A belt can stop between two packets, so an older speed does not show that it still runs. */
const MAX_SPEED_AGE_MS = 1500;

/** `starting` and `stopping` last from a command or a console key until the data shows its effect. */
export type BeltPhase = 'stationary' | 'starting' | 'running' | 'stopping';

export function getBeltPhaseAtSpeed(phase: BeltPhase, speedKmh: number): BeltPhase {
  if (speedKmh > 0) return phase === 'stopping' ? 'stopping' : 'running';
  return phase === 'starting' ? 'starting' : 'stationary';
}

export function isSpeedReportRecent(report: SettingReport, timeMs: number): boolean {
  return getElapsedMs(report.receivedAtMs, timeMs) <= MAX_SPEED_AGE_MS;
}

interface SpeedBounds {
  currentKmh: number;
  limitKmh: number;
  range: ValueRange;
}

/** A speed above the limit passes only as a slow-down. Returns `undefined` for no command. */
export function applySpeedLimit(
  speedKmh: number,
  { currentKmh, limitKmh, range }: SpeedBounds,
): number | undefined {
  if (speedKmh <= limitKmh || speedKmh < currentKmh) return speedKmh;
  const limitedKmh = floorToRange(limitKmh, range);
  const isIncrease = limitedKmh - currentKmh > range.step / 2;
  return isIncrease && limitedKmh <= limitKmh ? limitedKmh : undefined;
}

/** Rounds to the command's resolution of 0.01: down to stay within a limit, up at the minimum. */
export function convertToCommandUnit(speedKmh: number, unit: SpeedUnit, range: ValueRange): number {
  const countHundredths = (valueKmh: number): number =>
    roundToDigits((100 * valueKmh) / KMH_PER_SPEED_UNIT[unit], 3);
  const minHundredths = Math.ceil(countHundredths(range.min));
  return Math.max(minHundredths, Math.floor(countHundredths(speedKmh))) / 100;
}
