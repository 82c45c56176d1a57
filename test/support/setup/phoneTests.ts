import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// Real listeners deliver whenever the emulator answers, which no act() call can enclose.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

beforeEach(() => AsyncStorage.clear());
