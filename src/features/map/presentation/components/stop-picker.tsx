import { type ReactNode, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import type { Coordinates } from '@/core/geo/coordinates';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import type { StopGroup } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import { findNearestStopGroup } from '../../domain/find-nearest-stop-group';
import { mapMessages } from '../i18n';
import { useLocatableFocus } from '../use-locatable-focus';
import { useStopRoutes } from '../use-stop-routes';
import { LocateButton } from './locate-button';
import { MapHeader } from './map-header';
import { MapLayout } from './map-layout';

const MAX_ROUTE_NUMBER_COUNT = 8;

interface StopPickerProps {
  readonly title: string;
  readonly initialCenter?: Coordinates | null;
  readonly onPick: (stopGroup: StopGroup) => void;
  readonly onBack: () => void;
}

/** The stop's name and the routes that tell it from its neighbours. */
function StopSummary({
  stopGroup,
}: {
  readonly stopGroup: StopGroup;
}): ReactNode {
  const language = useLanguage();
  const stopRoutes = useStopRoutes(stopGroup);
  const numbers = [...new Set(stopRoutes.map(({ route }) => route.number))];
  const hiddenCount = numbers.length - MAX_ROUTE_NUMBER_COUNT;
  return (
    <>
      <AppText variant="section" maxScale={1.4} aria-live="polite">
        {stopGroup.name[language]}
      </AppText>
      {numbers.length > 0 && (
        <AppText variant="secondary" maxScale={1.4}>
          {numbers.slice(0, MAX_ROUTE_NUMBER_COUNT).join(' · ')}
          {hiddenCount > 0 && ` · +${hiddenCount}`}
        </AppText>
      )}
    </>
  );
}

/** A whole screen on which the rider taps a stop and confirms it. */
export function StopPicker({
  title,
  initialCenter,
  onPick,
  onBack,
}: StopPickerProps): ReactNode {
  const t = useMessages(mapMessages);
  const catalog = useCatalog();
  const { focus, position, locateRider } = useLocatableFocus(initialCenter);
  const [stopGroup, setStopGroup] = useState<StopGroup>();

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
          {stopGroup ? (
            <StopSummary stopGroup={stopGroup} />
          ) : (
            <AppText variant="rowTitle" maxScale={1.4}>
              {t.tapStopToChoose}
            </AppText>
          )}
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
