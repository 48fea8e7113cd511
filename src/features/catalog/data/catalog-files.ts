import { encode } from '@googlemaps/polyline-codec';

import type { FeedId, FeedNetwork } from '../domain/models';
import { mergeServiceHours } from '../domain/schedule';
import { PACKED_FEED_VERSION, type PackedFeed, packFeed } from './packed-feed';
import type { NetworkFacts, RouteDetailsSource } from './route-details';
import { encodeTimetable } from './timetable-codec';

/** Values by route id. Routes with equal values share one entry. */
export interface DetailFile<Value> {
  readonly routeIds: readonly string[];
  readonly valueIndexes: readonly number[];
  readonly values: readonly Value[];
}

export type PackedFares = readonly [
  encodedPositions: string,
  fares: readonly (number | null)[],
];

export type FeedSummary = Pick<PackedFeed, 'feedId' | 'fetchedAt'>;

type FeedFiles = Partial<Record<`feed-${FeedId}.json`, PackedFeed>>;

/** The content of each file of a bundled catalog. */
export interface CatalogFiles extends Readonly<FeedFiles> {
  readonly 'catalog.json': NetworkFacts & {
    readonly version: number;
    readonly feeds: readonly FeedSummary[];
  };
  readonly 'service-hours.json': DetailFile<string>;
  readonly 'timetables.json': DetailFile<string>;
  readonly 'fares.json': DetailFile<PackedFares>;
  readonly 'shapes.json': DetailFile<string>;
}

function createDetailFile<Source, Value>(
  sourcesByRouteId: ReadonlyMap<string, Source> = new Map(),
  encodeValue: (source: Source) => Value
): DetailFile<Value> {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  const valueIndexes = [...sourcesByRouteId.values()].map((source) => {
    const value = encodeValue(source);
    const json = JSON.stringify(value);
    const index = indexesByJson.get(json) ?? values.push(value) - 1;
    indexesByJson.set(json, index);
    return index;
  });
  return { routeIds: [...sourcesByRouteId.keys()], valueIndexes, values };
}

/** Packs a catalog into the files that `readBundledCatalog` reads. */
export function createCatalogFiles(
  networks: readonly FeedNetwork[],
  details: Partial<RouteDetailsSource> = {}
): CatalogFiles {
  const feedFiles: FeedFiles = {};
  for (const network of networks) {
    feedFiles[`feed-${network.feedId}.json`] = packFeed(network);
  }
  return {
    ...feedFiles,
    'catalog.json': {
      version: PACKED_FEED_VERSION,
      feeds: networks.map(({ feedId, fetchedAt }) => ({ feedId, fetchedAt })),
      jointRouteIds: details.jointRouteIds ?? [],
      lwbNumbers: details.lwbNumbers ?? [],
      holidays: details.holidays ?? [],
    },
    'service-hours.json': createDetailFile(
      details.timetablesByRouteId,
      (bands) => encodeTimetable(mergeServiceHours(bands))
    ),
    'timetables.json': createDetailFile(
      details.timetablesByRouteId,
      encodeTimetable
    ),
    'fares.json': createDetailFile(
      details.fareStopsByRouteId,
      (fareStops): PackedFares => [
        encode([...fareStops]),
        fareStops.map(({ fare }) => fare),
      ]
    ),
    'shapes.json': createDetailFile(details.shapesByRouteId, (coords) =>
      encode(coords.map(([lng, lat]) => [lat, lng]))
    ),
  };
}
