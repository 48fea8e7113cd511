import fc from 'fast-check';

import {
  createFeedHost,
  type FeedHost,
} from '../../../../../tests/support/feed-host';
import { FEED_ROUTES } from '../../../../../tests/support/feed-network';
import {
  jsonMutationArbitrary,
  mutateJson,
} from '../../../../../tests/support/json-mutation';
import type { FeedId } from '../../domain/models';
import { decodeCacheEntry, encodeCacheEntry } from '../cache/cache-entry';
import { packFeed } from '../packed-feed';

const FUZZ_OPTIONS = { seed: 1, numRuns: 60 };
const ROUTES = FEED_ROUTES.filter(({ number }) => Number(number) <= 3).map(
  (route) => ({
    ...route,
    headways: [
      { serviceId: 'daily', start: '06:00', end: '23:00', headwaySeconds: 300 },
    ],
  })
);

/** A feed must fail with an error value, or return data that can be stored. */
async function expectErrorOrValidData(host: FeedHost, url: string) {
  const feedId = url.split('/')[0] as FeedId;
  const result = await host.requestSnapshot(feedId);
  if (result.isErr()) {
    expect(result.error.kind).toBe('malformed');
    return;
  }
  const { network, revisions } = result.value;
  const text = encodeCacheEntry({ feed: packFeed(network), revisions });
  expect(decodeCacheEntry(feedId, text)).toBeDefined();
  for (const stop of network.stops) {
    expect(stop.lat).toBeCloseTo(22.35, 0);
    expect(stop.lng).toBeCloseTo(114.15, 0);
  }
}

it.each([
  'kmb/route/',
  'kmb/stop',
  'kmb/route-stop',
  'ctb/route/CTB',
  'ctb/route-stop/CTB/1/outbound',
  'ctb/stop/11',
  'gmb/route',
  'gmb/route/KLN/1',
  'gmb/route-stop/1/1',
  'gmb/stop/11',
  'gmb/last-update/route',
  'gmb/last-update/route-stop',
  'gmb/last-update/stop',
])('handles any wrong value in the reply of %s', async (url) => {
  await fc.assert(
    fc.asyncProperty(jsonMutationArbitrary, (mutation) => {
      const host = createFeedHost(ROUTES);
      host.editors.set(url, (text) => mutateJson(text, mutation));
      return expectErrorOrValidData(host, url);
    }),
    FUZZ_OPTIONS
  );
});

it.each(['mtrbus/mtr_bus_routes.csv', 'mtrbus/mtr_bus_stops.csv'])(
  'handles any text inserted into %s',
  async (url) => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.string(), (position, insertion) => {
        const host = createFeedHost(ROUTES);
        host.editors.set(url, (text) => {
          const index = position % text.length;
          return text.slice(0, index) + insertion + text.slice(index);
        });
        return expectErrorOrValidData(host, url);
      }),
      FUZZ_OPTIONS
    );
  }
);
