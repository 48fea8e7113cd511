import { useMemo } from 'react';

import { useTheme } from '@/core/theme/theme';
import { useCatalogStore } from '@/features/catalog/presentation/catalog-context';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { selectNearbyCenter } from '@/features/location/presentation/location-store';

import { findCorridors } from '../domain/find-corridors';
import { HARBOR_VIEW, isWithinMap } from '../domain/map-camera';
import type { MapScene } from '../domain/map-scene';
import type { MapOverlay } from './map-renderer';
import type { BasemapOptions } from './style/basemap-style';
import { createDistrictOverlay } from './style/district-overlay';
import {
  createCorridorOverlay,
  createLineOverlay,
  createLineStopOverlay,
  createWalkOverlay,
} from './style/line-overlays';
import { getMapPalette } from './style/map-palette';
import { createNetworkOverlays } from './style/network-overlays';
import {
  createBusOverlay,
  createPositionOverlay,
  createSelectedStopOverlay,
} from './style/point-overlays';

/** Without tiles, the routes around the rider stand in for the streets. */
function useCorridorOverlay(isShown: boolean): MapOverlay {
  const { corridor } = getMapPalette(useTheme().isDark);
  const catalog = useCatalogStore((state) => (isShown ? state.catalog : null));
  const center = useLocationStore((state) => {
    const nearbyCenter = isShown ? selectNearbyCenter(state) : null;
    return nearbyCenter && isWithinMap(nearbyCenter)
      ? nearbyCenter
      : HARBOR_VIEW.center;
  });
  return useMemo(
    () =>
      createCorridorOverlay(
        catalog ? findCorridors(catalog, center) : [],
        corridor
      ),
    [catalog, center, corridor]
  );
}

/**
 * Returns the scene's overlays from bottom to top. Each is rebuilt only when its
 * input changes.
 */
export function useOverlays(
  {
    hasNetworkStops = false,
    lines,
    walks,
    selectedStop = null,
    buses,
    position = null,
  }: MapScene,
  basemap: BasemapOptions
): readonly MapOverlay[] {
  const { colors } = useTheme();
  const hasTiles = basemap.tilesUrl !== null;
  const catalog = useCatalogStore((state) =>
    hasNetworkStops ? state.catalog : null
  );
  return [
    useCorridorOverlay(hasNetworkStops && !hasTiles),
    useMemo(() => createLineOverlay(lines ?? [], colors), [lines, colors]),
    useMemo(() => createWalkOverlay(walks ?? [], colors), [walks, colors]),
    ...useMemo(
      () =>
        createNetworkOverlays(catalog?.listStopPositions() ?? [], {
          colors,
          hasTiles,
        }),
      [catalog, colors, hasTiles]
    ),
    useMemo(() => createDistrictOverlay(basemap), [basemap]),
    useMemo(() => createLineStopOverlay(lines ?? [], colors), [lines, colors]),
    useMemo(() => createBusOverlay(buses ?? []), [buses]),
    useMemo(
      () => createSelectedStopOverlay(selectedStop, colors),
      [selectedStop, colors]
    ),
    useMemo(() => createPositionOverlay(position), [position]),
  ];
}
