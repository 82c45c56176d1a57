import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listThresholdFields, ThresholdFields } from '../../components/profile/ThresholdFields';
import {
  buildThresholdSchema,
  formatThresholdTexts,
  type ThresholdValues,
} from '../../components/profile/thresholdForm';
import type { ScreenProps } from '../../navigation/paramLists';
import { useUser } from '../../stores/sessionStore';
import { ThresholdEditor } from './ThresholdEditor';

export function EditThresholdsScreen({ route }: ScreenProps<'EditThresholds'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const focusedField = route.params?.field;
  // A runner who opens a ride can be sent here for an FTP.
  const fields = listThresholdFields(focusedField === 'ftpW' ? 'ride' : user.sport);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: formatThresholdTexts(user, user.units),
    resolver: zodResolver(buildThresholdSchema(user.units)),
  });
  const { dirtyFields, isDirty } = formState;

  // An untouched field is left out: converting its rounded text back could change its value.
  function selectChanges(values: ThresholdValues): Partial<ThresholdValues> {
    return Object.fromEntries(
      fields.filter((field) => dirtyFields[field]).map((field) => [field, values[field]]),
    );
  }

  return (
    <ThresholdEditor
      title={t('settings.thresholds.title')}
      hasChanges={isDirty}
      storedValues={Object.fromEntries(fields.map((field) => [field, user[field]]))}
      onSubmit={(saveChanges) => handleSubmit((values) => saveChanges(selectChanges(values)))()}
    >
      <ThresholdFields
        control={control}
        fields={fields}
        units={user.units}
        focusedField={focusedField}
      />
    </ThresholdEditor>
  );
}
