import { useState } from 'react';

import { useCore } from '@/core/core-context';
import type { Coordinates } from '@/core/geo/coordinates';
import { useMessages } from '@/core/i18n/use-messages';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { useEnableLocation } from '@/features/location/presentation/use-enable-location';

import { HARBOR_VIEW, isWithinMap, STREET_ZOOM } from '../domain/map-camera';
import type { MapFocus } from '../domain/map-scene';
import { mapMessages } from './i18n';

interface LocatableFocus {
  readonly focus: MapFocus | null;
  readonly setFocus: (focus: MapFocus | null) => void;
  readonly position: Coordinates | null;
  /** Moves to the rider's position, first asking for permission if needed. */
  readonly locateRider: () => void;
}

function createStreetFocus(center: Coordinates): MapFocus {
  return { kind: 'center', center, zoom: STREET_ZOOM };
}

/**
 * Holds the focus of a map that the rider explores. It opens at `initialCenter`,
 * else the picked point, else the rider's position as soon as there is one.
 */
export function useLocatableFocus(
  initialCenter?: Coordinates | null
): LocatableFocus {
  const t = useMessages(mapMessages);
  const { showNotice } = useCore().noticeStore.getState();
  const enableLocation = useEnableLocation();
  const permission = useLocationStore((state) => state.permission);
  const position = useLocationStore((state) => state.position);
  const pickedPoint = useLocationStore((state) => state.pickedPoint);

  const startCenter = initialCenter ?? pickedPoint ?? position;
  const [focus, setFocus] = useState<MapFocus | null>(
    startCenter
      ? createStreetFocus(startCenter)
      : { kind: 'center', ...HARBOR_VIEW }
  );
  const [isAwaitingPosition, setIsAwaitingPosition] = useState(!startCenter);
  if (isAwaitingPosition && position) {
    setIsAwaitingPosition(false);
    setFocus(createStreetFocus(position));
  }

  function locateRider(): void {
    setIsAwaitingPosition(position === null);
    if (permission !== 'granted') {
      enableLocation();
    } else if (position === null) {
      showNotice({ tone: 'info', text: t.locationUnavailable });
    } else if (!isWithinMap(position)) {
      showNotice({ tone: 'info', text: t.outsideHongKong });
    } else {
      setFocus(createStreetFocus(position));
    }
  }

  return { focus, setFocus, position, locateRider };
}
