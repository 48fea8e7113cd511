import { err, ok } from 'neverthrow';
import { object } from 'yup';

import { SECOND_MS } from '@/core/time/durations';

import { createStopId } from '../../domain/identifiers';
import type { FeedConnection, Revisions } from './catalog-feed';
import { fetchList, type FetchResult } from './feed-requests';
import { identifierSchema, textSchema } from './feed-schemas';

// A row without a date still shows that its record exists.
const datedRowSchema = object({ last_update_date: textSchema });
const routeRowSchema = datedRowSchema.shape({ route_id: identifierSchema });
const routeStopRowSchema = routeRowSchema.shape({
  route_seq: identifierSchema,
});
const stopRowSchema = datedRowSchema.shape({ stop_id: identifierSchema });

/** The zone of these dates is unreliable, so they are only tested for equality. */
function parseRevision(date: string | null | undefined): number {
  return Math.floor(Date.parse(date ?? '') / SECOND_MS) || 0;
}

/** Returns the keys of a route id's own record and of its two stop lists. */
export function getRouteRevisionKeys(feedRouteId: string): string[] {
  return [feedRouteId, `${feedRouteId}/1`, `${feedRouteId}/2`];
}

export interface MinibusChangeIndex {
  readonly feedRouteIds: readonly string[];
  /** Keyed by {@link getRouteRevisionKeys} and by the app's stop ids. */
  readonly revisions: Revisions;
}

export async function fetchChangeIndex(
  connection: FeedConnection
): FetchResult<MinibusChangeIndex> {
  const routes = await fetchList(connection, {
    path: '/last-update/route',
    schema: routeRowSchema,
    mapRow: (row) =>
      [row.route_id, parseRevision(row.last_update_date)] as const,
  });
  if (routes.isErr()) return err(routes.error);
  const routeStops = await fetchList(connection, {
    path: '/last-update/route-stop',
    schema: routeStopRowSchema,
    mapRow: (row) =>
      [
        `${row.route_id}/${row.route_seq}`,
        parseRevision(row.last_update_date),
      ] as const,
  });
  if (routeStops.isErr()) return err(routeStops.error);
  const stops = await fetchList(connection, {
    path: '/last-update/stop',
    schema: stopRowSchema,
    mapRow: (row) =>
      [
        createStopId('gmb', row.stop_id),
        parseRevision(row.last_update_date),
      ] as const,
  });
  if (stops.isErr()) return err(stops.error);

  return ok({
    feedRouteIds: routes.value.map(([feedRouteId]) => feedRouteId),
    revisions: Object.fromEntries([
      ...routes.value,
      ...routeStops.value,
      ...stops.value,
    ]),
  });
}
