import type { RouteRequest } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/common/Skeleton';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { PlanDetails } from '../plan/PlanDetails';
import { PlanProfile } from '../plan/PlanProfile';
import { PlanStats } from '../plan/PlanStats';
import type { PlanView } from '../plan/usePlanView';
import { PlanError, PlanHint } from './PlanMessage';
import { SuggestionButtons } from './SuggestionButtons';
import type { PlanState } from './useRoutePlan';
import type { SuggestionSource } from './useSuggestion';

const SWIPE_DISTANCE = 24;

interface PlannerSheetProps {
  request: RouteRequest;
  state: PlanState;
  view: PlanView;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onOpenSuggestion: (source: SuggestionSource) => void;
  onRetry: () => void;
}

/** The contents of the sheet over the planner's map. */
export function PlannerSheet(props: PlannerSheetProps): ReactElement {
  const { request, state, view, isExpanded, onExpandedChange, onOpenSuggestion, onRetry } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { plan } = state;

  if (!plan) {
    return (
      <View style={styles.message}>
        {state.status === 'idle' && (
          <>
            <PlanHint hasStart={request.waypoints.length > 0} />
            <SuggestionButtons request={request} onOpen={onOpenSuggestion} />
          </>
        )}
        {state.status === 'error' && (
          <PlanError error={state.error} view={view} onRetry={onRetry} />
        )}
        {state.status === 'planning' && (
          <Skeleton style={styles.section}>
            <SkeletonBlock height={60} />
          </Skeleton>
        )}
      </View>
    );
  }

  const isPlanning = state.status === 'planning';
  const toggleLabel = t(isExpanded ? 'routes.planner.hideDetails' : 'routes.planner.showDetails');
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(({ velocityY }) => onExpandedChange(velocityY < 0));
  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.section}>
          <Touchable
            aria-label={toggleLabel}
            aria-expanded={isExpanded}
            onPress={() => onExpandedChange(!isExpanded)}
            style={styles.toggle}
          >
            {isPlanning ? (
              <ActivityIndicator size="small" color={colors.primary} />
            ) : (
              <Icon
                name={isExpanded ? 'chevron-down' : 'chevron-up'}
                size={16}
                color={colors.textSecondary}
              />
            )}
            <AppText variant="label" color="textSecondary">
              {isPlanning ? t('routes.planner.planning') : toggleLabel}
            </AppText>
          </Touchable>
          <PlanStats plan={plan} sport={request.sport} />
        </View>
      </GestureDetector>
      {isExpanded ? (
        <PlanDetails plan={plan} view={view} />
      ) : (
        <View style={styles.section}>
          <PlanProfile profile={plan.elevationProfile} view={view} height={64} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  message: { paddingTop: spacing.xl },
  section: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
}));
