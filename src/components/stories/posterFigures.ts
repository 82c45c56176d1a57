import type { StoryCard } from '@tornante/core/stories/story';
import { isFootSport } from '@tornante/core/users/user';

import type { Formatters } from '../../hooks/useFormatters';
import { i18n } from '../../i18n';

const MAX_STAT_COUNT = 3;

export interface PosterFigure {
  value: string;
  unit?: string;
  text: string;
}

export interface PosterFigures {
  /** The distance, or the time if the activity has none. */
  hero: PosterFigure;
  stats: (PosterFigure & { label: string })[];
}

export function selectPosterFigures(card: StoryCard, formatters: Formatters): PosterFigures {
  const { distanceM, movingSec, elevGainM, avgPowerW } = card;
  const clock = formatters.formatClock(movingSec);
  const time = { label: i18n.t('stories.card.time'), value: clock, text: clock };
  const speedMPerSec = distanceM / movingSec;
  const speed = isFootSport(card.sport)
    ? { label: i18n.t('stories.card.pace'), ...formatters.formatSpeedAsPace(speedMPerSec) }
    : { label: i18n.t('stories.card.avgSpeed'), ...formatters.formatSpeed(speedMPerSec) };
  const ascent = { label: i18n.t('stories.card.ascent'), ...formatters.formatHeight(elevGainM) };
  const power = { label: i18n.t('stories.card.avgPower'), ...formatters.formatPower(avgPowerW) };

  const hasDistance = distanceM > 0;
  const stats = [
    hasDistance && time,
    hasDistance && elevGainM > 0 && ascent,
    avgPowerW !== null && power,
    hasDistance && speed,
  ].filter((stat) => stat !== false);
  return {
    hero: hasDistance ? formatters.formatDistance(distanceM) : time,
    stats: stats.slice(0, MAX_STAT_COUNT),
  };
}
