import {
  createTestCatalog,
  getTestPosition,
} from '../../../../tests/support/create-test-catalog';
import { groupStopDistances } from './stop-groups';

type Pole = [id: string, northMeters: number, heading?: 'south'];

/** Puts each pole on its own route along one north-south road. */
function createRoadCatalog(...poles: Pole[]) {
  return createTestCatalog({
    stops: poles.flatMap(([id, northMeters, heading]) => [
      { id, northMeters, eastMeters: heading ? 6 : -6 },
      { id: `${id}-next`, northMeters: heading ? -2000 : 2000 },
    ]),
    routes: poles.map(([id]) => ({
      id: `${id}-out`,
      stopIds: [id, `${id}-next`],
    })),
  });
}

const getMemberIds = (
  catalog: ReturnType<typeof createRoadCatalog>,
  stopId: string
) => catalog.getStopGroup(stopId)?.stops.map(({ id }) => id);

const CHAIN: Pole[] = [
  ['kmb-A', 0],
  ['kmb-B', 30],
  ['kmb-C', 65],
  ['kmb-D', 90],
];

describe('stop groups', () => {
  it("join the operators' poles on one kerb, led by the bus stop", () => {
    const catalog = createRoadCatalog(
      ['gmb-A', 0],
      ['ctb-B', 10],
      ['kmb-C', 25]
    );

    expect(getMemberIds(catalog, 'gmb-A')).toEqual(['kmb-C', 'ctb-B', 'gmb-A']);
  });

  it('keep opposite kerbs apart', () => {
    const catalog = createRoadCatalog(['kmb-A', 0], ['kmb-B', 0, 'south']);

    expect(getMemberIds(catalog, 'kmb-A')).toEqual(['kmb-A']);
  });

  it('do not chain along a street', () => {
    expect(getMemberIds(createRoadCatalog(...CHAIN), 'kmb-A')).toEqual([
      'kmb-A',
      'kmb-B',
    ]);
  });

  it('are the same from either end of the street', () => {
    const findGroups = (northMeters: number) => {
      const catalog = createRoadCatalog(...CHAIN);
      return groupStopDistances(
        catalog,
        catalog.findStops(getTestPosition(northMeters), 400)
      ).map(({ stopGroup }) => stopGroup);
    };

    expect(findGroups(-100)).toHaveLength(2);
    expect(findGroups(200).reverse()).toEqual(findGroups(-100));
  });

  it('are as far away as their nearest stop', () => {
    const catalog = createRoadCatalog(['kmb-A', 0], ['kmb-B', 30]);

    const [group] = groupStopDistances(
      catalog,
      catalog.findStops(getTestPosition(130, -6), 400)
    );

    expect(group?.distanceMeters).toBeCloseTo(100, 0);
  });
});
