import { Result } from 'neverthrow';

import type { HttpClient } from '@/core/http/http-client';
import { SECOND_MS } from '@/core/time/durations';
import type {
  FeedSnapshot,
  ResponseCache,
} from '@/features/catalog/data/feeds/catalog-feed';
import {
  type CatalogFeedsOptions,
  createCatalogFeeds,
} from '@/features/catalog/data/feeds/create-catalog-feeds';
import { checkCompleteness } from '@/features/catalog/data/feeds/network-assembly';
import type { FeedId } from '@/features/catalog/domain/models';

const PROGRESS_INTERVAL_MS = 5 * SECOND_MS;

export interface FetchSnapshotsOptions extends CatalogFeedsOptions {
  readonly responseCache: ResponseCache;
  readonly nowMs: number;
  readonly log: (line: string) => void;
}

/** Fetches every feed from nothing. Rejects if any of them is incomplete. */
export async function fetchSnapshots({
  responseCache,
  nowMs,
  log,
  ...feedsOptions
}: FetchSnapshotsOptions): Promise<FeedSnapshot[]> {
  let requestCount = 0;
  const httpClient: HttpClient = {
    send: (request) => {
      requestCount += 1;
      return feedsOptions.httpClient.send(request);
    },
  };
  const feeds = createCatalogFeeds({ ...feedsOptions, httpClient });
  const pendingFeedIds = new Set<FeedId>(feeds.map((feed) => feed.feedId));
  const progressInterval = setInterval(() => {
    const pending = [...pendingFeedIds].join(', ');
    log(`${requestCount} of about 9,900 requests sent; fetching ${pending}`);
  }, PROGRESS_INTERVAL_MS);

  const request = { nowMs, savedRouteIds: [], responseCache };
  const results = await Promise.all(
    feeds.map(async ({ feedId, fetchSnapshot }) => {
      const result = await fetchSnapshot(request);
      pendingFeedIds.delete(feedId);
      return result
        .mapErr(({ message }) => `Feed ${feedId} failed: ${message}`)
        .andThrough(({ network }) => checkCompleteness(network, undefined))
        .andTee(({ network: { routes, stops } }) =>
          log(`${feedId}: ${routes.length} routes, ${stops.length} stops`)
        );
    })
  ).finally(() => clearInterval(progressInterval));

  const snapshots = Result.combineWithAllErrors(results);
  if (snapshots.isErr()) throw new Error(snapshots.error.join('\n'));
  return snapshots.value;
}
