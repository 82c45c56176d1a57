import type { MemberProfile } from '@tornante/core/social/memberProfile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { StatGrid } from '../../../components/common/StatGrid';
import { MedalCarousel } from '../../../components/medals/MedalCarousel';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

/** Power bests and the latest medals. Renders only the parts that the member has. */
export function Achievements({ profile }: { profile: MemberProfile }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEffortDuration, formatPower } = useFormatters();
  const { bests, recentMedalGroups } = profile;
  return (
    <>
      {bests.length > 0 && (
        <View style={styles.section}>
          <SectionTitle title={t('common.drawer.powerBests')} />
          <Card padding="compact">
            <StatGrid
              stats={bests.map(({ durationSec, watts }) => ({
                label: formatEffortDuration(durationSec),
                color: colors.metric.power,
                ...formatPower(watts),
              }))}
            />
          </Card>
        </View>
      )}
      {recentMedalGroups.length > 0 && (
        <View style={styles.section}>
          <SectionTitle title={t('social.profile.latestMedals')} />
          <MedalCarousel groups={recentMedalGroups} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
