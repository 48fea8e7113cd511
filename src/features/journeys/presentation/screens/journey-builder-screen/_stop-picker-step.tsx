import CircleX from 'lucide-react-native/icons/circle-x';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Icon } from '@/core/components/icon';
import { IconButton } from '@/core/components/icon-button';
import { BottomInset, SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import type { Coordinates } from '@/core/geo/coordinates';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';
import { useLocationStore } from '@/features/location/presentation/location-context';
import { selectNearbyCenter } from '@/features/location/presentation/location-store';
import { StopPicker } from '@/features/map/presentation/components/stop-picker';

import type { PickedStop } from '../../../domain/models';
import {
  findNearbyStopChoices,
  searchStopChoices,
} from '../../../domain/stop-choices';
import { stopPickerMessages } from './_i18n';
import { KeyboardScreen } from './_keyboard-screen';
import { RouteStopsStep } from './_route-stops-step';
import type { StopSource, StopTarget } from './_steps';
import { RouteResults, StopResults } from './_stop-results';
import { TextField } from './_text-field';

interface StopStepProps {
  readonly target: StopTarget;
  readonly source: StopSource;
  /** Where "nearby" is, if not at the rider's position. */
  readonly center: Coordinates | null;
  readonly onChangeSource: (source: StopSource) => void;
  readonly onPick: (stop: PickedStop) => void;
  readonly onBack: () => void;
}

interface StopSearchProps extends Omit<StopStepProps, 'target' | 'source'> {
  readonly title: string;
  readonly query: string;
  readonly onChangeQuery: (query: string) => void;
}

function StopSearch({
  title,
  query,
  center,
  onChangeQuery,
  onChangeSource,
  onPick,
  onBack,
}: StopSearchProps): ReactNode {
  const t = useMessages(stopPickerMessages);
  const { colors, isLargeText } = useTheme();
  const catalog = useCatalog();
  const searchText = useDeferredValue(query.trim());
  const isSearching = searchText !== '';
  const { stopGroups, routeGroups } = useMemo(
    () =>
      searchText === ''
        ? findNearbyStopChoices(catalog, center)
        : searchStopChoices(catalog, searchText),
    [catalog, center, searchText]
  );
  const isEmpty = stopGroups.length + routeGroups.length === 0;

  return (
    <KeyboardScreen>
      <ScreenHeader title={title} onBack={onBack} />
      <View style={styles.field}>
        <TextField
          aria-label={t.query}
          placeholder={isLargeText ? t.shortQuery : t.query}
          value={query}
          returnKeyType="search"
          leading={<Icon glyph={Search} color={colors.secondaryText} />}
          trailing={
            query !== '' && (
              <IconButton
                variant="plain"
                glyph={CircleX}
                label={t.clearQuery}
                onPress={() => onChangeQuery('')}
              />
            )
          }
          onChangeText={onChangeQuery}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        <MissingOperatorsBanner />
        <View style={styles.options}>
          {isEmpty && (
            <Banner
              tone="card"
              glyph={isSearching ? SearchX : Search}
              title={isSearching ? t.noMatchTitle : t.noNearbyTitle}
              message={isSearching ? t.noMatchMessage : t.noNearbyMessage}
            />
          )}
          {(isEmpty || !isSearching) && (
            <Button
              isCompact
              variant="tinted"
              glyph={MapIcon}
              label={t.chooseOnMap}
              onPress={() => onChangeSource({ kind: 'map' })}
            />
          )}
        </View>
        <RouteResults
          routeGroups={routeGroups}
          onOpen={(routeId) => onChangeSource({ kind: 'route', routeId })}
        />
        <StopResults
          title={isSearching ? t.stops : t.nearbyStops}
          stopGroups={stopGroups}
          center={center}
          onPick={onPick}
        />
        <BottomInset />
      </ScrollView>
    </KeyboardScreen>
  );
}

/** Picks a stop by name, from those nearby, from a route or on the map. */
export function StopPickerStep({
  target,
  source,
  center,
  onChangeSource,
  ...pickerProps
}: StopStepProps): ReactNode {
  const title = useMessages(stopPickerMessages).titles[target];
  const nearbyCenter = useLocationStore(selectNearbyCenter);
  // Kept here, so that it is still there on the way back from a route.
  const [query, setQuery] = useState('');

  if (source.kind === 'map') {
    return <StopPicker title={title} initialCenter={center} {...pickerProps} />;
  }
  if (source.kind === 'route') {
    return (
      <RouteStopsStep title={title} routeId={source.routeId} {...pickerProps} />
    );
  }
  return (
    <StopSearch
      title={title}
      query={query}
      center={center ?? nearbyCenter}
      onChangeQuery={setQuery}
      onChangeSource={onChangeSource}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  options: { gap: spacing.md, paddingTop: spacing.xs },
});
