import { COACH_SECRETS, parseSecret } from './secrets';

test('the error for a malformed secret does not quote it', () => {
  jest.replaceProperty(process, 'env', { ...process.env, COACH_SECRETS: 'sk-private-key' });

  expect(() => parseSecret(COACH_SECRETS)).toThrow(
    new Error('The secret COACH_SECRETS is not valid JSON'),
  );
});
