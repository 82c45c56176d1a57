import { useNavigation } from '@react-navigation/native';
import { getGauntletStatus, type Gauntlet } from '@tornante/core/races/gauntlet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { getErrorMessage } from '../../i18n/errorMessage';
import { groupGauntletsStore } from '../../stores/gauntletStore';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListSkeleton } from '../common/ListSkeleton';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { GauntletCard } from './GauntletCard';

const COLLAPSED_COUNT = 3;

/** Open ones by their close, then upcoming ones, then the latest closed. `gauntlets` is by descending end. */
function sortByUrgency(gauntlets: Gauntlet[], now: Date): Gauntlet[] {
  const [open, upcoming, closed] = ['open', 'upcoming', 'closed'].map((status) =>
    gauntlets.filter((gauntlet) => getGauntletStatus(gauntlet, now) === status),
  );
  return [...open.reverse(), ...upcoming.reverse(), ...closed];
}

interface GroupGauntletsProps {
  groupId: string;
  isOwner: boolean;
}

/** A group's Gauntlets under a section title. */
export function GroupGauntlets({ groupId, isOwner }: GroupGauntletsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const gauntlets = useResource(groupGauntletsStore, groupId);
  const [isExpanded, setIsExpanded] = useState(false);
  const openCreation = (): void => navigation.navigate('CreateGauntlet', { groupId });

  function renderContent(): ReactElement {
    if (gauntlets.status === 'loading') return <ListSkeleton rowCount={1} leading="thumbnail" />;
    if (gauntlets.status === 'error') {
      const action = { label: t('common.retry'), onPress: gauntlets.refresh };
      return <Notice tone="warning" message={getErrorMessage(gauntlets.error)} action={action} />;
    }
    const { length: count } = gauntlets.data;
    if (count === 0) {
      return (
        <Card padding="none">
          <EmptyState
            icon="flag-outline"
            title={t('races.gauntlet.emptyTitle')}
            description={t(isOwner ? 'races.gauntlet.emptyOwner' : 'races.gauntlet.emptyMember')}
            action={
              isOwner ? { label: t('races.gauntlet.create'), onPress: openCreation } : undefined
            }
          />
        </Card>
      );
    }
    return (
      <>
        {sortByUrgency(gauntlets.data, now)
          .slice(0, isExpanded ? count : COLLAPSED_COUNT)
          .map((gauntlet) => (
            <GauntletCard key={gauntlet.id} gauntlet={gauntlet} now={now} />
          ))}
        {!isExpanded && count > COLLAPSED_COUNT && (
          <Button
            label={t('races.gauntlet.showAll', { count })}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </>
    );
  }

  const hasGauntlets = gauntlets.status === 'ready' && gauntlets.data.length > 0;
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('races.gauntlet.listTitle')}
        action={
          isOwner && hasGauntlets
            ? { label: t('races.gauntlet.create'), onPress: openCreation }
            : undefined
        }
      />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
