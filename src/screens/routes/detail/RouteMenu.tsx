import { useNavigation } from '@react-navigation/native';
import { MAX_ROUTE_NAME_LENGTH, type Route } from '@tornante/core/routes/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/common/ActionSheet';
import { ConfirmDialog } from '../../../components/common/ConfirmDialog';
import { IconButton } from '../../../components/common/IconButton';
import { PromptDialog } from '../../../components/common/PromptDialog';
import { useAction } from '../../../hooks/useAction';
import { deleteRoute, renameRoute } from '../../../stores/routeStore';

export function RouteMenu({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openLayer, setOpenLayer] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeLayer = (): void => setOpenLayer(null);

  const renameAction = useAction((name: string) => renameRoute(route, name).then(closeLayer), {
    successMessage: t('routes.detail.renamed'),
  });
  const deleteAction = useAction(() => deleteRoute(route.id).then(() => navigation.goBack()), {
    successMessage: t('routes.detail.deleted'),
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('routes.detail.more')}
        onPress={() => setOpenLayer('menu')}
      />
      <ActionSheet
        isVisible={openLayer === 'menu'}
        title={route.name}
        onClose={closeLayer}
        actions={[
          {
            icon: 'text-outline',
            label: t('routes.detail.rename'),
            onPress: () => setOpenLayer('rename'),
          },
          {
            icon: 'trash-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setOpenLayer('delete'),
          },
        ]}
      />
      <PromptDialog
        isVisible={openLayer === 'rename'}
        title={t('routes.detail.renameTitle')}
        label={t('routes.nameLabel')}
        initialValue={route.name}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        isLoading={renameAction.isPending}
        onSubmit={(name) => void renameAction.run(name)}
        onCancel={closeLayer}
      />
      <ConfirmDialog
        isVisible={openLayer === 'delete'}
        isDestructive
        title={t('routes.detail.deleteTitle')}
        message={t('routes.detail.deleteMessage', { name: route.name })}
        confirmLabel={t('common.delete')}
        isLoading={deleteAction.isPending}
        onConfirm={() => void deleteAction.run()}
        onCancel={closeLayer}
      />
    </>
  );
}
