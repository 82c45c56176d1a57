import { MAX_ACTIVITY_NAME_LENGTH } from './activity';

/** A file's or a source's title as one line within the length limit, or null if it is blank. */
export function cleanActivityName(name: string | null): string | null {
  const singleLine = (name ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const truncated = singleLine.slice(0, MAX_ACTIVITY_NAME_LENGTH).replace(/\p{Surrogate}/gu, '');
  return truncated.trim().normalize() || null;
}
