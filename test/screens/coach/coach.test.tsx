import { screen, waitFor } from '@testing-library/react-native';
import { ASK_COACH } from '@tornante/core/coach/coachCallables';
import { getUserDocumentPath, getUserPath } from '@tornante/core/paths';

import { listModelRequests } from '../../../dev/standIns/coach/modelClient';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { fillField, pressControl, pressTab, renderApp } from '../../support/renderApp';
import { createTestUser, mergeAsAdmin, testAddresses } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

async function openCoach(profileFields = {}) {
  const user = await createTestUser();
  await mergeAsAdmin(getUserPath(user.uid), profileFields);
  const device = await renderApp({ user });
  await pressTab('Coach');
  await screen.findByText('Ask about your training');
  return { user, device };
}

async function askQuestion(text: string) {
  await fillField('Your question', text);
  await pressControl('Send');
}

test('a suggested question is answered and counted', async () => {
  await openCoach();

  await pressControl('Should I push or rest today?');
  await pressControl('Send');

  expect(await screen.findByText(/development stand-in/)).toBeOnTheScreen();
  expect(await screen.findByText('4 of 5 free questions left')).toBeOnTheScreen();
});

test('an answer shows the summary that was attached', async () => {
  await openCoach();
  await askQuestion('How am I doing?');

  await pressControl(/See what the coach read/);

  expect(await screen.findByText(/^FTP: 250 W/)).toBeOnTheScreen();
});

test('a failed question can be sent again', async () => {
  const { user } = await openCoach();
  const question = `#overloaded ${user.uid}`;
  await askQuestion(question);
  await screen.findByText('The coach couldn’t answer. This question wasn’t counted.');

  await pressControl('Try again');

  await waitUntil(async () =>
    expect(await listModelRequests(testAddresses, question)).toHaveLength(2),
  );
});

test('a question whose request is lost can be edited', async () => {
  await openCoach();
  dropNextRequest(ASK_COACH);
  await askQuestion('Am I ready?');

  await pressControl('Edit question');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Am I ready?');
});

test('a question whose response is lost shows its answer and counts once', async () => {
  await openCoach();
  dropNextResponse(ASK_COACH);

  await askQuestion('Am I ready?');

  expect(await screen.findByText('4 of 5 free questions left')).toBeOnTheScreen();
  expect(await screen.findByText(/development stand-in/)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

test('offline, sending is refused and the draft stays', async () => {
  const { device } = await openCoach();
  await fillField('Your question', 'Am I ready?');

  await device.setConnected(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Am I ready?');
});

test('a question that the quota refused can be sent after subscribing', async () => {
  const { user } = await openCoach({
    coachQuestionsThisMonth: 5,
    coachQuestionMonth: new Date().toISOString().slice(0, 7),
  });
  await askQuestion('Am I ready?');
  await screen.findByText('Keep asking your coach');
  await mergeAsAdmin(getUserPath(user.uid), { premiumUntil: '2999-01-01T00:00:00.000Z' });

  await pressControl('Done');
  await pressControl('Send');

  expect(await screen.findByText('29 of 30 questions left today')).toBeOnTheScreen();
});

test('“Show earlier messages” loads the rest of a thread of 41', async () => {
  const user = await createTestUser();
  await Promise.all(
    Array.from({ length: 41 }, (_, index) =>
      mergeAsAdmin(getUserDocumentPath(user.uid, 'coachMessages', `${index}`), {
        id: `${index}`,
        role: 'user',
        text: `Question ${index}`,
        createdAt: new Date(index).toISOString(),
      }),
    ),
  );
  await renderApp({ user });
  await pressTab('Coach');

  await pressControl('Show earlier messages');

  // The list renders only the rows near its viewport, which has no size under Jest.
  await waitFor(() => expect(screen.getByLabelText('Conversation').props.data).toHaveLength(41));
});
