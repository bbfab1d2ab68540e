import { findAllergens, type AllergenMatch } from '../allergens/findAllergens';
import { removeMarkup } from './replyText';

interface MealText {
  name: string;
  ingredients: readonly string[];
}

/** Checks the text as it is displayed, so that markup inside a word cannot hide a food. */
export function findReplyAllergens(
  markdown: string,
  allergies: readonly string[],
): AllergenMatch[] {
  return findAllergens(removeMarkup(markdown), allergies);
}

/** Checks every text field. Each has its own line, so that two ingredients never form a phrase. */
export function findMealPlanAllergens(
  { meals }: { meals: readonly MealText[] },
  allergies: readonly string[],
): AllergenMatch[] {
  const fields = meals.flatMap(({ name, ingredients }) => [name, ...ingredients]);
  return findReplyAllergens(fields.join('\n'), allergies);
}
