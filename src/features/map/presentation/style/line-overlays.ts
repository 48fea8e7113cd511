import { type LngLat, toLngLat } from '@/core/geo/coordinates';
import { type Colors, getLegColor } from '@/core/theme/colors';

import type { MapLine, MapWalk } from '../../domain/map-scene';
import type { MapOverlay } from '../map-renderer';
import {
  createCollection,
  createLineFeature,
  createPointFeature,
} from './features';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function createCorridorOverlay(
  corridors: readonly (readonly LngLat[])[],
  color: string
): MapOverlay {
  return {
    id: 'corridors',
    data: createCollection(
      corridors.map((coords) => createLineFeature(coords))
    ),
    layers: [
      {
        id: 'corridors',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': color,
          'line-width': ['interpolate', ['linear'], ['zoom'], 10, 1.5, 16, 7],
        },
      },
    ],
  };
}

export function createLineOverlay(
  lines: readonly MapLine[],
  colors: Colors
): MapOverlay {
  return {
    id: 'lines',
    data: createCollection(
      lines.map(({ coords, legIndex }) =>
        createLineFeature(coords, { color: getLegColor(colors, legIndex) })
      )
    ),
    layers: [
      {
        id: 'line-casings',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': colors.card,
          'line-width': ['interpolate', ['linear'], ['zoom'], 10, 7, 16, 10],
        },
      },
      {
        id: 'lines',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': ['get', 'color'],
          'line-width': ['interpolate', ['linear'], ['zoom'], 10, 4, 16, 6],
        },
      },
    ],
  };
}

export function createLineStopOverlay(
  lines: readonly MapLine[],
  colors: Colors
): MapOverlay {
  const features = lines.flatMap(({ stops, legIndex }) =>
    stops.map((stop, index) =>
      createPointFeature(stop, {
        stopIndex: stop.stopIndex,
        color: getLegColor(colors, legIndex),
        isEnd: index === 0 || index === stops.length - 1,
      })
    )
  );
  const stopPaint = { 'circle-color': colors.card } as const;
  return {
    id: 'line-stops',
    data: createCollection(features),
    isPressable: true,
    layers: [
      {
        id: 'line-stops',
        type: 'circle',
        filter: ['==', ['get', 'isEnd'], false],
        paint: {
          ...stopPaint,
          'circle-radius': [
            'interpolate',
            ['linear'],
            ['zoom'],
            11,
            1.4,
            16,
            5,
          ],
          'circle-stroke-color': ['get', 'color'],
          'circle-stroke-width': [
            'interpolate',
            ['linear'],
            ['zoom'],
            11,
            1,
            16,
            2.5,
          ],
        },
      },
      {
        id: 'line-ends',
        type: 'circle',
        filter: ['==', ['get', 'isEnd'], true],
        paint: {
          ...stopPaint,
          'circle-radius': 6,
          'circle-stroke-color': ['get', 'color'],
          'circle-stroke-width': 4,
        },
      },
    ],
  };
}

export function createWalkOverlay(
  walks: readonly MapWalk[],
  colors: Colors
): MapOverlay {
  return {
    id: 'walks',
    data: createCollection(
      walks.map(({ from, to }) => createLineFeature([from, to].map(toLngLat)))
    ),
    layers: [
      {
        id: 'walks',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': colors.secondaryText,
          'line-width': 4,
          'line-dasharray': [0, 2],
        },
      },
    ],
  };
}
