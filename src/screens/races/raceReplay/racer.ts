import type { Effort } from '@tornante/core/segments/segment';
import { formatClock } from '@tornante/core/units/numberFormat';

import { i18n } from '../../../i18n';

/** From this size on, a gap reads better in minutes and seconds. */
const MIN_CLOCK_GAP_SEC = 100;

export interface Racer extends Effort {
  id: string;
  /** What the lanes and sentences call the racer, such as "You". */
  label: string;
  /** For the initials. */
  displayName: string;
  isViewer: boolean;
}

/** A racer in the replay. */
export interface ColoredRacer extends Racer {
  color: string;
}

/** The size of a gap: "20 s" or "1:45". */
export function formatGap(gapSec: number): string {
  const seconds = Math.round(Math.abs(gapSec));
  return seconds < MIN_CLOCK_GAP_SEC
    ? i18n.t('races.race.seconds', { seconds })
    : formatClock(seconds);
}

/** "+20 s" for someone behind, "−20 s" for someone ahead. */
export function formatSignedGap(gapSec: number): string {
  if (Math.round(Math.abs(gapSec)) === 0) return formatGap(0);
  return `${gapSec > 0 ? '+' : '−'}${formatGap(gapSec)}`;
}
