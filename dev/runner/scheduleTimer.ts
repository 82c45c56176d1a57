import type { LocalAddresses } from '../backend/localAddresses';
import { runScheduledFunction } from '../backend/scheduledFunctions';

const INTERVAL_MS = 60_000;

/** The emulator's description of its functions, as far as the timer needs it. */
interface EmulatedBackends {
  backends: { functionTriggers: { name: string; schedule?: object }[] }[];
}

async function runScheduledFunctions(addresses: LocalAddresses): Promise<void> {
  const response = await fetch(new URL('/backends', addresses.functionsUrl));
  const { backends } = (await response.json()) as EmulatedBackends;
  for (const { name, schedule } of backends.flatMap((backend) => backend.functionTriggers)) {
    if (schedule) await runScheduledFunction(addresses, name);
  }
}

/** Runs every scheduled function each minute. Returns the function that stops the timer. */
export function startScheduleTimer(addresses: LocalAddresses): () => void {
  const timer = setInterval(() => {
    runScheduledFunctions(addresses).catch((error: Error) => console.error(error.message));
  }, INTERVAL_MS);
  return () => clearInterval(timer);
}
