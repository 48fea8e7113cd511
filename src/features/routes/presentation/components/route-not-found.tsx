import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/scroll-screen';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';

import { routeDetailMessages } from '../i18n';

/** The whole screen for a route id that the catalog does not have. */
export function RouteNotFound(): ReactNode {
  const t = useMessages(routeDetailMessages);
  return (
    <ScrollScreen title={t.route}>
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
    </ScrollScreen>
  );
}
