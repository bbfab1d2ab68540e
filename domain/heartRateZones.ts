export const HEART_RATE_ZONES = [1, 2, 3, 4, 5] as const;
export type HeartRateZone = (typeof HEART_RATE_ZONES)[number];

export interface HeartRateZoneBounds {
  zone: HeartRateZone;
  minPct: number;
  maxPct: number;
  /** Inclusive. */
  minBpm: number;
  /** Inclusive. A heart rate above the maximum is in zone 5 too. */
  maxBpm: number;
}

const ZONE_1_MIN_PCT = 50;
const ZONE_WIDTH_PCT = 10;

/** A zone includes its lower bound. Returns `undefined` below 50 % of `maxHr`. */
export function getHeartRateZone(hr: number, maxHr: number): HeartRateZone | undefined {
  return HEART_RATE_ZONES.findLast((zone) => hr * 100 >= getMinPct(zone) * maxHr);
}

export function listHeartRateZones(maxHr: number): HeartRateZoneBounds[] {
  return HEART_RATE_ZONES.map((zone) => {
    const minPct = getMinPct(zone);
    const maxPct = minPct + ZONE_WIDTH_PCT;
    const minBpm = Math.ceil((minPct * maxHr) / 100);
    const maxBpm = maxPct === 100 ? maxHr : Math.ceil((maxPct * maxHr) / 100) - 1;
    return { zone, minPct, maxPct, minBpm, maxBpm };
  });
}

function getMinPct(zone: HeartRateZone): number {
  return ZONE_1_MIN_PCT + (zone - 1) * ZONE_WIDTH_PCT;
}
