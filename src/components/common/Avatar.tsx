import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { selectStableColor } from '../../theme/colorUtils';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface AvatarProps {
  name: string;
  /** Selects the color; pass the uid or group id so that it survives a rename. */
  colorKey?: string;
  /** Overrides the selected color, such as with a ghost or holder color. */
  color?: string;
  size?: number;
  shape?: 'circle' | 'rounded';
  ringColor?: string;
}

function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  // Spreading splits by code point, which keeps an emoji whole.
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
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
  const backgroundColor = color ?? selectStableColor(colors.avatars, colorKey);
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
