import simplify from 'simplify-js';
import { array, boolean, type InferType, mixed, object, string } from 'yup';

import { getErrorMessage } from '@/core/errors/get-error-message';
import { type LngLat, METERS_PER_DEGREE_LAT } from '@/core/geo/coordinates';
import type { HttpClient } from '@/core/http/http-client';
import { parseRows } from '@/core/http/parse-response';

import { downloadJson } from './download';
import { CSDI_DATASET_IDS } from './endpoints';
import type { PublishedRoute } from './published-route';

const PAGE_SIZE = 200;
const SIMPLIFY_TOLERANCE_DEGREES = 3 / METERS_PER_DEGREE_LAT;

export interface PublishedShape extends PublishedRoute {
  readonly coords: readonly LngLat[];
}

/** ArcGIS versions differ in where they put the flag. */
const pageSchema = object({
  features: array().required(),
  exceededTransferLimit: boolean(),
  properties: object({ exceededTransferLimit: boolean() }).nullable(),
});

const featureSchema = object({
  properties: object({
    ROUTE_ID: string().required(),
    COMPANY_CODE: string().default('GMB'),
    ROUTE_NAMEE: string().default(''),
  }),
  geometry: object({
    type: string().oneOf(['LineString', 'MultiLineString']).required(),
    coordinates: mixed<LngLat[] | LngLat[][]>(Array.isArray).required(),
  }),
});

function toShape({
  properties,
  geometry,
}: InferType<typeof featureSchema>): PublishedShape {
  const coords = (
    geometry.type === 'LineString'
      ? geometry.coordinates
      : geometry.coordinates.flat()
  ) as LngLat[];
  return {
    routeId: properties.ROUTE_ID,
    companyCodes: properties.COMPANY_CODE.split('+'),
    number: properties.ROUTE_NAMEE,
    coords: simplify(
      coords.map(([x, y]) => ({ x, y })),
      SIMPLIFY_TOLERANCE_DEGREES,
      true
    ).map(({ x, y }) => [x, y]),
  };
}

async function fetchDataset(
  httpClient: HttpClient,
  datasetUrl: string
): Promise<PublishedShape[]> {
  const shapes: PublishedShape[] = [];
  let resultOffset = 0;
  for (;;) {
    const query = new URLSearchParams({
      where: '1=1',
      outFields: '*',
      orderByFields: 'ROUTE_ID,ROUTE_SEQ',
      outSR: '4326',
      geometryPrecision: '5',
      resultOffset: String(resultOffset),
      resultRecordCount: String(PAGE_SIZE),
      f: 'geojson',
    });
    const url = `${datasetUrl}/FeatureServer/0/query?${query}`;
    const page = await downloadJson(httpClient, url, pageSchema);
    const features = parseRows(page.features, featureSchema);
    if (features.isErr()) {
      throw new Error(`GET ${url} failed: ${features.error.message}`);
    }
    shapes.push(...features.value.map(toShape));

    // The server can cap a page below the requested size.
    resultOffset += page.features.length;
    const hasNextPage =
      page.exceededTransferLimit ??
      page.properties?.exceededTransferLimit ??
      page.features.length === PAGE_SIZE;
    if (!hasNextPage || page.features.length === 0) return shapes;
  }
}

/**
 * Downloads the line of every bus and minibus route, simplified to 3 m. A route
 * works without one, so a dataset that fails is logged and omitted.
 */
export async function fetchShapes(
  httpClient: HttpClient,
  csdiUrl: string,
  log: (line: string) => void
): Promise<PublishedShape[]> {
  const shapes: PublishedShape[] = [];
  for (const [name, datasetId] of Object.entries(CSDI_DATASET_IDS)) {
    try {
      shapes.push(
        ...(await fetchDataset(httpClient, `${csdiUrl}/${datasetId}`))
      );
    } catch (error) {
      log(`No ${name} shapes: ${getErrorMessage(error)}`);
    }
  }
  return shapes;
}
