import type { RoutePlan } from '@tornante/core/routes/route';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';

/** Has a screen reader speak the distance and ascent of each new plan. */
export function usePlanAnnouncement(plan: RoutePlan | null): void {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useFormatters();
  const announcement =
    plan &&
    t('routes.planner.announcement', {
      distance: formatDistance(plan.distanceM).text,
      ascent: formatHeight(plan.elevGainM).text,
    });
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
