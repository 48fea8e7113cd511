import { setTimeout } from 'node:timers/promises';

import type { Result } from 'neverthrow';

import type { HttpClient, HttpError } from '@/core/http/http-client';

/** Calls `sendRequest` again after each of `retryDelaysMs` while it fails. */
export async function sendWithRetries<T>(
  sendRequest: () => Promise<Result<T, HttpError>>,
  retryDelaysMs: readonly number[]
): Promise<Result<T, HttpError>> {
  let result = await sendRequest();
  for (const delayMs of retryDelaysMs) {
    if (result.isOk() || result.error.kind === 'oversized') break;
    await setTimeout(delayMs);
    result = await sendRequest();
  }
  return result;
}

export function createRetryingHttpClient(
  httpClient: HttpClient,
  retryDelaysMs: readonly number[]
): HttpClient {
  return {
    send: (request) =>
      sendWithRetries(() => httpClient.send(request), retryDelaysMs),
  };
}
