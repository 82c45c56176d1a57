import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StoredClimb } from '@tornante/core/history/activity';
import { DELETE_ACTIVITY, UPDATE_ACTIVITY } from '@tornante/core/history/activityCallables';
import { getUserDocumentPath } from '@tornante/core/paths';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { showImportedActivity } from '../../support/activityFlows';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { fillField, openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser, mergeAsAdmin, readAsAdmin } from '../../support/testBackend';

const SHORT_RIDE = { durationSec: 600, speedMPerSec: 10, powerW: 200 };
const CLIMB: StoredClimb = {
  startIdx: 100,
  endIdx: 340,
  startDistanceM: 1000,
  gainM: 144,
  lengthM: 2400,
  avgGradePct: 6,
  climbScore: 864,
  elapsedSec: 600,
  avgPowerW: 260,
  vamMPerHour: 864,
  startCell: 'start',
  endCell: 'end',
};

async function chooseAction(label: string) {
  await pressControl('More actions');
  await pressControl(label);
}

function findConnectionAlert() {
  return screen.findByRole('alert', { name: /couldn’t reach Tornante/ });
}

async function dragAcrossChart(channel: string, startPct: number, endPct: number) {
  const plot = await screen.findByTestId(`${channel}-plot`);
  await act(async () => fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 100 } } }));
  const start = { x: startPct, translationX: 0 };
  const end = { x: endPct, translationX: endPct - startPct };
  act(() => fireGestureHandler(getByGestureTestId(`${channel}-drag`), [start, start, end]));
}

describe('reading an activity', () => {
  test('dragging across a chart shows the averages of that stretch', async () => {
    await showImportedActivity({ ...SHORT_RIDE, powerW: (tSec) => (tSec < 300 ? 100 : 300) });

    await dragAcrossChart('power', 60, 90);

    expect(await screen.findByText('avg 300 W')).toBeOnTheScreen();
  });

  test('a climb shows its score, time, power and VAM', async () => {
    const { user, activityId } = await showImportedActivity(SHORT_RIDE);

    await mergeAsAdmin(getUserDocumentPath(user.uid, 'activities', activityId), {
      climbs: [CLIMB],
    });

    expect(await screen.findByRole('button', { name: /^Climb 1/ })).toHaveAccessibleName(
      'Climb 1: 2.4 km at 6.0%, 144 m up · starts at 1.0 km, Score 864, Time 10:00, Power 260, VAM m/h 864',
    );
  });

  test('of many climbs, the three hardest show first, in ride order', async () => {
    const { user, activityId } = await showImportedActivity(SHORT_RIDE);

    await mergeAsAdmin(getUserDocumentPath(user.uid, 'activities', activityId), {
      climbs: [100, 300, 200, 500, 400].map((climbScore, startIdx) => ({
        ...CLIMB,
        climbScore,
        startIdx,
      })),
    });

    const scores = await screen.findAllByLabelText(/^Score: /);
    expect(scores.map(({ props }) => props['aria-label'])).toEqual([
      'Score: 300',
      'Score: 500',
      'Score: 400',
    ]);
  });

  test('peak power shows in watts and in watts per kilogram', async () => {
    await showImportedActivity(SHORT_RIDE, { weightKg: 80 });

    expect(screen.getByLabelText('5 min: 200 W, 2.5 W/kg')).toBeOnTheScreen();
  });

  test('a run’s cadence chart counts the steps of both feet', async () => {
    await showImportedActivity({ sport: 'run', durationSec: 300, cadence: 85 });

    expect(await screen.findByText('avg 170 spm')).toBeOnTheScreen();
  });

  test('an indoor ride has charts and no map', async () => {
    await showImportedActivity({ ...SHORT_RIDE, hasGps: false });

    expect(await screen.findByLabelText(/^Power chart/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/map/i)).not.toBeOnTheScreen();
  });

  test('a runner who uses miles gets mile splits', async () => {
    await showImportedActivity(
      { sport: 'run', durationSec: 900, speedMPerSec: 4 },
      { sport: 'run', units: 'imperial' },
    );

    expect(await screen.findAllByLabelText(/^mi \d, Pace 6:42/)).toHaveLength(2);
  });

  test('an empty TSS prompts for the FTP, and is filled in once it is saved', async () => {
    await showImportedActivity({ durationSec: 3600, powerW: 200 }, { ftpW: null, maxHr: null });

    await pressControl('Add FTP');
    await fillField('FTP', '200');
    await pressControl('Save');

    expect(await screen.findByLabelText('TSS: 100')).toBeOnTheScreen();
  });

  test('an activity that does not exist says so', async () => {
    await renderApp({ user: await createTestUser() });

    await openScreen('ActivityDetail', { activityId: 'missing' });

    expect(await screen.findByText('This activity is gone')).toBeOnTheScreen();
  });
});

