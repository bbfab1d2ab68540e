import { XMLParser, XMLValidator, type X2jOptions } from 'fast-xml-parser';

/** Element and attribute names have no namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  /** In document order. */
  children: XmlElement[];
  /** The element's own text, trimmed. */
  text: string;
}

export class XmlSyntaxError extends Error {
  constructor(
    message: string,
    readonly lineNumber?: number,
  ) {
    super(message);
    this.name = 'XmlSyntaxError';
  }
}

/** With `preserveOrder`, a node is `{ '#text': text }` or `{ [name]: children, ':@': attributes }`. */
type OrderedNode = Record<string, unknown>;

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  ignorePiTags: true,
  // Without this, a character reference such as &#233; is not decoded.
  htmlEntities: true,
};

/**
 * Parses a UTF-8 document and returns its root element, or throws `XmlSyntaxError`.
 * An element named in `deferredNames` keeps its markup in `text`, for `parseDeferredElements`.
 */
export function parseXml(bytes: Uint8Array, deferredNames: readonly string[] = []): XmlElement {
  // Some exporters write spaces before the XML declaration.
  const markup = new TextDecoder().decode(bytes).trimStart();
  // No supported format declares entities, and nested ones expand exponentially.
  if (markup.includes('<!ENTITY')) throw new XmlSyntaxError('entity declarations are not allowed');
  // The parser returns a wrong tree for malformed XML, without an error.
  const validation = XMLValidator.validate(markup);
  if (validation !== true) throw new XmlSyntaxError(validation.err.msg, validation.err.line);

  const stopNodes = deferredNames.map((name) => `..${name}`);
  const [root] = parseElements(markup, { ...PARSER_OPTIONS, stopNodes });
  if (root === undefined) throw new XmlSyntaxError('document has no root element');
  return root;
}

/** Parses the content that `parseXml` deferred, so that a long document is read in batches. */
export function parseDeferredElements(elements: readonly XmlElement[]): XmlElement[] {
  const markup = elements.map(({ name, text }) => `<${name}>${text}</${name}>`).join('');
  return parseElements(markup, PARSER_OPTIONS);
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function listChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

/** Searches at any depth, but not inside a match. */
export function listDescendants(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap((child) =>
    child.name === name ? child : listDescendants(child, name),
  );
}

function parseElements(markup: string, options: X2jOptions): XmlElement[] {
  try {
    return convertNodes(new XMLParser(options).parse(markup) as OrderedNode[]).children;
  } catch (error) {
    // The parser has limits of its own, such as a nesting depth of 100.
    throw new XmlSyntaxError(String(error));
  }
}

function convertNodes(nodes: readonly OrderedNode[]): Pick<XmlElement, 'children' | 'text'> {
  const children: XmlElement[] = [];
  let text = '';
  for (const node of nodes) {
    const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? TEXT_KEY;
    if (name === TEXT_KEY) {
      text += node[TEXT_KEY] as string;
    } else {
      const attributes = (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'];
      children.push({ name, attributes, ...convertNodes(node[name] as OrderedNode[]) });
    }
  }
  return { children, text: text.trim() };
}
