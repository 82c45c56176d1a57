import { AppError } from '@tornante/core/api/AppError';
import type { ChatMessage } from '@tornante/core/coach/coachPrompt';
import { z } from 'zod';

import type { ModelConfig } from './modelConfig';

const TEMPERATURE = 0.3;
const MAX_ANSWER_LENGTH = 8000;

/** Reasoning models may omit the opening tag, and omit the closing one at the token limit. */
const REASONING_PATTERN = /^[^]*<\/think>|<think>[^]*$/g;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({ content: z.string().nullish() }),
        finish_reason: z.string().nullish(),
      }),
    )
    .min(1),
});

export interface Completion {
  text: string;
  isTruncated: boolean;
}

async function postChatRequest(config: ModelConfig, messages: ChatMessage[]): Promise<unknown> {
  const response = await fetch(`${config.COACH_API_URL}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(config.apiKey && { Authorization: `Bearer ${config.apiKey}` }),
    },
    body: JSON.stringify({
      model: config.COACH_MODEL,
      messages,
      max_tokens: config.COACH_MAX_TOKENS,
      temperature: TEMPERATURE,
      stream: false,
    }),
    signal: AbortSignal.timeout(config.COACH_TIMEOUT_SEC * 1000),
  });
  if (!response.ok) throw new Error(`status ${response.status}`);
  return response.json();
}

/** Fails with `coachFailed` unless the model returns usable text in time. */
export async function requestCompletion(
  config: ModelConfig,
  messages: ChatMessage[],
): Promise<Completion> {
  const { choices } = await postChatRequest(config, messages)
    .then((body) => completionSchema.parse(body))
    .catch((error: Error) => {
      throw new AppError('coachFailed', `The chat completion request failed: ${error.message}`);
    });
  const [{ message, finish_reason: finishReason }] = choices;
  const text = (message.content ?? '').replace(REASONING_PATTERN, '').trim();
  if (text === '' || finishReason === 'content_filter') {
    throw new AppError('coachFailed', `No usable content, finish_reason ${finishReason}`);
  }
  return {
    text: text.slice(0, MAX_ANSWER_LENGTH),
    isTruncated: finishReason === 'length' || text.length > MAX_ANSWER_LENGTH,
  };
}
