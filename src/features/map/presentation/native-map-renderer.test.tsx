import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { LIGHT_COLORS } from '@/core/theme/colors';

import { MAP_BOUNDS, type MapCamera } from '../domain/map-camera';
import type { MapRendererProps } from './map-renderer';
import { NativeMapRenderer } from './native-map-renderer';
import { createBasemapStyle } from './style/basemap-style';
import {
  createLineOverlay,
  createLineStopOverlay,
} from './style/line-overlays';
import { createPositionOverlay } from './style/point-overlays';

const mockSetStop = jest.fn(async () => undefined);
const mockRenderSource = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    Map: (props) => createElement('Map', { testID: 'map', ...props }),
    Images: (props) => createElement('Images', { testID: 'images', ...props }),
    Layer: (props) => createElement('Layer', { testID: 'layer', ...props }),
    GeoJSONSource: (props) => {
      mockRenderSource(props.id);
      return createElement('Source', {
        testID: `source-${props.id}`,
        ...props,
      });
    },
    Camera: function Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setStop: mockSetStop }));
      return createElement('Camera', { testID: 'camera', ...props });
    },
  };
});

const padding = { top: 80, right: 32, bottom: 400, left: 32 };
const routeCamera: MapCamera = { bounds: [114.1, 22.3, 114.2, 22.4], padding };
const stopCamera: MapCamera = { center: [114.1, 22.3], zoom: 16, padding };
const lines = [
  {
    coords: [
      [114.1, 22.3],
      [114.2, 22.4],
    ] as const,
    stops: [
      { lng: 114.1, lat: 22.3, stopIndex: 0 },
      { lng: 114.2, lat: 22.4, stopIndex: 1 },
    ],
    legIndex: 0,
  },
];
const lineOverlay = createLineOverlay(lines, LIGHT_COLORS);
const stopOverlay = createLineStopOverlay(lines, LIGHT_COLORS);

function renderMap() {
  const props: MapRendererProps = {
    mapStyle: createBasemapStyle({
      tilesUrl: 'pmtiles://file:///hong-kong.pmtiles',
      glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
      isDark: false,
      language: 'en',
      fontScale: 1,
    }),
    overlays: [lineOverlay, stopOverlay, createPositionOverlay(null)],
    camera: routeCamera,
    onPress: jest.fn(),
    onGestureStart: jest.fn(),
    onCenterChange: jest.fn(),
  };
  render(<NativeMapRenderer {...props} />);
  const updateMap = (changes: Partial<MapRendererProps>) =>
    act(async () =>
      screen.rerender(<NativeMapRenderer {...props} {...changes} />)
    );
  return { props, updateMap };
}

function emitMapEvent(eventName: string, nativeEvent: object | null = null) {
  const map = screen.getByTestId('map');
  return act(async () => fireEvent(map, eventName, { nativeEvent }));
}

async function renderLoadedMap() {
  const view = renderMap();
  await emitMapEvent('didFinishLoadingStyle');
  jest.clearAllMocks();
  return view;
}

beforeEach(() => jest.clearAllMocks());

describe('sources and layers', () => {
  it('reads tiles and glyphs from local files', () => {
    renderMap();

    expect(screen.getByTestId('map').props.mapStyle).toMatchObject({
      glyphs: 'file:///glyphs/{fontstack}/{range}.pbf',
      sources: {
        tiles: { type: 'vector', url: 'pmtiles://file:///hong-kong.pmtiles' },
      },
    });
  });

  it('gives each overlay a source with its data', () => {
    renderMap();

    expect(screen.getByTestId('source-lines').props.data).toBe(
      lineOverlay.data
    );
    expect(screen.getByTestId('source-line-stops').props.data).toBe(
      stopOverlay.data
    );
  });

  it('places each layer above the previous one', () => {
    renderMap();

    expect(
      screen
        .getAllByTestId('layer')
        .map(({ props }) => [props.afterId, props.id])
    ).toEqual([
      [undefined, 'line-casings'],
      ['line-casings', 'lines'],
      ['lines', 'line-stops'],
      ['line-stops', 'line-ends'],
      ['line-ends', 'position-halo'],
      ['position-halo', 'position'],
    ]);
  });

  it('registers the bus image', () => {
    renderMap();

    expect(screen.getByTestId('images').props.images).toHaveProperty('bus');
  });

  it('sends only the overlay that has changed', async () => {
    const { updateMap } = await renderLoadedMap();
    const positionOverlay = createPositionOverlay({ lat: 22.3, lng: 114.1 });

    await updateMap({ overlays: [lineOverlay, stopOverlay, positionOverlay] });

    expect(mockRenderSource.mock.calls).toEqual([['position']]);
  });
});

