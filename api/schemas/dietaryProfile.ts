import * as z from 'zod';

import { createTextSchema } from './text';

export const DIETARY_PREFERENCES = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'halal',
  'kosher',
  'lowCarb',
  'highProtein',
] as const;
export type DietaryPreference = (typeof DIETARY_PREFERENCES)[number];

export const DIETARY_LIMITS = { entryCount: 50, entryLength: 100, notesLength: 500 } as const;

const entryListSchema = z
  .array(createTextSchema(DIETARY_LIMITS.entryLength).min(1))
  .max(DIETARY_LIMITS.entryCount);

/** The body of PUT /dietary-profile. */
export const dietaryProfileSchema = z.object({
  /** `AllergenId` values and free-text entries. An empty list means "No allergies". */
  allergies: entryListSchema,
  /** `DietaryPreference` values and free-text entries. */
  preferences: entryListSchema,
  notes: createTextSchema(DIETARY_LIMITS.notesLength).optional(),
});
export type DietaryProfile = z.infer<typeof dietaryProfileSchema>;

/** The reply of GET and PUT /dietary-profile. `dietaryProfile` is null until the first save. */
export const dietaryProfileReplySchema = z.object({
  dietaryProfile: dietaryProfileSchema.nullable(),
});
