import { existsSync } from 'node:fs';

import {
  expect,
  expectIntactLayout,
  openApp,
  test,
  WORST_CASE,
} from './support/preview';

const FULL_NETWORK = { tag: '@full-network' };
const HAS_ARCHIVE = existsSync('assets/generated/hong-kong.pmtiles');

const getMap = (page) => page.getByTestId('map');
const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Returns the first vertex of each drawn feature of a layer, in page coordinates. */
function getDrawnPoints(page, layerId) {
  return getMap(page).evaluate(({ map }, layerId) => {
    if (!map.getLayer(layerId) || map.isMoving()) return [];
    return map
      .queryRenderedFeatures({ layers: [layerId] })
      .flatMap(({ geometry }) => {
        const [lng, lat] = geometry.coordinates.flat(3);
        const { x, y } = map.project([lng, lat]);
        return { x, y };
      });
  }, layerId);
}

async function expectLayersDrawn(page, layerIds) {
  for (const layerId of layerIds) {
    await expect
      .poll(() => getDrawnPoints(page, layerId), {
        message: layerId,
        timeout: 60_000,
      })
      .not.toEqual([]);
  }
}

async function tapCentralStop(page) {
  await expectLayersDrawn(page, ['stop-markers']);
  const { width, height } = await getMap(page).boundingBox();
  const getOffset = ({ x, y }) => Math.hypot(x - width / 2, y - height / 2);
  const [{ x, y }] = (await getDrawnPoints(page, 'stop-markers')).sort(
    (first, second) => getOffset(first) - getOffset(second)
  );
  await page.touchscreen.tap(x, y);
}

/** Counts the vertices of the route's line that are not between two heights. */
function countHiddenVertices(page, top, bottom) {
  return getMap(page).evaluate(
    async ({ map, clientWidth }, [top, bottom]) => {
      const { features } = await map.getSource('lines').getData();
      return features[0].geometry.coordinates.filter((lngLat) => {
        const { x, y } = map.project(lngLat);
        return x < 0 || x > clientWidth || y < top || y > bottom;
      }).length;
    },
    [top, bottom]
  );
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

/** Waits for the opening animation, during which a click can miss the handle. */
async function expandSheet(page) {
  const handle = getButton(page, 'Expand');
  await expect(async () => {
    const previousTop = await getTop(handle);
    await page.waitForTimeout(500);
    expect(await getTop(handle)).toBe(previousTop);
  }).toPass();
  await handle.click();
}

test(
  'draws streets and their names from the archive',
  FULL_NETWORK,
  async ({ page }) => {
    test.skip(!HAS_ARCHIVE, 'assets/generated/ has no tile archive');
    await openApp(page, '/map');

    await expectLayersDrawn(page, [
      'roads_major',
      'major-road-labels',
      'stop-markers',
    ]);
    await expect(page.getByText('© OpenStreetMap')).toBeInViewport();
  }
);

test('draws the coast, districts, routes and stops without an archive', async ({
  page,
}) => {
  await openApp(page, '/map', { tiles: 'none' });

  await expectLayersDrawn(page, [
    'sea',
    'district-labels',
    'corridors',
    'stop-markers',
  ]);
  await expect(page.getByText('© OpenStreetMap')).toBeInViewport();
});

test(
  'falls back to the coast when the archive is unreadable',
  FULL_NETWORK,
  async ({ page }) => {
    test.skip(!HAS_ARCHIVE, 'assets/generated/ has no tile archive');
    await page.route(/\.pmtiles/, (route) =>
      route.fulfill({ body: 'not an archive' })
    );
    await openApp(page, '/map');

    await expectLayersDrawn(page, ['sea', 'district-labels', 'stop-markers']);
  }
);

test(
  'shows live arrivals for a tapped stop on the smallest phone',
  FULL_NETWORK,
  async ({ page }) => {
    await openApp(page, '/map', { ...WORST_CASE, colorScheme: 'dark' });

    await tapCentralStop(page);
    await expandSheet(page);

    await expect(getButton(page, 'Collapse')).toBeVisible();
    await expect(page.getByTestId('countdown-chip').first()).toBeVisible();
    await expectIntactLayout(page);
  }
);

test('keeps the attribution above the expanded sheet', async ({ page }) => {
  await openApp(page, '/route/kmb-1A-out-1/map');

  await expandSheet(page);

  const sheetTop = await getTop(getButton(page, 'Collapse'));
  const backButton = await getButton(page, 'Back').boundingBox();
  const credit = await page.getByText('© OpenStreetMap').boundingBox();
  expect(credit.y).toBeGreaterThan(backButton.y + backButton.height);
  expect(credit.y + credit.height).toBeLessThan(sheetTop);
});

for (const [routeId, options] of [
  ['kmb-1A-out-1', {}],
  ['kmb-A41-out-1', WORST_CASE],
]) {
  test(
    `fits ${routeId} between the controls and the sheet`,
    FULL_NETWORK,
    async ({ page }) => {
      await openApp(page, `/route/${routeId}/map`, options);
      await expectLayersDrawn(page, ['line-ends']);
      await expect(page.getByTestId('countdown-chip').first()).toBeVisible();

      await expect
        .poll(async () => {
          const backButton = await getButton(page, 'Back').boundingBox();
          const bottom = await getTop(getButton(page, 'Show the whole route'));
          return countHiddenVertices(
            page,
            backButton.y + backButton.height,
            bottom
          );
        })
        .toBe(0);
      await expectIntactLayout(page);
    }
  );
}

test(
  'picks a point by dragging the map on the smallest phone',
  FULL_NETWORK,
  async ({ page }) => {
    await openApp(page, '/nearby', { ...WORST_CASE, location: 'denied' });
    await getButton(page, 'Pick on map').first().click();
    await expectLayersDrawn(page, ['district-labels']);
    const nearestStop = page.getByText(/^Near /);
    const initialText = await nearestStop.textContent();

    await page.mouse.move(100, 120);
    await page.mouse.down();
    await page.mouse.move(100, 170, { steps: 5 });
    await page.mouse.up();
    await expect(nearestStop).not.toHaveText(initialText);
    await expectIntactLayout(page);
    await getButton(page, 'Use this point').click();

    await expect(page.getByText(/of the point you picked/)).toBeVisible();
  }
);
