import type { AllergenId } from '../../../domain/allergens/allergenIds';
import type { Language } from '../../../domain/preferences';

export type FoodGroup = AllergenId | 'meat' | 'starch';

export interface Food extends Record<Language, string> {
  groups: FoodGroup[];
}

export const FOODS = {
  almonds: { en: 'almonds', de: 'Mandeln', es: 'almendras', groups: ['treeNut'] },
  apple: { en: 'apple', de: 'Apfel', es: 'manzana', groups: [] },
  avocado: { en: 'avocado', de: 'Avocado', es: 'aguacate', groups: [] },
  banana: { en: 'banana', de: 'Banane', es: 'plátano', groups: [] },
  blueberries: { en: 'blueberries', de: 'Heidelbeeren', es: 'arándanos', groups: [] },
  broccoli: { en: 'broccoli', de: 'Brokkoli', es: 'brócoli', groups: [] },
  chia: { en: 'chia seeds', de: 'Chiasamen', es: 'semillas de chía', groups: [] },
  chicken: { en: 'chicken breast', de: 'Hähnchenbrust', es: 'pechuga de pollo', groups: ['meat'] },
  chickpeas: { en: 'chickpeas', de: 'Kichererbsen', es: 'garbanzos', groups: [] },
  eggs: { en: 'eggs', de: 'Eier', es: 'huevos', groups: ['egg'] },
  lentils: { en: 'red lentils', de: 'rote Linsen', es: 'lentejas rojas', groups: [] },
  oats: { en: 'oats', de: 'Haferflocken', es: 'avena', groups: ['gluten', 'starch'] },
  oliveOil: { en: 'olive oil', de: 'Olivenöl', es: 'aceite de oliva', groups: [] },
  peanuts: { en: 'peanuts', de: 'Erdnüsse', es: 'cacahuetes', groups: ['peanut'] },
  potatoes: { en: 'potatoes', de: 'Kartoffeln', es: 'patatas', groups: ['starch'] },
  pumpkinSeeds: { en: 'pumpkin seeds', de: 'Kürbiskerne', es: 'pipas de calabaza', groups: [] },
  rice: { en: 'brown rice', de: 'Naturreis', es: 'arroz integral', groups: ['starch'] },
  salmon: { en: 'salmon', de: 'Lachs', es: 'salmón', groups: ['fish'] },
  spinach: { en: 'spinach', de: 'Spinat', es: 'espinacas', groups: [] },
  tomatoes: { en: 'tomatoes', de: 'Tomaten', es: 'tomates', groups: [] },
  yogurt: { en: 'Greek yogurt', de: 'griechischer Joghurt', es: 'yogur griego', groups: ['milk'] },
} satisfies Record<string, Food>;
