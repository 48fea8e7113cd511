import { err, ok, type Result } from 'neverthrow';
import type { Schema } from 'yup';

import type { HttpError } from '@/core/http/http-client';
import { parseRows } from '@/core/http/parse-response';

import type { Steps } from '../../domain/steps';
import { runInSlices } from './run-in-slices';

const STEP_ROW_COUNT = 20;

function* mapRowsInSteps<Row, Value>(
  rows: readonly unknown[],
  schema: Schema<Row>,
  mapRow: (row: Row) => Value
): Steps<Result<Value[], HttpError>> {
  const values: Value[] = [];
  let lastError: HttpError | undefined;
  for (let index = 0; index < rows.length; index += STEP_ROW_COUNT) {
    yield;
    const slice = parseRows(rows.slice(index, index + STEP_ROW_COUNT), schema);
    if (slice.isOk()) values.push(...slice.value.map(mapRow));
    else lastError = slice.error;
  }
  return lastError && values.length === 0 ? err(lastError) : ok(values);
}

/**
 * Validates and maps `rows` without blocking a screen. Invalid rows are omitted,
 * as in {@link parseRows}.
 */
export function mapRows<Row, Value>(
  rows: readonly unknown[],
  schema: Schema<Row>,
  mapRow: (row: Row) => Value
): Promise<Result<Value[], HttpError>> {
  return runInSlices(mapRowsInSteps(rows, schema, mapRow));
}
