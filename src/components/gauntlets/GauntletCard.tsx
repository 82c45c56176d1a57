import { useNavigation } from '@react-navigation/native';
import { getGauntletStatus, type Gauntlet } from '@tornante/core/races/gauntlet';
import { formatClock } from '@tornante/core/units/numberFormat';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../i18n/dateFormat';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { RouteThumbnail } from '../activities/RouteThumbnail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { GauntletStatusTag } from './GauntletStatusTag';
import { useSegmentSummary } from './useSegmentSummary';

export function GauntletCard({ gauntlet, now }: { gauntlet: Gauntlet; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id: gauntletId, groupId, name, startsAt, endsAt, entrantCount, leaders } = gauntlet;
  const status = getGauntletStatus(gauntlet, now);
  const timing = {
    upcoming: t('races.gauntlet.opensIn', { time: formatDistanceStrict(startsAt, now) }),
    open: t('races.gauntlet.timeLeft', { time: formatDistanceStrict(endsAt, now) }),
    closed: t('races.gauntlet.ended', { date: formatDate(endsAt) }),
  }[status];
  const facts = [
    useSegmentSummary(gauntlet),
    t('races.gauntlet.entrants', { count: entrantCount }),
  ];
  const leader = leaders.at(0);

  return (
    <Card
      padding="compact"
      accessibilityLabel={`${name}, ${timing}`}
      onPress={() => navigation.navigate('Gauntlet', { groupId, gauntletId })}
    >
      <View style={styles.row}>
        <RouteThumbnail polyline={gauntlet.segmentPolyline} width={68} height={68} />
        <View style={styles.texts}>
          <View style={styles.statusRow}>
            <GauntletStatusTag status={status} />
            <AppText variant="caption" color="textSecondary">
              {timing}
            </AppText>
          </View>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {facts.join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color={colors.textTertiary} />
      </View>
      {leader && (
        <>
          <Divider />
          <View style={styles.row}>
            {status === 'closed' ? (
              <IconDisc icon="trophy" size={26} fillColor={colors.medal.gold} />
            ) : (
              <IconDisc icon="stopwatch" size={26} />
            )}
            <AppText variant="label" numberOfLines={1} style={styles.texts}>
              {leaders.length > 1
                ? t('races.gauntlet.tied', { count: leaders.length })
                : t(status === 'closed' ? 'races.gauntlet.won' : 'races.gauntlet.leads', {
                    name: leader.displayName,
                  })}
            </AppText>
            <AppText variant="figureSmall">{formatClock(leader.elapsedSec)}</AppText>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
