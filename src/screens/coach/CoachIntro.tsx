import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { LIST_CONTENT_STYLE } from '../../components/common/Screen';
import { useSportWording } from '../../hooks/useSportWording';
import { SPACING } from '../../theme/tokens';
import { useSuggestedQuestions } from './useSuggestedQuestions';

export function CoachIntro({
  onSelectQuestion,
}: {
  onSelectQuestion: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const context = useSportWording();
  const suggestions = useSuggestedQuestions();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState
        icon="sparkles"
        title={t('coach.intro.title')}
        description={t('coach.intro.description', { context })}
        style={styles.introduction}
      />
      <ListGroup title={t('coach.intro.suggestions')} footer={t('coach.intro.disclaimer')}>
        {suggestions.map(({ text, icon }) => (
          <ListRow
            key={text}
            title={text}
            icon={icon}
            trailing={null}
            onPress={() => onSelectQuestion(text)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, paddingBottom: SPACING.lg },
  introduction: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
