import { getAnalyzedStream } from '@tornante/core/analysis/analyzeRecording';
import { isFootSport } from '@tornante/core/users/user';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityTitle } from '../../components/activities/activityTitle';
import { useActivityWithStream, type ActivityWithStream } from '../../hooks/useActivityStream';
import { formatDay } from '../../i18n/dateFormat';
import type { ScreenProps } from '../../navigation/paramLists';
import { useUser } from '../../stores/sessionStore';
import { ActivityReplay } from './activityReplay/ActivityReplay';
import { FullMapFallback } from './FullMapFallback';

export function ReplayScreen({ route }: ScreenProps<'Replay'>): ReactElement {
  const { t } = useTranslation();
  const resource = useActivityWithStream(route.params.activityId);
  if (resource.status !== 'ready')
    return <FullMapFallback title={t('races.replay.title')} resource={resource} />;
  return <OwnReplay {...resource.data} />;
}

function OwnReplay({ activity, stream }: ActivityWithStream): ReactElement {
  const { displayName } = useUser();
  const { recording, edits, polyline } = activity;
  const analyzedStream = useMemo(
    () => getAnalyzedStream({ ...recording, stream }, edits),
    [recording, stream, edits],
  );
  const polylines = useMemo(() => (polyline === '' ? [] : [polyline]), [polyline]);
  return (
    <ActivityReplay
      title={getActivityTitle(activity)}
      subtitle={formatDay(activity.localDate)}
      athleteName={displayName}
      isOnFoot={isFootSport(activity.sport)}
      stream={analyzedStream}
      polylines={polylines}
    />
  );
}
