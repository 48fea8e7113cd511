import { array, object, type Schema, string } from 'yup';

import { getStopCount } from './journey-leg';
import { rideMinutesSchema } from './journey-leg-schema';
import type { JourneyLeg } from './models';

const RIDE_TIMES_PER_LEG = 5;
export const MAX_HISTORY_LEG_COUNT = 200;

interface LegHistory {
  readonly legKey: string;
  /** The last five rides, oldest first. */
  readonly rideMinutes: readonly number[];
}

/** The legs that have been ridden, least recent first. */
export type RideHistory = readonly LegHistory[];

export const rideHistorySchema: Schema<RideHistory> = array(
  object({
    legKey: string().required(),
    rideMinutes: array(rideMinutesSchema).min(1).required(),
  }).required()
).required();

/** The stop count tells apart two visits of one stop; indexes can shift. */
function getLegKey(leg: JourneyLeg): string {
  const { routeId, boardStopId, alightStopId } = leg;
  return [routeId, boardStopId, alightStopId, getStopCount(leg)].join(' ');
}

function getRideTimes(
  history: RideHistory,
  leg: JourneyLeg
): readonly number[] {
  const legKey = getLegKey(leg);
  return history.find((entry) => entry.legKey === legKey)?.rideMinutes ?? [];
}

function getMedian(values: readonly number[]): number | undefined {
  const sortedValues = [...values].sort((first, second) => first - second);
  const lower = sortedValues[Math.floor((values.length - 1) / 2)];
  const upper = sortedValues[Math.floor(values.length / 2)];
  return lower === undefined || upper === undefined
    ? undefined
    : (lower + upper) / 2;
}

/** Ignores a `rideMinutes` that is not positive, or exceeds a day. */
export function addRideTime(
  history: RideHistory,
  leg: JourneyLeg,
  rideMinutes: number
): RideHistory {
  if (!rideMinutesSchema.isValidSync(rideMinutes)) return history;
  const legKey = getLegKey(leg);
  const rideTimes = [...getRideTimes(history, leg), rideMinutes];
  return [
    ...history.filter((entry) => entry.legKey !== legKey),
    { legKey, rideMinutes: rideTimes.slice(-RIDE_TIMES_PER_LEG) },
  ].slice(-MAX_HISTORY_LEG_COUNT);
}

/** Replaces the estimate of each ridden leg with the median of its times. */
export function applyRideHistory(
  history: RideHistory,
  legs: readonly JourneyLeg[]
): JourneyLeg[] {
  return legs.map((leg) => {
    const rideMinutesEstimate = getMedian(getRideTimes(history, leg));
    return rideMinutesEstimate ? { ...leg, rideMinutesEstimate } : leg;
  });
}
