import { screen } from '@testing-library/react-native';

import { signUpInApp, skipLinking, submitOnboarding } from '../support/accountFlows';
import { renderApp } from '../support/renderApp';

test('acceptance 1: a new user who skips linking sees the empty state and a flat fitness curve', async () => {
  await renderApp();
  await signUpInApp();

  await submitOnboarding({ ftp: '250' });
  await skipLinking();

  expect(
    await screen.findByText('No activities yet – link a source or import a file'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('adjustable', { name: 'Fitness curve: flat at zero' }),
  ).toHaveAccessibilityValue({
    text: 'Today: fitness 0, fatigue 0, form 0',
  });
});
