import fc from 'fast-check';

import {
  createTestBand,
  createTestBundledCatalog,
  createTestNetworks,
  TEST_ORIGIN,
} from '../../../../../tests/support/create-test-catalog';
import {
  jsonMutationArbitrary,
  mutateJson,
} from '../../../../../tests/support/json-mutation';
import { createCatalog } from '../create-catalog';
import { type PackedFeed, packFeed, unpackFeed } from '../packed-feed';
import { decodeCacheEntry, encodeCacheEntry } from './cache-entry';

const NETWORK = {
  stops: [{ id: 'gmb-A' }, { id: 'gmb-B', northMeters: 300 }],
  routes: [
    { id: 'gmb-1-1', stopIds: ['gmb-A', 'gmb-X', 'gmb-B'] },
    { id: 'gmb-1-2', stopIds: ['gmb-B', 'gmb-A'] },
  ],
};

const ENTRY = {
  feed: packFeed({
    ...createTestNetworks(NETWORK)[0],
    timetablesByRouteId: { 'gmb-1-1': [createTestBand()] },
  }),
  revisions: { 1: 1_700_000_000 },
};

const TEXT = encodeCacheEntry(ENTRY);

function runEveryQuery(feed: PackedFeed): void {
  const catalog = createCatalog({
    ...createTestBundledCatalog(NETWORK),
    feeds: [feed],
  });
  unpackFeed(feed);
  catalog.searchRoutes('1');
  catalog.searchStops('gmb', 5);
  catalog.getTimetable('gmb-1-1');
  catalog.getOppositeRouteGroup('gmb-1-1');
  for (const { stop } of catalog.findStops(TEST_ORIGIN, 400)) {
    catalog.getStopGroup(stop.id);
    catalog
      .getVisits(stop.id)
      .forEach((visit) => catalog.getEquivalentVisits(visit));
  }
}

it('decodes what it encoded', () => {
  expect(decodeCacheEntry('gmb', TEXT)).toEqual(ENTRY);
});

it('stores the key and the fetch time as metadata', () => {
  expect(JSON.parse(TEXT).meta).toEqual({
    key: 'catalog.gmb',
    fetchedAt: ENTRY.feed.fetchedAt,
    etag: null,
  });
});

it('rejects the entry of another feed', () => {
  expect(decodeCacheEntry('kmb', TEXT)).toBeUndefined();
});

it('rejects a feed of another format version', () => {
  const text = encodeCacheEntry({
    ...ENTRY,
    feed: { ...ENTRY.feed, version: 0 },
  });
  expect(decodeCacheEntry('gmb', text)).toBeUndefined();
});

it('rejects an entry that is cut at any length', () => {
  for (let length = 0; length < TEXT.length; length++) {
    expect(decodeCacheEntry('gmb', TEXT.slice(0, length))).toBeUndefined();
  }
});

it('accepts no changed entry that makes a query throw', () => {
  fc.assert(
    fc.property(jsonMutationArbitrary, (mutation) => {
      const entry = decodeCacheEntry('gmb', mutateJson(TEXT, mutation));
      expect(() => entry && runEveryQuery(entry.feed)).not.toThrow();
    }),
    { seed: 1, numRuns: 2_000 }
  );
});
