import { useState } from 'react';

import type { MapFocus } from '../domain/map-scene';

interface MapFocusControl {
  /** Null while the rider has moved the map away. */
  readonly activeFocus: MapFocus | null;
  readonly suspendFocus: () => void;
  readonly resumeFocus: () => void;
}

/** Keeps the camera from undoing the rider's gestures. */
export function useMapFocus(focus: MapFocus | null): MapFocusControl {
  const [suspendedFocus, setSuspendedFocus] = useState<MapFocus | null>(null);
  const isSuspended =
    suspendedFocus === focus ||
    (suspendedFocus?.kind === 'follow' && focus?.kind === 'follow');
  return {
    activeFocus: isSuspended ? null : focus,
    suspendFocus: () => setSuspendedFocus(focus),
    resumeFocus: () => setSuspendedFocus(null),
  };
}
