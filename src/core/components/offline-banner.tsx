import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useCore } from '../core-context';
import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/use-messages';
import { spacing } from '../theme/tokens';
import { Banner } from './banner';

/** Renders nothing while the phone is online. */
export function OfflineBanner(): ReactNode {
  const isOnline = useStore(useCore().deviceStore, (state) => state.isOnline);
  const t = useMessages(commonMessages);
  if (isOnline) return null;
  return (
    <View style={{ marginBottom: spacing.md }}>
      <Banner glyph={WifiOff} title={t.offline} />
    </View>
  );
}
