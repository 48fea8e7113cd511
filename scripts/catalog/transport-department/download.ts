import axios from 'axios';
import { ResultAsync } from 'neverthrow';
import type { Schema } from 'yup';

import { getErrorMessage } from '@/core/errors/get-error-message';
import type { HttpClient, HttpError } from '@/core/http/http-client';
import { parseJson } from '@/core/http/parse-response';
import { MINUTE_MS } from '@/core/time/durations';

import { sendWithRetries } from '../retrying-http-client';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_DOWNLOAD_LENGTH = 100_000_000;

/** @throws If the request fails or the reply does not match `schema`. */
export async function downloadJson<T>(
  httpClient: HttpClient,
  url: string,
  schema: Schema<T>
): Promise<T> {
  const response = await httpClient.send({
    url,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxResponseLength: MAX_DOWNLOAD_LENGTH,
  });
  const result = response.andThen(({ text }) =>
    parseJson(text.replace(/^\uFEFF/, ''), schema)
  );
  if (result.isErr()) {
    throw new Error(`GET ${url} failed: ${result.error.message}`);
  }
  return result.value;
}

/** The app's `HttpClient` reads only text. */
export async function downloadBytes(
  url: string,
  retryDelaysMs: readonly number[]
): Promise<Uint8Array> {
  const result = await sendWithRetries(
    async () =>
      ResultAsync.fromPromise(
        axios.get<ArrayBuffer>(url, {
          responseType: 'arraybuffer',
          timeout: DOWNLOAD_TIMEOUT_MS,
          maxContentLength: MAX_DOWNLOAD_LENGTH,
        }),
        (error): HttpError => ({
          kind: 'network',
          message: getErrorMessage(error),
        })
      ),
    retryDelaysMs
  );
  if (result.isErr()) {
    throw new Error(`GET ${url} failed: ${result.error.message}`);
  }
  return new Uint8Array(result.value.data);
}
