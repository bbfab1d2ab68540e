import type { FoodTerms, TermLists } from '../termLists';
import { SINGLE_FOODS } from './singleFoods';

/** Each list reads "English | German | Spanish". A family's members are its `products`. */
const FOOD_FAMILIES: readonly TermLists[] = [
  {
    names: `allium | lauchgewächs | aliácea`,
    products: `onion, garlic, leek, shallot, scallion, chive | zwiebel, lauch, porree,
      schalotte | cebolla, cebolleta, cebollino, ajo, puerro`,
  },
  {
    names: `berry | beeren* | baya, frutos rojos, frutos del bosque`,
    products: `*berry, *berries, *currant, *currants | *beere, *beeren, erdbeer, himbeer,
      heidelbeer, blaubeer, brombeer | fresa, frambuesa, arándano, mora, grosella`,
  },
  {
    names: `citrus, citrus fruit | zitrus, zitrusfrüchte | cítrico`,
    products: `lemon, lemonade, lime, orange, grapefruit, mandarin, clementine, tangerine, satsuma,
      pomelo, yuzu, kumquat, bergamot | zitrone, limette, apfelsine, pampelmuse | limón, lima,
      naranja, toronja`,
  },
  {
    names: `legume, pulse | hülsenfrucht, hülsenfrüchte | legumbre, leguminosa`,
    products: `bean, lentil, pea, chickpea, peanut, soy*, tofu, tempeh, edamame, *lupin*, hummus,
      falafel, dal | bohne, linse, erbse, erdnuss, soja | alubia, judía, frijol, haba, lenteja,
      guisante, garbanzo, cacahuete, altramuz`,
  },
  {
    names: `nightshade | nachtschatten | solanácea`,
    products: `tomato, potato, aubergine, eggplant, pepper, chili, chilli, cayenne, goji,
      ketchup | tomate, kartoffel, paprika | patata, papa, berenjena, pimiento, pimentón, chile`,
    exceptions: `sweet potato, black pepper | süßkartoffel`,
  },
  {
    names: `red meat, alpha gal | rotes fleisch | carne roja`,
    products: `beef, veal, steak, pork, ham, bacon, sausage, lamb, mutton, venison, gelatin | rind*,
      kalb, schwein, schinken, speck, wurst, lamm* | ternera, res, cerdo, jamón, chorizo, cordero`,
  },
  {
    names: `stone fruit | steinobst | fruta de hueso, frutas de hueso`,
    products: `peach, nectarine, plum, prune, apricot, cherry | pfirsich, nektarine, pflaume,
      zwetschge, aprikose, kirsch | melocotón, durazno, nectarina, ciruela, albaricoque, cereza`,
  },
];

function selectColumn({ names, products, exceptions }: TermLists, columnIndex: number): TermLists {
  const selectTerms = (termList = ''): string => termList.split('|')[columnIndex] ?? '';
  return {
    names: selectTerms(names),
    products: selectTerms(products),
    exceptions: selectTerms(exceptions),
  };
}

/** Foods outside the 14 allergens, so that one typed in any language is found in all three. */
export const OTHER_FOOD_TERMS: readonly FoodTerms[] = [...SINGLE_FOODS, ...FOOD_FAMILIES].map(
  (row) => ({ en: selectColumn(row, 0), de: selectColumn(row, 1), es: selectColumn(row, 2) }),
);
