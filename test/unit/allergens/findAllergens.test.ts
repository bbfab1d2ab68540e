import fc from 'fast-check';

import { ALLERGEN_IDS } from '../../../domain/allergens/allergenIds';
import { findAllergens } from '../../../domain/allergens/findAllergens';

function listCases(textsByAllergy: Record<string, string[]>) {
  return Object.entries(textsByAllergy).flatMap(([allergy, texts]) =>
    texts.map((text) => [allergy, text] as const),
  );
}

function expectMatch(allergy: string, text: string) {
  expect(findAllergens(text, [allergy])).not.toEqual([]);
}

function expectNoMatch(allergy: string, text: string) {
  expect(findAllergens(text, [allergy])).toEqual([]);
}

describe('English text', () => {
  test('returns the allergen and the term of each match', () => {
    expect(
      findAllergens('Chicken satay with tahini and rice', ['peanut', 'sesame', 'egg']),
    ).toEqual([
      { allergen: 'peanut', term: 'satay' },
      { allergen: 'sesame', term: 'tahini' },
    ]);
  });

  test.each(
    listCases({
      celery: ['celeriac mash', 'mirepoix', 'vegetable stock'],
      crustacean: ['king prawns', 'lobster bisque', 'mixed seafood'],
      egg: ['2 eggs', 'mayonnaise', 'shakshuka', 'eggnog'],
      fish: ['anchovies', 'Worcestershire sauce', 'swordfish steak', 'Salade Niçoise'],
      gluten: ['couscous', 'soy sauce', 'two loaves', 'wholewheat wraps', 'rolled oats'],
      lupin: ['lupini beans'],
      milk: ['whey', 'ghee', 'crème fraîche', 'buttermilk', 'saag paneer'],
      mollusc: ['oyster sauce', 'spaghetti alle vongole'],
      mustard: ['Dijon dressing'],
      peanut: ['PEANUTS', 'groundnut oil', 'Pad-Thai', 'PB&J', 'mixed nuts', 'peanut butter'],
      sesame: ['hummus', 'za’atar'],
      soy: ['edamame', 'soybean oil', 'emulsifier (lecithins)'],
      sulphite: ['E220', 'E 224', 'sodium metabisulfite', 'dried apricots'],
      treeNut: ['pesto', 'marzipan', 'almond milk'],
    }),
  )('finds %s in "%s"', expectMatch);

  test.each(
    listCases({
      crustacean: ['crab apple'],
      egg: ['eggplant', 'veggies', 'rice cakes', 'corn tortillas'],
      fish: ['shellfish', 'gathering', 'adhering'],
      gluten: [
        'buckwheat',
        'rice noodles',
        'almond flour',
        'pan-fried chicken',
        'bone broth',
        'toasted seeds',
        'maltodextrin',
        'goat',
      ],
      milk: [
        'peanut butter',
        'coconut milk',
        'cocoa butter',
        'butternut squash',
        'lactic acid',
        'cream of tartar',
      ],
      mollusc: ['oyster mushrooms'],
      peanut: ['walnuts', 'pine nuts', 'peas', 'nutrition'],
      soy: ['sunflower lecithin', 'tamarind'],
      sulphite: ['raising agent', 'E2200'],
      treeNut: ['nutmeg', 'coconut', 'water chestnuts', 'peanuts', 'doughnut'],
    }),
  )('finds no %s in "%s"', expectNoMatch);

  test.each(['coconut, milk', 'coconut\nmilk', 'coconut - milk', 'coconut (milk)'])(
    'applies no exception across the separator in %j',
    (text) => expectMatch('milk', text),
  );

  test.each(['pea\u00adnut', 'pea\u200bnut', 'ｐｅａｎｕｔ', '30g_peanuts_'])(
    'normalizes %j',
    (text) => expectMatch('peanut', text),
  );
});

describe('German text', () => {
  test.each(
    listCases({
      celery: ['Knollenselleriepüree', 'Gemüsebrühe'],
      crustacean: ['Riesengarnelenspieß'],
      egg: ['1 Ei', 'Rührei', 'Hühnerei', 'Onsenei', 'Freilandeier'],
      fish: ['Räucherlachsstreifen', 'Thunfischsalat', 'Brathering', 'Senflachs'],
      gluten: [
        'Vollkornbrötchen',
        'Couscoussalat',
        'Brothälfte',
        'belegte Brote',
        'Kürbisteigtaschen',
      ],
      lupin: ['Süßlupinenmehl'],
      milk: ['Magerquark', 'Huettenkaese', 'Mozzarellakugeln', 'Fetawürfel'],
      mollusc: ['Miesmuscheln', 'Tintenfischringe'],
      mustard: ['Honigsenfsoße'],
      peanut: ['Erdnussmus', 'ERDNÜSSE', 'Erdnuesse', 'Erdnußöl'],
      sesame: ['Sesamöl'],
      soy: ['Räuchertofu'],
      sulphite: ['Rotweinessig'],
      treeNut: ['Walnusskerne', 'Cashewmus', 'Basilikumpesto'],
    }),
  )('finds %s in "%s"', expectMatch);

  test.each(
    listCases({
      egg: ['eine Scheibe Fleisch', 'Haferbrei mit Salbei', 'zuckerfreier Tee'],
      fish: ['Tintenfisch'],
      gluten: ['Buchweizenmehl', 'Reisnudeln', 'Steigung steigern'],
      milk: ['Kokosmilch', 'Soja-Joghurt', 'Erdnussbutter'],
      mollusc: ['Austernpilze'],
      mustard: ['Linsenfrikadelle'],
      peanut: ['Haselnüsse'],
      sulphite: ['Schweinefilet'],
      treeNut: ['Muskatnuss', 'Kokosnuss', 'Erdnüsse', 'ein Genuss'],
    }),
  )('finds no %s in "%s"', expectNoMatch);
});

