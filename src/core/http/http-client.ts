import type { Result } from 'neverthrow';

export const REQUEST_TIMEOUT_MS = 8_000;

/** The largest daily reply, KMB's route-stop list, is about 3 MB. */
export const MAX_RESPONSE_LENGTH = 16_000_000;

export interface HttpRequest {
  readonly url: string;
  /** Sent as JSON in a POST. A request without a body is a GET. */
  readonly body?: Readonly<Record<string, string>>;
  /** Defaults to {@link REQUEST_TIMEOUT_MS}. */
  readonly timeoutMs?: number;
  /** Defaults to {@link MAX_RESPONSE_LENGTH}. */
  readonly maxResponseLength?: number;
}

export interface HttpResponse {
  readonly text: string;
  /** The `Date` header, or null if it is absent or invalid. */
  readonly serverTimeMs: number | null;
  readonly etag: string | null;
}

export interface HttpError {
  /** `refused` is status 403 or 429; `status` is any other non-2xx status. */
  readonly kind:
    'timeout' | 'network' | 'refused' | 'status' | 'oversized' | 'malformed';
  readonly message: string;
}

export interface HttpClient {
  /** Never rejects. */
  readonly send: (
    request: HttpRequest
  ) => Promise<Result<HttpResponse, HttpError>>;
}
