import type { LocalizedText } from '@/core/i18n/language';
import type { OperatorId, StopVisit } from '@/features/catalog/domain/models';

export interface Eta extends StopVisit {
  /** The arrival's rank at the stop, from 1. */
  readonly seq: number;
  readonly arrivalAt: string;
  readonly isScheduled: boolean;
  /** True if the feed says that no bus follows on this service day. */
  readonly isFinalBus?: boolean;
  /** The route that the bus runs, if the feed names one of the catalog's. */
  readonly variantRouteId?: string;
  readonly remark: LocalizedText | null;
  readonly fetchedAt: string;
}

/** What one row shows: a visit, with its variants and joint operator. */
export interface ArrivalTarget extends StopVisit {
  /** Omits the variants that do not go on to this stop of the route. */
  readonly alightStopIndex?: number;
}

export interface Arrivals {
  /** The outcome of the latest request. Cached `etas` outlive a failure. */
  readonly status: 'loading' | 'loaded' | 'offline' | 'unavailable';
  /** The operators that did not answer, while `status` is `unavailable`. */
  readonly failedOperatorIds: readonly OperatorId[];
  /**
   * In time order, each bus once. A joint route can have more than three, and
   * past arrivals can remain until a poll.
   */
  readonly etas: readonly Eta[];
  /** The operator's reason for having no times, such as a suspended stop. */
  readonly remark: LocalizedText | null;
  /**
   * The time of the last successful request, or null if there was none. On a
   * joint route, the oldest among the operators that supply `etas`.
   */
  readonly fetchedAt: string | null;
}

/** The last successful answer for one operator's visit. */
export interface VisitEtas {
  readonly etas: readonly Eta[];
  readonly remark: LocalizedText | null;
  readonly fetchedAt: string;
}
