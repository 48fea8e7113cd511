import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useCore } from '@/core/core-context';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { useEnableLocation } from '@/features/location/presentation/use-enable-location';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import type { RideStatus } from '../../../domain/ride-status';
import { rideMessages } from '../../i18n';
import { useRideStore } from '../../ride-context';
import { activeRideMessages } from './_i18n';

type ConditionBannersProps = Pick<RideStatus, 'positionSource'>;

/** Explains why the position is an estimate, if it is one. */
function PositionBanner({ positionSource }: ConditionBannersProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const { openSystemSettings } = useCore();
  const enableLocation = useEnableLocation();
  const isGranted = useLocationStore((state) => state.permission === 'granted');
  const locationError = useRideStore((state) => state.locationError);

  if (locationError) {
    const onPress = isGranted ? openSystemSettings : enableLocation;
    return (
      <Banner
        glyph={MapPinOff}
        title={
          locationError === 'imprecise' ? t.impreciseTitle : t.locationOffTitle
        }
        message={t.locationOffMessage}
        actions={[{ label: t.turnOn, variant: 'plain', onPress }]}
      />
    );
  }
  switch (positionSource) {
    case 'signalLost':
      return (
        <Banner
          glyph={SatelliteDish}
          title={t.signalLostTitle}
          message={t.signalLostMessage}
        />
      );
    case 'manual':
      return (
        <Banner glyph={Clock} title={t.manualTitle} message={t.manualMessage} />
      );
    default:
      return null;
  }
}

/** Says which of location, speech and notifications is not working. */
export function ConditionBanners({
  positionSource,
}: ConditionBannersProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const common = useMessages(commonMessages);
  const { speechErrors } = useMessages(rideMessages);
  const { openSystemSettings } = useCore();
  const voiceOn = useSettingsStore((state) => state.settings.voiceOn);
  const speechError = useRideStore((state) => state.speechError);
  const canNotify = useRideStore((state) => state.canNotify);
  return (
    <>
      <PositionBanner positionSource={positionSource} />
      {voiceOn && speechError && (
        <Banner
          glyph={VolumeX}
          title={t.speechErrorTitle}
          message={speechErrors[speechError]}
          actions={[
            {
              label: t.appSettings,
              variant: 'plain',
              onPress: () => router.navigate(hrefs.settings),
            },
          ]}
        />
      )}
      {!canNotify && (
        <Banner
          glyph={BellOff}
          title={t.notificationsOffTitle}
          message={t.notificationsOffMessage}
          actions={[
            {
              label: common.openSettings,
              variant: 'plain',
              onPress: openSystemSettings,
            },
          ]}
        />
      )}
    </>
  );
}
