import { i18n } from '../../i18n';
import type { Palette } from '../../theme/palettes';

export const PODIUM_SIZE = 3;

/** One entrant of any ranking, formatted for display. */
export interface RankingItem {
  /** The entrant's uid. */
  id: string;
  name: string;
  rank: number;
  /** The result with its unit, such as "182.4 km" or "24:31". */
  valueText: string;
  /** A second line, such as "4 rides" or "+0:12". */
  detail?: string;
  isOwn: boolean;
  /** The result as a fraction of the leader's, drawn as a bar. */
  fraction?: number;
  /** Replaces the avatar's own color, such as with a territory holder's. */
  color?: string;
}

export function getMedalColor({ medal }: Palette, rank: number): string | undefined {
  return [medal.gold, medal.silver, medal.bronze][rank - 1];
}

/** What a screen reader says for `item`. */
export function describeRankingItem({ rank, name, valueText, isOwn }: RankingItem): string {
  return i18n.t(isOwn ? 'social.ranking.ownItem' : 'social.ranking.item', {
    rank,
    name,
    valueText,
  });
}
