import type { CoachQuestion, CoachStatus } from '@tornante/core/coach/coachCallables';
import type { CoachMessage } from '@tornante/core/coach/coachMessage';

import { fetchCoachStatus, sendCoachQuestion, watchCoachMessages } from '../services/coachService';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

/** By the number of messages to show; newest first. */
export const coachThreadStore = createLiveResourceStore<CoachMessage[], number>({
  name: 'coachThread',
  retention: 'evictable',
  subscribe: (uid, messageCount, observer) => watchCoachMessages(uid, messageCount, observer),
});

/** The server counts the quota, since a new profile can inherit the count of a deleted one. */
export const coachStatusStore = createResourceStore<CoachStatus>({
  name: 'coachStatus',
  retention: 'evictable',
  load: fetchCoachStatus,
});

export async function askCoach(question: CoachQuestion): Promise<void> {
  try {
    await sendCoachQuestion(question);
  } finally {
    void coachStatusStore.refresh();
  }
}
