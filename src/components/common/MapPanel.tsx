import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface MapPanelProps extends ViewProps {
  /** `overlay` is dark in both themes: its text uses `onOverlay` and `onOverlaySecondary`. */
  variant?: 'card' | 'overlay';
}

/** A panel that floats over a map. The caller positions it. */
export function MapPanel({ variant = 'card', style, ...viewProps }: MapPanelProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  panel: { borderRadius: radii.card, padding: spacing.md, gap: spacing.sm, ...shadows.medium },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  overlay: { backgroundColor: colors.overlay },
}));
