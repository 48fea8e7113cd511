import type { Coordinates } from '@/core/geo/coordinates';
import type { Colors } from '@/core/theme/colors';

import type { MapOverlay } from '../map-renderer';
import { createCollection, createPointFeature } from './features';
import { BUS_IMAGE_PIXEL_WIDTH } from './map-images';

const POSITION_COLOR = '#0A84FF';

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
          'icon-size': [
            'interpolate',
            ['linear'],
            ['zoom'],
            9,
            20 / BUS_IMAGE_PIXEL_WIDTH,
            14,
            32 / BUS_IMAGE_PIXEL_WIDTH,
          ],
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
