import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollableState } from '../../components/common/ScrollableState';
import { useResource } from '../../hooks/useResource';
import { getWordingContext } from '../../i18n/sportWording';
import type { ScreenProps } from '../../navigation/paramLists';
import { joinedGroupsStore } from '../../stores/groupStore';
import { useUser } from '../../stores/sessionStore';
import { SPACING } from '../../theme/tokens';
import { GroupTerritory } from './GroupTerritory';
import { RulesSheet } from './RulesSheet';
import { TerritorySkeleton } from './TerritorySkeleton';

export function TerritoriesScreen({ route }: ScreenProps<'Territories'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const joinedGroups = useResource(joinedGroupsStore);
  const [selectedGroupId, setSelectedGroupId] = useState(route.params?.groupId);
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const groups = joinedGroups.status === 'ready' ? joinedGroups.data : [];
  const group = groups.find(({ groupId }) => groupId === selectedGroupId) ?? groups.at(0);
  const context = getWordingContext(group?.sport ?? user.sport);
  const openRules = (): void => setAreRulesOpen(true);

  function renderContent(): ReactElement {
    if (joinedGroups.status === 'loading') return <TerritorySkeleton />;
    if (joinedGroups.status === 'error')
      return (
        <ScrollableState>
          <ErrorState error={joinedGroups.error} onRetry={joinedGroups.refresh} />
        </ScrollableState>
      );
    if (group) return <GroupTerritory key={group.groupId} group={group} onOpenRules={openRules} />;
    return (
      <ScrollableState>
        <EmptyState
          icon="people-outline"
          title={t('territories.noGroups.title')}
          description={t('territories.noGroups.description', { context })}
          action={{
            label: t('territories.noGroups.action'),
            onPress: () => navigation.navigate('GroupSearch'),
          }}
        />
      </ScrollableState>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('territories.title')}
          subtitle={groups.length === 1 ? group?.name : undefined}
          trailing={
            <IconButton
              icon="help-circle-outline"
              label={t('territories.rules.title')}
              onPress={openRules}
            />
          }
        />
      }
    >
      {groups.length > 1 && (
        <View style={styles.groups}>
          <ChipRow>
            {groups.map(({ groupId, name }) => (
              <Chip
                key={groupId}
                label={name}
                isSelected={groupId === group?.groupId}
                onPress={() => setSelectedGroupId(groupId)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {renderContent()}
      <RulesSheet
        isVisible={areRulesOpen}
        context={context}
        onClose={() => setAreRulesOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { paddingBottom: SPACING.sm } });
