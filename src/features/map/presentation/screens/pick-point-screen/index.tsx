import type { ReactNode } from 'react';

import { useMessages } from '@/core/i18n/use-messages';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useLocationStore } from '@/features/location/presentation/location-context';

import { PointPicker } from '../../components/point-picker';
import { mapMessages } from '../../i18n';

/** Chooses the point that Nearby uses in place of the rider's position. */
export function PickPointScreen(): ReactNode {
  const t = useMessages(mapMessages);
  const setPickedPoint = useLocationStore((state) => state.setPickedPoint);
  return (
    <PointPicker
      title={t.pickPoint}
      onBack={navigateBack}
      onPick={(point) => {
        void setPickedPoint(point);
        navigateBack();
      }}
    />
  );
}
