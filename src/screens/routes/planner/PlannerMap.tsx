import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { MAX_WAYPOINT_COUNT, type Route, type RouteRequest } from '@tornante/core/routes/route';
import { canAddWaypoint, type DraftAction } from '@tornante/core/routes/routeDraft';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { MapPadding } from '../../../adapters/mapView';
import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { MapPanel } from '../../../components/common/MapPanel';
import { MapView } from '../../../components/map/MapView';
import { showToast } from '../../../hooks/toasts';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { PlanView } from '../plan/usePlanView';
import { usePlannerRegion } from './usePlannerRegion';
import { buildWaypointMarkers } from './waypointMarkers';

/** A tapped waypoint: its menu is open, or the next tap on the map inserts a point after it. */
interface Selection {
  mode: 'menu' | 'insert';
  index: number;
  /** Any edit renumbers the waypoints, and so ends the selection. */
  request: RouteRequest;
}

interface PlannerMapProps {
  savedRoute: Route | null;
  request: RouteRequest;
  dispatch: (action: DraftAction) => void;
  view: PlanView;
  snapWaypoint: (waypoint: Coordinate) => Coordinate;
  /** The waypoint that routing refused. */
  faultIndex: number | null;
  padding: Omit<MapPadding, 'left'>;
}

export function PlannerMap(props: PlannerMapProps): ReactElement {
  const { savedRoute, request, dispatch, view, snapWaypoint, faultIndex, padding } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const waypointCount = request.waypoints.length;
  const { bounds, rememberViewport } = usePlannerRegion(savedRoute, waypointCount > 0);
  const [lastSelection, setSelection] = useState<Selection | null>(null);
  const selection = lastSelection?.request === request ? lastSelection : null;
  const number = (selection?.index ?? 0) + 1;

  function addWaypoint(coordinate: Coordinate): void {
    const index = selection?.mode === 'insert' ? selection.index + 1 : waypointCount;
    setSelection(null);
    if (canAddWaypoint(request)) dispatch({ type: 'insert', index, coordinate });
    else showToast('info', t('routes.planner.maxPoints', { maxCount: MAX_WAYPOINT_COUNT }));
  }

  function listWaypointActions({ index }: Selection): SheetAction[] {
    const insertAction: SheetAction = {
      icon: 'add-circle-outline',
      label: t('routes.planner.insertPoint'),
      onPress: () => setSelection({ mode: 'insert', index, request }),
    };
    const removeAction: SheetAction = {
      icon: 'trash-outline',
      label: t('routes.planner.removePoint'),
      isDestructive: true,
      onPress: () => dispatch({ type: 'remove', index }),
    };
    return index < waypointCount - 1 ? [insertAction, removeAction] : [removeAction];
  }

  if (!bounds) {
    return (
      <ActivityIndicator
        aria-label={t('components.loading')}
        color={colors.primary}
        style={[
          StyleSheet.absoluteFill,
          { paddingBottom: padding.bottom, backgroundColor: colors.map.land },
        ]}
      />
    );
  }
  return (
    <>
      <MapView
        ref={view.mapRef}
        isInteractive
        bounds={bounds}
        padding={padding}
        lines={view.lines}
        markers={buildWaypointMarkers({
          colors,
          request,
          snapWaypoint,
          highlightedIndex: selection?.index ?? faultIndex,
          onPress: (index) => setSelection({ mode: 'menu', index, request }),
          onMove: (index, coordinate) => dispatch({ type: 'move', index, coordinate }),
        })}
        movingMarkers={view.movingMarkers}
        onPress={addWaypoint}
        onViewportChange={rememberViewport}
        accessibilityLabel={t('routes.planner.mapLabel')}
        style={StyleSheet.absoluteFill}
      />
      {selection?.mode === 'insert' && (
        <MapPanel variant="overlay" style={[styles.hint, { top: padding.top + SPACING.sm }]}>
          <AppText role="alert" variant="label" color="onOverlay" style={styles.hintText}>
            {t('routes.planner.insertHint', { number })}
          </AppText>
          <IconButton
            icon="close"
            color={colors.onOverlay}
            label={t('common.cancel')}
            onPress={() => setSelection(null)}
          />
        </MapPanel>
      )}
      <ActionSheet
        isVisible={selection?.mode === 'menu'}
        title={t('routes.planner.point', { number })}
        actions={selection ? listWaypointActions(selection) : []}
        onClose={() => setSelection(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  hintText: { flex: 1 },
});
