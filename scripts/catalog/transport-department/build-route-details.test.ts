import { strToU8, zipSync } from 'fflate';

import { toLngLat } from '@/core/geo/coordinates';
import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import type { RouteDetailsSource } from '@/features/catalog/data/route-details';

import {
  createTestNetworks,
  getTestPosition,
} from '../../../tests/support/create-test-catalog';
import { startLoopbackServer } from '../../reference-server/loopback-server';
import { getTransportDepartmentEndpoints } from '../../reference-server/transport-department';
import { buildRouteDetails } from './build-route-details';

const NORTH_METERS = { A: 0, B: 1000, C: 2000, D: 3000 };

const createStopTimes = (tripId: string, time: string, stopIds: string) =>
  [...stopIds].map(
    (stopId, index) =>
      `${tripId},${index === 0 ? time : ''},${stopId},${index + 1}`
  );

const GTFS_TABLES: Record<string, string[]> = {
  routes: [
    'route_id,agency_id,route_short_name',
    '10,KMB+CTB,101',
    '11,KMB+CTB,101',
    '20,LWB,A41',
    '21,CTB,A41',
  ],
  stops: [
    'stop_id,stop_lat,stop_lon',
    ...Object.entries(NORTH_METERS).map(([id, meters]) => {
      const { lat, lng } = getTestPosition(meters, 20);
      return `${id},${lat},${lng}`;
    }),
  ],
  calendar: [
    '\uFEFFservice_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday',
    '288,0,0,0,0,0,1,0',
    '448,0,0,0,0,0,0,1',
  ],
  trips: [
    'route_id,service_id,trip_id',
    '10,288,10-1-288-0600',
    '10,448,10-2-448-2415',
    '11,448,11-1-448-0730',
    '20,288,20-1-288-0600',
    '21,288,21-1-288-0600',
  ],
  frequencies: [
    'trip_id,start_time,end_time,headway_secs',
    '10-1-288-0600,06:00:00,23:00:00,600',
  ],
  stop_times: [
    'trip_id,departure_time,stop_id,stop_sequence',
    ...createStopTimes('10-1-288-0600', '06:00:00', 'ABCD'),
    ...createStopTimes('10-2-448-2415', '24:15:00', 'DCBA'),
    ...createStopTimes('11-1-448-0730', '07:30:00', 'BCD'),
    ...createStopTimes('20-1-288-0600', '06:00:00', 'AB'),
    ...createStopTimes('21-1-288-0600', '06:00:00', 'AB'),
  ],
  fare_attributes: [
    'fare_id,price',
    '10-1-1-2,5',
    '10-1-1-4,12.9',
    '10-1-2-4,12.9',
    '10-1-3-4,7.7',
  ],
};

const networks = createTestNetworks({
  stops: ['kmb', 'ctb'].flatMap((feedId) =>
    Object.entries(NORTH_METERS).map(([id, northMeters]) => ({
      id: `${feedId}-${id}`,
      northMeters,
    }))
  ),
  routes: Object.entries({
    'kmb-101-in-1': 'ABCD',
    'kmb-101-in-2': 'BCD',
    'kmb-101-in-3': 'ACD',
    'kmb-101-out-1': 'DCBA',
    'ctb-101-out': 'ABCD',
    'kmb-A41-out-1': 'AB',
    'ctb-A41-out': 'AB',
  }).map(([id, stopIds]) => ({
    id,
    stopIds: [...stopIds].map((stopId) => `${id.slice(0, 3)}-${stopId}`),
  })),
});

const createLine = (...northMeters: number[]) =>
  northMeters.map((meters) => toLngLat(getTestPosition(meters)));

/** The feature without a geometry is invalid. */
const SHAPE_PAGES = [
  [
    {
      properties: { ROUTE_ID: 10, COMPANY_CODE: 'KMB+CTB', ROUTE_NAMEE: '101' },
      geometry: { type: 'LineString', coordinates: createLine(3000, 0) },
    },
  ],
  [
    { properties: { ROUTE_ID: 20 }, geometry: null },
    {
      properties: { ROUTE_ID: 10, COMPANY_CODE: 'KMB+CTB', ROUTE_NAMEE: '101' },
      geometry: {
        type: 'MultiLineString',
        coordinates: [createLine(0, 1500), createLine(1500, 3000)],
      },
    },
  ],
];

