import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/core/components/app-text';
import type { ButtonAction } from '@/core/components/button';
import { ButtonRow } from '@/core/components/button-row';
import { Touchable } from '@/core/components/touchable';
import { useCore } from '@/core/core-context';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import {
  useIsVisible,
  type VisibleIndexes,
} from '@/core/react/visible-indexes';
import { spacing } from '@/core/theme/tokens';
import { useClock } from '@/core/time/use-clock';
import { findBusPositions } from '@/features/arrivals/domain/bus-positions';
import { EtaChips } from '@/features/arrivals/presentation/components/eta-chips';
import {
  useArrivalsNote,
  useSpokenEtas,
  useUpcomingEtas,
} from '@/features/arrivals/presentation/use-arrival-display';
import {
  useArrivals,
  useArrivalsList,
} from '@/features/arrivals/presentation/use-arrivals';
import type { StopVisit } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { getStopName } from '@/features/catalog/presentation/catalog-labels';

import { routeDetailMessages } from '../../i18n';
import { useStopFacts } from '../../use-stop-facts';
import { BusPositionRow, StopTimeline, TIMELINE_WIDTH } from './_stop-timeline';

const CHIP_SIZES = ['small', 'small', 'small'] as const;
const SELECTED_CHIP_SIZES = ['medium', 'small', 'small'] as const;

interface StopRowProps {
  readonly visit: StopVisit;
  readonly routeVisits: readonly StopVisit[];
  readonly isSelected: boolean;
  readonly visibleIndexes: VisibleIndexes;
  readonly onSelect: (stopIndex: number) => void;
  readonly onAddToJourney: (visit: StopVisit) => void;
  readonly onStartAlert: (alightVisit: StopVisit) => void;
}

/** Shows a bus if one is between the two stops of `visitPair`. */
function BusBetweenStops({
  visitPair,
}: {
  readonly visitPair: readonly StopVisit[];
}): ReactNode {
  const pairArrivals = useArrivalsList(visitPair, {
    scope: 'route',
    isVisible: false,
  });
  const hasBus = useClock(
    (nowMs) => findBusPositions(pairArrivals, nowMs).length > 0
  );
  return hasBus && <BusPositionRow />;
}

function StopSummary({
  visit,
  routeVisits,
  isSelected,
  visibleIndexes,
  onSelect,
}: StopRowProps): ReactNode {
  const t = useMessages(routeDetailMessages);
  const { stopIndex } = visit;
  const name = getStopName(useCatalog().getStop(visit.stopId), useLanguage());
  const isVisible = useIsVisible(visibleIndexes, stopIndex);
  const arrivals = useArrivals(visit, { scope: 'route', isVisible });
  const etas = useUpcomingEtas(arrivals).slice(0, CHIP_SIZES.length);
  const note = useArrivalsNote(arrivals, visit);
  const facts = useStopFacts(
    isSelected ? routeVisits.slice(0, stopIndex + 1) : []
  );
  // Nothing departs from the last stop, and some feeds give no times there.
  const isEmptyLastStop =
    stopIndex === routeVisits.length - 1 && etas.length === 0;
  const spokenParts = [
    t.stopNumber(stopIndex + 1),
    name,
    facts,
    useSpokenEtas(etas),
    isEmptyLastStop ? t.lastStop : note,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      aria-expanded={isSelected}
      onPress={() => onSelect(stopIndex)}
      style={styles.summary}
    >
      <View>
        <AppText
          variant={isSelected ? 'section' : 'rowTitle'}
          weight={isSelected ? 700 : 600}
        >
          {name}
        </AppText>
        {facts !== '' && <AppText variant="secondary">{facts}</AppText>}
      </View>
      {isEmptyLastStop ? (
        <AppText variant="secondary">{t.lastStop}</AppText>
      ) : (
        <EtaChips
          etas={etas}
          note={note}
          sizes={isSelected ? SELECTED_CHIP_SIZES : CHIP_SIZES}
        />
      )}
    </Touchable>
  );
}

/** One stop of the timeline. A tap selects it; a long press adds it to a journey. */
export const StopRow = memo(function StopRow(props: StopRowProps): ReactNode {
  const { visit, routeVisits, isSelected, onAddToJourney, onStartAlert } =
    props;
  const { stopIndex } = visit;
  const t = useMessages(routeDetailMessages);
  const { haptics } = useCore();

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`stop-long-press-${stopIndex}`)
    .onStart(() => {
      void haptics.playSelection();
      onAddToJourney(visit);
    });
  const actions: ButtonAction[] = [
    {
      label: t.addToJourney,
      glyph: Plus,
      onPress: () => onAddToJourney(visit),
    },
  ];
  if (stopIndex > 0) {
    actions.push({
      label: t.alert,
      glyph: Bell,
      onPress: () => onStartAlert(visit),
    });
  }

  return (
    <View style={stopIndex === 0 && styles.first}>
      {stopIndex > 0 && (
        <BusBetweenStops
          visitPair={routeVisits.slice(stopIndex - 1, stopIndex + 1)}
        />
      )}
      <View>
        <StopTimeline
          stopIndex={stopIndex}
          isLast={stopIndex === routeVisits.length - 1}
          isSelected={isSelected}
        />
        <GestureDetector gesture={longPress}>
          <View collapsable={false}>
            <StopSummary {...props} />
          </View>
        </GestureDetector>
        {isSelected && (
          <View style={styles.actions}>
            <ButtonRow actions={actions} />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  first: { paddingTop: spacing.sm },
  summary: {
    gap: 6,
    paddingLeft: TIMELINE_WIDTH,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  actions: {
    paddingLeft: TIMELINE_WIDTH,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
