import { Appearance } from 'react-native';

import { appearanceStore } from './appearanceStore';

/** Makes what the system draws, such as pickers and share sheets, follow the theme preference. */
export function syncNativeAppearance(): void {
  // The stored preference is read asynchronously, so it also arrives as a change.
  appearanceStore.subscribe(({ themePreference }) =>
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference),
  );
}
