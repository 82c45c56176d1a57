import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar date, `yyyy-MM-dd`. The arithmetic below is in UTC, where every day has 24 hours. */
export type LocalDate = string;

function formatUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function getUtcOffsetMin(instant: Date, timeZone: string): number {
  return tzOffset(timeZone, instant);
}

export function getLocalDate(instant: Date, utcOffsetMin: number): LocalDate {
  return formatUtcDate(instant.getTime() + utcOffsetMin * millisecondsInMinute);
}

export function getLocalDateInZone(instant: Date, timeZone: string): LocalDate {
  return getLocalDate(instant, getUtcOffsetMin(instant, timeZone));
}

/** The date of `instant` in the time zone of the device that runs this code. */
export function getDeviceDate(instant: Date): LocalDate {
  return getLocalDate(instant, -instant.getTimezoneOffset());
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}
