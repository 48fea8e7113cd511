import { getDistanceMeters } from '@/core/geo/coordinates';

import { getCamera, HARBOR_VIEW, type MapBounds } from './map-camera';

const padding = { top: 80, right: 32, bottom: 400, left: 32 };
const options = { padding, hasTiles: true };
const center = { lat: 22.3, lng: 114.2 };
const harborCamera = {
  center: [HARBOR_VIEW.center.lng, HARBOR_VIEW.center.lat],
  zoom: HARBOR_VIEW.zoom,
  padding,
};

it('fits the extent of a line inside the padding', () => {
  const coords = [
    [114.2, 22.3],
    [114.1, 22.4],
    [114.15, 22.25],
  ] as const;

  expect(getCamera({ kind: 'fit', coords }, options)).toEqual({
    bounds: [114.1, 22.25, 114.2, 22.4],
    padding,
  });
});

it('widens the bounds of a very short line to 400 m', () => {
  const camera = getCamera({ kind: 'fit', coords: [[114.2, 22.3]] }, options);

  const [lng, south, , north] = (camera as { bounds: MapBounds }).bounds;
  expect(
    getDistanceMeters({ lat: south, lng }, { lat: north, lng })
  ).toBeCloseTo(400);
});

it('shows the harbour when there is no line to fit', () => {
  expect(getCamera({ kind: 'fit', coords: [] }, options)).toEqual(harborCamera);
});

it('shows the harbour for a centre outside Hong Kong', () => {
  const london = { lat: 51.5, lng: -0.1 };

  expect(
    getCamera({ kind: 'center', center: london, zoom: 16 }, options)
  ).toEqual(harborCamera);
});

it('leaves the zoom alone when the focus has none', () => {
  expect(getCamera({ kind: 'center', center }, options)).toStrictEqual({
    center: [114.2, 22.3],
    padding,
  });
});

it('zooms out far enough to show the coast when there are no tiles', () => {
  expect(
    getCamera(
      { kind: 'center', center, zoom: 16 },
      { padding, hasTiles: false }
    )
  ).toMatchObject({ zoom: 12.5 });
});
