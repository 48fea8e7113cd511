import { toLngLat } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { MapLine, MapWalk } from '@/features/map/domain/map-scene';
import { createRouteLine } from '@/features/map/domain/route-line';

import { isLegInCatalog } from './journey-leg';
import type { JourneyLeg } from './models';

export interface JourneyScene {
  readonly lines: readonly MapLine[];
  readonly walks: readonly MapWalk[];
}

/** A leg that the catalog lacks is a straight line between its saved stops. */
function createLegLine(catalog: Catalog, leg: JourneyLeg): MapLine {
  const routeLine = isLegInCatalog(catalog, leg)
    ? createRouteLine(catalog, {
        routeId: leg.routeId,
        fromStopIndex: leg.boardStopIndex,
        toStopIndex: leg.alightStopIndex,
        legIndex: leg.index,
      })
    : undefined;
  const stops = [
    { ...leg.boardStop, stopIndex: leg.boardStopIndex },
    { ...leg.alightStop, stopIndex: leg.alightStopIndex },
  ];
  return (
    routeLine ?? { coords: stops.map(toLngLat), stops, legIndex: leg.index }
  );
}

/** Returns each leg's line and the walk to it from the leg before. */
export function createJourneyScene(
  catalog: Catalog,
  legs: readonly JourneyLeg[]
): JourneyScene {
  return {
    lines: legs.map((leg) => createLegLine(catalog, leg)),
    walks: legs.flatMap((leg, legIndex) => {
      const from = legs[legIndex - 1]?.alightStop;
      return from ? { from, to: leg.boardStop } : [];
    }),
  };
}
