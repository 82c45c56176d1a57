import { createTestDevice } from '../../test/support/testAdapters';
import { waitUntil } from '../../test/support/waitUntil';
import { setAdapters } from '../adapters/adapters';
import { reportUncaughtErrors } from './uncaughtErrors';

function installHandlers() {
  const { adapters, crashReports } = createTestDevice(true);
  setAdapters(adapters);
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  reportUncaughtErrors();
  return {
    crashReports,
    defaultHandler,
    handleError: setGlobalHandler.mock.calls[0][0],
    handleRejection: enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled,
  };
}

test('reports a fatal error without the e-mail address in it', () => {
  const { crashReports, handleError } = installHandlers();

  handleError(new TypeError('No profile for ana@example.com'), true);

  expect(crashReports).toMatchObject([
    { origin: 'globalHandler', isFatal: true, message: 'TypeError: No profile for [email]' },
  ]);
});

test('passes an error on to the default handler', async () => {
  const { defaultHandler, handleError } = installHandlers();
  const error = new Error('Failure');

  handleError(error, true);

  await waitUntil(() => expect(defaultHandler).toHaveBeenCalledWith(error, true));
});

test('reports an unhandled rejection whose reason is not an Error', () => {
  const { crashReports, handleRejection } = installHandlers();

  handleRejection(1, 'refused');

  expect(crashReports).toMatchObject([{ origin: 'unhandledRejection', message: 'Error: refused' }]);
});
