import { useNavigation } from '@react-navigation/native';
import type { GauntletKey } from '@tornante/core/races/gauntlet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { IconButton } from '../../../components/common/IconButton';
import { useAction } from '../../../hooks/useAction';
import { cancelGauntlet } from '../../../stores/gauntletStore';

/** The owner's header button, with its confirmation. */
export function CancelButton({ groupId, gauntletId }: GauntletKey): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useAction(cancelGauntlet, { successMessage: t('races.gauntlet.cancelled') });

  async function confirmCancellation(): Promise<void> {
    if ((await cancel.run({ groupId, gauntletId })) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('races.gauntlet.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('races.gauntlet.cancelTitle')}
        message={t('races.gauntlet.cancelMessage')}
        confirmLabel={t('races.gauntlet.cancelConfirm')}
        cancelLabel={t('races.gauntlet.cancelKeep')}
        isDestructive
        isLoading={cancel.isPending}
        onConfirm={() => void confirmCancellation()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
