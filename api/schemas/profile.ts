import * as z from 'zod';

import { PROFILE_LIMITS, SEXES, UNIT_SYSTEMS, type Profile } from '../../domain/profile';

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** The body of PUT /profile. The age limit depends on the date, so the route checks it. */
export const profileSchema = z.object({
  birthYear: z.int(),
  sex: z.enum(SEXES),
  heightCm: createRangeSchema(PROFILE_LIMITS.heightCm),
  weightKg: createRangeSchema(PROFILE_LIMITS.weightKg),
  goalWeightKg: createRangeSchema(PROFILE_LIMITS.weightKg).optional(),
  maxHr: createRangeSchema(PROFILE_LIMITS.maxHr).int(),
  restingHr: createRangeSchema(PROFILE_LIMITS.restingHr).int().optional(),
  thresholdPowerW: createRangeSchema(PROFILE_LIMITS.thresholdPowerW).int().optional(),
  units: z.enum(UNIT_SYSTEMS),
}) satisfies z.ZodType<Profile>;

/** The reply of GET and PUT /profile. `profile` is null before onboarding. */
export const profileReplySchema = z.object({ profile: profileSchema.nullable() });
