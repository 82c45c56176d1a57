import type { FitnessDay } from '@tornante/core/history/fitness';
import { assessFitnessDay } from '@tornante/core/history/trainingAdvice';
import { formatSignedNumber } from '@tornante/core/units/numberFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DuskBackdrop } from '../../../components/artwork/DuskBackdrop';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { MetricInfo } from '../../../components/common/MetricInfo';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { FormGauge } from './FormGauge';

/** Today's form, and whether it calls for pushing, holding or resting. */
export function TodayCard({ day }: { day: FitnessDay }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { band, advice } = assessFitnessDay(day);
  const texts = {
    advice: t(`history.advice.${band === 'inactive' ? 'restart' : advice}`),
    reason: t(`history.form.${band}`),
    form: formatSignedNumber(day.tsb),
  };
  return (
    <MetricInfo metric="form" label={t('history.home.todayLabel', texts)}>
      <Card padding="none">
        <DuskBackdrop />
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText variant="overline" style={styles.overline}>
              {t('components.today')}
            </AppText>
            <AppText variant="largeTitle" color="onOverlay">
              {texts.advice}
            </AppText>
            <AppText variant="detail" color="onOverlay">
              {texts.reason}
            </AppText>
          </View>
          <FormGauge tsb={day.tsb}>
            <AppText variant="figureLarge" color="onOverlay" maxFontSizeMultiplier={1}>
              {texts.form}
            </AppText>
            <AppText variant="label" color="onOverlaySecondary" maxFontSizeMultiplier={1}>
              {t('history.fitness.tsb')}
            </AppText>
          </FormGauge>
        </View>
      </Card>
    </MetricInfo>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingRight: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xxs },
  overline: { color: colors.primary },
}));
