import type { JoinedGroup } from '@tornante/core/social/group';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { ScrollableState } from '../../components/common/ScrollableState';
import { useResource } from '../../hooks/useResource';
import { getWordingContext } from '../../i18n/sportWording';
import { territoryStore } from '../../stores/territoryStore';
import { TerritoryMap } from './TerritoryMap';
import { TerritorySkeleton } from './TerritorySkeleton';

export function GroupTerritory({
  group,
  onOpenRules,
}: {
  group: JoinedGroup;
  onOpenRules: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const territory = useResource(territoryStore, group.groupId);
  if (territory.status === 'loading') return <TerritorySkeleton />;
  if (territory.status === 'error')
    return (
      <ScrollableState>
        <ErrorState error={territory.error} onRetry={territory.refresh} />
      </ScrollableState>
    );
  if (territory.data.standings.length > 0)
    return <TerritoryMap group={group} territory={territory.data} />;

  const context = getWordingContext(group.sport);
  return (
    <ScrollableState>
      <EmptyState
        icon="flag-outline"
        title={t('territories.noTiles.title')}
        description={t('territories.noTiles.description', { context, groupName: group.name })}
        action={{ label: t('territories.noTiles.action'), onPress: onOpenRules }}
      />
    </ScrollableState>
  );
}
