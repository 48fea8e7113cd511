import { DAY_MS } from '@/core/time/durations';
import { FEED_IDS } from '@/features/catalog/domain/models';

import { createTestCatalog } from '../../tests/support/create-test-catalog';
import { findCatalogProblems } from './find-catalog-problems';

const FETCHED_AT = '2027-01-04T00:00:00.000Z';

function findProblems(feedIds, ageDays, routes = []) {
  const catalog = createTestCatalog({
    stops: feedIds.map((feedId) => ({ id: `${feedId}-A` })),
    routes,
    fetchedAt: FETCHED_AT,
  });
  return findCatalogProblems(
    catalog,
    Date.parse(FETCHED_AT) + ageDays * DAY_MS
  );
}

it('accepts a whole catalog that is 14 days old', () => {
  expect(findProblems(FEED_IDS, 14)).toEqual([]);
});

it('rejects a catalog that is 15 days old', () => {
  expect(findProblems(FEED_IDS, 15)).toContain(
    'feedId kmb is 15 days old; the limit is 14'
  );
});

it('rejects a catalog that lacks a feed', () => {
  expect(findProblems(['kmb', 'ctb', 'mtrbus'], 0)).toEqual([
    'The catalog lacks feedId gmb',
  ]);
});

it('rejects a feed whose routes have no timetable or shape', () => {
  const routes = [{ id: 'gmb-1-1', stopIds: ['gmb-A', 'gmb-B'] }];
  expect(findProblems(FEED_IDS, 0, routes)).toEqual([
    'feedId gmb has a timetable for only 0 of 1 routes',
    'feedId gmb has a shape for only 0 of 1 routes',
  ]);
});
