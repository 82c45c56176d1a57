import { Parser } from 'htmlparser2';

import { AppError } from '../../api/AppError';
import { FORMAT_DETECTION_BYTE_COUNT } from '../fileFormat';
import { createGpxDialect } from './gpxDialect';
import type { ParsedActivity } from './parsedActivity';
import { createTcxDialect } from './tcxDialect';
import type { XmlDialect } from './xmlDialect';

/** Real files nest about 10 deep. The parser's cost per tag grows with the depth. */
const MAX_ELEMENT_DEPTH = 64;

function detectEncoding(bytes: Uint8Array): string {
  if (bytes[0] === 0xfe || bytes[0] === 0) return 'utf-16be';
  if (bytes[0] === 0xff || bytes[1] === 0) return 'utf-16le';
  const prolog = new TextDecoder().decode(bytes.subarray(0, FORMAT_DETECTION_BYTE_COUNT));
  const isSingleByte = /^\s*<\?xml[^>]*encoding=["'](iso-8859-1|windows-1252|latin1)/i.test(prolog);
  return isSingleByte && bytes[0] !== 0xef ? 'windows-1252' : 'utf-8';
}

function createDialect(rootName: string): XmlDialect {
  if (rootName === 'gpx') return createGpxDialect();
  if (rootName === 'trainingcenterdatabase') return createTcxDialect();
  throw new AppError('fileFormatUnsupported', 'The XML root element is neither GPX nor TCX');
}

/** Reads GPX or TCX in one pass, without building a tree. Document types are never expanded. */
export function parseXml(bytes: Uint8Array): ParsedActivity[] {
  let dialect: XmlDialect | undefined;
  const openNames: string[] = [];
  let text = '';
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
        if (openNames.push(name) > MAX_ELEMENT_DEPTH) {
          throw new AppError('fileDamaged', `XML element depth exceeds ${MAX_ELEMENT_DEPTH}`);
        }
        dialect ??= createDialect(name);
        dialect.openElement(name, attributes);
        text = '';
      },
      ontext(chunk) {
        text += chunk;
      },
      onclosetag() {
        const name = openNames.pop() ?? '';
        dialect?.closeElement(name, text, openNames[openNames.length - 1] ?? '');
        text = '';
      },
    },
    { xmlMode: true },
  );
  // `parser.end()` would close the open elements of a truncated file, and so turn a number that
  // was cut short into a value.
  parser.write(new TextDecoder(detectEncoding(bytes)).decode(bytes));
  if (!dialect) throw new AppError('fileFormatUnsupported', 'The file has no XML element');
  return dialect.listActivities();
}
