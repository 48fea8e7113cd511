import { type InferType, number, object, string } from 'yup';

import { LANGUAGES } from '@/core/i18n/language';

import { FEED_MODES } from './eta-feeds.fake';
import { RIDE_INCIDENTS } from './ride-simulation';

const scenarioSchema = object({
  lat: number().min(-90).max(90),
  lng: number().min(-180).max(180),
  location: string().oneOf(['granted', 'denied', 'blocked'] as const),
  feed: string().oneOf(FEED_MODES),
  locale: string().oneOf(LANGUAGES),
  fontScale: number().min(0.8).max(3),
  journeys: string().oneOf(['sample'] as const),
  rideSpeedMultiplier: number().positive(),
  rideIncident: string().oneOf(RIDE_INCIDENTS),
  network: string().oneOf(['sample'] as const),
  tiles: string().oneOf(['none'] as const),
  onboarding: string().oneOf(['skip'] as const),
});

export type Scenario = InferType<typeof scenarioSchema>;

/** @throws A ValidationError that names the parameter and its allowed values. */
export function parseScenario(query: string): Scenario {
  return scenarioSchema.validateSync(
    Object.fromEntries(new URLSearchParams(query)),
    { stripUnknown: true }
  );
}
