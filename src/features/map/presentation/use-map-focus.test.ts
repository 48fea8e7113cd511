import { act, renderHook } from '@testing-library/react-native';

import type { MapFocus } from '../domain/map-scene';
import { useMapFocus } from './use-map-focus';

const start = { lat: 22.3, lng: 114.17 };
const end = { lat: 22.31, lng: 114.17 };

function renderPannedMap(initialProps: MapFocus) {
  const view = renderHook(useMapFocus, { initialProps });
  act(() => view.result.current.suspendFocus());
  return view;
}

it('leaves the camera alone after a pan', () => {
  const { result } = renderPannedMap({ kind: 'center', center: start });

  expect(result.current.activeFocus).toBeNull();
});

it('moves to a new focus after a pan', () => {
  const { result, rerender } = renderPannedMap({
    kind: 'center',
    center: start,
  });

  rerender({ kind: 'center', center: end });

  expect(result.current.activeFocus).toEqual({ kind: 'center', center: end });
});

it('does not follow a moving position after a pan', () => {
  const { result, rerender } = renderPannedMap({
    kind: 'follow',
    center: start,
  });

  rerender({ kind: 'follow', center: end });

  expect(result.current.activeFocus).toBeNull();
});

it('follows the latest position once resumed', () => {
  const { result, rerender } = renderPannedMap({
    kind: 'follow',
    center: start,
  });
  rerender({ kind: 'follow', center: end });

  act(() => result.current.resumeFocus());

  expect(result.current.activeFocus).toEqual({ kind: 'follow', center: end });
});
