import type { StopRoute } from '@/features/arrivals/domain/stop-routes';

import type { NearbyStop } from '../../../domain/find-nearby';

export type NearbyItem = {
  readonly key: string;
  readonly stop: NearbyStop;
} & (
  | { readonly type: 'heading' }
  | { readonly type: 'route'; readonly stopRoute: StopRoute }
  | {
      readonly type: 'toggle';
      readonly hiddenCount: number;
      readonly isExpanded: boolean;
    }
);

/** Flattens the stops into list items, with routes that do not run collapsed. */
export function createNearbyItems(
  stops: readonly NearbyStop[],
  expandedStopIds: readonly string[]
): NearbyItem[] {
  return stops.flatMap((stop) => {
    const stopId = stop.stopGroup.id;
    const isExpanded = expandedStopIds.includes(stopId);
    const activeRoutes = stop.stopRoutes.filter(
      ({ serviceState }) => serviceState !== 'notRunning'
    );
    const hiddenCount = stop.stopRoutes.length - activeRoutes.length;

    const items: NearbyItem[] = [{ type: 'heading', key: stopId, stop }];
    for (const stopRoute of isExpanded ? stop.stopRoutes : activeRoutes) {
      items.push({ type: 'route', key: stopRoute.route.id, stop, stopRoute });
    }
    if (hiddenCount > 0) {
      const key = `${stopId}-toggle`;
      items.push({ type: 'toggle', key, stop, hiddenCount, isExpanded });
    }
    return items;
  });
}
