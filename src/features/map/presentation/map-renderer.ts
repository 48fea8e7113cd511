import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';

import type { Coordinates } from '@/core/geo/coordinates';

import type { MapCamera } from '../domain/map-camera';

export const CAMERA_ANIMATION_MS = 500;
/** How far from a tap, in points, a marker still counts as pressed. */
export const PRESS_RADIUS = 24;

type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source and its layers, drawn above the basemap. */
export interface MapOverlay {
  readonly id: string;
  readonly data: FeatureCollection;
  readonly layers: readonly OverlayLayer[];
  readonly sourceOptions?: {
    readonly cluster: boolean;
    readonly clusterRadius: number;
    readonly clusterMaxZoom: number;
  };
  readonly isPressable?: boolean;
}

/** The contract of the component that wraps a map library. */
export interface MapRendererProps {
  readonly mapStyle: StyleSpecification;
  /** From bottom to top. The ids and their order never change. */
  readonly overlays: readonly MapOverlay[];
  /**
   * The first value is the initial view, and the map moves to each later one.
   * A move honours reduce motion. Null leaves the map where it is.
   */
  readonly camera: MapCamera | null;
  /** Reports a tap, with the features of pressable overlays within reach. */
  readonly onPress: (point: Coordinates, features: readonly Feature[]) => void;
  /** Reports that the rider has begun to pan or zoom. */
  readonly onGestureStart: () => void;
  /** Reports the map's centre when it comes to rest. */
  readonly onCenterChange: (center: Coordinates) => void;
}
