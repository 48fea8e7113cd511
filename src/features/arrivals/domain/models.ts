import type { LocalizedText } from '@/core/i18n/language';
import type { StopVisit } from '@/features/catalog/domain/models';

export interface Eta extends StopVisit {
  /** The arrival's rank at the stop, from 1. */
  readonly seq: number;
  readonly arrivalAt: string;
  readonly isScheduled: boolean;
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
  /** In time order, each bus once. Past arrivals can remain until a poll. */
  readonly etas: readonly Eta[];
  /** The operator's reason for having no times, such as a suspended stop. */
  readonly remark: LocalizedText | null;
  /** The time of the last successful request, or null if there was none. */
  readonly fetchedAt: string | null;
}
