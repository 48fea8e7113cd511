import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { SpokenEtaChips } from '@/features/arrivals/presentation/components/eta-chips';
import { useUpcomingEtas } from '@/features/arrivals/presentation/use-arrival-display';
import { useArrivals } from '@/features/arrivals/presentation/use-arrivals';
import type { StopVisit } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { getStopName } from '@/features/catalog/presentation/catalog-labels';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { routeDetailMessages } from '../../i18n';
import { useStopFacts } from '../../use-stop-facts';
import { routeMapMessages } from './_i18n';

const CHIP_SIZES = ['medium', 'small', 'small'] as const;

interface SelectedStopProps {
  readonly visit: StopVisit;
  readonly routeVisits: readonly StopVisit[];
  readonly destination: string;
  readonly onSelect: (stopIndex: number) => void;
}

/** A stop's arrivals, with buttons that step along the route. */
export function SelectedStop({
  visit,
  routeVisits,
  destination,
  onSelect,
}: SelectedStopProps): ReactNode {
  const t = useMessages(routeMapMessages);
  const { lastStop } = useMessages(routeDetailMessages);
  const { toDestination } = useMessages(catalogMessages);
  const { isLargeText } = useTheme();
  const { stopIndex, stopId } = visit;
  const name = getStopName(useCatalog().getStop(stopId), useLanguage());
  const arrivals = useArrivals(visit, { scope: 'route' });
  const hasEtas = useUpcomingEtas(arrivals).length > 0;
  const facts = useStopFacts(routeVisits.slice(0, stopIndex + 1));
  const isLast = stopIndex === routeVisits.length - 1;
  useAnnouncement(name);
  const nameText = (
    <AppText role="heading" variant="section" weight={700} maxScale={1.4}>
      {name}
    </AppText>
  );

  return (
    <View style={styles.column}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="secondary" maxScale={1.4}>
            {t.stopPosition(stopIndex + 1, routeVisits.length)}
          </AppText>
          {!isLargeText && nameText}
        </View>
        <IconButton
          variant="track"
          glyph={ChevronLeft}
          label={t.previousStop}
          isDisabled={stopIndex === 0}
          onPress={() => onSelect(stopIndex - 1)}
        />
        <IconButton
          variant="track"
          glyph={ChevronRight}
          label={t.nextStop}
          isDisabled={isLast}
          onPress={() => onSelect(stopIndex + 1)}
        />
      </View>
      {isLargeText && nameText}
      {isLast && !hasEtas ? (
        <AppText variant="secondary">{lastStop}</AppText>
      ) : (
        <SpokenEtaChips arrivals={arrivals} target={visit} sizes={CHIP_SIZES} />
      )}
      <View>
        <AppText variant="rowTitle" weight={500}>
          {toDestination(destination)}
        </AppText>
        {facts !== '' && <AppText variant="secondary">{facts}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, alignSelf: 'center' },
});
