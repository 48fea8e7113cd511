import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';

import { useRideStore } from '../../ride-context';
import type { ManualRideEvent, Ride } from '../../ride-store';
import { activeRideMessages } from './_i18n';

/** Large enough to hit on a moving bus. */
const NEXT_STOP_BUTTON_HEIGHT = 68;

interface ManualControlsProps {
  readonly ride: Ride;
  readonly onChooseStop: () => void;
}

/** The buttons that stand in for location. */
export function ManualControls({
  ride,
  onChooseStop,
}: ManualControlsProps): ReactNode {
  const { session, status } = ride;
  const t = useMessages(activeRideMessages);
  const { haptics } = useCore();
  const correctProgress = useRideStore((state) => state.correctProgress);

  function sendEvent(type: ManualRideEvent['type']): void {
    void haptics.playSelection();
    void correctProgress({ type });
  }

  if (session.state === 'idle') {
    return session.journeyId === null ? (
      <Button label={t.chooseStop} onPress={onChooseStop} />
    ) : (
      <Button label={t.onBoard} onPress={() => sendEvent('board')} />
    );
  }
  const isLastStop = status.remainingStopCount === 1;
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="track"
        glyph={Undo2}
        label={t.previousStop}
        isDisabled={status.remainingStopCount === status.stops.length - 1}
        onPress={() => sendEvent('previousStop')}
      />
      <Button
        glyph={isLastStop ? Check : SkipForward}
        label={isLastStop ? t.finishLeg : t.nextStop}
        onPress={() => sendEvent('nextStop')}
        style={styles.nextStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nextStop: { flex: 1, minHeight: NEXT_STOP_BUTTON_HEIGHT },
});
