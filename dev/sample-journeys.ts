import type { Coordinates } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { REGULAR_SERVICE_TYPE } from '@/features/catalog/domain/models';
import type { JourneyInput } from '@/features/journeys/domain/journey-list';
import {
  findLegMatches,
  selectNearestLeg,
} from '@/features/journeys/domain/leg-matches';
import type { JourneyLeg } from '@/features/journeys/domain/models';

const STOP_RADIUS_METERS = 200;

// Positions, unlike stop ids, are the same in the sample and the full network.
const KOWLOON_BAY = { lat: 22.3248, lng: 114.214 };
const NELSON_STREET = { lat: 22.3186, lng: 114.1696 };
const SHANTUNG_STREET = { lat: 22.3173, lng: 114.1698 };
const THE_LANDMARK = { lat: 22.2815, lng: 114.158 };
const STAR_FERRY = { lat: 22.2938, lng: 114.1688 };

type SampleLeg = readonly [
  routeNumber: string,
  from: Coordinates,
  to: Coordinates,
];

const SAMPLE_JOURNEYS: readonly {
  readonly id: string;
  readonly name: string;
  readonly legs: readonly SampleLeg[];
}[] = [
  {
    id: 'sample-work',
    name: 'Work',
    legs: [
      ['1A', KOWLOON_BAY, NELSON_STREET],
      ['104', SHANTUNG_STREET, THE_LANDMARK],
    ],
  },
  { id: 'sample-mum', name: 'Mum’s', legs: [['6', NELSON_STREET, STAR_FERRY]] },
];

function findKmbLeg(
  catalog: Catalog,
  [routeNumber, from, to]: SampleLeg
): JourneyLeg | undefined {
  const routes = catalog
    .getRoutesByNumber(routeNumber)
    .filter(
      (route) =>
        route.operatorId === 'kmb' && route.serviceType === REGULAR_SERVICE_TYPE
    );
  return selectNearestLeg(
    findLegMatches(catalog, {
      routes,
      from,
      to,
      radiusMeters: STOP_RADIUS_METERS,
    })
  );
}

/** The ids are fixed, so saving these again adds no journey. */
export function createSampleJourneys(catalog: Catalog): JourneyInput[] {
  return SAMPLE_JOURNEYS.map((journey) => ({
    ...journey,
    legs: journey.legs.flatMap((leg) => findKmbLeg(catalog, leg) ?? []),
  }));
}
