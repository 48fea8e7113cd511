import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JourneyDetailScreen } from '@/features/journeys/presentation/screens/journey-detail-screen';
import { useStartJourneyRide } from '@/features/ride/presentation/use-start-ride';

export default function JourneyDetailRoute(): ReactNode {
  const { journeyId } = useLocalSearchParams<{ journeyId: string }>();
  const startRide = useStartJourneyRide();
  return <JourneyDetailScreen journeyId={journeyId} onStartRide={startRide} />;
}
