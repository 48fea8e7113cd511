import type { Coordinates, LngLat } from '@/core/geo/coordinates';

interface MapLineStop extends Coordinates {
  /** The stop's index in its route. */
  readonly stopIndex: number;
}

/** A route, or the part of it that one leg rides. */
export interface MapLine {
  readonly coords: readonly LngLat[];
  /** In travel order. The first and the last are drawn larger. */
  readonly stops: readonly MapLineStop[];
  /** Selects the leg colour. */
  readonly legIndex: number;
}

export interface MapWalk {
  readonly from: Coordinates;
  readonly to: Coordinates;
}

/** What a map draws. A value is sent to the map when its identity changes. */
export interface MapScene {
  /** Whether every stop of the network is drawn, in detail that suits the zoom. */
  readonly hasNetworkStops?: boolean;
  readonly lines?: readonly MapLine[];
  readonly walks?: readonly MapWalk[];
  readonly selectedStop?: Coordinates | null;
  readonly buses?: readonly Coordinates[];
  /** The rider's position. */
  readonly position?: Coordinates | null;
}

/**
 * What the camera shows. A pan suspends the focus until a new one replaces it,
 * except that `follow` stays suspended while its centre moves.
 */
export type MapFocus =
  | { readonly kind: 'fit'; readonly coords: readonly LngLat[] }
  | {
      readonly kind: 'center';
      readonly center: Coordinates;
      /** Defaults to the current zoom. */
      readonly zoom?: number;
    }
  | { readonly kind: 'follow'; readonly center: Coordinates };
