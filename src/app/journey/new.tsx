import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewJourneyScreen } from '@/features/journeys/presentation/screens/journey-builder-screen';

export default function NewJourneyRoute(): ReactNode {
  const { step } = useLocalSearchParams<{ step?: string }>();
  return <NewJourneyScreen stepName={step} />;
}
