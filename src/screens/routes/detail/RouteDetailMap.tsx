import { computeBounds } from '@tornante/core/geometry/coordinate';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { MapView } from '../../../components/map/MapView';
import { buildEndpointMarkers } from '../../../components/map/routeOverlays';
import { SPACING } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { MapCredit } from '../plan/MapCredit';
import type { PlanView } from '../plan/usePlanView';

/** Keeps the route clear of the button and the credit. */
const MAP_PADDING = { right: 36, bottom: SPACING.xs };

/** It stays in place while the details scroll, since they mark spots and stretches on it. */
export function RouteDetailMap({ view }: { view: PlanView }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bounds = useMemo(() => computeBounds(view.coordinates), [view.coordinates]);
  return (
    <View style={styles.frame}>
      <MapView
        ref={view.mapRef}
        isInteractive
        bounds={bounds}
        padding={MAP_PADDING}
        lines={view.lines}
        markers={buildEndpointMarkers(colors, view.coordinates)}
        movingMarkers={view.movingMarkers}
        accessibilityLabel={t('routes.mapLabel')}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        variant="floating"
        icon="scan-outline"
        label={t('routes.showWholeRoute')}
        onPress={view.showWholeRoute}
        style={styles.fitButton}
      />
      <MapCredit style={styles.credit} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: '38%' },
  fitButton: { position: 'absolute', top: SPACING.md, end: SPACING.md },
  credit: { position: 'absolute', bottom: SPACING.xs, end: SPACING.xs },
});
