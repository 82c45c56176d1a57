import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { useAction } from '../../hooks/useAction';
import { profileStore } from '../../stores/sessionStore';
import { signOutAccount } from '../../stores/signInActions';

export function ProfileErrorScreen({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const signOut = useAction(signOutAccount, { worksOffline: true });
  return (
    <Screen
      bottomBar={<Button variant="text" label={t('account.signOut')} onPress={signOut.run} />}
    >
      <ErrorState
        error={error}
        title={t('account.profileError')}
        onRetry={() => void profileStore.refresh()}
      />
    </Screen>
  );
}
