import { existsSync } from 'node:fs';

import { expect, test as baseTest } from '@playwright/test';

import { findLayoutFaults } from './find-layout-faults';

/** A Wednesday morning in Hong Kong. */
const START_TIME = new Date('2027-01-13T08:02:00+08:00');

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

export const HAS_FULL_NETWORK = existsSync('assets/generated/catalog.json');

/** The smallest phone with the largest text. */
export const WORST_CASE = { width: 320, height: 568, fontScale: 2 };

/** Fails on a console error, and on a request that leaves the loopback address. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const faults = [];
    page.on('console', (message) => {
      if (message.type() === 'error') faults.push(message.text());
    });
    page.on('pageerror', (error) => faults.push(error.message));
    await page.route(
      (url) =>
        url.protocol.startsWith('http') &&
        !LOOPBACK_HOSTS.includes(url.hostname),
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      }
    );
    // Without Fast Refresh, an edit during the run cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

/**
 * Opens `path` past onboarding. Options other than the size and `colorScheme`
 * are scenario parameters; an undefined one is omitted.
 */
export async function openApp(page, path, options = {}) {
  const { width = 390, height = 844, colorScheme, ...scenario } = options;
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.clock.setSystemTime(START_TIME);
  const query = new URLSearchParams(
    Object.entries({ onboarding: 'skip', locale: 'en', ...scenario }).filter(
      ([, value]) => value !== undefined
    )
  );
  await page.goto(`${path}?${query}`);
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

/** Fails on overflow, clipped text, or a control that is under 48 pt. */
export async function expectIntactLayout(page) {
  await expect
    .poll(() => page.evaluate(findLayoutFaults), { timeout: 5_000 })
    .toEqual([]);
}

export { expect };
