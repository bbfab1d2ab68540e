import type { LabelPatterns } from './substituteLabels';

/** No pattern is shorter: a one-letter word has a space on each side. */
const PREFIX_LENGTH = 3;
/** Holds a negation, a label and three modifiers. */
const CONTEXT_LENGTH = 80;

const ABSENCE_PATTERNS: LabelPatterns = {
  prefixPattern: / (ohne|sin|libres? de) $/,
  // "Eggs free range" and "Milch frei von Laktose" still contain the food.
  suffixPattern: /^(s? free(?! (range|run|roaming|from|of) )| frei(?! von )|frei(e[mnrs]?)?) /,
};

type PatternIndex = ReadonlyMap<string, readonly string[]>;

interface Substitutes {
  patterns: readonly string[];
  labelPatterns: LabelPatterns;
}

interface Occurrence {
  term: string;
  startIndex: number;
  endIndex: number;
}

function indexByPrefix(patterns: readonly string[]): PatternIndex {
  const patternIndex = new Map<string, string[]>();
  const longestFirst = [...new Set(patterns)].sort((first, second) => second.length - first.length);
  for (const pattern of longestFirst) {
    const prefix = pattern.slice(0, PREFIX_LENGTH);
    const bucket = patternIndex.get(prefix) ?? [];
    bucket.push(pattern);
    patternIndex.set(prefix, bucket);
  }
  return patternIndex;
}

/** Omits an occurrence that lies inside another, such as "nuss" in "erdnuss". */
function findOccurrences(text: string, patternIndex: PatternIndex): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (let index = 0; index < text.length; index += 1) {
    const patterns = patternIndex.get(text.slice(index, index + PREFIX_LENGTH));
    if (!patterns) continue;
    for (const pattern of patterns) {
      if (!text.startsWith(pattern, index)) continue;
      const term = pattern.trim();
      const startIndex = index + pattern.indexOf(term);
      const endIndex = startIndex + term.length;
      if (endIndex > (occurrences.at(-1)?.endIndex ?? 0)) {
        occurrences.push({ term, startIndex, endIndex });
      }
    }
  }
  return occurrences;
}

function hasLabel(
  text: string,
  { startIndex, endIndex }: Occurrence,
  { prefixPattern, suffixPattern }: LabelPatterns,
): boolean {
  return (
    suffixPattern.test(text.slice(endIndex, endIndex + CONTEXT_LENGTH)) ||
    prefixPattern.test(text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex))
  );
}

/** Finds the terms of one food, in time linear in the length of the text. */
export class TermMatcher {
  private readonly termIndex: PatternIndex;
  private readonly exceptionIndex: PatternIndex;
  private readonly substituteIndex: PatternIndex;
  private readonly labelPatterns?: LabelPatterns;

  constructor(
    termPatterns: readonly string[],
    exceptionPatterns: readonly string[] = [],
    substitutes?: Substitutes,
  ) {
    this.termIndex = indexByPrefix(termPatterns);
    this.exceptionIndex = indexByPrefix(exceptionPatterns);
    this.substituteIndex = indexByPrefix(substitutes?.patterns ?? []);
    this.labelPatterns = substitutes?.labelPatterns;
  }

  /** Returns each distinct term, in the order of its first occurrence. */
  findTerms(normalizedText: string): string[] {
    const text = ` ${normalizedText} `;
    const occurrences = findOccurrences(text, this.termIndex);
    if (occurrences.length === 0) return [];

    const exceptionMask = new Uint8Array(text.length);
    for (const { startIndex, endIndex } of this.findExceptions(text)) {
      exceptionMask.fill(1, startIndex, endIndex);
    }
    const terms = occurrences
      .filter(({ startIndex, endIndex }) =>
        exceptionMask.subarray(startIndex, endIndex).includes(0),
      )
      .filter((occurrence) => !hasLabel(text, occurrence, ABSENCE_PATTERNS))
      .map(({ term }) => term);
    return [...new Set(terms)];
  }

  private findExceptions(text: string): Occurrence[] {
    const labelledSubstitutes = findOccurrences(text, this.substituteIndex).filter(
      (occurrence) => this.labelPatterns && hasLabel(text, occurrence, this.labelPatterns),
    );
    return [...findOccurrences(text, this.exceptionIndex), ...labelledSubstitutes];
  }
}
