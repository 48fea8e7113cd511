import type { Result } from 'neverthrow';

import type { NoticeStore } from '@/core/notices/notice-store';
import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';
import { SECOND_MS } from '@/core/time/durations';

import type { RideSession } from '../domain/models';
import { rideSessionSchema } from '../domain/ride-session-schema';
import { RIDE_NOT_SAVED_NOTICE } from './ride-notices';

/** The session changes on every event, and an older copy resumes correctly. */
const PROGRESS_WRITE_INTERVAL_MS = 15 * SECOND_MS;

export interface RidePersistence {
  readonly read: () => Promise<RideSession | undefined>;
  /** Reports the first failure of each ride to the rider. */
  readonly write: (session: RideSession) => Promise<void>;
  /** Writes unless the last write differs only by a few seconds of progress. */
  readonly writeIfDue: (session: RideSession) => Promise<void>;
  readonly remove: () => Promise<Result<void, StorageError>>;
}

export function createRidePersistence(
  openStoredValue: OpenStoredValue,
  noticeStore: NoticeStore
): RidePersistence {
  const storedSession = openStoredValue<RideSession>({
    key: 'ride-session',
    version: 1,
    schema: rideSessionSchema,
  });
  let writtenSession: RideSession | undefined;
  let reportedSessionId: string | undefined;

  async function write(session: RideSession): Promise<void> {
    writtenSession = session;
    const result = await storedSession.write(session);
    if (result.isOk() || reportedSessionId === session.id) return;
    reportedSessionId = session.id;
    noticeStore.getState().showNotice(RIDE_NOT_SAVED_NOTICE);
  }

  return {
    read: async () => (await storedSession.read()).unwrapOr(undefined),
    write,
    writeIfDue: async (session) => {
      const isCurrent =
        writtenSession?.state === session.state &&
        session.elapsedMs - writtenSession.elapsedMs <
          PROGRESS_WRITE_INTERVAL_MS;
      if (!isCurrent) await write(session);
    },
    remove: storedSession.remove,
  };
}
