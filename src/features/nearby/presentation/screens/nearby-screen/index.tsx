import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { Screen, SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useVisibleIndexes } from '@/core/react/visible-indexes';
import { ArrivalRow } from '@/features/arrivals/presentation/components/arrival-row';
import { ConnectionBanner } from '@/features/arrivals/presentation/components/connection-banner';
import { usePullToRefresh } from '@/features/arrivals/presentation/use-pull-to-refresh';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';

import type { NearbyResult } from '../../../domain/find-nearby';
import { NearbyEmptyState } from '../../components/nearby-empty-state';
import { StopHeading } from '../../components/stop-heading';
import { nearbyMessages } from '../../i18n';
import { useNearby } from '../../use-nearby';
import { createNearbyItems, type NearbyItem } from './_list-items';
import { NearbySummary } from './_nearby-summary';

function NearbyList({
  nearby,
}: {
  readonly nearby: NearbyResult | null;
}): ReactNode {
  const t = useMessages(nearbyMessages);
  const [visibleIndexes, viewabilityProps] = useVisibleIndexes();
  const refreshProps = usePullToRefresh();
  const [expandedStopIds, setExpandedStopIds] = useState<string[]>([]);
  const items = useMemo(
    () => createNearbyItems(nearby?.stops ?? [], expandedStopIds),
    [nearby, expandedStopIds]
  );

  function toggleStop(stopId: string): void {
    setExpandedStopIds((stopIds) =>
      stopIds.includes(stopId)
        ? stopIds.filter((id) => id !== stopId)
        : [...stopIds, stopId]
    );
  }

  function renderContent(item: NearbyItem, index: number): ReactNode {
    if (item.type === 'heading') return <StopHeading stop={item.stop} />;
    if (item.type === 'route') {
      return (
        <ArrivalRow
          stopRoute={item.stopRoute}
          visibleIndexes={visibleIndexes}
          index={index}
        />
      );
    }
    const getCollapsedLabel =
      item.hiddenCount === item.stop.stopRoutes.length
        ? t.showNotRunning
        : t.showMore;
    return (
      <Button
        variant="plain"
        isCompact
        label={
          item.isExpanded ? t.showFewer : getCollapsedLabel(item.hiddenCount)
        }
        onPress={() => toggleStop(item.stop.stopGroup.id)}
      />
    );
  }

  const renderItem = ({
    item,
    index,
  }: ListRenderItemInfo<NearbyItem>): ReactElement => (
    <CardSegment
      isFirst={item.type === 'heading'}
      isLast={items[index + 1]?.stop !== item.stop}
    >
      {renderContent(item, index)}
    </CardSegment>
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListHeaderComponent={
        <>
          <ConnectionBanner />
          <MissingOperatorsBanner />
          {nearby && <NearbySummary radiusMeters={nearby.radiusMeters} />}
        </>
      }
      ListEmptyComponent={<NearbyEmptyState nearby={nearby} />}
      {...viewabilityProps}
      {...refreshProps}
    />
  );
}

export function NearbyScreen(): ReactNode {
  const t = useMessages(nearbyMessages);
  const nearby = useNearby();
  return (
    <Screen>
      <ScreenHeader title={t.title}>
        <IconButton
          glyph={MapPin}
          label={t.pickOnMap}
          onPress={() => router.navigate(hrefs.pickPoint)}
        />
      </ScreenHeader>
      {/* A new nearest stop starts the list again from the top. */}
      <NearbyList key={nearby?.stops[0]?.stopGroup.id} nearby={nearby} />
    </Screen>
  );
}
