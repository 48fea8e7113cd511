import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { getVisitDestName } from '@/features/catalog/domain/route-visits';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { describeRouteGroup } from '@/features/catalog/presentation/catalog-labels';
import { RouteRow } from '@/features/catalog/presentation/components/route-row';

import type { LegOption } from '../../../domain/ranking/rank-leg-options';
import { describeWalk, joinFacts } from '../../journey-labels';
import { builderMessages } from './_i18n';

interface LegOptionRowProps {
  readonly option: LegOption;
  readonly onPress: () => void;
}

/** A route of the leg picker, with how it leads to the destination. */
export function LegOptionRow({
  option,
  onPress,
}: LegOptionRowProps): ReactNode {
  const t = useMessages(builderMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const { colors, isLargeText } = useTheme();
  const catalog = useCatalog();
  const { routeGroup, boardStopIndex, alightStopIndex, nextRoute } = option;

  const route = catalog.getRoute(option.routeId) ?? routeGroup.primaryRoute;
  const destination = getVisitDestName(route, boardStopIndex)[language];
  const alightStop = catalog.getStop(
    route.stopIds[alightStopIndex ?? -1] ?? ''
  );
  const alightName = alightStop?.name[language];
  const outcome =
    alightName &&
    (nextRoute
      ? t.connectsAt(alightName, nextRoute.number)
      : t.stopsAt(alightName));
  const facts = [describeWalk(option.walkMeters, language)];
  if (alightStopIndex !== null) {
    facts.push(common.stops(alightStopIndex - boardStopIndex));
  }

  return (
    <RouteRow
      routeGroup={routeGroup}
      spokenLabel={[
        describeRouteGroup(routeGroup, language, destination),
        outcome,
        ...facts,
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={
        !isLargeText && (
          <Icon glyph={CirclePlus} size={26} color={colors.accent} />
        )
      }
      onPress={onPress}
    >
      <AppText variant="rowTitle">{destination}</AppText>
      {outcome !== undefined && (
        <AppText
          variant="secondary"
          weight={nextRoute ? 500 : 600}
          color={nextRoute ? colors.text : colors.accent}
        >
          {outcome}
        </AppText>
      )}
      <AppText variant="secondary">{joinFacts(facts)}</AppText>
    </RouteRow>
  );
}
