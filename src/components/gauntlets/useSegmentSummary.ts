import { computeGradePct, type Segment } from '@tornante/core/segments/segment';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** "6.8 km at 8.0%", or only the length if the segment has no altitude. */
export function useSegmentSummary(segment: Segment): string {
  const { t } = useTranslation();
  const { formatLength, formatGrade } = useFormatters();
  const length = formatLength(segment.lengthM).text;
  const gradePct = computeGradePct(segment, 0, segment.lengthM);
  return gradePct === null
    ? length
    : t('races.race.segmentSummary', { length, grade: formatGrade(gradePct) });
}
