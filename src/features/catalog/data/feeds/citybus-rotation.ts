import { DAY_MS } from '@/core/time/durations';

import type { FeedSnapshot, Revisions } from './catalog-feed';
import type { CitybusListing } from './citybus-routes';
import { getFeedDate } from './feed-date';
import { orientNames } from './route-assembly';

const ROTATION_DAY_COUNT = 7;

/** Bounds the requests after a large reorganization; the rest follow later. */
const MAX_PRIORITY_COUNT = 30;

/** @param revisions - The time at which each route number was last fetched. */
export function isRouteStale(
  revisions: Revisions,
  routeNumber: string,
  nowMs: number
): boolean {
  return Math.abs(nowMs - (revisions[routeNumber] ?? 0)) > DAY_MS;
}

interface RotationOptions {
  readonly previous: FeedSnapshot;
  readonly savedRouteIds: readonly string[];
  readonly nowMs: number;
}

/**
 * Selects the routes to fetch today: those of saved journeys, new and renamed
 * ones, and the seventh of all routes that was fetched longest ago.
 */
export function selectListings(
  listings: readonly CitybusListing[],
  { previous: { network, revisions }, savedRouteIds, nowMs }: RotationOptions
): CitybusListing[] {
  const routesByNumber = new Map(
    network.routes.map((route) => [route.number, route])
  );
  const savedNumbers = new Set(
    network.routes
      .filter((route) => savedRouteIds.includes(route.id))
      .map((route) => route.number)
  );
  const getRevision = ({ number }: CitybusListing): number =>
    revisions[number] ?? 0;

  function isNewOrRenamed(listing: CitybusListing): boolean {
    const route = routesByNumber.get(listing.number);
    if (route === undefined) return getRevision(listing) === 0;
    const { originName, destName } = orientNames(listing, route.direction);
    return (
      originName.en !== route.originName.en || destName.en !== route.destName.en
    );
  }

  const candidates = listings
    .filter((item) => getFeedDate(getRevision(item)) !== getFeedDate(nowMs))
    .sort((a, b) => getRevision(a) - getRevision(b));
  const priorityListings = [
    ...candidates.filter((listing) => savedNumbers.has(listing.number)),
    ...candidates.filter(isNewOrRenamed),
  ].slice(0, MAX_PRIORITY_COUNT);
  const rotationCount = Math.ceil(listings.length / ROTATION_DAY_COUNT);
  return [
    ...new Set([...priorityListings, ...candidates.slice(0, rotationCount)]),
  ];
}
