import { groupMedalsByActivity, type Medal } from '@tornante/core/history/medal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { describeMedal, type MedalDescription } from './describeMedal';
import { MEDAL_ICONS, MedalBadge } from './MedalBadge';

const MAX_COMPACT_ROW_COUNT = 3;

interface MedalCardProps {
  /** The medals of one activity. Without any, nothing is rendered. */
  medals: Medal[];
  /** Shows at most three medals, for a carousel. */
  isCompact?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

function MedalRow({
  medal,
  label,
  value,
  improvement,
  isCompact,
}: MedalDescription & { medal: Medal; isCompact: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles.row]}>
      <Icon name={MEDAL_ICONS[medal.kind]} size={14} color={colors.primaryText} />
      <AppText variant="label" numberOfLines={isCompact ? 1 : 2} style={styles.label}>
        {label}
      </AppText>
      {!isCompact && improvement !== null && (
        <AppText variant="label" color="success">
          {improvement}
        </AppText>
      )}
      <AppText variant="figureSmall">{value}</AppText>
    </View>
  );
}

/** A single medal, large enough to fill a card as tall as its neighbours in a carousel. */
function MedalFigure({ label, value, improvement }: MedalDescription): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="figureLarge" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="label" align="center" numberOfLines={2}>
        {label}
        {improvement !== null && (
          <AppText variant="label" color="success">{`  ${improvement}`}</AppText>
        )}
      </AppText>
    </View>
  );
}

export function MedalCard({
  medals,
  isCompact = false,
  onPress,
  style,
}: MedalCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const formatters = useFormatters();
  const [group] = groupMedalsByActivity(medals);
  if (!group) return null;

  const rows = group.medals.map((medal) => ({ medal, ...describeMedal(medal, formatters) }));
  const title = t('history.medal.count', { count: rows.length });
  const subtitle = t('history.medal.activity', {
    sport: t(`common.sport.${group.sport}`),
    day: formatters.formatDay(group.localDate),
  });
  const summary = rows.map(({ label, value }) => `${label} ${value}`).join(', ');
  return (
    <Card
      padding="compact"
      onPress={onPress}
      accessibilityLabel={onPress && `${title}, ${subtitle}: ${summary}`}
      style={style}
    >
      <View style={styles.header}>
        <MedalBadge kind={group.medals[0].kind} size={44} />
        <View style={styles.label}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color={colors.textTertiary} />}
      </View>
      {isCompact && rows.length === 1 ? (
        <MedalFigure {...rows[0]} />
      ) : (
        <View style={styles.rows}>
          {(isCompact ? rows.slice(0, MAX_COMPACT_ROW_COUNT) : rows).map((row) => (
            <MedalRow key={row.medal.id} {...row} isCompact={isCompact} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rows: { flexGrow: 1, gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.inset,
  },
  label: { flex: 1 },
}));
