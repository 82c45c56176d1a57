import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Repeats `assertion` until it stops throwing, and returns its result. */
export async function waitUntil<Result>(
  assertion: () => Promise<Result> | Result,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<Result> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
