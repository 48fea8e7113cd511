import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  useIsVisible,
  type VisibleIndexes,
} from '@/core/react/visible-indexes';
import { spacing } from '@/core/theme/tokens';
import type { Journey } from '@/features/journeys/domain/models';
import { JourneyCard } from '@/features/journeys/presentation/components/journey-card';
import { useStartJourneyRide } from '@/features/ride/presentation/use-start-ride';

interface JourneyItemProps {
  readonly journey: Journey;
  readonly visibleIndexes: VisibleIndexes;
  readonly index: number;
}

export function JourneyItem({
  journey,
  visibleIndexes,
  index,
}: JourneyItemProps): ReactNode {
  return (
    <View style={{ paddingTop: index === 0 ? 0 : spacing.md }}>
      <JourneyCard
        journey={journey}
        isVisible={useIsVisible(visibleIndexes, index)}
        onStartRide={useStartJourneyRide()}
      />
    </View>
  );
}
