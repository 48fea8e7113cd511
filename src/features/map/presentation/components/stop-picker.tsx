import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import type { Coordinates } from '@/core/geo/coordinates';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import type { StopRoute } from '@/features/arrivals/domain/stop-routes';
import type { StopGroup } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import { findNearestStopGroup } from '../../domain/find-nearest-stop-group';
import { mapMessages } from '../i18n';
import { useLocatableFocus } from '../use-locatable-focus';
import { useStopRoutes } from '../use-stop-routes';
import { LocateButton } from './locate-button';
import { MapHeader } from './map-header';
import { MapLayout } from './map-layout';
import { PickerSummary } from './picker-summary';

const MAX_ROUTE_NUMBER_COUNT = 8;

interface StopPickerProps {
  readonly title: string;
  readonly initialCenter?: Coordinates | null;
  readonly onPick: (stopGroup: StopGroup) => void;
  readonly onBack: () => void;
}

/** Lists the routes that tell a stop from its neighbours: "1 · 1A · +3". */
function formatRouteNumbers(stopRoutes: readonly StopRoute[]): string {
  const numbers = [...new Set(stopRoutes.map(({ route }) => route.number))];
  const hiddenCount = numbers.length - MAX_ROUTE_NUMBER_COUNT;
  const labels = numbers.slice(0, MAX_ROUTE_NUMBER_COUNT);
  if (hiddenCount > 0) labels.push(`+${hiddenCount}`);
  return labels.join(' · ');
}

/** A whole screen on which the rider taps a stop and confirms it. */
export function StopPicker({
  title,
  initialCenter,
  onPick,
  onBack,
}: StopPickerProps): ReactNode {
  const t = useMessages(mapMessages);
  const language = useLanguage();
  const catalog = useCatalog();
  const { focus, position, locateRider } = useLocatableFocus(initialCenter);
  const [stopGroup, setStopGroup] = useState<StopGroup>();
  const stopRoutes = useStopRoutes(stopGroup);

  return (
    <MapLayout
      hasNetworkStops
      position={position}
      selectedStop={stopGroup}
      focus={focus}
      onPress={(_point, marker) =>
        setStopGroup(marker && findNearestStopGroup(catalog, marker))
      }
      controls={<MapHeader title={title} onBack={onBack} />}
      mapButton={<LocateButton onPress={locateRider} />}
      footer={
        <>
          <PickerSummary
            title={stopGroup?.name[language] ?? t.tapStopToChoose}
            detail={formatRouteNumbers(stopRoutes)}
          />
          <Button
            label={t.chooseStop}
            isDisabled={!stopGroup}
            onPress={() => stopGroup && onPick(stopGroup)}
          />
        </>
      }
    />
  );
}
