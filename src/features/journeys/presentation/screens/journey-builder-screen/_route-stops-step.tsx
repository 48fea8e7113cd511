import { FlashList } from '@shopify/flash-list';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { CardSegment } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import {
  BottomInset,
  Screen,
  SCREEN_CONTENT_STYLE,
} from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useLanguage } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import type { Stop } from '@/features/catalog/domain/models';
import { getVisitDestName } from '@/features/catalog/domain/route-visits';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { formatRouteDestination } from '@/features/catalog/presentation/catalog-labels';
import { RouteLabel } from '@/features/catalog/presentation/components/route-label';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { estimateRideMinutes } from '../../../domain/ride-estimate';
import { draftMessages } from '../../i18n';
import { describeLegLength } from '../../journey-labels';

interface RouteStopsStepProps {
  readonly title: string;
  readonly routeId: string;
  /** Lists only the stops after this one, each with the ride to it. */
  readonly boardStopIndex?: number;
  readonly selectedStopIndex?: number;
  readonly onPick: (stop: Stop, stopIndex: number) => void;
  readonly onBack: () => void;
}

function RouteHeading({
  routeId,
  boardStopIndex = -1,
}: Pick<RouteStopsStepProps, 'routeId' | 'boardStopIndex'>): ReactNode {
  const language = useLanguage();
  const catalog = useCatalog();
  const route = catalog.getRoute(routeId);
  const routeGroup = catalog.getRouteGroup(routeId);
  if (!route || !routeGroup) return null;
  const boardStop = catalog.getStop(route.stopIds[boardStopIndex] ?? '');
  const destination = boardStop
    ? getVisitDestName(route, boardStopIndex)[language]
    : formatRouteDestination(route, language);
  return (
    <View style={styles.heading}>
      <RouteLabel routeGroup={routeGroup} isTitle />
      <AppText variant="rowTitle">
        {catalogMessages[language].toDestination(destination)}
      </AppText>
      {boardStop && (
        <AppText variant="secondary">
          {draftMessages[language].boardingAt(boardStop.name[language])}
        </AppText>
      )}
    </View>
  );
}

/** Picks one stop of a route, in travel order. */
export function RouteStopsStep({
  title,
  routeId,
  boardStopIndex,
  selectedStopIndex,
  onPick,
  onBack,
}: RouteStopsStepProps): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  const catalog = useCatalog();
  const calls = useMemo(
    () =>
      (catalog.getRoute(routeId)?.stopIds ?? []).flatMap(
        (stopId, stopIndex) => {
          const stop = catalog.getStop(stopId);
          return stop && stopIndex > (boardStopIndex ?? -1)
            ? { stop, stopIndex }
            : [];
        }
      ),
    [catalog, routeId, boardStopIndex]
  );

  function describeRide(alightStopIndex: number): string | undefined {
    if (boardStopIndex === undefined) return undefined;
    const selection = { routeId, boardStopIndex, alightStopIndex };
    const rideMinutesEstimate = estimateRideMinutes(catalog, selection);
    return describeLegLength({ ...selection, rideMinutesEstimate }, language);
  }

  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <FlashList
        data={calls}
        keyExtractor={({ stopIndex }) => String(stopIndex)}
        renderItem={({ item: { stop, stopIndex }, index }) => {
          const isSelected = stopIndex === selectedStopIndex;
          return (
            <CardSegment
              isFirst={index === 0}
              isLast={index === calls.length - 1}
            >
              <ListRow
                role="radio"
                aria-checked={isSelected}
                title={stop.name[language]}
                detail={describeRide(stopIndex)}
                actionColor={isSelected ? colors.accent : undefined}
                leading={
                  <Icon
                    glyph={isSelected ? CircleCheck : Circle}
                    color={isSelected ? colors.accent : colors.secondaryText}
                  />
                }
                onPress={() => onPick(stop, stopIndex)}
              />
            </CardSegment>
          );
        }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <RouteHeading routeId={routeId} boardStopIndex={boardStopIndex} />
        }
        ListFooterComponent={BottomInset}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
});
