import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { type Coordinates, toCoordinates } from '@/core/geo/coordinates';

import { MAP_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '../domain/map-camera';
import {
  CAMERA_ANIMATION_MS,
  type MapOverlay,
  type MapRendererProps,
  PRESS_RADIUS,
} from './map-renderer';
import { MAP_IMAGES } from './style/map-images';

const HITBOX = {
  top: PRESS_RADIUS,
  right: PRESS_RADIUS,
  bottom: PRESS_RADIUS,
  left: PRESS_RADIUS,
};

/** A source is hit-tested only if it has a handler. The press bubbles to `Map`. */
function propagatePress(): void {}

/** Android also sets `userInteraction` for an animation that the app starts. */
function isGesture({
  userInteraction,
  animated,
}: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

/** The event's own `center` moves with any content inset of the map. */
function getViewCenter({
  bounds: [west, south, east, north],
}: ViewStateChangeEvent): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

interface OverlaySourceProps {
  readonly overlay: MapOverlay;
  /** After a style change Android restores sources in no particular order. */
  readonly previousLayerId: string | undefined;
}

/** Memoized because `GeoJSONSource` serializes its data on every render. */
const OverlaySource = memo(function OverlaySource({
  overlay: { id, data, layers, sourceOptions, isPressable },
  previousLayerId,
}: OverlaySourceProps): ReactNode {
  return (
    <GeoJSONSource
      id={id}
      data={data}
      {...sourceOptions}
      {...(isPressable && { hitbox: HITBOX, onPress: propagatePress })}
    >
      {layers.map((layer, index) => (
        <Layer
          key={layer.id}
          afterId={layers[index - 1]?.id ?? previousLayerId}
          {...layer}
        />
      ))}
    </GeoJSONSource>
  );
});

/** Draws the map with MapLibre Native. */
export function NativeMapRenderer({
  mapStyle,
  overlays,
  camera,
  onPress,
  onGestureStart,
  onCenterChange,
}: MapRendererProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);
  // `setStop` throws until the native map exists.
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || camera === null) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      cameraRef.current?.setStop({
        ...camera,
        ...(!isMotionReduced && {
          duration: CAMERA_ANIMATION_MS,
          easing: 'ease',
        }),
      })
    );
  }, [camera, isLoaded]);

  return (
    <Map
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) =>
        onPress(
          toCoordinates(nativeEvent.lngLat),
          'features' in nativeEvent ? nativeEvent.features : []
        )
      }
      onRegionWillChange={({ nativeEvent }) => {
        if (isGesture(nativeEvent)) onGestureStart();
      }}
      onRegionDidChange={({ nativeEvent }) => {
        if (isLoaded) onCenterChange(getViewCenter(nativeEvent));
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera ?? undefined}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={MAP_BOUNDS}
      />
      <Images images={MAP_IMAGES} />
      {overlays.map((overlay, index) => (
        <OverlaySource
          key={overlay.id}
          overlay={overlay}
          previousLayerId={overlays[index - 1]?.layers.at(-1)?.id}
        />
      ))}
    </Map>
  );
}
