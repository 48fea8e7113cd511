import { createCatalogFiles } from '@/features/catalog/data/catalog-files';
import { readBundledCatalog } from '@/features/catalog/data/read-bundled-catalog';
import type { BundledCatalog } from '@/features/catalog/data/route-details';
import type { FareStop } from '@/features/catalog/domain/fares';
import { getFeedId } from '@/features/catalog/domain/identifiers';
import {
  FEED_IDS,
  type FeedId,
  type FeedNetwork,
} from '@/features/catalog/domain/models';
import type { JointRouteIds } from '@/features/catalog/domain/route-groups';

import { createTrips, type SampleTrip } from './create-trips';
import { SAMPLE_LINES } from './lines';

const FETCHED_AT = '2027-01-04T05:00:00+08:00';
const HOLIDAYS = ['2027-01-01', '2027-07-01', '2027-10-01', '2027-12-25'];

function createNetwork(feedId: FeedId, trips: SampleTrip[]): FeedNetwork {
  const feedTrips = trips.filter(
    ({ route }) => getFeedId(route.operatorId) === feedId
  );
  return {
    feedId,
    fetchedAt: FETCHED_AT,
    stops: feedTrips.flatMap(({ stops }) => stops),
    routes: feedTrips.map(({ route }) => route),
  };
}

function createFareStops({ line, stops }: SampleTrip): FareStop[] {
  return stops.map(({ lat, lng }, index) => ({
    lat,
    lng,
    fare: line.fares?.[index < (stops.length * 2) / 3 ? 0 : 1] ?? null,
  }));
}

function listJointRouteIds(trips: SampleTrip[]): JointRouteIds[] {
  return trips.flatMap(({ line, route }) => {
    const partner = trips.find(
      (trip) =>
        trip.line === line &&
        trip.route.operatorId === 'ctb' &&
        trip.route.direction === route.direction
    );
    return partner && partner.route !== route
      ? [[route.id, partner.route.id] as const]
      : [];
  });
}

/** Creates a small network around Mong Kok that covers all five operators. */
export function createSampleCatalog(): BundledCatalog {
  const trips = SAMPLE_LINES.flatMap(createTrips);
  const mapByRouteId = <Value>(
    getValue: (trip: SampleTrip) => Value
  ): Map<string, Value> =>
    new Map(trips.map((trip) => [trip.route.id, getValue(trip)]));

  const files = createCatalogFiles(
    FEED_IDS.map((feedId) => createNetwork(feedId, trips)),
    {
      jointRouteIds: listJointRouteIds(trips),
      holidays: HOLIDAYS,
      timetablesByRouteId: mapByRouteId(({ line }) => line.timetable),
      fareStopsByRouteId: mapByRouteId(createFareStops),
      shapesByRouteId: mapByRouteId(({ shapeCoords }) => shapeCoords),
    }
  );
  return readBundledCatalog((fileName) => files[fileName]);
}
