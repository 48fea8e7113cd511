import type { Coordinates } from '@/core/geo/coordinates';
import type { Colors } from '@/core/theme/colors';

import { MAX_ZOOM } from '../../domain/map-camera';
import type { MapOverlay } from '../map-renderer';
import { createCollection, createPointFeature } from './features';
import { MAP_IMAGE_SIZE } from './map-images';

const POSITION_COLOR = '#0A84FF';

/**
 * Stops that would overlap merge into one marker, so the map library selects
 * the detail for each zoom and the data never depends on the camera.
 */
export function createNetworkStopOverlay(
  stops: readonly Coordinates[],
  colors: Colors
): MapOverlay {
  return {
    id: 'network-stops',
    data: createCollection(stops.map((stop) => createPointFeature(stop))),
    sourceOptions: {
      cluster: true,
      clusterRadius: 14,
      clusterMaxZoom: MAX_ZOOM - 1,
    },
    isPressable: true,
    layers: [
      {
        id: 'network-stops',
        type: 'circle',
        paint: {
          'circle-color': colors.card,
          'circle-radius': [
            'interpolate',
            ['linear'],
            ['zoom'],
            11,
            0.5,
            14,
            2.5,
            16,
            5,
          ],
          'circle-stroke-color': colors.accent,
          'circle-stroke-width': [
            'interpolate',
            ['linear'],
            ['zoom'],
            11,
            1,
            14,
            1.5,
            16,
            2.5,
          ],
          'circle-stroke-opacity': [
            'interpolate',
            ['linear'],
            ['zoom'],
            10,
            0.4,
            14,
            1,
          ],
        },
      },
    ],
  };
}

function createHaloOverlay(
  id: string,
  point: Coordinates | null,
  color: string
): MapOverlay {
  return {
    id,
    data: createCollection(point ? [createPointFeature(point)] : []),
    layers: [
      {
        id: `${id}-halo`,
        type: 'circle',
        paint: {
          'circle-color': color,
          'circle-opacity': 0.2,
          'circle-radius': 20,
        },
      },
      {
        id,
        type: 'circle',
        paint: {
          'circle-color': color,
          'circle-radius': 8,
          'circle-stroke-color': '#FFFFFF',
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

export function createSelectedStopOverlay(
  stop: Coordinates | null,
  colors: Colors
): MapOverlay {
  return createHaloOverlay('selected-stop', stop, colors.accent);
}

export function createPositionOverlay(
  position: Coordinates | null
): MapOverlay {
  return createHaloOverlay('position', position, POSITION_COLOR);
}

export function createBusOverlay(buses: readonly Coordinates[]): MapOverlay {
  return {
    id: 'buses',
    data: createCollection(buses.map((bus) => createPointFeature(bus))),
    layers: [
      {
        id: 'buses',
        type: 'symbol',
        layout: {
          'icon-image': 'bus',
          'icon-size': MAP_IMAGE_SIZE,
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
