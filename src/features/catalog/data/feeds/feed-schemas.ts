import type { Result } from 'neverthrow';
import {
  array,
  type InferType,
  mixed,
  number,
  object,
  type Schema,
  string,
} from 'yup';

import type { HttpError } from '@/core/http/http-client';
import { parseJson, parseRows } from '@/core/http/parse-response';
import type { LocalizedText } from '@/core/i18n/language';

import { createStopId } from '../../domain/identifiers';
import type { FeedId, Stop } from '../../domain/models';
import { createLocalizedName } from './normalize-name';
import type { TerminusNames } from './route-assembly';

/** The longest route has 74 stops. */
export const MAX_STOP_COUNT = 300;

/** Identifiers become parts of URLs and of the app's own ids. */
export const IDENTIFIER_PATTERN = /^[A-Za-z\d][A-Za-z\d-]*$/;

export const identifierSchema = string()
  .trim()
  .matches(IDENTIFIER_PATTERN)
  .required();

export const sequenceSchema = number()
  .integer()
  .min(1)
  .max(MAX_STOP_COUNT)
  .required();

/** The bounds enclose Hong Kong and its border ports, and exclude 0, 0. */
export const latitudeSchema = number().min(22).max(22.7).required();
export const longitudeSchema = number().min(113.7).max(114.6).required();

export const textSchema = string().nullable();

export const listEnvelopeSchema = object({ data: array().required() });

const recordEnvelopeSchema = object({ data: mixed().required() });

/** Returns null where the feed has no valid record, as with `data: {}`. */
export function parseOptionalRecord<Row>(
  text: string,
  schema: Schema<Row>
): Result<Row | null, HttpError> {
  return parseJson(text, recordEnvelopeSchema).map(
    ({ data }) => parseRows([data], schema).unwrapOr([])[0] ?? null
  );
}

export const stopNameSchema = object({
  name_en: textSchema,
  name_tc: textSchema,
  name_sc: textSchema,
});

/** A stop row of the KMB and Citybus feeds. */
export const stopRowSchema = stopNameSchema.shape({
  stop: identifierSchema,
  lat: latitudeSchema,
  long: longitudeSchema,
});

export const terminusNamesSchema = object({
  orig_en: textSchema,
  orig_tc: textSchema,
  orig_sc: textSchema,
  dest_en: textSchema,
  dest_tc: textSchema,
  dest_sc: textSchema,
});

export function mapStopName(
  row: InferType<typeof stopNameSchema>
): LocalizedText {
  return createLocalizedName(row.name_en, row.name_tc, row.name_sc);
}

export function mapStopRow(
  feedId: FeedId,
  row: InferType<typeof stopRowSchema>
): Stop {
  return {
    id: createStopId(feedId, row.stop),
    operatorId: feedId,
    name: mapStopName(row),
    lat: row.lat,
    lng: row.long,
  };
}

export function mapTerminusNames(
  row: InferType<typeof terminusNamesSchema>
): TerminusNames {
  return {
    originName: createLocalizedName(row.orig_en, row.orig_tc, row.orig_sc),
    destName: createLocalizedName(row.dest_en, row.dest_tc, row.dest_sc),
  };
}
