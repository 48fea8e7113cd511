import { err, ok, type Result } from 'neverthrow';

import type { HttpError } from '@/core/http/http-client';

import type { FeedNetwork, Route, Stop } from '../../domain/models';

/** A network loses under 2% of its routes in a month. */
const MIN_RETAINED_RATIO = 0.9;

export function getServedStopIds(routes: readonly Route[]): Set<string> {
  const servedStopIds = new Set<string>();
  for (const { stopIds } of routes) {
    for (const stopId of stopIds) servedStopIds.add(stopId);
  }
  return servedStopIds;
}

/** Returns `fetchedStops`, and the previous record of any other served stop. */
export function mergeStops(
  routes: readonly Route[],
  fetchedStops: readonly Stop[],
  previous: FeedNetwork | undefined
): Stop[] {
  const servedStopIds = getServedStopIds(routes);
  const retainedStops = (previous?.stops ?? []).filter((stop) =>
    servedStopIds.has(stop.id)
  );
  const stopsById = new Map(
    [...retainedStops, ...fetchedStops].map((stop) => [stop.id, stop])
  );
  return [...stopsById.values()];
}

/**
 * Compares a bulk feed's route list with the routes of its stop sequences.
 *
 * @returns The keys that only one has, whose previous routes must be kept, or
 * an error if there are so many that one of the two is truncated.
 */
export function findUnmatchedKeys(
  listedKeys: ReadonlySet<string>,
  sequencedKeys: ReadonlySet<string>
): Result<Set<string>, HttpError> {
  const allKeys = [...new Set([...listedKeys, ...sequencedKeys])];
  const unmatchedKeys = allKeys.filter(
    (key) => listedKeys.has(key) !== sequencedKeys.has(key)
  );
  const matchedCount = allKeys.length - unmatchedKeys.length;
  if (matchedCount >= allKeys.length * MIN_RETAINED_RATIO) {
    return ok(new Set(unmatchedKeys));
  }
  return err({
    kind: 'malformed',
    message: `Only ${matchedCount} of ${allKeys.length} routes have both a listing and stops`,
  });
}

/** Fails if `network` is empty, lacks many stops or is much smaller than before. */
export function checkCompleteness(
  network: FeedNetwork,
  previous: FeedNetwork | undefined
): Result<void, string> {
  const { feedId, routes, stops } = network;
  const minRouteCount = (previous?.routes.length ?? 1) * MIN_RETAINED_RATIO;
  if (routes.length < minRouteCount) {
    return err(
      `Feed ${feedId} has ${routes.length} routes; expected at least ${Math.ceil(minRouteCount)}`
    );
  }
  const minStopCount = getServedStopIds(routes).size * MIN_RETAINED_RATIO;
  if (stops.length < minStopCount) {
    return err(
      `Feed ${feedId} has ${stops.length} stops; expected at least ${Math.ceil(minStopCount)}`
    );
  }
  return ok();
}
