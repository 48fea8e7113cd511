import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { SheetScrollView } from '@/core/components/sheet';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import type { Route } from '@/features/catalog/domain/models';
import { getRoutePath } from '@/features/catalog/domain/route-geometry';
import { listRouteVisits } from '@/features/catalog/domain/route-visits';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import {
  formatOperators,
  formatRouteDestination,
} from '@/features/catalog/presentation/catalog-labels';
import { useLocationStore } from '@/features/location/presentation/location-context';
import type { MapFocus } from '@/features/map/domain/map-scene';
import { createRouteLine } from '@/features/map/domain/route-line';
import { MapHeader } from '@/features/map/presentation/components/map-header';
import { MapLayout } from '@/features/map/presentation/components/map-layout';

import { RouteNotFound } from '../../components/route-not-found';
import { routeMapMessages } from './_i18n';
import { SelectedStop } from './_selected-stop';
import { useBusPositions } from './_use-bus-positions';

/** Shows a stop with its neighbours on the route. */
const STOP_ZOOM = 14.5;

interface RouteMapScreenProps {
  readonly routeId: string;
  /** The stop to select. If the route has no such stop, the first. */
  readonly stopIndex: number;
}

function RouteMap({
  route,
  stopIndex,
}: {
  readonly route: Route;
  readonly stopIndex: number;
}): ReactNode {
  const t = useMessages(routeMapMessages);
  const language = useLanguage();
  const { isLargeText } = useTheme();
  const catalog = useCatalog();
  const position = useLocationStore((state) => state.position);
  const operatorIds = catalog.getRouteGroup(route.id)?.operatorIds ?? [];
  const [requestedIndex, setRequestedIndex] = useState(stopIndex);
  const [focus, setFocus] = useState<MapFocus>();

  const visits = useMemo(() => listRouteVisits(route), [route]);
  const lines = useMemo(() => {
    const line = createRouteLine(catalog, { routeId: route.id });
    return line ? [line] : [];
  }, [catalog, route.id]);
  const visit = visits[requestedIndex] ?? visits[0];
  const selectedStop = useMemo(
    () => visit && catalog.getStop(visit.stopId),
    [catalog, visit]
  );
  const path = getRoutePath(catalog, route.id);
  const buses = useBusPositions(path, visits, visit?.stopIndex ?? 0);

  function stepToStop(index: number): void {
    setRequestedIndex(index);
    const stop = lines[0]?.stops.find((stop) => stop.stopIndex === index);
    if (stop) setFocus({ kind: 'center', center: stop, zoom: STOP_ZOOM });
  }

  return (
    <MapLayout
      lines={lines}
      buses={buses}
      selectedStop={selectedStop}
      position={position}
      focus={focus}
      onPress={(_point, marker) => {
        if (marker?.stopIndex !== undefined)
          setRequestedIndex(marker.stopIndex);
      }}
      controls={
        <MapHeader
          title={`${formatOperators(operatorIds, language)} ${route.number}`}
          onBack={navigateBack}
        />
      }
      mapButton={
        <IconButton
          variant="floating"
          glyph={Scan}
          label={t.showWholeRoute}
          onPress={() => setFocus({ kind: 'fit', coords: path?.coords ?? [] })}
        />
      }
      sheetRatio={isLargeText ? 0.48 : 0.3}
    >
      <SheetScrollView contentContainerStyle={styles.content}>
        {visit && (
          <SelectedStop
            visit={visit}
            routeVisits={visits}
            destination={formatRouteDestination(route, language)}
            onSelect={stepToStop}
          />
        )}
        {buses.length > 0 && (
          <AppText variant="secondary">{t.approximateBuses}</AppText>
        )}
        {path?.isApproximate && (
          <AppText variant="secondary">{t.approximateLine}</AppText>
        )}
      </SheetScrollView>
    </MapLayout>
  );
}

export function RouteMapScreen({
  routeId,
  stopIndex,
}: RouteMapScreenProps): ReactNode {
  const route = useCatalog().getRoute(routeId);
  if (!route) return <RouteNotFound />;
  return <RouteMap key={routeId} route={route} stopIndex={stopIndex} />;
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
