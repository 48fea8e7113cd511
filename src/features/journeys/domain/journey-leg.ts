import { err, ok, type Result } from 'neverthrow';

import type { ArrivalTarget } from '@/features/arrivals/domain/models';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { getVisitDestName } from '@/features/catalog/domain/route-visits';

import type { JourneyLeg, LegSelection, PickedStop, SavedStop } from './models';
import { estimateRideMinutes } from './ride-estimate';

export type LegError = 'routeNotFound' | 'stopNotOnRoute' | 'alightBeforeBoard';

function toSavedStop({ name, lat, lng }: SavedStop): SavedStop {
  return { name, lat, lng };
}

/** Drops the other fields of a stop or stop group, so they are not stored. */
export function toPickedStop(stop: PickedStop): PickedStop {
  return { id: stop.id, ...toSavedStop(stop) };
}

/** Validates `selection` and copies its details from the catalog. */
export function createJourneyLeg(
  catalog: Catalog,
  selection: LegSelection,
  index = 0
): Result<JourneyLeg, LegError> {
  const { routeId, boardStopIndex, alightStopIndex } = selection;
  const route = catalog.getRoute(routeId);
  if (!route) return err('routeNotFound');

  const boardStop = catalog.getStop(route.stopIds[boardStopIndex] ?? '');
  const alightStop = catalog.getStop(route.stopIds[alightStopIndex] ?? '');
  if (!boardStop || !alightStop) return err('stopNotOnRoute');
  if (alightStopIndex <= boardStopIndex) return err('alightBeforeBoard');

  return ok({
    index,
    routeId,
    routeNumber: route.number,
    operatorId: route.operatorId,
    routeDestName: getVisitDestName(route, boardStopIndex),
    boardStopId: boardStop.id,
    boardStopIndex,
    boardStop: toSavedStop(boardStop),
    alightStopId: alightStop.id,
    alightStopIndex,
    alightStop: toSavedStop(alightStop),
    rideMinutesEstimate: estimateRideMinutes(catalog, selection),
  });
}

/** Sets each leg's `index` to its position in `legs`. */
export function reindexLegs(legs: readonly JourneyLeg[]): JourneyLeg[] {
  return legs.map((leg, index) => ({ ...leg, index }));
}

export function getBoardStop(leg: JourneyLeg): PickedStop {
  return { id: leg.boardStopId, ...leg.boardStop };
}

export function getAlightStop(leg: JourneyLeg): PickedStop {
  return { id: leg.alightStopId, ...leg.alightStop };
}

export function getStopCount(leg: LegSelection): number {
  return leg.alightStopIndex - leg.boardStopIndex;
}

/** Returns the visit whose buses serve both of the leg's stops. */
export function getLegTarget(leg: JourneyLeg): ArrivalTarget {
  return {
    routeId: leg.routeId,
    stopId: leg.boardStopId,
    stopIndex: leg.boardStopIndex,
    alightStopIndex: leg.alightStopIndex,
  };
}

/** Returns whether the leg's route has both of its stops at their indexes. */
export function isLegInCatalog(catalog: Catalog, leg: JourneyLeg): boolean {
  const stopIds = catalog.getRoute(leg.routeId)?.stopIds ?? [];
  return (
    stopIds[leg.boardStopIndex] === leg.boardStopId &&
    stopIds[leg.alightStopIndex] === leg.alightStopId
  );
}
