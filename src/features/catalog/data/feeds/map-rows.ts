import { err, ok, type Result } from 'neverthrow';
import type { Schema } from 'yup';

import type { HttpError } from '@/core/http/http-client';
import { parseRows } from '@/core/http/parse-response';

import { waitForTimeout } from './wait-for-timeout';

/** Validating this many rows takes about one frame without a JIT. */
const SLICE_ROW_COUNT = 150;

/**
 * Validates and maps `rows` in slices, and yields to the event loop between
 * them. Invalid rows are omitted, as in {@link parseRows}.
 */
export async function mapRows<Row, Value>(
  rows: readonly unknown[],
  schema: Schema<Row>,
  mapRow: (row: Row) => Value
): Promise<Result<Value[], HttpError>> {
  const values: Value[] = [];
  let lastError: HttpError | undefined;
  for (let index = 0; index < rows.length; index += SLICE_ROW_COUNT) {
    if (index > 0) await waitForTimeout(0);
    const slice = parseRows(rows.slice(index, index + SLICE_ROW_COUNT), schema);
    if (slice.isOk()) values.push(...slice.value.map(mapRow));
    else lastError = slice.error;
  }
  return lastError && values.length === 0 ? err(lastError) : ok(values);
}
