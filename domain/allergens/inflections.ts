type SuffixRule = readonly [suffix: RegExp, replacement: string];

const PLURAL_RULES: Record<'en' | 'es', readonly SuffixRule[]> = {
  en: [
    [/[^sxz]$/, '$&s'],
    [/([osxz]|[cs]h)$/, '$&es'],
    [/y$/, 'ies'],
    [/f$/, 'ves'],
  ],
  es: [
    [/[^sz]$/, '$&s'],
    [/[^aeo]$/, '$&es'],
    [/z$/, 'ces'],
  ],
};

/** English, Spanish and German endings. The last rule also yields the stem of a German compound. */
const SINGULAR_RULES: readonly SuffixRule[] = [
  [/([^s])s$/, '$1'],
  [/es$/, ''],
  [/ies$/, 'y'],
  [/ves$/, 'f'],
  [/ces$/, 'z'],
  [/(e[lr]?)n$/, '$1'],
  [/(.{5})en?$/, '$1'],
];

const MIN_SINGULAR_LENGTH = 3;

function applySuffixRules(term: string, rules: readonly SuffixRule[]): string[] {
  return rules
    .filter(([suffix]) => suffix.test(term))
    .map(([suffix, replacement]) => term.replace(suffix, replacement));
}

/** Returns every possible plural of a normalized term. A form that is no word matches nothing. */
export function listPlurals(term: string, language: 'en' | 'es'): string[] {
  return applySuffixRules(term, PLURAL_RULES[language]);
}

/** Returns the possible singulars and plurals of a normalized term in an unknown language. */
export function listInflections(term: string): string[] {
  const singulars = applySuffixRules(term, SINGULAR_RULES).filter(
    (singular) => singular.length >= MIN_SINGULAR_LENGTH,
  );
  const forms = [term, ...singulars].flatMap((form) => [
    form,
    ...listPlurals(form, 'en'),
    ...listPlurals(form, 'es'),
  ]);
  return [...new Set(forms)];
}
