import { existsSync } from 'node:fs';
import path from 'node:path';

import { checkActivityData } from './realData/checkActivityData';
import { checkRoutingData } from './realData/checkRoutingData';
import { checkSegmentAgreement } from './realData/checkSegmentAgreement';
import { runScript } from './runScript';

const CHECKS = [
  { subdirectory: 'activities', checkData: checkActivityData },
  { subdirectory: 'activities', checkData: checkSegmentAgreement },
  { subdirectory: 'routing', checkData: checkRoutingData },
];

runScript(async () => {
  const [directoryArgument] = process.argv.slice(2);
  if (directoryArgument === undefined) {
    console.error('Usage: npm run test:real-data -- DIRECTORY');
    return 1;
  }
  const failures: string[] = [];
  let checkCount = 0;
  for (const { subdirectory, checkData } of CHECKS) {
    const directory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument, subdirectory);
    if (existsSync(path.join(directory, 'expected.json'))) {
      checkCount++;
      failures.push(...(await checkData(directory)));
    } else {
      console.log(`Skipped ${checkData.name}: ${directory} has no expected.json`);
    }
  }
  if (checkCount === 0) failures.push(`${directoryArgument} holds no data to check`);
  for (const failure of failures) console.error(failure);
  return failures.length === 0 ? 0 : 1;
});
