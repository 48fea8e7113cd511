import { err, ok, type Result } from 'neverthrow';

import { getDistanceMeters } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { StopVisit } from '@/features/catalog/domain/models';

import {
  createJourneyLeg,
  getAlightStop,
  getBoardStop,
  type LegError,
  reindexLegs,
  toPickedStop,
} from './journey-leg';
import { findLegMatches, selectNearestLeg } from './leg-matches';
import {
  type JourneyLeg,
  type LegSelection,
  MAX_LEG_COUNT,
  type PickedStop,
} from './models';
import { MAX_TRANSFER_METERS } from './transfer';

/** A leg is moved to a newly picked end if its route stops this close to it. */
const SAME_STOP_RADIUS_METERS = 100;

/** A journey that is being built or edited. */
export interface JourneyDraft {
  /** The id that the journey is saved under, so a second save replaces it. */
  readonly id: string;
  readonly name: string;
  readonly legs: readonly JourneyLeg[];
  /** The ends that the rider picked, which guide the leg picker. */
  readonly origin: PickedStop | null;
  readonly destination: PickedStop | null;
  /** The index at which the next leg is inserted; null if none is missing. */
  readonly gapIndex: number | null;
  /** Where the next leg starts, if not at the end of the one before it. */
  readonly gapStartStop: PickedStop | null;
  /** The board stop chosen in Route Detail, until the leg is ended there. */
  readonly boardVisit: StopVisit | null;
}

/** The part of a draft that the leg picker fills. */
export interface DraftGap {
  readonly legIndex: number;
  readonly from: PickedStop;
  readonly to: PickedStop | null;
}

export type DraftError = LegError | 'tooManyLegs' | 'noBoardStop' | 'lastStop';

export function createDraft({
  id,
  name = '',
  legs = [],
}: Pick<JourneyDraft, 'id'> &
  Partial<Pick<JourneyDraft, 'name' | 'legs'>>): JourneyDraft {
  return {
    id,
    name,
    legs,
    origin: null,
    destination: null,
    gapIndex: legs.length === 0 ? 0 : null,
    gapStartStop: null,
    boardVisit: null,
  };
}

/** Moves the gap to `gapIndex`, or closes it with null. */
export function setGap(
  draft: JourneyDraft,
  gapIndex: number | null
): JourneyDraft {
  return { ...draft, gapIndex, gapStartStop: null, boardVisit: null };
}

function getGapEnd(draft: JourneyDraft, gapIndex: number): PickedStop | null {
  const nextLeg = draft.legs[gapIndex];
  return nextLeg ? getBoardStop(nextLeg) : draft.destination;
}

/** Returns null if no leg is missing, or if its start is not known yet. */
export function getGap(draft: JourneyDraft): DraftGap | null {
  const { gapIndex, gapStartStop, legs, origin } = draft;
  if (gapIndex === null) return null;
  const previousLeg = legs[gapIndex - 1];
  const from =
    gapStartStop ?? (previousLeg ? getAlightStop(previousLeg) : origin);
  return from && { legIndex: gapIndex, from, to: getGapEnd(draft, gapIndex) };
}

/** The origin follows the first leg, unless a leg is missing before it. */
export function getOrigin(draft: JourneyDraft): PickedStop | null {
  const firstLeg = draft.legs[0];
  return firstLeg && draft.gapIndex !== 0
    ? getBoardStop(firstLeg)
    : draft.origin;
}

/** The destination follows the last leg, unless a leg is missing after it. */
export function getDestination(draft: JourneyDraft): PickedStop | null {
  const lastLeg = draft.legs.at(-1);
  return lastLeg && draft.gapIndex !== draft.legs.length
    ? getAlightStop(lastLeg)
    : draft.destination;
}

function isGapFar(draft: JourneyDraft, gapIndex: number): boolean {
  const from = draft.legs[gapIndex - 1]?.alightStop;
  const to = getGapEnd(draft, gapIndex);
  return from && to ? getDistanceMeters(from, to) > MAX_TRANSFER_METERS : false;
}

/** Opens the gap after `legIndex`, else after the last leg, if over 300 m. */
function openNextGap(draft: JourneyDraft, legIndex: number): JourneyDraft {
  const gapIndex = [legIndex + 1, draft.legs.length].find((index) =>
    isGapFar(draft, index)
  );
  return setGap(draft, gapIndex ?? null);
}

function replaceLeg(
  draft: JourneyDraft,
  legIndex: number,
  leg: JourneyLeg
): JourneyDraft {
  const legs = reindexLegs(
    draft.legs.map((other, index) => (index === legIndex ? leg : other))
  );
  return openNextGap({ ...draft, legs }, legIndex);
}

/** Inserts a leg at the gap, or after the last leg if there is no gap. */
export function addLeg(
  catalog: Catalog,
  draft: JourneyDraft,
  selection: LegSelection
): Result<JourneyDraft, DraftError> {
  if (draft.legs.length >= MAX_LEG_COUNT) return err('tooManyLegs');
  const legIndex = draft.gapIndex ?? draft.legs.length;
  return createJourneyLeg(catalog, selection).map((leg) => {
    const legs = [...draft.legs];
    legs.splice(legIndex, 0, leg);
    return openNextGap({ ...draft, legs: reindexLegs(legs) }, legIndex);
  });
}

