import type { Activity, SourceProvider } from '@tornante/core/history/activity';
import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import { SYNC_SOURCE } from '@tornante/core/sources/sourceCallables';
import type { SourceLink } from '@tornante/core/sources/sourceLink';

import type { LocalUser } from '../../dev/backend/localUser';
import {
  createSourceAccount,
  linkSourceAccount,
  type SourceAccount,
} from '../../dev/standIns/sources/controlClient';
import type { AccountFaults, StandInActivity } from '../../dev/standIns/sources/standInAccount';
import { listAsAdmin, readAsAdmin, testAddresses } from './testBackend';
import { waitUntil } from './waitUntil';

export function createTestSourceAccount(
  provider: SourceProvider,
  activities: StandInActivity[],
): Promise<SourceAccount> {
  return createSourceAccount(testAddresses, provider, activities);
}

/** Links `user` to a new account at the stand-in through the callables. Its sync then starts. */
export async function linkTestSource(
  user: LocalUser,
  provider: SourceProvider,
  activities: StandInActivity[],
  faults: AccountFaults = {},
): Promise<SourceAccount> {
  const account = await createTestSourceAccount(provider, activities);
  await account.setFaults(faults);
  await linkSourceAccount(user, account);
  return account;
}

export function readSourceLink(
  { uid }: LocalUser,
  provider: SourceProvider,
): Promise<SourceLink | undefined> {
  return readAsAdmin<SourceLink>(getUserDocumentPath(uid, 'sourceLinks', provider));
}

export function waitForSourceLink(
  user: LocalUser,
  provider: SourceProvider,
  expectedFields: Partial<SourceLink>,
): Promise<SourceLink> {
  return waitUntil(async () => {
    const link = await readSourceLink(user, provider);
    expect(link).toMatchObject(expectedFields);
    return link as SourceLink;
  });
}

/** Links a new account and waits until its first sync is complete. */
export async function linkAndSyncTestSource(
  user: LocalUser,
  provider: SourceProvider,
  activities: StandInActivity[],
): Promise<SourceAccount> {
  const account = await linkTestSource(user, provider, activities);
  await waitForSourceLink(user, provider, { status: 'linked' });
  return account;
}

/** Requests a sync and waits until it has completed, paused or failed. */
export async function runTestSync(user: LocalUser, provider: SourceProvider): Promise<SourceLink> {
  await user.call(SYNC_SOURCE, { provider });
  return waitUntil(async () => {
    const link = (await readSourceLink(user, provider)) as SourceLink;
    expect(link).not.toMatchObject({ status: 'syncing', pauseReason: null });
    return link;
  });
}

export function listActivities({ uid }: LocalUser): Promise<Activity[]> {
  return listAsAdmin<Activity>(getUserCollectionPath(uid, 'activities'));
}
