import { ok } from 'neverthrow';

import { fetchBatch, fetchRecord } from './feed-requests';
import { waitForTimeout } from './wait-for-timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSource(requestIntervalMs?: number) {
  const send = jest.fn(async () =>
    ok({ text: 'reply', etag: null, serverTimeMs: null })
  );
  const source = {
    httpClient: { send },
    baseUrl: '',
    requestIntervalMs,
    responseCache: new Map<string, string>(),
  };
  const fetchRevision = (revision: string) =>
    fetchRecord(source, { path: '/stop/1', revision, parse: ok });
  return { send, fetchRevision };
}

it('reuses a cached reply of the same revision', async () => {
  const { send, fetchRevision } = createSource();
  await fetchRevision('1');
  await fetchRevision('1');
  expect(send).toHaveBeenCalledTimes(1);
});

it('does not reuse a cached reply of another revision', async () => {
  const { send, fetchRevision } = createSource();
  await fetchRevision('1');
  await fetchRevision('2');
  expect(send).toHaveBeenCalledTimes(2);
});

it('waits for the request interval before it sends', async () => {
  const { send, fetchRevision } = createSource(300);
  void fetchRevision('1');
  await jest.advanceTimersByTimeAsync(299);
  expect(send).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(send).toHaveBeenCalledTimes(1);
});

it('runs no more requests at once than the concurrency', async () => {
  const fetchValue = jest.fn(async () => ok(await waitForTimeout(100)));
  void fetchBatch([1, 2, 3], fetchValue, {
    concurrency: 2,
    canSkipKeys: false,
  });
  await jest.advanceTimersByTimeAsync(99);
  expect(fetchValue).toHaveBeenCalledTimes(2);
});
