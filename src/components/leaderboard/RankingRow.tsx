import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTint } from '../../theme/colorUtils';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';
import { describeRankingItem, getMedalColor, type RankingItem } from './rankingItem';

interface RankingRowProps {
  item: RankingItem;
  /** Shows a dash for the rank, for an entrant without a result. */
  isUnranked?: boolean;
  onPress?: (item: RankingItem) => void;
}

export function RankingRow({ item, isUnranked, onPress }: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const medalColor = isUnranked ? undefined : getMedalColor(colors, item.rank);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={
        isUnranked
          ? t('social.ranking.unrankedItem', { name: item.name })
          : describeRankingItem(item)
      }
      accessibilityHint={item.detail}
      {...(onPress && { onPress: () => onPress(item) })}
      style={[styles.row, item.isOwn && styles.ownRow]}
    >
      <View style={[styles.rank, { backgroundColor: medalColor }]}>
        <AppText
          variant="figureSmall"
          color={medalColor ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
        >
          {isUnranked ? '–' : item.rank}
        </AppText>
      </View>
      <Avatar name={item.name} colorKey={item.id} color={item.color} size={36} />
      <View style={styles.middle}>
        <AppText variant="rowTitle" color={item.isOwn ? 'primaryText' : 'text'} numberOfLines={1}>
          {item.isOwn ? t('common.you') : item.name}
        </AppText>
        {item.fraction !== undefined && (
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                item.isOwn && styles.ownBar,
                { width: `${item.fraction * 100}%` },
              ]}
            />
          </View>
        )}
      </View>
      <View style={styles.result}>
        <AppText variant="figureSmall" color={isUnranked ? 'textTertiary' : 'text'}>
          {item.valueText}
        </AppText>
        {item.detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {item.detail}
          </AppText>
        )}
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: spacing.sm,
    paddingEnd: 10,
    borderRadius: radii.input,
  },
  ownRow: { backgroundColor: getTint(colors.primary, 0.09) },
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  middle: { flex: 1, gap: 6 },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: getTint(colors.primary, 0.45) },
  ownBar: { backgroundColor: colors.primary },
  result: { minWidth: 68, alignItems: 'flex-end' },
}));
