import type { Maneuver } from '@tornante/core/routes/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';

/** Strokes on a 24 × 24 grid. The icon font has no turn arrows. */
const PATHS: Record<Maneuver, string> = {
  start: 'M12 4l6 15-6-3.5L6 19z',
  straight: 'M12 20V5M7 10l5-5 5 5',
  slightLeft: 'M16 20v-5.5a3 3 0 0 0-.9-2.1L8 5M13.5 5H8v5.5',
  left: 'M17 20v-7a3 3 0 0 0-3-3H5M9 6l-4 4 4 4',
  sharpLeft: 'M17 20V7.5a1.5 1.5 0 0 0-2.6-1L6 15M6 9.5V15h5.5',
  slightRight: 'M8 20v-5.5a3 3 0 0 1 .9-2.1L16 5M10.5 5H16v5.5',
  right: 'M7 20v-7a3 3 0 0 1 3-3h9M15 6l4 4-4 4',
  sharpRight: 'M7 20V7.5a1.5 1.5 0 0 1 2.6-1L18 15M18 9.5V15h-5.5',
  uTurn: 'M18 20V9.5a4.5 4.5 0 0 0-9 0V16M5 12.5l4 4 4-4',
  roundabout: 'M10 21v-5a4 4 0 1 1 .01 0M13 9l5-5M13.5 4H18v4.5',
  ferry: 'M4 13h16l-3 6H7zM8 13V8h8v5M12 8V5',
  finish: 'M7 20V5h11l-2.5 4 2.5 4H7',
};

export function ManeuverIcon({ maneuver }: { maneuver: Maneuver }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const endpointColors: Partial<Record<Maneuver, string>> = {
    start: colors.success,
    finish: colors.error,
  };
  return (
    <View aria-hidden style={styles.disc}>
      <Svg width={20} height={20} viewBox="0 0 24 24">
        <Path
          d={PATHS[maneuver]}
          fill="none"
          stroke={endpointColors[maneuver] ?? colors.text}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
}));
