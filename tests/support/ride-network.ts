import {
  type Coordinates,
  getDistanceMeters,
  toLngLat,
} from '@/core/geo/coordinates';
import { createCatalog } from '@/features/catalog/data/create-catalog';
import { createJourneyLeg } from '@/features/journeys/domain/journey-leg';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import type { FakeRideLocationProvider } from '../../dev/ride-location-provider.fake';
import {
  createTestBand,
  createTestBundledCatalog,
  getTestPosition,
} from './create-test-catalog';

const BUS_SPEED_METERS_PER_SECOND = 10;
const FIX_INTERVAL_MS = 2_000;

const NELSON_STREET = {
  en: 'Nelson Street',
  'zh-Hant': '奶路臣街',
  'zh-Hans': '奶路臣街',
};

/** Route 1A runs north with a stop every 400 m; Nelson Street is at 2,000 m. */
const northboundStops = [
  'Kowloon Bay',
  'Choi Hung',
  'San Po Kong',
  'Kowloon City',
  'Prince Edward',
  NELSON_STREET,
  'Yau Ma Tei',
  'Star Ferry',
].map((name, index) => ({
  id: `kmb-N${index}`,
  name,
  northMeters: index * 400,
}));

/** Route 104 starts 140 m east of Nelson Street and runs east. */
const eastboundStops = [
  'Shantung Street',
  'Hung Hom',
  'Wan Chai',
  'The Landmark',
].map((name, index) => ({
  id: `kmb-E${index}`,
  name,
  northMeters: 2_000,
  eastMeters: 140 + index * 400,
}));

function createStraightRoute(id: string, stops) {
  return {
    id,
    stopIds: stops.map((stop) => stop.id),
    timetable: [createTestBand()],
    shapeCoords: stops.map(({ northMeters, eastMeters }) =>
      toLngLat(getTestPosition(northMeters, eastMeters))
    ),
  };
}

const bundledCatalog = createTestBundledCatalog({
  stops: [...northboundStops, ...eastboundStops],
  routes: [
    createStraightRoute('kmb-1A-out-1', northboundStops),
    createStraightRoute('kmb-104-out-1', eastboundStops),
  ],
});

function createLeg(routeId: string, alightStopIndex: number, index: number) {
  const selection = { routeId, boardStopIndex: 0, alightStopIndex };
  return createJourneyLeg(
    createCatalog(bundledCatalog),
    selection,
    index
  )._unsafeUnwrap();
}

/** Kowloon Bay to Nelson Street: 5 stops, 2,000 m, 7.5 min by estimate. */
export const FIRST_LEG = createLeg('kmb-1A-out-1', 5, 0);

/** Shantung Street to The Landmark: 3 stops, 1,200 m. */
export const SECOND_LEG = createLeg('kmb-104-out-1', 3, 1);

export function createRideDependencies() {
  return createFakeDependencies(bundledCatalog);
}

/** Moves the rider from Kowloon Bay at 10 m/s, with a fix every 2 s. */
export function createRider(
  provider: FakeRideLocationProvider,
  runTimedStep: (step: () => Promise<void>) => Promise<void> = (step) => step()
) {
  let position = getTestPosition(0);

  function reportPosition(nextPosition: Coordinates) {
    position = nextPosition;
    return runTimedStep(async () => {
      await jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);
      await provider.pushFixes([
        { ...position, accuracyMeters: 10, timestampMs: Date.now() },
      ]);
    });
  }

  return {
    async travelTo(northMeters: number, eastMeters = 0) {
      const from = position;
      const to = getTestPosition(northMeters, eastMeters);
      const stepMeters =
        (BUS_SPEED_METERS_PER_SECOND * FIX_INTERVAL_MS) / 1_000;
      const stepCount = Math.round(getDistanceMeters(from, to) / stepMeters);
      for (let step = 1; step <= stepCount; step += 1) {
        await reportPosition({
          lat: from.lat + ((to.lat - from.lat) * step) / stepCount,
          lng: from.lng + ((to.lng - from.lng) * step) / stepCount,
        });
      }
    },
    async standStill(durationMs: number) {
      for (let timeMs = 0; timeMs < durationMs; timeMs += FIX_INTERVAL_MS) {
        await reportPosition(position);
      }
    },
    /** Moves without a fix, as in a tunnel. */
    skipTo(northMeters: number, eastMeters = 0) {
      position = getTestPosition(northMeters, eastMeters);
    },
  };
}
