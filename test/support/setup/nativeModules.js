jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    randomUUID: crypto.randomUUID,
    getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
  };
});

// On Android the date picker requires these native modules at import.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  require('react-native').NativeModules[name] = {};
}

require('react-native-reanimated').setUpTests();

// Expo replaces fetch with a native module, which is a stub under Jest.
for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
