import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { Journey } from '../domain/models';
import type { DraftState, DraftStore } from './draft-store';
import type { JourneysState, JourneysStore } from './journeys-store';
import type { RideHistoryState, RideHistoryStore } from './ride-history-store';

const [JourneysContext, useJourneysContext] = createRequiredContext<{
  readonly journeysStore: JourneysStore;
  readonly draftStore: DraftStore;
  readonly rideHistoryStore: RideHistoryStore;
}>('JourneysContext');

export { JourneysContext };

export function useJourneysStore<T>(selector: (state: JourneysState) => T): T {
  return useStore(useJourneysContext().journeysStore, selector);
}

export function useDraftStore<T>(selector: (state: DraftState) => T): T {
  return useStore(useJourneysContext().draftStore, selector);
}

export function useRideHistoryStore<T>(
  selector: (state: RideHistoryState) => T
): T {
  return useStore(useJourneysContext().rideHistoryStore, selector);
}

export function useJourney(journeyId: string): Journey | undefined {
  return useJourneysStore(({ journeys }) =>
    journeys.find(({ id }) => id === journeyId)
  );
}
