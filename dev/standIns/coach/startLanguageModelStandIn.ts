import { randomUUID } from 'node:crypto';

import express from 'express';

import { LOOPBACK_HOST } from '../../backend/localAddresses';
import { startHttpServer, type StandIn, type StandInOptions } from '../../backend/standIn';
import { composeReply } from './composeReply';
import type { ChatRequest } from './modelClient';
import { SCENARIOS, sendCompletion, sendError } from './scenarios';

function getQuestion({ messages }: ChatRequest): string {
  return messages[messages.length - 1].content;
}

/** A chat-completions server without a model: it replies with figures from the attached summary. */
export async function startLanguageModelStandIn({ addresses }: StandInOptions): Promise<StandIn> {
  const apiKey = randomUUID();
  const receivedRequests: ChatRequest[] = [];

  const app = express()
    .post('/v1/chat/completions', express.json(), (request, response) => {
      if (request.get('Authorization') !== `Bearer ${apiKey}`) {
        return sendError(response, 401, 'authentication_error');
      }
      const chatRequest: ChatRequest = request.body;
      if (!chatRequest?.messages?.length) return sendError(response, 400, 'invalid_request_error');
      receivedRequests.push(chatRequest);

      const question = getQuestion(chatRequest);
      const [, scenarioName = ''] = /#(\w+)/.exec(question) ?? [];
      const sendResponse = SCENARIOS[scenarioName] ?? sendCompletion;
      sendResponse(response, composeReply(chatRequest.messages[0].content, question));
    })
    .get('/requests', (request, response) => {
      const questionText = String(request.query.question);
      response.json(
        receivedRequests.filter((received) => getQuestion(received).includes(questionText)),
      );
    });

  return {
    environment: {
      COACH_API_URL: `http://${LOOPBACK_HOST}:${addresses.ports.languageModel}/v1`,
      COACH_MODEL: 'stand-in',
      COACH_TIMEOUT_SEC: '20',
    },
    secrets: { COACH_SECRETS: JSON.stringify({ apiKey }) },
    stop: await startHttpServer(app, addresses.ports.languageModel),
  };
}
