import { useMemo } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import { useClock } from '@/core/time/use-clock';
import { findBusPositions } from '@/features/arrivals/domain/bus-positions';
import { useArrivalsList } from '@/features/arrivals/presentation/use-arrivals';
import type { StopVisit } from '@/features/catalog/domain/models';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import type { RoutePath } from '@/features/catalog/domain/route-geometry';

/** Citybus and minibus feeds need a request for each stop. */
const POLLED_STOP_COUNT = 7;

function getMidpointBefore(path: RoutePath, stopIndex: number): Coordinates {
  const [fromMeters = 0, toMeters = 0] = path.stopOffsetsMeters.slice(
    stopIndex - 1
  );
  return getPositionAtOffset(path, (fromMeters + toMeters) / 2);
}

/**
 * Returns a point midway between two stops for each located bus. It polls the
 * stops that lead to `selectedIndex`, and uses whatever else those replies hold.
 */
export function useBusPositions(
  path: RoutePath | undefined,
  visits: readonly StopVisit[],
  selectedIndex: number
): readonly Coordinates[] {
  useArrivalsList(
    visits.slice(0, selectedIndex + 1).slice(-POLLED_STOP_COUNT),
    {
      scope: 'route',
    }
  );
  const routeArrivals = useArrivalsList(visits, {
    scope: 'route',
    isVisible: false,
  });
  // A string is compared by value, so a tick renders only if a bus has moved.
  const nextStopIndexesJson = useClock((nowMs) =>
    JSON.stringify(findBusPositions(routeArrivals, nowMs))
  );
  return useMemo(() => {
    const nextStopIndexes: number[] = JSON.parse(nextStopIndexesJson);
    return path
      ? nextStopIndexes.map((stopIndex) => getMidpointBefore(path, stopIndex))
      : [];
  }, [path, nextStopIndexesJson]);
}
