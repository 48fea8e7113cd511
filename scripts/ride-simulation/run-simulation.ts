import type { Catalog } from '@/features/catalog/domain/catalog';
import { getRoutePath } from '@/features/catalog/domain/route-geometry';
import { createJourneyLeg } from '@/features/journeys/domain/journey-leg';
import type { JourneyLeg } from '@/features/journeys/domain/models';

import { createGpsTrace } from './gps-trace';
import { createRoadTruth, createStopLineTruth } from './ground-truth';
import type { SimulationOptions } from './options';
import { createRandom, type Random } from './random';
import { replayTrace } from './replay-trace';
import { addScores, EMPTY_SCORE, type Score, scoreLeg } from './score-leg';

/** Returns the id of every route that has a shape, in a stable order. */
export function listShapedRouteIds(catalog: Catalog): string[] {
  const routeIds = catalog
    .listStopPositions()
    .flatMap(({ id }) => catalog.getVisits(id))
    .map(({ routeId }) => routeId);
  return [...new Set(routeIds)]
    .filter((routeId) => catalog.getShapeCoords(routeId))
    .sort();
}

/** Rides random legs, taking the routes in turn so that each has its share. */
export function runSimulation(
  catalog: Catalog,
  { seed, legCount, areShapesHidden }: Omit<SimulationOptions, 'isJson'>
): Score {
  const routeIds = listShapedRouteIds(catalog);
  if (routeIds.length === 0)
    throw new Error('catalog has no route with a shape');
  const engineCatalog: Catalog = areShapesHidden
    ? { ...catalog, getShapeCoords: () => undefined }
    : catalog;

  const random = createRandom(String(seed));
  const firstRouteIndex = random.drawIndex(routeIds.length);
  let score = EMPTY_SCORE;
  for (let index = 0; index < legCount; index++) {
    const routeId = routeIds[(firstRouteIndex + index) % routeIds.length] ?? '';
    const path = getRoutePath(catalog, routeId);
    if (!path) throw new Error(`route ${routeId} has a shape but no path`);

    const leg = drawLeg(catalog, routeId, random);
    const trace = createGpsTrace(path, leg, random);
    const truth = areShapesHidden
      ? createStopLineTruth(catalog, path, leg)
      : createRoadTruth(path, leg);
    const prompts = replayTrace(engineCatalog, leg, trace);
    score = addScores(score, scoreLeg(prompts, trace, truth));
  }
  return score;
}

/** Draws uniformly from the pairs of the route's stops that have a record. */
function drawLeg(
  catalog: Catalog,
  routeId: string,
  random: Random
): JourneyLeg {
  const stopIndexes = (catalog.getRoute(routeId)?.stopIds ?? []).flatMap(
    (stopId, index) => (catalog.getStop(stopId) ? [index] : [])
  );
  const takeStopIndex = () =>
    stopIndexes.splice(random.drawIndex(stopIndexes.length), 1)[0] ?? 0;
  const pair = [takeStopIndex(), takeStopIndex()];
  const leg = createJourneyLeg(catalog, {
    routeId,
    boardStopIndex: Math.min(...pair),
    alightStopIndex: Math.max(...pair),
  });
  if (leg.isErr()) {
    throw new Error(`stops ${pair} of ${routeId} form no leg: ${leg.error}`);
  }
  return leg.value;
}
