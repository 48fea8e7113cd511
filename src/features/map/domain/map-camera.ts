import {
  type Coordinates,
  type LngLat,
  METERS_PER_DEGREE_LAT,
} from '@/core/geo/coordinates';

import type { MapFocus } from './map-scene';

export type MapBounds = [
  west: number,
  south: number,
  east: number,
  north: number,
];

/** The edges of the map, in points, that the camera keeps its subject out of. */
export interface MapPadding {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export type MapCamera = { readonly padding: MapPadding } & (
  | { readonly bounds: MapBounds }
  | { readonly center: [lng: number, lat: number]; readonly zoom?: number }
);

/** The extent of the coastline data, which the map's centre cannot leave. */
export const MAP_BOUNDS: MapBounds = [113.5, 21.9, 114.8, 22.85];
export const MIN_ZOOM = 7.5;
export const MAX_ZOOM = 18;
export const STREET_ZOOM = 16;

/** Mong Kok and Victoria Harbour: the view when no position is known. */
export const HARBOR_VIEW = {
  center: { lat: 22.305, lng: 114.17 },
  zoom: 11.5,
} as const;

const FOLLOW_ZOOM = 15;
/** Keeps a very short line from being fitted at the maximum zoom. */
const MIN_FIT_SPAN_DEGREES = 400 / METERS_PER_DEGREE_LAT;
/** Without tiles, a closer view usually shows neither coast nor district name. */
const MAX_COASTLINE_ZOOM = 12.5;

export function isWithinMap({ lat, lng }: Coordinates): boolean {
  const [west, south, east, north] = MAP_BOUNDS;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

function getRange(values: readonly number[]): [min: number, max: number] {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const margin = Math.max(0, MIN_FIT_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

function getBounds(coords: readonly LngLat[]): MapBounds {
  const [west, east] = getRange(coords.map(([lng]) => lng));
  const [south, north] = getRange(coords.map(([, lat]) => lat));
  return [west, south, east, north];
}

/** Returns the centre and zoom of `focus`, or the harbour if it has none. */
export function getFocusView(focus: MapFocus | null): {
  readonly center: Coordinates;
  readonly zoom?: number;
} {
  if (focus === null || focus.kind === 'fit' || !isWithinMap(focus.center)) {
    return HARBOR_VIEW;
  }
  return focus.kind === 'follow' ? { ...focus, zoom: FOLLOW_ZOOM } : focus;
}

interface CameraOptions {
  readonly padding: MapPadding;
  readonly hasTiles: boolean;
}

export function getCamera(
  focus: MapFocus,
  { padding, hasTiles }: CameraOptions
): MapCamera {
  if (focus.kind === 'fit' && focus.coords.length > 0) {
    return { bounds: getBounds(focus.coords), padding };
  }
  const { center, zoom } = getFocusView(focus);
  const maxZoom = hasTiles ? MAX_ZOOM : MAX_COASTLINE_ZOOM;
  return {
    center: [center.lng, center.lat],
    padding,
    ...(zoom !== undefined && { zoom: Math.min(zoom, maxZoom) }),
  };
}
