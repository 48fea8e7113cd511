/** A WGS 84 position in degrees. */
export interface Coordinates {
  readonly lat: number;
  readonly lng: number;
}

/** A position in GeoJSON order. */
export type LngLat = readonly [lng: number, lat: number];

export const METERS_PER_DEGREE_LAT = 110_730;
export const METERS_PER_DEGREE_LNG = 103_020;

/**
 * Returns the straight-line distance on a plane tangent at 22.35° N. The error
 * is under 0.2% within Hong Kong, and it needs no trigonometry.
 */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const northMeters = (to.lat - from.lat) * METERS_PER_DEGREE_LAT;
  const eastMeters = (to.lng - from.lng) * METERS_PER_DEGREE_LNG;
  return Math.sqrt(northMeters * northMeters + eastMeters * eastMeters);
}

export function toLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}