describe('editing an activity', () => {
  test('renaming changes the title', async () => {
    await showImportedActivity(SHORT_RIDE);

    await chooseAction('Rename');
    await fillField('Name', '  Col du Télégraphe ');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Col du Télégraphe' })).toBeOnTheScreen();
  });

  test('correcting the sport to a run shows pace', async () => {
    await showImportedActivity({ ...SHORT_RIDE, speedMPerSec: 4 });

    await chooseAction('Correct the sport');
    await pressControl('Run', 'radio');

    expect(await screen.findByLabelText('Avg pace: 4:10 /km')).toBeOnTheScreen();
  });

  test('cropping the start shortens the moving time', async () => {
    await showImportedActivity(SHORT_RIDE);

    await chooseAction('Crop');
    await pressControl('Start later');
    await pressControl('Save crop');

    expect(await screen.findByLabelText('Moving time: 9:50')).toBeOnTheScreen();
  });

  test('leaving the crop editor with a change asks first', async () => {
    await showImportedActivity(SHORT_RIDE);
    await chooseAction('Crop');
    await pressControl('Start later');

    await pressControl('Back');

    expect(await screen.findByText('Discard this crop?')).toBeOnTheScreen();
  });

  test('ignoring power removes the power figures', async () => {
    await showImportedActivity(SHORT_RIDE);

    await chooseAction('Ignore power');

    expect(await screen.findByText('Power ignored')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(NP|Power chart)/)).not.toBeOnTheScreen();
  });

  test('making it private shows the Private tag', async () => {
    await showImportedActivity(SHORT_RIDE);

    await chooseAction('Make private');

    expect(await screen.findByText('Private')).toBeOnTheScreen();
  });

  test('an edit while offline is refused', async () => {
    const { setConnected } = await showImportedActivity(SHORT_RIDE);
    setConnected(false);

    await chooseAction('Make private');

    expect(await screen.findByRole('alert', { name: /Connect and try again/ })).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the activity and closes its screen', async () => {
    const { user, activityId } = await showImportedActivity(SHORT_RIDE);

    await chooseAction('Delete ride');
    await pressControl('Delete');

    await screen.findByText('Activity deleted');
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen(),
    );
    expect(
      await readAsAdmin(getUserDocumentPath(user.uid, 'activities', activityId)),
    ).toBeUndefined();
  });
});

describe('when the network drops', () => {
  test('a name whose request is lost stays in its field', async () => {
    await showImportedActivity(SHORT_RIDE);
    await chooseAction('Rename');
    await fillField('Name', 'Stelvio');
    dropNextRequest(UPDATE_ACTIVITY);

    await pressControl('Save');

    await findConnectionAlert();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stelvio');
  });

  test('a crop that is saved again after a lost response applies once', async () => {
    await showImportedActivity(SHORT_RIDE);
    await chooseAction('Crop');
    await pressControl('Start later');
    dropNextResponse(UPDATE_ACTIVITY);
    await pressControl('Save crop');
    await findConnectionAlert();

    await pressControl('Save crop');

    expect(await screen.findByLabelText('Moving time: 9:50')).toBeOnTheScreen();
  });

  test('a privacy change whose request is lost is not shown as made', async () => {
    await showImportedActivity(SHORT_RIDE);
    dropNextRequest(UPDATE_ACTIVITY);

    await chooseAction('Make private');

    await findConnectionAlert();
    expect(screen.queryByText('Private')).not.toBeOnTheScreen();
  });

  test('a deletion whose response is lost shows that the activity is gone', async () => {
    await showImportedActivity(SHORT_RIDE);
    await chooseAction('Delete ride');
    dropNextResponse(DELETE_ACTIVITY);

    await pressControl('Delete');

    expect(await screen.findByText('This activity is gone')).toBeOnTheScreen();
  });
});
