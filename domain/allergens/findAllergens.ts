import { normalizeText } from './normalizeText';
import { resolveAllergies } from './resolveAllergies';

export interface AllergenMatch {
  /** An `AllergenId`, or the user's own words for any other food. */
  allergen: string;
  /** The term that matched, in lower case and without accents, such as "satay". */
  term: string;
}

/**
 * Returns the foods in `text` that conflict with `allergies`. The English, German and Spanish terms
 * always apply together, because a stored plan or a model's reply may not be in the app's language.
 */
export function findAllergens(text: string, allergies: readonly string[]): AllergenMatch[] {
  const normalizedText = normalizeText(text);
  return resolveAllergies(allergies).flatMap(({ allergen, matcher }) =>
    matcher.findTerms(normalizedText).map((term) => ({ allergen, term })),
  );
}
