import { combineCompounds, combineTerms, type FoodTerms } from '../termLists';

const BREADS = `*bread*, toast, toastie, loaf, bun, roll, bap, bagel, baguette, brioche, challah,
  ciabatta, focaccia, panini, bruschetta, crostini, grissini, crouton, crumb, panko, sourdough,
  dough, pumpernickel, pita, pitta, naan, roti, chapati, chapatti, paratha, puri, bhatura, lavash,
  simit, matzo, matzah, tortilla, wrap, sandwich, burger, hot dog, hotdog, blt, croque, rarebit,
  banh mi, pretzel, cracker, rusk, crumpet, panzanella, fattoush`;

const PASTAS = `pasta, spaghetti, macaroni, penne, fusilli, rotini, farfalle, rigatoni, ziti,
  linguine, linguini, fettuccine, tagliatelle, pappardelle, bucatini, capellini, orecchiette,
  conchiglie, ditalini, orzo, vermicelli, lasagne, lasagna, cannelloni, ravioli, tortellini,
  gnocchi, carbonara, minestrone, pastitsio, mac and cheese, mac n cheese, mac & cheese, noodle,
  udon, ramen, soba, somen, yakisoba, chow mein, lo mein, dumpling, gyoza, wonton, potsticker,
  dim sum, bao, momo, mandu, manti, pierogi, pelmeni`;

const PASTRIES = `pastry, filo, phyllo, shortcrust, pie, tart, pasty, quiche, galette, croissant,
  pain au chocolat, danish, strudel, baklava, borek, spanakopita, samosa, wellington, en croute,
  cake, cupcake, cheesecake, shortcake, fruitcake, sponge, muffin, scone, biscuit, biscotti, cookie,
  brownie, blondie, wafer, waffle, pancake, crepe, blini, doughnut, donut, churro, eclair,
  profiterole, cannoli, tiramisu, trifle, panettone, crumble, cobbler, flapjack, yorkshire pudding,
  oreo`;

