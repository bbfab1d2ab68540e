export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export interface Profile {
  birthYear: number;
  sex: Sex;
  heightCm: number;
  /** The latest weight entry. */
  weightKg: number;
  goalWeightKg?: number;
  maxHr: number;
  restingHr?: number;
  thresholdPowerW?: number;
  units: UnitSystem;
}

/** Inclusive limits, shared by the forms and the server. */
export const PROFILE_LIMITS = {
  ageYears: { min: 13, max: 100 },
  heightCm: { min: 100, max: 250 },
  weightKg: { min: 20, max: 400 },
  maxHr: { min: 100, max: 230 },
  restingHr: { min: 30, max: 120 },
  thresholdPowerW: { min: 30, max: 600 },
} as const;

export function estimateMaxHr(ageYears: number): number {
  return 220 - ageYears;
}
