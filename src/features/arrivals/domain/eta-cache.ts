import { addFailure, type Attempt, resetAttempt } from './backoff';
import { getUpcomingEtas, isStale } from './countdown';
import type { VisitEtas } from './models';

/** About 15 of the longest routes in both directions. */
export const MAX_CACHED_VISIT_COUNT = 2_000;

export interface EtaCacheEntry {
  /** Absent until a request succeeds. */
  readonly visitEtas?: VisitEtas;
  /** Absent for an entry that was restored from storage. */
  readonly attempt?: Attempt;
  /** The position in send order of the request that supplied `visitEtas`. */
  readonly sequence: number;
  /** The times that came from a clock that no server had confirmed. */
  readonly unconfirmedTimes?: 'fetchTime' | 'allTimes';
}

/** The latest ETAs and request outcome of each visit, by visit key. */
export interface EtaCache {
  readonly getEntry: (visitKey: string) => EtaCacheEntry | undefined;
  /** Ignores `entry` if a later request has already answered. */
  readonly setEntry: (visitKey: string, entry: EtaCacheEntry) => void;
  /** Keeps the ETAs. Has no effect if a later request has answered. */
  readonly recordFailure: (
    visitKey: string,
    sequence: number,
    deviceNowMs: number
  ) => void;
  readonly resetFailures: (isDelayWaived: boolean) => void;
  /** Moves the unconfirmed times after the clock is corrected by `shiftMs`. */
  readonly shiftTimes: (shiftMs: number) => void;
  /** Removes obsolete entries, then the oldest that exceed the limit. */
  readonly prune: (retainedKeys: ReadonlySet<string>, nowMs: number) => void;
  readonly clear: () => void;
}

function shiftVisitEtas(
  { etas, remark, fetchedAt }: VisitEtas,
  fetchShiftMs: number,
  arrivalShiftMs: number
): VisitEtas {
  const shiftTime = (time: string, shiftMs: number): string =>
    new Date(Date.parse(time) + shiftMs).toISOString();
  return {
    etas: etas.map((eta) => ({
      ...eta,
      arrivalAt: shiftTime(eta.arrivalAt, arrivalShiftMs),
      fetchedAt: shiftTime(eta.fetchedAt, fetchShiftMs),
    })),
    remark,
    fetchedAt: shiftTime(fetchedAt, fetchShiftMs),
  };
}

function isObsolete({ visitEtas }: EtaCacheEntry, nowMs: number): boolean {
  return (
    visitEtas !== undefined &&
    isStale(visitEtas.fetchedAt, nowMs) &&
    getUpcomingEtas(visitEtas.etas, nowMs).length === 0
  );
}

export function createEtaCache(): EtaCache {
  /** In order of last write. */
  const entries = new Map<string, EtaCacheEntry>();

  const isSuperseded = (visitKey: string, sequence: number): boolean =>
    sequence < (entries.get(visitKey)?.sequence ?? 0);

  function writeEntry(visitKey: string, entry: EtaCacheEntry): void {
    entries.delete(visitKey);
    entries.set(visitKey, entry);
  }

  return {
    getEntry: (visitKey) => entries.get(visitKey),

    setEntry: (visitKey, entry) => {
      if (!isSuperseded(visitKey, entry.sequence)) writeEntry(visitKey, entry);
    },

    recordFailure: (visitKey, sequence, deviceNowMs) => {
      if (isSuperseded(visitKey, sequence)) return;
      const entry = entries.get(visitKey) ?? { sequence: 0 };
      const attempt = addFailure(entry.attempt, deviceNowMs);
      writeEntry(visitKey, { ...entry, attempt });
    },

    resetFailures: (isDelayWaived) => {
      for (const [visitKey, entry] of entries) {
        if (!entry.attempt?.failureCount) continue;
        const attempt = resetAttempt(entry.attempt, isDelayWaived);
        entries.set(visitKey, { ...entry, attempt });
      }
    },

    shiftTimes: (shiftMs) => {
      for (const [visitKey, entry] of entries) {
        if (!entry.visitEtas || !entry.unconfirmedTimes) continue;
        const visitEtas = shiftVisitEtas(
          entry.visitEtas,
          shiftMs,
          entry.unconfirmedTimes === 'allTimes' ? shiftMs : 0
        );
        entries.set(visitKey, { ...entry, visitEtas });
      }
    },

    prune: (retainedKeys, nowMs) => {
      for (const [visitKey, entry] of entries) {
        if (retainedKeys.has(visitKey)) continue;
        if (entries.size > MAX_CACHED_VISIT_COUNT || isObsolete(entry, nowMs)) {
          entries.delete(visitKey);
        }
      }
    },

    clear: () => entries.clear(),
  };
}
