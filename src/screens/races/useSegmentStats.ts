import { computeGradePct, type Segment } from '@tornante/core/segments/segment';
import { useTranslation } from 'react-i18next';

import type { Stat } from '../../components/common/StatBlock';
import { useFormatters } from '../../hooks/useFormatters';

/** The length, and with altitude also the net rise and the average grade. */
export function useSegmentStats(segment: Segment): Stat[] {
  const { t } = useTranslation();
  const { formatLength, formatHeight, formatGrade } = useFormatters();
  const length = { label: t('races.gauntlet.length'), ...formatLength(segment.lengthM) };
  const gradePct = computeGradePct(segment, 0, segment.lengthM);
  if (gradePct === null) return [length];
  return [
    length,
    { label: t('races.gauntlet.rise'), ...formatHeight((segment.lengthM * gradePct) / 100) },
    { label: t('races.gauntlet.grade'), value: formatGrade(gradePct) },
  ];
}