describe('camera', () => {
  it('opens on the padded bounds and stays around Hong Kong', () => {
    renderMap();

    expect(screen.getByTestId('camera').props).toMatchObject({
      initialViewState: routeCamera,
      maxBounds: MAP_BOUNDS,
    });
  });

  it('defers a move until the native map exists', async () => {
    const { updateMap } = renderMap();
    await updateMap({ camera: stopCamera });
    expect(mockSetStop).not.toHaveBeenCalled();

    await emitMapEvent('didFinishLoadingStyle');

    expect(mockSetStop.mock.calls).toEqual([
      [expect.objectContaining(stopCamera)],
    ]);
  });

  it('eases to a new camera', async () => {
    const { updateMap } = await renderLoadedMap();

    await updateMap({ camera: stopCamera });

    expect(mockSetStop).toHaveBeenCalledWith({
      ...stopCamera,
      duration: 500,
      easing: 'ease',
    });
  });

  it('jumps when motion is reduced', async () => {
    const { updateMap } = await renderLoadedMap();

    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(true);

    await updateMap({ camera: stopCamera });

    expect(mockSetStop).toHaveBeenCalledWith(stopCamera);
  });

  it('stays where it is without a camera', async () => {
    const { updateMap } = await renderLoadedMap();

    await updateMap({ camera: null });

    expect(mockSetStop).not.toHaveBeenCalled();
  });
});

describe('events', () => {
  it('hit-tests only pressable overlays, with a 48 pt target', () => {
    renderMap();

    expect(screen.getByTestId('source-line-stops').props).toMatchObject({
      onPress: expect.any(Function),
      hitbox: { top: 24, right: 24, bottom: 24, left: 24 },
    });
    expect(screen.getByTestId('source-lines').props.onPress).toBeUndefined();
  });

  it('reports the features of a press that bubbles from a source', async () => {
    const { props } = await renderLoadedMap();
    const { features } = stopOverlay.data;

    await emitMapEvent('press', { lngLat: [114.1, 22.3], features });

    expect(props.onPress).toHaveBeenCalledWith(
      { lat: 22.3, lng: 114.1 },
      features
    );
  });

  it('reports a press beside every marker with no features', async () => {
    const { props } = await renderLoadedMap();

    await emitMapEvent('press', { lngLat: [114.1, 22.3] });

    expect(props.onPress).toHaveBeenCalledWith({ lat: 22.3, lng: 114.1 }, []);
  });

  it('reports a pan as a gesture', async () => {
    const { props } = await renderLoadedMap();

    await emitMapEvent('regionWillChange', {
      userInteraction: true,
      animated: false,
    });

    expect(props.onGestureStart).toHaveBeenCalledTimes(1);
  });

  it('does not report its own animation as a gesture', async () => {
    const { props } = await renderLoadedMap();

    await emitMapEvent('regionWillChange', {
      userInteraction: Platform.OS === 'android',
      animated: true,
    });

    expect(props.onGestureStart).not.toHaveBeenCalled();
  });

  it('reports the middle of the view, where the pin is drawn', async () => {
    const { props } = await renderLoadedMap();

    await emitMapEvent('regionDidChange', {
      center: [114.25, 22.2],
      bounds: [114, 22, 114.5, 22.5],
    });

    expect(props.onCenterChange).toHaveBeenCalledWith({
      lat: 22.25,
      lng: 114.25,
    });
  });
});
