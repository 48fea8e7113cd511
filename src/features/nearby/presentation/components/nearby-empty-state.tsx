import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { SkeletonCard } from '@/core/components/skeleton';
import { useCore } from '@/core/core-context';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useCatalogStore } from '@/features/catalog/presentation/catalog-context';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { useEnableLocation } from '@/features/location/presentation/use-enable-location';

import type { NearbyResult } from '../../domain/find-nearby';
import { nearbyMessages } from '../i18n';

/** Says why there are no nearby stops to list, and offers the next step. */
export function NearbyEmptyState({
  nearby,
}: {
  readonly nearby: NearbyResult | null;
}): ReactNode {
  const t = useMessages(nearbyMessages);
  const common = useMessages(commonMessages);
  const { openSystemSettings } = useCore();
  const enableLocation = useEnableLocation();
  const permission = useLocationStore((state) => state.permission);
  const isUnavailable = useLocationStore(
    (state) => state.isPositionUnavailable
  );
  const isDownloading = useCatalogStore(
    (state) =>
      state.missingFeedIds.length > 0 && state.refreshStatus === 'refreshing'
  );
  const pickAction = {
    label: t.pickOnMap,
    glyph: MapPin,
    onPress: () => router.navigate(hrefs.pickPoint),
  };

  if (nearby !== null && !isDownloading) {
    const searchAction = {
      label: t.searchRoute,
      glyph: Search,
      onPress: () => router.navigate(hrefs.search),
    };
    return (
      <Banner
        tone="card"
        glyph={Signpost}
        title={t.emptyTitle(common.distance(nearby.radiusMeters))}
        message={t.emptyMessage}
        actions={[searchAction, pickAction]}
      />
    );
  }
  if (nearby === null && permission !== 'granted') {
    const label = permission === 'blocked' ? common.openSettings : t.turnOn;
    return (
      <Banner
        tone="card"
        glyph={MapPinOff}
        title={t.deniedTitle}
        message={t.deniedMessage}
        actions={[pickAction, { label, onPress: enableLocation }]}
      />
    );
  }
  if (nearby === null && isUnavailable) {
    return (
      <Banner
        tone="card"
        glyph={MapPinOff}
        title={t.unavailableTitle}
        message={t.unavailableMessage}
        actions={[
          pickAction,
          { label: common.openSettings, onPress: openSystemSettings },
        ]}
      />
    );
  }
  return <SkeletonCard rowCount={3} />;
}
