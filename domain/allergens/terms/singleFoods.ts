import type { TermLists } from '../termLists';

/** Each list reads "English | German | Spanish". */
export const SINGLE_FOODS: readonly TermLists[] = [
  {
    names: `apple | apfel, äpfel | manzana`,
    products: `applesauce, cider, waldorf | | sidra`,
    exceptions: `pineapple | granatapfel, erdapfel`,
  },
  {
    names: `apricot | aprikose, marille | albaricoque, damasco, chabacano`,
    products: `| | orejón`,
  },
  { names: `asparagus | spargel | espárrago` },
  {
    names: `aubergine, eggplant, brinjal | melanzani | berenjena`,
    products: `moussaka, ratatouille, baba ghanoush, caponata`,
  },
  { names: `avocado | avocado | aguacate, palta`, products: `guacamole, guac` },
  { names: `banana, plantain | banane | plátano, banano` },
  {
    names: `bean | bohne | alubia, judía, frijol, poroto, haba, habichuela`,
    products: `cannellini, borlotti, edamame | | fabada`,
  },
  {
    names: `beef, veal | rind, kalb | ternera, res, vacuno, buey`,
    products: `steak, brisket, bolognese, pastrami, burger`,
    exceptions: `tamarind, *grind*, lemon rind, orange rind | *rinde`,
  },
  {
    names: `bell pepper, sweet pepper, red pepper, green pepper, yellow pepper, *peppers,
      capsicum | paprika | pimiento, pimentón`,
    products: `ratatouille, ajvar, romesco | | pisto, gazpacho`,
  },
  {
    names: `black pepper, peppercorn | pfeffer | pimienta`,
    products: `pepper`,
    exceptions: `peppermint, bell pepper, sweet pepper, red pepper | pfefferminz`,
  },
  { names: `blueberry, bilberry | heidelbeer, blaubeer | arándano` },
  { names: `broccoli | brokkoli | brócoli, brécol` },
  { names: `buckwheat | buchweizen | trigo sarraceno, alforfón`, products: `soba, kasha` },
  {
    names: `cabbage | *kohl, kohlroulade, sauerkraut, krautsalat | col, repollo`,
    products: `coleslaw, slaw, kimchi`,
  },
  {
    names: `carrot | karotte, möhre, mohrrübe, rüebli | zanahoria`,
    products: `mirepoix, coleslaw | suppengrün`,
  },
  {
    names: `cherry | kirsch | cereza, guinda`,
    exceptions: `cherry tomato | kirschtomate, cherrytomate | tomate cherry, tomates cherry`,
  },
  { names: `chicken, poultry | huhn, hühner, hähnchen, hendl, geflügel | pollo, gallina` },
  {
    names: `chickpea, chick pea | kichererbse | garbanzo`,
    products: `hummus, houmous, falafel, gram flour, besan, chana, aquafaba`,
  },
  {
    names: `chili, chilli, chile | chili, peperoni | guindilla, ají`,
    products: `cayenne, jalapeno, chipotle, harissa, sriracha, sambal, tabasco, gochujang`,
  },
  { names: `cinnamon | zimt | canela`, products: `garam masala, five spice, chai` },
  {
    names: `cocoa, cacao, chocolate | kakao, schoko, schokolade | cacao`,
    products: `brownie, mocha, nutella, ganache`,
  },
  { names: `coconut | kokos, kokosnuss | coco`, products: `laksa, korma, thai curry` },
  { names: `coriander, cilantro | koriander | cilantro` },
  {
    names: `corn, maize, sweetcorn | mais | maíz, elote, choclo`,
    products: `cornmeal, cornflour, cornstarch, cornflake, cornbread, popcorn, polenta, grits,
      hominy, nachos, taco, tortilla chip | | maicena, palomita, arepa, tamal`,
  },
  {
    names: `cucumber | gurke | pepino`,
    products: `gherkin, tzatziki, raita | | pepinillo, gazpacho`,
  },
  { names: `dill | dill* | eneldo` },
  { names: `fig | feige | higo, breva` },
  { names: `flax, flaxseed, linseed | leinsamen, leinsaat, leinöl | lino, linaza` },
  {
    names: `garlic | knoblauch | ajo`,
    products: `aioli, pesto, tzatziki, hummus | | alioli, ajillo`,
  },
  {
    names: `gelatin, gelatine | gelatine | gelatina, grenetina`,
    products: `aspic, marshmallow, panna cotta`,
  },
  {
    names: `grape | traube | uva`,
    products: `raisin, sultana, wine | rosine | pasa, vino`,
    exceptions: `raising`,
  },
  { names: `hemp | hanf | cáñamo` },
  {
    names: `honey | honig | miel`,
    products: `honeyed, honeycomb, baklava`,
    exceptions: `| honigmelone`,
  },
  { names: `kiwi, kiwifruit | kiwi | kiwi` },
  { names: `lamb, mutton | lamm*, hammel | cordero` },
  {
    names: `lemon | zitrone | limón`,
    products: `lemonade, lemony | | limonada`,
    exceptions: `| zitronengras`,
  },
  {
    names: `lentil | linse | lenteja`,
    products: `dal, dhal, daal, dahl, mujadara`,
    exceptions: `linseed`,
  },
  { names: `lime | limette | lima`, exceptions: `lima bean` },
  { names: `mango | mango | mango`, products: `amchur`, exceptions: `| mangold` },
  { names: `melon, watermelon, cantaloupe, honeydew | melone | melón, sandía` },
  { names: `mint, peppermint, spearmint | minz | menta, hierbabuena` },
  {
    names: `mushroom, fungi | pilz, champignon | seta, champiñón, hongo`,
    products: `shiitake, porcini, portobello, cremini, chanterelle, funghi, quorn | pfifferling,
      seitling | boletus, níscalo`,
  },
  {
    names: `oat, oatmeal | hafer | avena`,
    products: `oatcake, oatmilk, porridge, granola, muesli, flapjack | müsli`,
  },
  { names: `olive | olive | aceituna, oliva`, products: `tapenade, kalamata` },
  {
    names: `onion, shallot, scallion | zwiebel, schalotte | cebolla, cebolleta, chalota`,
    products: `mirepoix, soffritto | | sofrito`,
  },
  {
    names: `orange | apfelsine | naranja`,
    products: `marmalade, mandarin, clementine, tangerine, satsuma`,
  },
  { names: `papaya, pawpaw | papaya | papaya` },
  { names: `peach, nectarine | pfirsich, nektarine | melocotón, durazno, nectarina` },
  { names: `pear | birne | pera` },
  {
    names: `pea | erbse | guisante, arveja, chícharo`,
    products: `mangetout, petits pois`,
    exceptions: `| kichererbse`,
  },
  { names: `pineapple | ananas* | piña` },
  { names: `plum, prune | pflaume, zwetschge | ciruela`, exceptions: `plum tomato` },
  { names: `pomegranate | granatapfel | granada`, products: `grenadine` },
  { names: `poppy, poppyseed | mohn | amapola` },
  {
    names: `pork, pig | schwein | cerdo, puerco`,
    products: `ham, bacon, gammon, lard, pancetta, prosciutto, salami, pepperoni,
      sausage | schinken, speck, wurst, kassler | jamón, tocino, panceta, chorizo, salchicha`,
  },
  {
    names: `potato | kartoffel, erdapfel | patata, papa`,
    products: `fries, hash brown, gnocchi, rosti, aloo | pommes`,
  },
  { names: `raspberry | himbeer | frambuesa` },
  {
    names: `rice | reis | arroz`,
    products: `risotto, paella, pilaf, pilau, biryani, basmati, sushi, congee`,
    exceptions: `| *preis*, kreis*`,
  },
  { names: `spinach | spinat | espinaca`, products: `saag, palak, spanakopita` },
  {
    names: `strawberry | erdbeer | fresa, fresón, frutilla`,
    products: `mixed berry | beerenmix, gemischte beeren | frutos rojos`,
  },
  { names: `sunflower | sonnenblume | girasol` },
  {
    names: `tomato | tomate, paradeiser | tomate, jitomate`,
    products: `ketchup, passata, marinara, pomodoro, arrabbiata, bolognese, shakshuka, caprese,
      pizza | | gazpacho, salmorejo, pico de gallo`,
  },
  { names: `turkey | pute*, truthahn | pavo` },
  { names: `yeast | hefe | levadura`, products: `marmite, bread, beer` },
  {
    names: `zucchini, courgette | zucchini | calabacín, calabacita`,
    products: `zoodle, ratatouille`,
  },
];
