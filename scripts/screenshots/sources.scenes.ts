import type { SourceProvider } from '@tornante/core/history/activity';
import { getUserDocumentPath } from '@tornante/core/paths';
import { LIST_SOURCES } from '@tornante/core/sources/sourceCallables';
import type { SourceLink } from '@tornante/core/sources/sourceLink';
import { addMinutes, subMinutes } from 'date-fns';
import type { Locator } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import { SOURCE_DISPLAY_NAMES } from '../../dev/standIns/sources/controlClient';
import { firestore } from '../../functions/src/common/firebaseApp';
import {
  clickControl,
  openScreen,
  openTab,
  waitForText,
  type Scene,
  type SceneContext,
} from './scene';
import { scrollToText, signInAsNewUser, stubNextResponse } from './sceneSetup';

type LinkStates = Partial<Record<SourceProvider, Partial<SourceLink>>>;

const COUNTS = { importedCount: 1240, skippedCount: 37, failedCount: 2 };
const RUNNING: Partial<SourceLink> = { status: 'syncing', lastSyncAt: null, counts: COUNTS };
const PAUSED: Partial<SourceLink> = { ...RUNNING, pauseReason: 'rateLimited' };

async function signInWithLinks(context: SceneContext, links: LinkStates): Promise<void> {
  const uid = (await signInAsNewUser(context)).authSubject;
  for (const [provider, fields] of Object.entries(links) as [SourceProvider, object][]) {
    const link: SourceLink = {
      id: provider,
      userId: uid,
      provider,
      displayName: SOURCE_DISPLAY_NAMES[provider],
      externalAthleteId: '1',
      status: 'linked',
      lastSyncAt: subMinutes(new Date(), 20).toISOString(),
      nextSyncAt: addMinutes(new Date(), 40).toISOString(),
      pauseReason: null,
      counts: { importedCount: 0, skippedCount: 0, failedCount: 0 },
      ...fields,
    };
    await firestore.doc(getUserDocumentPath(uid, 'sourceLinks', provider)).set(link);
  }
}

/** Home's empty state, which stays in the page, has the same button. */
function locateSheetButton({ page }: SceneContext): Locator {
  return page.locator('[aria-modal]').getByText('Link Ridelog');
}

async function openLinkSheet(context: SceneContext): Promise<void> {
  await signInAsNewUser(context);
  await openTab(context.page, 'Activities');
  await clickControl(context.page, 'Sync');
  await locateSheetButton(context).waitFor();
}

async function openConsentPage(context: SceneContext): Promise<void> {
  await openLinkSheet(context);
  await locateSheetButton(context).click();
  await context.page.frameLocator('iframe').getByText('Allow').waitFor();
}

async function openSettings(context: SceneContext, links: LinkStates): Promise<void> {
  await signInWithLinks(context, links);
  await openScreen(context.page, 'Settings');
  await scrollToText(context.page, /^Unlink$/);
}

function defineScene(name: string, prepare: Scene['prepare']): Scene {
  return { name: `sources-${name}`, email: null, prepare };
}

export const scenes: Scene[] = [
  defineScene('link-sheet', openLinkSheet),
  defineScene('sync-result', async (context) => {
    await openConsentPage(context);
    await context.page.frameLocator('iframe').getByText('Allow').click();
    await waitForText(context.page, 'Sync complete');
    await context.page
      .getByRole('button', { name: /Score \d+/ })
      .filter({ visible: true })
      .first()
      .waitFor();
  }),
  defineScene('home-syncing', async (context) => {
    await signInWithLinks(context, { activitySourceA: RUNNING });
    await waitForText(context.page, /^Bringing in your history/);
  }),
  defineScene('activities-interrupted', async (context) => {
    await signInWithLinks(context, {
      activitySourceA: PAUSED,
      activitySourceB: { status: 'revoked' },
    });
    await openTab(context.page, 'Activities');
    await waitForText(context.page, /^Paused/);
  }),
  defineScene('settings-linked', (context) =>
    openSettings(context, { activitySourceA: { counts: COUNTS } }),
  ),
  defineScene('settings-interrupted', (context) =>
    openSettings(context, {
      activitySourceA: { status: 'error' },
      activitySourceB: { status: 'revoked' },
    }),
  ),
  defineScene('settings-syncing', (context) =>
    openSettings(context, {
      activitySourceA: RUNNING,
      activitySourceB: { status: 'syncing', pauseReason: 'unavailable' },
    }),
  ),
  defineScene('home-unavailable', async (context) => {
    await stubNextResponse(context.page, LIST_SOURCES, []);
    await signInAsNewUser(context);
    await waitForText(context.page, /isn’t available yet/);
  }),
  {
    name: 'sources-settings-unavailable',
    email: DEMO_EMAILS.rider,
    async prepare({ page }: SceneContext): Promise<void> {
      await stubNextResponse(page, LIST_SOURCES, []);
      await openScreen(page, 'Settings');
      await scrollToText(page, /isn’t available yet/);
    },
  },
  defineScene('unlink', async (context) => {
    await openSettings(context, { activitySourceA: {} });
    await clickControl(context.page, 'Unlink Ridelog');
    await waitForText(context.page, 'Unlink Ridelog?');
  }),
];
