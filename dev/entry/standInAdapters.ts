import type { Adapters } from '../../src/adapters/adapters';
import { consoleCrashReporter } from '../adapters/consoleCrashReporter';
import { createFakeBilling } from '../adapters/fakeBilling';
import { fakeLegalPages } from '../adapters/fakeLegalPages';
import { createFakeSocialSignIn } from '../adapters/fakeSocialSignIn';
import { regionLocation } from '../adapters/regionLocation';
import { getLocalAddresses, type LocalAddresses } from '../backend/localAddresses';

/** The backend runs beside the server of the bundle, on the ports that follow its port. */
export function getAddressesFromHost(hostAndPort: string): LocalAddresses {
  const [host, port] = hostAndPort.split(':');
  return getLocalAddresses(Number(port), host);
}

/** The stand-ins that the phone and the browser preview share. */
export function createStandInAdapters(
  addresses: LocalAddresses,
): Pick<Adapters, 'billing' | 'crashReporter' | 'legalPages' | 'location' | 'socialSignIn'> {
  return {
    billing: createFakeBilling(addresses),
    crashReporter: consoleCrashReporter,
    legalPages: fakeLegalPages,
    location: regionLocation,
    socialSignIn: createFakeSocialSignIn(),
  };
}
