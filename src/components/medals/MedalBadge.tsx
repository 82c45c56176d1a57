import type { MedalKind } from '@tornante/core/history/medal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../common/Icon';

export const MEDAL_ICONS: Record<MedalKind, IconName> = {
  gauntletWin: 'trophy',
  powerBest: 'flash',
  distanceBest: 'navigate',
  climbBest: 'trending-up',
};

const VIEW_BOX_SIZE = 48;
const DISC_CENTER_Y = 30;

/** A gold medal on a ribbon, with the icon of its kind. Decorative. */
export function MedalBadge({ kind, size = 48 }: { kind: MedalKind; size?: number }): ReactElement {
  const { colors } = useTheme();
  const iconTop = size * ((2 * DISC_CENTER_Y) / VIEW_BOX_SIZE - 1);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path d="M39 0H27L17 19h12z" fill={colors.primary} opacity={0.55} />
        <Path d="M9 0h12l10 19H19z" fill={colors.primary} />
        <Circle cx={24} cy={DISC_CENTER_Y} r={17.5} fill={colors.medal.gold} />
        <Circle
          cx={24}
          cy={DISC_CENTER_Y}
          r={13.5}
          fill="none"
          stroke={colors.onPrimary}
          strokeOpacity={0.18}
          strokeWidth={1.25}
        />
      </Svg>
      <View style={[styles.icon, { top: iconTop }]}>
        <Icon name={MEDAL_ICONS[kind]} size={size / 3} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
