import {
  type Coordinates,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import type { RoutePath } from '@/features/catalog/domain/route-geometry';
import type { JourneyLeg } from '@/features/journeys/domain/models';
import type { LocationFix } from '@/features/ride/domain/models';

import { createBusMotion } from './bus-motion';
import type { Random } from './random';

const NOISE_METERS = 15;
const OUTLIER_PROBABILITY = 0.02;
const OUTLIER_METERS = 150;
const DROPOUT_PROBABILITY = 0.005;
const MAX_DROPOUT_MS = 90 * SECOND_MS;
const OVERRUN_MS = 120 * SECOND_MS;

export interface TracePoint {
  readonly timeMs: number;
  /** The bus's true offset along the route's shape. */
  readonly offsetMeters: number;
  /** Null during a dropout. */
  readonly fix: LocationFix | null;
  readonly isOutlier: boolean;
}

/** Returns what a phone reports from the board stop until after the alight stop. */
export function createGpsTrace(
  path: RoutePath,
  leg: JourneyLeg,
  random: Random
): TracePoint[] {
  const motion = createBusMotion(
    path.stopOffsetsMeters.slice(leg.boardStopIndex),
    random
  );
  const arrivalMs =
    motion.stopTimesMs[leg.alightStopIndex - leg.boardStopIndex] ?? 0;
  const intervalMs = (random.drawBoolean(0.5) ? 5 : 10) * SECOND_MS;

  const trace: TracePoint[] = [];
  let dropoutEndMs = 0;
  for (let timeMs = 0; timeMs <= arrivalMs + OVERRUN_MS; timeMs += intervalMs) {
    if (timeMs >= dropoutEndMs && random.drawBoolean(DROPOUT_PROBABILITY)) {
      dropoutEndMs = timeMs + random.drawUniform(0, MAX_DROPOUT_MS);
    }
    const offsetMeters = motion.getOffsetMeters(timeMs);
    const isOutlier = random.drawBoolean(OUTLIER_PROBABILITY);
    const { lat, lng } = addError(
      getPositionAtOffset(path, offsetMeters),
      isOutlier,
      random
    );
    // An outlier reports the usual accuracy, so the engine cannot filter by it.
    const fix = { lat, lng, accuracyMeters: NOISE_METERS, timestampMs: timeMs };
    trace.push({
      timeMs,
      offsetMeters,
      fix: timeMs < dropoutEndMs ? null : fix,
      isOutlier,
    });
  }
  return trace;
}

function addError(
  { lat, lng }: Coordinates,
  isOutlier: boolean,
  random: Random
): Coordinates {
  const angle = random.drawUniform(0, 2 * Math.PI);
  const jumpMeters = isOutlier ? OUTLIER_METERS : 0;
  const northMeters =
    random.drawNormal(NOISE_METERS) + jumpMeters * Math.sin(angle);
  const eastMeters =
    random.drawNormal(NOISE_METERS) + jumpMeters * Math.cos(angle);
  return {
    lat: lat + northMeters / METERS_PER_DEGREE_LAT,
    lng: lng + eastMeters / METERS_PER_DEGREE_LNG,
  };
}
