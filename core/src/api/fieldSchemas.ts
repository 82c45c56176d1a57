import { z } from 'zod';

/** A Firestore document ID. Excludes "/", so a request cannot address another path. */
export const documentIdSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** A UTC instant as `Date.toISOString` writes it, so that instants sort as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** A calendar date in the user's time zone: `yyyy-MM-dd`. */
export const localDateSchema = z.iso.date();

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
