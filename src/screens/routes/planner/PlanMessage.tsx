import { hasErrorCode } from '@tornante/core/api/AppError';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button, type ButtonProps } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import type { Tone } from '../../../components/common/tones';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { loadCoveredRegion } from '../../../stores/plannerStore';
import { SPACING } from '../../../theme/tokens';
import type { PlanView } from '../plan/usePlanView';

interface PlanMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  action?: ButtonProps;
}

function PlanMessage({ icon, tone, title, description, action }: PlanMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <IconDisc icon={icon} tone={tone} size={44} />
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
        {action && <Button size="small" variant="secondary" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

/** What to do while the draft has too few waypoints. */
export function PlanHint({ hasStart }: { hasStart: boolean }): ReactElement {
  const { t } = useTranslation();
  const step = hasStart ? 'secondPoint' : 'firstPoint';
  return (
    <PlanMessage
      icon={hasStart ? 'flag-outline' : 'location-outline'}
      title={t(`routes.planner.${step}Title`)}
      description={t(`routes.planner.${step}Hint`)}
    />
  );
}

interface PlanErrorProps {
  error: unknown;
  view: PlanView;
  onRetry: () => void;
}

export function PlanError({ error, view, onRetry }: PlanErrorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const coverageAction = useAction(async () => {
    const region = await loadCoveredRegion();
    view.mapRef.current?.fitBounds(region);
  });

  function getAction(): ButtonProps | undefined {
    if (hasErrorCode(error, 'waypointOutsideRegion')) {
      const onPress = (): void => void coverageAction.run();
      return {
        label: t('routes.planner.showCoverage'),
        isLoading: coverageAction.isPending,
        onPress,
      };
    }
    const needsEdit = hasErrorCode(
      error,
      'waypointOffRoad',
      'routeNoPath',
      'routeTooShort',
      'routeTooLong',
    );
    return needsEdit ? undefined : { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  }

  const description = hasErrorCode(error, 'routeTooLong')
    ? t('routes.planner.tooLong', {
        distance: formatDistance(Number(error.parameters.maxDistanceM), 0).text,
      })
    : getErrorMessage(error);
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <PlanMessage
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'error'}
      title={t(isOffline ? 'routes.planner.offlineTitle' : 'routes.planner.errorTitle')}
      description={isOffline ? t('routes.planner.offlineHint') : description}
      action={getAction()}
    />
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.lg,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
