import { screen } from '@testing-library/react-native';

import { importRecording } from '../support/importRecording';
import { buildNewGauntlet, createTestGauntlet, getInstant } from '../support/raceFixtures';
import { buildHairpinRide } from '../support/raceTracks';
import { openScreen, pressControl, renderApp } from '../support/renderApp';
import { createTestGroup } from '../support/socialFixtures';
import { createTestUser } from '../support/testBackend';

test('acceptance 6: an activity dated after endsAt is not listed in the standings', async () => {
  const [owner, member] = await Promise.all(
    ['Olga', 'Max'].map((displayName) => createTestUser({ displayName })),
  );
  const group = await createTestGroup(owner, [member]);
  const { activityId } = await importRecording(
    owner,
    buildHairpinRide({ startAt: getInstant(-3) }),
  );
  const key = await createTestGauntlet(
    owner,
    buildNewGauntlet(group.id, activityId, { endsAt: getInstant(24) }),
  );
  await renderApp({ user: member });
  await openScreen('Gauntlet', key);
  await screen.findByText('1 entrant');

  await importRecording(member, buildHairpinRide({ startAt: getInstant(25), delaySec: -20 }));
  // A slower ride inside the window: its arrival shows that uploads are being entered.
  await importRecording(member, buildHairpinRide({ startAt: getInstant(-2), delaySec: 20 }));

  await screen.findByText('20 s behind Olga');
  await pressControl('Why isn’t my ride here?');
  await screen.findByText('Outside the window');
  expect(screen.queryByText('8:00')).not.toBeOnTheScreen();
});
