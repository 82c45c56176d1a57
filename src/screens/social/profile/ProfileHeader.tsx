import type { MemberProfile } from '@tornante/core/social/memberProfile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { StatGrid } from '../../../components/common/StatGrid';
import { Tag } from '../../../components/common/Tag';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export const PROFILE_AVATAR_SIZE = 80;
const MAX_GROUP_TAG_COUNT = 2;

export function ProfileHeader({ profile }: { profile: MemberProfile }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { uid, displayName, sport, commonGroupNames, sports, fitness, medalCount } = profile;
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar name={displayName} colorKey={uid} size={PROFILE_AVATAR_SIZE} />
        <View style={styles.stats}>
          <StatGrid
            stats={[
              {
                label: t(`social.profile.activities.${sport}`),
                value: formatNumber(sports[0].totalsByPeriod.allTime.activityCount),
              },
              { label: t('common.drawer.medals'), value: formatNumber(medalCount) },
              {
                label: t('social.board.metric.fitness'),
                value: formatNumber(fitness),
                color: colors.metric.fitness,
              },
            ]}
          />
        </View>
      </View>
      <AppText role="heading" variant="title">
        {displayName}
      </AppText>
      <View style={styles.tags}>
        <Tag icon={SPORT_ICONS[sport]} label={t(`social.sport.${sport}`)} />
        {commonGroupNames.slice(0, MAX_GROUP_TAG_COUNT).map((name, index) => (
          <Tag key={index} tone="neutral" label={name} style={styles.groupTag} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stats: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  groupTag: { maxWidth: '100%' },
});
