import { combineTerms, type FoodTerms } from '../termLists';

/** These may contain fish, crustaceans and molluscs alike. */
const MIXED_SEAFOOD_DISHES = {
  en: `paella, bouillabaisse, cioppino, cacciucco, frutti di mare, fruits de mer, fritto misto,
    chowder, ceviche, sushi, sashimi, cataplana, moqueca, laksa, tom yum, tom yam, xo sauce,
    jjamppong`,
  es: `mariscada, marinera, fideuá, zarzuela, caldereta, suquet, salpicón, cebiche, arroz a banda,
    arroz negro, mar y montaña`,
};

const VEGETABLE_DISHES = `vegetable paella, corn chowder, sushi rice`;
const VEGETARIAN_LABELS_ES = `vegano, vegana, vegetariano, vegetariana`;

export const FISH_TERMS: FoodTerms = {
  en: {
    names: `*fish*, seafood, anchovy, salmon, tuna, cod, haddock, hake, pollock, pollack, coley,
      saithe, whiting, ling, hoki, halibut, plaice, sole, flounder, turbot, brill, trout, char,
      steelhead, sockeye, coho, mackerel, sardine, pilchard, herring, sprat, brisling, whitebait,
      smelt, capelin, shad, bass, seabass, branzino, bream, seabream, snapper, grouper, tilapia,
      basa, swai, pangasius, carp, perch, pike, walleye, eel, unagi, mahi, marlin, barramundi,
      mullet, gurnard, pomfret, pompano, john dory, roughy, skate, shark, sturgeon, wahoo, cobia,
      albacore, skipjack, yellowfin, bluefin, yellowtail, amberjack, hamachi, maguro, bonito,
      hilsa, dorado, rohu, dory, lingcod, megrim, barracuda, snook, bluegill, crappie, porgy,
      croaker, conger, wrasse, menhaden, kanpachi, saba, sanma, ikan, poisson, saumon, pesce,
      scrod, ahi, opah, snoek, thon, cabillaud, truite, acciughe`,
    products: `${MIXED_SEAFOOD_DISHES.en}, lox, gravlax, gravadlax, kipper, rollmop, bacalhau,
      baccala, brandade, caviar, roe, ikura, tobiko, masago, mentaiko, bottarga, tarama,
      taramasalata, surimi, kamaboko, crab stick, crabstick, imitation crab, dashi, katsuobushi,
      niboshi, patis, prahok, anchoiade, gentleman's relish, furikake, ponzu, miso soup, nam pla,
      nuoc mam, nuoc cham, garum, colatura, bagoong, worcester, caesar, puttanesca, nicoise,
      tapenade, bagna cauda, pissaladiere, tonnato, tonno, green goddess, kedgeree,
      jansson's temptation, cullen skink, poke, nigiri, kimchi, pad thai, som tam, tom kha, larb,
      pho, thai curry, green curry, red curry, lutefisk, finnan haddie, bombay duck, chirashi,
      chikuwa, narutomaki, fumet, isinglass, marine collagen`,
    exceptions: `shellfish, shell fish, crayfish, crawfish, cuttlefish, jellyfish, selfish,
      salmonella, char grilled, char siu, salmonberry, ${VEGETABLE_DISHES}`,
    labels: `vegan, vegetarian, fish free`,
    substitutes: `${MIXED_SEAFOOD_DISHES.en}, fish sauce, dashi, miso soup, worcester, caesar, poke,
      kimchi, pad thai, pho, thai curry, green curry, red curry`,
  },
  de: {
    names: `fisch, meeresfrüchte, lachs, forelle, kabeljau, dorsch, skrei, hering, brathering,
      matjes, makrele, sardelle, anchovis, sprotte, scholle, seezunge, rotzunge, flunder, heilbutt,
      steinbutt, barsch, zander, hecht, karpfen, saibling, felchen, renke, maräne, schleie, wels*,
      waller, aal*, räucheraal, dorade, brasse, seeteufel, seewolf, steinbeißer, rotbarbe,
      meeräsche, loup de mer, *thun, egli*`,
    products: `kaviar, dashi, *rogen, bückling, labskaus, schillerlocke, sushi`,
    exceptions: `tintenfisch, spezifisch, grafisch, flachs*, lachsschinken, schweinelachs,
      lammlachs, adhering, turbotrain, *thering, hydrogen, nitrogen, estrogen, östrogen, drogen,
      welsh`,
    labels: `vegan, vegetarisch`,
  },
  es: {
    names: `pescado, pescadito, pescaíto, pez, frutos del mar, atún, bacalao, bacaladilla, merluza,
      pescadilla, anchoa, boquerón, sardina, sardinilla, caballa, jurel, arenque, trucha, lubina,
      róbalo, dorada, besugo, lenguado, rodaballo, rape, mero, emperador, cazón, tiburón, raya,
      anguila, angula, congrio, corvina, huachinango, pargo, mojarra, abadejo, fletán, palometa,
      panga, perca, carpa, lucio, melva, rosada, cabracho, esturión, filete de gallo`,
    products: `${MIXED_SEAFOOD_DISHES.es}, ventresca, mojama, hueva, gula, kokotxa, cococha,
      marmitako, brandada, esqueixada, salsa inglesa, salsa perrins, césar`,
    exceptions: `${combineTerms('cebolla, cebollas, patatas, papas, leche, linaza, esté', 'dorada')},
      esté dorado, estén dorados, lino dorado, rape seed`,
    labels: VEGETARIAN_LABELS_ES,
  },
};

