import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useAction } from '../../hooks/useAction';
import { accountStore } from '../../stores/accountStore';
import { useIsOffline } from '../../stores/networkStore';
import { deleteMyData } from '../../stores/profileActions';
import { signOutAccount } from '../../stores/signInActions';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const email = accountStore((state) => state.account?.email ?? undefined);
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const signOut = useAction(signOutAccount, { worksOffline: true });
  const deletion = useAction(deleteMyData);
  return (
    <>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="log-out"
          title={t('account.signOut')}
          description={email}
          trailing={null}
          onPress={isOffline ? () => setOpenDialog('signOut') : signOut.run}
        />
        <ListRow
          icon="trash"
          isDestructive
          title={t('settings.deletion.row')}
          trailing={null}
          onPress={() => setOpenDialog('deletion')}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        isDestructive
        title={t('settings.offlineSignOut.title')}
        message={t('settings.offlineSignOut.message')}
        confirmLabel={t('settings.offlineSignOut.confirm')}
        onConfirm={signOut.run}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'deletion'}
        isDestructive
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        isLoading={deletion.isPending}
        onConfirm={deletion.run}
        onCancel={closeDialog}
      />
    </>
  );
}
