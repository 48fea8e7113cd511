import { err, ok, type Result } from 'neverthrow';
import type { Schema } from 'yup';

import { getErrorMessage } from '../errors/get-error-message';
import type { HttpError } from './http-client';

/** Parses `text` as JSON and casts it to `schema`. */
export function parseJson<T>(
  text: string,
  schema: Schema<T>
): Result<T, HttpError> {
  try {
    return ok(schema.validateSync(JSON.parse(text)));
  } catch (error) {
    return err({ kind: 'malformed', message: getErrorMessage(error) });
  }
}

/**
 * Casts each row to `schema` and omits the rows that do not match.
 *
 * @returns A `malformed` error if there are rows and none matches, because a
 * changed feed format must not read as an empty list.
 */
export function parseRows<T>(
  rows: readonly unknown[],
  schema: Schema<T>
): Result<T[], HttpError> {
  const validRows: T[] = [];
  let lastError: unknown;
  for (const row of rows) {
    try {
      validRows.push(schema.validateSync(row, { disableStackTrace: true }));
    } catch (error) {
      lastError = error;
    }
  }
  if (rows.length > 0 && validRows.length === 0) {
    return err({
      kind: 'malformed',
      message: `All ${rows.length} rows are invalid: ${getErrorMessage(lastError)}`,
    });
  }
  return ok(validRows);
}
