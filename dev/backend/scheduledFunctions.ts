import type { LocalAddresses } from './localAddresses';

/** Runs an `onSchedule` function once. The emulator never fires them itself. */
export async function runScheduledFunction(
  { functionsUrl }: LocalAddresses,
  functionName: string,
): Promise<void> {
  const response = await fetch(`${functionsUrl}/${functionName}-0`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`Scheduled function ${functionName} answered with status ${response.status}`);
  }
}
