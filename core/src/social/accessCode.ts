import { z } from 'zod';

import { APP_LINK_PREFIX, FRIEND_INVITE_PATH, GROUP_INVITE_PATH } from '../appLinks';

export type AccessCodeKind = 'friend' | 'group';

/** Friend codes and group invite codes share one format. */
export const ACCESS_CODE_LENGTH = 8;

/** Omits 0, 1, I and O, which are misread. Its size divides 256, so random bytes map evenly. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${ACCESS_CODE_LENGTH}}$`);
const LINK_PATTERN = new RegExp(
  `${APP_LINK_PREFIX}(${FRIEND_INVITE_PATH}|${GROUP_INVITE_PATH})/(\\w+)`,
  'i',
);
/** White space, dashes, sentence punctuation, and the invisible marks that messengers insert. */
const SEPARATOR_PATTERN = /[\s.,!"“”\u200b-\u2015\u202a-\u202e-]/g;

/** Leaves room for a whole pasted invitation message. */
const MAX_ACCESS_CODE_INPUT_LENGTH = 500;

/** `randomBytes` must hold `ACCESS_CODE_LENGTH` bytes from a cryptographic source. */
export function encodeAccessCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Accepts a code in any case and grouping, or any text that contains an invite link. */
export function normalizeAccessCode(input: string): string {
  const code = LINK_PATTERN.exec(input)?.[2] ?? input;
  return code.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** The kind of the invite link in `input`, or null without one: a bare code could be either. */
export function findLinkKind(input: string): AccessCodeKind | null {
  const path = LINK_PATTERN.exec(input)?.[1];
  if (path === undefined) return null;
  return path.toLowerCase() === FRIEND_INVITE_PATH ? 'friend' : 'group';
}

/** Two groups of four, for reading aloud. */
export function formatAccessCode(code: string): string {
  const middleIndex = ACCESS_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}

export const accessCodeSchema = z
  .string()
  .max(MAX_ACCESS_CODE_INPUT_LENGTH)
  .transform(normalizeAccessCode)
  .pipe(z.string().regex(CODE_PATTERN));
