import { err, ok } from 'neverthrow';

import type { HttpClient, HttpError } from '@/core/http/http-client';
import type {
  FeedSnapshot,
  SnapshotRequest,
} from '@/features/catalog/data/feeds/catalog-feed';
import { createCatalogFeeds } from '@/features/catalog/data/feeds/create-catalog-feeds';
import type { FeedId, Route } from '@/features/catalog/domain/models';

import { createCatalogRoutes } from '../../scripts/reference-server/catalog';
import { createReply } from '../../scripts/reference-server/loopback-server';
import type {
  ReferenceNetwork,
  ReferenceRoute,
} from '../../scripts/reference-server/reference-network';
import type { ServiceName } from '../../scripts/reference-server/server-route';
import { createFeedNetwork, FEED_ROUTES } from './feed-network';

/** Monday noon in Hong Kong. */
export const BUILD_TIME_MS = Date.parse('2027-01-04T12:00:00+08:00');

/** Returns the text to send instead of `text`, or the failure to report. */
export type ReplyEditor = (
  text: string,
  url: string
) => string | Pick<HttpError, 'kind'> | Promise<string>;

/** Creates an editor that changes the `data` of a JSON reply. */
export function editData(edit: (data: any) => unknown): ReplyEditor {
  return (text) => JSON.stringify({ data: edit(JSON.parse(text).data) });
}

export function findRoute(
  { network }: FeedSnapshot,
  routeId: string
): Route | undefined {
  return network.routes.find((route) => route.id === routeId);
}

/**
 * Serves a network to the real catalog feeds without a socket, so that tests
 * can use fake timers. A URL is `{feedId}{path}`, such as `kmb/route-stop`.
 */
export function createFeedHost(routes = FEED_ROUTES) {
  const servicesByFeed: Record<string, ServiceName> = {
    kmb: 'kmb',
    ctb: 'citybus',
    mtrbus: 'mtrBusCatalog',
    gmb: 'minibus',
  };
  const urls: string[] = [];
  const editors = new Map<string | RegExp, ReplyEditor>();
  let serverRoutes = createCatalogRoutes(createFeedNetwork(routes));

  const httpClient: HttpClient = {
    send: async ({ url }) => {
      urls.push(url);
      const [feedId] = url.split('/');
      const { body } = createReply(serverRoutes, {
        service: servicesByFeed[feedId],
        method: 'GET',
        path: url.slice(feedId.length),
        query: new URLSearchParams(),
        body: '',
        timeMs: BUILD_TIME_MS,
      });
      const editor = [...editors].find(([matcher]) =>
        typeof matcher === 'string' ? matcher === url : matcher.test(url)
      )?.[1];
      const text = editor ? await editor(String(body), url) : String(body);
      return typeof text === 'string'
        ? ok({ text, etag: null, serverTimeMs: null })
        : err({ ...text, message: `${url} failed` });
    },
  };

  const catalogFeeds = createCatalogFeeds({
    httpClient,
    endpoints: {
      kmb: 'kmb',
      citybus: 'ctb',
      mtrBusCatalog: 'mtrbus',
      minibus: 'gmb',
      citybusBatch: '',
      mtrBusSchedule: '',
    },
    minibusRequestIntervalMs: 0,
  });

  const requestSnapshot = (
    feedId: FeedId,
    request: Partial<SnapshotRequest> = {}
  ) =>
    catalogFeeds
      .find((feed) => feed.feedId === feedId)!
      .fetchSnapshot({
        nowMs: BUILD_TIME_MS,
        savedRouteIds: [],
        responseCache: new Map(),
        ...request,
      });

  const serveNetwork = (network: ReferenceNetwork) => {
    serverRoutes = createCatalogRoutes(network);
    urls.length = 0;
  };

  return {
    catalogFeeds,
    /** The requests since the served network was last set. */
    urls,
    editors,
    serveNetwork,
    serveRoutes: (newRoutes: readonly ReferenceRoute[]) =>
      serveNetwork(createFeedNetwork(newRoutes)),
    requestSnapshot,
    /** Throws if the feed fails. */
    fetchSnapshot: async (feedId: FeedId, request?: Partial<SnapshotRequest>) =>
      (await requestSnapshot(feedId, request)).match(
        (snapshot) => snapshot,
        ({ message }): FeedSnapshot => {
          throw new Error(message);
        }
      ),
  };
}

export type FeedHost = ReturnType<typeof createFeedHost>;
