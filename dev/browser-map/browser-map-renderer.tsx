import {
  type GeoJSONSource,
  type LayerSpecification,
  LngLat,
  Map,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import {
  MAP_BOUNDS,
  type MapCamera,
  MAX_ZOOM,
  MIN_ZOOM,
} from '@/features/map/domain/map-camera';
import {
  CAMERA_ANIMATION_MS,
  type MapOverlay,
  type MapRendererProps,
  PRESS_RADIUS,
} from '@/features/map/presentation/map-renderer';
import { MAP_IMAGES } from '@/features/map/presentation/style/map-images';

import { getAssetUrl } from './asset-url';

/** End-to-end tests reach the map through its container. */
interface MapContainer extends HTMLDivElement {
  map?: Map;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Limits the centre, as the phone does. `maxBounds` would limit the whole view. */
function constrainView(
  { lng, lat }: LngLat,
  zoom: number
): { center: LngLat; zoom: number } {
  const [west, south, east, north] = MAP_BOUNDS;
  return {
    center: new LngLat(clamp(lng, west, east), clamp(lat, south, north)),
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

function moveCamera(map: Map, camera: MapCamera, duration: number): void {
  const { padding } = camera;
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, { padding, duration, linear: true });
    return;
  }
  // An offset, unlike padding, does not accumulate with a later `fitBounds`.
  map.easeTo({
    center: camera.center,
    zoom: camera.zoom ?? map.getZoom(),
    offset: [
      (padding.left - padding.right) / 2,
      (padding.top - padding.bottom) / 2,
    ],
    duration,
  });
}

async function addImages(map: Map): Promise<void> {
  for (const [name, asset] of Object.entries(MAP_IMAGES)) {
    const { data } = await map.loadImage(getAssetUrl(asset));
    if (!map.hasImage(name)) map.addImage(name, data);
  }
}

function drawOverlay(map: Map, overlay: MapOverlay): void {
  const { id, data, layers, sourceOptions } = overlay;
  const source = map.getSource<GeoJSONSource>(id);
  if (source) {
    void source.setData(data);
    return;
  }
  map.addSource(id, { type: 'geojson', data, ...sourceOptions });
  for (const layer of layers) {
    map.addLayer({ ...layer, source: id } as LayerSpecification);
  }
}

/** The preview's stand-in for the native map, on MapLibre GL JS. */
export function BrowserMapRenderer({
  mapStyle,
  overlays,
  camera,
  onPress,
  onGestureStart,
  onCenterChange,
}: MapRendererProps): ReactNode {
  const containerRef = useRef<MapContainer>(null);
  const drawnOverlaysRef = useRef<readonly MapOverlay[]>([]);
  const [loadedStyle, setLoadedStyle] = useState<unknown>(null);

  const reportPress = useEffectEvent(
    (map: Map, { x, y }: { x: number; y: number }) => {
      const layers = drawnOverlaysRef.current
        .filter(({ isPressable }) => isPressable)
        .flatMap((overlay) => overlay.layers.map(({ id }) => id));
      const features = map.queryRenderedFeatures(
        [
          [x - PRESS_RADIUS, y - PRESS_RADIUS],
          [x + PRESS_RADIUS, y + PRESS_RADIUS],
        ],
        { layers }
      );
      onPress(map.unproject([x, y]), features);
    }
  );
  const reportGestureStart = useEffectEvent(onGestureStart);
  const reportCenter = useEffectEvent(onCenterChange);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new Map({
      container,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      transformConstrain: constrainView,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.setMissingStyleImageResolver(() => addImages(map));
    map.on('click', ({ point }) => reportPress(map, point));
    map.on('movestart', ({ originalEvent }) => {
      if (originalEvent) reportGestureStart();
    });
    map.on('moveend', () => {
      const { lat, lng } = map.getCenter();
      reportCenter({ lat, lng });
    });
    container.map = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    const map = containerRef.current?.map;
    void map?.once('style.load', () => {
      drawnOverlaysRef.current = [];
      setLoadedStyle(mapStyle);
    });
    map?.setStyle(mapStyle as StyleSpecification, { diff: false });
  }, [mapStyle]);

  useEffect(() => {
    const map = containerRef.current?.map;
    if (!map || loadedStyle !== mapStyle) return;
    overlays
      .filter((overlay) => !drawnOverlaysRef.current.includes(overlay))
      .forEach((overlay) => drawOverlay(map, overlay));
    drawnOverlaysRef.current = overlays;
  }, [overlays, loadedStyle, mapStyle]);

  const hasLoaded = loadedStyle !== null;
  useEffect(() => {
    const map = containerRef.current?.map;
    if (!map || camera === null) return;
    map.resize();
    moveCamera(map, camera, hasLoaded ? CAMERA_ANIMATION_MS : 0);
  }, [camera, hasLoaded]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
