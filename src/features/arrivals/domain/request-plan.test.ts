import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import type { EtaScope } from './eta-feed';
import type { ArrivalTarget } from './models';
import { planRequests } from './request-plan';

const planKeys = (target: ArrivalTarget, scope: EtaScope): string[] => [
  ...new Set(
    planRequests(arrivalsCatalog, target, scope).map(({ key }) => key)
  ),
];

it('requests one service type for KMB variants that share a stop', () => {
  expect(planKeys(getTarget('kmb-1A-out-2', 1), 'route')).toEqual([
    'kmb/route/1A/2',
  ]);
});

it('requests both operators of a joint route', () => {
  expect(planKeys(getTarget('kmb-101-in-1', 1), 'leg')).toEqual([
    'kmb/routeStop/B/101/1',
    'ctb/routeStop/B/101',
  ]);
});

it('requests the whole stop for three minibus variants', () => {
  expect(planKeys(getTarget('gmb-2002-1', 0), 'leg')).toEqual(['gmb/stop/1']);
});

it('requests only the minibus variants that reach the alight stop', () => {
  const target = { ...getTarget('gmb-2002-1', 0), alightStopIndex: 4 };
  expect(planKeys(target, 'leg')).toEqual([
    'gmb/routeStop/1/2002',
    'gmb/routeStop/1/2003',
  ]);
});

it('requests nothing for a stop that is no longer at its index', () => {
  expect(
    planKeys({ ...getTarget('kmb-2-out-1', 1), stopIndex: 2 }, 'leg')
  ).toEqual([]);
});
