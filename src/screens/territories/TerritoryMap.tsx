import { computeBounds } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { JoinedGroup } from '@tornante/core/social/group';
import { isTile, type TerritoryCell } from '@tornante/core/territories/territory';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewHandle } from '../../adapters/mapView';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { MapPanel } from '../../components/common/MapPanel';
import { useBottomInset } from '../../components/common/useBottomInset';
import { MapView } from '../../components/map/MapView';
import { getWordingContext } from '../../i18n/sportWording';
import { useUser } from '../../stores/sessionStore';
import { getHomeBounds, setTerritoryViewport, type Territory } from '../../stores/territoryStore';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { buildCellPolygons } from './cellPolygons';
import { RankingSheet } from './RankingSheet';
import { StandingsPanel } from './StandingsPanel';
import { TileSheet } from './TileSheet';
import { useHolders, type Holder } from './useHolders';

/** Until the panel has been measured. */
const ESTIMATED_PANEL_HEIGHT = 160;

export function TerritoryMap({
  group,
  territory,
}: {
  group: JoinedGroup;
  territory: Territory;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uid = useUser().authSubject;
  const panelBottom = useBottomInset() + SPACING.md;
  const { standings, cells } = territory;
  const holders = useHolders(standings);
  const mapRef = useRef<MapViewHandle>(null);
  // Fixed, so that a live change never moves the map under the user.
  const [initialBounds] = useState(() => getHomeBounds(standings, uid));
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const [selectedHexId, setSelectedHexId] = useState<string | null>(null);
  const [isRankingOpen, setIsRankingOpen] = useState(false);

  useEffect(() => () => setTerritoryViewport(group.groupId, undefined), [group.groupId]);

  const onPressCell = useCallback((cell: TerritoryCell) => {
    if (isTile(cell)) setSelectedHexId(cell.hexId);
    else mapRef.current?.fitBounds(computeBounds(decodePolyline(cell.vertices)));
  }, []);
  const polygons = useMemo(
    () => buildCellPolygons(cells, { holders, colors, selectedHexId, onPressCell }),
    [cells, holders, colors, selectedHexId, onPressCell],
  );

  function showHolder({ focusBounds }: Holder): void {
    setIsRankingOpen(false);
    mapRef.current?.fitBounds(focusBounds);
  }

  const tiles = cells.filter(isTile);
  const selectedTile = tiles.find(({ hexId }) => hexId === selectedHexId);
  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        isInteractive
        bounds={initialBounds}
        padding={{ bottom: panelHeight + panelBottom }}
        polygons={polygons}
        onViewportChange={(viewport) => setTerritoryViewport(group.groupId, viewport)}
        accessibilityLabel={t('territories.mapLabel', { groupName: group.name })}
        style={StyleSheet.absoluteFill}
      />
      {tiles.length === 0 && (
        <MapPanel variant="overlay" style={styles.hint}>
          <AppText variant="label" color="onOverlay" align="center">
            {t(cells.length === 0 ? 'territories.nothingHere' : 'territories.zoomHint')}
          </AppText>
        </MapPanel>
      )}
      <IconButton
        icon="scan"
        variant="floating"
        label={t('territories.recenter')}
        onPress={() => mapRef.current?.fitBounds(getHomeBounds(standings, uid))}
        style={[styles.recenter, { bottom: panelBottom + panelHeight + SPACING.md }]}
      />
      <View style={[styles.panel, { bottom: panelBottom }]}>
        <StandingsPanel
          holders={holders}
          onOpenRanking={() => setIsRankingOpen(true)}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        />
      </View>
      <RankingSheet
        isVisible={isRankingOpen}
        holders={holders}
        onSelectHolder={showHolder}
        onClose={() => setIsRankingOpen(false)}
      />
      {selectedTile && (
        <TileSheet
          tile={selectedTile}
          holders={holders}
          context={getWordingContext(group.sport)}
          onClose={() => setSelectedHexId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: {
    position: 'absolute',
    top: SPACING.md,
    maxWidth: '90%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  recenter: { position: 'absolute', end: SPACING.md },
  panel: { position: 'absolute', start: SPACING.md, end: SPACING.md },
});
