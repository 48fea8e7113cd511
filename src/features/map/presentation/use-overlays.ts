import { useMemo } from 'react';

import { useTheme } from '@/core/theme/theme';
import { useCatalogStore } from '@/features/catalog/presentation/catalog-context';

import type { MapScene } from '../domain/map-scene';
import type { MapOverlay } from './map-renderer';
import {
  createLineOverlay,
  createLineStopOverlay,
  createWalkOverlay,
} from './style/line-overlays';
import {
  createBusOverlay,
  createNetworkStopOverlay,
  createPositionOverlay,
  createSelectedStopOverlay,
} from './style/point-overlays';

/** Returns the scene's overlays. Each is rebuilt only when its input changes. */
export function useOverlays({
  hasNetworkStops = false,
  lines,
  walks,
  selectedStop = null,
  buses,
  position = null,
}: MapScene): readonly MapOverlay[] {
  const { colors } = useTheme();
  const catalog = useCatalogStore((state) =>
    hasNetworkStops ? state.catalog : null
  );
  return [
    useMemo(() => createLineOverlay(lines ?? [], colors), [lines, colors]),
    useMemo(() => createWalkOverlay(walks ?? [], colors), [walks, colors]),
    useMemo(
      () =>
        createNetworkStopOverlay(catalog?.listStopPositions() ?? [], colors),
      [catalog, colors]
    ),
    useMemo(() => createLineStopOverlay(lines ?? [], colors), [lines, colors]),
    useMemo(
      () => createSelectedStopOverlay(selectedStop, colors),
      [selectedStop, colors]
    ),
    useMemo(() => createBusOverlay(buses ?? []), [buses]),
    useMemo(() => createPositionOverlay(position), [position]),
  ];
}
