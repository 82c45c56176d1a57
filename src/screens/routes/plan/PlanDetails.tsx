import type { Cue, RoutePlan } from '@tornante/core/routes/route';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Divider } from '../../../components/common/Divider';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { StatGrid } from '../../../components/common/StatGrid';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import { ManeuverIcon } from './ManeuverIcon';
import { PlanProfile } from './PlanProfile';
import { SurfaceBreakdown } from './SurfaceBreakdown';
import type { PlanView } from './usePlanView';

function CueRow({ cue, onPress }: { cue: Cue; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const distance = useFormatters().formatDistance(cue.distM, 1).text;
  return (
    <Touchable
      aria-label={`${distance}: ${cue.text}`}
      accessibilityHint={t('routes.plan.cueHint')}
      onPress={onPress}
      style={styles.cue}
    >
      <ManeuverIcon maneuver={cue.maneuver} />
      <AppText style={styles.cueText}>{cue.text}</AppText>
      <AppText variant="label" color="textSecondary" style={styles.cueDistance}>
        {distance}
      </AppText>
    </Touchable>
  );
}

function CueDivider(): ReactElement {
  return <Divider inset={48} />;
}

interface PlanDetailsProps {
  plan: RoutePlan;
  view: PlanView;
  /** Scrolls with the rest, above the profile. */
  header?: ReactNode;
}

/** The profile, the surfaces and the cues, as one virtualized list. */
export function PlanDetails({ plan, view, header }: PlanDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const { altM } = plan.elevationProfile;
  const heights = [
    { label: t('routes.plan.descent'), ...formatHeight(plan.elevLossM) },
    { label: t('routes.plan.lowestPoint'), ...formatHeight(Math.min(...altM)) },
    { label: t('routes.plan.highestPoint'), ...formatHeight(Math.max(...altM)) },
  ];
  return (
    <FlatList
      data={plan.cues}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <CueRow cue={item} onPress={() => view.showCue(item)} />}
      ItemSeparatorComponent={CueDivider}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <PlanProfile profile={plan.elevationProfile} view={view} height={104} />
          <StatGrid stats={heights} size="small" />
          <Divider />
          <SurfaceBreakdown plan={plan} view={view} />
          <SectionTitle title={t('routes.plan.cues')} style={styles.cuesTitle} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xxl },
  header: { gap: SPACING.lg },
  cuesTitle: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  cue: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  cueText: { flex: 1 },
  cueDistance: { fontVariant: ['tabular-nums'] },
});
