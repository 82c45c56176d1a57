import { act, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { LOCAL_PASSWORD, type LocalUser } from '../../dev/backend/localUser';
import type { Adapters } from '../../src/adapters/adapters';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { FirebaseConnection } from '../../src/services/firebaseConnection';
import { createTestDevice } from './testAdapters';
import { openTestConnection } from './testBackend';

interface RenderOptions {
  /** Starts signed in as this user. Without it, the app starts at Sign-in. */
  user?: Pick<LocalUser, 'email'>;
  adapters?: Partial<Adapters>;
  /** The connection of an earlier render, to restart the app with its session. */
  connection?: FirebaseConnection;
  isConnected?: boolean;
}

/** Renders the real App against the emulators. With `user`, it waits for the tabs. */
export async function renderApp({
  user,
  adapters,
  connection = openTestConnection(),
  isConnected = true,
}: RenderOptions = {}) {
  if (user) await signInWithEmailAndPassword(connection.auth, user.email, LOCAL_PASSWORD);
  const device = createTestDevice(isConnected);
  render(<App connection={connection} adapters={{ ...device.adapters, ...adapters }} />);
  if (user) await screen.findByRole('tab', { name: 'Activities' });
  return { ...device, connection };
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressTab(name: string) {
  return pressControl(name, 'tab');
}

export async function openFromDrawer(name: string) {
  await pressControl('Open menu');
  // The drawer reveals itself to screen readers through an animated prop, which Jest never updates.
  const menu = await screen.findByLabelText('Menu', { includeHiddenElements: true });
  await userEvent.press(within(menu).getByLabelText(name, { includeHiddenElements: true }));
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Opens a screen directly, where the way to it is not what the test is about. */
export async function openScreen(name: string, params?: object) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}
