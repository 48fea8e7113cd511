import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Card, Divider } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { SectionTitle } from '@/core/components/section-title';
import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import type { RouteGroup, StopGroup } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import {
  describeRouteGroup,
  formatRouteDestination,
} from '@/features/catalog/presentation/catalog-labels';
import { RouteRow } from '@/features/catalog/presentation/components/route-row';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { listRouteNumbers } from '../../../domain/stop-choices';
import { stopPickerMessages } from './_i18n';

const MAX_ROUTE_NUMBER_COUNT = 5;

interface StopResultsProps {
  readonly title: string;
  readonly stopGroups: readonly StopGroup[];
  /** The point that distances are measured from. */
  readonly center: Coordinates | null;
  readonly onPick: (stopGroup: StopGroup) => void;
}

/** Stops, each with the distance and routes that tell it from its namesakes. */
export function StopResults({
  title,
  stopGroups,
  center,
  onPick,
}: StopResultsProps): ReactNode {
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const { colors, isLargeText } = useTheme();
  const catalog = useCatalog();
  if (stopGroups.length === 0) return null;

  function describeStop(stopGroup: StopGroup): string {
    const routeNumbers = listRouteNumbers(catalog, stopGroup);
    const hiddenCount = routeNumbers.length - MAX_ROUTE_NUMBER_COUNT;
    const routes =
      routeNumbers.slice(0, MAX_ROUTE_NUMBER_COUNT).join(', ') +
      (hiddenCount > 0 ? ` +${hiddenCount}` : '');
    const distance =
      center && common.distance(getDistanceMeters(center, stopGroup));
    return [distance, routes].filter(Boolean).join(' · ');
  }

  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {stopGroups.map((stopGroup, index) => (
          <Fragment key={stopGroup.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={stopGroup.name[language]}
              detail={describeStop(stopGroup)}
              leading={
                !isLargeText && (
                  <Icon glyph={MapPin} color={colors.secondaryText} />
                )
              }
              onPress={() => onPick(stopGroup)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

interface RouteResultsProps {
  readonly routeGroups: readonly RouteGroup[];
  readonly onOpen: (routeId: string) => void;
}

export function RouteResults({
  routeGroups,
  onOpen,
}: RouteResultsProps): ReactNode {
  const t = useMessages(stopPickerMessages);
  const { toDestination } = useMessages(catalogMessages);
  const language = useLanguage();
  const { colors, isLargeText } = useTheme();
  if (routeGroups.length === 0) return null;
  return (
    <>
      <SectionTitle title={t.routes} />
      <Card>
        {routeGroups.map((routeGroup, index) => {
          const { primaryRoute } = routeGroup;
          const { id, originName } = primaryRoute;
          return (
            <Fragment key={id}>
              {index > 0 && <Divider />}
              <RouteRow
                routeGroup={routeGroup}
                spokenLabel={describeRouteGroup(routeGroup, language)}
                trailing={
                  !isLargeText && (
                    <Icon glyph={ChevronRight} color={colors.secondaryText} />
                  )
                }
                onPress={() => onOpen(id)}
              >
                <AppText variant="rowTitle">
                  {toDestination(
                    formatRouteDestination(primaryRoute, language)
                  )}
                </AppText>
                <AppText variant="secondary">
                  {t.fromOrigin(originName[language])}
                </AppText>
              </RouteRow>
            </Fragment>
          );
        })}
      </Card>
    </>
  );
}
