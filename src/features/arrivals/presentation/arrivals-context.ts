import { createRequiredContext } from '@/core/react/create-required-context';

import type { ArrivalsStore } from './arrivals-store';

export const [ArrivalsContext, useArrivalsContext] = createRequiredContext<{
  readonly arrivalsStore: ArrivalsStore;
}>('ArrivalsContext');
