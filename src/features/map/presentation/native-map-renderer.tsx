import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  Map,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';

import { toCoordinates } from '@/core/geo/coordinates';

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

/** Memoized because `GeoJSONSource` serializes its data on every render. */
const OverlaySource = memo(function OverlaySource({
  overlay,
}: {
  readonly overlay: MapOverlay;
}): ReactNode {
  return (
    <GeoJSONSource
      id={overlay.id}
      data={overlay.data}
      {...overlay.sourceOptions}
      {...(overlay.isPressable && { hitbox: HITBOX, onPress: propagatePress })}
    >
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

/** Draws the map with MapLibre Native. */
export function NativeMapRenderer({
  mapStyle,
  overlays,
  camera,
  isAnimated,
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
    void cameraRef.current?.setStop({
      ...camera,
      ...(isAnimated && { duration: CAMERA_ANIMATION_MS, easing: 'ease' }),
    });
  }, [camera, isAnimated, isLoaded]);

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
        if (nativeEvent.userInteraction) onGestureStart();
      }}
      onRegionDidChange={({ nativeEvent }) =>
        onCenterChange(toCoordinates(nativeEvent.center))
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera ?? undefined}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={MAP_BOUNDS}
      />
      <Images images={MAP_IMAGES} />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} overlay={overlay} />
      ))}
    </Map>
  );
}
