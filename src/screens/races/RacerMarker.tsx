import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { getTint } from '../../theme/colorUtils';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface RacerMarkerProps {
  name: string;
  color: string;
  /** Smaller and without the halo, so that a close race stays readable. */
  isGhost?: boolean;
}

/** Initials on a ringed disc, for a map. */
export function RacerMarker({ name, color, isGhost }: RacerMarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={!isGhost && [styles.halo, { backgroundColor: getTint(color, 0.3) }]}>
      <View style={[styles.ring, { backgroundColor: colors.map.markerRing }]}>
        <Avatar name={name} color={color} size={isGhost ? 20 : 22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 3, borderRadius: RADII.pill },
  ring: { padding: 2, borderRadius: RADII.pill },
});
