import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App, type AppProps } from '../src/App';

// The phone's module imports native packages that a browser cannot load, so it is required lazily.
const { createAppProps }: { createAppProps(): AppProps } =
  Platform.OS === 'web' ? require('./entry/previewProps') : require('./entry/phoneProps');
const appProps = createAppProps();

registerRootComponent(() => createElement(App, appProps));
