import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/core/components/empty-state';
import { Screen, SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { navigateBack } from '@/core/navigation/navigate-back';

import { journeyMessages } from '../i18n';

/** The whole screen for a journey id that is not saved on this phone. */
export function JourneyNotFound(): ReactNode {
  const t = useMessages(journeyMessages);
  return (
    <Screen>
      <ScreenHeader title={t.journey} onBack={navigateBack} />
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <EmptyState
          glyph={RouteOff}
          title={t.notFoundTitle}
          message={t.notFoundMessage}
          actions={[
            { label: t.goHome, onPress: () => router.dismissTo(hrefs.home) },
          ]}
        />
      </ScrollView>
    </Screen>
  );
}
