import { parseReturnUrl } from './returnUrl';

test('reads the code, state and scope', () => {
  expect(
    parseReturnUrl('tornante://oauth/source?code=a%2Bb&state=s-1&scope=activity%3Aread'),
  ).toEqual({
    code: 'a+b',
    state: 's-1',
    scope: 'activity:read',
  });
});

test('returns null if the user declined', () => {
  expect(parseReturnUrl('tornante://oauth/source?state=s-1&error=access_denied')).toBeNull();
});

test('fails with sourceUnavailable for any other error', () => {
  expect(() => parseReturnUrl('tornante://oauth/source?state=s-1&error=server_error')).toThrow(
    expect.objectContaining({ code: 'sourceUnavailable' }),
  );
});
