import type { Result } from 'neverthrow';

import type { HttpError } from '@/core/http/http-client';
import type { Language, LocalizedText } from '@/core/i18n/language';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type {
  FeedId,
  Route,
  StopVisit,
} from '@/features/catalog/domain/models';

/** What a screen shows: a stop's routes, a route's stops, or one of each. */
export type EtaScope = 'stop' | 'route' | 'leg';

export interface RouteVisit extends StopVisit {
  readonly route: Route;
}

export interface EtaRequest {
  /** Equal for the visits that one URL answers. */
  readonly key: string;
  readonly feedId: FeedId;
  /** Which parts of `visit` the URL names. */
  readonly kind: 'stop' | 'route' | 'routeStop';
  readonly visit: RouteVisit;
}

export interface EtaQuery {
  readonly request: EtaRequest;
  /** The visits that the reply must answer. */
  readonly requiredVisits: readonly RouteVisit[];
  readonly catalog: Catalog;
  /** For the feeds that send remarks in one language. */
  readonly language: Language;
}

export interface Prediction {
  readonly arrivalAtMs: number;
  readonly isScheduled: boolean;
  readonly isFinalBus?: boolean;
  readonly variantRouteId?: string;
  readonly remark: LocalizedText | null;
}

export interface VisitPredictions {
  /** In any order, and possibly with duplicates. */
  readonly predictions: readonly Prediction[];
  /** The operator's reason for having no predictions. */
  readonly remark: LocalizedText | null;
}

export interface EtaReply {
  readonly serverTimeMs: number | null;
  /** Whether the predictions count from `receivedAtMs`. */
  readonly hasRelativeTimes: boolean;
  /** Returns undefined only for a visit outside `requiredVisits`. */
  readonly readVisit: (
    visit: RouteVisit,
    receivedAtMs: number
  ) => VisitPredictions | undefined;
}

export interface EtaFeed {
  /** Never rejects. */
  readonly fetchEtas: (query: EtaQuery) => Promise<Result<EtaReply, HttpError>>;
}

export type EtaFeeds = Readonly<Record<FeedId, EtaFeed>>;
