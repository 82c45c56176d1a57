import type { SummarySection } from '@tornante/core/coach/coachMessage';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorState } from '../../components/common/ErrorState';
import { ScrollableState } from '../../components/common/ScrollableState';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { RADII, SPACING } from '../../theme/tokens';
import { AnswerCard } from './AnswerCard';
import { CoachIntro } from './CoachIntro';
import { QuestionBubble } from './QuestionBubble';
import { SummarySheet } from './SummarySheet';
import { AnswerLinesSkeleton, UnansweredQuestion } from './UnansweredQuestion';
import type { CoachThread } from './useCoachThread';
import type { QuestionForm } from './useQuestionForm';

function ThreadSkeleton(): ReactElement {
  return (
    <View style={[styles.content, styles.skeleton]}>
      <SkeletonBlock height={42} width="62%" radius={RADII.card} style={styles.skeletonQuestion} />
      <Card padding="compact">
        <AnswerLinesSkeleton />
      </Card>
    </View>
  );
}

export function MessageList({
  thread,
  form,
}: {
  thread: CoachThread;
  form: QuestionForm;
}): ReactElement {
  const { t } = useTranslation();
  const { messages, showEarlierMessages } = thread;
  const { sentQuestion } = form;
  const [openSummary, setOpenSummary] = useState<SummarySection[] | null>(null);
  const listRef = useRef<FlatList>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [sentQuestion]);

  if (messages.status === 'loading') return <ThreadSkeleton />;
  if (messages.status === 'error')
    return (
      <ScrollableState>
        <ErrorState error={messages.error} onRetry={messages.refresh} />
      </ScrollableState>
    );
  if (messages.data.length === 0 && !sentQuestion)
    return <CoachIntro onSelectQuestion={form.setDraft} />;

  const isUnanswered =
    sentQuestion && !messages.data.some(({ id }) => id === sentQuestion.questionId);
  return (
    <>
      {/* Inverted: the header is at the bottom, and the footer at the top. */}
      <FlatList
        ref={listRef}
        inverted
        data={messages.data}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item }) =>
          item.role === 'user' ? (
            <QuestionBubble text={item.text} />
          ) : (
            <AnswerCard message={item} onOpenSummary={setOpenSummary} />
          )
        }
        ListHeaderComponent={
          isUnanswered ? (
            <UnansweredQuestion
              question={sentQuestion}
              onRetry={form.retryQuestion}
              onEdit={form.editQuestion}
            />
          ) : null
        }
        ListFooterComponent={
          showEarlierMessages && (
            <Button
              label={t('coach.showEarlier')}
              variant="text"
              size="small"
              onPress={showEarlierMessages}
            />
          )
        }
      />
      <SummarySheet summary={openSummary} onClose={() => setOpenSummary(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  skeleton: { flex: 1, justifyContent: 'flex-end' },
  skeletonQuestion: { alignSelf: 'flex-end' },
});
