import { useNavigation } from '@react-navigation/native';
import type { ImportedActivity } from '@tornante/core/history/activityCallables';
import { getLocalDate } from '@tornante/core/time/localDate';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getActivityTitle } from '../../components/activities/activityTitle';
import { SPORT_ICONS } from '../../components/activities/sportIcons';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { ListRow } from '../../components/common/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { ImportResult } from '../../stores/importStore';

const DISC_SIZE = 40;

function ActivityResultRow({
  fileName,
  activity,
}: {
  fileName: string;
  activity: ImportedActivity;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatDuration } = useFormatters();
  const { activityId, outcome, sport, startAt, utcOffsetMin, distanceM, movingSec } = activity;
  const facts = [
    formatDate(getLocalDate(new Date(startAt), utcOffsetMin)),
    ...(distanceM > 0 ? [formatDistance(distanceM).text] : []),
    formatDuration(movingSec),
  ];
  return (
    <ListRow
      title={getActivityTitle(activity)}
      description={`${facts.join(' · ')}\n${t(`imports.outcome.${outcome}`)} · ${fileName}`}
      leading={
        <IconDisc
          icon={SPORT_ICONS[sport]}
          size={DISC_SIZE}
          tone={outcome === 'duplicate' ? 'neutral' : 'success'}
        />
      }
      onPress={() => navigation.navigate('ActivityDetail', { activityId })}
    />
  );
}

export const ImportResultRow = memo(function ImportResultRow({
  result,
}: {
  result: ImportResult;
}): ReactElement {
  return (
    <Card padding="none">
      {'error' in result ? (
        <ListRow
          title={result.fileName}
          description={getErrorMessage(result.error)}
          leading={<IconDisc icon="alert" size={DISC_SIZE} tone="error" />}
        />
      ) : (
        <ActivityResultRow {...result} />
      )}
    </Card>
  );
});
