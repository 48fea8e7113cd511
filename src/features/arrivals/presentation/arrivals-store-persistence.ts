import type { Result } from 'neverthrow';

import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';
import { SECOND_MS } from '@/core/time/durations';

import type { EtaCache } from '../domain/eta-cache';
import { savedVisitsSchema } from '../domain/saved-etas';

/** A few screens of rows. Validating them delays the first screen. */
export const MAX_SAVED_VISIT_COUNT = 30;

const WRITE_DELAY_MS = 10 * SECOND_MS;

/** Keeps the ETAs of the most recently shown visits across a restart. */
export interface EtaPersistence {
  readonly restore: () => Promise<void>;
  /** Writes the ETAs of `visitKeys` within 10 s, with any other changes. */
  readonly scheduleWrite: (visitKeys: Iterable<string>) => void;
  /** Makes a scheduled write now. */
  readonly flushWrite: () => void;
  readonly remove: () => Promise<Result<void, StorageError>>;
}

export function createEtaPersistence(
  openStoredValue: OpenStoredValue,
  cache: EtaCache
): EtaPersistence {
  const storedVisits = openStoredValue({
    key: 'etas',
    version: 1,
    schema: savedVisitsSchema,
  });
  /** Most recently shown first. */
  let savedKeys: readonly string[] = [];
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelWrite(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
  }

  function flushWrite(): void {
    if (writeTimer === undefined) return;
    cancelWrite();
    // A failure is not reported: nothing that the rider entered is lost.
    void storedVisits.write(
      savedKeys.flatMap((visitKey) => {
        const visitEtas = cache.getEntry(visitKey)?.visitEtas;
        return visitEtas === undefined ? [] : [{ visitKey, ...visitEtas }];
      })
    );
  }

  return {
    flushWrite,

    restore: async () => {
      const visits = (await storedVisits.read()).unwrapOr(undefined) ?? [];
      savedKeys = visits.map(({ visitKey }) => visitKey);
      for (const { visitKey, ...visitEtas } of visits) {
        cache.setEntry(visitKey, { visitEtas, sequence: 0 });
      }
    },

    scheduleWrite: (visitKeys) => {
      savedKeys = [...new Set([...visitKeys, ...savedKeys])].slice(
        0,
        MAX_SAVED_VISIT_COUNT
      );
      if (savedKeys.length > 0)
        writeTimer ??= setTimeout(flushWrite, WRITE_DELAY_MS);
    },

    remove: () => {
      cancelWrite();
      savedKeys = [];
      return storedVisits.remove();
    },
  };
}
