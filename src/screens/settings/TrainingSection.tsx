import { useNavigation } from '@react-navigation/native';
import type { ThresholdField } from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { listThresholdFields } from '../../components/profile/ThresholdFields';
import { formatThresholdTexts, getThresholdUnit } from '../../components/profile/thresholdForm';
import { useResource } from '../../hooks/useResource';
import { useSportWording } from '../../hooks/useSportWording';
import { reanalysisStore } from '../../stores/profileActions';
import { useUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme/tokens';

const FIELD_ICONS: Record<ThresholdField, IconName> = {
  weightKg: 'scale',
  ftpW: 'flash',
  maxHr: 'heart',
  thresholdPaceSecPerKm: 'stopwatch',
};

function ReanalysisProgress({
  processedCount,
  totalCount,
}: {
  processedCount: number;
  totalCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('settings.reanalysis', { processedCount, totalCount });
  return (
    <View style={styles.progress}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar isCompact label={label} progress={processedCount / Math.max(1, totalCount)} />
    </View>
  );
}

export function TrainingSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const context = useSportWording();
  const reanalysis = useResource(reanalysisStore);
  const texts = formatThresholdTexts(user, user.units);
  return (
    <ListGroup title={t('settings.training')}>
      {listThresholdFields(user.sport).map((field) => (
        <ListRow
          key={field}
          icon={FIELD_ICONS[field]}
          title={t(`account.fields.label.${field}`)}
          value={
            texts[field]
              ? `${texts[field]} ${getThresholdUnit(field, user.units)}`
              : t('settings.notSet')
          }
          onPress={() => navigation.navigate('EditThresholds', { field })}
        />
      ))}
      <ListRow
        icon="stats-chart"
        title={t('settings.zones')}
        description={t('settings.zonesDescription', { context })}
        onPress={() => navigation.navigate('EditZones')}
      />
      {reanalysis.status === 'ready' && reanalysis.data?.state === 'running' && (
        <ReanalysisProgress {...reanalysis.data} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm, padding: SPACING.lg } });
