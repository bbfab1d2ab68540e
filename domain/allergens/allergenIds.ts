/** The 14 allergens of EU food labelling. */
export const ALLERGEN_IDS = [
  'celery',
  'crustacean',
  'egg',
  'fish',
  'gluten',
  'lupin',
  'milk',
  'mollusc',
  'mustard',
  'peanut',
  'sesame',
  'soy',
  'sulphite',
  'treeNut',
] as const;

export type AllergenId = (typeof ALLERGEN_IDS)[number];

export function isAllergenId(value: string): value is AllergenId {
  return ALLERGEN_IDS.some((id) => id === value);
}
