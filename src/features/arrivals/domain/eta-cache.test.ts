import {
  createEtaCache,
  type EtaCacheEntry,
  MAX_CACHED_VISIT_COUNT,
} from './eta-cache';

const FETCHED_AT = '2027-01-04T03:00:00.000Z';
const NOW_MS = Date.parse(FETCHED_AT);

const createEntry = (sequence: number): EtaCacheEntry => ({
  visitEtas: { etas: [], remark: null, fetchedAt: FETCHED_AT },
  sequence,
});

it('ignores the reply to an earlier request', () => {
  const cache = createEtaCache();
  cache.setEntry('visit', createEntry(2));
  cache.setEntry('visit', createEntry(1));
  expect(cache.getEntry('visit')?.sequence).toBe(2);
});

it('ignores the failure of an earlier request', () => {
  const cache = createEtaCache();
  cache.setEntry('visit', createEntry(2));
  cache.recordFailure('visit', 1, NOW_MS);
  expect(cache.getEntry('visit')).toEqual(createEntry(2));
});

it('removes a stale entry with no upcoming bus, unless it is retained', () => {
  const cache = createEtaCache();
  cache.setEntry('hidden', createEntry(1));
  cache.setEntry('visible', createEntry(1));
  cache.prune(new Set(['visible']), NOW_MS + 180_000);
  expect(['hidden', 'visible'].filter(cache.getEntry)).toEqual(['visible']);
});

it('removes the oldest entries above the limit', () => {
  const cache = createEtaCache();
  const keys = Array.from(
    { length: MAX_CACHED_VISIT_COUNT + 5 },
    (_, index) => `visit${index}`
  );
  keys.forEach((key) => cache.setEntry(key, createEntry(1)));
  cache.prune(new Set(), NOW_MS);
  expect(keys.filter(cache.getEntry)).toEqual(keys.slice(5));
});
