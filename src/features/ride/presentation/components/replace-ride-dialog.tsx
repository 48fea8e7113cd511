import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Dialog } from '@/core/components/dialog';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';

import { rideMessages } from '../i18n';
import { useRideStore } from '../ride-context';

/** Asks before a requested ride replaces the running one. */
export function ReplaceRideDialog(): ReactNode {
  const t = useMessages(rideMessages);
  const currentLeg = useRideStore(
    ({ pendingRequest, ride }) => pendingRequest && ride?.status.leg
  );
  const confirmRequest = useRideStore((state) => state.confirmRequest);
  const cancelRequest = useRideStore((state) => state.cancelRequest);
  if (!currentLeg) return null;

  function replaceRide(): void {
    confirmRequest();
    router.navigate(hrefs.ride);
  }

  return (
    <Dialog
      title={t.replaceTitle}
      message={t.replaceMessage(currentLeg.routeNumber)}
      actions={[
        { label: t.startNewRide, variant: 'filled', onPress: replaceRide },
        { label: t.keepRide, onPress: cancelRequest },
      ]}
      onDismiss={cancelRequest}
    />
  );
}
