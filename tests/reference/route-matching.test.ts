import { readFileSync } from 'node:fs';

import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import { unpackFeed } from '@/features/catalog/data/packed-feed';

import { fetchShapes } from '../../scripts/catalog/transport-department/csdi-shapes';
import { CSDI_DATASET_IDS } from '../../scripts/catalog/transport-department/endpoints';
import { parseGtfs } from '../../scripts/catalog/transport-department/gtfs';
import { locateRoutes } from '../../scripts/catalog/transport-department/located-route';
import { matchPatterns } from '../../scripts/catalog/transport-department/match-patterns';
import { matchShapes } from '../../scripts/catalog/transport-department/match-shapes';
import { startLoopbackServer } from '../../scripts/reference-server/loopback-server';
import {
  getReferencePath,
  readReferenceNetwork,
  readReferenceText,
  type ReferenceRoute,
} from '../../scripts/reference-server/reference-network';
import { loadBundledCatalog } from '../../scripts/support/load-catalog';
import { getCatalogRouteId, loadBuiltCatalog } from '../support/built-catalog';

const catalog = loadBuiltCatalog();
const routes = locateRoutes(
  loadBundledCatalog().bundledCatalog.feeds.map(unpackFeed)
);
const allRecords = readReferenceNetwork().routes;
const records = allRecords.filter(({ isFeedRoute }) => isFeedRoute);
const getRouteId = (record: ReferenceRoute) =>
  getCatalogRouteId(catalog, record);

describe('matching to the GTFS', () => {
  const patterns = parseGtfs(
    readFileSync(getReferencePath('feeds/recorded/td/gtfs.zip'))
  );
  const matchesByRouteId = matchPatterns(routes, patterns);

  it('finds the GTFS route of at least 99% of the routes in that edition', () => {
    const gtfsRouteIds = new Set(patterns.map(({ routeId }) => routeId));
    const listedRecords = records.filter(({ gtfsRouteId }) =>
      gtfsRouteIds.has(gtfsRouteId ?? '')
    );

    const matchedRecords = listedRecords.filter(
      (record) =>
        matchesByRouteId.get(getRouteId(record))?.[0].pattern.routeId ===
        record.gtfsRouteId
    );

    expect(listedRecords.length).toBeGreaterThan(3000);
    expect(matchedRecords.length / listedRecords.length).toBeGreaterThanOrEqual(
      0.99
    );
  });

  it('matches no route to a pattern that runs between its termini in reverse', () => {
    const isNear = (first?: Coordinates, second?: Coordinates) =>
      getDistanceMeters(first!, second!) < 300;

    const reversedMatches = [...matchesByRouteId.values()]
      .map(([bestMatch]) => bestMatch)
      .filter(
        ({ route, pattern }) =>
          isNear(route.stops[0], pattern.stops.at(-1)) &&
          isNear(route.stops.at(-1), pattern.stops[0]) &&
          getDistanceMeters(route.stops[0], route.stops.at(-1)!) > 300
      );

    expect(reversedMatches.map(({ route }) => route.id)).toEqual([]);
  });

  it('matches no route to both directions of a GTFS route', () => {
    const ambiguousRouteIds = [...matchesByRouteId]
      .filter(
        ([, matches]) =>
          new Set(matches.map(({ pattern }) => pattern.routeId)).size <
          matches.length
      )
      .map(([routeId]) => routeId);

    expect(ambiguousRouteIds).toEqual([]);
  });
});

describe('the recorded CSDI features', () => {
  it('match the bus direction and the minibus loop that they describe', async () => {
    const createRoute = (datasetId: string, shapeKey: string) => ({
      service: 'transportDepartment' as const,
      pattern: new RegExp(datasetId),
      createReply: () => ({
        body: readReferenceText(
          `feeds/recorded/td/reshaped-shape-${shapeKey}.json`
        ),
      }),
    });
    const server = await startLoopbackServer({
      routes: [
        createRoute(CSDI_DATASET_IDS.bus, '1001-O'),
        createRoute(CSDI_DATASET_IDS.minibus, '2000410-O'),
      ],
    });

    const shapes = await fetchShapes(
      createAxiosHttpClient(),
      server.getBaseUrl('transportDepartment')
    ).finally(server.close);

    expect([...matchShapes(routes, shapes).keys()]).toEqual([
      'kmb-1-out-1',
      'gmb-2000410-1',
    ]);
  });
});

describe('joint routes', () => {
  const recordsById = new Map(allRecords.map((record) => [record.id, record]));
  const getGroup = (record: ReferenceRoute) =>
    catalog.getRouteGroup(getRouteId(record));

  it('merge at least 98% of the pairs that both feeds list', () => {
    const pairs = records.flatMap((record) => {
      const partner = recordsById.get(record.partnerRouteId ?? '');
      return record.feed === 'kmb' && partner?.isFeedRoute
        ? [[record, partner]]
        : [];
    });

    const mergedPairs = pairs.filter(
      ([record, partner]) => getGroup(record) === getGroup(partner)
    );

    expect(pairs.length).toBeGreaterThan(140);
    expect(mergedPairs.length / pairs.length).toBeGreaterThanOrEqual(0.98);
  });

  it('merge no unrelated routes that share a number', () => {
    const jointNumbers = new Set(
      allRecords.filter(({ isJoint }) => isJoint).map(({ number }) => number)
    );

    const wronglyMerged = records.filter(
      (record) =>
        !jointNumbers.has(record.number) &&
        getGroup(record)?.operatorIds.length !== 1
    );

    expect(wronglyMerged.map(({ id }) => id)).toEqual([]);
  });
});

describe('the built catalog', () => {
  it('tells Long Win from KMB on every route', () => {
    const mislabeled = records.filter(
      (record) =>
        catalog.getRoute(getRouteId(record))?.operatorId !== record.operator
    );

    expect(mislabeled.map(({ id }) => id)).toEqual([]);
  });

  it('has a shape for at least 99% of the routes that have a published one', () => {
    const shapedRecords = records.filter(({ shapeKey }) => shapeKey);

    const matchedRecords = shapedRecords.filter((record) =>
      catalog.getShapeCoords(getRouteId(record))
    );

    expect(matchedRecords.length / shapedRecords.length).toBeGreaterThanOrEqual(
      0.99
    );
  });

  // The recorded GTFS edition is 18 months older than the reference fares.
  it('has fares within 15% of the reference at 98% of the stops', () => {
    const errors = records
      .filter(({ feed }) => feed === 'kmb')
      .flatMap((record) =>
        (record.fares ?? []).flatMap((expectedFare, stopIndex) => {
          const stopId = `kmb-${record.stopIds[stopIndex]}`;
          const fare = catalog.getFare({
            routeId: getRouteId(record),
            stopId,
            stopIndex,
          });
          return fare === undefined ? [] : Math.abs(fare / expectedFare - 1);
        })
      );

    expect(
      errors.filter((error) => error < 0.15).length / errors.length
    ).toBeGreaterThanOrEqual(0.98);
  });
});
