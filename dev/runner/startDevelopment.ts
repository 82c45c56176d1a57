import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runScript } from '../../scripts/runScript';
import { getDevelopmentBasePort } from '../backend/basePort';
import { getLocalAddresses, LOOPBACK_HOST, type LocalAddresses } from '../backend/localAddresses';
import { startLocalBackend } from '../backend/localBackend';
import { LOCAL_PASSWORD } from '../backend/localUser';
import { SetupError } from '../backend/prerequisites';
import { waitForStopSignal } from '../backend/stopSignal';
import { DEMO_EMAILS } from '../demo/demoLogins';
import { DEV_DIRECTORY, startExpoServer } from './expoServer';
import { startScheduleTimer } from './scheduleTimer';

function findLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new SetupError('--lan needs a network connection with an IPv4 address.');
  return lanInterface.address;
}

function printAddresses({ host, ports }: LocalAddresses, logPath: string): void {
  const appUrl = `http://${host}:${ports.app}`;
  console.log(`
Tornante is running. Ctrl-C stops it.
  Browser preview  ${appUrl}
  Phone            enter ${appUrl} in the development build${host === LOOPBACK_HOST ? ' (a real phone needs `npm run dev -- --lan`)' : ''}
  Test logins      ${Object.values(DEMO_EMAILS).join(', ')}
  Password         ${LOCAL_PASSWORD}
  Function logs    ${logPath}
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const addresses = getLocalAddresses(
    getDevelopmentBasePort(),
    values.lan ? findLanHost() : LOOPBACK_HOST,
  );
  const dataDirectory = path.join(DEV_DIRECTORY, '.data', addresses.projectId);
  // Written after the emulators have saved seeded data, so an interrupted first run seeds again.
  const seededMarkerPath = path.join(dataDirectory, 'seeded');
  const isSeeded = existsSync(seededMarkerPath);
  const stopRequested = waitForStopSignal();

  console.log('Starting the Firebase emulators and stand-ins…');
  const backend = await startLocalBackend({
    addresses,
    dataDirectory,
    isDevelopment: true,
    isEmpty: !isSeeded,
  });
  try {
    if (!isSeeded) {
      console.log('Generating demo data (first run only)…');
      const { seedDemoData } = await import('../demo/seedDemoData');
      await seedDemoData(addresses);
    }
    const stopScheduleTimer = startScheduleTimer(addresses);
    const expoServer = startExpoServer(addresses);
    printAddresses(addresses, backend.logPath);
    await Promise.race([stopRequested, once(expoServer, 'exit')]);
    console.log('Saving data and stopping…');
    stopScheduleTimer();
    expoServer.kill();
  } finally {
    await backend.stop();
  }
  await writeFile(seededMarkerPath, '');
});
