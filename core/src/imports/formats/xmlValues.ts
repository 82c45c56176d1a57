import { millisecondsInSecond, minutesInHour } from 'date-fns/constants';

import { MAX_UTC_OFFSET_MIN } from './parsedActivity';

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,]\d+)?\s*(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

/** Accepts the decimal comma that some exporters take from the system's locale. */
export function parseXmlNumber(text = ''): number | null {
  if (text === '') return null;
  const value = Number(text);
  if (Number.isNaN(value))
    return /^\s*-?\d+,\d+\s*$/.test(text) ? Number(text.replace(',', '.')) : null;
  return value === 0 && text.trim() === '' ? null : value;
}

export interface XmlTimestamp {
  /** NaN if the text is not a timestamp. */
  epochSec: number;
  /** Null for UTC, which says nothing about the local time. */
  utcOffsetMin: number | null;
}

/** A timestamp without a zone is UTC, as both GPX and TCX specify. */
export function parseXmlTimestamp(text = ''): XmlTimestamp {
  // Nearly every file writes UTC in the form that the engine parses fastest.
  const utcMs = text[10] === 'T' && text.endsWith('Z') ? Date.parse(text) : NaN;
  if (!Number.isNaN(utcMs)) return { epochSec: utcMs / millisecondsInSecond, utcOffsetMin: null };

  const [, date, time, sign, hours = 0, minutes = 0] = TIMESTAMP_PATTERN.exec(text.trim()) ?? [];
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * minutesInHour + Number(minutes));
  return {
    epochSec: date ? Date.parse(`${date}T${time}Z`) / millisecondsInSecond - offsetMin * 60 : NaN,
    utcOffsetMin: offsetMin !== 0 && Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN ? offsetMin : null,
  };
}
