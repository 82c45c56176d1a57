import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdapters } from '../../adapters/adapters';
import type { SocialProvider } from '../../adapters/socialSignIn';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { useAction } from '../../hooks/useAction';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { signOutReasonStore } from '../../stores/sessionStore';
import { signInWithProvider } from '../../stores/signInActions';
import { SPACING } from '../../theme/tokens';
import { EmailForm, type EmailFormMode } from './EmailForm';
import { SignInHero, StatusBarSky } from './SignInHero';

function ProviderButton({ provider }: { provider: SocialProvider }): ReactElement {
  const { t } = useTranslation();
  const signIn = useAction(() => signInWithProvider(provider));
  return (
    <Button
      variant="outline"
      icon={`logo-${provider}`}
      label={t(`account.signIn.provider.${provider}`)}
      isLoading={signIn.isPending}
      onPress={signIn.run}
    />
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<EmailFormMode>('signIn');
  const { isProfileDeleted } = signOutReasonStore();
  const { bottom } = useSafeAreaInsets();
  useAndroidBack(mode !== 'signIn', () => setMode('signIn'));
  return (
    <Screen header={<StatusBarSky />} contentStyle={{ paddingTop: 0, paddingBottom: bottom }}>
      <SignInHero />
      {isProfileDeleted && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t('account.signIn.deleted.title')}
          message={t('account.signIn.deleted.message')}
        />
      )}
      <EmailForm mode={mode} onModeChange={setMode} />
      <Button
        variant="text"
        label={t(`account.signIn.leaveMode.${mode}`)}
        onPress={() => setMode(mode === 'signIn' ? 'signUp' : 'signIn')}
        style={styles.modeButton}
      />
      <View style={styles.alternatives}>
        {mode !== 'reset' &&
          getAdapters().socialSignIn.providers.map((provider) => (
            <ProviderButton key={provider} provider={provider} />
          ))}
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeButton: { marginVertical: -SPACING.md },
  alternatives: { gap: SPACING.sm },
});
