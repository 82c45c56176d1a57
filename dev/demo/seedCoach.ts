import { randomUUID } from 'node:crypto';

import { answerQuestion } from '../../functions/src/coach/questions';
import type { LocalUser } from '../backend/localUser';
import type { DemoAthletes } from './demoContext';

const QUESTIONS = [
  'How hard was my last session?',
  'Do I spend enough time in the easy zones?',
  'What are my best efforts?',
  'Is my weekly load rising too fast?',
  'Should I push or rest today?',
];

async function askQuestions(user: LocalUser, questions: string[]): Promise<void> {
  for (const text of questions) {
    await answerQuestion(user.profile, { questionId: randomUUID(), text });
  }
}

/** The runner uses up the free questions, so their next one shows the premium offer. */
export async function seedCoach({ rider, subscriber, runner }: DemoAthletes): Promise<void> {
  await Promise.all([
    askQuestions(rider, QUESTIONS.slice(-2)),
    askQuestions(subscriber, QUESTIONS.slice(-3)),
    askQuestions(runner, QUESTIONS),
  ]);
}
