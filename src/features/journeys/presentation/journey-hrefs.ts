import type { Href } from 'expo-router';

import { hrefs } from '@/core/navigation/hrefs';

export const journeyHrefs = {
  /** Opens the draft at the choice of its alight stop, or at its name. */
  draftStep: (step: 'alight' | 'name'): Href => ({
    pathname: hrefs.newJourney,
    params: { step },
  }),
  /** Without `mode`, edits the journey, or repairs it if a leg is broken. */
  edit: (journeyId: string, mode?: 'duplicate' | 'reverse'): Href => ({
    pathname: '/journey/[journeyId]/edit',
    params: { journeyId, mode },
  }),
} as const;
