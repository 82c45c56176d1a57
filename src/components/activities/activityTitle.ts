import type { Activity } from '@tornante/core/history/activity';
import { addMinutes } from 'date-fns/addMinutes';

import { i18n } from '../../i18n';

export type TitledActivity = Pick<Activity, 'name' | 'sport' | 'startAt' | 'utcOffsetMin'>;

function getDayPeriod(hour: number): 'morning' | 'lunch' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4 || hour >= 21) return 'night';
  if (hour < 11) return 'morning';
  if (hour < 14) return 'lunch';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** The activity's name, or one from its sport and local start time, such as "Morning ride". */
export function getActivityTitle({ name, sport, startAt, utcOffsetMin }: TitledActivity): string {
  if (name !== null) return name;
  const period = getDayPeriod(addMinutes(startAt, utcOffsetMin).getUTCHours());
  return i18n.t(`activities.defaultTitle.${period}`, {
    sport: i18n.t(`activities.sportNoun.${sport}`),
  });
}
