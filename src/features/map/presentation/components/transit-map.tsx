import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/core/geo/coordinates';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';

import type { BasemapFiles } from '../../domain/basemap-files';
import { getCamera, type MapPadding } from '../../domain/map-camera';
import type { MapFocus, MapScene } from '../../domain/map-scene';
import { mapMessages } from '../i18n';
import { useMapServices } from '../map-context';
import { findPressedMarker, type PressedMarker } from '../pressed-marker';
import { createBasemapStyle } from '../style/basemap-style';
import { getMapPalette } from '../style/map-palette';
import { useBasemapFiles } from '../use-basemap-files';
import { useOverlays } from '../use-overlays';

export interface MapListeners {
  /** Reports a tap, with the nearest stop marker if one is within reach. */
  readonly onPress?: (point: Coordinates, marker?: PressedMarker) => void;
  readonly onCenterChange?: (center: Coordinates) => void;
}

interface TransitMapProps extends MapScene, MapListeners {
  /** Null leaves the camera where it is. */
  readonly focus: MapFocus | null;
  readonly padding: MapPadding;
  readonly onGestureStart: () => void;
}

function LoadedMap({
  files,
  focus,
  padding,
  onPress,
  onGestureStart,
  onCenterChange,
  ...scene
}: TransitMapProps & { readonly files: BasemapFiles }): ReactNode {
  const { MapRenderer } = useMapServices();
  const language = useLanguage();
  const { isDark, fontScale } = useTheme();

  const basemap = useMemo(
    () => ({ ...files, isDark, language, fontScale }),
    [files, isDark, language, fontScale]
  );
  const mapStyle = useMemo(() => createBasemapStyle(basemap), [basemap]);
  const overlays = useOverlays(scene, basemap);
  const hasTiles = files.tilesUrl !== null;
  const camera = useMemo(
    () => focus && getCamera(focus, { padding, hasTiles }),
    [focus, padding, hasTiles]
  );

  return (
    <MapRenderer
      mapStyle={mapStyle}
      overlays={overlays}
      camera={camera}
      onPress={(point, features) =>
        onPress?.(point, findPressedMarker(point, features))
      }
      onGestureStart={onGestureStart}
      onCenterChange={(center) => onCenterChange?.(center)}
    />
  );
}

/** Fills its parent with the basemap and the scene. */
export function TransitMap(props: TransitMapProps): ReactNode {
  const t = useMessages(mapMessages);
  const { land } = getMapPalette(useTheme().isDark);
  const files = useBasemapFiles();
  return (
    <View
      aria-label={t.map}
      style={[StyleSheet.absoluteFill, { backgroundColor: land }]}
    >
      {files && <LoadedMap files={files} {...props} />}
    </View>
  );
}
