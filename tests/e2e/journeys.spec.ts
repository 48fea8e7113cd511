import {
  expect,
  expectIntactLayout,
  openApp,
  test,
  WORST_CASE,
} from './support/preview';

const LONG_NAME = 'W'.repeat(30);

function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name }).first().click();
}

/** Scrolls a virtualized list until it has rendered `name`, and presses it. */
async function scrollAndPress(page, name, role = 'button') {
  const control = page.getByRole(role, { name }).first();
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(control).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await control.click();
}

async function pickStop(page, control, stopName) {
  await pressControl(page, control);
  await page.keyboard.type(stopName);
  await expectIntactLayout(page);
  await pressControl(page, new RegExp(`^${stopName}`));
}

test('builds a two-leg journey with the largest text on the smallest phone', async ({
  page,
}) => {
  await openApp(page, '/journey/new', WORST_CASE);
  await pickStop(page, /^From,/, 'Kowloon Bay Station');
  await pickStop(page, /^To,/, 'The Landmark');
  await scrollAndPress(page, /^KMB 1A to Star Ferry/);
  await expectIntactLayout(page);

  await pressControl(page, 'Change where to get off');
  await expectIntactLayout(page);
  await scrollAndPress(page, /^Nelson Street/, 'radio');
  await scrollAndPress(page, /104 to Kennedy Town/);
  await expectIntactLayout(page);

  await pressControl(page, 'Save journey');
  await page.getByLabel('Name', { exact: true }).fill(`${LONG_NAME}W`);
  await pressControl(page, /^Save$/);
  await expect(page.getByText(/30 characters or fewer/)).toBeVisible();
  await expectIntactLayout(page);

  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await pressControl(page, /^Save$/);
  await expect(
    page.getByRole('button', { name: `${LONG_NAME}, 1A, 104` })
  ).toBeVisible();
  await expect(page.getByText(/^Saved/)).toBeHidden();
  await expectIntactLayout(page);

  await pressControl(page, `${LONG_NAME}, 1A, 104`);
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await expectIntactLayout(page);
});

test('keeps the name and Save in view above an open keyboard', async ({
  page,
}) => {
  await openApp(page, '/', { width: 320, height: 568, journeys: 'sample' });
  await pressControl(page, /^Work,/);
  await pressControl(page, 'Edit journey');
  await pressControl(page, 'Save journey');

  // The height that a keyboard leaves.
  await page.setViewportSize({ width: 320, height: 300 });

  await expect(page.getByLabel('Name', { exact: true })).toBeInViewport({
    ratio: 1,
  });
  await expect(
    page.getByRole('button', { name: 'Save', exact: true })
  ).toBeInViewport({ ratio: 1 });
});

for (const locale of ['en', 'zh-Hant']) {
  test(`lays out Journey Detail in ${locale} while the feeds fail`, async ({
    page,
  }) => {
    await openApp(page, '/journey/sample-work', {
      ...WORST_CASE,
      colorScheme: 'dark',
      journeys: 'sample',
      feed: 'refusing',
      locale,
    });

    await expect(
      page.getByRole('button', { name: /^1A, .*(unavailable|無法)/ })
    ).toBeVisible();
    await expectIntactLayout(page);
  });
}

test('lays out the draft dialog and bar with the largest text', async ({
  page,
}) => {
  await openApp(page, '/route/kmb-1A-out-1', WORST_CASE);
  await pressControl(page, 'Add to journey');
  await pressControl(page, 'Get off here');
  await expect(page.getByText(/where you get on first/)).toBeVisible();
  await expectIntactLayout(page);

  await pressControl(page, 'Board here');

  await expect(
    page.getByRole('button', { name: 'Choose where to get off' })
  ).toBeInViewport({ ratio: 1 });
  await expectIntactLayout(page);
});
