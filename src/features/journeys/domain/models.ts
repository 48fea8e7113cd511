import type { Coordinates } from '@/core/geo/coordinates';
import type { LocalizedText } from '@/core/i18n/language';
import type { OperatorId } from '@/features/catalog/domain/models';

/** A copy of a stop's details, to show and repair a leg if the catalog changes. */
export interface SavedStop extends Coordinates {
  readonly name: LocalizedText;
}

export interface JourneyLeg {
  readonly index: number;
  readonly routeId: string;
  readonly routeNumber: string;
  readonly operatorId: OperatorId;
  readonly routeDestName: LocalizedText;
  readonly boardStopId: string;
  readonly boardStopIndex: number;
  readonly boardStop: SavedStop;
  readonly alightStopId: string;
  readonly alightStopIndex: number;
  readonly alightStop: SavedStop;
  readonly rideMinutesEstimate: number;
}

export interface Journey {
  readonly id: string;
  readonly name: string;
  readonly originStopId: string;
  readonly destStopId: string;
  readonly legs: readonly JourneyLeg[];
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly sortOrder: number;
}

export const MAX_LEG_COUNT = 4;
/** A longer ride time is corrupt data. */
export const MAX_RIDE_MINUTES = 24 * 60;

/** A stop that the rider has picked, or one end of a leg. */
export interface PickedStop extends SavedStop {
  readonly id: string;
}

/** A ride on one route between two indexes of its stop list. */
export type LegSelection = Pick<
  JourneyLeg,
  'routeId' | 'boardStopIndex' | 'alightStopIndex'
>;
