import { SURFACES, type RouteRequest } from '@tornante/core/routes/route';
import type { DraftAction } from '@tornante/core/routes/routeDraft';
import { SPORTS } from '@tornante/core/users/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPORT_ICONS } from '../../../components/activities/sportIcons';
import { ActionSheet } from '../../../components/common/ActionSheet';
import { Chip } from '../../../components/common/Chip';
import { ChipDivider } from '../../../components/common/ChipRow';
import { IconButton } from '../../../components/common/IconButton';
import { MapPanel } from '../../../components/common/MapPanel';
import { RADII, SPACING } from '../../../theme/tokens';

interface SurfacePickerProps {
  request: RouteRequest;
  dispatch: (action: DraftAction) => void;
}

/** The sport, which decides the usable ways, and the preferred surface. */
export function SurfacePicker({ request, dispatch }: SurfacePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosingSport, setIsChoosingSport] = useState(false);
  return (
    <MapPanel style={styles.panel}>
      <IconButton
        icon={SPORT_ICONS[request.sport]}
        label={t('routes.planner.sportLabel', { sport: t(`common.sport.${request.sport}`) })}
        onPress={() => setIsChoosingSport(true)}
      />
      <ChipDivider />
      {SURFACES.map((surface) => (
        <Chip
          key={surface}
          label={t(`routes.surface.${surface}`)}
          isSelected={surface === request.surface}
          onPress={() => dispatch({ type: 'setSurface', surface })}
        />
      ))}
      <ActionSheet
        isVisible={isChoosingSport}
        title={t('routes.planner.sportTitle')}
        onClose={() => setIsChoosingSport(false)}
        actions={SPORTS.map((sport) => ({
          icon: SPORT_ICONS[sport],
          label: t(`common.sport.${sport}`),
          isSelected: sport === request.sport,
          onPress: () => dispatch({ type: 'setSport', sport }),
        }))}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    maxWidth: '96%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 0,
    paddingStart: SPACING.xs,
    paddingEnd: 6,
    borderRadius: RADII.sheet,
  },
});
