import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTint } from '../../theme/colorUtils';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../common/AppText';

export interface OwnRankBannerProps {
  /** Null while the user has no result. */
  rank: number | null;
  entrantCount: number;
  valueText: string;
  /** How the user compares, such as "4.2 km behind Anna". */
  message: string;
}

export function OwnRankBanner({
  rank,
  entrantCount,
  valueText,
  message,
}: OwnRankBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary =
    rank === null
      ? t('social.ranking.unranked')
      : t('social.ranking.ownRank', { rank, entrantCount });
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`${summary}, ${valueText}. ${message}`}
      style={styles.banner}
    >
      <View style={styles.rank}>
        <AppText variant="figure" color="onPrimary">
          {rank ?? '–'}
        </AppText>
      </View>
      <View style={styles.texts}>
        <View style={styles.summaryLine}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.texts}>
            {summary}
          </AppText>
          <AppText variant="figureSmall" color="primaryText">
            {valueText}
          </AppText>
        </View>
        <AppText variant="detail" color="textSecondary" numberOfLines={2}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingEnd: spacing.lg,
    borderWidth: 1,
    borderColor: getTint(colors.primary, 0.24),
    borderRadius: radii.card,
    backgroundColor: getTint(colors.primary, 0.08),
  },
  rank: {
    minWidth: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
  summaryLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
