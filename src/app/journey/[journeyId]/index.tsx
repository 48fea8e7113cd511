import type { ReactNode } from 'react';

import { useRouteParameter } from '@/core/navigation/use-route-parameter';
import { JourneyDetailScreen } from '@/features/journeys/presentation/screens/journey-detail-screen';
import { useStartJourneyRide } from '@/features/ride/presentation/use-start-ride';

export default function JourneyDetailRoute(): ReactNode {
  const journeyId = useRouteParameter('journeyId') ?? '';
  const startRide = useStartJourneyRide();
  return <JourneyDetailScreen journeyId={journeyId} onStartRide={startRide} />;
}
