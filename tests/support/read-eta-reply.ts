import { ok, type Result } from 'neverthrow';

import type {
  HttpClient,
  HttpError,
  HttpRequest,
} from '@/core/http/http-client';
import type { Language } from '@/core/i18n/language';
import { createEtaFeeds } from '@/features/arrivals/data/create-eta-feeds';
import type {
  EtaScope,
  VisitPredictions,
} from '@/features/arrivals/domain/eta-feed';
import type { ArrivalTarget } from '@/features/arrivals/domain/models';
import { planRequests } from '@/features/arrivals/domain/request-plan';
import type { FeedEndpoints } from '@/features/catalog/data/feed-endpoints';
import type { Catalog } from '@/features/catalog/domain/catalog';

export const STUB_ENDPOINTS: FeedEndpoints = {
  kmb: 'kmb',
  citybus: 'citybus',
  citybusBatch: 'batch',
  minibus: 'minibus',
  mtrBusSchedule: 'mtr',
  mtrBusCatalog: 'mtr-catalog',
};

/** Returns a value to send as JSON, or an HTTP error. */
export type ReplySelector = (
  request: HttpRequest
) => Result<unknown, HttpError>;

/** Creates a client that opens no connection. */
export function createStubHttpClient(
  selectReply: ReplySelector
): HttpClient & { readonly requests: HttpRequest[] } {
  const requests: HttpRequest[] = [];
  return {
    requests,
    send: async (request) => {
      requests.push(request);
      return selectReply(request).map((body) => ({
        text: JSON.stringify(body),
        serverTimeMs: null,
        etag: null,
      }));
    },
  };
}

interface ReadOptions {
  readonly catalog: Catalog;
  readonly target: ArrivalTarget;
  readonly scope: EtaScope;
  /** The body of every reply, or a selector. */
  readonly reply: unknown;
  readonly language?: Language;
  readonly receivedAtMs?: number;
}

interface ReadResult extends Partial<VisitPredictions> {
  readonly requests: readonly HttpRequest[];
  readonly errorKind?: HttpError['kind'];
  /** The predictions as `HH:mm:ss` in Hong Kong. */
  readonly times?: readonly string[];
}

export function formatTime(time: number | string): string {
  return new Date(time).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Hong_Kong',
  });
}

/** Runs the real adapter of the target's own route on a given reply. */
export async function readEtaReply({
  catalog,
  target,
  scope,
  reply,
  language = 'en',
  receivedAtMs = 0,
}: ReadOptions): Promise<ReadResult> {
  const httpClient = createStubHttpClient(
    typeof reply === 'function' ? (reply as ReplySelector) : () => ok(reply)
  );
  const [request] = planRequests(catalog, target, scope);
  if (!request) throw new Error(`routeId ${target.routeId} has no request`);
  const feeds = createEtaFeeds({ httpClient, endpoints: STUB_ENDPOINTS });
  const result = await feeds[request.feedId].fetchEtas({
    request,
    requiredVisits: [request.visit],
    catalog,
    language,
  });
  const { requests } = httpClient;
  if (result.isErr()) return { requests, errorKind: result.error.kind };
  const answer = result.value.readVisit(request.visit, receivedAtMs);
  return {
    ...answer,
    requests,
    times: answer?.predictions.map(({ arrivalAtMs }) =>
      formatTime(arrivalAtMs)
    ),
  };
}
