import { formatClock } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { SPACING } from '../../../theme/tokens';

const STEP_SEC = 10;

interface CropStepperProps {
  label: string;
  valueSec: number;
  onChange: (targetSec: number) => void;
}

export function CropStepper({ label, valueSec, onChange }: CropStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="remove"
        variant="inset"
        label={t('activities.crop.earlier', { edge: label })}
        onPress={() => onChange(valueSec - STEP_SEC)}
      />
      <AppText variant="figure" align="center" aria-live="polite" style={styles.value}>
        {formatClock(valueSec)}
      </AppText>
      <IconButton
        icon="add"
        variant="inset"
        label={t('activities.crop.later', { edge: label })}
        onPress={() => onChange(valueSec + STEP_SEC)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  value: { minWidth: 92 },
});
