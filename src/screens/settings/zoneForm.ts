import {
  getHrZoneRangesBpm,
  getPowerZoneRangesW,
  type ZoneRange,
} from '@tornante/core/analysis/zones';
import { thresholdsSchema } from '@tornante/core/users/thresholdCallables';
import { parseDecimal } from '@tornante/core/users/thresholdInput';
import {
  DEFAULT_HR_ZONE_BOUNDS_PCT,
  DEFAULT_POWER_ZONE_BOUNDS_PCT,
  type Thresholds,
} from '@tornante/core/users/user';
import type { z } from 'zod';

export const ZONE_KINDS = {
  powerZoneBoundsPct: {
    defaultBoundsPct: DEFAULT_POWER_ZONE_BOUNDS_PCT,
    reference: 'ftpW',
    unit: 'W',
    getRanges: getPowerZoneRangesW,
    palette: 'powerZones',
    namesKey: 'activities.zones.powerNames',
  },
  hrZoneBoundsPct: {
    defaultBoundsPct: DEFAULT_HR_ZONE_BOUNDS_PCT,
    reference: 'maxHr',
    unit: 'bpm',
    getRanges: getHrZoneRangesBpm,
    palette: 'effortZones',
    namesKey: 'activities.zones.effortNames',
  },
} as const;

export type ZoneField = keyof typeof ZONE_KINDS;

function validateZoneBounds(field: ZoneField, texts: string[]): z.ZodSafeParseResult<number[]> {
  return thresholdsSchema.shape[field].safeParse(texts.map((text) => parseDecimal(text, ['%'])));
}

/** Null unless `texts` are whole percentages in range and ascending. */
export function parseZoneBounds(field: ZoneField, texts: string[]): number[] | null {
  return validateZoneBounds(field, texts).data ?? null;
}

export function listInvalidBoundIndexes(field: ZoneField, texts: string[]): number[] {
  return validateZoneBounds(field, texts).error?.issues.map(({ path }) => Number(path[0])) ?? [];
}

/** The zones in watts or bpm; null while the bounds are invalid or the reference value is not set. */
export function getZoneRanges(
  field: ZoneField,
  boundsPct: number[] | null,
  thresholds: Thresholds,
): ZoneRange[] | null {
  const { reference, getRanges } = ZONE_KINDS[field];
  const referenceValue = thresholds[reference];
  return boundsPct && referenceValue !== null ? getRanges(referenceValue, boundsPct) : null;
}