export const CRUSTACEAN_TERMS: FoodTerms = {
  en: {
    names: `crustacean, crustacea, shellfish, shell fish, seafood, shrimp, prawn, crab, lobster,
      crayfish, crawfish, crawdad, langoustine, scampi, krill, yabby, barnacle, crevette, gamberi,
      gamberetti, gamberoni, aragosta, homard, ebi, goong, udang, jhinga, moreton bay bug`,
    products: `${MIXED_SEAFOOD_DISHES.en}, crabmeat, crabcake, crabstick, surimi, bisque, gumbo,
      jambalaya, etouffee, thermidor, newburg, nantua, surf and turf, surf n turf, surf & turf,
      saeujeot, belacan, belachan, terasi, kapi, bagoong, sambal, kimchi, har gow, siu mai, shumai,
      dim sum, tempura, california roll, pad thai, som tam, nasi goreng, char kway teow, thai curry,
      green curry, red curry, massaman, panang, chitosan, glucosamine`,
    exceptions: `crab apple, lobster mushroom, sambal oelek, tomato bisque, ${VEGETABLE_DISHES}`,
    labels: `vegan, vegetarian, shellfish free`,
    substitutes: `${MIXED_SEAFOOD_DISHES.en}, gumbo, jambalaya, kimchi, tempura, pad thai,
      thai curry, green curry, red curry`,
  },
  de: {
    names: `krebs, krebstier, krustentier, schalentier, meeresfrüchte, garnele, krabbe, hummer,
      languste, krevette, gamba, prawn, kaisergranat, seespinne`,
    products: `leipziger allerlei`,
    labels: `vegan, vegetarisch`,
  },
  es: {
    names: `crustáceo, marisco, frutos del mar, gamba, gambón, camarón, langostino, langosta,
      bogavante, cangrejo, jaiba, cigala, nécora, centollo, centolla, buey de mar, carabinero,
      quisquilla, percebe, galera, acocil`,
    products: `${MIXED_SEAFOOD_DISHES.es}, txangurro, aguachile, salsa americana`,
    labels: VEGETARIAN_LABELS_ES,
  },
};

export const MOLLUSC_TERMS: FoodTerms = {
  en: {
    names: `mollusc, mollusk, shellfish, shell fish, seafood, mussel, clam, oyster, scallop, squid,
      calamari, octopus, octopi, cuttlefish, snail, escargot, whelk, winkle, cockle, abalone, paua,
      conch, limpet, quahog, geoduck, moule, vongole, cozze, polpo, scungilli, littleneck, huitre,
      palourde, capesante, seppia, seppie, hotate, ika, tako`,
    products: `${MIXED_SEAFOOD_DISHES.en}, coquille, takoyaki, nero di seppia, clamato,
      stir fry sauce`,
    exceptions: `oyster mushroom, scalloped, twinkle, ${VEGETABLE_DISHES}`,
    labels: `vegan, vegetarian, shellfish free`,
    substitutes: `${MIXED_SEAFOOD_DISHES.en}, oyster sauce, stir fry sauce`,
  },
  de: {
    names: `weichtier, schalentier, meeresfrüchte, muschel, auster, tintenfisch, kalmar, kalamar,
      calamar, oktopus, krake, pulpo, sepia, sepien, schnecke`,
    exceptions: `austernpilz, austernseitling, austere, austerity, zimtschnecke, nussschnecke,
      mohnschnecke, rosinenschnecke, muschelnudel`,
    labels: `vegan, vegetarisch`,
  },
  es: {
    names: `molusco, marisco, frutos del mar, mejillón, almeja, ostra, ostión, vieira, zamburiña,
      berberecho, navaja, coquina, chirla, calamar, chipirón, chopito, puntillita, pota, choco,
      jibia, pulpo, pulpito, caracol, bígaro, cañaílla, lapa, abulón, choro, chorito, macha`,
    products: `${MIXED_SEAFOOD_DISHES.es}, raba, callo de hacha`,
    exceptions: `${combineTerms('seta, setas, seta de, setas de, hongo, hongos', 'ostra')},
      choco chip`,
    labels: VEGETARIAN_LABELS_ES,
  },
};
