import type { HttpClient } from '@/core/http/http-client';

import type { FeedEndpoints } from '../feed-endpoints';
import type { CatalogFeed } from './catalog-feed';
import { createCitybusFeed } from './citybus-feed';
import { createKmbFeed } from './kmb-feed';
import { createMinibusFeed } from './minibus-feed';
import { createMtrBusFeed } from './mtr-bus-feed';

/** The minibus host answers faster requests with 403. */
const MINIBUS_REQUEST_INTERVAL_MS = 300;

export interface CatalogFeedsOptions {
  readonly httpClient: HttpClient;
  readonly endpoints: FeedEndpoints;
  readonly minibusRequestIntervalMs?: number;
}

export function createCatalogFeeds({
  httpClient,
  endpoints,
  minibusRequestIntervalMs = MINIBUS_REQUEST_INTERVAL_MS,
}: CatalogFeedsOptions): CatalogFeed[] {
  return [
    createKmbFeed({ httpClient, baseUrl: endpoints.kmb }),
    createCitybusFeed({ httpClient, baseUrl: endpoints.citybus }),
    createMtrBusFeed({ httpClient, baseUrl: endpoints.mtrBusCatalog }),
    createMinibusFeed({
      httpClient,
      baseUrl: endpoints.minibus,
      requestIntervalMs: minibusRequestIntervalMs,
    }),
  ];
}
