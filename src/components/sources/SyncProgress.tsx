import type { SourceLink } from '@tornante/core/sources/sourceLink';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useResource } from '../../hooks/useResource';
import { dismissSyncResult, requestedSyncsStore, sourceLinksStore } from '../../stores/sourceStore';
import { SPACING } from '../../theme/tokens';
import { hasSyncCounts, isSyncRunning } from './linkStatus';
import { SyncCard } from './SyncCard';

/** A card for each source that is syncing, needs attention or has a result. Otherwise nothing. */
export function SyncProgress({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const links = useResource(sourceLinksStore);
  const requestedSyncs = requestedSyncsStore();

  function isVisible(link: SourceLink): boolean {
    const request = requestedSyncs[link.provider];
    if (link.status === 'linked') return !!request && request.previousSyncAt !== link.lastSyncAt;
    const isEmptyHourlySync =
      isSyncRunning(link) && !request && link.lastSyncAt !== null && !hasSyncCounts(link);
    return !isEmptyHourlySync;
  }

  const visibleLinks = links.status === 'ready' ? links.data.filter(isVisible) : [];
  if (visibleLinks.length === 0) return null;
  return (
    <View style={[styles.cards, style]}>
      {visibleLinks.map((link) => (
        <SyncCard
          key={link.provider}
          link={link}
          onDismiss={() => dismissSyncResult(link.provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
