import { getElapsedMs } from '../../utils/clock';
import { roundToDigits } from '../../utils/numbers';
import type { SpeedUnit } from '../device';
import type { ValueRange } from '../machine';
import { KMH_PER_SPEED_UNIT } from './settings';
import { NOISE_TOLERANCE, type SettingReport } from './settingState';
import { floorToRange } from './valueRange';

/** A belt can stop between two packets, so an older speed does not show that it still runs. */
const MAX_SPEED_AGE_MS = 1500;
/** A belt whose range begins near 0 still starts at about this speed. */
const TYPICAL_START_SPEED_KMH = 1;

/** `starting` and `stopping` last from a command or a console key until the data shows its effect. */
export type BeltPhase = 'stationary' | 'starting' | 'running' | 'stopping';

export function getBeltPhaseAtSpeed(phase: BeltPhase, speedKmh: number): BeltPhase {
  if (speedKmh > 0) return phase === 'stopping' ? 'stopping' : 'running';
  return phase === 'starting' ? 'starting' : 'stationary';
}

export function isSpeedReportRecent(report: SettingReport, timeMs: number): boolean {
  return getElapsedMs(report.receivedAtMs, timeMs) <= MAX_SPEED_AGE_MS;
}

/** Above this speed, a command for `minSpeedKmh` slows even a belt that reads it as mph. */
export function exceedsStartSpeed(speedKmh: number, minSpeedKmh: number): boolean {
  const startSpeedKmh = Math.max(minSpeedKmh, TYPICAL_START_SPEED_KMH);
  return speedKmh > startSpeedKmh * KMH_PER_SPEED_UNIT.mph + NOISE_TOLERANCE;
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
