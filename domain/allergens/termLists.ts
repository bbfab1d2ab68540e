import { LANGUAGES, type Language } from '../preferences';
import { listPlurals } from './inflections';
import { normalizeText } from './normalizeText';

/**
 * Each list is comma-separated and in the singular. A `*` at the start or the end of a term stands
 * for any letters and overrides `MIN_INFIX_LENGTHS`.
 */
export interface TermLists {
  /** The food itself and its kinds. A typed allergy that contains one of these maps to the food. */
  names: string;
  /** Derived ingredients, additives, and dishes whose usual recipe contains the food. */
  products?: string;
  /** A name or a product that lies wholly inside one of these is no match. */
  exceptions?: string;
  /** Words that declare a product to be made without the food, such as "vegan". */
  labels?: string;
  /** The names and products that are no match beside one of `labels`. */
  substitutes?: string;
}

export type FoodTerms = Record<Language, TermLists>;

/**
 * A term of this length also matches inside a word. English terms do so because German compounds
 * borrow them, as in "Mozzarellakugel".
 */
const MIN_INFIX_LENGTHS: Record<Language, number> = { en: 6, de: 4, es: Infinity };

export function splitTerms(termList: string): string[] {
  return termList
    .split(',')
    .map((term) => term.trim())
    .filter((term) => term !== '');
}

/** Returns a term list with each of `firstParts` before each of `lastParts`. */
export function combineTerms(firstParts: string, lastParts: string, separator = ' '): string {
  const lastTerms = splitTerms(lastParts);
  return splitTerms(firstParts)
    .flatMap((firstTerm) => lastTerms.map((lastTerm) => firstTerm + separator + lastTerm))
    .join(',');
}

/** Like `combineTerms`, for both spellings of a German compound: "Sojamilch" and "Soja-Milch". */
export function combineCompounds(firstParts: string, lastParts: string): string {
  return `${combineTerms(firstParts, lastParts, '')},${combineTerms(firstParts, lastParts)}`;
}

function transliterateUmlauts(term: string): string {
  return term.replaceAll('ä', 'ae').replaceAll('ö', 'oe').replaceAll('ü', 'ue');
}

function convertToPatterns(term: string, language: Language): string[] {
  // Normalization made each `*` a token. Removing it with its spaces removes that word boundary.
  if (term.includes('*')) return [` ${term} `.replaceAll(' * ', '')];

  const forms = language === 'de' ? [term] : [term, ...listPlurals(term, language)];
  const isInfix =
    term.length >= MIN_INFIX_LENGTHS[language] && (language === 'de' || !term.includes(' '));
  return isInfix
    ? forms.filter((form) => form === term || !form.startsWith(term))
    : forms.map((form) => ` ${form} `);
}

/** Returns one list of every language as substrings of normalized text. A space is a word boundary. */
export function listPatterns(foodTerms: FoodTerms, listName: keyof TermLists): string[] {
  return LANGUAGES.flatMap((language) => {
    const terms = splitTerms(foodTerms[language][listName] ?? '');
    const spellings = new Set([...terms, ...terms.map(transliterateUmlauts)]);
    return splitTerms(normalizeText([...spellings].join(','))).flatMap((term) =>
      convertToPatterns(term, language),
    );
  });
}
