import { screen } from '@testing-library/react-native';

import { LOCAL_PASSWORD } from '../../dev/backend/localUser';
import { fillField, pressControl } from './renderApp';
import { createTestEmail } from './testBackend';

export async function signUpInApp(email = createTestEmail()) {
  await pressControl('New here? Create an account');
  await fillField('E-mail', email);
  await fillField('Password', LOCAL_PASSWORD);
  await pressControl('Create account');
}

export async function signInInApp(email: string, password = LOCAL_PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Goes through onboarding's first two steps as a cyclist who uses kilometres. */
export async function submitOnboarding({ weight = '70', ftp = '250' } = {}) {
  await fillField('Your name', 'Test Rider');
  await pressControl('Kilometres', 'radio');
  await pressControl('Continue');
  await fillField('Weight', weight);
  await fillField('FTP', ftp);
  await pressControl('Continue');
}

export async function skipLinking() {
  await pressControl('Skip');
  await screen.findByRole('tab', { name: 'Activities' });
}
