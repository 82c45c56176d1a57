import { SURFACES, type RoutePlan, type Surface } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../../theme/palettes';
import { RADII } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export function getSurfaceColor(colors: Palette, surface: Surface): string {
  return { road: colors.medal.silver, gravel: colors.medal.bronze, trail: colors.map.start }[
    surface
  ];
}

interface SurfaceBarProps {
  breakdown: RoutePlan['surfaceBreakdown'];
  height: number;
}

/** The share of each surface. Decorative: the caller gives the figures. */
export function SurfaceBar({ breakdown, height }: SurfaceBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {SURFACES.filter((surface) => breakdown[surface] > 0).map((surface) => (
        <View
          key={surface}
          style={[
            styles.part,
            { flex: breakdown[surface], backgroundColor: getSurfaceColor(colors, surface) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  part: { minWidth: 4, borderRadius: RADII.pill },
});
