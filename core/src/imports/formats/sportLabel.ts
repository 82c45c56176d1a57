import type { Sport } from '../../users/user';
import type { RecordingMetadata } from '../recording';

/** The numeric GPX types of a widely used exporter. */
const LABELS_BY_TYPE_CODE = new Map([
  ['1', 'ride'],
  ['4', 'hike'],
  ['9', 'run'],
  ['10', 'walk'],
  ['16', 'swim'],
  ['17', 'virtual ride'],
  ['18', 'e bike ride'],
]);

const OTHER_SPORT_PATTERN =
  /swim|\bski|ski(ing)?\b|snowboard|skat(e|ing)|\brow(ing)?\b|kayak|canoe|paddl|surf(ing)?\b|sail|motor|driv(e|ing)|horse|fl(y|ight)|golf|yoga|strength|elliptical|transition/;

const SPORT_PATTERNS: [Sport, RegExp][] = [
  ['ride', /cycl|bik(e|ing)|rid(e|ing)\b|mtb|gravel|\bspin/],
  ['run', /run(ning)?\b|jog|treadmill/],
  ['walk', /walk|hik(e|ing)|trek|mountaineering/],
];

/** These programs record simulated positions, and some of their files say only "cycling". */
const VIRTUAL_CREATOR_PATTERN = /zwift|rouvy|mywhoosh|bkool|kinomap|fulgaz|virtualtraining/i;

export interface SportDescription extends Pick<RecordingMetadata, 'isVirtual' | 'isEBike'> {
  /** Null if the label does not identify a sport. */
  sport: Sport | 'unsupported' | null;
}

/** "EBikeRide" and "e_bike_ride" both become "e bike ride". */
export function normalizeSportLabel(label: string): string {
  const words = label
    .replace(/([A-Z][a-z])/g, ' $1')
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .toLowerCase();
  return LABELS_BY_TYPE_CODE.get(words) ?? words;
}

function findSport(words: string): SportDescription['sport'] {
  if (OTHER_SPORT_PATTERN.test(words)) return 'unsupported';
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function describeSport(label: string, creator: string): SportDescription {
  const words = normalizeSportLabel(label);
  return {
    sport: findSport(words),
    isVirtual: words.includes('virtual') || VIRTUAL_CREATOR_PATTERN.test(creator),
    isEBike: /\be ?(mountain )?(bik|mtb)/.test(words),
  };
}
