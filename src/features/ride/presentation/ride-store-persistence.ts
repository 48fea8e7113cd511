import type { Result } from 'neverthrow';

import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';
import { SECOND_MS } from '@/core/time/durations';

import type { RideSession } from '../domain/models';
import { rideSessionSchema } from '../domain/ride-session-schema';

/** The session changes on every event, and an older copy resumes correctly. */
const PROGRESS_WRITE_INTERVAL_MS = 15 * SECOND_MS;

export interface RidePersistence {
  readonly read: () => Promise<RideSession | undefined>;
  readonly writeSession: (session: RideSession) => Promise<void>;
  /** Writes unless the last write differs only by a few seconds of progress. */
  readonly writeIfDue: (session: RideSession) => Promise<void>;
  readonly remove: () => Promise<Result<void, StorageError>>;
}

/** @param onWriteFailed - Called for the first failure of each ride. */
export function createRidePersistence(
  openStoredValue: OpenStoredValue,
  onWriteFailed: () => void
): RidePersistence {
  const storedSession = openStoredValue<RideSession>({
    key: 'ride-session',
    version: 1,
    schema: rideSessionSchema,
  });
  let writtenSession: RideSession | undefined;
  let reportedSessionId: string | undefined;

  async function writeSession(session: RideSession): Promise<void> {
    writtenSession = session;
    const result = await storedSession.write(session);
    if (result.isOk() || reportedSessionId === session.id) return;
    reportedSessionId = session.id;
    onWriteFailed();
  }

  return {
    read: async () => (await storedSession.read()).unwrapOr(undefined),
    writeSession,
    writeIfDue: async (session) => {
      const isCurrent =
        writtenSession?.state === session.state &&
        session.elapsedMs - writtenSession.elapsedMs <
          PROGRESS_WRITE_INTERVAL_MS;
      if (!isCurrent) await writeSession(session);
    },
    remove: storedSession.remove,
  };
}
