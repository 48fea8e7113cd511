import type { Coordinates } from '@/core/geo/coordinates';
import { groupByKey } from '@/features/catalog/domain/collections';
import type { FareStop } from '@/features/catalog/domain/fares';
import type { HeadwayBand } from '@/features/catalog/domain/models';

import { openGtfsArchive, type TableReader } from './gtfs-tables';
import type { PublishedRoute } from './published-route';

const WEEKDAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

/** One direction of one GTFS route. */
export interface GtfsPattern extends PublishedRoute {
  readonly routeSeq: string;
  readonly stops: readonly FareStop[];
  readonly bands: readonly HeadwayBand[];
}

interface GtfsTrip {
  readonly tripId: string;
  readonly routeId: string;
  readonly routeSeq: string;
  readonly weekdays: readonly number[];
}

interface GtfsCall {
  readonly stopId: string;
  readonly stopSequence: number;
}

/** Converts `HH:mm:ss`, where the hour can exceed 23. */
function parseMinutes(time: string): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * 60 + Number(minutes);
}

function readTrips(readTable: TableReader): GtfsTrip[] {
  const weekdaysByServiceId = new Map<string, number[]>();
  readTable('calendar', ['service_id', ...WEEKDAY_COLUMNS], (row) => {
    weekdaysByServiceId.set(
      row.service_id,
      WEEKDAY_COLUMNS.flatMap((day, index) => (row[day] === '1' ? index : []))
    );
  });

  const trips: GtfsTrip[] = [];
  readTable('trips', ['route_id', 'service_id', 'trip_id'], (row) => {
    trips.push({
      tripId: row.trip_id,
      routeId: row.route_id,
      // The direction is only in the id: {route}-{direction}-{service}-{time}.
      routeSeq: row.trip_id.split('-')[1] ?? '',
      weekdays: weekdaysByServiceId.get(row.service_id) ?? [],
    });
  });
  return trips;
}

/** Reads the first departure of every trip, and the calls of the given ones. */
function readStopTimes(
  readTable: TableReader,
  tripIds: readonly string[]
): {
  startMinutesByTripId: Map<string, number>;
  callsByTripId: Map<string, GtfsCall[]>;
} {
  const startMinutesByTripId = new Map<string, number>();
  const callsByTripId = new Map(tripIds.map((id) => [id, [] as GtfsCall[]]));
  readTable(
    'stop_times',
    ['trip_id', 'departure_time', 'stop_id', 'stop_sequence'],
    (row) => {
      const stopSequence = Number(row.stop_sequence);
      callsByTripId
        .get(row.trip_id)
        ?.push({ stopId: row.stop_id, stopSequence });
      if (stopSequence === 1 && row.departure_time) {
        startMinutesByTripId.set(row.trip_id, parseMinutes(row.departure_time));
      }
    }
  );
  return { startMinutesByTripId, callsByTripId };
}

type Period = Omit<HeadwayBand, 'weekdays' | 'maxHeadwayMinutes'>;

function readFrequencies(readTable: TableReader): Map<string, Period[]> {
  const periods: (Period & { tripId: string })[] = [];
  readTable(
    'frequencies',
    ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    (row) => {
      periods.push({
        tripId: row.trip_id,
        startMinute: parseMinutes(row.start_time),
        endMinute: parseMinutes(row.end_time),
        headwayMinutes: Math.round(Number(row.headway_secs) / 60) || null,
      });
    }
  );
  return groupByKey(periods, ({ tripId }) => tripId);
}

/** Returns the highest fare from each `{route}-{direction}-{stop sequence}`. */
function readBoardingFares(readTable: TableReader): Map<string, number> {
  const faresByBoarding = new Map<string, number>();
  readTable('fare_attributes', ['fare_id', 'price'], (row) => {
    // The id ends with the sequence of the alighting stop.
    const boarding = row.fare_id.slice(0, row.fare_id.lastIndexOf('-'));
    const price = Number(row.price);
    if (price > (faresByBoarding.get(boarding) ?? 0)) {
      faresByBoarding.set(boarding, price);
    }
  });
  return faresByBoarding;
}

function readStopPositions(readTable: TableReader): Map<string, Coordinates> {
  const positionsById = new Map<string, Coordinates>();
  readTable('stops', ['stop_id', 'stop_lat', 'stop_lon'], (row) => {
    const position = { lat: Number(row.stop_lat), lng: Number(row.stop_lon) };
    if (position.lat && position.lng) positionsById.set(row.stop_id, position);
  });
  return positionsById;
}

function readRoutes(readTable: TableReader): Map<string, PublishedRoute> {
  const routesById = new Map<string, PublishedRoute>();
  readTable('routes', ['route_id', 'agency_id', 'route_short_name'], (row) => {
    routesById.set(row.route_id, {
      routeId: row.route_id,
      companyCodes: row.agency_id.split('+'),
      number: row.route_short_name,
    });
  });
  return routesById;
}

/** Reads the headway GTFS, where all trips of a direction share their stops. */
export function parseGtfs(archive: Uint8Array): GtfsPattern[] {
  const readTable = openGtfsArchive(archive);
  const routesById = readRoutes(readTable);
  const positionsById = readStopPositions(readTable);
  const periodsByTripId = readFrequencies(readTable);
  const faresByBoarding = readBoardingFares(readTable);
  const tripsByPattern = groupByKey(
    readTrips(readTable),
    ({ routeId, routeSeq }) => `${routeId}-${routeSeq}`
  );
  const { startMinutesByTripId, callsByTripId } = readStopTimes(
    readTable,
    [...tripsByPattern.values()].flatMap(([trip]) => trip?.tripId ?? [])
  );

  /** A trip without frequencies is a single departure. */
  const createBands = ({ tripId, weekdays }: GtfsTrip): HeadwayBand[] => {
    const startMinute = startMinutesByTripId.get(tripId);
    const singleDeparture =
      startMinute === undefined
        ? []
        : [{ startMinute, endMinute: startMinute, headwayMinutes: null }];
    return (periodsByTripId.get(tripId) ?? singleDeparture).map((period) => ({
      weekdays,
      startMinute: period.startMinute,
      endMinute: period.endMinute,
      headwayMinutes: period.headwayMinutes,
      maxHeadwayMinutes: null,
    }));
  };

  return [...tripsByPattern].flatMap(([patternId, trips]) => {
    const [trip] = trips;
    const route = trip && routesById.get(trip.routeId);
    if (!route) return [];
    const stops = (callsByTripId.get(trip.tripId) ?? [])
      .sort((first, second) => first.stopSequence - second.stopSequence)
      .flatMap(({ stopId, stopSequence }) => {
        const position = positionsById.get(stopId);
        const fare =
          faresByBoarding.get(`${patternId}-${stopSequence}`) ?? null;
        return position ? { ...position, fare } : [];
      });
    return {
      ...route,
      routeSeq: trip.routeSeq,
      stops,
      bands: trips.flatMap(createBands),
    };
  });
}
