import { randomUUID } from 'node:crypto';

import type { Response } from 'express';

type Scenario = (response: Response, reply: string) => void;

export function sendCompletion(
  response: Response,
  content: string | null,
  finishReason: string | null = 'stop',
): void {
  response.json({
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: 'stand-in',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
    usage: { prompt_tokens: 0, completion_tokens: 0, total_tokens: 0 },
  });
}

export function sendError(response: Response, status: number, type: string): void {
  response.status(status).json({ error: { message: type, type, param: null, code: status } });
}

/** A question that contains `#name` gets that scenario's response. */
export const SCENARIOS: Record<string, Scenario | undefined> = {
  // No response: the client's timeout ends the request.
  timeout: () => {},
  disconnect: (response) => response.destroy(),
  contextExceeded: (response) => sendError(response, 400, 'exceed_context_size_error'),
  unauthorized: (response) => sendError(response, 401, 'authentication_error'),
  rateLimited: (response) => sendError(response.set('Retry-After', '20'), 429, 'rate_limit_error'),
  serverError: (response) => sendError(response, 500, 'server_error'),
  overloaded: (response) => sendError(response, 503, 'unavailable_error'),
  badGateway: (response) => response.status(502).send('<h1>502 Bad Gateway</h1>'),
  notJson: (response) => response.send('<h1>Sign in to continue</h1>'),
  empty: (response) => sendCompletion(response, '', 'length'),
  toolCall: (response) => sendCompletion(response, null, 'tool_calls'),
  filtered: (response, reply) => sendCompletion(response, reply.slice(0, 10), 'content_filter'),
  onlyReasoning: (response) => sendCompletion(response, '<think>The form is', 'length'),
  reasoning: (response, reply) =>
    sendCompletion(response, `<think>Check the form.</think>${reply}`),
  truncated: (response, reply) => sendCompletion(response, reply.slice(0, 80), 'length'),
  noFinishReason: (response, reply) => sendCompletion(response, reply, null),
};
