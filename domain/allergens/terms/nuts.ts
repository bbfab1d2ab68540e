import { combineCompounds, combineTerms, type FoodTerms } from '../termLists';

/** A nut of no stated kind counts as a peanut too, because most mixes contain peanuts. */
export const PEANUT_TERMS: FoodTerms = {
  en: {
    names: `peanut, groundnut, earthnut, goober, arachis, arachide, nut`,
    products: `pb, pbj, pb2, nutty, satay, sate, satai, gado gado, pad thai, phad thai, padthai,
      kung pao, kung po, gong bao, massaman, panang, kare kare, mafe, maafe, domoda, suya, pecel,
      karedok, ketoprak, rojak, kacang, nasi lemak, som tam, som tum, dan dan, bang bang, chikki,
      poha, chivda, bhel puri, bombay mix, moongphali, mole, bamba, trail mix, granola, muesli bar,
      nougat, praline, brittle, snickers, reese, m&m, cracker jack, butterfinger, fluffernutter,
      mandelona, beernut, nutter butter, skippy, jif, pindakaas, pindasaus, amendoim, shengdana,
      nkatenkwan`,
    exceptions: `${combineTerms(
      'tree, pine, brazil, cashew, pecan, macadamia, pistachio, hazel, tiger, kola, shea',
      'nut',
    )}, arachidonic`,
    labels: `peanut free, nut free`,
    substitutes: `trail mix, granola, muesli bar, pad thai`,
  },
  de: {
    names: `erdnuss, erdnüsse, aschanti, nuss, nüsse`,
    products: `satay, satesauce, satesoße, satespieß, studentenfutter, *flips, müsliriegel,
      krokant`,
    exceptions: `${combineCompounds(
      `hasel, wal, baum, para, pekan, pecan, cashew, macadamia, kokos, muskat, butter, zedern,
        tiger`,
      'nuss, nüsse',
    )}, genuss*`,
    labels: `erdnussfrei, nussfrei`,
    substitutes: `müsliriegel`,
  },
  es: {
    names: `cacahuete, cacahuate, maní, fruto seco, frutos secos`,
    products: `mezcla de nueces, nueces mixtas, nueces variadas, garrapiñada, garrapiñado,
      palanqueta, encacahuatado, salsa macha, pipián, ocopa, carapulcra, mazapán, turrón, guirlache,
      conguito`,
    labels: `sin cacahuete, sin cacahuate, sin maní`,
  },
};

export const TREE_NUT_TERMS: FoodTerms = {
  en: {
    names: `nut, tree nut, treenut, almond, hazelnut, hazlenut, pistacchio, noix, filbert, cobnut,
      walnut, cashew, pecan, pistachio, macadamia, brazil nut, pine nut, pinenut, pine kernel,
      pignoli, pinoli, chestnut, candlenut, beechnut, amande, mandorla, mandorle, nocciola,
      nocciole, noisette, badam, kaju`,
    products: `nutty, marzipan, nutmeat, nutroast, nutbutter, amandine, frangipan, pithivier,
      paris brest, bastilla, larabar, nakd, kind bar, rocky road, toblerone, praline, nougat,
      gianduja, gianduia, nutella, ferrero, amaretto, amaretti, frangelico, nocino, orgeat, pesto,
      romesco, tarator, muhammara, dukkah, dukka, fesenjan, satsivi, korma, pasanda, peshwari,
      butter chicken, tikka masala, waldorf, baklava, maamoul, kunafa, knafeh, macaron, macaroon,
      financier, friand, dacquoise, bakewell, torta caprese, dubai chocolate, battenberg, biscotti,
      cantuccini, florentine, panforte, torrone, churchkhela, charoset, pastilla, mortadella,
      marron, granola, muesli, bircher, trail mix, prunus dulcis, juglans, corylus, anacardium`,
    exceptions: `water chestnut, chestnut mushroom, tiger nut, monkey nut, kola nut, soy nut,
      beurre noisette`,
    labels: `nut free, tree nut free`,
    substitutes: `pesto, granola, muesli, bircher, trail mix`,
  },
  de: {
    names: `nuss, nüsse, haselnuss, walnuss, paranuss, pekannuss, schalenfrucht, schalenfrüchte,
      schalenobst, mandel, pekan, pecan, pistazie, pinienkern, zedernkern, marone, maroni,
      kastanie`,
    products: `nugat, krokant, persipan, pesto, korma, makrone, müsli, studentenfutter, bienenstich,
      zimtstern, lebkuchen, stollen, vanillekipferl, linzer, mozartkugel, bethmännchen,
      spekulatius`,
    exceptions: `${combineCompounds('erd, kokos, muskat, butter, tiger', 'nuss, nüsse')}, genuss*,
      erdmandel, wasserkastanie`,
    labels: `nussfrei`,
    substitutes: `pesto, müsli`,
  },
  es: {
    names: `fruto seco, frutos secos, fruto de cáscara, frutos de cáscara, frutos con cáscara, nuez,
      almendra, avellana, anacardo, marañón, merey, cajú, pistacho, pistache, pacana, pecana, piñón,
      castaña`,
    products: `almendrado, mazapán, turrón, guirlache, crocanti, garrapiñada, ajoblanco, ajo blanco,
      pepitoria, nogada, polvorón, panellet, tarta de santiago, nocilla`,
    exceptions: `nuez moscada, nuez de coco, castaña de agua, castañas de agua, arroz marrón,
      azúcar marrón, pastilla de caldo`,
    labels: `sin frutos secos`,
  },
};
