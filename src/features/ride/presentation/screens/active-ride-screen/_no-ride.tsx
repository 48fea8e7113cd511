import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/core/components/empty-state';
import {
  BottomInset,
  Screen,
  SCREEN_CONTENT_STYLE,
} from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { navigateBack } from '@/core/navigation/navigate-back';

import { activeRideMessages } from './_i18n';

/** What a link or an old notification opens when no ride exists. */
export function NoRide(): ReactNode {
  const t = useMessages(activeRideMessages);
  return (
    <Screen>
      <ScreenHeader title={t.title} onBack={navigateBack} />
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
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
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
