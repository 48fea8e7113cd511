import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useMemo } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { Screen, SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useVisibleIndexes } from '@/core/react/visible-indexes';
import { ConnectionBanner } from '@/features/arrivals/presentation/components/connection-banner';
import { usePullToRefresh } from '@/features/arrivals/presentation/use-pull-to-refresh';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';
import { ReorderJourneysButton } from '@/features/journeys/presentation/components/reorder-journeys-button';
import { useJourneysStore } from '@/features/journeys/presentation/journeys-context';
import { NearbyPreview } from '@/features/nearby/presentation/components/nearby-preview';

import { homeMessages } from '../../i18n';
import { JourneyItem } from './_journey-item';

/** The list's last item. It is an item so that it polls only while visible. */
const NEARBY_ITEM = 'nearby';

function NoJourneysCard(): ReactNode {
  const t = useMessages(homeMessages);
  return (
    <EmptyState
      glyph={RouteIcon}
      title={t.emptyTitle}
      message={t.emptyMessage}
      actions={[
        {
          label: t.searchRoute,
          glyph: Search,
          onPress: () => router.navigate(hrefs.search),
        },
        {
          label: t.findNearby,
          glyph: LocateFixed,
          onPress: () => router.navigate(hrefs.nearby),
        },
      ]}
    />
  );
}

export function HomeScreen(): ReactNode {
  const t = useMessages(homeMessages);
  const common = useMessages(commonMessages);
  const journeys = useJourneysStore((state) => state.journeys);
  const items = useMemo(() => [...journeys, NEARBY_ITEM] as const, [journeys]);
  const [visibleIndexes, viewabilityProps] = useVisibleIndexes();
  const refreshProps = usePullToRefresh();

  return (
    <Screen>
      <ScreenHeader title={common.appName}>
        <IconButton
          glyph={Plus}
          label={t.newJourney}
          onPress={() => router.navigate(hrefs.newJourney)}
        />
        <IconButton
          glyph={Settings}
          label={t.settings}
          onPress={() => router.navigate(hrefs.settings)}
        />
      </ScreenHeader>
      <FlashList
        data={items}
        keyExtractor={(item) => (item === NEARBY_ITEM ? item : item.id)}
        getItemType={(item) => (item === NEARBY_ITEM ? item : 'journey')}
        renderItem={({ item, index }) =>
          item === NEARBY_ITEM ? (
            <>
              <ReorderJourneysButton />
              <NearbyPreview visibleIndexes={visibleIndexes} index={index} />
            </>
          ) : (
            <JourneyItem
              journey={item}
              visibleIndexes={visibleIndexes}
              index={index}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <>
            <ConnectionBanner />
            <MissingOperatorsBanner />
            {journeys.length === 0 && <NoJourneysCard />}
          </>
        }
        {...viewabilityProps}
        {...refreshProps}
      />
    </Screen>
  );
}
