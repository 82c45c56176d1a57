import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { readFitMessages, readFitStringField, type FitRawMessage } from 'fit-file-parser/raw';
import { DomUtils, parseDocument } from 'htmlparser2';

export interface FitCoursePosition extends Coordinate {
  timestamp: number;
  distanceM: number;
}

export interface DecodedFitCourse {
  messageNumbers: number[];
  fileType: number;
  sport: number;
  name?: string;
  lapDistanceM: number;
  lapAscentM: number;
  records: (FitCoursePosition & { altM: number })[];
  coursePoints: (FitCoursePosition & { type: number; name?: string })[];
}

function findField(message: FitRawMessage, fieldNumber: number) {
  return message.fields.find((field) => field.fieldNumber === fieldNumber);
}

function readInteger(message: FitRawMessage, fieldNumber: number): number {
  const bytes = findField(message, fieldNumber)!.bytes;
  return bytes.reduce((value, byte, index) => value | (byte << (8 * index)), 0);
}

/** `fieldNumbers` are those of the timestamp, latitude, longitude and distance. */
function readPosition(message: FitRawMessage, fieldNumbers: number[]): FitCoursePosition {
  const [timestamp, lat, lng, distance] = fieldNumbers.map((number) =>
    readInteger(message, number),
  );
  const convertToDegrees = (semicircles: number) =>
    Number(((semicircles * 180) / 2 ** 31).toFixed(5));
  return {
    timestamp,
    lat: convertToDegrees(lat),
    lng: convertToDegrees(lng),
    distanceM: distance / 100,
  };
}

/** Throws on a wrong CRC, a broken structure or invalid UTF-8. */
export function decodeFitCourse(bytes: Uint8Array): DecodedFitCourse {
  const { messages } = readFitMessages(bytes);
  const selectMessages = (number: number) =>
    messages.filter((message) => message.globalMessageNumber === number);
  const [[fileId], [course], [lap]] = [0, 31, 19].map(selectMessages);
  return {
    messageNumbers: messages.map((message) => message.globalMessageNumber),
    fileType: readInteger(fileId, 0),
    sport: readInteger(course, 4),
    name: readFitStringField(findField(course, 5)),
    lapDistanceM: readInteger(lap, 9) / 100,
    lapAscentM: readInteger(lap, 21),
    records: selectMessages(20).map((record) => ({
      ...readPosition(record, [253, 0, 1, 5]),
      altM: readInteger(record, 2) / 5 - 500,
    })),
    coursePoints: selectMessages(32).map((point) => ({
      ...readPosition(point, [1, 2, 3, 4]),
      type: readInteger(point, 5),
      name: readFitStringField(findField(point, 6)),
    })),
  };
}

export interface DecodedGpxCourse {
  name: string;
  track: Coordinate[];
  altM: number[];
  waypoints: (Coordinate & { type: string; description: string })[];
}

export function decodeGpxCourse(bytes: Uint8Array): DecodedGpxCourse {
  const document = parseDocument(Buffer.from(bytes).toString('utf8'), { xmlMode: true });
  const findElements = (name: string) => DomUtils.getElementsByTagName(name, document);
  type XmlElement = ReturnType<typeof findElements>[number];
  const readText = (parent: XmlElement, name: string) =>
    DomUtils.textContent(DomUtils.getElementsByTagName(name, parent.children, false));
  const readCoordinate = ({ attribs }: XmlElement) => ({ lat: +attribs.lat, lng: +attribs.lon });
  return {
    name: readText(findElements('trk')[0], 'name'),
    track: findElements('trkpt').map(readCoordinate),
    altM: findElements('trkpt').map((point) => Number(readText(point, 'ele'))),
    waypoints: findElements('wpt').map((point) => ({
      ...readCoordinate(point),
      type: readText(point, 'type'),
      description: readText(point, 'desc'),
    })),
  };
}
