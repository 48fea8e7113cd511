import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type {
  FeedId,
  MinibusRegion,
  OperatorId,
} from '@/features/catalog/domain/models';

export interface ReferenceName {
  readonly zh: string;
  readonly en: string;
}

export interface ReferenceStop {
  readonly operator: OperatorId;
  readonly feed: FeedId;
  /** The feed's own id, which is unique across the feeds in this data. */
  readonly stopId: string;
  readonly name: ReferenceName;
  readonly lat: number;
  readonly lng: number;
}

export interface ReferenceHeadway {
  /** A key of `calendar.serviceDays`. */
  readonly serviceId: string;
  /** `HH:mm`; after midnight the hour can exceed 23 or wrap to 0. */
  readonly start: string;
  /** Null, like `headwaySeconds`, for a single departure. */
  readonly end: string | null;
  readonly headwaySeconds: number | null;
}

export interface ReferenceRoute {
  /** `operator:number:bound:serviceType` or `gmb:routeId:routeSeq`. */
  readonly id: string;
  readonly operator: OperatorId;
  readonly feed: FeedId;
  readonly number: string;
  /** `OI` and `IO` are whole Citybus round trips. */
  readonly bound: 'O' | 'I' | 'OI' | 'IO';
  readonly serviceType: number;
  /** Whether the operator's feed lists this record. */
  readonly isFeedRoute: boolean;
  readonly gtfsRouteId: string | null;
  readonly gmb: {
    readonly routeId: number;
    readonly routeSeq: number;
    readonly region: MinibusRegion;
  } | null;
  readonly origin: ReferenceName;
  readonly destination: ReferenceName;
  readonly stopIds: readonly string[];
  readonly fares: readonly number[] | null;
  readonly headways: readonly ReferenceHeadway[];
  readonly journeyMinutes: number | null;
  readonly isJoint: boolean;
  readonly partnerRouteId: string | null;
  readonly shapeKey: string | null;
  readonly stopOffsetsMeters: readonly number[] | null;
  readonly stopToShapeMeters: readonly number[] | null;
}

export interface ReferenceCalendar {
  /** Dates as `YYYY-MM-DD`. */
  readonly holidays: readonly string[];
  /** The weekdays of each service id, with 0 for Sunday. */
  readonly serviceDays: Readonly<Record<string, readonly number[]>>;
}

/** The real network in a feed-neutral format. */
export interface ReferenceNetwork {
  readonly stops: readonly ReferenceStop[];
  readonly routes: readonly ReferenceRoute[];
  readonly calendar: ReferenceCalendar;
}

/** Resolves `relativePath` against `REFERENCE_DATA_DIRECTORY`. */
export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      'REFERENCE_DATA_DIRECTORY must name the directory that holds feeds/, network/ and map/'
    );
  }
  return path.resolve(directory, relativePath);
}

/** Reads a reference file as UTF-8, and decompresses a `.gz` file. */
export function readReferenceText(relativePath: string): string {
  const bytes = readFileSync(getReferencePath(relativePath));
  return (relativePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

function readNetworkFile<T>(name: string): T {
  return JSON.parse(readReferenceText(`network/${name}.json.gz`)) as T;
}

export function readReferenceNetwork(): ReferenceNetwork {
  return {
    stops: readNetworkFile('stops'),
    routes: readNetworkFile('routes'),
    calendar: readNetworkFile('calendar'),
  };
}

/** Returns encoded polylines (precision 5, latitude first) by `shapeKey`. */
export function readReferenceShapes(): Readonly<Record<string, string>> {
  return readNetworkFile('shapes');
}
