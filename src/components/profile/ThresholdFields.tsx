import {
  isFootSport,
  type Sport,
  type ThresholdField,
  type UnitSystem,
} from '@tornante/core/users/user';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardTypeOptions } from 'react-native';

import { FormTextField } from '../common/FormTextField';
import { getThresholdUnit, type ThresholdTexts, type ThresholdValues } from './thresholdForm';

const KEYBOARD_TYPES: Record<ThresholdField, KeyboardTypeOptions> = {
  weightKg: 'decimal-pad',
  ftpW: 'number-pad',
  maxHr: 'number-pad',
  thresholdPaceSecPerKm: 'numbers-and-punctuation',
};

/** Runners and walkers are not asked for an FTP. */
export function listThresholdFields(sport: Sport): ThresholdField[] {
  const fields: ThresholdField[] = ['weightKg', 'ftpW', 'maxHr', 'thresholdPaceSecPerKm'];
  return fields.filter((field) => field !== 'ftpW' || !isFootSport(sport));
}

interface ThresholdFieldsProps {
  control: Control<ThresholdTexts, unknown, ThresholdValues>;
  fields: ThresholdField[];
  units: UnitSystem;
  focusedField?: ThresholdField;
}

export function ThresholdFields({
  control,
  fields,
  units,
  focusedField,
}: ThresholdFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {fields.map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`account.fields.label.${field}`)}
          hint={t(`account.fields.hint.${field}`)}
          placeholder={field === 'weightKg' ? undefined : t('account.fields.optional')}
          suffix={getThresholdUnit(field, units)}
          keyboardType={KEYBOARD_TYPES[field]}
          autoFocus={field === focusedField}
          autoCorrect={false}
        />
      ))}
    </>
  );
}
