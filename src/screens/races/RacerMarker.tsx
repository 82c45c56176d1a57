import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { renderMapDot } from '../../components/map/routeOverlays';
import { getTint } from '../../theme/colorUtils';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const GHOST_FRAME_SIZE = 54;
const GHOST_DOT_SIZE = 12;

/** Each ghost keeps to its own corner, so that all stay visible in a close race. */
const GHOST_CORNERS = [
  { top: 0, right: 0 },
  { top: 0, left: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

interface RacerMarkerProps {
  name: string;
  color: string;
}

function InitialsDisc({ name, color, size }: RacerMarkerProps & { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.ring, { backgroundColor: colors.map.markerRing }]}>
      <Avatar name={name} color={color} size={size} />
    </View>
  );
}

/** Initials in a halo, centred on the position. */
export function RacerMarker({ name, color }: RacerMarkerProps): ReactElement {
  return (
    <View style={[styles.halo, { backgroundColor: getTint(color, 0.3) }]}>
      <InitialsDisc name={name} color={color} size={22} />
    </View>
  );
}

/** A dot on the position, with the initials beside it. */
export function GhostMarker({
  name,
  color,
  ghostIndex,
}: RacerMarkerProps & { ghostIndex: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.ghostFrame}>
      {renderMapDot(colors, color, GHOST_DOT_SIZE)}
      <View style={[styles.corner, GHOST_CORNERS[ghostIndex]]}>
        <InitialsDisc name={name} color={color} size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 3, borderRadius: RADII.pill },
  ring: { padding: 2, borderRadius: RADII.pill },
  ghostFrame: {
    width: GHOST_FRAME_SIZE,
    height: GHOST_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { position: 'absolute' },
});
