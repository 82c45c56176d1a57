import { formatClock } from '@tornante/core/units/numberFormat';
import { secondsInMinute } from 'date-fns/constants';

import { i18n } from '../../i18n';

/** The size of a gap, always in seconds: "105 s". */
export function formatGapSeconds(gapSec: number): string {
  return i18n.t('races.race.seconds', { seconds: Math.round(Math.abs(gapSec)) });
}

/** The size of a gap: "20 s" or "1:45". */
export function formatGap(gapSec: number): string {
  const seconds = Math.round(Math.abs(gapSec));
  return seconds < secondsInMinute ? formatGapSeconds(seconds) : formatClock(seconds);
}

/** "+20 s" for someone behind, "−20 s" for someone ahead. `gapSec` is a whole number. */
export function formatSignedGap(gapSec: number, formatSize = formatGap): string {
  if (gapSec === 0) return formatSize(0);
  return `${gapSec > 0 ? '+' : '−'}${formatSize(gapSec)}`;
}
