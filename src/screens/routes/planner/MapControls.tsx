import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { showToast } from '../../../hooks/toasts';
import { useAction } from '../../../hooks/useAction';
import { locateUser } from '../../../stores/plannerStore';
import { SPACING } from '../../../theme/tokens';
import { computeBoundsAround } from '../plan/computeBoundsAround';
import { MapCredit } from '../plan/MapCredit';
import type { PlanView } from '../plan/usePlanView';
import { LOCATION_VIEW_RADIUS_M } from './usePlannerRegion';

interface MapControlsProps {
  view: PlanView;
  /** False while the sheet leaves too little of the map for them. */
  hasButtons: boolean;
}

export function MapControls({ view, hasButtons }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const locateAction = useAction(showLocation, { worksOffline: true });

  async function showLocation(): Promise<void> {
    const position = await locateUser();
    if (position)
      view.mapRef.current?.fitBounds(computeBoundsAround(position, LOCATION_VIEW_RADIUS_M));
    else showToast('info', t('routes.planner.locationDenied'));
  }

  return (
    <View style={styles.controls}>
      {hasButtons && view.coordinates.length > 0 && (
        <IconButton
          variant="floating"
          icon="scan-outline"
          label={t('routes.showWholeRoute')}
          onPress={view.showWholeRoute}
        />
      )}
      {hasButtons && (
        <IconButton
          variant="floating"
          icon="locate"
          label={t('routes.planner.locate')}
          isLoading={locateAction.isPending}
          onPress={() => void locateAction.run()}
        />
      )}
      <MapCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: 6,
    pointerEvents: 'box-none',
  },
});
