import type { TFunction } from 'i18next';

import { isAllergenId } from '../../domain/allergens/allergenIds';

/** Names each distinct allergen once, such as "Peanuts, kiwi". */
export function formatAllergens(t: TFunction, items: readonly { allergen: string }[]): string {
  const names = items.map(({ allergen }) =>
    isAllergenId(allergen) ? t(`dietary.allergens.${allergen}`) : allergen,
  );
  return [...new Set(names)].join(', ');
}
