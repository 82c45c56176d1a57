import { interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import type { RouteProfile } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ElevationProfile } from '../../../components/charts/ElevationProfile';
import { GradeLegend } from '../../../components/charts/GradeLegend';
import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme/tokens';
import type { PlanView } from './usePlanView';

const GRADE_WINDOW_M = 200;

interface PlanProfileProps {
  profile: RouteProfile;
  view: PlanView;
  height: number;
}

function computeGradePct({ distanceM, altM }: RouteProfile, centerM: number): number {
  const startM = Math.max(0, centerM - GRADE_WINDOW_M / 2);
  const endM = Math.min(distanceM[distanceM.length - 1], centerM + GRADE_WINDOW_M / 2);
  const riseM =
    interpolateSeries(distanceM, altM, endM) - interpolateSeries(distanceM, altM, startM);
  return (riseM / (endM - startM)) * 100;
}

/** The legend, which gives way to the values under the cursor. */
function ProfileCaption({ profile, view }: Omit<PlanProfileProps, 'height'>): ReactElement {
  const { formatDistance, formatHeight, formatGrade } = useFormatters();
  const { distanceM } = useStore(view.cursorStore);
  if (distanceM === null) return <GradeLegend />;
  const values = [
    formatDistance(distanceM).text,
    formatHeight(interpolateSeries(profile.distanceM, profile.altM, distanceM)).text,
    formatGrade(computeGradePct(profile, distanceM)),
  ];
  return (
    <AppText variant="caption" align="center" style={styles.readout}>
      {values.join('  ·  ')}
    </AppText>
  );
}

export function PlanProfile({ profile, view, height }: PlanProfileProps): ReactElement {
  return (
    <View style={styles.profile}>
      <ElevationProfile
        hasGradeColors
        distancesM={profile.distanceM}
        elevationsM={profile.altM}
        height={height}
        cursor={view.cursor}
        onScrub={view.moveCursor}
      />
      <ProfileCaption profile={profile} view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: SPACING.xs },
  readout: { fontWeight: '800', fontVariant: ['tabular-nums'] },
});
