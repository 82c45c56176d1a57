import { useNavigation } from '@react-navigation/native';
import type { JoinedGroup } from '@tornante/core/social/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { LIST_CONTENT_STYLE } from '../../../components/common/Screen';
import { useResource } from '../../../hooks/useResource';
import { useSportWording } from '../../../hooks/useSportWording';
import { groupStore, joinedGroupsStore } from '../../../stores/groupStore';
import { SPACING } from '../../../theme/tokens';
import { AccessCodeDialog } from '../AccessCodeDialog';
import { GroupCard } from './GroupCard';

export function GroupsTab(): ReactElement {
  const { t } = useTranslation();
  const context = useSportWording();
  const groups = useResource(joinedGroupsStore);

  function renderPlaceholder(): ReactElement {
    if (groups.status === 'loading') return <ListSkeleton rowCount={2} />;
    if (groups.status === 'error')
      return <ErrorState error={groups.error} onRetry={groups.refresh} />;
    return (
      <EmptyState
        icon="flag-outline"
        title={t('social.groups.emptyTitle')}
        description={t('social.groups.emptyDescription', { context })}
      />
    );
  }

  return (
    <FlatList
      data={groups.status === 'ready' ? groups.data : []}
      keyExtractor={({ groupId }) => groupId}
      renderItem={({ item }) => <JoinedGroupCard joinedGroup={item} />}
      contentContainerStyle={styles.content}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={GroupActions}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function JoinedGroupCard({ joinedGroup }: { joinedGroup: JoinedGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId, role } = joinedGroup;
  const group = useResource(groupStore, groupId);
  const memberCount = group.status === 'ready' ? group.data?.memberCount : undefined;
  return (
    <GroupCard
      group={{ ...joinedGroup, id: groupId, memberCount }}
      tagLabel={role === 'owner' ? t('social.members.owner') : undefined}
      onPress={() => navigation.navigate('Group', { groupId })}
    />
  );
}

function GroupActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="search"
          title={t('social.groups.find')}
          description={t('social.groups.findHint')}
          onPress={() => navigation.navigate('GroupSearch')}
        />
        <ListRow
          icon="keypad"
          title={t('social.groups.joinWithCode')}
          description={t('social.groups.joinWithCodeHint')}
          onPress={() => setIsEnteringCode(true)}
        />
        <ListRow
          icon="add"
          title={t('social.groups.create')}
          description={t('social.groups.createHint')}
          onPress={() => navigation.navigate('CreateGroup')}
        />
      </ListGroup>
      <AccessCodeDialog
        isVisible={isEnteringCode}
        title={t('social.groups.joinWithCode')}
        codeKind="group"
        onClose={() => setIsEnteringCode(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.md, paddingTop: SPACING.md },
  footer: { marginTop: SPACING.md },
});
