import type { Result } from 'neverthrow';

import type { HttpClient, HttpError } from '@/core/http/http-client';

import type { RefreshOptions } from '../../domain/catalog-repository';
import type { FeedId, FeedNetwork } from '../../domain/models';

/** A time per record, from which a feed decides what to fetch again. */
export type Revisions = Readonly<Record<string, number>>;

export interface FeedSnapshot {
  readonly network: FeedNetwork;
  readonly revisions: Revisions;
}

/**
 * Holds the valid replies of an unfinished crawl, so that the next attempt
 * resumes. A key includes the record's revision, so no entry can be stale.
 */
export interface ResponseCache {
  readonly get: (key: string) => string | undefined;
  readonly set: (key: string, text: string) => void;
}

export interface FeedConnection extends Pick<
  RefreshOptions,
  'waitBeforeRequest'
> {
  readonly httpClient: HttpClient;
  readonly baseUrl: string;
  /** The pause before each request for a single record. */
  readonly requestIntervalMs?: number;
}

export interface SnapshotRequest extends RefreshOptions {
  /** The data to update. Without it, the whole feed is fetched. */
  readonly previous?: FeedSnapshot;
  readonly responseCache: ResponseCache;
}

export type SnapshotResult = Result<FeedSnapshot, HttpError>;

/** One operator's catalog endpoints. No method rejects. */
export interface CatalogFeed {
  readonly feedId: FeedId;
  /** Whether a few requests fetch the whole feed, so that a phone can. */
  readonly isBulk: boolean;
  readonly fetchSnapshot: (request: SnapshotRequest) => Promise<SnapshotResult>;
  /** Present on a feed whose daily update leaves some routes unchecked. */
  readonly routeUpdater?: {
    readonly isStale: (
      revisions: Revisions,
      routeNumber: string,
      nowMs: number
    ) => boolean;
    readonly fetchRoute: (
      previous: FeedSnapshot | undefined,
      routeNumber: string,
      nowMs: number
    ) => Promise<SnapshotResult>;
  };
}
