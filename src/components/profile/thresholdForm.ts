import { UNIT_LABELS } from '@tornante/core/units/conversion';
import {
  formatThresholdInput,
  formatThresholdRange,
  parseThresholdInput,
} from '@tornante/core/users/thresholdInput';
import type { ThresholdField, Thresholds, UnitSystem } from '@tornante/core/users/user';
import { z } from 'zod';

import { i18n } from '../../i18n';

export type ThresholdTexts = Record<ThresholdField, string>;
export type ThresholdValues = Pick<Thresholds, ThresholdField>;

export function getThresholdUnit(field: ThresholdField, units: UnitSystem): string {
  const { weight, pace } = UNIT_LABELS[units];
  return { weightKg: weight, ftpW: 'W', maxHr: 'bpm', thresholdPaceSecPerKm: pace }[field];
}

export function formatThresholdTexts(
  values: Record<ThresholdField, number | null>,
  units: UnitSystem,
): ThresholdTexts {
  const formatField = (field: ThresholdField): string =>
    formatThresholdInput(field, values[field], units);
  return {
    weightKg: formatField('weightKg'),
    ftpW: formatField('ftpW'),
    maxHr: formatField('maxHr'),
    thresholdPaceSecPerKm: formatField('thresholdPaceSecPerKm'),
  };
}

function buildFieldSchema(
  field: ThresholdField,
  units: UnitSystem,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const input = parseThresholdInput(field, text, units);
    if ('value' in input) return input.value;
    const unit = getThresholdUnit(field, units);
    const label = i18n.t(`account.fields.label.${field}`);
    context.addIssue(
      input.problem === 'format'
        ? i18n.t(`account.fields.format.${field}`, { unit })
        : i18n.t('account.fields.range', { label, unit, ...formatThresholdRange(field, units) }),
    );
    return z.NEVER;
  });
}

/** Turns the typed texts into metric values, with a message in the user's words for each problem. */
export function buildThresholdSchema(
  units: UnitSystem,
): z.ZodType<ThresholdValues, ThresholdTexts> {
  return z.object({
    weightKg: buildFieldSchema('weightKg', units).pipe(z.number()),
    ftpW: buildFieldSchema('ftpW', units),
    maxHr: buildFieldSchema('maxHr', units),
    thresholdPaceSecPerKm: buildFieldSchema('thresholdPaceSecPerKm', units),
  });
}
