import { roundToDecimals } from '../numeric/statistics';
import { toDisplayPace, toDisplayWeight, toPaceSecPerKm, toWeightKg } from '../units/conversion';
import { formatClock } from '../units/numberFormat';
import { THRESHOLD_RANGES, type ThresholdField, type UnitSystem } from './user';

/** A decimal with a point or a comma, optionally followed by the unit of its field. */
const DECIMAL_PATTERN = /^(\d{1,4}(?:[.,]\d{0,2})?)\s*([a-z%]*)$/;
/** "4:30" or 4'30". "4.30" could also mean 4:18, so it is not accepted. */
const PACE_PATTERN = /^(\d{1,2})\s*[:'’]\s*([0-5]\d)["”]?$/;

export type ThresholdInput = { value: number | null } | { problem: 'format' | 'range' };

/** NaN unless `text` is a number, alone or followed by one of `unitNames`. */
export function parseDecimal(text: string, unitNames: string[]): number {
  const [, digits, unitName] =
    DECIMAL_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  return digits && ['', ...unitNames].includes(unitName) ? Number(digits.replace(',', '.')) : NaN;
}

function parsePaceSec(text: string): number {
  const [, minutes, seconds] = PACE_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

function parseMetricValue(field: ThresholdField, text: string, units: UnitSystem): number {
  switch (field) {
    case 'weightKg': {
      const weight = parseDecimal(text, units === 'metric' ? ['kg'] : ['lb', 'lbs']);
      return roundToDecimals(toWeightKg(weight, units), 2);
    }
    case 'ftpW':
      return Math.round(parseDecimal(text, ['w', 'watts']));
    case 'maxHr':
      return Math.round(parseDecimal(text, ['bpm']));
    case 'thresholdPaceSecPerKm':
      return Math.round(toPaceSecPerKm(parsePaceSec(text), units));
  }
}

/** Reads what a user typed in their own units. Empty text is null, except for the weight. */
export function parseThresholdInput(
  field: ThresholdField,
  text: string,
  units: UnitSystem,
): ThresholdInput {
  if (text.trim() === '' && field !== 'weightKg') return { value: null };
  const value = parseMetricValue(field, text, units);
  if (Number.isNaN(value)) return { problem: 'format' };
  const { min, max } = THRESHOLD_RANGES[field];
  return value >= min && value <= max ? { value } : { problem: 'range' };
}

/** The text that shows a stored `value` in a field. */
export function formatThresholdInput(
  field: ThresholdField,
  value: number | null,
  units: UnitSystem,
): string {
  if (value === null) return '';
  if (field === 'thresholdPaceSecPerKm') return formatClock(toDisplayPace(value, units));
  return String(field === 'weightKg' ? roundToDecimals(toDisplayWeight(value, units), 1) : value);
}

/** The lowest and highest values that a user may type, in their units. */
export function formatThresholdRange(
  field: ThresholdField,
  units: UnitSystem,
): { min: string; max: string } {
  const { min, max } = THRESHOLD_RANGES[field];
  if (field === 'weightKg') {
    return {
      min: String(Math.ceil(toDisplayWeight(min, units))),
      max: String(Math.floor(toDisplayWeight(max, units))),
    };
  }
  return {
    min: formatThresholdInput(field, min, units),
    max: formatThresholdInput(field, max, units),
  };
}
