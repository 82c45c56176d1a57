import { StackActions, useNavigation } from '@react-navigation/native';
import { AppError } from '@tornante/core/api/AppError';
import type { Route } from '@tornante/core/routes/route';
import { isRoutable, reduceDraft, type RouteDraft } from '@tornante/core/routes/routeDraft';
import type { Sport } from '@tornante/core/users/user';
import { useEffect, useEffectEvent, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '../../../components/common/DiscardGuard';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useResource } from '../../../hooks/useResource';
import type { ScreenProps } from '../../../navigation/paramLists';
import { routeStore } from '../../../stores/routeStore';
import { useUser } from '../../../stores/sessionStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RouteFallback } from '../plan/RouteFallback';
import { usePlanView } from '../plan/usePlanView';
import { ActivityTrackSheet } from './ActivityTrackSheet';
import { MapControls } from './MapControls';
import { PlannerMap } from './PlannerMap';
import { PlannerSheet } from './PlannerSheet';
import { PlannerTools } from './PlannerTools';
import { RoundTripSheet } from './RoundTripSheet';
import { SaveRouteButton } from './SaveRouteButton';
import { SurfacePicker } from './SurfacePicker';
import { usePlanAnnouncement } from './usePlanAnnouncement';
import { usePlannerSheet } from './usePlannerSheet';
import { useRoutePlan, type PlanState } from './useRoutePlan';
import { useSuggestion } from './useSuggestion';

const SURFACE_PICKER_HEIGHT = 60;
const MAP_CREDIT_HEIGHT = 16;
const MAP_BUTTON_WIDTH = 44;

export function RoutePlannerScreen({ route }: ScreenProps<'RoutePlanner'>): ReactElement {
  const { t } = useTranslation();
  const routeId = route.params?.routeId ?? null;
  const resource = useResource(routeStore, routeId);
  if (routeId === null) return <RoutePlanner savedRoute={null} />;
  if (resource.status === 'ready') return <RoutePlanner savedRoute={resource.data} />;
  return <RouteFallback title={t('routes.planner.editTitle')} resource={resource} />;
}

function createDraft(savedRoute: Route | null, defaultSport: Sport): RouteDraft {
  const { waypoints = [], surface = 'road', sport = defaultSport } = savedRoute ?? {};
  return { request: { waypoints, surface, sport }, undoStack: [] };
}

function getFaultIndex(state: PlanState): number | null {
  if (state.status !== 'error' || !(state.error instanceof AppError)) return null;
  const { waypointNumber } = state.error.parameters;
  return typeof waypointNumber === 'number' ? waypointNumber - 1 : null;
}

function RoutePlanner({ savedRoute }: { savedRoute: Route | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [draft, dispatch] = useReducer(reduceDraft, createDraft(savedRoute, useUser().sport));
  const { request } = draft;
  const state = useRoutePlan(request, savedRoute);
  const view = usePlanView(state.plan);
  const sheet = usePlannerSheet(state.plan !== null, view.showWholeRoute);
  const suggestion = useSuggestion(request, dispatch);
  const [savedRouteId, setSavedRouteId] = useState<string | null>(null);
  const isEditing = savedRoute !== null;
  const hasChanges = isEditing ? draft.undoStack.length > 0 : isRoutable(request);

  usePlanAnnouncement(state);

  // A suggested route can lie anywhere, and its plan changes the sheet's height.
  const isSuggestionPlanned = suggestion.isUnedited && state.status === 'ready';
  const showWholeRoute = useEffectEvent(view.showWholeRoute);
  useEffect(() => {
    if (isSuggestionPlanned) showWholeRoute();
  }, [isSuggestionPlanned, sheet.height]);

  // An effect, so that the discard guard is off by the time the screen closes.
  useEffect(() => {
    if (savedRouteId === null) return;
    if (isEditing) navigation.goBack();
    else navigation.dispatch(StackActions.replace('RouteDetail', { routeId: savedRouteId }));
  }, [savedRouteId, isEditing, navigation]);

  const saveButton = (
    <SaveRouteButton
      savedRoute={savedRoute}
      request={request}
      plan={state.status === 'ready' ? state.plan : null}
      onSaved={setSavedRouteId}
    />
  );
  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t(isEditing ? 'routes.planner.editTitle' : 'routes.newRoute')}
          trailing={saveButton}
        />
      }
      bottomBar={<PlannerTools draft={draft} dispatch={dispatch} />}
    >
      <PlannerMap
        savedRoute={savedRoute}
        request={request}
        dispatch={dispatch}
        view={view}
        snapWaypoint={state.snapWaypoint}
        faultIndex={getFaultIndex(state)}
        padding={{
          top: SURFACE_PICKER_HEIGHT,
          right: MAP_BUTTON_WIDTH,
          bottom: sheet.height + MAP_CREDIT_HEIGHT,
        }}
      />
      <SurfacePicker request={request} dispatch={dispatch} />
      <View style={styles.overlay}>
        <MapControls view={view} hasButtons={!sheet.isExpanded} />
        <View
          onLayout={sheet.handleLayout}
          style={[styles.sheet, sheet.isExpanded && styles.expandedSheet]}
        >
          <PlannerSheet
            request={request}
            state={state}
            view={view}
            isExpanded={sheet.isExpanded}
            onExpandedChange={sheet.setExpanded}
            onOpenSuggestion={suggestion.setOpenSource}
            onRetry={state.retry}
          />
        </View>
      </View>
      <RoundTripSheet
        isVisible={suggestion.openSource === 'roundTrip'}
        request={request}
        onSuggest={suggestion.applyWaypoints}
        onClose={() => suggestion.setOpenSource(null)}
      />
      <ActivityTrackSheet
        isVisible={suggestion.openSource === 'activity'}
        sport={request.sport}
        onSuggest={suggestion.applyWaypoints}
        onClose={() => suggestion.setOpenSource(null)}
      />
      <DiscardGuard
        hasChanges={hasChanges && savedRouteId === null}
        title={t(isEditing ? 'routes.planner.discardChangesTitle' : 'routes.planner.discardTitle')}
        message={t('routes.planner.discardMessage')}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  content: { overflow: 'hidden' },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.large,
  },
  expandedSheet: { height: '62%' },
}));
