import { create, isAxiosError } from 'axios';
import { err, ok } from 'neverthrow';

import { getErrorMessage } from '../errors/get-error-message';
import {
  type HttpClient,
  type HttpError,
  MAX_RESPONSE_LENGTH,
  REQUEST_TIMEOUT_MS,
} from './http-client';

const REFUSAL_STATUSES = [403, 429];

function classifyError(error: unknown): HttpError['kind'] {
  if (!isAxiosError(error)) return 'network';
  if (error.code === 'ETIMEDOUT') return 'timeout';
  const status = error.response?.status;
  // A connection that closes mid-body fails with its 2xx status attached.
  if (status === undefined || status < 300) return 'network';
  return REFUSAL_STATUSES.includes(status) ? 'refused' : 'status';
}

export function createAxiosHttpClient(): HttpClient {
  const client = create({
    responseType: 'text',
    transitional: { clarifyTimeoutError: true },
  });

  return {
    send: async ({
      url,
      body,
      timeoutMs = REQUEST_TIMEOUT_MS,
      maxResponseLength = MAX_RESPONSE_LENGTH,
    }) => {
      try {
        const { data, headers } = await client.request<string>({
          url,
          method: body === undefined ? 'GET' : 'POST',
          data: body,
          timeout: timeoutMs,
        });
        if (data.length > maxResponseLength) {
          return err({
            kind: 'oversized',
            message: `${url}: response length ${data.length} exceeds maxResponseLength ${maxResponseLength}`,
          });
        }
        return ok({
          text: data,
          serverTimeMs: Date.parse(String(headers.date)) || null,
          etag: typeof headers.etag === 'string' ? headers.etag : null,
        });
      } catch (error) {
        return err({
          kind: classifyError(error),
          message: `${url}: ${getErrorMessage(error)}`,
        });
      }
    },
  };
}
