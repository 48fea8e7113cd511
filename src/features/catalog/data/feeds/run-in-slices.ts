import type { Steps } from '../../domain/steps';
import { waitForTimeout } from './wait-for-timeout';

/** Half a frame. */
const MAX_BUSY_MS = 8;

/** Runs `steps`, and yields to the event loop so that screens keep responding. */
export async function runInSlices<Value>(steps: Steps<Value>): Promise<Value> {
  let startMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - startMs >= MAX_BUSY_MS) {
      await waitForTimeout(0);
      startMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
