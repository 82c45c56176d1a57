import { onSchedule } from 'firebase-functions/scheduler';

import { enqueueRemainingTasks } from './taskOutbox';

export const flushTaskOutbox = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 280 },
  enqueueRemainingTasks,
);
