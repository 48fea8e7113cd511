import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { useMessages } from '@/core/i18n/use-messages';
import { navigateBack } from '@/core/navigation/navigate-back';

import { useRideStore } from '../../ride-context';
import { activeRideMessages } from './_i18n';

export function StopRideButton(): ReactNode {
  const t = useMessages(activeRideMessages);
  const stopRide = useRideStore((state) => state.stopRide);

  function stopAndLeave(): void {
    void stopRide();
    navigateBack();
  }

  return (
    <Button
      variant="tinted"
      glyph={Square}
      label={t.stopRide}
      onPress={stopAndLeave}
    />
  );
}
