import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/core/components/empty-state';
import { Screen, SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { navigateBack } from '@/core/navigation/navigate-back';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';

import { routeDetailMessages } from '../i18n';

/** The whole screen for a route id that the catalog does not have. */
export function RouteNotFound(): ReactNode {
  const t = useMessages(routeDetailMessages);
  return (
    <Screen>
      <ScreenHeader title={t.route} onBack={navigateBack} />
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <MissingOperatorsBanner />
        <EmptyState
          glyph={RouteOff}
          title={t.notFoundTitle}
          message={t.notFoundMessage}
          actions={[
            {
              label: t.searchRoute,
              glyph: Search,
              onPress: () => router.dismissTo(hrefs.search),
            },
          ]}
        />
      </ScrollView>
    </Screen>
  );
}
