import { Tokenizer } from 'htmlparser2';

import { AppError } from '../../api/AppError';

/** Real files nest about 10 deep. */
const MAX_ELEMENT_DEPTH = 64;
const MAX_CACHED_NAME_COUNT = 256;

export type XmlAttributes = Record<string, string | undefined>;

/** Element names are in lower case, without a namespace prefix. */
export interface XmlElementHandler {
  openElement(name: string, attributes: XmlAttributes): void;
  /** `text` is the content after the element's last child. */
  closeElement(name: string, text: string, parentName: string): void;
}

function createNameNormalizer(): (qualifiedName: string) => string {
  const namesByQualifiedName = new Map<string, string>();
  return (qualifiedName) => {
    const cachedName = namesByQualifiedName.get(qualifiedName);
    if (cachedName !== undefined) return cachedName;
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
    if (namesByQualifiedName.size < MAX_CACHED_NAME_COUNT) {
      namesByQualifiedName.set(qualifiedName, name);
    }
    return name;
  };
}

function ignoreToken(): void {}

/**
 * Reports the elements of `xml` in one pass, without building a tree or expanding a document type.
 * The open elements of a truncated file are never closed, so a number that was cut short is never
 * read. It drives the tokenizer directly, which takes about half the time of the full parser.
 */
export function readXmlElements(xml: string, handler: XmlElementHandler): void {
  const normalizeName = createNameNormalizer();
  const openNames: string[] = [];
  let attributes: XmlAttributes = {};
  let attributeName = '';
  let text = '';

  function openElement(): void {
    text = '';
    handler.openElement(openNames[openNames.length - 1], attributes);
  }

  function closeElement(): void {
    const name = openNames.pop() ?? '';
    handler.closeElement(name, text, openNames.length > 0 ? openNames[openNames.length - 1] : '');
    text = '';
  }

  const tokenizer = new Tokenizer(
    { xmlMode: true },
    {
      onopentagname(start, end) {
        if (openNames.push(normalizeName(xml.slice(start, end))) > MAX_ELEMENT_DEPTH) {
          throw new AppError('fileDamaged', `XML element depth exceeds ${MAX_ELEMENT_DEPTH}`);
        }
        attributes = {};
      },
      onattribname(start, end) {
        attributeName = xml.slice(start, end);
        text = '';
      },
      onattribdata: (start, end) => (text += xml.slice(start, end)),
      onattribentity: (codePoint) => (text += String.fromCodePoint(codePoint)),
      onattribend: () => (attributes[attributeName] = text),
      onopentagend: openElement,
      onselfclosingtag() {
        openElement();
        closeElement();
      },
      ontext: (start, end) => (text += xml.slice(start, end)),
      ontextentity: (codePoint) => (text += String.fromCodePoint(codePoint)),
      oncdata: (start, end, endOffset) => (text += xml.slice(start, end - endOffset)),
      onclosetag: closeElement,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onend: ignoreToken,
    },
  );
  tokenizer.write(xml);
}
