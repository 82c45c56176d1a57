import { Appearance } from 'react-native';

import { setThemePreference } from './appearanceStore';
import { syncNativeAppearance } from './nativeAppearance';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeAll(syncNativeAppearance);

test('a chosen theme overrides the color scheme of native controls', () => {
  setThemePreference('dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the system theme removes the override', () => {
  setThemePreference('system');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
