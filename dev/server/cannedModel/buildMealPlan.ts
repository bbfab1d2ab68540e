import { MEAL_TYPES, type Meal, type MealPlan } from '../../../api/schemas/coach';
import { findMealPlanAllergens } from '../../../domain/coach/replyAllergens';
import type { Language } from '../../../domain/preferences';
import type { PromptData } from '../../../server/src/coach/buildPrompt';
import type { FoodGroup } from './foods';
import { RECIPES, type Recipe } from './recipes';

const GROUPS_EXCLUDED_BY_PREFERENCE = new Map<string, FoodGroup[]>([
  ['vegetarian', ['meat', 'fish']],
  ['vegan', ['meat', 'fish', 'egg', 'milk']],
  ['pescatarian', ['meat']],
  ['halal', ['meat']],
  ['kosher', ['meat']],
  ['lowCarb', ['starch']],
]);

function suitsPreferences({ portions }: Recipe, preferences: string[]): boolean {
  const excludedGroups = preferences.flatMap(
    (name) => GROUPS_EXCLUDED_BY_PREFERENCE.get(name) ?? [],
  );
  return portions.every(({ food }) => !food.groups.some((group) => excludedGroups.includes(group)));
}

function convertToMeal({ mealType, name, portions, kcal }: Recipe, language: Language): Meal {
  const unit = language === 'es' ? 'g de' : 'g';
  const ingredients = portions.map(({ food, amountG }) => `${amountG} ${unit} ${food[language]}`);
  return { mealType, name: name[language], ingredients, kcal };
}

/** Takes the first recipe of each meal type that the dietary profile allows. */
export function buildMealPlan({
  dietaryProfile,
  rejectedTerms = [],
  language,
}: PromptData): MealPlan {
  const { allergies = [], preferences = [] } = dietaryProfile ?? {};
  const excludedFoods = [...allergies, ...rejectedTerms];
  const allowedMeals = RECIPES.filter((recipe) => suitsPreferences(recipe, preferences))
    .map((recipe) => convertToMeal(recipe, language))
    .filter((meal) => findMealPlanAllergens({ meals: [meal] }, excludedFoods).length === 0);
  return {
    meals: MEAL_TYPES.flatMap(
      (mealType) => allowedMeals.find((meal) => meal.mealType === mealType) ?? [],
    ),
  };
}
