import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from '../leg-path';
import type { OffsetSample } from '../models';
import { getMaxTravelMeters } from './path-matcher';

/** The bus has left the board stop once it is this far past it. */
export const DEPARTURE_OFFSET_METERS = 50;

const MAX_WALKING_METERS_PER_SECOND = 2.5;

/** The advance beyond a walker's that GPS error cannot explain. */
const MIN_EXCESS_ADVANCE_METERS = 80;

/** A leg up to this length ends before the bus's speed can be measured. */
const SHORT_LEG_METERS = 400;

/** Whether the recent samples show a rider who travels on the leg's bus. */
export function hasDeparted(
  path: LegPath,
  samples: readonly OffsetSample[]
): boolean {
  const [previous, latest] = samples.slice(-2);
  if (!previous || !latest) return false;

  const minOffsetMeters = Math.min(
    DEPARTURE_OFFSET_METERS,
    path.lengthMeters / 2
  );
  if (latest.offsetMeters <= minOffsetMeters) return false;

  // Two samples must agree, since one outlier looks like a departure.
  return samples.slice(0, -2).some((origin) => {
    if (path.lengthMeters <= SHORT_LEG_METERS) {
      const isFromBoardStop = origin.offsetMeters < minOffsetMeters / 2 + 5;
      if (isFromBoardStop && previous.offsetMeters > minOffsetMeters / 2) {
        return true;
      }
    }
    return (
      getExcessAdvanceMeters(origin, latest) > MIN_EXCESS_ADVANCE_METERS &&
      getExcessAdvanceMeters(origin, previous) > MIN_EXCESS_ADVANCE_METERS / 2
    );
  });
}

/** Returns how much further than a walker the rider moved; 0 for a jump. */
function getExcessAdvanceMeters(from: OffsetSample, to: OffsetSample): number {
  const advanceMeters = to.offsetMeters - from.offsetMeters;
  const durationMs = to.timeMs - from.timeMs;
  if (advanceMeters > getMaxTravelMeters(durationMs)) return 0;
  return (
    advanceMeters - (MAX_WALKING_METERS_PER_SECOND * durationMs) / SECOND_MS
  );
}
