import { getDistanceMeters } from '@/core/geo/coordinates';
import { createCatalog } from '@/features/catalog/data/create-catalog';
import { OPERATOR_IDS } from '@/features/catalog/domain/models';
import { getRoutePath } from '@/features/catalog/domain/route-geometry';

import { createSampleCatalog } from '.';

const catalog = createCatalog(createSampleCatalog());
const routes = catalog
  .searchRoutes('')
  .routeGroups.flatMap((group) => group.routes);

describe('the sample network', () => {
  it('covers every operator', () => {
    expect(new Set(routes.map((route) => route.operatorId))).toEqual(
      new Set(OPERATOR_IDS)
    );
  });

  it('has a joint route', () => {
    expect(catalog.getRouteGroup('kmb-104-in-1')?.operatorIds).toEqual([
      'kmb',
      'ctb',
    ]);
  });

  it('has a circular route', () => {
    expect(catalog.getRoute('gmb-2003537-1')?.isCircular).toBe(true);
  });

  it.each([
    ['kmb-shantungStreet1', 150],
    ['kmb-poplarStreet2', 900],
  ])('has a transfer from Nelson Street to %s of %d m', (stopId, meters) => {
    const distanceMeters = getDistanceMeters(
      catalog.getStop('kmb-nelsonStreet1')!,
      catalog.getStop(stopId)!
    );

    expect(distanceMeters).toBeCloseTo(meters, -1);
  });

  it('has a shape that fits each route', () => {
    const approximateRoutes = routes.filter(
      ({ id }) => getRoutePath(catalog, id)?.isApproximate !== false
    );

    expect(approximateRoutes).toEqual([]);
  });

  it('groups the operators of one kerb of Nathan Road', () => {
    const group = catalog.getStopGroup('kmb-nelsonStreet1');

    expect(group?.stops.map(({ id }) => id).sort()).toEqual([
      'ctb-nelsonStreet1',
      'gmb-nelsonStreet1',
      'kmb-nelsonStreet1',
    ]);
  });
});
