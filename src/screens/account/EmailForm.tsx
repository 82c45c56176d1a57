import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { IconButton } from '../../components/common/IconButton';
import { TextLink } from '../../components/common/TextLink';
import { showToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { requestPasswordReset, signInWithEmail, signUpWithEmail } from '../../stores/signInActions';
import { SPACING } from '../../theme/tokens';

export type EmailFormMode = 'signIn' | 'signUp' | 'reset';

const MIN_PASSWORD_LENGTHS: Record<EmailFormMode, number> = { signIn: 1, signUp: 8, reset: 0 };

interface EmailFormProps {
  mode: EmailFormMode;
  onModeChange: (mode: EmailFormMode) => void;
}

export function EmailForm({ mode, onModeChange }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const minLength = MIN_PASSWORD_LENGTHS[mode];
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(
      z.object({ email: z.string().trim().pipe(z.email()), password: z.string().min(minLength) }),
    ),
  });

  const send = useAction(async ({ email, password }: { email: string; password: string }) => {
    if (mode === 'signIn') return signInWithEmail(email, password);
    if (mode === 'signUp') return signUpWithEmail(email, password);
    await requestPasswordReset(email);
    showToast('success', t('account.signIn.resetSent'));
    onModeChange('signIn');
  });
  const submitForm = (): void => void handleSubmit((values) => send.run(values))();
  const passwordRule =
    mode === 'signUp' ? t('account.signIn.passwordRule', { minLength }) : undefined;

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="email"
        icon="mail-outline"
        label={t('account.signIn.email')}
        hint={mode === 'reset' ? t('account.signIn.resetHint') : undefined}
        errorMessage={t('errors.invalidEmail')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        returnKeyType={mode === 'reset' ? 'send' : 'next'}
        onSubmitEditing={mode === 'reset' ? submitForm : () => setFocus('password')}
      />
      {mode !== 'reset' && (
        <FormTextField
          control={control}
          name="password"
          icon="lock-closed-outline"
          label={t('account.signIn.password')}
          hint={passwordRule}
          errorMessage={passwordRule ?? t('account.signIn.passwordMissing')}
          secureTextEntry={!isPasswordVisible}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                isPasswordVisible ? 'account.signIn.hidePassword' : 'account.signIn.showPassword',
              )}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      )}
      {mode === 'signIn' && (
        <View style={styles.resetLink}>
          <TextLink
            label={t('account.signIn.forgotPassword')}
            onPress={() => onModeChange('reset')}
          />
        </View>
      )}
      <Button
        size="large"
        label={t(`account.signIn.submit.${mode}`)}
        isLoading={send.isPending}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  resetLink: { alignItems: 'flex-end' },
});
