import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { getErrorMessage } from '../../../i18n/errorMessage';
import type { PlanState } from './useRoutePlan';

/** Has a screen reader speak each new plan's distance and elevation gain, or why there is none. */
export function usePlanAnnouncement(state: PlanState): void {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useFormatters();

  function describeOutcome(): string | null {
    if (state.status === 'error') return getErrorMessage(state.error);
    if (state.status !== 'ready') return null;
    return t('routes.planner.announcement', {
      distance: formatDistance(state.plan.distanceM).text,
      ascent: formatHeight(state.plan.elevGainM).text,
    });
  }

  const announcement = describeOutcome();
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
