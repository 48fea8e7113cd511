import { setTimeout } from 'node:timers/promises';

import type { HttpClient } from '@/core/http/http-client';

/** Sends a failed request again after each of `retryDelaysMs`. */
export function createRetryingHttpClient(
  httpClient: HttpClient,
  retryDelaysMs: readonly number[]
): HttpClient {
  return {
    send: async (request) => {
      let result = await httpClient.send(request);
      for (const delayMs of retryDelaysMs) {
        if (result.isOk() || result.error.kind === 'oversized') break;
        await setTimeout(delayMs);
        result = await httpClient.send(request);
      }
      return result;
    },
  };
}
