import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../tests/support/render-app';
import {
  pressButton,
  renderJourney,
} from '../../../../tests/support/render-ride';
import { FIRST_LEG } from '../../../../tests/support/ride-network';

describe('Start ride', () => {
  it('opens one screen for a double tap', async () => {
    const { getPathname } = await renderJourney();
    const button = screen.getByRole('button', { name: /^Start ride/ });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);
    await pressButton('Minimise');

    expect(getPathname()).toBe('/');
  });

  it('estimates with the recorded ride time', async () => {
    const { stores } = await renderJourney();
    await act(() =>
      stores.rideHistoryStore.getState().recordRideTime(FIRST_LEG, 20)
    );

    await pressButton(/^Start ride/);
    await pressButton('I’m on board');

    expect(screen.getByLabelText(/about 20 min/)).toBeOnTheScreen();
  });
});

describe('Alert', () => {
  async function setAlert() {
    const app = await renderJourney({
      initialUrl: '/route/kmb-1A-out-1?stopIndex=5',
    });
    await pressButton('Alert');
    return app;
  }

  it('looks for the bus instead of naming a board stop', async () => {
    await setAlert();

    expect(screen.getByText('Finding your bus…')).toBeOnTheScreen();
  });

  it('prompts a rider who is already on board', async () => {
    const { dependencies, rider } = await setAlert();

    rider.skipTo(850);
    await rider.travelTo(1_300);

    expect(dependencies.notifier.notifications).toEqual([
      { title: 'Get ready to get off', body: '2 stops to Nelson Street.' },
    ]);
  });
});
