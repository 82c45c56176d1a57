export const MAX_QUESTION_LENGTH = 1000;

export interface SummarySection {
  title: string;
  lines: string[];
}

/** `users/{uid}/coachMessages/{id}`. A question is stored together with its answer. */
export interface CoachMessage {
  id: string;
  userId: string;
  role: 'user' | 'coach';
  /** Markdown for the coach, plain text for the user. */
  text: string;
  createdAt: string;
  /** The training data that the model received for this answer; null for a question. */
  attachedSummary: SummarySection[] | null;
  /** The answer stopped at the token limit. */
  isTruncated: boolean;
}

/** A question's message ID is its `questionId`. */
export function getAnswerId(questionId: string): string {
  return `${questionId}-answer`;
}
