import { readFileSync } from 'node:fs';

import { memoize } from '@/features/catalog/domain/memoize';

import {
  CSDI_DATASET_IDS,
  type TransportDepartmentEndpoints,
} from '../../catalog/transport-department/endpoints';
import {
  getReferencePath,
  type ReferenceNetwork,
  type ReferenceRoute,
} from '../reference-network';
import { createJsonReply, type ServerRoute } from '../server-route';
import { createCsdiFeatures } from './csdi-features';

/** An ArcGIS server caps a page whatever the request asks for. */
const MAX_RECORD_COUNT = 150;

export function getTransportDepartmentEndpoints(
  baseUrl: string
): TransportDepartmentEndpoints {
  return {
    gtfs: `${baseUrl}/gtfs.zip`,
    csdi: `${baseUrl}/csdi`,
    holidays: `${baseUrl}/holidays.json`,
  };
}

function createCsdiRoute(
  datasetId: string,
  routes: readonly ReferenceRoute[]
): ServerRoute {
  const getFeatures = memoize(() => createCsdiFeatures(routes));
  return {
    service: 'transportDepartment',
    pattern: new RegExp(`^/csdi/${datasetId}/FeatureServer/0/query$`),
    createReply: ({ query }) => {
      const startIndex = Number(query.get('resultOffset'));
      const requestedCount = Number(query.get('resultRecordCount')) || Infinity;
      const endIndex = startIndex + Math.min(requestedCount, MAX_RECORD_COUNT);
      return createJsonReply({
        type: 'FeatureCollection',
        features: getFeatures().slice(startIndex, endIndex),
        ...(endIndex < getFeatures().length && {
          properties: { exceededTransferLimit: true },
        }),
      });
    },
  };
}

function createHolidayCalendar(holidays: readonly string[]): unknown {
  const vevent = holidays.map((date) => ({
    dtstart: [date.replaceAll('-', ''), { value: 'DATE' }],
  }));
  return { vcalendar: [{ vevent }] };
}

/** Serves the recorded GTFS archive, and the network's shapes and holidays. */
export function createTransportDepartmentRoutes({
  routes,
  calendar,
}: ReferenceNetwork): ServerRoute[] {
  return [
    {
      service: 'transportDepartment',
      pattern: /^\/gtfs\.zip$/,
      createReply: () => ({
        headers: { 'content-type': 'application/zip' },
        body: readFileSync(getReferencePath('feeds/recorded/td/gtfs.zip')),
      }),
    },
    {
      service: 'transportDepartment',
      pattern: /^\/holidays\.json$/,
      createReply: () =>
        createJsonReply(createHolidayCalendar(calendar.holidays)),
    },
    createCsdiRoute(
      CSDI_DATASET_IDS.bus,
      routes.filter(({ gmb }) => !gmb)
    ),
    createCsdiRoute(
      CSDI_DATASET_IDS.minibus,
      routes.filter(({ gmb }) => gmb)
    ),
  ];
}
