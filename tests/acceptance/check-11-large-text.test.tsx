// Jest computes no layout; tests/e2e measures the same screens in a browser.
import { screen } from 'expo-router/testing-library';

import { TEXT_TOKENS } from '@/core/theme/typography';

import { createSampleJourneys } from '../../dev/sample-journeys';
import { getChipTexts } from '../support/countdown-chips';
import { renderWithEtas } from '../support/render-with-etas';

async function saveSampleJourney({ stores }) {
  const [journey] = createSampleJourneys(
    stores.catalogStore.getState().catalog
  );
  await stores.journeysStore.getState().saveJourney(journey);
}

/** The largest accessibility size on iOS is over three times the default. */
function renderHomeAtMaximumText() {
  return renderWithEtas([272, 725], {
    fontScale: 3.1,
    prepare: saveSampleJourney,
  });
}

const getAllTexts = () => screen.UNSAFE_root.findAllByType('Text');

it('shows whole countdowns on Home', async () => {
  await renderHomeAtMaximumText();

  expect(getChipTexts().slice(0, 2)).toEqual(['4m 32s', '12m 05s']);
});

it('scales text to 200% and no further', async () => {
  await renderHomeAtMaximumText();

  expect(screen.getByText('Work')).toHaveStyle({
    fontSize: 2 * TEXT_TOKENS.cardTitle.fontSize,
  });
});

it('truncates no text', async () => {
  await renderHomeAtMaximumText();

  const lineLimits = getAllTexts().map(({ props }) => props.numberOfLines);
  expect(new Set(lineLimits)).toEqual(new Set([undefined]));
});

it('moves the countdown of a row below its destination', async () => {
  await renderHomeAtMaximumText();

  const [row] = screen.getAllByRole('button', { name: /^KMB .* to / });
  expect(row).toHaveStyle({ flexDirection: 'column' });
});
