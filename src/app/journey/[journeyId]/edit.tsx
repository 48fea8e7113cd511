import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditJourneyScreen } from '@/features/journeys/presentation/screens/journey-builder-screen';

export default function EditJourneyRoute(): ReactNode {
  const { journeyId, mode } = useLocalSearchParams<{
    journeyId: string;
    mode?: string;
  }>();
  return (
    <EditJourneyScreen
      key={`${journeyId} ${mode}`}
      journeyId={journeyId}
      mode={mode}
    />
  );
}
