import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { Banner } from '@/core/components/banner';
import { Divider } from '@/core/components/card';
import { useMessages } from '@/core/i18n/use-messages';
import { useVisibleIndexes } from '@/core/react/visible-indexes';
import { spacing } from '@/core/theme/tokens';
import type { StopRoute } from '@/features/arrivals/domain/stop-routes';
import { ArrivalRow } from '@/features/arrivals/presentation/components/arrival-row';
import type { StopGroup } from '@/features/catalog/domain/models';

import { mapMessages } from '../../i18n';
import { StopHeader } from './_stop-header';

interface StopArrivalsProps {
  readonly stopGroup: StopGroup;
  readonly stopRoutes: readonly StopRoute[];
  readonly onClose: () => void;
}

/** The sheet's content: a stop's routes, of which the visible ones poll. */
export const StopArrivals = memo(function StopArrivals({
  stopGroup,
  stopRoutes,
  onClose,
}: StopArrivalsProps): ReactNode {
  const t = useMessages(mapMessages);
  const [visibleIndexes, viewabilityProps] = useVisibleIndexes();
  return (
    <BottomSheetFlatList
      data={stopRoutes}
      keyExtractor={({ route }: StopRoute) => route.id}
      renderItem={({ item, index }: ListRenderItemInfo<StopRoute>) => (
        <ArrivalRow
          stopRoute={item}
          visibleIndexes={visibleIndexes}
          index={index}
          showsLaterBuses
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <StopHeader stopGroup={stopGroup} onClose={onClose} />
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <Banner
            glyph={Info}
            title={t.noBoardingTitle}
            message={t.noBoardingMessage}
          />
        </View>
      }
      {...viewabilityProps}
    />
  );
});

const styles = StyleSheet.create({ empty: { padding: spacing.lg } });
