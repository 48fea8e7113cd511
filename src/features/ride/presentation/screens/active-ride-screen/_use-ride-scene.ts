import { useMemo } from 'react';

import { toLngLat } from '@/core/geo/coordinates';
import { slicePolyline } from '@/features/catalog/domain/polyline';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { createJourneyScene } from '@/features/journeys/domain/journey-scene';
import { useLocationStore } from '@/features/location/presentation/location-context';
import type { MapFocus, MapScene } from '@/features/map/domain/map-scene';

import { getLegPath } from '../../../domain/leg-path';
import type { Ride } from '../../ride-store';

/** Frames the walk at a transfer, else the leg from the last stop reached. */
function useRideFocus({ status }: Ride): MapFocus {
  const catalog = useCatalog();
  const { leg, previousLeg, phase, stops, remainingStopCount } = status;
  const walkStart = phase === 'transfer' ? previousLeg?.alightStop : undefined;
  const startMeters = stops.at(-1 - remainingStopCount)?.offsetMeters ?? 0;
  return useMemo(() => {
    const path = getLegPath(catalog, leg);
    const coords = walkStart
      ? [walkStart, leg.boardStop].map(toLngLat)
      : slicePolyline(path, startMeters, path.lengthMeters);
    return { kind: 'fit', coords };
  }, [catalog, leg, walkStart, startMeters]);
}

/** A position from a fix is drawn as the rider, and an estimate as a bus. */
export function useRideScene(ride: Ride): MapScene & { focus: MapFocus } {
  const { legs, state } = ride.session;
  const { positionSource, position } = ride.status;
  const catalog = useCatalog();
  const devicePosition = useLocationStore((location) => location.position);
  const scene = useMemo(
    () => createJourneyScene(catalog, legs),
    [catalog, legs]
  );
  const focus = useRideFocus(ride);

  const isOnBoard = state === 'riding' || state === 'approaching';
  if (!isOnBoard || positionSource === 'offRoute') {
    return { ...scene, focus, position: devicePosition };
  }
  return positionSource === 'location'
    ? { ...scene, focus, position }
    : { ...scene, focus, buses: [position] };
}
