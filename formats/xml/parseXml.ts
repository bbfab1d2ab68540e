import { SaxesParser } from 'saxes';

import type { ReportProgress } from '../../utils/progress';

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  /** In document order. */
  children: XmlElement[];
  /** The element's own text, trimmed. */
  text: string;
}

/** Receives each complete element, and returns true to leave it out of the tree. */
export type ConsumeElement = (element: XmlElement, parent: XmlElement) => boolean;

export class XmlSyntaxError extends Error {
  constructor(
    message: string,
    /** Absent when the error precedes the root element, as in a file that is not XML. */
    readonly lineNumber?: number,
  ) {
    super(message);
    this.name = 'XmlSyntaxError';
  }
}

const CHUNK_SIZE_BYTES = 32_768;
/** Bounds the recursion of `listDescendants`. */
const MAX_DEPTH = 100;
/**
 * Errors in free text, which leave the structure unambiguous: a control character, `<` in an
 * attribute, and an entity such as `&nbsp;`, which stays as text.
 */
const TOLERATED_ERROR_PATTERN = /: (disallowed character|undefined entity)\.$/;

/** Parses a UTF-8 document and returns its root element, or throws `XmlSyntaxError`. */
export function parseXml(bytes: Uint8Array): XmlElement {
  const builder = new TreeBuilder(() => false);
  builder.writeChunk(bytes);
  return builder.closeDocument();
}

/** Like `parseXml`, for a long document. It reports progress after each chunk. */
export async function parseXmlInChunks(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
  consumeElement: ConsumeElement,
): Promise<XmlElement> {
  const builder = new TreeBuilder(consumeElement);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    builder.writeChunk(chunk);
    await reportProgress((offset + chunk.length) / bytes.length);
  }
  return builder.closeDocument();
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

/** saxes never expands a declared entity, so a document cannot grow while it is parsed. */
class TreeBuilder {
  private readonly decoder = new TextDecoder();
  private readonly parser = new SaxesParser();
  private readonly document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  private readonly ancestors: XmlElement[] = [];
  private current = this.document;
  private isFirstChunk = true;

  constructor(private readonly consumeElement: ConsumeElement) {
    const appendText = (text: string): void => {
      this.current.text += text;
    };
    this.parser.on('opentag', ({ name, attributes }) => this.openElement(name, attributes));
    this.parser.on('text', appendText);
    this.parser.on('cdata', appendText);
    this.parser.on('closetag', () => this.closeElement());
    this.parser.on('error', ({ message }) => {
      if (!TOLERATED_ERROR_PATTERN.test(message)) throw this.createError(message);
    });
  }

  writeChunk(bytes: Uint8Array): void {
    const markup = this.decoder.decode(bytes, { stream: true });
    // Some exporters write spaces before the XML declaration.
    this.parser.write(this.isFirstChunk ? markup.trimStart() : markup);
    this.isFirstChunk = false;
  }

  closeDocument(): XmlElement {
    this.parser.close();
    const [root] = this.document.children;
    if (root === undefined) throw new XmlSyntaxError('document has no root element');
    return root;
  }

  private openElement(qualifiedName: string, attributes: XmlElement['attributes']): void {
    if (this.ancestors.length === MAX_DEPTH) throw this.createError(`depth exceeds ${MAX_DEPTH}`);
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    this.ancestors.push(this.current);
    this.current = { name, attributes, children: [], text: '' };
  }

  private closeElement(): void {
    const element = this.current;
    const parent = this.ancestors.pop() ?? this.document;
    element.text = element.text.trim();
    if (!this.consumeElement(element, parent)) parent.children.push(element);
    this.current = parent;
  }

  private createError(message: string): XmlSyntaxError {
    const hasRoot = this.ancestors.length + this.document.children.length > 0;
    return new XmlSyntaxError(message, hasRoot ? this.parser.line : undefined);
  }
}