async function buildDetails({
  tables = GTFS_TABLES,
  shapePages = SHAPE_PAGES,
  failedGtfsRequestCount = 0,
  holidays = '\uFEFF{"vcalendar":[{"vevent":[{"dtstart":["20270101",{"value":"DATE"}]}]}]}',
} = {}): Promise<RouteDetailsSource> {
  const archive = zipSync(
    Object.fromEntries(
      Object.entries(tables).map(([name, rows]) => [
        `${name}.txt`,
        strToU8(rows.join('\r\n')),
      ])
    )
  );
  let gtfsRequestCount = 0;
  const service = 'transportDepartment';
  const server = await startLoopbackServer({
    routes: [
      {
        service,
        pattern: /gtfs/,
        createReply: () =>
          gtfsRequestCount++ < failedGtfsRequestCount
            ? { status: 502, body: '' }
            : { body: archive },
      },
      { service, pattern: /holidays/, createReply: () => ({ body: holidays }) },
      {
        service,
        pattern: /query/,
        createReply: ({ query }) => {
          const offset = Number(query.get('resultOffset'));
          return {
            body: JSON.stringify({
              features: shapePages[offset],
              exceededTransferLimit: offset === 0,
            }),
          };
        },
      },
    ],
  });
  return buildRouteDetails({
    networks,
    endpoints: getTransportDepartmentEndpoints(server.getBaseUrl(service)),
    httpClient: createAxiosHttpClient(),
    retryDelaysMs: [0],
    log: () => {},
  }).finally(server.close);
}

describe('buildRouteDetails', () => {
  let details: RouteDetailsSource;
  const getStartMinutes = (routeId: string) =>
    details.timetablesByRouteId.get(routeId)?.map((band) => band.startMinute);

  beforeAll(async () => {
    details = await buildDetails();
  });

  it('matches a timetable by stop order, whatever the direction code', () => {
    expect(details.timetablesByRouteId.get('kmb-101-in-1')).toEqual([
      {
        weekdays: [6],
        startMinute: 360,
        endMinute: 1380,
        headwayMinutes: 10,
        maxHeadwayMinutes: null,
      },
    ]);
  });

  it('reads a trip without frequencies as a single departure', () => {
    expect(details.timetablesByRouteId.get('kmb-101-out-1')).toMatchObject([
      {
        weekdays: [0],
        startMinute: 1455,
        endMinute: 1455,
        headwayMinutes: null,
      },
    ]);
  });

  it('gives a special service its own departures', () => {
    expect(getStartMinutes('kmb-101-in-2')).toEqual([450]);
  });

  it('gives an unlisted special service no timetable', () => {
    expect(getStartMinutes('kmb-101-in-3')).toBeUndefined();
  });

  it("gives Citybus's one route the departures of every variant", () => {
    expect(getStartMinutes('ctb-101-out')).toEqual([360, 450]);
  });

  it('reads the fare from each stop to the end of the route', () => {
    expect(
      details.fareStopsByRouteId.get('kmb-101-in-1')?.map(({ fare }) => fare)
    ).toEqual([12.9, 12.9, 7.7, null]);
  });

  it('matches the shape of each direction, from every page', () => {
    expect(details.shapesByRouteId.get('kmb-101-out-1')).toEqual(
      createLine(3000, 0)
    );
    expect(details.shapesByRouteId.get('kmb-101-in-1')).toEqual(
      createLine(0, 3000)
    );
  });

  it('pairs a joint route by its stops, the closest pair first', () => {
    expect(details.jointRouteIds[0]).toEqual(['kmb-101-in-1', 'ctb-101-out']);
    expect(details.jointRouteIds.flat()).not.toContain('kmb-101-out-1');
  });

  it('does not pair routes without the joint agency, even on the same stops', () => {
    expect(details.jointRouteIds.flat()).not.toContain('ctb-A41-out');
  });

  it("lists Long Win's numbers", () => {
    expect(details.lwbNumbers).toContain('A41');
    expect(details.lwbNumbers).not.toContain('101');
  });

  it('reads the holidays after a byte order mark', () => {
    expect(details.holidays).toEqual(['2027-01-01']);
  });

  it('keeps the other details when the shapes fail', async () => {
    const { shapesByRouteId, timetablesByRouteId } = await buildDetails({
      shapePages: [],
    });

    expect(shapesByRouteId.size).toBe(0);
    expect(timetablesByRouteId).toEqual(details.timetablesByRouteId);
  });

  it('retries the GTFS download', async () => {
    expect(await buildDetails({ failedGtfsRequestCount: 1 })).toEqual(details);
  });

  it('rejects a table that lacks a column', async () => {
    const tables = { ...GTFS_TABLES, fare_attributes: ['fare_id,amount'] };

    await expect(buildDetails({ tables })).rejects.toThrow(
      'fare_attributes.txt has no column price'
    );
  });

  it('rejects an HTML reply and names its URL', async () => {
    await expect(buildDetails({ holidays: '<html>' })).rejects.toThrow(
      /holidays\.json failed/
    );
  });
});
