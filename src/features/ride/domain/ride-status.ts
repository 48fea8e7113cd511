import type { Coordinates } from '@/core/geo/coordinates';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import type { JourneyLeg } from '@/features/journeys/domain/models';

import { getRemainingStops, type LegStop } from './leg-path';
import type { RideEnvironment, RideSession } from './models';
import { ADVANCE_NOTICE_METERS } from './prompts';
import { getCurrentLeg, hasPromptFired } from './ride-session';
import { synchronizeSession } from './synchronize-session';
import {
  estimateOffsetMeters,
  estimateRemainingMinutes,
  getPositionSource,
  type PositionSource,
} from './time-estimate';

export type RidePhase =
  /** Before the departure of the first leg's bus. */
  | 'waiting'
  /** Before the departure of a later leg's bus. */
  | 'transfer'
  | 'riding'
  /** A prompt has fired, and at most 3 km remain. */
  | 'approaching'
  | 'arrived'
  | 'passed'
  | 'cancelled'
  | 'expired';

/** What the screen shows of a ride. */
export interface RideStatus {
  readonly phase: RidePhase;
  /** Null before the departure. */
  readonly positionSource: PositionSource | null;
  readonly leg: JourneyLeg;
  readonly previousLeg: JourneyLeg | null;
  readonly nextLeg: JourneyLeg | null;
  /** Whether the previous leg's bus went past its alight stop. */
  readonly hasPassedTransferStop: boolean;
  /** From the board stop to the alight stop. */
  readonly stops: readonly LegStop[];
  /** Null after the arrival. */
  readonly nextStop: LegStop | null;
  /** Includes the alight stop. */
  readonly remainingStopCount: number;
  readonly remainingMeters: number;
  /** Whether the route has no shape or the position is not from a fix. */
  readonly isApproximate: boolean;
  /** Unrounded, and without the wait for the bus. */
  readonly remainingMinutes: number;
  /** The bus on the path; the board stop before the departure. */
  readonly position: Coordinates;
}

export function getRideStatus(
  storedSession: RideSession,
  context: Pick<RideEnvironment, 'catalog' | 'nowMs'>
): RideStatus {
  const { session, path } = synchronizeSession(storedSession, context);
  const { legs, legIndex } = session;
  const hasArrived = session.state === 'arrived';
  const offsetMeters = hasArrived
    ? path.lengthMeters
    : Math.min(estimateOffsetMeters(session, path), path.lengthMeters);
  const remainingMeters = path.lengthMeters - offsetMeters;
  const stopsAhead = hasArrived ? [] : getRemainingStops(path, offsetMeters);
  const positionSource = getPositionSource(session);

  return {
    phase: getPhase(session, remainingMeters),
    positionSource,
    leg: getCurrentLeg(session),
    previousLeg: legs[legIndex - 1] ?? null,
    nextLeg: legs[legIndex + 1] ?? null,
    hasPassedTransferStop: hasPromptFired(session, 'passed', legIndex - 1),
    stops: path.stops,
    nextStop: stopsAhead[0] ?? null,
    remainingStopCount: stopsAhead.length,
    remainingMeters,
    isApproximate:
      path.isApproximate ||
      (positionSource !== null && positionSource !== 'location'),
    remainingMinutes: estimateRemainingMinutes(session, path, offsetMeters),
    position: getPositionAtOffset(path, offsetMeters),
  };
}

function getPhase(session: RideSession, remainingMeters: number): RidePhase {
  switch (session.state) {
    case 'idle':
      return session.legIndex === 0 ? 'waiting' : 'transfer';
    case 'riding':
      return 'riding';
    case 'approaching':
      return remainingMeters > ADVANCE_NOTICE_METERS ? 'riding' : 'approaching';
    case 'arrived':
      return hasPromptFired(session, 'passed') ? 'passed' : 'arrived';
    case 'cancelled':
      return hasPromptFired(session, 'expired') ? 'expired' : 'cancelled';
  }
}
