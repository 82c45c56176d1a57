import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

interface ToastCardProps {
  type: keyof typeof TOAST_ICONS;
  text?: string;
}

function ToastCard({ type, text }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.toast, styles[type]]}>
      <Icon name={TOAST_ICONS[type]} size={22} color={colors.onStatus} />
      <AppText variant="rowTitle" color="onStatus" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => (text1 ? <ToastCard type="success" text={text1} /> : null),
  error: ({ text1 }) => (text1 ? <ToastCard type="error" text={text1} /> : null),
  info: ({ text1 }) => (text1 ? <ToastCard type="info" text={text1} /> : null),
};

/** Shows `Toast.show({ type, text1 })`. Render it once, after the `ModalHost` of the screens. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + SPACING.sm} />;
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.input,
    ...shadows.large,
  },
  success: { backgroundColor: colors.success },
  error: { backgroundColor: colors.error },
  info: { backgroundColor: colors.text },
  text: { flex: 1, fontSize: 14, fontWeight: '600' },
}));
