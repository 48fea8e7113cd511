import { DAY_MS } from '@/core/time/durations';
import { FEED_IDS } from '@/features/catalog/domain/models';

import { createTestBundledCatalog } from '../../tests/support/create-test-catalog';
import { findCatalogProblems } from './find-catalog-problems';

const FETCHED_AT = '2027-01-04T00:00:00.000Z';

function findProblems(feedIds, ageDays) {
  const catalog = createTestBundledCatalog({
    stops: feedIds.map((feedId) => ({ id: `${feedId}-A` })),
    routes: [],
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
