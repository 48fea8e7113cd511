import {
  createTestCatalog,
  type TestNetwork,
} from '../../../../tests/support/create-test-catalog';
import {
  changeRoute,
  createLegs,
  JOURNEY_NETWORK,
} from '../../../../tests/support/journey-network';
import { findBrokenLegIndex, rematchLegs } from './rematch';

const ROUTE_ID = 'kmb-1-out-1';
const savedLegs = createLegs(
  createTestCatalog(JOURNEY_NETWORK),
  [ROUTE_ID, 1, 3],
  ['ctb-2-out', 0, 2]
);

function rematchFirstLeg(network: TestNetwork) {
  return rematchLegs(createTestCatalog(network), savedLegs)[0];
}

function findBrokenIndex(network: TestNetwork): number | null {
  return findBrokenLegIndex(createTestCatalog(network), savedLegs);
}

function replaceAlightStop(eastMeters: number): TestNetwork {
  return changeRoute(
    ROUTE_ID,
    { stopIds: ['kmb-A', 'kmb-B', 'kmb-C', 'kmb-N', 'kmb-E'] },
    [{ id: 'kmb-N', northMeters: 1_500, eastMeters }]
  );
}

describe('rematchLegs', () => {
  it('ends at the same stop after a stop is inserted before it', () => {
    const network = changeRoute(
      ROUTE_ID,
      { stopIds: ['kmb-A', 'kmb-B', 'kmb-N', 'kmb-C', 'kmb-D', 'kmb-E'] },
      [{ id: 'kmb-N', northMeters: 750 }]
    );

    expect(rematchFirstLeg(network)).toMatchObject({
      alightStopId: 'kmb-D',
      alightStopIndex: 4,
      rideMinutesEstimate: 4.5,
    });
  });

  it('moves to a replacement stop within 100 m', () => {
    expect(rematchFirstLeg(replaceAlightStop(95))?.alightStopId).toBe('kmb-N');
  });

  it('moves to another service type of the same number', () => {
    const network = changeRoute(ROUTE_ID, { id: 'kmb-1-out-2' });

    expect(rematchFirstLeg(network)?.routeId).toBe('kmb-1-out-2');
  });

  it('keeps the chosen visit of a stop that the route calls at twice', () => {
    const stopIds = ['kmb-B', 'kmb-C', 'kmb-B', 'kmb-D'];
    const legs = createLegs(
      createTestCatalog(changeRoute(ROUTE_ID, { stopIds })),
      [ROUTE_ID, 2, 3]
    );
    const network = changeRoute(ROUTE_ID, { stopIds: ['kmb-A', ...stopIds] });

    const [leg] = rematchLegs(createTestCatalog(network), legs);

    expect(leg?.boardStopIndex).toBe(3);
  });

  it('keeps an unmatched leg as it was saved', () => {
    expect(rematchFirstLeg(changeRoute(ROUTE_ID, null))).toBe(savedLegs[0]);
  });
});

describe('findBrokenLegIndex', () => {
  it('finds none in an unchanged catalog', () => {
    expect(findBrokenIndex(JOURNEY_NETWORK)).toBeNull();
  });

  it('finds the leg whose route has gone', () => {
    expect(findBrokenIndex(changeRoute('ctb-2-out', null))).toBe(1);
  });

  it('does not accept the opposite direction as a replacement', () => {
    expect(findBrokenIndex(changeRoute(ROUTE_ID, null))).toBe(0);
  });

  it('does not accept a stop over 100 m away', () => {
    expect(findBrokenIndex(replaceAlightStop(105))).toBe(0);
  });

  it('does not accept the opposite kerb at the end of a long loop', () => {
    const network = changeRoute(
      ROUTE_ID,
      { stopIds: ['kmb-A', 'kmb-B', 'kmb-N', 'kmb-D2', 'kmb-A'] },
      [{ id: 'kmb-N', northMeters: 15_000 }]
    );

    expect(findBrokenIndex(network)).toBe(0);
  });

  it('finds none when the catalog lacks the leg’s operator', () => {
    const isKmb = ({ id }: { id: string }) => id.startsWith('kmb');

    expect(
      findBrokenIndex({
        stops: JOURNEY_NETWORK.stops.filter(isKmb),
        routes: JOURNEY_NETWORK.routes.filter(isKmb),
      })
    ).toBeNull();
  });
});
