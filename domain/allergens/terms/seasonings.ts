import { combineTerms, type FoodTerms } from '../termLists';

export const CELERY_TERMS: FoodTerms = {
  en: {
    names: `celery, celeriac, celeri, sedano, apium`,
    products: `stock, broth, bouillon, consomme, gravy, mirepoix, soffritto, bouquet garni, lovage,
      waldorf, remoulade, bloody mary, virgin mary, v8, vegetable juice, old bay, ketchup,
      giardiniera, caponata, minestrone, ribollita, bolognese, ragu, osso buco, gumbo, jambalaya,
      etouffee, chowder, stuffing, vegetable soup, chicken soup, chicken noodle soup, chicken salad,
      tuna salad, ants on a log`,
  },
  de: {
    names: `sellerie, eppich*, zeller*`,
    products: `brühe, brühwürfel, *fond, suppengrün, suppengemüse, suppenwürze, suppenwürfel,
      wurzelwerk, wurzelgemüse, gemüsesuppe, gemüsesaft, hühnersuppe, kräutersalz, liebstöckel`,
  },
  es: {
    names: `apio, apionabo`,
    products: `caldo, consomé, fumet, fondo de verdura, sopa de verdura, sopa juliana, boloñesa,
      levístico`,
  },
};

export const MUSTARD_TERMS: FoodTerms = {
  en: {
    names: `mustard, moutarde, senape, sinapis, sarson`,
    products: `dijon*, mostarda, kasundi, karashi, mizuna, wasabi, piccalilli, pickle, gherkin,
      relish, vinaigrette, mayonnaise, mayo, aioli, remoulade, gribiche, ravigote, tartar sauce,
      tartare, barbecue sauce, bbq sauce, burger sauce, cumberland sauce, salad cream,
      salad dressing, french dressing, ranch, caesar, thousand island, coleslaw, potato salad,
      egg salad, deviled, devilled, rarebit, croque, stroganoff, curry, curried, vindaloo, sambar,
      rasam, achar, tadka, panch phoron`,
    exceptions: `curry leaf, pickled`,
  },
  de: {
    names: `senf, mostrich, mostert`,
    products: `curry, majonäse, *mayo, gewürzgurke, essiggurke, cornichon, salatdressing,
      kartoffelsalat, eiersalat, rinderroulade, grillsauce, grillsoße`,
    exceptions: combineTerms('linsen, erbsen, riesen, ochsen', 'fa, fl, fr, fu, fi', ''),
  },
  es: {
    names: `mostaza, jenabe`,
    products: `vinagreta, mayonesa, mahonesa, salsa tártara, salsa barbacoa, salsa rosa, césar,
      pepinillo, ensaladilla`,
  },
};

export const SESAME_TERMS: FoodTerms = {
  en: {
    names: `sesame, sesamum, benne, benniseed, gingelly, simsim, til, tahini`,
    products: `tahina, tehina, hummus, houmous, hommus, hoummos, humous, humus, halva, halvah,
      halwa, halawa, baba ghanoush, baba ganoush, baba ghanouj, baba ganush, babaganoush, moutabal,
      mutabal, tarator, falafel, shawarma, za'atar, zaatar, zatar, zahtar, manakish, dukkah, dukka,
      gomasio, gomashio, goma, gomaae, furikake, shichimi, togarashi, simit, pasteli, tilgul,
      everything bagel, everything seasoning, burger bun, seeded bread, seeded roll, multiseed,
      mixed seed, seed mix, bibimbap, bulgogi, japchae, kimbap, gimbap, dan dan, bang bang, poke,
      california roll, seaweed salad, wakame salad, prawn toast, hoisin, hoi sin, sabich, musabaha,
      barazek, koulouri, gomae, nerigoma, rayu`,
  },
  de: {
    names: `sesam, tahin`,
    products: `halva, körnerbrot, körnerbrötchen, mehrkornbrot, mehrkornbrötchen, saatenbrot,
      saatenmischung, saatenmix, körnermischung`,
  },
  es: {
    names: `sésamo, ajonjolí`,
    products: `mezcla de semillas, semillas variadas, pan de semillas, pan de hamburguesa, mole,
      pipián, regañá`,
  },
};
