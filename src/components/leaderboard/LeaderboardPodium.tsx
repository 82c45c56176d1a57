import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { getTint } from '../../theme/colorUtils';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { describeRankingItem, getMedalColor, type RankingItem } from './rankingItem';

/** Indexes into `items`, from left to right. */
export const PODIUM_COLUMN_ORDER = [1, 0, 2];
/** By rank, from first to third. */
export const PEDESTAL_HEIGHTS = [68, 50, 38];

interface LeaderboardPodiumProps {
  /** The best three at most, best first. Missing ones leave a vacant column. */
  items: RankingItem[];
  onPressItem?: (item: RankingItem) => void;
}

/** The pedestals are open at the bottom: put it on a card's lower edge or above a divider. */
export function LeaderboardPodium({ items, onPressItem }: LeaderboardPodiumProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      {PODIUM_COLUMN_ORDER.map((index) => {
        const item: RankingItem | undefined = items[index];
        return (
          <Animated.View key={item?.id ?? index} layout={LinearTransition} style={styles.column}>
            {item ? (
              <Entrant item={item} onPress={onPressItem && (() => onPressItem(item))} />
            ) : (
              <EmptyColumn rank={index + 1} />
            )}
          </Animated.View>
        );
      })}
    </View>
  );
}

function Entrant({ item, onPress }: { item: RankingItem; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isFirst = item.rank === 1;
  const medalColor = getMedalColor(colors, item.rank) ?? colors.track;
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={describeRankingItem(item)} {...(onPress && { onPress })}>
      <View style={styles.entrant}>
        <View style={[styles.avatar, isFirst && styles.firstAvatar]}>
          <Avatar
            name={item.name}
            colorKey={item.id}
            color={item.color}
            size={isFirst ? 58 : 46}
            ringColor={medalColor}
          />
          {isFirst && (
            <View style={styles.trophy}>
              <Icon name="trophy" size={12} color={colors.onPrimary} />
            </View>
          )}
        </View>
        <AppText
          variant="label"
          color={item.isOwn ? 'primaryText' : 'text'}
          align="center"
          numberOfLines={2}
        >
          {item.isOwn ? t('common.you') : item.name}
        </AppText>
        <AppText
          variant="figureSmall"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isFirst && styles.firstValue}
        >
          {item.valueText}
        </AppText>
        {item.detail !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {item.detail}
          </AppText>
        )}
      </View>
      <Pedestal rank={item.rank} color={medalColor} />
    </Container>
  );
}

function EmptyColumn({ rank }: { rank: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <View style={styles.entrant}>
        <View style={styles.emptyAvatar}>
          <Icon name="person-outline" size={20} color={colors.textTertiary} />
        </View>
      </View>
      <Pedestal rank={rank} color={colors.border} />
    </View>
  );
}

function Pedestal({ rank, color }: { rank: number; color: string }): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[getTint(color, 0.36), getTint(color, 0.04)]}
      style={[styles.pedestal, { height: PEDESTAL_HEIGHTS[rank - 1] }]}
    >
      <View style={[styles.pedestalEdge, { backgroundColor: color }]} />
      <AppText variant="figure">{rank}</AppText>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  podium: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 6 },
  column: { flex: 1, maxWidth: 120 },
  entrant: { alignItems: 'center', paddingBottom: spacing.sm },
  avatar: { marginBottom: 6, borderRadius: radii.pill },
  firstAvatar: shadows.glow,
  firstValue: { fontSize: 18, lineHeight: 23, fontWeight: '900', letterSpacing: -0.3 },
  trophy: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.medal.gold,
  },
  emptyAvatar: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: 25,
  },
  pedestal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.thumbnail,
    borderTopRightRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  pedestalEdge: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
}));
