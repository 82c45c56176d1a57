import {
  MAX_GAUNTLET_NAME_LENGTH,
  MAX_GAUNTLET_WINDOW_DAYS,
  MIN_GAUNTLET_NAME_LENGTH,
} from '@tornante/core/races/gauntlet';
import { findWindowProblem } from '@tornante/core/races/raceCallables';
import type { Segment } from '@tornante/core/segments/segment';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { ChipRow } from '../../../components/common/ChipRow';
import { DateField } from '../../../components/common/DateField';
import { FormTextField } from '../../../components/common/FormTextField';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { SegmentCard } from '../SegmentCard';
import { getFormWindow, getLastDay, type GauntletForm } from './gauntletForm';

const PRESET_DURATIONS_DAYS = [2, 7, 14, 30];

interface DetailsStepProps {
  form: GauntletForm;
  segment: Segment;
  isSubmitting: boolean;
  onBack: () => void;
  onSubmit: () => void;
}

export function DetailsStep({
  form: { control, setValue },
  segment,
  isSubmitting,
  onBack,
  onSubmit,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation();
  const [firstDay, lastDay] = useWatch({ control, name: ['firstDay', 'lastDay'] });
  const windowProblem = findWindowProblem(getFormWindow({ firstDay, lastDay }));
  const setDay = (field: 'firstDay' | 'lastDay', day: Date): void =>
    setValue(field, day, { shouldDirty: true });
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('races.create.title')}
          subtitle={t('races.create.steps.details')}
          onBack={onBack}
        />
      }
      bottomBar={
        <Button
          label={t('races.create.submit')}
          icon="flag"
          isLoading={isSubmitting}
          isDisabled={windowProblem !== null}
          onPress={onSubmit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('races.create.name')}
        placeholder={t('races.create.namePlaceholder')}
        maxLength={MAX_GAUNTLET_NAME_LENGTH}
        hasCounter
        returnKeyType="done"
        errorMessage={t('races.create.nameInvalid', {
          min: MIN_GAUNTLET_NAME_LENGTH,
          max: MAX_GAUNTLET_NAME_LENGTH,
        })}
      />
      <DateField
        label={t('races.create.firstDay')}
        value={firstDay}
        onChange={(date) => setDay('firstDay', date)}
      />
      <DateField
        label={t('races.create.lastDay')}
        value={lastDay}
        minimumDate={startOfDay(new Date())}
        error={
          windowProblem
            ? t(`races.create.windowProblems.${windowProblem}`, { days: MAX_GAUNTLET_WINDOW_DAYS })
            : undefined
        }
        onChange={(date) => setDay('lastDay', date)}
      />
      <ChipRow isInsideGutter>
        {PRESET_DURATIONS_DAYS.map((count) => (
          <Chip
            key={count}
            label={t('races.create.durationDays', { count })}
            isSelected={isSameDay(lastDay, getLastDay(firstDay, count))}
            onPress={() => setDay('lastDay', getLastDay(firstDay, count))}
          />
        ))}
      </ChipRow>
      <AppText variant="detail" color="textSecondary">
        {t('races.create.windowHint')}
      </AppText>
      <SegmentCard segment={segment} />
    </Screen>
  );
}
