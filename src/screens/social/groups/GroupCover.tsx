import type { JoinedGroup } from '@tornante/core/social/group';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getTint, selectStableColor } from '../../../theme/colorUtils';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { GroupAvatar } from './GroupAvatar';

export const COVER_HEIGHT = 104;
const AVATAR_SIZE = 68;

const VIEW_BOX = '0 0 350 104';
const FAR_RIDGE_PATH = 'M0 70L46 44L84 62L150 22L196 52L262 8L318 44L350 30V104H0Z';
const NEAR_RIDGE_PATH = 'M0 96L70 76L124 88L204 56L276 26L350 66V104H0Z';
const ROAD_PATH =
  'M150 108L304 92C318 90 318 81 304 80L232 74C220 73 220 66 232 64L292 57C302 55 302 50 292 48L268 44';

/** A mountain road in the color of the group's avatar, which overlaps it. */
export function GroupCover({ group }: { group: JoinedGroup }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = selectStableColor(colors.avatars, group.groupId);
  return (
    <View aria-hidden>
      <LinearGradient colors={[getTint(color, 0.45), getTint(color, 0.15)]} style={styles.cover}>
        <Svg viewBox={VIEW_BOX} preserveAspectRatio="xMaxYMax slice" width="100%" height="100%">
          <Path d={FAR_RIDGE_PATH} fill={getTint(color, 0.45)} />
          <Path d={NEAR_RIDGE_PATH} fill={color} />
          <Path
            d={ROAD_PATH}
            fill="none"
            stroke={colors.page}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Svg>
      </LinearGradient>
      <View style={styles.avatar}>
        <GroupAvatar groupId={group.groupId} name={group.name} size={AVATAR_SIZE} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  cover: { height: COVER_HEIGHT, overflow: 'hidden', borderRadius: radii.card },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -44,
    marginStart: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
}));
