/** `deletionRequests/{uid}`: all that remains of a user who deleted their data. */
export interface DeletionRequest {
  state: 'erasing' | 'erased';
  requestedAt: string;
  /** Kept so that deleting and starting again does not reset the free coach quota. */
  coachQuestionsThisMonth: number;
  coachQuestionMonth: string | null;
}
