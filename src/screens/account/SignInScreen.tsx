import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '../../adapters/adapters';
import type { SocialProvider } from '../../adapters/socialSignIn';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Wordmark } from '../../components/common/Wordmark';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { useAction } from '../../hooks/useAction';
import { signInWithProvider } from '../../stores/signInActions';
import { SPACING } from '../../theme/tokens';
import { EmailForm, type EmailFormMode } from './EmailForm';
import { HairpinArtwork } from './HairpinArtwork';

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
  const otherMode = mode === 'signIn' ? 'signUp' : 'signIn';
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.artwork}>
        <HairpinArtwork />
      </View>
      <View style={styles.brand}>
        <Wordmark size={40} />
        <AppText color="textSecondary" align="center">
          {t('account.signIn.tagline')}
        </AppText>
      </View>
      <EmailForm mode={mode} onModeChange={setMode} />
      <View style={styles.alternatives}>
        {mode !== 'reset' &&
          getAdapters().socialSignIn.providers.map((provider) => (
            <ProviderButton key={provider} provider={provider} />
          ))}
        <Button
          variant="text"
          label={
            mode === 'reset'
              ? t('account.signIn.backToSignIn')
              : t(`account.signIn.switchTo.${otherMode}`)
          }
          onPress={() => setMode(otherMode)}
        />
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: SPACING.xxxl },
  artwork: { flexGrow: 1, maxHeight: 260, marginHorizontal: -SPACING.gutter },
  brand: { alignItems: 'center', gap: SPACING.xs },
  alternatives: { gap: SPACING.sm },
});
