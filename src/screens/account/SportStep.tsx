import { zodResolver } from '@hookform/resolvers/zod';
import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  sportSchema,
  UNIT_SYSTEMS,
  type UserPreferences,
} from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { UnitsControl } from '../../components/profile/UnitsControl';
import { useAction } from '../../hooks/useAction';
import { signOutAccount } from '../../stores/signInActions';
import { OnboardingStep } from './OnboardingStep';
import { SportPicker } from './SportPicker';

export type PreferenceDraft = Omit<UserPreferences, 'timeZone'>;

const preferenceSchema = z.object({
  displayName: displayNameSchema,
  sport: sportSchema,
  units: z.enum(UNIT_SYSTEMS),
});

interface SportStepProps {
  preferences: PreferenceDraft;
  onContinue: (preferences: PreferenceDraft) => void;
}

export function SportStep({ preferences, onContinue }: SportStepProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, watch, setValue } = useForm({
    defaultValues: preferences,
    resolver: zodResolver(preferenceSchema),
  });
  const signOut = useAction(signOutAccount, { worksOffline: true });
  return (
    <OnboardingStep
      stepNumber={1}
      title={t('account.onboarding.sport.title')}
      description={t('account.onboarding.sport.description')}
      back={{ label: t('account.signOut'), onPress: signOut.run }}
      bottomBar={
        <Button size="large" label={t('common.continue')} onPress={handleSubmit(onContinue)} />
      }
    >
      <SportPicker selectedSport={watch('sport')} onSelect={(sport) => setValue('sport', sport)} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.fields.displayName')}
        hint={t('account.fields.displayNameHint')}
        errorMessage={t('account.fields.displayNameMissing')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <UnitsControl units={watch('units')} onChange={(units) => setValue('units', units)} />
    </OnboardingStep>
  );
}
