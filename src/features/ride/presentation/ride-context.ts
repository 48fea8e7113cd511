import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { Notifier } from '../domain/ports/notifier';
import type { SpeechSynthesizer } from '../domain/ports/speech-synthesizer';
import type { RideStore, RideStoreState } from './ride-store';

export const [RideContext, useRideContext] = createRequiredContext<{
  readonly rideStore: RideStore;
  readonly notifier: Notifier;
  readonly speechSynthesizer: SpeechSynthesizer;
}>('RideContext');

export function useRideStore<T>(selector: (state: RideStoreState) => T): T {
  return useStore(useRideContext().rideStore, selector);
}
