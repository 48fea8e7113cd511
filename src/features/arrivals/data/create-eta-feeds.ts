import type { HttpClient } from '@/core/http/http-client';
import type { FeedEndpoints } from '@/features/catalog/data/feed-endpoints';

import type { EtaFeeds } from '../domain/eta-feed';
import { createCitybusEtaFeed } from './citybus-eta-feed';
import { createKmbEtaFeed } from './kmb-eta-feed';
import { createMinibusEtaFeed } from './minibus-eta-feed';
import { createMtrBusEtaFeed } from './mtr-bus-eta-feed';

interface EtaFeedsOptions {
  readonly httpClient: HttpClient;
  readonly endpoints: FeedEndpoints;
}

export function createEtaFeeds({
  httpClient,
  endpoints,
}: EtaFeedsOptions): EtaFeeds {
  return {
    kmb: createKmbEtaFeed(httpClient, endpoints.kmb),
    ctb: createCitybusEtaFeed(httpClient, endpoints),
    gmb: createMinibusEtaFeed(httpClient, endpoints.minibus),
    mtrbus: createMtrBusEtaFeed(httpClient, endpoints.mtrBusSchedule),
  };
}
