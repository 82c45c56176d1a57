import { addLocalDays, getDeviceDate } from '@tornante/core/time/localDate';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '.';

// `isoDate` below is a LocalDate, or an ISO instant that is shown in the device's time zone.

/** "5 Mar", with the year if it is not the current one. */
export function formatDate(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or "Thu 5 Mar". */
export function formatDay(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  const localDate = getDeviceDate(date);
  const today = getDeviceDate(now);
  if (localDate === today) return i18n.t('components.today');
  if (localDate === addLocalDays(today, -1)) return i18n.t('components.yesterday');
  return `${format(date, 'EEE')} ${formatDate(isoDate, now)}`;
}

/** "07:45": at `utcOffsetMin` if given, otherwise in the device's time zone. */
export function formatTime(instant: string, utcOffsetMin?: number): string {
  if (utcOffsetMin === undefined) return format(parseISO(instant), 'HH:mm');
  return addMinutes(parseISO(instant), utcOffsetMin).toISOString().slice(11, 16);
}

/** "5 Mar, 07:45". */
export function formatDateTime(instant: string): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "Just now", "3 hours ago" or "in 2 days"; the date when more than a week away. */
export function formatRelativeTime(instant: string, now = new Date()): string {
  if (differenceInMinutes(instant, now) === 0) return i18n.t('components.justNow');
  if (Math.abs(differenceInDays(instant, now)) > 7) return formatDate(instant, now);
  return formatDistanceStrict(instant, now, { addSuffix: true });
}
