import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/core/components/banner';
import { useCore } from '@/core/core-context';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useFocusedStore } from '@/core/react/use-focused-store';
import { spacing } from '@/core/theme/tokens';

import { useArrivalsContext } from '../arrivals-context';
import { arrivalsMessages } from '../i18n';
import { usePullToRefresh } from '../use-pull-to-refresh';

/** Says that the phone is offline, or that no visible row can get its times. */
export function ConnectionBanner(): ReactNode {
  const t = useMessages(arrivalsMessages);
  const common = useMessages(commonMessages);
  const isOnline = useStore(useCore().deviceStore, (state) => state.isOnline);
  const isOutage = useFocusedStore(
    useArrivalsContext().arrivalsStore,
    (state) => state.isOutage
  );
  const { refreshing, onRefresh } = usePullToRefresh();
  if (isOnline && !isOutage) return null;

  const retryAction = {
    label: refreshing ? common.loading : common.retry,
    onPress: onRefresh,
  };
  return (
    <View style={{ marginBottom: spacing.md }}>
      {isOnline ? (
        <Banner
          tone="card"
          glyph={CloudAlert}
          title={t.outageTitle}
          actions={[retryAction]}
        />
      ) : (
        <Banner glyph={WifiOff} title={common.offline} />
      )}
    </View>
  );
}
