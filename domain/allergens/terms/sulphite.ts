import { combineTerms, type FoodTerms } from '../termLists';

export const SULPHITE_TERMS: FoodTerms = {
  en: {
    names: `sulphite, sulfite, sulphiting, sulfiting, sulphur dioxide, sulfur dioxide, sulphur,
      sulfur, e220, e221, e222, e223, e224, e225, e226, e227, e228, so2`,
    products: `wine, champagne, prosecco, sherry, port, madeira, marsala, vermouth, chardonnay,
      sauvignon, merlot, riesling, pinot, chianti, cider, beer, balsamic, grape must, grape juice,
      coq au vin, bourguignon, raisin, sultana, prune, maraschino, glace cherry, candied,
      mixed peel, mincemeat, fruit cake, fruitcake, trail mix, desiccated coconut, cordial,
      bottled lemon juice, bottled lime juice, pickled onion, sauerkraut, horseradish sauce, dijon,
      instant mash, sausage,
      ${combineTerms(
        'dried, sundried, dehydrated',
        'fruit, apricot, apple, peach, pear, mango, pineapple, papaya, fig, tomato, potato',
      )}`,
    exceptions: `raising, unsulphured, unsulfured, root beer, ginger beer`,
  },
  de: {
    names: `sulfit, sulphit, schwefel, schwefeldioxid`,
    products: `wein, kirschwein, tischwein, sekt*, wermut, cidre, traubenmost, traubensaft,
      trockenobst, trockenfrucht, trockenfrüchte, trockenpflaume, dörr, backobst, backpflaume,
      rosine, sultanine, studentenfutter, kandiert, orangeat, zitronat, meerrettich, kokosraspel,
      püreepulver, kloßteig,
      ${combineTerms(
        'getrocknete, getrockneten, getrockneter',
        'früchte, aprikose, marille, äpfel, mango, ananas, feige, pflaume, tomate',
      )}`,
    exceptions: `schwein, weintraube, weinbeere, weinblatt, weinblätter, weinstein, weinsäure,
      weinberg, sektion, sektor`,
  },
  es: {
    names: `sulfito, azufre, dióxido de azufre, anhídrido sulfuroso`,
    products: `vino, cava, champán, jerez, oporto, vermut, sidra, sangría, cerveza, mosto, módena,
      orejón, pasa, pasita, fruta seca, frutas secas, fruta deshidratada, frutas deshidratadas,
      fruta desecada, fruta confitada, coco rallado, salchicha,
      ${combineTerms(
        'albaricoque, albaricoques, higo, higos, tomate, tomates, mango',
        'seco, deshidratado',
      )}`,
    exceptions: `pasa nada, qué pasa`,
  },
};
