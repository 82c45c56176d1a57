import { getAnalyzedStream } from '@tornante/core/analysis/analyzeRecording';
import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { Activity } from '@tornante/core/history/activity';
import { isFootSport } from '@tornante/core/users/user';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ErrorState } from '../../../components/common/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/common/Skeleton';
import { useActivityStream } from '../../../hooks/useActivityStream';
import { AnalysisCard } from './AnalysisCard';
import { ClimbsCard } from './ClimbsCard';
import { LapsCard } from './LapsCard';
import { PeakPowerCard } from './PeakPowerCard';
import { SplitsCard } from './SplitsCard';
import { ZonesCard } from './ZonesCard';

interface AnalysisSectionsProps {
  activity: Activity;
  coordinates: Coordinate[];
}

/** The charts and the cards below them. The samples that some of them need load after the rest. */
export function AnalysisSections({ activity, coordinates }: AnalysisSectionsProps): ReactElement {
  const { t } = useTranslation();
  const resource = useActivityStream(activity);
  const storedStream = resource.status === 'ready' ? resource.data : null;
  const { recording, edits } = activity;
  const isOnFoot = isFootSport(activity.sport);
  const stream = useMemo(
    () =>
      storedStream && storedStream.tSec.length >= 2
        ? getAnalyzedStream({ ...recording, stream: storedStream }, edits)
        : null,
    [storedStream, recording, edits],
  );

  return (
    <>
      {resource.status === 'loading' && (
        <Card padding="compact" title={t('activities.charts.title')}>
          <Skeleton>
            <SkeletonBlock height={96} />
            <SkeletonBlock height={96} />
          </Skeleton>
        </Card>
      )}
      {resource.status === 'error' && (
        <Card padding="none">
          <ErrorState
            title={t('activities.charts.errorTitle')}
            error={resource.error}
            onRetry={resource.refresh}
          />
        </Card>
      )}
      {stream && isOnFoot && <SplitsCard stream={stream} />}
      {stream && (
        // A new crop moves the x axis, so the key drops the selection.
        <AnalysisCard
          key={JSON.stringify(edits.crop)}
          activity={activity}
          stream={stream}
          coordinates={coordinates}
        />
      )}
      <ClimbsCard activity={activity} stream={storedStream} />
      <ZonesCard activity={activity} />
      <PeakPowerCard activity={activity} />
      {stream && <LapsCard stream={stream} isOnFoot={isOnFoot} />}
    </>
  );
}
