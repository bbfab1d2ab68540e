import { normalizeText } from './normalizeText';
import { splitTerms, type FoodTerms } from './termLists';

/** These may stand between a label and its food, as in "gluten-free seeded bread". */
const MODIFIERS = `plain, natural, organic, unsweetened, light, greek, style, vanilla, chocolate,
  banana, blueberry, berry, basil, protein, grated, shredded, sliced, sour, ice, cream, cottage,
  whole, grain, wholegrain, wholemeal, multigrain, seeded, white, brown, rolled, steel, cut,
  overnight, all, purpose, oat, bread, sourdough, burger, pizza, tortilla, integral, integrales,
  rallado, griego`;

/** These negate or narrow the next label: "tree nut-free granola" may contain peanuts. */
const NEGATIONS = `not, non, no, nicht, tree, pine`;

export interface LabelPatterns {
  /** Matches the normalized text before a labelled food. */
  prefixPattern: RegExp;
  /** Matches the normalized text after a labelled food. */
  suffixPattern: RegExp;
}

/** Without any term, the result matches nothing. */
function joinAlternatives(...termLists: (string | undefined)[]): string {
  const terms = splitTerms(normalizeText(termLists.join(',')));
  return terms.length > 0 ? `(?:${terms.join('|')})` : '(?!)';
}

/** A label precedes its food in English and German, and follows it in Spanish or in parentheses. */
export function createLabelPatterns({ en, de, es }: FoodTerms): LabelPatterns {
  const modifiers = `(?:${joinAlternatives(MODIFIERS)} ){0,3}`;
  const negation = joinAlternatives(NEGATIONS);
  const prefixLabel = `${joinAlternatives(en.labels, de.labels)}(?:e[mnrs]?)?`;
  const suffixLabel = `${joinAlternatives(es.labels)}s?`;
  const parenthesizedLabel = `\\( (?:certified )?(?:${prefixLabel}|${suffixLabel}) \\)`;
  // `[a-z]*` is the rest of a compound, as in "veganer Frischkäse".
  return {
    prefixPattern: new RegExp(`(?<! ${negation}) ${prefixLabel} ${modifiers}[a-z]*$`),
    suffixPattern: new RegExp(`^[a-z]* (?:${modifiers}${suffixLabel}|${parenthesizedLabel}) `),
  };
}
