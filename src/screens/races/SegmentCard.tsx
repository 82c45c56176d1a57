import { getCheckpointDistancesM, type Segment } from '@tornante/core/segments/segment';
import { useMemo, type ReactElement } from 'react';

import { ElevationProfile } from '../../components/charts/ElevationProfile';
import { GradeLegend } from '../../components/charts/GradeLegend';
import { Card } from '../../components/common/Card';
import { StatGrid } from '../../components/common/StatGrid';
import { useSegmentStats } from './useSegmentStats';

export function SegmentCard({ segment }: { segment: Segment }): ReactElement {
  const { lengthM, altitudesM } = segment;
  const distancesM = useMemo(() => getCheckpointDistancesM(lengthM), [lengthM]);
  return (
    <Card padding="compact">
      <StatGrid stats={useSegmentStats(segment)} />
      {altitudesM && (
        <>
          <ElevationProfile
            distancesM={distancesM}
            elevationsM={altitudesM}
            height={88}
            hasGradeColors
          />
          <GradeLegend />
        </>
      )}
    </Card>
  );
}
