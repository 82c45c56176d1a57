import {
  getAnswerId,
  type CoachMessage,
  type SummarySection,
} from '@tornante/core/coach/coachMessage';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorState } from '../../components/common/ErrorState';
import { ScrollableState } from '../../components/common/ScrollableState';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { RADII, SPACING } from '../../theme/tokens';
import { AnswerCard } from './AnswerCard';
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

interface MessageListProps {
  thread: CoachThread;
  form: QuestionForm;
  /** Shown until the first question. */
  emptyState: ReactElement;
}

export function MessageList({ thread, form, emptyState }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { messages, showEarlierMessages } = thread;
  const { sentQuestion } = form;
  const [openSummary, setOpenSummary] = useState<SummarySection[] | null>(null);
  const listRef = useRef<FlatList>(null);
  const listHeight = useRef(0);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [sentQuestion]);

  /** The list rests at its newest end, which hides the start of an answer that is taller than it. */
  function scrollToAnswerStart({ nativeEvent }: LayoutChangeEvent): void {
    const hiddenHeight = nativeEvent.layout.height + 2 * SPACING.md - listHeight.current;
    if (hiddenHeight > 0) listRef.current?.scrollToOffset({ offset: hiddenHeight });
  }

  function renderMessage({ item }: { item: CoachMessage }): ReactElement {
    if (item.role === 'user') return <QuestionBubble text={item.text} />;
    const isNewAnswer = sentQuestion !== null && item.id === getAnswerId(sentQuestion.questionId);
    return (
      <View onLayout={isNewAnswer ? scrollToAnswerStart : undefined}>
        <AnswerCard message={item} onOpenSummary={setOpenSummary} />
      </View>
    );
  }

  if (messages.status === 'loading') return <ThreadSkeleton />;
  if (messages.status === 'error')
    return (
      <ScrollableState>
        <ErrorState error={messages.error} onRetry={messages.refresh} />
      </ScrollableState>
    );
  if (messages.data.length === 0 && !sentQuestion) return emptyState;

  const isUnanswered =
    sentQuestion && !messages.data.some(({ id }) => id === sentQuestion.questionId);
  return (
    <>
      {/* Inverted: the header is at the bottom, and the footer at the top. */}
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('coach.thread')}
        data={messages.data}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        onLayout={({ nativeEvent }) => (listHeight.current = nativeEvent.layout.height)}
        renderItem={renderMessage}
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
