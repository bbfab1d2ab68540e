import type { TFunction } from 'i18next';

const TRANSLATED_CATEGORIES = [
  'cycling',
  'rowing',
  'running',
  'strength',
  'boxing',
  'yoga',
  'stepper',
  'elliptical',
] as const;

/** The operator can publish any other category, which is shown as written, with a capital. */
export function formatCategory(t: TFunction, category: string): string {
  const translatedCategory = TRANSLATED_CATEGORIES.find((candidate) => candidate === category);
  return translatedCategory
    ? t(`stream.categories.${translatedCategory}`)
    : category.charAt(0).toUpperCase() + category.slice(1);
}
