import { HOUR_MS } from '@/core/time/durations';
import type { FeedEndpoints } from '@/features/catalog/data/feed-endpoints';

/** The first path segment of every URL on the loopback server. */
export type ServiceName = keyof FeedEndpoints | 'transportDepartment';

export interface RouteRequest {
  /** The capture groups of the route's `pattern`. */
  readonly parameters: readonly string[];
  readonly query: URLSearchParams;
  /** Empty for a GET. */
  readonly body: string;
  /** The server's clock, which also sets the `Date` header. */
  readonly nowMs: number;
}

export interface RouteReply {
  /** Defaults to 200. */
  readonly status?: number;
  readonly headers?: Readonly<Record<string, string>>;
  readonly body: string | Uint8Array;
}

export interface ServerRoute {
  readonly service: ServiceName;
  /** Defaults to `GET`. */
  readonly method?: 'GET' | 'POST';
  /** Matched against the decoded path after the service's base URL. */
  readonly pattern: RegExp;
  readonly createReply: (request: RouteRequest) => RouteReply;
}

export function createJsonReply(value: unknown): RouteReply {
  return {
    headers: { 'content-type': 'application/json; charset=utf-8' },
    body: JSON.stringify(value),
  };
}

/** Formats `timeMs` as the feeds do: `2027-01-02T08:05:00+08:00`. */
export function formatFeedTime(timeMs: number): string {
  return `${new Date(timeMs + 8 * HOUR_MS).toISOString().slice(0, 19)}+08:00`;
}

/** Wraps `data` in the envelope of the KMB, Citybus and minibus feeds. */
export function createEnvelopeReply(
  type: string,
  data: unknown,
  nowMs: number
): RouteReply {
  return createJsonReply({
    type,
    version: '1.0',
    generated_timestamp: formatFeedTime(nowMs),
    data,
  });
}
