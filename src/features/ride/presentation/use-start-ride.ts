import { router } from 'expo-router';

import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import type { StopVisit } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { createJourneyLeg } from '@/features/journeys/domain/journey-leg';
import { applyRideHistory } from '@/features/journeys/domain/ride-history';
import {
  useJourneysStore,
  useRideHistoryStore,
} from '@/features/journeys/presentation/journeys-context';

import { rideMessages } from './i18n';
import { useRideStore } from './ride-context';
import type { RideRequest } from './ride-store';

function useStartRide(): (request: RideRequest) => void {
  const requestRide = useRideStore((state) => state.requestRide);
  const history = useRideHistoryStore((state) => state.history);
  return ({ journeyId, legs }) => {
    if (requestRide({ journeyId, legs: applyRideHistory(history, legs) })) {
      router.navigate(hrefs.ride);
    }
  };
}

/** Returns the action behind "Start ride". */
export function useStartJourneyRide(): (journeyId: string) => void {
  const startRide = useStartRide();
  const journeys = useJourneysStore((state) => state.journeys);
  return (journeyId) => {
    const journey = journeys.find(({ id }) => id === journeyId);
    if (journey) startRide({ journeyId, legs: journey.legs });
  };
}

/** Returns the action behind "Alert": a ride from anywhere on the route. */
export function useStartAlertRide(): (alightVisit: StopVisit) => void {
  const t = useMessages(rideMessages);
  const { noticeStore } = useCore();
  const startRide = useStartRide();
  const catalog = useCatalog();
  return ({ routeId, stopIndex }) => {
    const stopIds = catalog.getRoute(routeId)?.stopIds ?? [];
    createJourneyLeg(catalog, {
      routeId,
      boardStopIndex: stopIds.findIndex((stopId) => catalog.getStop(stopId)),
      alightStopIndex: stopIndex,
    }).match(
      (leg) => startRide({ journeyId: null, legs: [leg] }),
      () =>
        noticeStore
          .getState()
          .showNotice({ tone: 'error', text: t.alertUnavailable })
    );
  };
}
