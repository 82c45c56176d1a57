import { scrubCrashText } from './crashScrubbing';

test.each([
  [
    'an e-mail address',
    'No account for ana.b+1@mail.example.org here',
    'No account for [email] here',
  ],
  ['coordinates', 'Bad point 46.51234,-10.45678', 'Bad point [number],[number]'],
  [
    'a uid in a path',
    'No response for users/Ab3dEf/streams',
    'No response for users/[uid]/streams',
  ],
  ['an encoded polyline', `Bad line ${'_p~iF~ps|U_ulLnnqC'.repeat(3)}`, 'Bad line [data]'],
])('removes %s', (_kind, text, expectedText) => {
  expect(scrubCrashText(text, 500)).toBe(expectedText);
});

test('keeps a stack frame', () => {
  const frame = 'at renderHome (address at index.android.bundle:1:48213)';
  expect(scrubCrashText(frame, 500)).toBe(frame);
});
