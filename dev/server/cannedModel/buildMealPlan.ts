import { MEAL_TYPES, type Meal, type MealPlan } from '../../../api/schemas/coach';
import type { Language } from '../../../domain/preferences';
import type { PromptData } from '../../../server/src/coach/buildPrompt';
import type { Food, FoodGroup } from './foods';
import { RECIPES, type Recipe } from './recipes';

const GROUPS_EXCLUDED_BY_PREFERENCE = new Map<string, FoodGroup[]>([
  ['vegetarian', ['meat', 'fish']],
  ['vegan', ['meat', 'fish', 'egg', 'milk']],
  ['pescatarian', ['meat']],
  ['halal', ['meat']],
  ['kosher', ['meat']],
  ['lowCarb', ['starch']],
]);

function listExcludedTerms({ dietaryProfile, rejectedTerms = [] }: PromptData): string[] {
  const { allergies = [], preferences = [] } = dietaryProfile ?? {};
  const groups = preferences.flatMap((name) => GROUPS_EXCLUDED_BY_PREFERENCE.get(name) ?? []);
  return [...allergies, ...rejectedTerms, ...groups];
}

function isExcluded({ en, de, es, groups }: Food, excludedTerms: string[]): boolean {
  const description = [en, de, es, ...groups].join(' ').toLowerCase();
  return excludedTerms.some((term) => description.includes(term.toLowerCase()));
}

function convertToMeal({ mealType, name, portions, kcal }: Recipe, language: Language): Meal {
  const unit = language === 'es' ? 'g de' : 'g';
  const ingredients = portions.map(({ food, amountG }) => `${amountG} ${unit} ${food[language]}`);
  return { mealType, name: name[language], ingredients, kcal };
}

/** Takes the first recipe of each meal type that the dietary profile allows. */
export function buildMealPlan(data: PromptData): MealPlan {
  const excludedTerms = listExcludedTerms(data);
  const allowedRecipes = RECIPES.filter(({ portions }) =>
    portions.every(({ food }) => !isExcluded(food, excludedTerms)),
  );
  const recipes = MEAL_TYPES.flatMap(
    (mealType) => allowedRecipes.find((recipe) => recipe.mealType === mealType) ?? [],
  );
  return { meals: recipes.map((recipe) => convertToMeal(recipe, data.language)) };
}
