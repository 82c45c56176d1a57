import type { Medal } from '@tornante/core/history/medal';

import type { Formatters } from '../../hooks/useFormatters';
import { i18n } from '../../i18n';

export interface MedalDescription {
  label: string;
  value: string;
  /** The margin over the previous best, if there was one. */
  improvement: string | null;
}

export function describeMedal(medal: Medal, formatters: Formatters): MedalDescription {
  if (medal.kind === 'gauntletWin') {
    return {
      label: i18n.t('history.medal.gauntletWin', { name: medal.gauntletName }),
      value: formatters.formatClock(medal.elapsedSec),
      improvement: null,
    };
  }

  const margin = medal.previousValue === null ? null : medal.value - medal.previousValue;
  switch (medal.kind) {
    case 'powerBest':
      return {
        label: i18n.t('history.medal.powerBest', {
          duration: formatters.formatEffortDuration(medal.durationSec),
        }),
        value: formatters.formatPower(medal.value).text,
        improvement: margin === null ? null : `+${formatters.formatPower(margin).text}`,
      };
    case 'distanceBest':
      return {
        label: i18n.t(`history.medal.distanceBest.${medal.sport}`),
        value: formatters.formatDistance(medal.value).text,
        improvement: margin === null ? null : `+${formatters.formatLength(margin).text}`,
      };
    case 'climbBest':
      return {
        label: i18n.t('history.medal.climbBest'),
        value: i18n.t('history.medal.climbPoints', { score: formatters.formatNumber(medal.value) }),
        improvement: margin === null ? null : formatters.formatSignedNumber(margin),
      };
  }
}
