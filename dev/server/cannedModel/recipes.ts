import type { MealType } from '../../../api/schemas/coach';
import type { Language } from '../../../domain/preferences';
import { FOODS, type Food } from './foods';

export interface Recipe {
  mealType: MealType;
  name: Record<Language, string>;
  portions: { food: Food; amountG: number }[];
  kcal: number;
}

/** The last recipe of each meal type is vegan and has none of the 14 labelled allergens. */
export const RECIPES: Recipe[] = [
  {
    mealType: 'breakfast',
    name: {
      en: 'Blueberry overnight oats',
      de: 'Haferflocken mit Heidelbeeren',
      es: 'Avena con arándanos',
    },
    portions: [
      { food: FOODS.oats, amountG: 60 },
      { food: FOODS.yogurt, amountG: 170 },
      { food: FOODS.blueberries, amountG: 100 },
    ],
    kcal: 450,
  },
  {
    mealType: 'breakfast',
    name: { en: 'Spinach omelette', de: 'Spinatomelett', es: 'Tortilla de espinacas' },
    portions: [
      { food: FOODS.eggs, amountG: 180 },
      { food: FOODS.spinach, amountG: 80 },
      { food: FOODS.avocado, amountG: 90 },
    ],
    kcal: 420,
  },
  {
    mealType: 'breakfast',
    name: { en: 'Chia and banana bowl', de: 'Chia-Bananen-Bowl', es: 'Bol de chía y plátano' },
    portions: [
      { food: FOODS.chia, amountG: 45 },
      { food: FOODS.banana, amountG: 150 },
      { food: FOODS.blueberries, amountG: 100 },
    ],
    kcal: 410,
  },
  {
    mealType: 'lunch',
    name: { en: 'Chicken and rice bowl', de: 'Hähnchen mit Reis', es: 'Bol de pollo con arroz' },
    portions: [
      { food: FOODS.chicken, amountG: 160 },
      { food: FOODS.rice, amountG: 90 },
      { food: FOODS.broccoli, amountG: 150 },
      { food: FOODS.oliveOil, amountG: 10 },
    ],
    kcal: 650,
  },
  {
    mealType: 'lunch',
    name: {
      en: 'Chickpea and avocado bowl',
      de: 'Kichererbsen-Avocado-Bowl',
      es: 'Bol de garbanzos y aguacate',
    },
    portions: [
      { food: FOODS.chickpeas, amountG: 220 },
      { food: FOODS.avocado, amountG: 90 },
      { food: FOODS.tomatoes, amountG: 150 },
      { food: FOODS.oliveOil, amountG: 10 },
    ],
    kcal: 620,
  },
  {
    mealType: 'snack',
    name: { en: 'Banana with peanuts', de: 'Banane mit Erdnüssen', es: 'Plátano con cacahuetes' },
    portions: [
      { food: FOODS.banana, amountG: 120 },
      { food: FOODS.peanuts, amountG: 30 },
    ],
    kcal: 280,
  },
  {
    mealType: 'snack',
    name: { en: 'Apple with almonds', de: 'Apfel mit Mandeln', es: 'Manzana con almendras' },
    portions: [
      { food: FOODS.apple, amountG: 180 },
      { food: FOODS.almonds, amountG: 30 },
    ],
    kcal: 270,
  },
  {
    mealType: 'snack',
    name: {
      en: 'Apple with pumpkin seeds',
      de: 'Apfel mit Kürbiskernen',
      es: 'Manzana con pipas de calabaza',
    },
    portions: [
      { food: FOODS.apple, amountG: 180 },
      { food: FOODS.pumpkinSeeds, amountG: 30 },
    ],
    kcal: 260,
  },
  {
    mealType: 'dinner',
    name: {
      en: 'Baked salmon with potatoes',
      de: 'Ofenlachs mit Kartoffeln',
      es: 'Salmón al horno con patatas',
    },
    portions: [
      { food: FOODS.salmon, amountG: 160 },
      { food: FOODS.potatoes, amountG: 300 },
      { food: FOODS.spinach, amountG: 120 },
      { food: FOODS.oliveOil, amountG: 10 },
    ],
    kcal: 690,
  },
  {
    mealType: 'dinner',
    name: { en: 'Red lentil stew', de: 'Linseneintopf', es: 'Guiso de lentejas' },
    portions: [
      { food: FOODS.lentils, amountG: 120 },
      { food: FOODS.tomatoes, amountG: 200 },
      { food: FOODS.spinach, amountG: 100 },
      { food: FOODS.oliveOil, amountG: 15 },
    ],
    kcal: 620,
  },
];
