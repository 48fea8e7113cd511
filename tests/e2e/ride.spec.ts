import {
  expect,
  expectIntactLayout,
  openApp,
  test,
  WORST_CASE,
} from './support/preview';

const RIDE_TIMEOUT = { timeout: 90_000 };

const pressButton = (page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** Starts the sample journey with two legs, on the smallest phone. */
async function startRide(page, scenario = {}) {
  await openApp(page, '/journey/sample-work', {
    ...WORST_CASE,
    journeys: 'sample',
    ...scenario,
  });
  await pressButton(page, 'Start ride');
  await page.getByRole('button', { name: 'Stop ride' }).waitFor();
}

async function expectState(page, text: string | RegExp) {
  await expect(
    page.getByText(text).filter({ visible: true }).first()
  ).toBeVisible(RIDE_TIMEOUT);
  await expectIntactLayout(page);
}

test.describe.configure({ timeout: 180_000 });

test('a ride fits from the wait to the transfer', async ({ page }) => {
  await startRide(page, { rideSpeedMultiplier: 20 });

  await expectState(page, 'Get on at');
  await expectState(page, 'stops to go');
  await expectState(page, 'Get off here to change');
});

test('the estimate in a tunnel fits', async ({ page }) => {
  await startRide(page, { rideSpeedMultiplier: 20, rideIncident: 'tunnel' });

  await expectState(page, 'Estimated · no signal');
});

test('the off-route warning fits', async ({ page }) => {
  await startRide(page, { rideSpeedMultiplier: 20, rideIncident: 'detour' });

  await expectState(page, 'You seem to be off the route');
});

test('the warning after a passed stop fits', async ({ page }) => {
  await startRide(page, {
    rideSpeedMultiplier: 40,
    rideIncident: 'missedStop',
  });

  await expectState(page, 'You’ve passed your stop');
});

test('a ride without location fits', async ({ page }) => {
  await startRide(page, { location: 'denied' });
  await expectState(page, 'Location is off');

  await pressButton(page, 'I’m on board');

  await expectState(page, 'stops to go');
  await expect(
    page.getByRole('button', { name: 'Next stop' })
  ).toBeInViewport();
});

test('the ride bar covers nothing on the screen below', async ({ page }) => {
  await startRide(page);

  await pressButton(page, 'Minimise');

  const bar = await page.getByTestId('ride-bar').boundingBox();
  const backButton = await page
    .getByRole('button', { name: 'Back', exact: true })
    .boundingBox();
  expect(backButton.y).toBeGreaterThanOrEqual(bar.y + bar.height);
  await expectIntactLayout(page);
});

test('the screen without a ride fits', async ({ page }) => {
  await openApp(page, '/ride', WORST_CASE);

  await expectState(page, 'No ride in progress');
});
