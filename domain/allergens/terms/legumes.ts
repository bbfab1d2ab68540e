import { combineCompounds, combineTerms, type FoodTerms } from '../termLists';

export const SOY_TERMS: FoodTerms = {
  en: {
    names: `soy*, soya, soybean, soia, edamame, tofu, glycine max`,
    products: `tempeh, tempe, miso, natto, tamari, shoyu, yuba, okara, kinako, bean curd, beancurd,
      aburaage, agedashi, inari, mapo, sundubu, teriyaki, yakitori, yakisoba, sukiyaki, ponzu,
      hoisin, hoi sin, kikkoman, tahu, doufu, dubu, gyudon, oyakodon, katsudon, donburi,
      okonomiyaki, tonkatsu, jajangmyeon, chop suey, dan dan, mongolian beef, chicken adobo,
      pork adobo, impossible burger, kecap, ketjap, doenjang, gochujang, ssamjang, doubanjiang,
      douchi, black bean sauce,
      oyster sauce, stir fry sauce, liquid aminos, bulgogi, bibimbap, japchae, chow mein, lo mein,
      kung pao, char siu, general tso, pad see ew, nasi goreng, mie goreng, fried rice, ramen,
      gyoza, poke, tvp, hvp, vegetable protein, hydrolysed plant protein, hydrolyzed plant protein,
      lecithin, e322, e426, e479,
      ${combineTerms(
        'veggie, vegan, vegetarian, plant based, meatless',
        'burger, mince, sausage, meat, meatball, nugget',
      )}`,
    exceptions: `${combineTerms('sunflower, rapeseed, canola, egg', 'lecithin')},
      ${combineTerms('lecithin, lecithins', '(sunflower), (rapeseed), (from sunflower)')}, tamarind,
      tamarillo, chickpea miso`,
    labels: `soy free, soya free`,
    substitutes: `miso, teriyaki, hoisin, stir fry sauce, fried rice, ramen, poke, veggie burger`,
  },
  de: {
    names: `soja, sojabohne, tofu`,
    products: `miso*, lezithin, pflanzeneiweiß, fleischersatz, veggiehack, veggie hack,
      veganes hack`,
    exceptions: combineCompounds('sonnenblumen, raps', 'lecithin, lezithin'),
    labels: `sojafrei`,
  },
  es: {
    names: `soja, soya`,
    products: `lecitina, proteína vegetal, carne vegetal, hamburguesa vegetal, sillao`,
    exceptions: combineTerms('lecitina de, lecitinas de', 'girasol, colza'),
    labels: `sin soja, sin soya`,
  },
};

export const LUPIN_TERMS: FoodTerms = {
  en: { names: `*lupin*, lupine, lupini, tremoco, termis, turmus` },
  de: { names: `lupine, wolfsbohne, feigbohne`, products: `lopino` },
  es: { names: `altramuz, lupino, chocho, tarwi, tramús` },
};
