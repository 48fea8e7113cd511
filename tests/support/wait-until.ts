import { setTimeout as waitForTimeout } from 'node:timers/promises';

/** Polls on real timers. The test's own timeout ends an endless wait. */
export async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  while (!isSatisfied()) await waitForTimeout(5, undefined, { ref: false });
}
