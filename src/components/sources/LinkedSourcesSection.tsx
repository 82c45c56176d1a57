import { SOURCE_PROVIDERS } from '@tornante/core/history/activity';
import type { SourceLink } from '@tornante/core/sources/sourceLink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../stores/networkStore';
import { unlinkSource } from '../../stores/sourceStore';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonCircle, SkeletonLine } from '../common/Skeleton';
import { LinkAction } from './LinkAction';
import { LinkButton } from './LinkButton';
import { LinkSummary } from './LinkSummary';
import { SourcesNotice } from './SourcesNotice';
import { useSources, type SourceEntry } from './useSources';

function LinkedSourceRow({ link }: { link: SourceLink }): ReactElement {
  const { t } = useTranslation();
  const name = link.displayName;
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const unlink = useAction(() => unlinkSource(link.provider), {
    successMessage: t('sources.unlinked', { name }),
  });
  return (
    <View style={styles.block}>
      <LinkSummary link={link} />
      <View style={styles.row}>
        <LinkAction link={link} style={styles.action} />
        <Button
          variant="outline"
          size="small"
          label={t('sources.unlink')}
          accessibilityLabel={t('sources.unlinkSource', { name })}
          onPress={() => setIsConfirming(true)}
          isDisabled={isOffline}
          style={styles.action}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('sources.unlinkTitle', { name })}
        message={t('sources.unlinkMessage')}
        confirmLabel={t('sources.unlinkConfirm')}
        isDestructive
        isLoading={unlink.isPending}
        onConfirm={unlink.run}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

function UnlinkedSourceRow({ source }: { source: SourceEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="cloud-download"
      title={source.displayName}
      description={t('sources.status.notLinked')}
      trailing={
        <LinkButton
          source={source}
          variant="secondary"
          size="small"
          label={t('sources.link')}
          accessibilityLabel={t('sources.linkSource', { name: source.displayName })}
        />
      }
    />
  );
}

/** The Settings group that links, syncs and unlinks each source. */
export function LinkedSourcesSection(): ReactElement {
  const { t } = useTranslation();
  const sources = useSources();
  const hasLink = sources.status === 'ready' && sources.data.some(({ link }) => link);

  function renderRows(): ReactElement | ReactElement[] {
    if (sources.status === 'loading') {
      return SOURCE_PROVIDERS.map((provider) => (
        <Skeleton key={provider} style={[styles.block, styles.row]}>
          <SkeletonCircle size={36} />
          <SkeletonLine width="50%" />
        </Skeleton>
      ));
    }
    if (sources.status === 'error') return <SourcesNotice onRetry={sources.refresh} />;
    if (sources.data.length === 0) return <SourcesNotice />;
    return sources.data.map((source) =>
      source.link ? (
        <LinkedSourceRow key={source.provider} link={source.link} />
      ) : (
        <UnlinkedSourceRow key={source.provider} source={source} />
      ),
    );
  }

  return (
    <ListGroup
      title={t('sources.sectionTitle')}
      footer={hasLink ? t('sources.sectionFooter') : undefined}
    >
      {renderRows()}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  block: { padding: SPACING.lg, gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  action: { flex: 1 },
});
