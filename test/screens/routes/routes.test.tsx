import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getUserDocumentPath } from '@tornante/core/paths';
import { PLAN_ROUTE, SAVE_ROUTE } from '@tornante/core/routes/routeCallables';
import { deleteDoc, doc } from 'firebase/firestore';

import { getVillageCoordinates } from '../../../dev/region/villageCoordinates';
import { readCacheEntry } from '../../../src/services/offlineCache';
import { decodeFitCourse } from '../../support/courseDecoding';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import {
  exportOpenRoute,
  openPlanner,
  saveDraftAs,
  submitRouteName,
  tapPlannerMap,
} from '../../support/plannerFlows';
import { fillField, openScreen, pressControl, pressTab, renderApp } from '../../support/renderApp';
import { createUserWithRoutes, listRoutes } from '../../support/storedRoutes';
import { createTestUser, getAdminFirestore } from '../../support/testBackend';

const [VALDORNA, PASS, HOME] = getVillageCoordinates('Valdorna', 'Passo del Falco', 'Borgo Serino');
const CLIMB_DISTANCE = 'Distance: 6.77 km';
const OUT_AND_BACK_DISTANCE = 'Distance: 13.5 km';

/** Delays the response to the next request until the returned function is called. */
function holdNextResponse(): () => Promise<void> {
  const sendRequest = globalThis.fetch;
  let releaseResponse!: () => void;
  const released = new Promise<void>((resolve) => (releaseResponse = resolve));
  let body: Promise<string>;
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...parameters) => {
    body = sendRequest(...parameters).then((response) => response.text());
    await released;
    const json = async () => JSON.parse(await body);
    return { status: 200, json } as Response;
  });
  return () =>
    act(async () => {
      await body;
      releaseResponse();
    });
}

afterEach(() => jest.restoreAllMocks());

