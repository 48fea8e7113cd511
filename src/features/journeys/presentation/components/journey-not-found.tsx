import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/scroll-screen';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';

import { journeyMessages } from '../i18n';

/** The whole screen for a journey id that is not saved on this phone. */
export function JourneyNotFound(): ReactNode {
  const t = useMessages(journeyMessages);
  return (
    <ScrollScreen title={t.journey}>
      <EmptyState
        glyph={RouteOff}
        title={t.notFoundTitle}
        message={t.notFoundMessage}
        actions={[
          { label: t.goHome, onPress: () => router.dismissTo(hrefs.home) },
        ]}
      />
    </ScrollScreen>
  );
}
