import { Redirect, router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useEffect, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { navigateBack } from '@/core/navigation/navigate-back';
import type {
  Route,
  RouteGroup,
  StopVisit,
} from '@/features/catalog/domain/models';
import { normalizeRouteQuery } from '@/features/catalog/domain/route-search';
import {
  useCatalog,
  useCatalogStore,
} from '@/features/catalog/presentation/catalog-context';
import { RouteLabel } from '@/features/catalog/presentation/components/route-label';
import { useLocationContext } from '@/features/location/presentation/location-context';
import { selectNearbyCenter } from '@/features/location/presentation/location-store';

import { findNearestStopIndex } from '../../../domain/find-nearest-stop-index';
import { RouteNotFound } from '../../components/route-not-found';
import { routeDetailMessages } from '../../i18n';
import { useRecentRoutesStore } from '../../routes-context';
import { RouteChoices } from './_route-choices';
import { ScheduleDialog } from './_schedule-dialog';
import { StopList } from './_stop-list';

interface RouteDetailScreenProps {
  /** A route's id, or a route number from a deep link. */
  readonly routeId: string;
  /** The stop to open at. If the route has no such stop, the nearest. */
  readonly stopIndex: number;
  readonly onStartAlert: (alightVisit: StopVisit) => void;
}

function RouteDetail({
  route,
  routeGroup,
  stopIndex,
  onStartAlert,
}: Omit<RouteDetailScreenProps, 'routeId'> & {
  readonly route: Route;
  readonly routeGroup: RouteGroup;
}): ReactNode {
  const t = useMessages(routeDetailMessages);
  const catalog = useCatalog();
  const { locationStore } = useLocationContext();
  const refreshRoute = useCatalogStore((state) => state.refreshRoute);
  const addRecentRoute = useRecentRoutesStore((state) => state.addRoute);
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(() => {
    if (route.stopIds[stopIndex] !== undefined) return stopIndex;
    const center = selectNearbyCenter(locationStore.getState());
    return center ? findNearestStopIndex(catalog, route, center) : 0;
  });
  const groupId = routeGroup.primaryRoute.id;

  useEffect(() => {
    addRecentRoute(groupId);
    void refreshRoute(route.id);
  }, [addRecentRoute, refreshRoute, groupId, route.id]);

  return (
    <Screen>
      <ScreenHeader
        title={<RouteLabel routeGroup={routeGroup} isTitle />}
        onBack={navigateBack}
      >
        <IconButton
          glyph={CalendarClock}
          label={t.schedule}
          onPress={() => setIsScheduleOpen(true)}
        />
        <IconButton
          glyph={MapIcon}
          label={t.map}
          onPress={() =>
            router.navigate(hrefs.routeMap(route.id, selectedIndex))
          }
        />
      </ScreenHeader>
      <RouteChoices route={route} routeGroup={routeGroup} />
      <StopList
        route={route}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        onStartAlert={onStartAlert}
      />
      {isScheduleOpen && (
        <ScheduleDialog
          route={route}
          onDismiss={() => setIsScheduleOpen(false)}
        />
      )}
    </Screen>
  );
}

export function RouteDetailScreen({
  routeId,
  ...detailProps
}: RouteDetailScreenProps): ReactNode {
  const catalog = useCatalog();
  const route = catalog.getRoute(routeId);
  const routeGroup = catalog.getRouteGroup(routeId);
  if (route && routeGroup) {
    return (
      <RouteDetail
        key={`${routeId}/${detailProps.stopIndex}`}
        route={route}
        routeGroup={routeGroup}
        {...detailProps}
      />
    );
  }
  const query = normalizeRouteQuery(routeId);
  return catalog.getRoutesByNumber(query).length > 0 ? (
    <Redirect href={{ pathname: hrefs.search, params: { query } }} />
  ) : (
    <RouteNotFound />
  );
}
