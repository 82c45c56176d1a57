import type { Activity } from '@tornante/core/history/activity';
import { isFootSport } from '@tornante/core/users/user';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getActivityTitle, type TitledActivity } from './activityTitle';
import { RouteThumbnail } from './RouteThumbnail';
import { ScoreBadge } from './ScoreBadge';
import { SPORT_ICONS } from './sportIcons';

/** At normal text size, a narrower window fits only two figures, and no TSS beside a date. */
const MIN_FULL_ROW_WIDTH = 360;

export type ActivityRowData = TitledActivity &
  Pick<Activity, 'localDate' | 'distanceM' | 'movingSec' | 'elevGainM'> &
  Partial<Pick<Activity, 'score' | 'tss' | 'isPrivate'>> & { polyline: string | string[] };

interface ActivityRowProps {
  activity: ActivityRowData;
  onPress?: () => void;
  /** False under a heading that already gives the date. */
  hasDate?: boolean;
}

/** A row for a `ListGroup`, or for a `Card` without padding. */
export function ActivityRow({ activity, onPress, hasDate = true }: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_ROW_WIDTH;
  const { sport, distanceM, movingSec, score, tss = null } = activity;

  const title = getActivityTitle(activity);
  const subtitle = [
    hasDate
      ? formatters.formatDay(activity.localDate)
      : formatters.formatTime(activity.startAt, activity.utcOffsetMin),
    ...(tss === null || (isNarrow && hasDate)
      ? []
      : [t('activities.tssValue', { tss: formatters.formatNumber(tss) })]),
  ].join(' · ');
  const duration = formatters.formatDuration(movingSec);
  const sportFigure = isFootSport(sport)
    ? formatters.formatSpeedAsPace(distanceM / movingSec)
    : formatters.formatHeight(activity.elevGainM);
  const figures =
    distanceM > 0
      ? [formatters.formatDistance(distanceM).text, duration, sportFigure.text]
      : [duration];
  const scoreLabels = typeof score === 'number' ? [t('activities.scoreOf', { score })] : [];
  const privacyLabels = activity.isPrivate ? [t('activities.detail.tags.private')] : [];
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={[title, subtitle, ...figures, ...scoreLabels, ...privacyLabels].join(', ')}
      {...(onPress && { onPress: () => onPress() })}
      style={styles.row}
    >
      <RouteThumbnail polyline={activity.polyline} fallbackIcon={SPORT_ICONS[sport]} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.subtitle}>
          <Icon name={SPORT_ICONS[sport]} size={13} color={colors.textSecondary} />
          <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.shrink}>
            {subtitle}
          </AppText>
          {activity.isPrivate && <Icon name="lock-closed" size={12} color={colors.textSecondary} />}
        </View>
        <View style={styles.figures}>
          {figures.slice(0, isNarrow ? 2 : 3).map((figure, index) => (
            <Fragment key={index}>
              {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
              <AppText variant="figureSmall" style={styles.figure}>
                {figure}
              </AppText>
            </Fragment>
          ))}
        </View>
      </View>
      {score !== undefined && <ScoreBadge score={score} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  texts: { flex: 1, gap: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrink: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  divider: { width: 1, height: 12 },
  figure: { fontSize: 13, fontWeight: '700' },
});
