import { err, ok, type Result } from 'neverthrow';
import type { Schema } from 'yup';

import type { HttpError } from '@/core/http/http-client';
import { parseRows } from '@/core/http/parse-response';

import { waitForTimeout } from './wait-for-timeout';

const SLICE_ROW_COUNT = 20;
const MAX_BUSY_MS = 8;

/**
 * Validates and maps `rows` in slices, and yields to the event loop after
 * half a frame. Invalid rows are omitted, as in {@link parseRows}.
 */
export async function mapRows<Row, Value>(
  rows: readonly unknown[],
  schema: Schema<Row>,
  mapRow: (row: Row) => Value
): Promise<Result<Value[], HttpError>> {
  const values: Value[] = [];
  let lastError: HttpError | undefined;
  let startMs = performance.now();
  for (let index = 0; index < rows.length; index += SLICE_ROW_COUNT) {
    if (performance.now() - startMs >= MAX_BUSY_MS) {
      await waitForTimeout(0);
      startMs = performance.now();
    }
    const slice = parseRows(rows.slice(index, index + SLICE_ROW_COUNT), schema);
    if (slice.isOk()) values.push(...slice.value.map(mapRow));
    else lastError = slice.error;
  }
  return lastError && values.length === 0 ? err(lastError) : ok(values);
}
