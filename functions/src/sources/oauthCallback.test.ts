import { buildReturnUrl } from './oauthCallback';

test('forwards only the OAuth response parameters', () => {
  expect(buildReturnUrl({ code: 'a&b', state: 's', scope: ['x', 'y'], next: '/elsewhere' })).toBe(
    'tornante://oauth/source?code=a%26b&state=s',
  );
});
