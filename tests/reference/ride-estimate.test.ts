import { getFeedStopId } from '@/features/catalog/domain/identifiers';
import { getStopCount } from '@/features/journeys/domain/journey-leg';
import type { LegSelection } from '@/features/journeys/domain/models';
import { estimateRideMinutes } from '@/features/journeys/domain/ride-estimate';

import {
  readReferenceNetwork,
  readReferenceText,
} from '../../scripts/reference-server/reference-network';
import { createRandom } from '../../scripts/ride-simulation/random';
import { getCatalogRouteId, loadBuiltCatalog } from '../support/built-catalog';

const LEG_COUNT = 5_000;
/** The p90 of one sample varies by about 0.5 min either way with the seed. */
const SAMPLE_COUNT = 21;

interface TimedLeg extends LegSelection {
  readonly actualMinutes: number;
}

interface SegmentTime {
  readonly fromStopId: string;
  readonly toStopId: string;
  readonly seconds: number;
}

const catalog = loadBuiltCatalog();

function readSegmentSeconds(): Map<string, number> {
  const segmentTimes: SegmentTime[] = JSON.parse(
    readReferenceText('network/segment-times.json.gz')
  );
  return new Map(
    segmentTimes.map(({ fromStopId, toStopId, seconds }) => [
      `${fromStopId} ${toStopId}`,
      seconds,
    ])
  );
}

const segmentSeconds = readSegmentSeconds();
const routeIds = [
  ...new Set(
    readReferenceNetwork()
      .routes.filter(({ isFeedRoute }) => isFeedRoute)
      .map((route) => getCatalogRouteId(catalog, route))
  ),
];

function getQuantile(values: number[], fraction: number): number {
  return values.sort((first, second) => first - second)[
    Math.floor(values.length * fraction)
  ]!;
}

/** Draws a route, then two distinct stops; redraws if a segment has no time. */
function drawTimedLegs(seed: string): TimedLeg[] {
  const random = createRandom(seed);
  const legs = [];
  while (legs.length < LEG_COUNT) {
    const routeId = routeIds[random.drawIndex(routeIds.length)]!;
    const stopIds = catalog.getRoute(routeId)!.stopIds.map(getFeedStopId);
    const firstIndex = random.drawIndex(stopIds.length);
    const indexOffset = 1 + random.drawIndex(stopIds.length - 1);
    const indexes = [firstIndex, (firstIndex + indexOffset) % stopIds.length];
    const boardStopIndex = Math.min(...indexes);
    const alightStopIndex = Math.max(...indexes);
    let actualSeconds = 0;
    for (let index = boardStopIndex; index < alightStopIndex; index++) {
      actualSeconds +=
        segmentSeconds.get(`${stopIds[index]} ${stopIds[index + 1]}`) ?? NaN;
    }
    if (actualSeconds > 0) {
      legs.push({
        routeId,
        boardStopIndex,
        alightStopIndex,
        actualMinutes: actualSeconds / 60,
      });
    }
  }
  return legs;
}

const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
  drawTimedLegs(String(index + 1))
);

/** Returns the median of the samples' p90 errors. */
function getP90ErrorMinutes(estimate: (leg: TimedLeg) => number): number {
  const p90Errors = samples.map((legs) =>
    getQuantile(
      legs.map((leg) => Math.abs(estimate(leg) - leg.actualMinutes)),
      0.9
    )
  );
  return getQuantile(p90Errors, 0.5);
}

it('has a p90 error under 8 min on 5,000 random legs', () => {
  expect(
    getP90ErrorMinutes((leg) => estimateRideMinutes(catalog, leg))
  ).toBeLessThan(8);
});

it('draws legs on which the plain stop count has a p90 error over 15 min', () => {
  expect(getP90ErrorMinutes((leg) => 1.5 * getStopCount(leg))).toBeGreaterThan(
    15
  );
});
