import type { DecidingStretch } from '@tornante/core/replay/decidingStretch';
import type { UnitFormatters } from '@tornante/core/units/unitFormatters';

import { i18n } from '../../../i18n';
import { formatGap } from '../gapFormat';

const MIN_SLOPE_GRADE_PCT = 3;
/** The ends of a shorter stretch could round to the same tenth of a mile. */
const MIN_COARSE_LENGTH_M = 200;

function describeTerrain(gradePct: number | null): string {
  if (gradePct === null) return '';
  if (gradePct >= MIN_SLOPE_GRADE_PCT)
    return i18n.t('races.analysis.onRamp', { grade: Math.round(gradePct) });
  return i18n.t(
    gradePct <= -MIN_SLOPE_GRADE_PCT ? 'races.analysis.onDescent' : 'races.analysis.onFlat',
  );
}

/** "You lost 14 s between 1.2 and 1.6 km, on the 9% ramp". */
export function describeStretch(
  { startM, endM, gainSec, gradePct, isWholeSegment }: DecidingStretch,
  subject: string,
  { formatDistance }: UnitFormatters,
): string {
  const verb = gainSec > 0 ? 'gained' : 'lost';
  const time = formatGap(gainSec);
  if (isWholeSegment) return i18n.t(`races.analysis.${verb}Evenly`, { subject, time });
  const fractionDigits = endM - startM < MIN_COARSE_LENGTH_M ? 2 : 1;
  return i18n.t(`races.analysis.${verb}Stretch`, {
    subject,
    time,
    start: formatDistance(startM, fractionDigits).value,
    end: formatDistance(endM, fractionDigits).text,
    terrain: describeTerrain(gradePct),
  });
}
