import type { ReactNode } from 'react';

import { useRouteParameter } from '@/core/navigation/use-route-parameter';
import { NewJourneyScreen } from '@/features/journeys/presentation/screens/journey-builder-screen';

export default function NewJourneyRoute(): ReactNode {
  return <NewJourneyScreen stepName={useRouteParameter('step')} />;
}
