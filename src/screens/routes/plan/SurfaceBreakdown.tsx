import { SURFACES, type RoutePlan } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { getSurfaceColor, SurfaceBar } from './SurfaceBar';
import type { PlanView } from './usePlanView';

function formatShare(fraction: number): string {
  return fraction < 0.005 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

export function SurfaceBreakdown({
  plan,
  view,
}: {
  plan: RoutePlan;
  view: PlanView;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatLength } = useFormatters();
  const { surfaceBreakdown, distanceM } = plan;
  return (
    <View style={styles.section}>
      <SectionTitle title={t('routes.plan.surfaces')} />
      <SurfaceBar breakdown={surfaceBreakdown} height={10} />
      <View style={styles.tiles}>
        {SURFACES.filter((surface) => surfaceBreakdown[surface] > 0).map((surface) => {
          const name = t(`routes.plan.surface.${surface}`);
          const length = formatLength(surfaceBreakdown[surface]).text;
          const share = formatShare(surfaceBreakdown[surface] / distanceM);
          const isSelected = view.selectedSurface === surface;
          return (
            <Touchable
              key={surface}
              aria-label={`${name}: ${length}, ${share}`}
              aria-selected={isSelected}
              accessibilityHint={t('routes.plan.surfaceHint')}
              onPress={() => view.toggleSurface(surface)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <View style={styles.nameRow}>
                <View
                  style={[styles.swatch, { backgroundColor: getSurfaceColor(colors, surface) }]}
                />
                <AppText variant="label">{name}</AppText>
              </View>
              <AppText variant="figure">{share}</AppText>
              <AppText variant="caption" color="textSecondary">
                {length}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  section: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 10,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  selectedTile: { borderColor: colors.map.highlight },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
}));
