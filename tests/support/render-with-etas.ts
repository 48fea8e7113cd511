import { advanceTime, NOW_MS, renderApp } from './render-app';

/** Time for the first request of a visible row. */
const FIRST_POLL_MS = 1_000;

/**
 * Renders the app with the same buses at every stop. The clock then reads
 * `NOW_MS`, from which `arrivalSeconds` count.
 */
export async function renderWithEtas(arrivalSeconds, options = {}) {
  const app = await renderApp({
    nowMs: NOW_MS - FIRST_POLL_MS,
    ...options,
    prepare: async (context) => {
      context.dependencies.etaFeeds.fixEtas({
        etas: arrivalSeconds.map((seconds) => NOW_MS + seconds * 1_000),
      });
      await options.prepare?.(context);
    },
  });
  await advanceTime(FIRST_POLL_MS);
  return app;
}
