import { createFakeStorage } from '../../../../../dev/storage.fake';
import { createTestNetworks } from '../../../../../tests/support/create-test-catalog';
import { packFeed } from '../packed-feed';
import { createFeedCache, MAX_BYTE_COUNT_BY_FEED } from './feed-cache';

function createEntry(name: string) {
  const [network] = createTestNetworks({
    stops: [
      { id: 'mtrbus-A', name: { en: '', 'zh-Hant': name, 'zh-Hans': name } },
    ],
    routes: [
      { id: 'mtrbus-K1-out', stopIds: ['mtrbus-X', 'mtrbus-A', 'mtrbus-Y'] },
    ],
  });
  return { feed: packFeed(network), revisions: {} };
}

it('leaves 400 kB of the 6 MB on Android while the largest value has two copies', () => {
  const limits = Object.values(MAX_BYTE_COUNT_BY_FEED);
  const peakByteCount = limits.reduce((a, b) => a + b) + Math.max(...limits);
  expect(Math.max(...limits)).toBeLessThan(2_000_000);
  expect(peakByteCount).toBeLessThan(6_000_000 - 400_000);
});

it('counts UTF-8 bytes, and keeps the stored entry when the limit is exceeded', async () => {
  const cache = createFeedCache(createFakeStorage());
  await cache.write(createEntry('旺角'));
  const result = await cache.write(
    createEntry('旺'.repeat(MAX_BYTE_COUNT_BY_FEED.mtrbus / 3))
  );
  expect(result._unsafeUnwrapErr().message).toMatch(/exceeds maxByteCount/);
  expect(await cache.read('mtrbus')).toEqual(createEntry('旺角'));
});

it('reads nothing when the storage rejects', async () => {
  const cache = createFeedCache({
    ...createFakeStorage(),
    getItem: () => Promise.reject(new Error('Row too big')),
  });
  expect(await cache.read('kmb')).toBeUndefined();
});
