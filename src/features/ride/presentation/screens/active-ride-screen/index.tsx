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
import { ManualControls } from './_manual-controls';
import { MuteButton } from './_mute-button';
import { NoRide } from './_no-ride';
import { Outcome, OutcomeFooter } from './_outcome';
import { RideDetails } from './_ride-details';
import { StartStopDialog } from './_start-stop-dialog';
import { StopRideButton } from './_stop-ride-button';
import { useRideScene } from './_use-ride-scene';

/** Returns the share of the screen that shows the main facts without a drag. */
function getSheetRatio(
  { session, status }: Ride,
  { isManual, isLargeText }: { isManual: boolean; isLargeText: boolean }
): number {
  if (isLargeText) return 0.78;
  if (isRideActive(session)) return isManual ? 0.7 : 0.6;
  return status.phase === 'passed' ? 0.58 : 0.44;
}

function RideView({ ride }: { readonly ride: Ride }): ReactNode {
  const t = useMessages(activeRideMessages);
  const { isLargeText } = useTheme();
  const scene = useRideScene(ride);
  const [isChoosingStop, setIsChoosingStop] = useState(false);
  const isRunning = isRideActive(ride.session);
  const hasLocation = useRideStore((state) => state.locationError === null);
  const { positionSource } = ride.status;
  const isManual =
    !hasLocation || (positionSource ?? 'location') !== 'location';
  const chooseStop = (): void => setIsChoosingStop(true);

  return (
    <>
      <MapLayout
        {...scene}
        sheetRatio={getSheetRatio(ride, { isManual, isLargeText })}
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
            <>
              {isManual && (
                <ManualControls ride={ride} onChooseStop={chooseStop} />
              )}
              <StopRideButton />
            </>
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
