import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useAction } from '../../hooks/useAction';
import { accountStore } from '../../stores/accountStore';
import { deleteMyData } from '../../stores/profileActions';
import { signOutAccount } from '../../stores/signInActions';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const email = accountStore((state) => state.account?.email ?? undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(signOutAccount, { worksOffline: true });
  const deletion = useAction(deleteMyData, { successMessage: t('settings.deletion.done') });
  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="log-out"
          title={t('account.signOut')}
          description={email}
          trailing={null}
          onPress={signOut.run}
        />
        <ListRow
          icon="trash"
          isDestructive
          title={t('settings.deletion.row')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        isLoading={deletion.isPending}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
