import { useNavigation } from '@react-navigation/native';
import { MAX_GROUP_NAME_LENGTH, type Group } from '@tornante/core/social/group';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { LIST_CONTENT_STYLE, Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { TextField } from '../../../components/common/TextField';
import { useJoinedGroup } from '../../../hooks/useJoinedGroup';
import { SPACING } from '../../../theme/tokens';
import { GroupCard } from './GroupCard';
import { JoinSheet } from './JoinSheet';
import { useGroupSearch } from './useGroupSearch';

export function GroupSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [inputText, setInputText] = useState('');
  const [previewedGroup, setPreviewedGroup] = useState<Group | null>(null);
  const results = useGroupSearch(inputText);
  const groups = results.status === 'ready' ? results.data : [];

  function renderPlaceholder(): ReactElement {
    if (results.status === 'loading') return <ListSkeleton rowCount={4} />;
    if (results.status === 'error')
      return <ErrorState error={results.error} onRetry={results.refresh} />;
    return (
      <EmptyState
        icon="search-outline"
        title={t('social.groups.noResultsTitle')}
        description={t('social.groups.noResultsDescription')}
        action={{
          label: t('social.groups.create'),
          onPress: () => navigation.navigate('CreateGroup'),
        }}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('social.groups.find')} />}>
      <TextField
        icon="search"
        label={t('social.groups.name')}
        placeholder={t('social.groups.searchPlaceholder')}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_GROUP_NAME_LENGTH}
        value={inputText}
        onChangeText={setInputText}
        containerStyle={styles.field}
      />
      <FlatList
        data={groups}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResult group={item} onPreview={() => setPreviewedGroup(item)} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          results.searchText === '' && groups.length > 0 ? (
            <SectionTitle variant="overline" title={t('social.groups.largest')} />
          ) : null
        }
        ListEmptyComponent={renderPlaceholder()}
      />
      {previewedGroup && (
        <JoinSheet group={previewedGroup} onClose={() => setPreviewedGroup(null)} />
      )}
    </Screen>
  );
}

function SearchResult({ group, onPreview }: { group: Group; onPreview: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useJoinedGroup(group.id) !== undefined;
  return (
    <GroupCard
      group={group}
      tagLabel={isMember ? t('social.groups.member') : undefined}
      onPress={isMember ? () => navigation.navigate('Group', { groupId: group.id }) : onPreview}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.md },
});
