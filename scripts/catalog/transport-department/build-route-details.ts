import type { HttpClient } from '@/core/http/http-client';
import type { RouteDetailsSource } from '@/features/catalog/data/route-details';
import type { FareStop } from '@/features/catalog/domain/fares';
import type { FeedNetwork } from '@/features/catalog/domain/models';

import { fetchShapes } from './csdi-shapes';
import { downloadBytes } from './download';
import type { TransportDepartmentEndpoints } from './endpoints';
import { parseGtfs } from './gtfs';
import { fetchHolidays } from './holidays';
import { locateRoutes } from './located-route';
import { matchJointRoutes } from './match-joint-routes';
import {
  assignTimetables,
  matchPatterns,
  type PatternMatch,
} from './match-patterns';
import { matchShapes } from './match-shapes';
import type { PublishedRoute } from './published-route';

/** Long Win's airport event routes, which no dataset lists. */
const UNLISTED_LWB_NUMBERS = ['X1', 'X33', 'X36', 'X40', 'X43', 'X47'];

interface RouteDetailsOptions {
  readonly networks: readonly FeedNetwork[];
  readonly endpoints: TransportDepartmentEndpoints;
  readonly httpClient: HttpClient;
  /** For the GTFS archive, which `httpClient` cannot download. */
  readonly retryDelaysMs?: readonly number[];
  readonly log: (line: string) => void;
}

function listLwbNumbers(publishedRoutes: readonly PublishedRoute[]): string[] {
  const numbers = publishedRoutes
    .filter(({ companyCodes }) => companyCodes.includes('LWB'))
    .map(({ number }) => number);
  return [...new Set([...numbers, ...UNLISTED_LWB_NUMBERS])].sort();
}

function assignFares(
  matchesByRouteId: ReadonlyMap<string, readonly PatternMatch[]>
): Map<string, readonly FareStop[]> {
  const fareStopsByRouteId = new Map<string, readonly FareStop[]>();
  for (const [routeId, [bestMatch]] of matchesByRouteId) {
    const stops = bestMatch?.pattern.stops;
    if (stops?.some(({ fare }) => fare !== null)) {
      fareStopsByRouteId.set(routeId, stops);
    }
  }
  return fareStopsByRouteId;
}

/**
 * Downloads the Transport Department's data and matches it to the operators'
 * routes, with which it shares no ids except the minibuses'.
 *
 * @throws If the holidays or the GTFS fail to download or to parse.
 */
export async function buildRouteDetails({
  networks,
  endpoints,
  httpClient,
  retryDelaysMs = [],
  log,
}: RouteDetailsOptions): Promise<RouteDetailsSource> {
  log('Downloading public holidays');
  const holidays = await fetchHolidays(httpClient, endpoints.holidays);
  log('Downloading route shapes');
  const shapes = await fetchShapes(httpClient, endpoints.csdi, log);
  log('Downloading timetables and fares');
  const patterns = parseGtfs(
    await downloadBytes(endpoints.gtfs, retryDelaysMs)
  );

  log(`Matching ${patterns.length} GTFS patterns and ${shapes.length} shapes`);
  const routes = locateRoutes(networks);
  const matchesByRouteId = matchPatterns(routes, patterns);
  return {
    holidays,
    lwbNumbers: listLwbNumbers([...patterns, ...shapes]),
    jointRouteIds: matchJointRoutes(routes, patterns),
    timetablesByRouteId: assignTimetables(matchesByRouteId),
    fareStopsByRouteId: assignFares(matchesByRouteId),
    shapesByRouteId: matchShapes(routes, shapes),
  };
}
