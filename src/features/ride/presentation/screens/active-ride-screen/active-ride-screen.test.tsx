import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/core/time/durations';

import { getTestPosition } from '../../../../../../tests/support/create-test-catalog';
import { panMap } from '../../../../../../tests/support/map';
import {
  advanceTime,
  renderApp,
} from '../../../../../../tests/support/render-app';
import {
  pressButton,
  renderRide,
} from '../../../../../../tests/support/render-ride';
import {
  createRideDependencies,
  FIRST_LEG,
  SECOND_LEG,
} from '../../../../../../tests/support/ride-network';

const getStopCount = () => screen.getByTestId('remaining-stop-count');

function renderRideWith(configure) {
  const dependencies = createRideDependencies();
  configure(dependencies);
  return renderRide({ dependencies });
}

const renderRideWithoutLocation = () =>
  renderRideWith(({ locationProvider }) => {
    locationProvider.permission = 'denied';
  });

it('offers a way to start when no ride exists', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/ride' });

  await pressButton('Search a route');

  expect(getPathname()).toBe('/search');
});

describe('with location', () => {
  it('counts down to the bus before it leaves', async () => {
    await renderRide();

    expect(screen.getByText('Kowloon Bay')).toBeOnTheScreen();
    expect(screen.getAllByTestId('countdown-chip')).not.toHaveLength(0);
  });

  it('shows the arrival time between two stops', async () => {
    const { rider } = await renderRide();

    await rider.travelTo(1_000);

    // 2.5 segments of 1.5 min remain at 8:03:41.
    expect(
      screen.getByLabelText(
        '3 stops to go, 1 km, about 4 min, arriving at 8:07'
      )
    ).toBeOnTheScreen();
  });

  it('counts down the distance after the second prompt', async () => {
    const { rider } = await renderRide();

    await rider.travelTo(1_840);
    await rider.standStill(2_000);

    expect(screen.getByText('Get off in 160 m')).toBeOnTheScreen();
  });

  it('shows the walk and the next countdown at a transfer', async () => {
    const { rider } = await renderRide({ legs: [FIRST_LEG, SECOND_LEG] });

    await rider.travelTo(2_000);

    expect(screen.getByText('Get off here to change')).toBeOnTheScreen();
    expect(screen.getByText('Walk 140 m')).toBeOnTheScreen();
    expect(screen.getAllByTestId('countdown-chip')).not.toHaveLength(0);
  });

  it('labels the progress as an estimate in a tunnel', async () => {
    const { rider } = await renderRide();
    await rider.travelTo(400);

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(/^Estimated · no signal/)).toBeOnTheScreen();
  });

  it('says when the bus has left the route', async () => {
    const { rider } = await renderRide();
    await rider.travelTo(400);

    await rider.travelTo(400, 1_200);

    expect(screen.getByText('You seem to be off the route')).toBeOnTheScreen();
  });
});

describe('without location', () => {
  it('counts a stop for each press of Next stop', async () => {
    await renderRideWithoutLocation();
    await pressButton('I’m on board');

    await pressButton('Next stop');
    await pressButton('Next stop');

    expect(getStopCount()).toHaveTextContent('3');
  });

  it('takes a stop back', async () => {
    await renderRideWithoutLocation();
    await pressButton('I’m on board');
    await pressButton('Next stop');

    await pressButton('Previous stop');

    expect(getStopCount()).toHaveTextContent('5');
  });

  it('starts from a chosen stop', async () => {
    await renderRideWithoutLocation();

    await pressButton('Choose where you are');
    await pressButton('San Po Kong');

    expect(getStopCount()).toHaveTextContent('3');
  });

  it('starts from the stop nearest to a point on the map', async () => {
    await renderRideWithoutLocation();

    await pressButton('Choose where you are');
    await pressButton('Pick on map');
    await panMap(getTestPosition(450, 60));
    await pressButton('Use this point');

    expect(getStopCount()).toHaveTextContent('4');
  });

  it('gives only the stop-count prompt, and waits for the rider to arrive', async () => {
    const { dependencies } = await renderRideWithoutLocation();
    await pressButton('I’m on board');

    await advanceTime(10 * MINUTE_MS);

    expect(dependencies.notifier.notifications).toEqual([
      {
        title: 'Get ready to get off',
        body: 'About 2 stops to Nelson Street.',
      },
    ]);
    expect(screen.getByRole('button', { name: 'I’ve arrived' })).toBeEnabled();
  });

  it('leads to the phone’s settings when precise location is off', async () => {
    const { dependencies } = await renderRideWith((fakes) => {
      fakes.rideLocationProvider.startError = 'imprecise';
      fakes.openSystemSettings = jest.fn();
    });
    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();

    await pressButton('Turn on');

    expect(dependencies.openSystemSettings).toHaveBeenCalled();
  });
});

describe('the channels of a prompt', () => {
  it('speaks nothing after the mute button', async () => {
    const { dependencies, rider } = await renderRide();

    await pressButton('Turn voice off');
    await rider.travelTo(1_300);

    expect(dependencies.speechSynthesizer.utterances).toEqual([]);
  });

  it('explains a missing voice', async () => {
    await renderRideWith(({ speechSynthesizer }) => {
      speechSynthesizer.error = 'voiceMissing';
    });

    expect(screen.getByText(/no voice for that language/)).toBeOnTheScreen();
  });

  it('explains that notifications are off', async () => {
    await renderRideWith(({ notifier }) => {
      notifier.isAllowed = false;
    });

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('the end of a ride', () => {
  it('returns to the previous screen on Stop ride', async () => {
    const { getPathname, stores } = await renderRide();

    await pressButton('Stop ride');

    expect(getPathname()).toBe('/');
    expect(stores.rideStore.getState().ride).toBeNull();
  });

  it('shows the arrival until Done', async () => {
    const { rider, stores } = await renderRide();
    await rider.travelTo(2_000);
    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();

    await pressButton('Done');

    expect(stores.rideStore.getState().ride).toBeNull();
  });

  it('offers nearby stops after the bus has passed the stop', async () => {
    const { getPathname, rider } = await renderRide();
    await rider.travelTo(1_500);
    await advanceTime(70_000);
    rider.skipTo(2_200);
    await rider.travelTo(2_400);
    expect(screen.getByText('You’ve passed your stop')).toBeOnTheScreen();

    await pressButton('Find nearby stops');

    expect(getPathname()).toBe('/nearby');
  });

  it('explains the 3 h limit', async () => {
    await renderRide();

    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    await advanceTime(2_000);

    expect(screen.getByText(/It ran for 3 hours/)).toBeOnTheScreen();
  });
});