/** Oats count, as in EU labelling, unless they are called gluten-free. */
export const GLUTEN_TERMS: FoodTerms = {
  en: {
    names: `gluten, *wheat*, barley, rye, spelt, kamut, khorasan, triticale, einkorn, emmer, durum,
      triticum, coeliac, celiac`,
    products: `${BREADS}, ${PASTAS}, ${PASTRIES}, oat*, porridge, granola, muesli, bircher, cereal,
      bran, weetabix, flour, floured, wholemeal, wholegrain, whole grain, multigrain, graham, atta,
      maida, semolina, suji, sooji, rava, upma, farina, farine, frumenty, harees, haleem, tarhana,
      sfoglia, knafeh, kunafa, knish, kolache, bannock, injera, farro, freekeh, bulgur, bulghur,
      bulgar, burghul, couscous, cous cous, fregola, tabbouleh, tabouleh, tabouli, kibbeh, seitan,
      malt, malted, malty, beer, ale, lager, stout, brewer's yeast, marmite, vegemite, soy sauce,
      soya sauce, shoyu, teriyaki, hoisin, ponzu, gochujang, miso, oyster sauce, worcester, roux,
      bechamel, veloute, gravy, stuffing, batter, tempura, katsu, schnitzel, milanese, nugget,
      fish finger, fish stick, fishcake, fish and chips, croquette, arancini, fritter, meatball,
      meatloaf, sausage, surimi, pizza, calzone, lahmacun, burrito, quesadilla, fajita, chimichanga,
      gyro, doner, shawarma, okonomiyaki, liquorice, licorice`,
    exceptions: `${combineTerms(
      `rice, corn, maize, buckwheat, chickpea, gram, lentil, pea, bean, soy, soya, lupin, almond,
        coconut, hazelnut, peanut, chestnut, tapioca, cassava, potato, arrowroot, quinoa, millet,
        sorghum, teff, amaranth, flaxseed, seed, hemp, banana, carob, mustard, konjac`,
      'flour',
    )},
      ${combineTerms('rice, corn, chickpea, lentil, quinoa', 'pasta, spaghetti, penne, fusilli')},
      ${combineTerms(
        `rice, glass, cellophane, kelp, shirataki, konjac, zucchini, courgette, sweet potato,
        mung bean`,
        'noodle, vermicelli',
      )}, ${combineTerms('rice, quinoa, millet, buckwheat', 'porridge, bran')},
      ${combineTerms(
        'wholegrain, whole grain',
        `rice, brown rice, basmati, corn, yellow corn, maize, popcorn, quinoa, millet, sorghum,
        buckwheat, mustard`,
      )},
      ${combineTerms(
        'gluten free',
        `oat, rolled oat, oatmeal, porridge, granola, muesli, cereal, flour, bread, breadcrumb,
        toast, bun, roll, bagel, pita, wrap, tortilla, cracker, pasta, spaghetti, penne, fusilli,
        noodle, pizza, pancake, waffle, muffin, cake, cookie, biscuit, soy sauce, sausage, beer`,
      )}, buckwheat, breadfruit, sweetbread, breadth, oath, rice cake, corn cake, rice cracker,
      corn tortilla, lettuce wrap, rice paper roll, spaghetti squash, tamari soy sauce, tart cherry,
      tart apple, crumbled, ginger ale, ginger beer, root beer, battery, batteries, bulgaricus,
      bulgarian, foam roll, wrap up, toasted, toasting, broth, brother`,
  },
  de: {
    names: `weizen, roggen, gerste, dinkel, grünkern, emmer*, zöliakie`,
    products: `hafer, getreide, vollkorn, mehrkorn, mehl, grieß, graupe, kleie, schrot, malz, müsli,
      brot, brötchen, semmel, schrippe, weckerl, stulle, toast, brezel, breze, brezn, laugen,
      knäcke, zwieback, brösel, paniert, panade, teig, teigtasche, teigware, nudel, pasta, penne,
      pizza, bagel, pita*, naan, *ramen, ramen*, udon*, panko, crêpe, tarte*, *tarte, kamut, *wrap,
      *wraps, spätzle, knöpfle, maultasche, knödel, kloß, klöße, nockerl, kuchen, torte, gebäck,
      keks, plätzchen, biskuit, waffel, krapfen, hörnchen, kipferl, stollen, streusel, hefezopf,
      zimtschnecke, spekulatius, schmarrn, palatschinke, frikadelle, bulette, hackbraten,
      fischstäbchen, sojasauce, sojasoße, soja sauce, soja soße, *bier, bier*, radler, taboule`,
    exceptions: `${combineCompounds(
      `reis, mais, buchweizen, kichererbsen, linsen, erbsen, soja, lupinen, mandel, kokos,
        kartoffel, tapioka, hirse, quinoa, teff, hanf, leinsamen, guarkern, johannisbrotkern`,
      'mehl',
    )}, ${combineCompounds('reis, mais, glas, linsen, kichererbsen, konjak, zucchini', 'nudel')},
      ${combineCompounds('reis, mais', 'waffel, grieß')},
      ${combineTerms(
        'glutenfreie, glutenfreier, glutenfreies, glutenfreiem, glutenfreien',
        `hafer, müsli, porridge, mehl, brot, vollkornbrot, knäckebrot, brötchen, toast, toastbrot,
        wraps, wrap, nudel, pasta, spaghetti, pizza, sojasauce, sojasoße`,
      )}, buchweizen, pseudogetreide, vollkornreis, vollkorn reis, maistortilla, johannisbrot,
      mehlig, geschrotet, schmalz, gebacken, steige, steigt, steigung, steigst, batterie,
      bulgarisch, starte*`,
  },
  es: {
    names: `trigo, cebada, centeno, espelta, escanda, celiaquía, celíaco, celíaca`,
    products: `avena, harina, enharinado, sémola, salvado, malta, gofio, cuscús, tabulé, cerveza,
      pan, panecillo, bollo, bolillo, mollete, chapata, hogaza, tostada, tosta, biscote, picatoste,
      crutón, colín, miga, bocadillo, bocata, montadito, emparedado, torta, hamburguesa, fideo,
      fideuá, espagueti, macarrón, tallarín, lasaña, canelón, raviol, ñoqui, masa, hojaldre,
      empanada, empanadilla, empanado, empanizado, empanizada, rebozado, rebozada, milanesa,
      croqueta, albóndiga, besamel, salmorejo, gazpacho, ajoblanco, galleta, bizcocho, magdalena,
      tarta, pastel, tortita, panqueque, crepa, gofre, cruasán, ensaimada, rosquilla, buñuelo,
      torrija, alfajor, polvorón, barquillo, salsa de soja, salsa de soya`,
    // "Pan" is also an English word.
    exceptions: `${combineTerms(
      'harina de',
      'arroz, maíz, garbanzo, lenteja, almendra, coco, soja, yuca, quinoa, mijo, trigo sarraceno',
    )},
      ${combineTerms(
        'pasta de, fideos de, espaguetis de',
        'arroz, maíz, lenteja, garbanzo, calabacín',
      )}, ${combineTerms('pasta de', 'curry, sésamo, cacahuete, cacao, ají')},
      ${combineTerms(
        `tortita de, tortitas de, torta de, tortas de, tortilla de, tortillas de, masa de,
        sémola de`,
        'arroz, maíz',
      )},
      ${combineTerms(
        'tortilla',
        'española, francesa, de patata, de papa, de huevo, de clara, de espinaca',
      )},
      ${combineTerms(
        `avena, harina, pan, pan integral, tostada, tostadas, pasta, fideos, espaguetis, galletas,
        cereales, granola, pizza, salsa de soja`,
        'sin gluten',
      )}, ${combineTerms('almendras, avellanas, nueces, semillas, pipas', 'tostadas')},
      trigo sarraceno, brotes de, brotes tiernos, brotes verdes, masa muscular, masa corporal,
      ${combineTerms('pan', 'fried, fry, seared, sear, roasted, grilled, cooked, sauce')},
      ${combineTerms(
        `frying, sheet, one, the, in a, hot, stick, nonstick, grill, baking, roasting, large,
        small`,
        'pan',
      )}`,
  },
};
