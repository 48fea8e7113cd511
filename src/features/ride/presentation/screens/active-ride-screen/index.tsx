import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { SheetScrollView } from '@/core/components/sheet';
import { useMessages } from '@/core/i18n/use-messages';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { MapLayout } from '@/features/map/presentation/components/map-layout';

import { isRideActive } from '../../../domain/ride-session';
import { useRideStore } from '../../ride-context';
import type { Ride } from '../../ride-store';
import { activeRideMessages } from './_i18n';
import { MuteButton } from './_mute-button';
import { NoRide } from './_no-ride';
import { Outcome, OutcomeFooter } from './_outcome';
import { RideDetails } from './_ride-details';
import { RideFooter } from './_ride-footer';
import { StartStopDialog } from './_start-stop-dialog';
import { useRideScene } from './_use-ride-scene';

const SHEET_RATIOS = {
  running: { regular: 0.6, large: 0.76 },
  ended: { regular: 0.42, large: 0.66 },
} as const;

function RideView({ ride }: { readonly ride: Ride }): ReactNode {
  const t = useMessages(activeRideMessages);
  const { isLargeText } = useTheme();
  const scene = useRideScene(ride);
  const [isChoosingStop, setIsChoosingStop] = useState(false);
  const isRunning = isRideActive(ride.session);
  const sheetRatios = SHEET_RATIOS[isRunning ? 'running' : 'ended'];
  const chooseStop = (): void => setIsChoosingStop(true);

  return (
    <>
      <MapLayout
        {...scene}
        sheetRatio={isLargeText ? sheetRatios.large : sheetRatios.regular}
        controls={
          <>
            <IconButton
              variant="floating"
              glyph={ChevronDown}
              label={t.minimize}
              onPress={navigateBack}
            />
            {isRunning && <MuteButton />}
          </>
        }
        footer={
          isRunning ? (
            <RideFooter ride={ride} onChooseStop={chooseStop} />
          ) : (
            <OutcomeFooter ride={ride} />
          )
        }
      >
        <SheetScrollView contentContainerStyle={styles.content}>
          {isRunning ? (
            <RideDetails ride={ride} onChooseStop={chooseStop} />
          ) : (
            <Outcome ride={ride} />
          )}
        </SheetScrollView>
      </MapLayout>
      {isChoosingStop && isRunning && (
        <StartStopDialog
          stops={ride.status.stops}
          onDismiss={() => setIsChoosingStop(false)}
        />
      )}
    </>
  );
}

export function ActiveRideScreen(): ReactNode {
  const ride = useRideStore((state) => state.ride);
  const dismissOutcome = useRideStore((state) => state.dismissOutcome);

  // Leaving by any way means that the rider has seen how the ride ended.
  useEffect(() => () => void dismissOutcome(), [dismissOutcome]);

  return ride ? <RideView ride={ride} /> : <NoRide />;
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
