import type { CoachMessage } from '@tornante/core/coach/coachMessage';
import { useState } from 'react';

import { useResource, type ResourceView } from '../../hooks/useResource';
import { coachThreadStore } from '../../stores/coachStore';

const PAGE_MESSAGE_COUNT = 40;

export interface CoachThread {
  /** Newest first. */
  messages: ResourceView<CoachMessage[]>;
  /** Undefined once the whole thread is shown. */
  showEarlierMessages?: () => void;
}

export function useCoachThread(): CoachThread {
  const [messageCount, setMessageCount] = useState(PAGE_MESSAGE_COUNT);
  const messages = useResource(coachThreadStore, messageCount);
  if (messages.status !== 'ready' || messages.data.length < messageCount) return { messages };

  return {
    messages,
    showEarlierMessages() {
      const nextCount = messageCount + PAGE_MESSAGE_COUNT;
      // Keeps the list and its scroll position while the longer query loads.
      coachThreadStore.setData(nextCount, messages.data);
      setMessageCount(nextCount);
    },
  };
}
