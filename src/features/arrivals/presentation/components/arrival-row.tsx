import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import {
  useIsVisible,
  type VisibleIndexes,
} from '@/core/react/visible-indexes';
import { useTheme } from '@/core/theme/theme';
import { useClock } from '@/core/time/use-clock';
import { getVisitDestName } from '@/features/catalog/domain/route-visits';
import { describeRouteGroup } from '@/features/catalog/presentation/catalog-labels';
import { RouteRow } from '@/features/catalog/presentation/components/route-row';

import {
  getRemainingSeconds,
  splitRemainingSeconds,
} from '../../domain/countdown';
import type { Eta } from '../../domain/models';
import type { StopRoute } from '../../domain/stop-routes';
import { arrivalsMessages } from '../i18n';
import {
  useArrivalsNote,
  useSpokenEtas,
  useUpcomingEtas,
} from '../use-arrival-display';
import { useArrivals } from '../use-arrivals';
import { ChipSkeleton, CountdownChip } from './countdown-chip';

interface ArrivalRowProps {
  readonly stopRoute: StopRoute;
  /** The row polls only while `index` is among `visibleIndexes`. */
  readonly visibleIndexes: VisibleIndexes;
  readonly index: number;
  readonly showsLaterBuses?: boolean;
}

function LaterBuses({ etas }: { readonly etas: readonly Eta[] }): ReactNode {
  const t = useMessages(arrivalsMessages);
  const text = useClock((nowMs) =>
    t.laterBuses(
      etas.map(
        ({ arrivalAt }) =>
          splitRemainingSeconds(getRemainingSeconds(arrivalAt, nowMs)).minutes
      )
    )
  );
  return <AppText variant="secondary">{text}</AppText>;
}

/** A route at a stop with its next arrival. It opens Route Detail there. */
export const ArrivalRow = memo(function ArrivalRow({
  stopRoute: { routeGroup, route, visit },
  visibleIndexes,
  index,
  showsLaterBuses = false,
}: ArrivalRowProps): ReactNode {
  const language = useLanguage();
  const chipSize = useTheme().isNarrow ? 'small' : 'medium';
  const isVisible = useIsVisible(visibleIndexes, index);
  const arrivals = useArrivals(visit, { scope: 'stop', isVisible });
  const etas = useUpcomingEtas(arrivals).slice(0, showsLaterBuses ? 3 : 1);
  const [nextEta, ...laterEtas] = etas;
  const note = useArrivalsNote(arrivals, visit);
  const destination = getVisitDestName(route, visit.stopIndex)[language];
  const spokenParts = [
    describeRouteGroup(routeGroup, language, destination),
    useSpokenEtas(etas),
    note,
  ];

  return (
    <RouteRow
      routeGroup={routeGroup}
      spokenLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(hrefs.route(route.id, visit.stopIndex))}
      trailing={
        nextEta ? (
          <CountdownChip eta={nextEta} size={chipSize} />
        ) : (
          note === null && <ChipSkeleton size={chipSize} />
        )
      }
    >
      <AppText variant="rowTitle" weight={500}>
        {destination}
      </AppText>
      {laterEtas.length > 0 && <LaterBuses etas={laterEtas} />}
      {note !== null && <AppText variant="secondary">{note}</AppText>}
    </RouteRow>
  );
});
