import {
  type Coordinates,
  getDistanceMeters,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';

import type { StopDistance } from '../domain/catalog';
import { createIndexMap, findLowerBound } from '../domain/collections';
import { memoizeByKey } from '../domain/memoize';
import type { Route, Stop, StopVisit } from '../domain/models';
import type { RouteVariants } from '../domain/route-groups';
import {
  MICRODEGREES_PER_DEGREE,
  type PackedFeed,
  unpackRoute,
  unpackStop,
} from './packed-feed';

/** Queries on one packed feed. A stop or route is unpacked on first use. */
export interface FeedIndex {
  readonly feed: PackedFeed;
  readonly getRoute: (routeId: string) => Route | undefined;
  readonly getVariantLists: (routeNumber: string) => RouteVariants[];
  readonly getStop: (stopId: string) => Stop | undefined;
  readonly getHeading: (stopId: string) => number | null;
  readonly getVisits: (stopId: string) => StopVisit[];
  /** Returns the stops within `radiusMeters`, in no particular order. */
  readonly findStops: (
    center: Coordinates,
    radiusMeters: number
  ) => StopDistance[];
}

export function createFeedIndex(
  feed: PackedFeed,
  lwbNumbers: ReadonlySet<string>
): FeedIndex {
  const { ids, latMicrodegrees, lngMicrodegrees, headings, routeIndexes } =
    feed.stops;
  const { numbers, primaryIndexes } = feed.routes;
  const indexesById = createIndexMap(ids);
  const routeIndexesById = createIndexMap(feed.routes.ids);
  // A number's route directions are adjacent, so its last one locates them.
  const lastGroupIndexesByNumber = createIndexMap(
    primaryIndexes.map((routeIndex) => numbers[routeIndex] ?? '')
  );

  const getStopAt = memoizeByKey((index: number) => unpackStop(feed, index));
  const getRouteAt = memoizeByKey((index: number): Route => {
    const route = unpackRoute(feed, index);
    return route.operatorId === 'kmb' && lwbNumbers.has(route.number)
      ? { ...route, operatorId: 'lwb' }
      : route;
  });
  const getVariants = (groupIndex: number): Route[] => {
    const variants: Route[] = [];
    const endIndex = primaryIndexes[groupIndex + 1] ?? numbers.length;
    let index = primaryIndexes[groupIndex] ?? endIndex;
    for (; index < endIndex; index++) variants.push(getRouteAt(index));
    return variants;
  };

  return {
    feed,

    getRoute: (routeId) => {
      const index = routeIndexesById.get(routeId);
      return index === undefined ? undefined : getRouteAt(index);
    },

    getVariantLists: (routeNumber) => {
      const variantLists: RouteVariants[] = [];
      let index = lastGroupIndexesByNumber.get(routeNumber) ?? -1;
      for (; numbers[primaryIndexes[index] ?? -1] === routeNumber; index--) {
        variantLists.unshift(getVariants(index));
      }
      return variantLists;
    },

    getStop: (stopId) => {
      const index = indexesById.get(stopId) ?? Infinity;
      return index < latMicrodegrees.length ? getStopAt(index) : undefined;
    },

    getHeading: (stopId) => headings[indexesById.get(stopId) ?? -1] ?? null,

    getVisits: (stopId) => {
      const visits: StopVisit[] = [];
      for (const index of routeIndexes[indexesById.get(stopId) ?? -1] ?? []) {
        const route = getRouteAt(index);
        let stopIndex = route.stopIds.indexOf(stopId);
        while (stopIndex >= 0) {
          visits.push({ routeId: route.id, stopId, stopIndex });
          stopIndex = route.stopIds.indexOf(stopId, stopIndex + 1);
        }
      }
      return visits;
    },

    findStops: (center, radiusMeters) => {
      const centerLat = center.lat * MICRODEGREES_PER_DEGREE;
      const centerLng = center.lng * MICRODEGREES_PER_DEGREE;
      const radius = radiusMeters * MICRODEGREES_PER_DEGREE;
      const latRadius = radius / METERS_PER_DEGREE_LAT + 1;
      const lngRadius = radius / METERS_PER_DEGREE_LNG + 1;
      const endIndex = findLowerBound(latMicrodegrees, centerLat + latRadius);
      let index = findLowerBound(latMicrodegrees, centerLat - latRadius);

      const stopDistances: StopDistance[] = [];
      for (; index < endIndex; index++) {
        const lngDifference = (lngMicrodegrees[index] ?? 0) - centerLng;
        if (lngDifference > lngRadius || lngDifference < -lngRadius) continue;
        const stop = getStopAt(index);
        const distanceMeters = getDistanceMeters(center, stop);
        if (distanceMeters <= radiusMeters) {
          stopDistances.push({ stop, distanceMeters });
        }
      }
      return stopDistances;
    },
  };
}
