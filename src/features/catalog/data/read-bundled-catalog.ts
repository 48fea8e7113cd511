import { decode } from '@googlemaps/polyline-codec';

import type { LngLat } from '@/core/geo/coordinates';

import type { FareStop } from '../domain/fares';
import { memoize } from '../domain/memoize';
import type {
  CatalogFiles,
  DetailFile,
  FeedSummary,
  PackedFares,
} from './catalog-files';
import { PACKED_FEED_VERSION, type PackedFeed } from './packed-feed';
import type { BundledCatalog } from './route-details';
import { decodeTimetable } from './timetable-codec';

function decodeFareStops([encodedPositions, fares]: PackedFares): FareStop[] {
  return decode(encodedPositions).map(([lat, lng], index) => ({
    lat,
    lng,
    fare: fares[index] ?? null,
  }));
}

function decodeShape(encodedShape: string): LngLat[] {
  return decode(encodedShape).map(([lat, lng]) => [lng, lat]);
}

/**
 * Loads the feed's file when its content is first read. After the first daily
 * refresh a cached feed replaces it, and the file is never parsed.
 */
function createLazyFeed(
  { feedId, fetchedAt }: FeedSummary,
  loadFile: (fileName: keyof CatalogFiles) => unknown
): PackedFeed {
  const getFeed = memoize(() => loadFile(`feed-${feedId}.json`) as PackedFeed);
  return {
    version: PACKED_FEED_VERSION,
    feedId,
    fetchedAt,
    get stops() {
      return getFeed().stops;
    },
    get routes() {
      return getFeed().routes;
    },
    get timetablesByRouteId() {
      return getFeed().timetablesByRouteId;
    },
  };
}

/** Creates a reader that loads its file on the first call. */
function createDetailReader<Value, Detail>(
  loadDetailFile: () => DetailFile<Value> | undefined,
  decodeValue: (value: Value) => Detail
): (routeId: string) => Detail | undefined {
  const getValuesByRouteId = memoize(() => {
    const file = loadDetailFile();
    const valuesByRouteId = new Map<string, Value | undefined>();
    file?.routeIds.forEach((routeId, index) => {
      valuesByRouteId.set(routeId, file.values[file.valueIndexes[index] ?? -1]);
    });
    return valuesByRouteId;
  });
  return (routeId) => {
    const value = getValuesByRouteId().get(routeId);
    return value === undefined ? undefined : decodeValue(value);
  };
}

/**
 * Reads the small `catalog.json` now, and every other file on first use. The build
 * has validated the files, so only their version is checked: missing files, or
 * files of another version, give an empty catalog.
 *
 * @param loadFile - Returns a file's parsed JSON, or undefined if it is absent.
 */
export function readBundledCatalog(
  loadFile: (fileName: keyof CatalogFiles) => unknown
): BundledCatalog {
  const indexFile = loadFile('catalog.json') as
    CatalogFiles['catalog.json'] | undefined;
  const index =
    indexFile?.version === PACKED_FEED_VERSION ? indexFile : undefined;
  const loadDetailFile = <Name extends keyof CatalogFiles>(
    fileName: Name
  ): CatalogFiles[Name] | undefined =>
    index && (loadFile(fileName) as CatalogFiles[Name] | undefined);

  return {
    feeds: index?.feeds.map((feed) => createLazyFeed(feed, loadFile)) ?? [],
    details: {
      jointRouteIds: index?.jointRouteIds ?? [],
      lwbNumbers: index?.lwbNumbers ?? [],
      holidays: index?.holidays ?? [],
      readTimetable: createDetailReader(
        () => loadDetailFile('timetables.json'),
        decodeTimetable
      ),
      readServiceHours: createDetailReader(
        () => loadDetailFile('service-hours.json'),
        decodeTimetable
      ),
      readFareStops: createDetailReader(
        () => loadDetailFile('fares.json'),
        decodeFareStops
      ),
      readShapeCoords: createDetailReader(
        () => loadDetailFile('shapes.json'),
        decodeShape
      ),
    },
  };
}
