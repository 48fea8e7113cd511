import { err, ok, type Result } from 'neverthrow';
import pLimit from 'p-limit';
import type { Schema } from 'yup';

import type { HttpError } from '@/core/http/http-client';
import { parseJson } from '@/core/http/parse-response';
import { SECOND_MS } from '@/core/time/durations';

import type { FeedConnection, ResponseCache } from './catalog-feed';
import { listEnvelopeSchema } from './feed-schemas';
import { mapRows } from './map-rows';
import { waitForTimeout } from './wait-for-timeout';

/** A list is up to 3 MB, and no screen waits for it. */
const LIST_TIMEOUT_MS = 60 * SECOND_MS;

/** Keeps one broken record from blocking every update of its feed. */
const MAX_SKIPPED_COUNT = 3;

export type FetchResult<T> = Promise<Result<T, HttpError>>;

export async function fetchListText(
  { httpClient, baseUrl, waitBeforeRequest }: FeedConnection,
  path: string
): FetchResult<string> {
  await waitBeforeRequest?.();
  const response = await httpClient.send({
    url: `${baseUrl}${path}`,
    timeoutMs: LIST_TIMEOUT_MS,
  });
  return response.map(({ text }) => text);
}

interface ListRequest<Row, Value> {
  readonly path: string;
  readonly schema: Schema<Row>;
  readonly mapRow: (row: Row) => Value;
}

/** Fetches a list of a whole network, for which no rows is a failure. */
export async function fetchList<Row, Value>(
  connection: FeedConnection,
  { path, schema, mapRow }: ListRequest<Row, Value>
): FetchResult<Value[]> {
  const envelope = (await fetchListText(connection, path)).andThen((text) =>
    parseJson(text, listEnvelopeSchema)
  );
  if (envelope.isErr()) return err(envelope.error);
  if (envelope.value.data.length === 0) {
    return err({ kind: 'malformed', message: `${path} has no rows` });
  }
  return mapRows(envelope.value.data, schema, mapRow);
}

interface RecordRequest<Value> {
  readonly path: string;
  /** Changes whenever the reply can have changed. */
  readonly revision: string;
  readonly parse: (text: string) => Result<Value, HttpError>;
}

export interface RecordSource extends FeedConnection {
  readonly responseCache: ResponseCache;
}

/** Fetches one record, unless an earlier attempt has cached its reply. */
export async function fetchRecord<Value>(
  source: RecordSource,
  { path, revision, parse }: RecordRequest<Value>
): FetchResult<Value> {
  const { httpClient, baseUrl, requestIntervalMs, responseCache } = source;
  const url = `${baseUrl}${path}`;
  const cacheKey = `${url} ${revision}`;
  const cachedText = responseCache.get(cacheKey);
  const cachedValue = cachedText === undefined ? undefined : parse(cachedText);
  if (cachedValue?.isOk()) return cachedValue;

  if (requestIntervalMs) await waitForTimeout(requestIntervalMs);
  await source.waitBeforeRequest?.();
  return (await httpClient.send({ url })).andThen(({ text }) =>
    parse(text)
      .andTee(() => responseCache.set(cacheKey, text))
      .mapErr((error) => ({ ...error, message: `${url}: ${error.message}` }))
  );
}

interface BatchOptions {
  readonly concurrency: number;
  /** Whether a few keys can have an error status or a malformed reply. */
  readonly canSkipKeys: boolean;
}

/**
 * Calls `fetchValue` for each key, and sends nothing more once it has failed.
 *
 * @returns The values in the order of `keys`, without the skipped keys.
 */
export async function fetchBatch<Key, Value>(
  keys: readonly Key[],
  fetchValue: (key: Key) => FetchResult<Value>,
  { concurrency, canSkipKeys }: BatchOptions
): FetchResult<Map<Key, Value>> {
  let remainingSkipCount = canSkipKeys ? MAX_SKIPPED_COUNT : 0;
  let fatalError: HttpError | undefined;
  const entries = await pLimit(concurrency).map(keys, async (key) => {
    if (fatalError) return [];
    const result = await fetchValue(key);
    if (result.isOk()) return [[key, result.value] as const];
    const isRecordError = ['status', 'malformed'].includes(result.error.kind);
    if (isRecordError && remainingSkipCount > 0) remainingSkipCount -= 1;
    else fatalError ??= result.error;
    return [];
  });
  return fatalError ? err(fatalError) : ok(new Map(entries.flat()));
}
