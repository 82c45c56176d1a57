import { zodResolver } from '@hookform/resolvers/zod';
import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  SPORTS,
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
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SPORT_ICONS } from '../../components/activities/sportIcons';
import { UnitsControl } from '../../components/profile/UnitsControl';
import { useAction } from '../../hooks/useAction';
import { signOutAccount } from '../../stores/signInActions';
import { OnboardingStep } from './OnboardingStep';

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
      <ListGroup>
        {SPORTS.map((sport) => (
          <ListRow
            key={sport}
            icon={SPORT_ICONS[sport]}
            title={t(`common.sport.${sport}`)}
            description={t(`account.onboarding.sport.${sport}`)}
            isSelected={watch('sport') === sport}
            onPress={() => setValue('sport', sport)}
          />
        ))}
      </ListGroup>
      <UnitsControl units={watch('units')} onChange={(units) => setValue('units', units)} />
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
    </OnboardingStep>
  );
}
