import type { Catalog } from '@/features/catalog/domain/catalog';

import {
  createEtaFixtures,
  type EtaFixtures,
} from '../../../dev/eta-fixtures.fake';
import type { ServerRoute } from '../server-route';
import { createCitybusEtaRoutes } from './citybus-eta-routes';
import { createEtaSource } from './eta-source';
import { createKmbEtaRoutes } from './kmb-eta-routes';
import { createMinibusEtaRoutes } from './minibus-eta-routes';
import { createMtrBusEtaRoutes } from './mtr-bus-eta-routes';

interface EtaRoutesOptions {
  readonly catalog: Catalog;
  /** Defaults to simulated buses on every route. */
  readonly fixtures?: EtaFixtures;
}

/** Serves each feed's ETA endpoints in its wire format, by the server's clock. */
export function createEtaRoutes({
  catalog,
  fixtures = createEtaFixtures(),
}: EtaRoutesOptions): ServerRoute[] {
  return [
    ...createKmbEtaRoutes(createEtaSource('kmb', catalog, fixtures)),
    ...createCitybusEtaRoutes(createEtaSource('ctb', catalog, fixtures)),
    ...createMinibusEtaRoutes(createEtaSource('gmb', catalog, fixtures)),
    ...createMtrBusEtaRoutes(createEtaSource('mtrbus', catalog, fixtures)),
  ];
}
