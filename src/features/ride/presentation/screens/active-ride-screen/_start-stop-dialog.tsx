import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Divider } from '@/core/components/card';
import { Dialog } from '@/core/components/dialog';
import { ListRow } from '@/core/components/list-row';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';

import type { LegStop } from '../../../domain/leg-path';
import { rideMessages } from '../../i18n';
import { useRideStore } from '../../ride-context';
import { activeRideMessages } from './_i18n';
import { getLegStopName } from './_leg-stop-name';

interface StartStopDialogProps {
  /** From the board stop to the alight stop. */
  readonly stops: readonly LegStop[];
  readonly onDismiss: () => void;
}

/** Lets the rider say where the bus is, by stop or on the map. */
export function StartStopDialog({
  stops,
  onDismiss,
}: StartStopDialogProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const common = useMessages(commonMessages);
  const { whereIsBus } = useMessages(rideMessages);
  const language = useLanguage();
  const correctProgress = useRideStore((state) => state.correctProgress);

  function startAtStop({ stopIndex }: LegStop): void {
    onDismiss();
    void correctProgress({ type: 'board', stopIndex });
  }

  function openMap(): void {
    onDismiss();
    router.navigate('/ride-start-point');
  }

  return (
    <Dialog
      placement="bottom"
      title={whereIsBus}
      message={t.chooseStopMessage}
      actions={[{ label: common.cancel, onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <Button
        variant="tinted"
        isCompact
        glyph={MapPin}
        label={t.pickOnMap}
        onPress={openMap}
      />
      <View>
        {stops.slice(0, -1).map((stop, index) => (
          <Fragment key={stop.stopIndex}>
            {index > 0 && <Divider />}
            <ListRow
              title={getLegStopName(stop, language)}
              onPress={() => startAtStop(stop)}
            />
          </Fragment>
        ))}
      </View>
    </Dialog>
  );
}
