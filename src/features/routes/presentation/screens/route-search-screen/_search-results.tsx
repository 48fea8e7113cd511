import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';

import { AppText } from '@/core/components/app-text';
import { CardSegment } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Icon } from '@/core/components/icon';
import { SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { SectionTitle } from '@/core/components/section-title';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import type { RouteGroup } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { describeRouteGroup } from '@/features/catalog/presentation/catalog-labels';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';
import { RouteRow } from '@/features/catalog/presentation/components/route-row';

import { searchMessages } from '../../i18n';
import { describeService } from '../../route-labels';
import { useRecentRoutesStore } from '../../routes-context';

function SearchResultRow({
  routeGroup,
}: {
  readonly routeGroup: RouteGroup;
}): ReactNode {
  const language = useLanguage();
  const t = useMessages(searchMessages);
  const { colors, isLargeText } = useTheme();
  const route = routeGroup.primaryRoute;
  const service = describeService(route, language);
  const spokenParts = [
    describeRouteGroup(routeGroup, language),
    t.fromOrigin(route.originName[language]),
    service,
  ];
  return (
    <RouteRow
      routeGroup={routeGroup}
      spokenLabel={spokenParts.join(', ')}
      onPress={() => router.navigate(hrefs.route(route.id))}
      trailing={
        !isLargeText && (
          <Icon glyph={ChevronRight} size={20} color={colors.secondaryText} />
        )
      }
    >
      <AppText variant="secondary">{`${route.originName[language]}\u00A0→`}</AppText>
      <AppText variant="rowTitle">{route.destName[language]}</AppText>
      <AppText variant="secondary">{service}</AppText>
    </RouteRow>
  );
}

interface SearchResultsProps {
  readonly query: string;
  readonly routeGroups: readonly RouteGroup[];
}

/** The matching routes, or the recent ones while the query is empty. */
export function SearchResults({
  query,
  routeGroups,
}: SearchResultsProps): ReactNode {
  const t = useMessages(searchMessages);
  const catalog = useCatalog();
  const recentRouteIds = useRecentRoutesStore((state) => state.routeIds);
  const listRef = useRef<ComponentRef<typeof FlashList<RouteGroup>>>(null);
  const isRecent = query === '';
  const rows = isRecent
    ? recentRouteIds.flatMap((routeId) => catalog.getRouteGroup(routeId) ?? [])
    : routeGroups;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <SearchResultRow routeGroup={item} />
        </CardSegment>
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={
        <>
          <MissingOperatorsBanner />
          {isRecent && rows.length > 0 && <SectionTitle title={t.recent} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          glyph={isRecent ? BusFront : SearchX}
          title={isRecent ? t.startTitle : t.noMatchTitle}
          message={isRecent ? t.startMessage : t.noMatchMessage}
        />
      }
    />
  );
}