/** Leaves a gap between the removed leg's stops. */
export function removeLeg(draft: JourneyDraft, legIndex: number): JourneyDraft {
  const legs = reindexLegs(draft.legs.filter((_, index) => index !== legIndex));
  const isLastLeg = legIndex === legs.length;
  return setGap(
    {
      ...draft,
      legs,
      origin: draft.origin ?? getOrigin(draft),
      destination:
        draft.destination ?? (isLastLeg ? getDestination(draft) : null),
    },
    legIndex
  );
}

export function changeAlightStop(
  catalog: Catalog,
  draft: JourneyDraft,
  { leg, alightStopIndex }: { leg: JourneyLeg; alightStopIndex: number }
): Result<JourneyDraft, DraftError> {
  return createJourneyLeg(catalog, { ...leg, alightStopIndex }).map(
    (changedLeg) => replaceLeg(draft, leg.index, changedLeg)
  );
}

function findLegOnSameRoute(
  catalog: Catalog,
  leg: JourneyLeg,
  { from = getBoardStop(leg), to = getAlightStop(leg) }
): JourneyLeg | undefined {
  const route = catalog.getRoute(leg.routeId);
  return selectNearestLeg(
    findLegMatches(catalog, {
      routes: route ? [route] : [],
      from,
      to,
      radiusMeters: SAME_STOP_RADIUS_METERS,
    })
  );
}

/** Boards the first leg at `stop` if it calls there, else opens a gap. */
export function setOrigin(
  catalog: Catalog,
  draft: JourneyDraft,
  stop: PickedStop
): JourneyDraft {
  const origin = toPickedStop(stop);
  const firstLeg = draft.legs[0];
  const movedLeg =
    firstLeg && findLegOnSameRoute(catalog, firstLeg, { from: origin });
  return movedLeg
    ? replaceLeg({ ...draft, origin }, 0, movedLeg)
    : setGap({ ...draft, origin }, 0);
}

/** Ends the last leg at `stop` if it calls there, else opens a gap. */
export function setDestination(
  catalog: Catalog,
  draft: JourneyDraft,
  stop: PickedStop
): JourneyDraft {
  const destination = toPickedStop(stop);
  const lastLeg = draft.legs.at(-1);
  if (!lastLeg) return { ...draft, destination };
  const movedLeg = findLegOnSameRoute(catalog, lastLeg, { to: destination });
  return movedLeg
    ? replaceLeg({ ...draft, destination }, lastLeg.index, movedLeg)
    : setGap({ ...draft, destination }, draft.legs.length);
}

/** Starts the missing leg at `stop`, however far it is from the leg before. */
export function setGapStart(
  draft: JourneyDraft,
  stop: PickedStop
): JourneyDraft {
  const startStop = toPickedStop(stop);
  const gapIndex = draft.gapIndex ?? draft.legs.length;
  const gapDraft = setGap(draft, gapIndex);
  return gapIndex === 0
    ? { ...gapDraft, origin: startStop }
    : { ...gapDraft, gapStartStop: startStop };
}

/** Starts a leg at `visit`, replacing a board stop that has no leg yet. */
export function boardAtVisit(
  catalog: Catalog,
  draft: JourneyDraft,
  { routeId, stopId, stopIndex }: StopVisit
): Result<JourneyDraft, DraftError> {
  if (draft.legs.length >= MAX_LEG_COUNT) return err('tooManyLegs');
  const stopIds = catalog.getRoute(routeId)?.stopIds ?? [];
  const stop = catalog.getStop(stopId);
  if (!stop || stopIds[stopIndex] !== stopId) return err('stopNotOnRoute');
  if (stopIndex === stopIds.length - 1) return err('lastStop');
  const boardVisit = { routeId, stopId, stopIndex };
  return ok({ ...setGapStart(draft, stop), boardVisit });
}

/** Ends the leg that {@link boardAtVisit} started. */
export function alightAtVisit(
  catalog: Catalog,
  draft: JourneyDraft,
  visit: StopVisit
): Result<JourneyDraft, DraftError> {
  const { boardVisit } = draft;
  const stopIds = catalog.getRoute(boardVisit?.routeId ?? '')?.stopIds ?? [];
  if (!boardVisit || stopIds[boardVisit.stopIndex] !== boardVisit.stopId) {
    return err('noBoardStop');
  }
  // The rider can switch to another variant of the route in between.
  const sameRouteVisit = catalog
    .getEquivalentVisits(boardVisit)
    .find(({ routeId }) => routeId === visit.routeId);
  if (!sameRouteVisit) return err('stopNotOnRoute');
  return addLeg(catalog, draft, {
    routeId: visit.routeId,
    boardStopIndex: sameRouteVisit.stopIndex,
    alightStopIndex: visit.stopIndex,
  });
}

/** Opens a gap after the last leg, and clears a destination it has reached. */
export function extendDraft(
  draft: JourneyDraft
): Result<JourneyDraft, DraftError> {
  if (draft.legs.length >= MAX_LEG_COUNT) return err('tooManyLegs');
  const gapIndex = draft.legs.length;
  const destination = isGapFar(draft, gapIndex) ? draft.destination : null;
  return ok(setGap({ ...draft, destination }, gapIndex));
}

/** Returns whether leaving `draft` would lose something that the rider entered. */
export function hasDraftChanges(
  draft: JourneyDraft,
  initialDraft: JourneyDraft
): boolean {
  const describeInput = (input: JourneyDraft): string =>
    JSON.stringify([input.name, input.legs, input.origin, input.destination]);
  return describeInput(draft) !== describeInput(initialDraft);
}
