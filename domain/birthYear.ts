import { PROFILE_LIMITS } from './profile';

/**
 * Returns the inclusive range of valid birth years. It always covers `storedBirthYear`, so that a
 * user who passes the maximum age can still save a profile.
 */
export function getBirthYearRange(
  currentYear: number,
  storedBirthYear = currentYear,
): { min: number; max: number } {
  const { ageYears } = PROFILE_LIMITS;
  return {
    min: Math.min(currentYear - ageYears.max, storedBirthYear),
    max: currentYear - ageYears.min,
  };
}
