import { createTestCatalog, type TestNetwork } from './create-test-catalog';
import { createTarget } from './start-arrivals-store';

const STOP_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];

const listStopIds = (prefix: string, letters: string): string[] =>
  [...letters].map((letter) => `${prefix}${letter}`);

const listMinibusStopIds = (): string[] =>
  STOP_LETTERS.map((_, index) => `gmb-${index + 1}`);

/** One street of stops 400 m apart, which every feed serves. */
export const ARRIVALS_NETWORK: TestNetwork = {
  stops: STOP_LETTERS.flatMap((letter, index) =>
    [
      `kmb-${letter}`,
      `ctb-${letter}`,
      `mtrbus-K52-n${letter}`,
      `gmb-${index + 1}`,
    ].map((id) => ({ id, northMeters: index * 400 }))
  ),
  routes: [
    { id: 'kmb-1A-out-1', stopIds: listStopIds('kmb-', 'ABCDEF') },
    { id: 'kmb-1A-out-2', stopIds: listStopIds('kmb-', 'BCDEF') },
    { id: 'kmb-1A-in-1', stopIds: listStopIds('kmb-', 'FEDCBA') },
    { id: 'kmb-2-out-1', stopIds: listStopIds('kmb-', 'ABCD') },
    { id: 'kmb-273A-out-1', stopIds: listStopIds('kmb-', 'ABCDBA') },
    { id: 'kmb-101-in-1', stopIds: listStopIds('kmb-', 'ABCD') },
    { id: 'ctb-101-out', stopIds: listStopIds('ctb-', 'ABCD') },
    { id: 'ctb-5B-out', stopIds: listStopIds('ctb-', 'ABCDEF') },
    { id: 'ctb-5B-in', stopIds: listStopIds('ctb-', 'FEDCBA') },
    { id: 'ctb-110-out', stopIds: listStopIds('ctb-', 'ABCDBA') },
    { id: 'mtrbus-K52-out', stopIds: listStopIds('mtrbus-K52-n', 'ABCDEF') },
    { id: 'gmb-2001-1', number: '9', stopIds: listMinibusStopIds() },
    ...['2002', '2003', '2004'].map((feedRouteId, index) => ({
      id: `gmb-${feedRouteId}-1`,
      number: '43M',
      serviceType: String(index + 1),
      stopIds: listMinibusStopIds().slice(0, 6 - index),
    })),
  ],
  jointRouteIds: [['kmb-101-in-1', 'ctb-101-out']],
};

export const arrivalsCatalog = createTestCatalog(ARRIVALS_NETWORK);

export const getTarget = (routeId: string, stopIndex: number) =>
  createTarget(arrivalsCatalog, routeId, stopIndex);
