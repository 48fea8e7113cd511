import fc from 'fast-check';

import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createRideDriver,
  createRouteNetwork,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../../../tests/support/ride-driver';
import { rideSessionSchema } from './ride-session-schema';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));

function createSession() {
  const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
  ride.moveTo(1_000);
  return ride.getSession();
}

describe('rideSessionSchema', () => {
  it.each([
    ['a legIndex beyond the legs', { legIndex: 1 }],
    ['no legs', { legs: undefined }],
    ['an unknown state', { state: 'paused' }],
    ['no legState', { legState: undefined }],
  ])('rejects a session with %s', (_, overrides) => {
    const session = { ...createSession(), ...overrides };

    expect(rideSessionSchema.isValidSync(session, { strict: true })).toBe(
      false
    );
  });

  it('restores the session exactly after any sequence of events', () => {
    const actionArbitrary = fc.oneof(
      fc.constantFrom('tick', 'board', 'nextStop', 'previousStop'),
      fc.integer({ min: 0, max: 4_500 })
    );

    fc.assert(
      fc.property(fc.array(actionArbitrary), (actions) => {
        const ride = createRideDriver({
          catalog,
          legs: [selectLeg(0, 4), selectLeg(4, 9)],
        });
        for (const action of actions) {
          if (typeof action === 'number') ride.moveTo(action);
          else ride.dispatch({ type: action });
        }
        const expectedSession = ride.getSession();

        ride.restart();

        expect(ride.getSession()).toEqual(expectedSession);
      }),
      { seed: 1 }
    );
  });
});
