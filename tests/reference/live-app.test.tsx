import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { act, screen, within } from 'expo-router/testing-library';

import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import { createEtaFeeds } from '@/features/arrivals/data/create-eta-feeds';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { createEtaFixtures } from '../../dev/eta-fixtures.fake';
import { createEtaRoutes } from '../../scripts/reference-server/eta/create-eta-routes';
import { startLoopbackServer } from '../../scripts/reference-server/loopback-server';
import { loadBundledCatalog } from '../../scripts/support/load-catalog';
import { loadBuiltCatalog } from '../support/built-catalog';
import { getChipTexts } from '../support/countdown-chips';
import { NOW_MS, renderApp } from '../support/render-app';

const fixtures = createEtaFixtures();
let server;

beforeAll(async () => {
  fixtures.fixEtas({ etas: [NOW_MS + 590_000] });
  server = await startLoopbackServer({
    routes: createEtaRoutes({ catalog: loadBuiltCatalog(), fixtures }),
    getNowMs: () => Date.now(),
  });
});

afterAll(() => server.close());

function renderWithRealFeeds(initialUrl) {
  server.requests.length = 0;
  return renderApp({
    initialUrl,
    dependencies: {
      ...createFakeDependencies(loadBundledCatalog().bundledCatalog),
      etaFeeds: createEtaFeeds({
        httpClient: createAxiosHttpClient(),
        endpoints: server.endpoints,
      }),
    },
  });
}

/** Advances fake time, and gives the sockets real time in which to answer. */
function advanceWithNetwork(durationMs) {
  return act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitForTimeout(50);
  });
}

async function waitForChips(getContainer = () => screen) {
  while (getChipTexts(getContainer()).length === 0) {
    await advanceWithNetwork(50);
  }
}

it.each([
  ['KMB', 'kmb-1A-out-1'],
  ['LWB', 'kmb-A41-out-1'],
  ['Citybus', 'ctb-1-out'],
  ['MTR Bus', 'mtrbus-K52-out'],
  ['Minibus', 'gmb-2002355-1'],
])('reaches a countdown for %s', async (operatorName, routeId) => {
  await renderWithRealFeeds(`/route/${routeId}?stopIndex=1`);
  const getRow = () => within(screen.getByRole('button', { expanded: true }));

  await waitForChips(getRow);

  expect(screen.getByText(operatorName)).toBeOnTheScreen();
  expect(getChipTexts(getRow())).toEqual([expect.stringMatching(/^9m \d\ds$/)]);
});

it('sends at most 20 requests a minute from Nearby in Mong Kok', async () => {
  await renderWithRealFeeds('/nearby');
  await waitForChips();

  for (let second = 0; second < 55; second += 1) {
    await advanceWithNetwork(1_000);
  }

  expect(server.requests.length).toBeGreaterThan(1);
  expect(server.requests.length).toBeLessThanOrEqual(20);
});
