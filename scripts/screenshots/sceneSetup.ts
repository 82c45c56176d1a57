import { randomUUID } from 'node:crypto';

import type { CallableContract } from '@tornante/core/api/callableContract';
import type { NewUser, User } from '@tornante/core/users/user';
import type { Page } from 'playwright-core';
import type { z } from 'zod';

import {
  closeLocalConnection,
  createLocalUser,
  LOCAL_PASSWORD,
  openLocalConnection,
} from '../../dev/backend/localUser';
import type { SceneContext } from './scene';

export function signIn(page: Page, email: string): Promise<void> {
  return page.evaluate((login) => window.previewControls.signIn(login.email, login.password), {
    email,
    password: LOCAL_PASSWORD,
  });
}

/** For a scene that changes its account, and so must leave the demo accounts alone. */
export async function signInAsNewUser(
  { page, addresses }: SceneContext,
  overrides?: Partial<NewUser>,
): Promise<User> {
  const connection = openLocalConnection(addresses);
  const { email, profile } = await createLocalUser(connection, `${randomUUID()}@example.com`, {
    displayName: 'Maximiliane Featherstonehaugh',
    ...overrides,
  });
  await closeLocalConnection(connection);
  await signIn(page, email);
  await page.waitForFunction(() => window.previewControls.isNavigationReady());
  return profile;
}

/** Answers the next call of `callable` with `result`, without reaching the server. */
export async function stubNextResponse<Response>(
  page: Page,
  callable: CallableContract<z.ZodType, Response>,
  result: Response,
): Promise<void> {
  await page.route(`**/${callable.name}`, (route) => route.fulfill({ json: { result } }), {
    times: 1,
  });
}

export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
