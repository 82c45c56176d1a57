import { screen } from '@testing-library/react-native';
import { ASK_COACH } from '@tornante/core/coach/coachCallables';
import { getUserCollectionPath } from '@tornante/core/paths';
import { randomUUID } from 'node:crypto';

import { listModelRequests } from '../../dev/standIns/coach/modelClient';
import { fillField, pressControl, pressTab, renderApp } from '../support/renderApp';
import { createTestUser, listAsAdmin, testAddresses } from '../support/testBackend';

test('acceptance 8: a free user’s sixth question of the month shows the premium offer and gets no answer', async () => {
  const user = await createTestUser();
  for (const number of [1, 2, 3, 4, 5]) {
    await user.call(ASK_COACH, { questionId: randomUUID(), text: `Question ${number}` });
  }
  await renderApp({ user });
  await pressTab('Coach');
  await screen.findByText('0 of 5 free questions left');
  const sixthQuestion = `Question 6 of ${user.uid}`;

  await fillField('Your question', sixthQuestion);
  await pressControl('Send');

  expect(
    await screen.findByRole('button', { name: 'Subscribe for €4.99 a month' }),
  ).toBeOnTheScreen();
  expect(await listModelRequests(testAddresses, sixthQuestion)).toEqual([]);
  expect(await listAsAdmin(getUserCollectionPath(user.uid, 'coachMessages'))).toHaveLength(10);
});
