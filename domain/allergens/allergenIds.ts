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
