import type { FitnessDay } from '@tornante/core/history/fitness';
import { assessFitnessDay, type TrainingAdvice } from '@tornante/core/history/trainingAdvice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import type { Tone } from '../../../components/common/tones';

const ADVICE_APPEARANCE: Record<TrainingAdvice, { icon: IconName; tone: Tone }> = {
  push: { icon: 'flash', tone: 'success' },
  hold: { icon: 'pulse', tone: 'primary' },
  rest: { icon: 'moon', tone: 'error' },
};

export function FormAdvice({ day }: { day: FitnessDay }): ReactElement {
  const { t } = useTranslation();
  const { band, advice } = assessFitnessDay(day);
  return (
    <Notice
      title={t(`history.advice.${advice}`)}
      message={t(`history.form.${band}`)}
      {...ADVICE_APPEARANCE[advice]}
    />
  );
}
