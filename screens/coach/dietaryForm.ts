import type { TFunction } from 'i18next';
import * as z from 'zod';

import {
  DIETARY_LIMITS,
  dietaryProfileSchema,
  type DietaryProfile,
} from '../../api/schemas/dietaryProfile';
import { isAllergenId } from '../../domain/allergens/allergenIds';
import { splitTerms } from '../../domain/allergens/termLists';

const formValuesSchema = z.object({
  hasNoAllergies: z.boolean(),
  allergenIds: z.array(z.string()),
  otherAllergies: z.string(),
  preferences: z.array(z.string()),
  notes: z.string(),
});
export type DietaryFormValues = z.infer<typeof formValuesSchema>;

export function convertToFormValues(profile: DietaryProfile | null): DietaryFormValues {
  const { allergies = [], preferences = [], notes = '' } = profile ?? {};
  return {
    hasNoAllergies: profile !== null && allergies.length === 0,
    allergenIds: allergies.filter(isAllergenId),
    otherAllergies: allergies.filter((allergy) => !isAllergenId(allergy)).join(', '),
    preferences,
    notes,
  };
}

function listAllergies({ allergenIds, otherAllergies }: DietaryFormValues): string[] {
  return [...new Set([...allergenIds, ...splitTerms(otherAllergies)])];
}

export function createDietaryFormSchema(
  t: TFunction,
): z.ZodType<DietaryProfile, DietaryFormValues> {
  const { shape } = dietaryProfileSchema;
  return formValuesSchema
    .refine((values) => values.hasNoAllergies || listAllergies(values).length > 0, {
      path: ['hasNoAllergies'],
      error: t('dietary.errors.unanswered'),
    })
    .refine((values) => shape.allergies.safeParse(listAllergies(values)).success, {
      path: ['otherAllergies'],
      error: t('dietary.errors.allergies', DIETARY_LIMITS),
    })
    .refine((values) => shape.notes.safeParse(values.notes).success, {
      path: ['notes'],
      error: t('dietary.errors.notes', DIETARY_LIMITS),
    })
    .transform((values) => ({
      allergies: listAllergies(values),
      preferences: values.preferences,
      notes: values.notes.trim() || undefined,
    }));
}
