import { zodResolver } from '@hookform/resolvers/zod';
import { isFootSport, MAX_DISPLAY_NAME_LENGTH } from '@tornante/core/users/user';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { listThresholdFields, ThresholdFields } from '../../components/profile/ThresholdFields';
import { buildThresholdSchema, type ThresholdValues } from '../../components/profile/thresholdForm';
import { useAction } from '../../hooks/useAction';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { accountStore } from '../../stores/accountStore';
import { createProfile } from '../../stores/profileActions';
import { OnboardingStep } from './OnboardingStep';
import { SportStep, type PreferenceDraft } from './SportStep';

function getDefaultPreferences(): PreferenceDraft {
  return {
    displayName:
      accountStore.getState().account?.providerName?.slice(0, MAX_DISPLAY_NAME_LENGTH) ?? '',
    sport: 'ride',
    units: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
  };
}

/** The first two steps, which end with the profile. `SourcesStep` follows, since linking needs it. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'sport' | 'numbers'>('sport');
  const [preferences, setPreferences] = useState(getDefaultPreferences);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { weightKg: '', ftpW: '', maxHr: '', thresholdPaceSecPerKm: '' },
    resolver: zodResolver(buildThresholdSchema(preferences.units)),
  });
  const save = useAction((thresholds: ThresholdValues) =>
    createProfile({ ...preferences, ...thresholds }),
  );
  useAndroidBack(step === 'numbers', () => setStep('sport'));

  function openNumbers(newPreferences: PreferenceDraft): void {
    if (isFootSport(newPreferences.sport)) setValue('ftpW', '');
    setPreferences(newPreferences);
    setStep('numbers');
  }

  if (step === 'sport') return <SportStep preferences={preferences} onContinue={openNumbers} />;
  return (
    <OnboardingStep
      stepNumber={2}
      title={t('account.onboarding.numbers.title')}
      description={t('account.onboarding.numbers.description')}
      back={{ label: t('common.back'), onPress: () => setStep('sport') }}
      bottomBar={
        <Button
          size="large"
          label={t('common.continue')}
          isLoading={save.isPending}
          onPress={handleSubmit((values) => save.run(values))}
        />
      }
    >
      <ThresholdFields
        control={control}
        fields={listThresholdFields(preferences.sport)}
        units={preferences.units}
      />
    </OnboardingStep>
  );
}