describe('the planner', () => {
  test('blocks saving and names the point when routing fails', async () => {
    await openPlanner();

    await tapPlannerMap([VALDORNA, { lat: 48.86, lng: 2.35 }]);

    expect(await screen.findByText(/^Point 2 is outside the area/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  test('plans again when a point is dragged', async () => {
    await openPlanner();
    await tapPlannerMap([VALDORNA, HOME]);

    act(() => fireEvent(screen.getByLabelText('Point 2'), 'dragEnd', PASS));

    expect(await screen.findByLabelText(CLIMB_DISTANCE)).toBeOnTheScreen();
  });

  test('plans again when a point is removed', async () => {
    await openPlanner();
    await tapPlannerMap([HOME, VALDORNA, PASS]);

    await userEvent.press(screen.getByLabelText('Point 1'));
    await pressControl('Remove point');

    expect(await screen.findByLabelText(CLIMB_DISTANCE)).toBeOnTheScreen();
  });

  test('ignores a response that arrives after a newer one', async () => {
    await openPlanner();
    await tapPlannerMap([VALDORNA]);
    const releaseResponse = holdNextResponse();
    await tapPlannerMap([PASS]);
    await pressControl('Back to start');
    await screen.findByLabelText(OUT_AND_BACK_DISTANCE);

    await releaseResponse();

    expect(screen.getByLabelText(OUT_AND_BACK_DISTANCE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save route' })).toBeEnabled();
  });

  test('plans the points that were set offline once the connection returns', async () => {
    const { setConnected } = await openPlanner();
    await tapPlannerMap([VALDORNA]);
    setConnected(false);
    await tapPlannerMap([PASS]);
    await screen.findByText('Planning needs a connection');

    setConnected(true);

    expect(await screen.findByLabelText(CLIMB_DISTANCE)).toBeOnTheScreen();
  });

  test('keeps the details closed for the plan after a cleared one', async () => {
    await openPlanner();
    await tapPlannerMap([VALDORNA, PASS]);
    await pressControl('Surfaces and directions');

    await pressControl('Clear');
    await tapPlannerMap([VALDORNA, PASS]);

    expect(await screen.findByText('Surfaces and directions')).toBeOnTheScreen();
  });

  test('asks before it discards a draft', async () => {
    await openPlanner();
    await tapPlannerMap([VALDORNA, PASS]);

    await pressControl('Back');

    expect(await screen.findByText('Discard this route?')).toBeOnTheScreen();
  });

  test('opens at the last viewed region when location is denied', async () => {
    const openedRegions: unknown[] = [];
    const viewport = { south: 1, west: 2, north: 3, east: 4 };
    let reportViewport: ((bounds: typeof viewport) => void) | undefined;
    await renderApp({
      user: await createTestUser(),
      adapters: {
        MapView({ bounds, onViewportChange }) {
          openedRegions.push(bounds);
          reportViewport = onViewportChange;
          return null;
        },
      },
    });
    await openScreen('RoutePlanner');
    await waitFor(() => expect(reportViewport).toBeDefined());
    reportViewport?.({ south: 0, west: 0, north: 9, east: 9 });
    reportViewport?.(viewport);
    await pressControl('Back');

    await openScreen('RoutePlanner');

    await waitFor(() => expect(openedRegions.at(-1)).toEqual(viewport));
  });

  test('shows the premium offer for a sixth route and keeps the draft', async () => {
    await openPlanner(await createUserWithRoutes(5));
    await tapPlannerMap([VALDORNA, PASS]);

    await saveDraftAs('The sixth');

    await screen.findByText('Save every route you plan');
    await pressControl(/^(Back|Close)$/);
    await pressControl('Save route');
    expect(await screen.findByDisplayValue('The sixth')).toBeOnTheScreen();
  });
});

describe('a saved route', () => {
  test('takes the edited path', async () => {
    const user = await createTestUser();
    const waypoints = [VALDORNA, PASS];
    await user.call(SAVE_ROUTE, {
      routeId: 'climb',
      name: 'Climb',
      waypoints,
      surface: 'road',
      sport: 'ride',
    });
    await renderApp({ user });
    await openScreen('RouteDetail', { routeId: 'climb' });

    await pressControl('Edit route');
    await pressControl('Reverse');
    await pressControl('Save route');

    await screen.findByRole('button', { name: 'Export' });
    expect(await listRoutes(user)).toMatchObject([{ name: 'Climb', waypoints: [PASS, VALDORNA] }]);
  });

  test('shows its new name in the list', async () => {
    await renderApp({ user: await createUserWithRoutes(1) });
    await pressTab('Routes');
    await pressControl(/^Zigzag 0/);

    await pressControl('Route options');
    await pressControl('Rename');
    await fillField('Route name', 'Sunday loop');
    await pressControl('Save');
    await screen.findByText('Route renamed');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Sunday loop/ })).toBeOnTheScreen();
  });

  test('leaves the list when it is deleted', async () => {
    await renderApp({ user: await createUserWithRoutes(1) });
    await pressTab('Routes');
    await pressControl(/^Zigzag 0/);

    await pressControl('Route options');
    await pressControl('Delete');
    await screen.findByText('Delete this route?');
    await pressControl('Delete');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  test('that was deleted elsewhere says so', async () => {
    await renderApp({ user: await createTestUser() });

    await openScreen('RouteDetail', { routeId: 'deleted' });

    expect(await screen.findByText('This route has been deleted')).toBeOnTheScreen();
  });

  test('exports after an offline restart without ever having been opened', async () => {
    const user = await createUserWithRoutes(1);
    const { connection } = await renderApp({ user });
    await pressTab('Routes');
    await waitFor(async () => expect(await readCacheEntry(user.uid, 'routeList:')).toHaveLength(1));
    screen.unmount();
    const { sharedFiles } = await renderApp({ connection, isConnected: false });

    await pressTab('Routes');
    await pressControl(/^Zigzag 0/);
    await exportOpenRoute('FIT course');

    expect(decodeFitCourse(sharedFiles[0].bytes).name).toBe('Zigzag 0');
  });
});

describe('when the network drops', () => {
  test('a plan can be requested again', async () => {
    await openPlanner();
    dropNextRequest(PLAN_ROUTE);
    await tapPlannerMap([VALDORNA, PASS]);

    await pressControl('Try again');

    expect(await screen.findByLabelText(CLIMB_DISTANCE)).toBeOnTheScreen();
  });

  test.each([
    ['request', dropNextRequest],
    ['response', dropNextResponse],
  ])('the last free route is saved once after a lost %s', async (_lostPart, dropNext) => {
    const user = await createUserWithRoutes(4);
    await openPlanner(user);
    await tapPlannerMap([VALDORNA, PASS]);
    dropNext(SAVE_ROUTE);
    await saveDraftAs('The fifth');
    await screen.findByText(/^We couldn’t reach Tornante/);

    await submitRouteName();

    await screen.findByRole('button', { name: 'Export' });
    expect((await listRoutes(user)).filter(({ name }) => name === 'The fifth')).toHaveLength(1);
  });

  test('a refused rename keeps the typed name', async () => {
    const { setConnected } = await renderApp({ user: await createUserWithRoutes(1) });
    await openScreen('RouteDetail', { routeId: 'route0' });
    await pressControl('Route options');
    await pressControl('Rename');
    await fillField('Route name', 'Sunday loop');
    setConnected(false);

    await pressControl('Save');

    await screen.findByText('You’re offline. Connect and try again.');
    expect(screen.getByDisplayValue('Sunday loop')).toBeOnTheScreen();
  });

  test('a deletion that has already reached the server succeeds when repeated', async () => {
    const user = await createUserWithRoutes(1);
    await renderApp({ user });
    await openScreen('RouteDetail', { routeId: 'route0' });
    await pressControl('Route options');
    await pressControl('Delete');
    await deleteDoc(doc(getAdminFirestore(), getUserDocumentPath(user.uid, 'routes', 'route0')));

    await pressControl('Delete');

    expect(await screen.findByText('Route deleted')).toBeOnTheScreen();
  });
});
