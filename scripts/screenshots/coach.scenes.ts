import { GET_COACH_STATUS } from '@tornante/core/coach/coachCallables';
import type { CoachMessage } from '@tornante/core/coach/coachMessage';
import { getUserDocumentPath } from '@tornante/core/paths';
import { subHours } from 'date-fns';
import type { Page } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { firestore } from '../../functions/src/common/firebaseApp';
import { clickControl, openTab, waitForText, type Scene, type SceneContext } from './scene';
import { scrollToText, signInAsNewUser, stubNextResponse } from './sceneSetup';

const LONG_THREAD_MESSAGE_COUNT = 44;
const BATCH_RENDER_DURATION_MS = 300;

function openCoach({ page }: SceneContext): Promise<void> {
  return openTab(page, 'Coach');
}

async function askQuestion(page: Page, text: string, expectedText: RegExp): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await clickControl(page, 'Send');
  await waitForText(page, expectedText);
}

async function openLongThread(context: SceneContext): Promise<void> {
  const uid = (await signInAsNewUser(context)).authSubject;
  const batch = firestore.batch();
  for (let ageHours = 0; ageHours < LONG_THREAD_MESSAGE_COUNT; ageHours++) {
    const isAnswer = ageHours % 2 === 0;
    const message: CoachMessage = {
      id: String(ageHours),
      userId: uid,
      role: isAnswer ? 'coach' : 'user',
      text: isAnswer ? '**Hold steady.** Your form is +3.' : 'Should I push or rest today?',
      createdAt: subHours(new Date(), ageHours).toISOString(),
      attachedSummary: isAnswer ? [] : null,
      isTruncated: false,
    };
    batch.set(firestore.doc(getUserDocumentPath(uid, 'coachMessages', message.id)), message);
  }
  await batch.commit();
  await openCoach(context);
}

/** The list renders its messages in batches, so one scroll does not reach the end. */
async function scrollToOldestMessage(page: Page): Promise<void> {
  for (let scrollCount = 0; scrollCount < 6; scrollCount++) {
    await scrollToText(page, 'Show earlier messages');
    await page.waitForTimeout(BATCH_RENDER_DURATION_MS);
  }
}

async function openUnconfiguredCoach(context: SceneContext): Promise<void> {
  await stubNextResponse(context.page, GET_COACH_STATUS, {
    isAvailable: false,
    quota: { plan: 'free', limit: 5, remainingCount: 5, resetsAt: new Date().toISOString() },
  });
  await openCoach(context);
}

export const scenes: Scene[] = [
  {
    name: 'coach',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    open: openCoach,
    prepare: ({ page }) => waitForText(page, /free questions left/),
  },
  {
    name: 'coach-empty',
    email: DEMO_EMAILS.newcomer,
    open: openCoach,
    prepare: ({ page }) => waitForText(page, /free questions left/),
  },
  {
    name: 'coach-summary',
    email: DEMO_EMAILS.subscriber,
    fullHeight: 3200,
    open: openCoach,
    prepare: ({ page }) => clickControl(page, 'See what the coach read'),
  },
  {
    name: 'coach-quota',
    email: DEMO_EMAILS.runner,
    open: openCoach,
    prepare: ({ page }) => waitForText(page, 'See Premium'),
  },
  {
    name: 'coach-earlier-messages',
    email: null,
    open: openLongThread,
    prepare: ({ page }) => scrollToOldestMessage(page),
  },
  {
    name: 'coach-unavailable',
    email: DEMO_EMAILS.newcomer,
    open: openUnconfiguredCoach,
    prepare: ({ page }) => waitForText(page, /isn’t switched on/),
  },
  {
    name: 'coach-long-answer',
    email: DEMO_EMAILS.subscriber,
    open: openCoach,
    async prepare({ page }: SceneContext): Promise<void> {
      // The stand-in's answer must be taller than the list.
      await page.setViewportSize({ width: 390, height: 520 });
      await askQuestion(page, 'How is my fitness trending?', /^26 of 30/);
    },
  },
  {
    name: 'coach-failed',
    email: DEMO_EMAILS.subscriber,
    open: openCoach,
    prepare: ({ page }) => askQuestion(page, 'Am I ready to race? #overloaded', /couldn’t answer/),
  },
  {
    name: 'coach-waiting',
    email: DEMO_EMAILS.subscriber,
    open: openCoach,
    prepare: ({ page }) => askQuestion(page, 'Am I ready to race? #timeout', /^Reading your/),
  },
];
