import type { ReactNode } from 'react';

import { useRouteParameter } from '@/core/navigation/use-route-parameter';
import { EditJourneyScreen } from '@/features/journeys/presentation/screens/journey-builder-screen';

export default function EditJourneyRoute(): ReactNode {
  const journeyId = useRouteParameter('journeyId') ?? '';
  const mode = useRouteParameter('mode');
  return (
    <EditJourneyScreen
      key={`${journeyId} ${mode}`}
      journeyId={journeyId}
      mode={mode}
    />
  );
}
