import type { SourceProvider } from '@tornante/core/history/activity';
import { getUserDocumentPath } from '@tornante/core/paths';
import type { SourceLink } from '@tornante/core/sources/sourceLink';

import type { LocalUser } from '../../dev/backend/localUser';
import {
  createSourceAccount,
  linkSourceAccount,
  type SourceAccount,
} from '../../dev/standIns/sources/controlClient';
import type { AccountFaults, StandInActivity } from '../../dev/standIns/sources/standInAccount';
import { readAsAdmin, testAddresses } from './testBackend';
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
