import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/core/components/card';
import { BottomInset } from '@/core/components/screen';
import { useVisibleIndexes } from '@/core/react/visible-indexes';
import { useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';
import { ConnectionBanner } from '@/features/arrivals/presentation/components/connection-banner';
import { usePullToRefresh } from '@/features/arrivals/presentation/use-pull-to-refresh';
import type { Route, StopVisit } from '@/features/catalog/domain/models';
import { listRouteVisits } from '@/features/catalog/domain/route-visits';
import { AddToJourneyDialog } from '@/features/journeys/presentation/components/add-to-journey-dialog';
import { JourneyDraftBar } from '@/features/journeys/presentation/components/journey-draft-bar';

import { StopRow } from './_stop-row';

/** Stops above the selected one stay in view: they show where the bus is. */
const LEADING_STOP_COUNT = 2;

interface StopListProps {
  readonly route: Route;
  readonly selectedIndex: number;
  readonly onSelect: (stopIndex: number) => void;
  readonly onStartAlert: (alightVisit: StopVisit) => void;
}

export function StopList({
  route,
  selectedIndex,
  onSelect,
  onStartAlert,
}: StopListProps): ReactNode {
  const { isLargeText } = useTheme();
  const [visibleIndexes, viewabilityProps] = useVisibleIndexes();
  const refreshProps = usePullToRefresh();
  const [journeyVisit, setJourneyVisit] = useState<StopVisit | null>(null);
  const [initialScrollIndex] = useState(
    Math.max(0, selectedIndex - (isLargeText ? 0 : LEADING_STOP_COUNT))
  );
  const visits = useMemo(() => listRouteVisits(route), [route]);

  return (
    <>
      <View style={styles.banner}>
        <ConnectionBanner />
      </View>
      <View style={styles.list}>
        <FlashList
          data={visits}
          initialScrollIndex={initialScrollIndex}
          keyExtractor={({ stopIndex }) => String(stopIndex)}
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === visits.length - 1}
              hasDivider={false}
            >
              <StopRow
                visit={item}
                routeVisits={visits}
                isSelected={index === selectedIndex}
                visibleIndexes={visibleIndexes}
                onSelect={onSelect}
                onAddToJourney={setJourneyVisit}
                onStartAlert={onStartAlert}
              />
            </CardSegment>
          )}
          ListFooterComponent={BottomInset}
          {...viewabilityProps}
          {...refreshProps}
        />
      </View>
      <JourneyDraftBar />
      {journeyVisit && (
        <AddToJourneyDialog
          visit={journeyVisit}
          onDismiss={() => setJourneyVisit(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter },
  // Keeps the card's top corners round while its rows scroll.
  list: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
});
