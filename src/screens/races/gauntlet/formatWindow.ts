import type { GauntletWindow } from '@tornante/core/races/gauntlet';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfDay } from 'date-fns/startOfDay';

import { i18n } from '../../../i18n';
import { formatDate, formatDateTime } from '../../../i18n/dateFormat';

/** "2 Jan to 14 Jan", with the times unless those are whole days in the device's time zone. */
export function formatWindow({ startsAt, endsAt }: GauntletWindow): string {
  const isWholeDays =
    isSameMinute(startsAt, startOfDay(startsAt)) && isSameMinute(endsAt, endOfDay(endsAt));
  const formatInstant = isWholeDays ? formatDate : formatDateTime;
  return i18n.t('races.gauntlet.window', {
    start: formatInstant(startsAt),
    end: formatInstant(endsAt),
  });
}
