import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Calls `poll` at least once, and again until `isComplete` returns true or `timeoutMs` has passed. */
export async function pollUntil(
  poll: () => Promise<void>,
  isComplete: () => boolean,
  timeoutMs: number,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  await poll();
  while (!isComplete() && Date.now() < deadline) {
    await setTimeout(POLL_INTERVAL_MS);
    await poll();
  }
}
