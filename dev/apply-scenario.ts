import type { Stores } from '@/composition/create-stores';

import type { FakeDependencies } from './create-fake-dependencies';
import { startRideSimulation } from './ride-simulation';
import { createSampleJourneys } from './sample-journeys';
import type { Scenario } from './scenario';

type Fakes = Pick<
  FakeDependencies,
  'etaFeeds' | 'locationProvider' | 'rideLocationProvider'
>;

let stopRideSimulation: (() => void) | undefined;

/** Applies the parts of `scenario` that must hold before the stores start. */
export function configureFakes(scenario: Scenario, fakes: Fakes): void {
  const { lat, lng, location, feed } = scenario;
  if (lat !== undefined && lng !== undefined) {
    fakes.locationProvider.moveTo({ lat, lng });
  }
  if (location) fakes.locationProvider.permission = location;
  if (feed) fakes.etaFeeds.setMode(feed);
}

/** Applies the parts of `scenario` that need running stores. */
export async function configureStores(
  scenario: Scenario,
  fakes: Fakes,
  stores: Stores
): Promise<void> {
  const { updateSettings } = stores.settingsStore.getState();
  if (scenario.locale) {
    await updateSettings({ interfaceLanguage: scenario.locale });
  }
  if (scenario.location) {
    await stores.locationStore.getState().requestPermission();
  }
  if (scenario.journeys) {
    const { catalog } = stores.catalogStore.getState();
    for (const journey of createSampleJourneys(catalog)) {
      await stores.journeysStore.getState().saveJourney(journey);
    }
  }
  if (scenario.onboarding) await updateSettings({ locationAsked: true });
  if (scenario.rideSpeedMultiplier) {
    stopRideSimulation?.();
    stopRideSimulation = startRideSimulation({
      ...stores,
      rideLocationProvider: fakes.rideLocationProvider,
      speedMultiplier: scenario.rideSpeedMultiplier,
      incident: scenario.rideIncident,
      onMove: fakes.locationProvider.moveTo,
    });
  }
}
