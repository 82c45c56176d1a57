import { AppError } from '../../api/AppError';
import { FORMAT_DETECTION_BYTE_COUNT } from '../fileFormat';
import { assertSampleCount, BYTES_PER_MB } from '../importLimits';
import { createGpxDialect } from './gpxDialect';
import type { ParsedActivity } from './parsedActivity';
import { createTcxDialect } from './tcxDialect';
import type { XmlDialect } from './xmlDialect';
import { readXmlElements } from './xmlElements';

const POINT_END_TAGS = ['</trkpt>', '</Trackpoint>'];
/** A smaller file parses quickly enough to be refused afterwards. */
const MIN_PRECOUNTED_BYTES = 10 * BYTES_PER_MB;

function detectEncoding(bytes: Uint8Array): string {
  if (bytes[0] === 0xfe || bytes[0] === 0) return 'utf-16be';
  if (bytes[0] === 0xff || bytes[1] === 0) return 'utf-16le';
  const prolog = new TextDecoder().decode(bytes.subarray(0, FORMAT_DETECTION_BYTE_COUNT));
  const isSingleByte = /^\s*<\?xml[^>]*encoding=["'](iso-8859-1|windows-1252|latin1)/i.test(prolog);
  return isSingleByte && bytes[0] !== 0xef ? 'windows-1252' : 'utf-8';
}

/** A text search refuses an oversized file in a fraction of the time that parsing would take. */
function assertPointCount(xml: string): void {
  for (const endTag of POINT_END_TAGS) {
    let pointCount = 0;
    for (let index = xml.indexOf(endTag); index !== -1; index = xml.indexOf(endTag, index + 1)) {
      assertSampleCount(++pointCount);
    }
  }
}

function createDialect(rootName: string): XmlDialect {
  if (rootName === 'gpx') return createGpxDialect();
  if (rootName === 'trainingcenterdatabase') return createTcxDialect();
  throw new AppError('fileFormatUnsupported', 'The XML root element is neither GPX nor TCX');
}

/** Reads GPX or TCX, whichever the root element names. */
export function parseXml(bytes: Uint8Array): ParsedActivity[] {
  const xml = new TextDecoder(detectEncoding(bytes)).decode(bytes);
  if (bytes.length > MIN_PRECOUNTED_BYTES) assertPointCount(xml);
  let dialect: XmlDialect | undefined;
  readXmlElements(xml, {
    openElement: (name, attributes) =>
      (dialect ??= createDialect(name)).openElement(name, attributes),
    closeElement: (name, text, parentName) => dialect?.closeElement(name, text, parentName),
  });
  if (!dialect) throw new AppError('fileFormatUnsupported', 'The file has no XML element');
  return dialect.listActivities();
}
