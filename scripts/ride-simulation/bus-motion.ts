import { HOUR_MS, SECOND_MS } from '@/core/time/durations';

import type { Random } from './random';

const MIN_METERS_PER_MS = 30_000 / HOUR_MS;
const MAX_METERS_PER_MS = 50_000 / HOUR_MS;
const MIN_WAIT_MS = 20 * SECOND_MS;
const MAX_WAIT_MS = 180 * SECOND_MS;
const DWELL_PROBABILITY = 0.7;
const MIN_DWELL_MS = 10 * SECOND_MS;
const MAX_DWELL_MS = 40 * SECOND_MS;

/** The true motion of a bus, from the time that the rider reaches the stop. */
export interface BusMotion {
  /** The time at which the bus reaches each stop. */
  readonly stopTimesMs: readonly number[];
  readonly getOffsetMeters: (timeMs: number) => number;
}

interface Waypoint {
  readonly timeMs: number;
  readonly offsetMeters: number;
}

/**
 * Waits at the first of `stopOffsetsMeters`, drives each segment at its own
 * speed, dwells at most stops, and stays at the last.
 */
export function createBusMotion(
  stopOffsetsMeters: readonly number[],
  random: Random
): BusMotion {
  const waypoints: Waypoint[] = [];
  const stopTimesMs = stopOffsetsMeters.map((offsetMeters) => {
    const previous = waypoints.at(-1);
    const timeMs = previous
      ? previous.timeMs +
        (offsetMeters - previous.offsetMeters) /
          random.drawUniform(MIN_METERS_PER_MS, MAX_METERS_PER_MS)
      : 0;
    const dwellMs = previous
      ? drawDwellMs(random)
      : random.drawUniform(MIN_WAIT_MS, MAX_WAIT_MS);
    waypoints.push(
      { timeMs, offsetMeters },
      { timeMs: timeMs + dwellMs, offsetMeters }
    );
    return timeMs;
  });
  return {
    stopTimesMs,
    getOffsetMeters: (timeMs) => interpolateOffset(waypoints, timeMs),
  };
}

function drawDwellMs(random: Random): number {
  return random.drawBoolean(DWELL_PROBABILITY)
    ? random.drawUniform(MIN_DWELL_MS, MAX_DWELL_MS)
    : 0;
}

function interpolateOffset(
  waypoints: readonly Waypoint[],
  timeMs: number
): number {
  const endIndex = waypoints.findIndex((waypoint) => waypoint.timeMs > timeMs);
  const start = waypoints[endIndex - 1];
  const end = waypoints[endIndex];
  if (!start || !end) return waypoints.at(-1)?.offsetMeters ?? 0;
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return (
    start.offsetMeters + fraction * (end.offsetMeters - start.offsetMeters)
  );
}
