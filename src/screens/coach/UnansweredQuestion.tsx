import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Skeleton, SkeletonLine } from '../../components/common/Skeleton';
import { getErrorMessage } from '../../i18n/errorMessage';
import { SPACING } from '../../theme/tokens';
import { CoachByline } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';
import type { SentQuestion } from './useQuestionForm';

interface UnansweredQuestionProps {
  question: SentQuestion;
  onRetry: (question: SentQuestion) => void;
  onEdit: (question: SentQuestion) => void;
}

export function AnswerLinesSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.lines}>
      <SkeletonLine />
      <SkeletonLine width="88%" />
      <SkeletonLine width="55%" />
    </Skeleton>
  );
}

/** A question that is waiting for its answer, or that failed. */
export function UnansweredQuestion({
  question,
  onRetry,
  onEdit,
}: UnansweredQuestionProps): ReactElement {
  const { t } = useTranslation();
  const isWaiting = question.error === undefined;
  return (
    <View style={styles.exchange}>
      <QuestionBubble text={question.text} />
      <Card padding="compact">
        <CoachByline detail={isWaiting ? t('coach.waiting') : ''} />
        {isWaiting ? (
          <AnswerLinesSkeleton />
        ) : (
          <>
            <AppText role="alert" color="error">
              {getErrorMessage(question.error)}
            </AppText>
            <View style={styles.actions}>
              <Button
                label={t('common.retry')}
                icon="refresh"
                size="small"
                onPress={() => onRetry(question)}
              />
              <Button
                label={t('coach.editQuestion')}
                variant="secondary"
                size="small"
                onPress={() => onEdit(question)}
              />
            </View>
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.md },
  lines: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
