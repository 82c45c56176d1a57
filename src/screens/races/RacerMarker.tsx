import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { getTint } from '../../theme/colorUtils';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Initials on a ringed disc with a halo, for a map. */
export function RacerMarker({ name, color }: { name: string; color: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.halo, { backgroundColor: getTint(color, 0.3) }]}>
      <View style={[styles.ring, { backgroundColor: colors.map.markerRing }]}>
        <Avatar name={name} color={color} size={24} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 4, borderRadius: RADII.pill },
  ring: { padding: 2, borderRadius: RADII.pill },
});
