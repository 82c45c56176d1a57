import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

import * as deployedFunctions from '../../../functions/src';

const callables = Object.entries(deployedFunctions).filter(
  ([, deployedFunction]) =>
    '__endpoint' in deployedFunction && 'callableTrigger' in deployedFunction.__endpoint,
) as [string, CallableFunction<unknown, unknown>][];

function buildRequest(uid: string | null, data: unknown) {
  return { data, auth: uid && { uid } } as CallableRequest;
}

test('finds the deployed callables', () => {
  expect(callables.map(([name]) => name)).toEqual(
    expect.arrayContaining(['importActivityFile', 'planRoute', 'askCoach']),
  );
});

describe.each(callables)('%s', (_name, callable) => {
  test('refuses a signed-out caller', async () => {
    await expect(callable.run(buildRequest(null, {}))).rejects.toMatchObject({
      details: { code: 'unauthenticated' },
    });
  });

  test.each([
    ['null', null],
    ['a number', 7],
    ['an array', [{}]],
    ['10 MB of text', 'x'.repeat(10_000_000)],
  ])('refuses %s as its request', async (_description, data) => {
    await expect(callable.run(buildRequest('caller', data))).rejects.toMatchObject({
      details: { code: 'invalidRequest' },
    });
  });
});
