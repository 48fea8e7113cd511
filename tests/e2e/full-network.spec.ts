import {
  expect,
  expectIntactLayout,
  HAS_FULL_NETWORK,
  openApp,
  test,
  WORST_CASE,
} from './support/preview';

test.describe('the longest real names', { tag: '@full-network' }, () => {
  test.skip(!HAS_FULL_NETWORK, 'assets/generated/ has no catalog');

  const stops = [
    ['192 English characters', 'gmb-2003504-2', 5, 'en'],
    ['62 characters in Chinese', 'gmb-2008786-2', 4, 'zh-Hant'],
    ['a surrogate pair', 'gmb-2006574-1', 11, 'zh-Hans'],
    ['the longest destination', 'gmb-2009774-1', 0, 'en'],
    ['the end of 74 stops', 'kmb-53-out-1', 72, 'en'],
  ];

  for (const [name, routeId, stopIndex, locale] of stops) {
    test(`a stop with ${name} keeps its countdown`, async ({ page }) => {
      await openApp(page, `/route/${routeId}`, {
        ...WORST_CASE,
        stopIndex,
        locale,
      });
      const stop = page.getByRole('button', { expanded: true });
      await expect(stop.getByTestId('countdown-chip').first()).toBeVisible();
      await expectIntactLayout(page);
    });
  }

  test('Nearby keeps its layout in Central', async ({ page }) => {
    await openApp(page, '/nearby', { width: 320, lat: 22.282, lng: 114.1582 });
    await expect(page.getByTestId('countdown-chip').first()).toBeVisible();
    await expectIntactLayout(page);
  });
});
