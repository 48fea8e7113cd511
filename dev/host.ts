import type { MapServices } from '@/features/map/presentation/map-context';

import type { Scenario } from './scenario';

/** What differs between the browser preview and a phone's dev client. */
export interface Host {
  /** Returns the scenario to start with, and prepares the host for it. */
  readonly prepareScenario: () => Scenario;
  readonly watchScenarios?: (listener: (scenario: Scenario) => void) => void;
  readonly createMap: (archiveAsset: unknown) => MapServices;
}
