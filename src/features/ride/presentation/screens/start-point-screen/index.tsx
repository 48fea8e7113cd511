import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { navigateBack } from '@/core/navigation/navigate-back';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { PointPicker } from '@/features/map/presentation/components/point-picker';

import {
  getLegPath,
  type LegPath,
  type LegStop,
} from '../../../domain/leg-path';
import { rideMessages } from '../../i18n';
import { useRideStore } from '../../ride-context';

/** Returns the stop before the alight stop that is nearest to `point`. */
function findStartStop(path: LegPath, point: Coordinates): LegStop | undefined {
  const measureStop = ({ offsetMeters }: LegStop): number =>
    getDistanceMeters(getPositionAtOffset(path, offsetMeters), point);
  return path.stops
    .slice(0, -1)
    .sort((first, second) => measureStop(first) - measureStop(second))[0];
}

/** Starts the count of a ride without location from a point on the map. */
export function StartPointScreen(): ReactNode {
  const t = useMessages(rideMessages);
  const catalog = useCatalog();
  const pickedPoint = useLocationStore((state) => state.pickedPoint);
  const leg = useRideStore((state) => state.ride?.status.leg);
  const correctProgress = useRideStore((state) => state.correctProgress);
  if (!leg) return <Redirect href={hrefs.ride} />;

  const startAtPoint = (point: Coordinates): void => {
    const stop = findStartStop(getLegPath(catalog, leg), point);
    void correctProgress({ type: 'board', stopIndex: stop?.stopIndex });
    navigateBack();
  };

  return (
    <PointPicker
      title={t.whereIsBus}
      initialCenter={pickedPoint ?? leg.boardStop}
      onPick={startAtPoint}
      onBack={navigateBack}
    />
  );
}
