import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroFigure } from '../../../components/common/HeroFigure';
import { IconButton } from '../../../components/common/IconButton';
import { useFormatters } from '../../../hooks/useFormatters';

const BUTTON_SIZE = 56;

interface DistanceStepperProps {
  distanceM: number;
  /** Also the minimum. */
  stepM: number;
  maxDistanceM: number;
  onChange: (distanceM: number) => void;
}

/** Each button's label holds the distance, so a screen reader speaks it after every press. */
export function DistanceStepper({
  distanceM,
  stepM,
  maxDistanceM,
  onChange,
}: DistanceStepperProps): ReactElement {
  const { t } = useTranslation();
  const { value, unit, text: distance } = useFormatters().formatDistance(distanceM, 0);
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        variant="inset"
        size={BUTTON_SIZE}
        label={t('routes.roundTrip.shorter', { distance })}
        isDisabled={distanceM <= stepM}
        onPress={() => onChange(distanceM - stepM)}
      />
      <View style={styles.figure}>
        <HeroFigure value={value} unit={unit} />
      </View>
      <IconButton
        icon="add"
        variant="inset"
        size={BUTTON_SIZE}
        label={t('routes.roundTrip.longer', { distance })}
        isDisabled={distanceM + stepM > maxDistanceM}
        onPress={() => onChange(distanceM + stepM)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  figure: { flex: 1 },
});
