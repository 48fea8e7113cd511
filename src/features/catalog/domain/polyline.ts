import {
  type Coordinates,
  getDistanceMeters,
  type LngLat,
  toCoordinates,
  toLngLat,
} from '@/core/geo/coordinates';

import { findLowerBound } from './collections';

/** Keeps a rounding error from repeating an end point of a slice. */
const MIN_SPACING_METERS = 0.001;

export interface Polyline {
  /** At least one point. */
  readonly coords: readonly LngLat[];
  /** The distance along the line from its first point to each point. */
  readonly coordOffsetsMeters: readonly number[];
}

export function getCoordOffsets(coords: readonly LngLat[]): number[] {
  let offsetMeters = 0;
  let previous: Coordinates | undefined;
  return coords.map((coord) => {
    const position = toCoordinates(coord);
    if (previous) offsetMeters += getDistanceMeters(previous, position);
    previous = position;
    return offsetMeters;
  });
}

export function createPolyline(coords: readonly LngLat[]): Polyline {
  return { coords, coordOffsetsMeters: getCoordOffsets(coords) };
}

/** Returns the point at `offsetMeters`, clamped to the ends of the line. */
export function getPositionAtOffset(
  { coords, coordOffsetsMeters }: Polyline,
  offsetMeters: number
): Coordinates {
  const endIndex = Math.min(
    findLowerBound(coordOffsetsMeters, offsetMeters),
    coords.length - 1
  );
  const end = coords[endIndex];
  if (!end) throw new RangeError('coords must hold at least one point');
  const start = coords[endIndex - 1];
  const startMeters = coordOffsetsMeters[endIndex - 1] ?? 0;
  const endMeters = coordOffsetsMeters[endIndex] ?? 0;
  if (!start || offsetMeters >= endMeters) return toCoordinates(end);

  const fraction = (offsetMeters - startMeters) / (endMeters - startMeters);
  return {
    lng: start[0] + (end[0] - start[0]) * fraction,
    lat: start[1] + (end[1] - start[1]) * fraction,
  };
}

/** Returns the part of the line between two offsets: at least two points. */
export function slicePolyline(
  polyline: Polyline,
  fromMeters: number,
  toMeters: number
): LngLat[] {
  const innerCoords = polyline.coords.filter((_, index) => {
    const offsetMeters = polyline.coordOffsetsMeters[index] ?? 0;
    return (
      offsetMeters > fromMeters + MIN_SPACING_METERS &&
      offsetMeters < toMeters - MIN_SPACING_METERS
    );
  });
  return [
    toLngLat(getPositionAtOffset(polyline, fromMeters)),
    ...innerCoords,
    toLngLat(getPositionAtOffset(polyline, toMeters)),
  ];
}
