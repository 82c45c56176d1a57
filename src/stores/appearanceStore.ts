import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Belongs to the device, so it outlasts a sign-out. */
export const appearanceStore = create<{ themePreference: ThemePreference }>()(
  persist(() => ({ themePreference: 'system' as ThemePreference }), {
    name: 'appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setThemePreference(themePreference: ThemePreference): void {
  appearanceStore.setState({ themePreference });
}
