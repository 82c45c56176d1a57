import { getFriendRelation, type Friendship } from '@tornante/core/social/friendship';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { LIST_CONTENT_STYLE, Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { useFormatters } from '../../../hooks/useFormatters';
import { useResource } from '../../../hooks/useResource';
import { friendshipsStore } from '../../../stores/friendStore';
import { SPACING } from '../../../theme/tokens';
import { PersonRow } from '../PersonRow';
import { useOpenProfile } from '../useOpenProfile';
import { FriendAction } from './FriendAction';
import { FriendCodeCard } from './FriendCodeCard';
import { RemoveFriendDialog } from './RemoveFriendDialog';

const SECTION_RELATIONS = ['requestReceived', 'requestSent', 'friends'] as const;

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const friendships = useResource(friendshipsStore);
  const [friendToRemove, setFriendToRemove] = useState<Friendship | null>(null);
  const allFriendships = friendships.status === 'ready' ? friendships.data : [];
  const sections = SECTION_RELATIONS.map((key) => ({
    key,
    data: allFriendships.filter((friendship) => getFriendRelation(friendship) === key),
  })).filter(({ data }) => data.length > 0);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('social.friends.title')} />}>
      <SectionList
        sections={sections}
        keyExtractor={({ friendId }) => friendId}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={friendships.status === 'error' ? null : FriendCodeCard}
        renderSectionHeader={({ section: { key, data } }) => (
          <SectionTitle
            variant="overline"
            title={t(`social.friends.sections.${key}`, { total: data.length })}
            style={styles.sectionTitle}
          />
        )}
        renderItem={({ item }) => (
          <FriendshipRow friendship={item} onRemove={() => setFriendToRemove(item)} />
        )}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            {friendships.status === 'loading' && <ListSkeleton leading="avatar" rowCount={4} />}
            {friendships.status === 'error' && (
              <ErrorState error={friendships.error} onRetry={friendships.refresh} />
            )}
            {friendships.status === 'ready' && (
              <EmptyState
                icon="people-outline"
                title={t('social.friends.emptyTitle')}
                description={t('social.friends.emptyDescription')}
              />
            )}
          </View>
        }
      />
      <RemoveFriendDialog friend={friendToRemove} onClose={() => setFriendToRemove(null)} />
    </Screen>
  );
}

interface FriendshipRowProps {
  friendship: Friendship;
  onRemove: () => void;
}

function FriendshipRow({ friendship, onRemove }: FriendshipRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openProfile = useOpenProfile();
  const person = { uid: friendship.friendId, name: friendship.friendName };
  const date = formatDate(friendship.createdAt);

  switch (getFriendRelation(friendship)) {
    case 'requestReceived':
      return (
        <Card padding="compact" style={styles.request}>
          <PersonRow {...person} detail={t('social.friends.wantsToBeFriends')} />
          <FriendAction {...person} size="small" />
        </Card>
      );
    case 'requestSent':
      return (
        <PersonRow
          {...person}
          detail={t('social.friends.sentOn', { date })}
          trailing={<FriendAction {...person} size="small" />}
        />
      );
    default:
      return (
        <PersonRow
          {...person}
          detail={t('social.friends.since', { date })}
          onPress={() => openProfile({ id: person.uid })}
          removeAction={{ label: t('social.friends.removeNamed', person), onPress: onRemove }}
        />
      );
  }
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: SPACING.xxl, marginBottom: SPACING.xs },
  request: { gap: SPACING.xs, marginTop: SPACING.xs, paddingTop: 6 },
  placeholder: { flexGrow: 1, marginTop: SPACING.lg },
});
