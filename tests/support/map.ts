import { act, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import { FlatList } from 'react-native';

import type { Coordinates } from '@/core/geo/coordinates';
import type { MapRendererProps } from '@/features/map/presentation/map-renderer';

import { FakeMapRenderer } from '../../dev/map.fake';

/** Returns the props of the map that was mounted last. */
export function getMapProps(): MapRendererProps {
  return screen.UNSAFE_getAllByType(FakeMapRenderer).at(-1)!
    .props as MapRendererProps;
}

export function getMapFeatures(overlayId: string): Feature[] {
  const overlay = getMapProps().overlays.find(({ id }) => id === overlayId);
  if (!overlay) throw new Error(`The map has no overlay ${overlayId}`);
  return overlay.data.features;
}

/** Taps `point`, with every pressable marker within reach. */
export async function pressMapMarker(point: Coordinates): Promise<void> {
  const { overlays, onPress } = getMapProps();
  const features = overlays
    .filter(({ isPressable }) => isPressable)
    .flatMap(({ data }) => data.features);
  await act(async () => onPress(point, features));
}

export async function panMap(center: Coordinates): Promise<void> {
  await act(async () => getMapProps().onGestureStart());
  await act(async () => getMapProps().onCenterChange(center));
}

/** Jest computes no layout, so the test says which rows are on screen. */
export async function showSheetRows(indexes: number[]): Promise<void> {
  const { onViewableItemsChanged } = screen.UNSAFE_getByType(FlatList).props;
  act(() =>
    onViewableItemsChanged({
      viewableItems: indexes.map((index) => ({ index })),
    })
  );
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}
