import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

const openLayerStore = create(() => ({ count: 0 }));

/** While `isOpen`, screen readers cannot reach the screens under the caller's layer. */
export function useModalRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return undefined;
    openLayerStore.setState(({ count }) => ({ count: count + 1 }));
    return () => openLayerStore.setState(({ count }) => ({ count: count - 1 }));
  }, [isOpen]);
}

/** Wraps the screens, and draws every `ModalLayer` above them. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = openLayerStore(({ count }) => count > 0);
  return (
    <Portal.Host>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
