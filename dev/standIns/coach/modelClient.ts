import type { ChatMessage } from '@tornante/core/coach/coachPrompt';

import type { LocalAddresses } from '../../backend/localAddresses';
import { requestStandIn } from '../standInClient';

export interface ChatRequest {
  model: string;
  messages: ChatMessage[];
}

/** The requests whose last message contains `questionText`, oldest first. */
export function listModelRequests(
  addresses: LocalAddresses,
  questionText: string,
): Promise<ChatRequest[]> {
  const path = `/requests?question=${encodeURIComponent(questionText)}`;
  return requestStandIn(addresses, 'languageModel', 'GET', path);
}
