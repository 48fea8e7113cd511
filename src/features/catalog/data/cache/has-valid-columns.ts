import { LANGUAGES, type LocalizedText } from '@/core/i18n/language';

import { OPERATOR_IDS } from '../../domain/models';
import type { PackedFeed } from '../packed-feed';
import { decodeTimetable } from '../timetable-codec';

type Predicate = (value: unknown) => boolean;

const isString: Predicate = (value) => typeof value === 'string';
const isBoolean: Predicate = (value) => typeof value === 'boolean';
const isNumberOrNull: Predicate = (value) =>
  value === null || Number.isFinite(value);
const isName: Predicate = (value) =>
  LANGUAGES.every((language) => isString((value as LocalizedText)[language]));
const isIndexList: Predicate = (value) =>
  Array.isArray(value) && value.every(Number.isInteger);

function matchAnyOf(...values: unknown[]): Predicate {
  return (value) => values.includes(value);
}

function hasColumns(
  length: number,
  columns: readonly (readonly [column: readonly unknown[], Predicate])[]
): boolean {
  return columns.every(
    ([column, isValid]) => column.length === length && column.every(isValid)
  );
}

/**
 * Checks the length and the types of each column. It runs at start-up, where a
 * schema would take 790 ms.
 *
 * @throws If a part of `feed` is missing or a timetable does not parse.
 */
export function hasValidColumns(feed: PackedFeed): boolean {
  const { stops, routes, timetablesByRouteId = {} } = feed;
  Object.values(timetablesByRouteId).forEach(decodeTimetable);
  return (
    hasColumns(stops.ids.length, [
      [stops.ids, isString],
      [stops.routeIndexes, isIndexList],
    ]) &&
    hasColumns(stops.latMicrodegrees.length, [
      [stops.latMicrodegrees, Number.isInteger],
      [stops.lngMicrodegrees, Number.isInteger],
      [stops.englishNames, isString],
      [stops.traditionalNames, isString],
      [stops.simplifiedNames, isString],
      [stops.headings, isNumberOrNull],
    ]) &&
    hasColumns(routes.ids.length, [
      [routes.ids, isString],
      [routes.operatorIds, matchAnyOf(...OPERATOR_IDS)],
      [routes.numbers, isString],
      [routes.directions, matchAnyOf('out', 'in')],
      [routes.serviceTypes, isString],
      [routes.feedRouteIds, isString],
      [routes.feedLineIds, isString],
      [routes.regions, matchAnyOf(null, 'HKI', 'KLN', 'NT')],
      [routes.circularFlags, isBoolean],
      [routes.originIndexes, Number.isInteger],
      [routes.destIndexes, Number.isInteger],
      [routes.returnStartIndexes, isNumberOrNull],
      [routes.stopIndexes, isIndexList],
    ]) &&
    routes.terminusNames.every(isName) &&
    routes.primaryIndexes[0] === 0 &&
    routes.primaryIndexes.every(
      (routeIndex, index, indexes) =>
        Number.isInteger(routeIndex) &&
        routeIndex < (indexes[index + 1] ?? routes.ids.length)
    )
  );
}
