import { XMLBuilder } from 'fast-xml-parser';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 cannot represent these, not even as character references. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  format: true,
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

/** Builds escaped markup. A key is an element name, or an attribute name after the prefix `@_`. */
export function buildXml(elements: Record<string, unknown>): string {
  return builder.build(elements).replace(FORBIDDEN_CHARACTERS, '').trim();
}
