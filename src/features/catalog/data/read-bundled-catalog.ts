import { decode } from '@googlemaps/polyline-codec';

import type { LngLat } from '@/core/geo/coordinates';

import type { FareStop } from '../domain/fares';
import { memoize } from '../domain/memoize';
import type { CatalogFiles, DetailFile, PackedFares } from './catalog-files';
import { PACKED_FEED_VERSION } from './packed-feed';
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
 * Reads the stops and routes now, and each detail file on first use. The build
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
    feeds: index?.feeds ?? [],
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
