import type { ReactElement } from 'react';

import { OnboardingScreen } from '../screens/account/OnboardingScreen';
import { ProfileErrorScreen } from '../screens/account/ProfileErrorScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SourcesStep } from '../screens/account/SourcesStep';
import { StartingScreen } from '../screens/account/StartingScreen';
import type { Session } from '../stores/sessionStore';
import { AppNavigator } from './AppNavigator';
import { createStack } from './createStack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

// The link buttons load their data while their screen has focus, so this step needs a navigator.
const SourcesStack = createStack({ Sources: SourcesStep });

export function SessionSwitch({ session }: { session: Session }): ReactElement {
  switch (session.status) {
    case 'starting':
      return <StartingScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'error':
      return <ProfileErrorScreen error={session.error} />;
    case 'onboarding':
      return <OnboardingScreen />;
    case 'ready':
      if (!session.isNew) return <AppNavigator />;
      return (
        <ThemedNavigationContainer>
          <SourcesStack />
        </ThemedNavigationContainer>
      );
  }
}
