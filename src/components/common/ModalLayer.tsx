import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTheme } from '../../theme/useTheme';
import { useModalRegistration } from './ModalHost';

const FADE_IN = FadeIn.duration(150);

interface ModalLayerProps {
  isVisible: boolean;
  /** Called for Android's back button, the screen reader's escape and a tap on the scrim. */
  onClose: () => void;
  isScrimPressable?: boolean;
  position: 'center' | 'flex-end';
  children: ReactNode;
}

/**
 * The scrim and keyboard avoidance under a sheet or dialog. Children mount only while visible.
 * It is a portal because a native modal would cover the toasts, and iOS cannot present one modal
 * while another closes.
 */
export function ModalLayer({
  isVisible,
  onClose,
  isScrimPressable = true,
  position,
  children,
}: ModalLayerProps): ReactElement | null {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // A portal renders outside the navigator, so the screen's navigation is provided again.
  const navigation = useContext(NavigationContext);
  // A link can open another screen, which the portal would otherwise cover.
  const isOpen = useIsFocused() && isVisible;

  useAndroidBack(isOpen, onClose);
  useModalRegistration(isOpen);
  // An open keyboard would cover the layer. This runs before a field inside it takes the focus.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Portal>
      <Animated.View
        aria-modal
        entering={FADE_IN}
        onAccessibilityEscape={onClose}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { justifyContent: position, paddingTop: top }]}
        >
          <Pressable
            accessible={false}
            disabled={!isScrimPressable}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
