import { isPremium } from '@tornante/core/users/user';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reportIfUnexpected } from '../stores/crashReporting';
import { useIsOffline } from '../stores/networkStore';
import { syncEntitlement } from '../stores/premiumStore';
import { useUser } from '../stores/sessionStore';

/** While the user is not premium, checks the device's store at each start, return and reconnection. */
export function useEntitlementSync(): void {
  const hasPremium = isPremium(useUser(), new Date());
  const isOffline = useIsOffline();
  useEffect(() => {
    if (hasPremium || isOffline) return;
    // The user asked for nothing, so a refusal is not shown. "Restore purchases" names its cause.
    const startSync = (): void => void syncEntitlement().catch(reportIfUnexpected);
    startSync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startSync();
    });
    return () => subscription.remove();
  }, [hasPremium, isOffline]);
}
