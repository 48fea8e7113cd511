import { useLanguage } from '@/core/i18n/use-messages';
import { useArrivalsNote } from '@/features/arrivals/presentation/use-arrival-display';

import { getLegTarget } from '../domain/journey-leg';
import { describeMissingConnection } from './journey-labels';
import type { LiveLeg } from './use-live-legs';

export interface LegNoteTexts {
  /** Why the transfer to this leg has no time. */
  readonly warning: string | null;
  /** The state of the board stop's ETAs, such as their age or a remark. */
  readonly status: string | null;
}

export function useLegNotes({
  leg,
  arrivals,
  estimate,
}: LiveLeg): LegNoteTexts {
  const language = useLanguage();
  const status = useArrivalsNote(arrivals, getLegTarget(leg));
  const warning = describeMissingConnection(leg, estimate, language);
  const repeatsWarning = warning !== null && estimate.kind === 'unavailable';
  // "No scheduled departures" would contradict a bus from the timetable.
  const isOverruled = estimate.kind === 'timed' && arrivals.etas.length === 0;
  return { warning, status: repeatsWarning || isOverruled ? null : status };
}
