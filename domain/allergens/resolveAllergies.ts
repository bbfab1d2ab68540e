import { ALLERGEN_IDS, isAllergenId } from './allergenIds';
import { listInflections } from './inflections';
import { normalizeText } from './normalizeText';
import { createLabelPatterns } from './substituteLabels';
import { listPatterns, splitTerms, type FoodTerms } from './termLists';
import { TermMatcher } from './TermMatcher';
import { ALLERGEN_TERMS } from './terms/allergenTerms';
import { OTHER_FOOD_TERMS } from './terms/otherFoods';

/** A typed word of this length also matches inside a word, because it may be German. */
const MIN_TYPED_INFIX_LENGTH = 5;

const SEPARATOR_PATTERN = /[,;:.!?/&+()\n，、]|\s(?:and|or|und|oder|y|o|[-–])\s/gi;
const FILLER_SUFFIX_PATTERN = /(allergien?|intoleranz|unvertraglichkeit|frei|free)$/;
/** In "Soy alérgica", "soy" is Spanish for "I am". */
const SPANISH_VERB_PATTERN = /\bsoy (?:muy )?(?=alergic|intolerante|celiac[ao])/;
const WORD_PATTERN = /[\p{L}\p{M}\d]/u;
const FILLER_WORDS = new Set(
  `i m am have can t cannot eat a an to all any also raw fresh severe severely mild very allergy
  allergies allergic none please bitte ninguna intolerance intolerant sensitivity sensitive ich bin
  habe eine gegen auf alle auch kein keine roh rohe roher rohes starke schwere leichte allergisch
  tengo no puedo comer al el la los las sin alergia alergias alergico alergica intolerancia
  intolerante grave leve crudo cruda crudos crudas`.split(/\s+/),
);

export interface ResolvedAllergy {
  /** An `AllergenId`, or the user's own words for any other food. */
  allergen: string;
  matcher: TermMatcher;
  /** False if the words name no listed food, as after a typing error. */
  isRecognized: boolean;
}

function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

const getNamePatterns = memoize((terms: FoodTerms) => listPatterns(terms, 'names'));
const getExceptionPatterns = memoize((terms: FoodTerms) => listPatterns(terms, 'exceptions'));
const getNameMatcher = memoize(
  (terms: FoodTerms) => new TermMatcher(getNamePatterns(terms), getExceptionPatterns(terms)),
);
const getFoodMatcher = memoize(
  (terms: FoodTerms) =>
    new TermMatcher(
      [...getNamePatterns(terms), ...listPatterns(terms, 'products')],
      getExceptionPatterns(terms),
      { patterns: listPatterns(terms, 'substitutes'), labelPatterns: createLabelPatterns(terms) },
    ),
);

/** Splits at filler words: "Severe kiwi allergy" gives "kiwi". */
function extractFoodNames(entry: string): string[] {
  const foodNames = normalizeText(entry)
    .replace(SPANISH_VERB_PATTERN, '')
    .split(' ')
    .map((word) => word.replace(FILLER_SUFFIX_PATTERN, ''))
    .map((word) => (WORD_PATTERN.test(word) && !FILLER_WORDS.has(word) ? word : ','))
    .join(' ');
  return splitTerms(foodNames);
}

function resolveFoodName(foodName: string, entry: string): ResolvedAllergy[] {
  const inflections = listInflections(foodName);
  const knownFoods = [
    ...ALLERGEN_IDS.map((id) => ({ allergen: id, terms: ALLERGEN_TERMS[id] })),
    ...OTHER_FOOD_TERMS.map((terms) => ({ allergen: entry, terms })),
  ];

  const resolvedAllergies: ResolvedAllergy[] = [];
  let isKnownName = false;
  for (const { allergen, terms } of knownFoods) {
    const names = getNameMatcher(terms).findTerms(foodName);
    if (names.length > 0)
      resolvedAllergies.push({ allergen, matcher: getFoodMatcher(terms), isRecognized: true });
    isKnownName ||= names.some((name) => inflections.includes(name));
  }
  // Matching a known name as typed would bypass its exceptions: "Milk" would reject "oat milk".
  if (isKnownName) return resolvedAllergies;

  const patterns = inflections.map((form) =>
    form.length >= MIN_TYPED_INFIX_LENGTH ? form : ` ${form} `,
  );
  const isRecognized = resolvedAllergies.length > 0;
  return [
    ...resolvedAllergies,
    { allergen: entry, matcher: new TermMatcher(patterns), isRecognized },
  ];
}

const resolveAllergy = memoize((allergy: string): ResolvedAllergy[] => {
  if (isAllergenId(allergy))
    return [
      { allergen: allergy, matcher: getFoodMatcher(ALLERGEN_TERMS[allergy]), isRecognized: true },
    ];
  return splitTerms(allergy.replace(SEPARATOR_PATTERN, ',')).flatMap((entry) =>
    extractFoodNames(entry).flatMap((foodName) => resolveFoodName(foodName, entry)),
  );
});

/** `allergies` holds `AllergenId` values and free text in English, German or Spanish. */
export function resolveAllergies(allergies: readonly string[]): ResolvedAllergy[] {
  return [...new Set(allergies)].flatMap((allergy) => resolveAllergy(allergy));
}
