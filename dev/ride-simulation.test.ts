import { MINUTE_MS } from '@/core/time/durations';

import { FIRST_LEG, SECOND_LEG } from '../tests/support/ride-network';
import { startRide } from '../tests/support/start-ride-stores';
import { startRideSimulation } from './ride-simulation';

async function simulateRide({ legs = [FIRST_LEG], minutes, ...options }) {
  const app = await startRide({ legs });
  const stop = startRideSimulation({ ...app, speedMultiplier: 10, ...options });
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
  stop();
  return app;
}

it.each([1, 10])(
  'gives every prompt of a two-leg ride at %d times the speed',
  async (speedMultiplier) => {
    const legs = [FIRST_LEG, SECOND_LEG];

    const app = await simulateRide({ legs, speedMultiplier, minutes: 10 });

    expect(app.listSpokenTexts()).toHaveLength(6);
  }
);

it.each([
  ['tunnel', { positionSource: 'signalLost' }],
  ['detour', { positionSource: 'offRoute' }],
  ['missedStop', { phase: 'passed' }],
])('leads through a %s to %j', async (incident, expectedStatus) => {
  const app = await simulateRide({ incident, minutes: 1 });

  expect(app.getStatus()).toMatchObject(expectedStatus);
});
