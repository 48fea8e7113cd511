import { err, ok } from 'neverthrow';

import { type HttpError, REQUEST_TIMEOUT_MS } from '@/core/http/http-client';
import type { EtaFeed, EtaFeeds } from '@/features/arrivals/domain/eta-feed';
import { waitForTimeout } from '@/features/catalog/data/feeds/wait-for-timeout';
import { FEED_IDS, type FeedId } from '@/features/catalog/domain/models';

import { createEtaFixtures, type EtaFixtures } from './eta-fixtures.fake';

export const FEED_MODES = [
  'normal',
  'slow',
  'unreachable',
  'refusing',
] as const;

export type FeedMode = (typeof FEED_MODES)[number];

const ERROR_KINDS = {
  slow: 'timeout',
  unreachable: 'network',
  refusing: 'refused',
} as const satisfies Partial<Record<FeedMode, HttpError['kind']>>;

export interface LoggedEtaRequest {
  /** The key that the real feed's request has, such as `ctb/stop/001629`. */
  readonly key: string;
  readonly feedId: FeedId;
  readonly sentAtMs: number;
}

export interface FakeEtaFeeds
  extends EtaFeeds, Pick<EtaFixtures, 'fixEtas' | 'resetEtas'> {
  readonly requests: LoggedEtaRequest[];
  /** Sets the mode of `feedId`; by default, of every feed. */
  readonly setMode: (mode: FeedMode, feedId?: FeedId) => void;
}

export function createFakeEtaFeeds(
  initialMode: FeedMode = 'normal'
): FakeEtaFeeds {
  const { fixEtas, resetEtas, predictVisit } = createEtaFixtures();
  const modes = new Map<FeedId, FeedMode>();
  const requests: LoggedEtaRequest[] = [];

  const feed: EtaFeed = {
    fetchEtas: async ({ request: { key, feedId }, catalog }) => {
      requests.push({ key, feedId, sentAtMs: Date.now() });
      const mode = modes.get(feedId) ?? initialMode;
      if (mode === 'normal') {
        return ok({
          serverTimeMs: null,
          hasRelativeTimes: false,
          readVisit: (visit, receivedAtMs) =>
            predictVisit(catalog, visit, receivedAtMs),
        });
      }
      if (mode === 'slow') await waitForTimeout(REQUEST_TIMEOUT_MS);
      return err({
        kind: ERROR_KINDS[mode],
        message: `${key}: the feed mode is ${mode}`,
      });
    },
  };

  return {
    kmb: feed,
    ctb: feed,
    mtrbus: feed,
    gmb: feed,
    requests,
    fixEtas,
    resetEtas,
    setMode: (mode, feedId) => {
      for (const id of feedId ? [feedId] : FEED_IDS) modes.set(id, mode);
    },
  };
}
