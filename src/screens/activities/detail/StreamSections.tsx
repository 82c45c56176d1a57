import { getAnalyzedStream } from '@tornante/core/analysis/analyzeRecording';
import type { Coordinate } from '@tornante/core/geometry/coordinate';
import type { Activity } from '@tornante/core/history/activity';
import { isFootSport } from '@tornante/core/users/user';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ErrorState } from '../../../components/common/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/common/Skeleton';
import { useActivityStream } from '../../../hooks/useActivityStream';
import { AnalysisCard } from './AnalysisCard';
import { LapsCard } from './LapsCard';
import { SplitsCard } from './SplitsCard';

interface StreamSectionsProps {
  activity: Activity;
  coordinates: Coordinate[];
  /** Placed between the charts and the laps, and shown whether or not the stream loads. */
  children: ReactNode;
}

/** The parts of the detail that need the samples, which load after the rest. */
export function StreamSections({
  activity,
  coordinates,
  children,
}: StreamSectionsProps): ReactElement {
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
      {children}
      {stream && <LapsCard stream={stream} isOnFoot={isOnFoot} />}
    </>
  );
}
