const COMBINING_OR_INVISIBLE_PATTERN = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
// A hyphen between two words joins them. One with a space beside it separates list items.
const JOINER_PATTERN = /(\S)[-\u2010'’](?=\S)/g;
const TOKEN_PATTERN = /\p{L}+|\d+|\n|\S/gu;

/**
 * Returns the tokens of `text` in lower case, without accents, and separated by one space.
 * Punctuation and line breaks are tokens too, so "coconut, milk" never reads as "coconut milk".
 */
export function normalizeText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_OR_INVISIBLE_PATTERN, '')
    .replaceAll('ß', 'ss')
    .replace(JOINER_PATTERN, '$1 ');
  return foldedText.match(TOKEN_PATTERN)?.join(' ') ?? '';
}
