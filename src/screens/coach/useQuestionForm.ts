import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '@tornante/core/api/AppError';
import type { CoachQuestion } from '@tornante/core/coach/coachCallables';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { showErrorToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { askCoach } from '../../stores/coachStore';
import { reportIfUnexpected } from '../../stores/crashReporting';

/** The last question that was sent. The thread replaces it once it holds the answer. */
export interface SentQuestion extends CoachQuestion {
  error?: unknown;
}

export interface QuestionForm {
  draft: string;
  setDraft: (draft: string) => void;
  sentQuestion: SentQuestion | null;
  isSending: boolean;
  sendDraft: () => void;
  retryQuestion: (question: CoachQuestion) => void;
  /** Moves a failed question back into the draft. */
  editQuestion: (question: CoachQuestion) => void;
}

export function useQuestionForm(): QuestionForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft, setDraft] = useState('');
  const [sentQuestion, setSentQuestion] = useState<SentQuestion | null>(null);

  function editQuestion({ text }: CoachQuestion): void {
    setSentQuestion(null);
    setDraft((laterDraft) => [text, laterDraft].filter(Boolean).join('\n'));
  }

  function handleFailure(question: CoachQuestion, error: unknown): void {
    if (hasErrorCode(error, 'coachQuotaReached')) {
      editQuestion(question);
      navigation.navigate('Premium', { reason: 'coach' });
    } else if (hasErrorCode(error, 'coachDailyCapReached')) {
      editQuestion(question);
      showErrorToast(error);
    } else {
      reportIfUnexpected(error);
      setSentQuestion({ ...question, error });
    }
  }

  // While offline the action is refused before this runs, so the draft stays.
  const send = useAction(async (question: CoachQuestion, remainingDraft: string) => {
    Keyboard.dismiss();
    setDraft(remainingDraft);
    setSentQuestion(question);
    try {
      await askCoach(question);
      AccessibilityInfo.announceForAccessibility(t('coach.answered'));
    } catch (error) {
      handleFailure(question, error);
    }
  });

  return {
    draft,
    setDraft,
    sentQuestion,
    isSending: send.isPending,
    sendDraft: () => void send.run({ questionId: randomUUID(), text: draft.trim() }, ''),
    retryQuestion: ({ questionId, text }) => void send.run({ questionId, text }, draft),
    editQuestion,
  };
}
