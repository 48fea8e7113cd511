import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/core/components/button';
import type { Coordinates } from '@/core/geo/coordinates';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import { findNearestStopGroup } from '../../domain/find-nearest-stop-group';
import { getFocusView } from '../../domain/map-camera';
import { mapMessages } from '../i18n';
import { useLocatableFocus } from '../use-locatable-focus';
import { CenterPin } from './center-pin';
import { LocateButton } from './locate-button';
import { MapHeader } from './map-header';
import { MapLayout } from './map-layout';
import { PickerSummary } from './picker-summary';

interface PointPickerProps {
  readonly title: string;
  readonly initialCenter?: Coordinates | null;
  readonly onPick: (point: Coordinates) => void;
  readonly onBack: () => void;
}

/** A whole screen on which the rider moves the map under a fixed pin. */
export function PointPicker({
  title,
  initialCenter,
  onPick,
  onBack,
}: PointPickerProps): ReactNode {
  const t = useMessages(mapMessages);
  const language = useLanguage();
  const catalog = useCatalog();
  const { focus, setFocus, position, locateRider } =
    useLocatableFocus(initialCenter);
  const [point, setPoint] = useState(() => getFocusView(focus).center);
  const nearestStop = useMemo(
    () => findNearestStopGroup(catalog, point),
    [catalog, point]
  );

  return (
    <MapLayout
      hasNetworkStops
      position={position}
      focus={focus}
      onPress={(center) => setFocus({ kind: 'center', center })}
      onCenterChange={setPoint}
      controls={<MapHeader title={title} onBack={onBack} />}
      mapButton={<LocateButton onPress={locateRider} />}
      centerPin={<CenterPin />}
      footer={
        <>
          <PickerSummary
            title={
              nearestStop
                ? t.nearStop(nearestStop.name[language])
                : t.noStopNearPin
            }
            detail={t.movePin}
          />
          <Button label={t.usePoint} onPress={() => onPick(point)} />
        </>
      }
    />
  );
}
