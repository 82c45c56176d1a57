import { REPORT_CRASH, type CrashReport } from '@tornante/core/account/accountCallables';

import { consumeRateLimit } from '../../../functions/src/common/rateLimit';
import { createTestUser, testAddresses } from '../../support/testBackend';

const REPORT: CrashReport = {
  origin: 'render',
  isFatal: false,
  message: 'Error: failure',
  stack: '',
  platform: 'ios',
  appVersion: '1.0.0',
};

function postToRelay(fields: Record<string, string>) {
  return fetch(`${testAddresses.functionsUrl}/relayAppleSignIn`, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
}

test('the Apple relay forwards only the token and the state to the app', async () => {
  const response = await postToRelay({ state: 'a&b', id_token: 'token', code: 'code', user: '{}' });

  expect(response.headers.get('location')).toBe(
    'tornante://oauth/apple?state=a%26b&id_token=token',
  );
});

test('the Apple relay refuses a form without a state', async () => {
  expect((await postToRelay({ id_token: 'token' })).status).toBe(400);
});

test('reportCrash accepts a report', async () => {
  const user = await createTestUser();

  await expect(user.call(REPORT_CRASH, REPORT)).resolves.toBeNull();
});

test('reportCrash refuses an oversized stack', async () => {
  const user = await createTestUser();

  await expect(
    user.call(REPORT_CRASH, { ...REPORT, stack: 'x'.repeat(8001) }),
  ).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('a rate limit refuses the call after the last allowed one', async () => {
  const consumeCall = () =>
    consumeRateLimit('limited-caller', 'test', { maxCallCount: 2, windowSec: 3600 });
  await consumeCall();
  await consumeCall();

  await expect(consumeCall()).rejects.toMatchObject({ code: 'rateLimited' });
});
