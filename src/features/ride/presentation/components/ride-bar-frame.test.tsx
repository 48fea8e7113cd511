import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  renderApp,
} from '../../../../../tests/support/render-app';
import {
  pressButton,
  renderRide,
} from '../../../../../tests/support/render-ride';
import { SECOND_LEG } from '../../../../../tests/support/ride-network';

async function renderMinimizedRide() {
  const app = await renderRide();
  await pressButton('Minimise');
  return app;
}

describe('the ride bar', () => {
  it('is absent on Active Ride', async () => {
    await renderRide();

    expect(screen.queryByTestId('ride-bar')).toBeNull();
  });

  it('shows the progress on another screen', async () => {
    const { rider } = await renderMinimizedRide();

    await rider.travelTo(600);

    expect(screen.getByTestId('ride-bar')).toHaveTextContent(
      '1A · 4 stops to go'
    );
  });

  it('shows a prompt on another screen', async () => {
    const { rider } = await renderMinimizedRide();

    await rider.travelTo(1_300);

    expect(screen.getByTestId('ride-bar')).toHaveTextContent(
      'Get ready to get off'
    );
  });

  it('leads back to Active Ride', async () => {
    const { getPathname } = await renderMinimizedRide();

    await pressButton('Waiting for 1A');

    expect(getPathname()).toBe('/ride');
  });

  it('is there after a restart', async () => {
    const { dependencies } = await renderRide();

    await renderApp({ dependencies });

    expect(screen.getByTestId('ride-bar')).toBeOnTheScreen();
  });
});

it('opens Active Ride on a tap on a notification', async () => {
  const { dependencies, getPathname } = await renderMinimizedRide();

  await act(async () => dependencies.notifier.tapNotification());

  expect(getPathname()).toBe('/ride');
});

describe('starting another ride', () => {
  async function requestAnotherRide() {
    const app = await renderMinimizedRide();
    await act(() =>
      app.stores.journeysStore
        .getState()
        .saveJourney({ id: 'gym', name: 'Gym', legs: [SECOND_LEG] })
    );
    fireEvent.press(screen.getAllByRole('button', { name: /^Start ride/ })[1]);
    await advanceTime(0);
    return app;
  }

  it('replaces the running one after a confirmation', async () => {
    const { getPathname } = await requestAnotherRide();

    await pressButton('Start new ride');

    expect(getPathname()).toBe('/ride');
    expect(screen.getByTestId('route-number')).toHaveTextContent('104');
  });

  it('keeps the running one otherwise', async () => {
    await requestAnotherRide();

    await pressButton('Keep current ride');

    expect(screen.queryByText('Stop your current ride?')).toBeNull();
    expect(screen.getByTestId('ride-bar')).toHaveTextContent('Waiting for 1A');
  });
});
