import { getDistanceMeters } from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from '../leg-path';
import type { PositionSample } from '../models';
import { getMaxTravelMeters } from './path-matcher';

const DEPARTURE_OFFSET_METERS = 50;
const MIN_ORIGIN_COUNT = 2;
const MAX_WALKING_METERS_PER_SECOND = 2;

/** The advance beyond a walker's that GPS error cannot explain. */
const MIN_EXCESS_ADVANCE_METERS = 80;

/** This near the alight stop, there is no time left to measure the speed. */
const SHORT_LEG_METERS = 300;

/** The share of a threshold that the sample before the latest must meet. */
const CONFIRMATION_RATIO = 0.4;

/** A bus that pulls away from a stop is no faster than this. */
const MAX_STARTING_METERS_PER_SECOND = 15;
const STEP_TOLERANCE_METERS = 40;

interface Movement {
  readonly origin: PositionSample;
  readonly previous: PositionSample;
  readonly latest: PositionSample;
}

/**
 * Whether the recent samples show a rider who travels on the leg's bus. Two
 * samples must agree at each end, since one outlier looks like a departure.
 */
export function hasDeparted(
  path: LegPath,
  samples: readonly PositionSample[]
): boolean {
  const [previous, latest] = samples.slice(-2);
  const earlierSamples = samples.slice(0, -2);
  if (!previous || !latest || earlierSamples.length === 0) return false;
  if (latest.offsetMeters <= getDepartureOffsetMeters(path)) return false;

  const isNearEnd = path.lengthMeters - latest.offsetMeters <= SHORT_LEG_METERS;
  const origins = earlierSamples.filter((origin) => {
    const movement = { origin, previous, latest };
    return (
      isFasterThanWalking(movement) ||
      (isNearEnd && hasLeftBoardStop(path, movement))
    );
  });
  return origins.length >= Math.min(MIN_ORIGIN_COUNT, earlierSamples.length);
}

/** Returns the offset beyond which the bus has left the board stop. */
export function getDepartureOffsetMeters({ lengthMeters }: LegPath): number {
  return Math.min(DEPARTURE_OFFSET_METERS, lengthMeters / 2);
}

function isFasterThanWalking({ origin, previous, latest }: Movement): boolean {
  return (
    getExcessMeters(origin, previous) >
      MIN_EXCESS_ADVANCE_METERS * CONFIRMATION_RATIO &&
    getExcessMeters(origin, latest) > MIN_EXCESS_ADVANCE_METERS
  );
}

function hasLeftBoardStop(
  path: LegPath,
  { origin, previous, latest }: Movement
): boolean {
  const departureMeters = getDepartureOffsetMeters(path);
  const maxStepMeters =
    STEP_TOLERANCE_METERS +
    MAX_STARTING_METERS_PER_SECOND * getIntervalSeconds(previous, latest);
  return (
    getDistanceMeters(previous, latest) <= maxStepMeters &&
    getClearanceMeters(path, origin) <= departureMeters / 2 &&
    getClearanceMeters(path, previous) > departureMeters * CONFIRMATION_RATIO &&
    getClearanceMeters(path, latest) > departureMeters &&
    getAdvanceMeters(origin, latest) > 0
  );
}

/** Returns how much further the rider advanced than a walker can. */
function getExcessMeters(from: PositionSample, to: PositionSample): number {
  return (
    getAdvanceMeters(from, to) -
    MAX_WALKING_METERS_PER_SECOND * getIntervalSeconds(from, to)
  );
}

/** Returns the distance from the board stop, by road or directly if less. */
function getClearanceMeters(path: LegPath, sample: PositionSample): number {
  return Math.min(
    sample.offsetMeters,
    getDistanceMeters(path.boardPosition, sample)
  );
}

/** Returns the forward movement; a switch to a later pass counts as none. */
function getAdvanceMeters(from: PositionSample, to: PositionSample): number {
  const advanceMeters = to.offsetMeters - from.offsetMeters;
  return advanceMeters > getMaxTravelMeters(to.timeMs - from.timeMs)
    ? 0
    : Math.min(advanceMeters, getDistanceMeters(from, to));
}

function getIntervalSeconds(from: PositionSample, to: PositionSample): number {
  return (to.timeMs - from.timeMs) / SECOND_MS;
}
