import type { Feature } from 'geojson';

import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';

export interface PressedMarker extends Coordinates {
  /** The index in its route, if the marker is a stop of a line. */
  readonly stopIndex: number | undefined;
}

/** Returns the marker among `features` that is nearest to the tapped `point`. */
export function findPressedMarker(
  point: Coordinates,
  features: readonly Feature[]
): PressedMarker | undefined {
  return features
    .flatMap(({ geometry, properties }) => {
      if (geometry.type !== 'Point') return [];
      const [lng = 0, lat = 0] = geometry.coordinates;
      return { lat, lng, stopIndex: properties?.stopIndex };
    })
    .sort(
      (first, second) =>
        getDistanceMeters(point, first) - getDistanceMeters(point, second)
    )[0];
}
