import { err, ok, type Result } from 'neverthrow';
import pLimit from 'p-limit';
import { mixed, number, object, type Schema } from 'yup';

import { getErrorMessage } from '../errors/get-error-message';
import type { KeyValueStorage } from './key-value-storage';

export interface StorageError {
  readonly kind: 'unreadable' | 'writeFailed';
  readonly key: string;
  readonly message: string;
}

export interface StoredValueOptions<T> {
  readonly key: string;
  readonly version: number;
  /** Applied without casting, to the value as `JSON.parse` returns it. */
  readonly schema: Schema<T>;
}

/**
 * One versioned, validated JSON value. Operations run in call order and never
 * reject. An unreadable value moves to a backup key before it is replaced.
 */
export interface StoredValue<T> {
  /** Resolves to undefined if nothing is stored. */
  readonly read: () => Promise<Result<T | undefined, StorageError>>;
  readonly write: (value: T) => Promise<Result<void, StorageError>>;
  /** Removes the value and its backups. */
  readonly remove: () => Promise<Result<void, StorageError>>;
}

export type OpenStoredValue = <T>(
  options: StoredValueOptions<T>
) => StoredValue<T>;

const envelopeSchema = object({
  version: number().required(),
  value: mixed().nullable().defined(),
});

function decodeValue<T>(text: string, options: StoredValueOptions<T>): T {
  const { version, value } = envelopeSchema.validateSync(JSON.parse(text), {
    strict: true,
  });
  if (version !== options.version) {
    throw new Error(`version ${version} must be ${options.version}`);
  }
  return options.schema.validateSync(value, { strict: true });
}

/** @param onUnreadable - Called each time that a read fails. */
export function createStoredValue<T>(
  storage: KeyValueStorage,
  options: StoredValueOptions<T>,
  onUnreadable: (error: StorageError) => void
): StoredValue<T> {
  const { key, version } = options;
  const backupKeyPrefix = `${key}.backup.`;
  const runInOrder = pLimit(1);
  let isBackupPending = false;

  async function moveToBackup(): Promise<void> {
    const text = await storage.getItem(key);
    if (text !== null) {
      await storage.setItem(`${backupKeyPrefix}${Date.now()}`, text);
      await storage.removeItem(key);
    }
    isBackupPending = false;
  }

  async function readValue(): Promise<T | undefined> {
    isBackupPending = true;
    const text = await storage.getItem(key);
    try {
      const value = text === null ? undefined : decodeValue(text, options);
      isBackupPending = false;
      return value;
    } catch (error) {
      await moveToBackup();
      throw error;
    }
  }

  async function writeValue(value: T): Promise<void> {
    if (isBackupPending) await moveToBackup();
    await storage.setItem(key, JSON.stringify({ version, value }));
  }

  async function removeValue(): Promise<void> {
    await storage.removeItem(key);
    isBackupPending = false;
    for (const storedKey of await storage.getAllKeys()) {
      if (storedKey.startsWith(backupKeyPrefix)) {
        await storage.removeItem(storedKey);
      }
    }
  }

  async function runOperation<R>(
    errorKind: StorageError['kind'],
    operation: () => Promise<R>
  ): Promise<Result<R, StorageError>> {
    try {
      return ok(await runInOrder(operation));
    } catch (error) {
      return err({ kind: errorKind, key, message: getErrorMessage(error) });
    }
  }

  return {
    read: async () =>
      (await runOperation('unreadable', readValue)).orTee(onUnreadable),
    write: (value) => runOperation('writeFailed', () => writeValue(value)),
    remove: () => runOperation('writeFailed', removeValue),
  };
}
