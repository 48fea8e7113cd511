import { decode } from '@googlemaps/polyline-codec';
import type { Feature, MultiLineString } from 'geojson';

import { groupByKey } from '@/features/catalog/domain/collections';

import { readReferenceShapes, type ReferenceRoute } from '../reference-network';

/** The real lines are split at every stop; any split exercises the joining. */
const PART_POINT_COUNT = 20;

function splitLine(encodedShape: string): number[][][] {
  const coords = decode(encodedShape).map(([lat, lng]) => [lng, lat]);
  const parts = [];
  for (let index = 0; index < coords.length - 1; index += PART_POINT_COUNT) {
    parts.push(coords.slice(index, index + PART_POINT_COUNT + 1));
  }
  return parts;
}

function getCompanyCode(routes: readonly ReferenceRoute[]): string {
  const codes = { kmb: 'KMB', lwb: 'LWB', ctb: 'CTB', mtrbus: 'LRTFeeder' };
  return Object.entries(codes)
    .filter(([operator]) => routes.some((route) => route.operator === operator))
    .map(([, code]) => code)
    .join('+');
}

/** Returns one CSDI feature for each shape that `routes` use. */
export function createCsdiFeatures(
  routes: readonly ReferenceRoute[]
): Feature<MultiLineString>[] {
  const shapes = readReferenceShapes();
  const routesByShapeKey = groupByKey(routes, ({ shapeKey }) => shapeKey);
  return [...routesByShapeKey].flatMap(([shapeKey, shapeRoutes]) => {
    const [route] = shapeRoutes;
    const encodedShape = shapes[shapeKey ?? ''];
    if (!shapeKey || !route || !encodedShape) return [];
    const [routeId, suffix] = shapeKey.split('-');
    return {
      type: 'Feature',
      properties: {
        ROUTE_ID: Number(routeId),
        ROUTE_SEQ: suffix === 'O' ? 1 : 2,
        ...(route.gmb
          ? { PUBLIC_TRANSPORT: 'GMB', ROUTE_NAME: route.number }
          : {
              COMPANY_CODE: getCompanyCode(shapeRoutes),
              ROUTE_NAMEE: route.number,
            }),
      },
      geometry: {
        type: 'MultiLineString',
        coordinates: splitLine(encodedShape),
      },
    };
  });
}
