import { type ReactNode, useCallback, useState } from 'react';

import { useCore } from '@/core/core-context';
import type { Coordinates } from '@/core/geo/coordinates';
import { useTheme } from '@/core/theme/theme';
import type { StopGroup } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import { findNearestStopGroup } from '../../../domain/find-nearest-stop-group';
import { LocateButton } from '../../components/locate-button';
import { MapLayout } from '../../components/map-layout';
import { useLocatableFocus } from '../../use-locatable-focus';
import { useStopRoutes } from '../../use-stop-routes';
import { MapControls } from './_map-controls';
import { StopArrivals } from './_stop-arrivals';
import { useAndroidBack } from './_use-android-back';
import { useOnwardLines } from './_use-onward-lines';

/** The Map tab: every stop, and a sheet with the arrivals at the tapped one. */
export function MapScreen(): ReactNode {
  const { haptics } = useCore();
  const { isLargeText } = useTheme();
  const catalog = useCatalog();
  const { focus, setFocus, position, locateRider } = useLocatableFocus();
  const [stopGroup, setStopGroup] = useState<StopGroup>();
  const [hasOpenedStop, setHasOpenedStop] = useState(false);
  const stopRoutes = useStopRoutes(stopGroup);
  const lines = useOnwardLines(stopRoutes);

  const closeStop = useCallback(() => {
    setStopGroup(undefined);
    setFocus(null);
  }, [setFocus]);
  useAndroidBack(stopGroup && closeStop);

  function selectStop(marker: Coordinates | undefined): void {
    const pressedStop = marker && findNearestStopGroup(catalog, marker);
    if (!pressedStop) {
      closeStop();
      return;
    }
    void haptics.playSelection();
    setStopGroup(pressedStop);
    setHasOpenedStop(true);
    setFocus({ kind: 'center', center: pressedStop });
  }

  return (
    <MapLayout
      hasTabBar
      hasNetworkStops
      lines={lines}
      selectedStop={stopGroup}
      position={position}
      focus={focus}
      onPress={(_point, marker) => selectStop(marker)}
      controls={<MapControls showsHints={!hasOpenedStop} />}
      mapButton={<LocateButton onPress={locateRider} />}
      sheetRatio={isLargeText ? 0.58 : 0.46}
    >
      {stopGroup && (
        <StopArrivals
          key={stopGroup.id}
          stopGroup={stopGroup}
          stopRoutes={stopRoutes}
          onClose={closeStop}
        />
      )}
    </MapLayout>
  );
}
