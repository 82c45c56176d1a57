import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '../time/localDate';

/** "Sun 10 Jan 2027". With the weekday, the model need not work out which day was "last Sunday". */
export function formatSummaryDate(date: LocalDate): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}
