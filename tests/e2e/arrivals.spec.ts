import {
  expect,
  expectIntactLayout,
  openApp,
  test,
  WORST_CASE,
} from './support/preview';

/** A role query omits the chips of a covered screen, which do not tick. */
const getChips = (page) => page.getByRole('timer');

test('a first launch leads to a ticking countdown', async ({ page }) => {
  await openApp(page, '/', { onboarding: undefined });
  await page.getByRole('button', { name: 'Allow' }).tap();
  await page.getByRole('button', { name: 'Find nearby' }).tap();

  const chip = getChips(page).filter({ hasText: /\dm/ }).first();
  const firstText = await chip.textContent();
  await expect(chip).not.toHaveText(firstText);
});

test('the keypad leads from 1A to its stops', async ({ page }) => {
  await openApp(page, '/search');
  await page.getByRole('button', { name: '1', exact: true }).tap();
  await page.getByRole('button', { name: 'A', exact: true }).tap();
  await page.getByRole('button', { name: /^KMB 1A to Star Ferry/ }).tap();

  const selectedStop = page.getByRole('button', { expanded: true });
  await expect(selectedStop).toContainText('Nelson Street');
  await expect(selectedStop).toBeInViewport({ ratio: 1 });
  await expect(getChips(selectedStop)).toHaveCount(3);
});

test('rows that scroll into view get their times', async ({ page }) => {
  await openApp(page, '/route/kmb-1A-out-1', { stopIndex: 0 });
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1_200);

  const stop = page.getByRole('button', { name: /^Stop 18,/ });
  await expect(getChips(stop)).toHaveCount(3);
});

test('Nearby says so when the phone goes offline', async ({
  page,
  context,
}) => {
  await openApp(page, '/nearby');
  await expect(getChips(page).first()).toBeVisible();
  await context.setOffline(true);

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getChips(page).first()).toBeVisible();
});

test.describe('at 200% text on the smallest phone', () => {
  const screens = [
    ['Onboarding', '/', { onboarding: undefined }, 'Not now'],
    ['empty Home', '/', { location: 'denied' }, 'Location is off'],
    ['Nearby', '/nearby', { locale: 'zh-Hant', colorScheme: 'dark' }, /\d秒/],
    ['failing Nearby', '/nearby', { feed: 'refusing' }, /times unavailable/],
    ['empty Nearby', '/nearby', { lat: 22.2536, lng: 113.8628 }, /No stops/],
    ['Search', '/search', { query: '104' }, 'Citybus'],
    ['empty Search', '/search', {}, 'Which route?'],
    ['Route Detail', '/route/kmb-104-in-1', {}, /\dm \d\ds/],
    ['a missing route', '/route/kmb-0-out-1', {}, /isn’t available/],
    ['Settings', '/settings', {}, 'Get-off prompts'],
    ['About', '/about', {}, 'Privacy'],
    ['an unknown path', '/unknown', {}, 'Go to Home'],
  ];

  for (const [name, path, options, expectedText] of screens) {
    test(`${name} keeps its layout`, async ({ page }) => {
      await openApp(page, path, { ...WORST_CASE, ...options });
      await expect(page.getByText(expectedText).first()).toBeAttached();
      await expectIntactLayout(page);
    });
  }

  test('the schedule keeps its layout', async ({ page }) => {
    await openApp(page, '/route/kmb-1A-out-1', WORST_CASE);
    await page.getByRole('button', { name: 'Schedule', exact: true }).tap();
    await expect(page.getByText('First bus').first()).toBeVisible();
    await expectIntactLayout(page);
  });

  test('252B is never clipped to 252', async ({ page }) => {
    await openApp(page, '/route/kmb-252B-out-1', WORST_CASE);
    const routeNumber = page.getByRole('heading', { name: '252B' });
    await expect(routeNumber).toBeInViewport({ ratio: 1 });
    await expectIntactLayout(page);
  });

  test('252B is whole in a list row', async ({ page }) => {
    await openApp(page, '/search', { ...WORST_CASE, query: '252B' });
    const routeNumber = page.getByTestId('route-number').first();
    await expect(routeNumber).toHaveText('252B');
    await expect(routeNumber).toBeInViewport({ ratio: 1 });
    await expectIntactLayout(page);
  });

  test('Home shows a whole countdown', async ({ page }) => {
    await openApp(page, '/', { ...WORST_CASE, journeys: 'sample' });
    await getChips(page).first().scrollIntoViewIfNeeded();
    await expect(getChips(page).first()).toBeInViewport({ ratio: 0.99 });
    await expectIntactLayout(page);
  });
});
