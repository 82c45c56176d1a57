import { getInitials } from '@tornante/core/users/nameParts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { accountStore } from '../../stores/accountStore';
import { selectStableColor } from '../../theme/colorUtils';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface AvatarProps {
  name: string;
  /** The uid or group id, which selects the color. The user's own avatar is orange. */
  colorKey?: string;
  /** Overrides the selected color, such as with a ghost or holder color. */
  color?: string;
  size?: number;
  shape?: 'circle' | 'rounded';
  ringColor?: string;
}

export function Avatar({
  name,
  colorKey = name,
  color,
  size = 44,
  shape = 'circle',
  ringColor,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const borderRadius = shape === 'circle' ? RADII.pill : size * 0.3;
  const isOwn = accountStore(({ account }) => account?.uid === colorKey);
  const backgroundColor =
    color ?? (isOwn ? colors.primary : selectStableColor(colors.avatars, colorKey));
  return (
    <View
      aria-hidden
      style={ringColor !== undefined && [styles.ring, { borderColor: ringColor, borderRadius }]}
    >
      <PaperAvatar.Text
        label={getInitials(name)}
        size={size}
        color={colors.onPrimary}
        maxFontSizeMultiplier={1}
        labelStyle={[styles.initials, { fontSize: size * 0.38 }]}
        style={{ backgroundColor, borderRadius }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, padding: 2 },
  initials: { fontWeight: '800' },
});
