import { randomUUID } from 'node:crypto';

import { ASK_COACH, GET_COACH_STATUS } from '@tornante/core/coach/coachCallables';
import type { CoachMessage } from '@tornante/core/coach/coachMessage';
import { getUserCollectionPath, getUserDocumentPath, getUserPath } from '@tornante/core/paths';
import { subDays, subMinutes } from 'date-fns';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { listModelRequests } from '../../../dev/standIns/coach/modelClient';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { answerQuestion } from '../../../functions/src/coach/questions';
import {
  createTestUser,
  listAsAdmin,
  mergeAsAdmin,
  testAddresses,
} from '../../support/testBackend';

const TODAY = new Date().toISOString().slice(0, 10);
const THIS_MONTH = TODAY.slice(0, 7);
const PREMIUM = { premiumUntil: '2999-01-01T00:00:00.000Z' };

/** The ID in the text lets a test find its own requests at the shared stand-in. */
function buildQuestion(text = 'Should I rest?') {
  const questionId = randomUUID();
  return { questionId, text: `${text} ${questionId}` };
}

async function readThread(user: LocalUser) {
  const messages = await listAsAdmin<CoachMessage>(
    getUserCollectionPath(user.uid, 'coachMessages'),
  );
  return messages.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

async function readRemainingCount(user: LocalUser) {
  return (await user.call(GET_COACH_STATUS, {})).quota.remainingCount;
}

function setMonthCount(
  path: string,
  coachQuestionsThisMonth: number,
  coachQuestionMonth = THIS_MONTH,
) {
  return mergeAsAdmin(path, { coachQuestionsThisMonth, coachQuestionMonth });
}

afterEach(() => jest.restoreAllMocks());

describe('an answer', () => {
  test('is stored after its question, with the summary that was attached', async () => {
    const user = await createTestUser();
    const question = buildQuestion();

    await user.call(ASK_COACH, question);

    expect(await readThread(user)).toMatchObject([
      { role: 'user', text: question.text, attachedSummary: null },
      {
        role: 'coach',
        text: expect.stringContaining('stand-in'),
        attachedSummary: expect.arrayContaining([
          expect.objectContaining({ title: 'Missing data' }),
        ]),
      },
    ]);
  });

  test.each([
    ['reasoning', { text: expect.not.stringContaining('think>'), isTruncated: false }],
    ['truncated', { isTruncated: true }],
    ['noFinishReason', { isTruncated: false }],
  ])('is kept in scenario %s', async (scenario, expectedAnswer) => {
    const user = await createTestUser();

    await user.call(ASK_COACH, buildQuestion(`#${scenario}`));

    expect((await readThread(user))[1]).toMatchObject(expectedAnswer);
  });
});

describe('the request to the model', () => {
  async function askWithRide() {
    const user = await createTestUser({ displayName: 'Marta Ferri' });
    const recording = buildSteadyRecording({
      name: 'Loop with Luca',
      startAt: subDays(new Date(), 2).toISOString(),
      start: { lat: 45.4321, lng: 10.8765 },
      powerW: 250,
    });
    await storeRecordings(user.profile, [{ recording }]);
    const question = buildQuestion();
    await user.call(ASK_COACH, question);
    const [request] = await listModelRequests(testAddresses, question.text);
    return request;
  }

  test('holds the figures of a stored ride', async () => {
    const { messages } = await askWithRide();

    expect(messages[0].content).toContain('ride: 28.8 km, 1h 00m, NP 250 W, IF 1.00, TSS 100');
  });

  test('holds no name or coordinate', async () => {
    const request = await askWithRide();

    expect(JSON.stringify(request)).not.toMatch(/Marta|Luca|45\.43|10\.87/);
  });

  test('holds the last three turns before the question', async () => {
    const user = await createTestUser();
    const questions = Array.from({ length: 5 }, () => buildQuestion());

    for (const question of questions) await user.call(ASK_COACH, question);

    const [{ messages }] = await listModelRequests(testAddresses, questions[4].text);
    const askedTexts = messages.filter(({ role }) => role === 'user').map(({ content }) => content);
    expect(askedTexts).toEqual(questions.slice(1).map(({ text }) => text));
  });
});

describe('the quota', () => {
  test('gives exactly five answers to ten simultaneous questions', async () => {
    const user = await createTestUser();
    const batchId = randomUUID();

    // In this process: the emulator would start one of its own for each concurrent call.
    const outcomes = await Promise.all(
      Array.from({ length: 10 }, () =>
        answerQuestion(user.profile, buildQuestion(batchId)).then(
          () => 'answered',
          (error) => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(5).fill('answered'),
      ...Array(5).fill('coachQuotaReached'),
    ]);
    expect(await listModelRequests(testAddresses, batchId)).toHaveLength(5);
  });

  test('starts again in a new month', async () => {
    const user = await createTestUser();
    await setMonthCount(getUserPath(user.uid), 5, '2020-01');

    await user.call(ASK_COACH, buildQuestion());

    expect(await readRemainingCount(user)).toBe(4);
  });

  test('continues the count of a deleted profile', async () => {
    const user = await createTestUser();
    await mergeAsAdmin(`deletionRequests/${user.uid}`, {
      state: 'erased',
      requestedAt: new Date().toISOString(),
      coachQuestionsThisMonth: 4,
      coachQuestionMonth: THIS_MONTH,
    });
    expect(await readRemainingCount(user)).toBe(1);

    await user.call(ASK_COACH, buildQuestion());

    await expect(user.call(ASK_COACH, buildQuestion())).rejects.toMatchObject({
      code: 'coachQuotaReached',
    });
  });

  test('lets a subscriber ask a sixth question', async () => {
    const user = await createTestUser();
    await setMonthCount(getUserPath(user.uid), 5);
    await mergeAsAdmin(getUserPath(user.uid), PREMIUM);

    await user.call(ASK_COACH, buildQuestion());

    expect(await readRemainingCount(user)).toBe(29);
  });

  test('refuses a subscriber’s 31st question of the day', async () => {
    const user = await createTestUser();
    await mergeAsAdmin(getUserPath(user.uid), PREMIUM);
    await mergeAsAdmin(getUserDocumentPath(user.uid, 'serverState', 'coach'), {
      day: TODAY,
      dayCount: 30,
      reservations: [],
    });

    await expect(user.call(ASK_COACH, buildQuestion())).rejects.toMatchObject({
      code: 'coachDailyCapReached',
    });
  });

  test('counts a repeated request once', async () => {
    const user = await createTestUser();
    const question = buildQuestion();
    await user.call(ASK_COACH, question);

    await user.call(ASK_COACH, question);

    expect(await readRemainingCount(user)).toBe(4);
  });
});

describe('a question is refunded', () => {
  test.each([
    'disconnect',
    'contextExceeded',
    'unauthorized',
    'rateLimited',
    'serverError',
    'overloaded',
    'badGateway',
    'notJson',
    'empty',
    'toolCall',
    'filtered',
    'onlyReasoning',
  ])('in scenario %s', async (scenario) => {
    const user = await createTestUser();

    await expect(user.call(ASK_COACH, buildQuestion(`#${scenario}`))).rejects.toMatchObject({
      code: 'coachFailed',
    });

    expect(await readRemainingCount(user)).toBe(5);
  });

  test('when the model does not answer in time', async () => {
    const user = await createTestUser();
    jest.replaceProperty(process, 'env', { ...process.env, COACH_TIMEOUT_SEC: '0.1' });

    await expect(answerQuestion(user.profile, buildQuestion('#timeout'))).rejects.toMatchObject({
      code: 'coachFailed',
    });

    expect(await readRemainingCount(user)).toBe(5);
  });

  test('when its function crashed after the reservation', async () => {
    const user = await createTestUser();
    const reservedAt = subMinutes(new Date(), 3).toISOString();
    await setMonthCount(getUserPath(user.uid), 1, reservedAt.slice(0, 7));

    await mergeAsAdmin(getUserDocumentPath(user.uid, 'serverState', 'coach'), {
      day: reservedAt.slice(0, 10),
      dayCount: 1,
      reservations: [{ questionId: randomUUID(), reservedAt }],
    });

    expect(await readRemainingCount(user)).toBe(5);
  });
});

test('the coach is unavailable without a configured model', async () => {
  const user = await createTestUser();
  jest.replaceProperty(process, 'env', { ...process.env, COACH_API_URL: '' });

  await expect(answerQuestion(user.profile, buildQuestion())).rejects.toMatchObject({
    code: 'coachUnavailable',
  });
});

test.each([
  ['blank', ' \n '],
  ['over 1,000 characters', 'a'.repeat(1001)],
])('a question that is %s is refused', async (_name, text) => {
  const user = await createTestUser();

  await expect(user.call(ASK_COACH, { questionId: randomUUID(), text })).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});
