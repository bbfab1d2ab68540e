export interface TextSpan {
  text: string;
  isBold: boolean;
}

export interface TextBlock {
  /** The bullet or the number of a list item. */
  marker?: string;
  spans: TextSpan[];
}

/** An empty line, a code fence, a horizontal rule, or the line under a table's header. */
const DECORATION_LINE_PATTERN = /^(```\w*|[-*_=|:~\s]*)$/;
const HEADING_PATTERN = /^#{1,6}\s+/;
const LIST_MARKER_PATTERN = /^(?:[-*+•]|(\d{1,3})[.)])\s+/;
const BOLD_DELIMITER_PATTERN = /\*\*|__/;

// The bounded repetitions keep the cost linear on a line of unclosed delimiters.
const LINK_PATTERN = /!?\[([^\]]{0,200})\]\((?:[a-z]{1,10}:|www\.|[/#])[^)]{0,500}\)/g;
const ITALIC_PATTERN = /(^|[^\w*])([*_])([^\s*_](?:[^*_]{0,500}[^\s*_])?)\2(?![\w*])/g;
const HTML_TAG_PATTERN = /<\/?(?:a|b|i|u|em|strong|span|code|ul|ol|h[1-6])(?: [^<>]{0,200})?>/gi;
const LINE_BREAK_PATTERN = /\r?\n|<\/?(?:br|p|div|li) ?\/?>/i;

function parseSpans(line: string): TextSpan[] {
  return line
    .replace(LINK_PATTERN, '$1')
    .replace(HTML_TAG_PATTERN, '')
    .replace(/`|~~/g, '')
    .replaceAll('***', '**')
    .replace(ITALIC_PATTERN, '$1$3')
    .split(BOLD_DELIMITER_PATTERN)
    .map((text, index) => ({ text, isBold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function parseBlock(line: string): TextBlock {
  if (HEADING_PATTERN.test(line)) {
    const spans = parseSpans(line.replace(HEADING_PATTERN, ''));
    return { spans: spans.map(({ text }) => ({ text, isBold: true })) };
  }
  if (line.startsWith('|')) {
    const cells = line
      .split('|')
      .map((cell) => cell.trim())
      .filter((cell) => cell !== '');
    return { spans: parseSpans(cells.join(' · ')) };
  }
  const listMatch = LIST_MARKER_PATTERN.exec(line);
  if (!listMatch) return { spans: parseSpans(line) };
  const [prefix, itemNumber] = listMatch;
  return {
    marker: itemNumber === undefined ? '•' : `${itemNumber}.`,
    spans: parseSpans(line.slice(prefix.length)),
  };
}

/** Reduces a model's Markdown to paragraphs, list items and bold text. A link keeps only its label. */
export function parseReplyText(markdown: string): TextBlock[] {
  return markdown
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.trim().replace(/^>( |$)/, ''))
    .filter((line) => !DECORATION_LINE_PATTERN.test(line))
    .map(parseBlock)
    .filter(({ spans }) => spans.length > 0);
}

/** Returns the words that `parseReplyText` displays, one block a line. */
export function removeMarkup(markdown: string): string {
  return parseReplyText(markdown)
    .map(({ spans }) => spans.map(({ text }) => text).join(''))
    .join('\n');
}
