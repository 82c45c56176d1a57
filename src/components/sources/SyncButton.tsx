import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import { useIsOffline } from '../../stores/networkStore';
import { sourceLinksStore, syncSource } from '../../stores/sourceStore';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { canRequestSync, isSyncRunning } from './linkStatus';
import { SourceLinkButtons } from './SourceLinkButtons';

/** Syncs every linked source. If none can sync, it opens a sheet to link one or to show why. */
export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const links = useResource(sourceLinksStore);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const allLinks = links.status === 'ready' ? links.data : [];
  const idleLinks = allLinks.filter(canRequestSync);
  const sync = useAction(() => Promise.all(idleLinks.map(({ provider }) => syncSource(provider))));
  const isBusy = sync.isPending || (idleLinks.length === 0 && allLinks.some(isSyncRunning));
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="sync"
        label={t('sources.sync')}
        onPress={idleLinks.length > 0 ? sync.run : () => setIsSheetVisible(true)}
        isLoading={isBusy && !isOffline}
        isDisabled={isOffline || links.status === 'loading'}
      />
      <BottomSheet isVisible={isSheetVisible} title={t('sources.sheetTitle')} onClose={closeSheet}>
        <AppText color="textSecondary">{t('sources.sheetMessage')}</AppText>
        <SourceLinkButtons onLinked={closeSheet} />
      </BottomSheet>
    </>
  );
}
