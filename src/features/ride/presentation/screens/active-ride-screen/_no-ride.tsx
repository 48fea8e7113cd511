import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/scroll-screen';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';

import { activeRideMessages } from './_i18n';

/** What a link or an old notification opens when no ride exists. */
export function NoRide(): ReactNode {
  const t = useMessages(activeRideMessages);
  return (
    <ScrollScreen title={t.title}>
      <EmptyState
        glyph={Navigation}
        title={t.noRideTitle}
        message={t.noRideMessage}
        actions={[
          {
            label: t.showJourneys,
            onPress: () => router.dismissTo(hrefs.home),
          },
          {
            label: t.searchRoute,
            onPress: () => router.dismissTo(hrefs.search),
          },
        ]}
      />
    </ScrollScreen>
  );
}
