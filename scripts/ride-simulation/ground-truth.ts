import { getDistanceMeters } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import type { RoutePath } from '@/features/catalog/domain/route-geometry';
import type { JourneyLeg } from '@/features/journeys/domain/models';

/** Measures a leg from the simulated bus's offset, without the engine. */
export interface GroundTruth {
  readonly boardOffsetMeters: number;
  readonly alightOffsetMeters: number;
  readonly countRemainingStops: (offsetMeters: number) => number;
  /** Returns the distance by which a prompt is judged to be early. */
  readonly getRemainingMeters: (offsetMeters: number) => number;
}

/** Measures distances along the road. */
export function createRoadTruth(path: RoutePath, leg: JourneyLeg): GroundTruth {
  const [boardOffsetMeters = 0, ...laterOffsetsMeters] =
    path.stopOffsetsMeters.slice(leg.boardStopIndex, leg.alightStopIndex + 1);
  const alightOffsetMeters = laterOffsetsMeters.at(-1) ?? 0;
  return {
    boardOffsetMeters,
    alightOffsetMeters,
    countRemainingStops: (offsetMeters) =>
      laterOffsetsMeters.filter((stopOffset) => stopOffset > offsetMeters)
        .length,
    getRemainingMeters: (offsetMeters) => alightOffsetMeters - offsetMeters,
  };
}

/** Measures distances straight to the true next stop, then stop to stop. */
export function createStopLineTruth(
  catalog: Catalog,
  path: RoutePath,
  leg: JourneyLeg
): GroundTruth {
  const roadTruth = createRoadTruth(path, leg);
  const stopIds = catalog.getRoute(leg.routeId)?.stopIds ?? [];
  const endIndex = leg.alightStopIndex + 1;
  return {
    ...roadTruth,
    getRemainingMeters(offsetMeters) {
      const stopsAhead = stopIds
        .slice(endIndex - roadTruth.countRemainingStops(offsetMeters), endIndex)
        .flatMap((stopId) => catalog.getStop(stopId) ?? []);
      const busPosition = getPositionAtOffset(path, offsetMeters);
      return stopsAhead.reduce(
        (totalMeters, stop, index) =>
          totalMeters +
          getDistanceMeters(stopsAhead[index - 1] ?? busPosition, stop),
        0
      );
    },
  };
}