describe('Spanish text', () => {
  test.each(
    listCases({
      celery: ['rama de apio'],
      crustacean: ['camarones'],
      egg: ['huevos revueltos', 'tortilla de patatas'],
      fish: ['atún', 'boquerones'],
      gluten: ['pan integral', 'cuscús'],
      lupin: ['altramuces'],
      milk: ['requesón', 'yogures'],
      mollusc: ['mejillones'],
      mustard: ['mostaza'],
      peanut: ['maníes', 'crema de cacahuate', 'frutos secos'],
      sesame: ['ajonjolí'],
      soy: ['salsa de soja'],
      sulphite: ['vino blanco'],
      treeNut: ['nueces', 'piñones'],
    }),
  )('finds %s in "%s"', expectMatch);

  test.each(
    listCases({
      egg: ['tortillas de maíz'],
      gluten: ['trigo sarraceno', 'harina de garbanzos'],
      milk: ['leche de almendras', 'lechuga', 'mantequilla de cacahuete'],
      treeNut: ['nuez moscada'],
    }),
  )('finds no %s in "%s"', expectNoMatch);
});

describe('"-free" statements', () => {
  test.each(
    listCases({
      gluten: ['gluten-free bread', 'glutenfreie Haferflocken', 'pan sin gluten'],
      milk: ['dairy-free yogurt'],
      peanut: [
        'Peanut-free',
        'peanut free snack',
        'erdnussfreier Riegel',
        'ohne Erdnüsse',
        'sin cacahuetes',
      ],
    }),
  )('clear %s in "%s"', expectNoMatch);

  test.each(
    listCases({
      egg: ['2 eggs free-range', 'Eier Freiland'],
      gluten: ['gluten-free wheat starch', 'gluten-free bread and pasta'],
      milk: [
        'lactose-free milk',
        'milk free from lactose',
        'laktosefreie Milch',
        'Milch frei von Laktose',
        'leche sin lactosa',
      ],
      peanut: [
        'peanut-free bar with peanuts',
        'peanut-free satay',
        'sugar-free peanut butter',
        'peanuts, free refills',
      ],
    }),
  )('do not clear %s in "%s"', expectMatch);
});

describe('labelled substitutes', () => {
  test.each(
    listCases({
      egg: ['vegan banana pancakes', 'mayonesa sin huevo'],
      fish: ['vegan fish sauce'],
      gluten: [
        'gluten-free whole-grain toast',
        'oats (certified gluten-free)',
        'glutenfreies Vollkornbrot',
        'pan integral sin gluten',
      ],
      milk: ['dairy-free Greek-style yogurt', 'veganer Frischkäse', 'quesos veganos'],
      peanut: ['peanut-free granola'],
      treeNut: ['tree nut-free pesto'],
    }),
  )('finds no %s in "%s"', expectNoMatch);

  test.each(
    listCases({
      egg: ['dairy-free pancakes'],
      gluten: [
        'gluten-free sauce with pasta',
        'pasta (gluten-free if needed)',
        'bread (not gluten-free)',
        'gluten-free\nbread',
        'pan con jamón sin gluten',
      ],
      milk: [
        'non-vegan cheese',
        'cheese, vegan sausage',
        'dairy-free whey',
        'non-dairy creamer',
        'pizza vegetal',
      ],
      peanut: ['tree nut-free granola'],
      treeNut: ['peanut-free granola', 'pine nut-free pesto'],
    }),
  )('finds %s in %j', expectMatch);
});

describe('typed allergies', () => {
  test.each(
    listCases({
      Dairy: ['cheddar'],
      shellfish: ['prawns', 'mussels'],
      nuts: ['peanuts', 'walnuts'],
      'kiwi, Sesame seeds': ['kiwis', 'tahini'],
      'allergic to eggs and durian': ['omelette', 'durians'],
      'soy milk': ['tofu'],
      'Soy alérgica al membrillo': ['dulce de membrillo'],
      'gluten free': ['couscous'],
      Erdnussallergie: ['satay'],
      mariscos: ['Garnelen'],
      strawberries: ['a strawberry', 'Erdbeerjoghurt', 'fresas'],
      Erdbeeren: ['strawberries'],
      lychees: ['one lychee'],
      yam: ['yams'],
      Quitten: ['Quittengelee', 'eine Quitte'],
      Preiselbeeren: ['Preiselbeermarmelade'],
      киви: ['Киви'],
    }),
  )('"%s" matches "%s"', expectMatch);

  test.each(
    listCases({
      Milk: ['oat milk'],
      'tree nuts': ['peanuts'],
      nutmeg: ['walnuts'],
      apple: ['pineapple'],
      peas: ['peach', 'peanuts'],
      rice: ['price'],
      'Soy alérgica al kiwi': ['tofu'],
      'kiwi (severe)': ['severe pain'],
      'a.*': ['rice'],
      ' , ': ['rice, beans'],
    }),
  )('"%s" does not match "%s"', expectNoMatch);
});

test('finds an allergen on its own line whatever text surrounds it', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('free', 'sin', 'ohne', 'coconut', 'thistle', 'plant'),
  );
  fc.assert(
    fc.property(
      textArbitrary,
      fc.constantFrom(...ALLERGEN_IDS),
      textArbitrary,
      (before, allergen, after) => expectMatch(allergen, `${before}\n${allergen}\n${after}`),
    ),
    { seed: 1, numRuns: 300 },
  );
});
