import { screen } from '@testing-library/react-native';
import { getUserPath } from '@tornante/core/paths';

import {
  signInInApp,
  signUpInApp,
  skipLinking,
  submitOnboarding,
} from '../../support/accountFlows';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser, readAsAdmin, testAddresses } from '../../support/testBackend';

test('a wrong password shows a toast and stays on Sign-in', async () => {
  const user = await createTestUser();
  await renderApp();

  await signInInApp(user.email, 'wrong-password');

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an e-mail address typed with spaces and capitals signs in', async () => {
  const user = await createTestUser();
  await renderApp();

  await signInInApp(` ${user.email.toUpperCase()} `);

  expect(await screen.findByRole('tab', { name: 'Activities' })).toBeOnTheScreen();
});

test('signing in is refused while offline', async () => {
  const user = await createTestUser();
  const { connection } = await renderApp({ isConnected: false });

  await signInInApp(user.email);

  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  expect(connection.auth.currentUser).toBeNull();
});

test.each(['Google', 'Apple'])('a new %s account goes to onboarding', async (provider) => {
  await renderApp();

  await pressControl(`Continue with ${provider}`);

  expect(await screen.findByText('Welcome. What do you do most?')).toBeOnTheScreen();
});

test('a password reset sends a link to the address', async () => {
  const user = await createTestUser();
  await renderApp();

  await pressControl('Forgot password?');
  await fillField('E-mail', user.email);
  await pressControl('Send reset link');

  await screen.findByText(/a reset link is on its way/);
  const { host, ports, projectId } = testAddresses;
  const response = await fetch(
    `http://${host}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: user.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('Sign-in links only to the legal pages that have a URL', async () => {
  const urls = { terms: undefined, privacyPolicy: 'https://example.com/privacy' };

  await renderApp({ adapters: { legalPages: { urls, openUrl: jest.fn() } } });

  expect(await screen.findByRole('link')).toHaveAccessibleName('Privacy policy');
});

test('onboarding stores a weight typed with a decimal comma', async () => {
  const { connection } = await renderApp();
  await signUpInApp();

  await submitOnboarding({ weight: ' 72,5 ' });
  await skipLinking();

  expect(await readAsAdmin(getUserPath(connection.auth.currentUser!.uid))).toMatchObject({
    weightKg: 72.5,
    ftpW: 250,
  });
});

test('onboarding names the value that is out of range', async () => {
  await renderApp();
  await signUpInApp();

  await submitOnboarding({ ftp: '2500' });

  expect(await screen.findByText('FTP must be between 40 and 700 W.')).toBeOnTheScreen();
});
