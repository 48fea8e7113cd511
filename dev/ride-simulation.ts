import type { Coordinates } from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import type { CatalogStore } from '@/features/catalog/presentation/catalog-store';
import { getLegPath, type LegPath } from '@/features/ride/domain/leg-path';
import type { LocationFix } from '@/features/ride/domain/models';
import type { Ride, RideStore } from '@/features/ride/presentation/ride-store';

import type { FakeRideLocationProvider } from './ride-location-provider.fake';

const BUS_SPEED_METERS_PER_SECOND = 9;
const FIX_ACCURACY_METERS = 10;
const FIRST_WAIT_MS = 5 * SECOND_MS;

/** The engine ignores fixes for the first minute of a transfer. */
const TRANSFER_WAIT_MS = 65 * SECOND_MS;

/** A rider who asks for an alert is already on board, this far from the stop. */
const ALERT_STOP_COUNT = 5;

/** The tunnel and the detour begin this far into the ride, and never end. */
const INCIDENT_START_METERS = 400;
const DETOUR_DEGREES = 0.02;

/** A missed stop has no signal within this distance of it. */
const MISSED_STOP_RADIUS_METERS = 350;

export const RIDE_INCIDENTS = ['tunnel', 'detour', 'missedStop'] as const;

interface RideSimulationOptions {
  readonly rideLocationProvider: FakeRideLocationProvider;
  readonly rideStore: RideStore;
  readonly catalogStore: CatalogStore;
  /** The seconds that the bus drives in one real second. */
  readonly speedMultiplier: number;
  readonly incident?: (typeof RIDE_INCIDENTS)[number];
  readonly onMove?: (position: Coordinates) => void;
}

function getStartOffsetMeters({ session, status }: Ride): number {
  const startStop =
    session.journeyId === null ? status.stops.at(-1 - ALERT_STOP_COUNT) : null;
  return (
    session.legState.progress?.offsetMeters ?? startStop?.offsetMeters ?? 0
  );
}

function isBusWaiting({ session }: Ride): boolean {
  const waitMs = session.legIndex === 0 ? FIRST_WAIT_MS : TRANSFER_WAIT_MS;
  const waitedMs = session.elapsedMs - session.legState.startElapsedMs;
  return session.state === 'idle' && waitedMs < waitMs;
}

/**
 * Drives a bus along the running ride's route, and reports it as fixes whose
 * timestamps are in simulated time. Returns the stop function.
 */
export function startRideSimulation({
  rideLocationProvider,
  rideStore,
  catalogStore,
  speedMultiplier,
  incident,
  onMove,
}: RideSimulationOptions): () => void {
  const fixCount = Math.max(1, Math.round(speedMultiplier));
  let legKey = '';
  let startOffsetMeters = 0;
  let offsetMeters = 0;
  let timestampMs = 0;

  /** Returns null where the incident leaves no signal. */
  function locateBus(path: LegPath): Coordinates | null {
    const position = getPositionAtOffset(path, offsetMeters);
    const hasBegun = offsetMeters - startOffsetMeters > INCIDENT_START_METERS;
    const isNearStop =
      Math.abs(path.lengthMeters - offsetMeters) < MISSED_STOP_RADIUS_METERS;
    if (incident === 'tunnel' && hasBegun) return null;
    if (incident === 'missedStop' && isNearStop) return null;
    return incident === 'detour' && hasBegun
      ? { ...position, lat: position.lat + DETOUR_DEGREES }
      : position;
  }

  function driveOneSecond(ride: Ride): LocationFix | null {
    const path = getLegPath(catalogStore.getState().catalog, ride.status.leg);
    const isAtEnd =
      offsetMeters >= path.lengthMeters && incident !== 'missedStop';
    if (!isBusWaiting(ride) && !isAtEnd) {
      offsetMeters += BUS_SPEED_METERS_PER_SECOND;
    }
    timestampMs += SECOND_MS;
    const position = locateBus(path);
    return (
      position && {
        ...position,
        accuracyMeters: FIX_ACCURACY_METERS,
        timestampMs,
      }
    );
  }

  function reportFixes(): void {
    const { ride } = rideStore.getState();
    if (!ride || !rideLocationProvider.isRunning) return;
    const { id, legIndex, legState } = ride.session;
    if (legKey !== `${id}:${legIndex}`) {
      legKey = `${id}:${legIndex}`;
      startOffsetMeters = getStartOffsetMeters(ride);
      offsetMeters = startOffsetMeters;
      timestampMs = legState.tracking.lastFixTimestampMs ?? Date.now();
    }
    const fixes = Array.from({ length: fixCount }, () =>
      driveOneSecond(ride)
    ).filter((fix) => fix !== null);
    const lastFix = fixes.at(-1);
    if (!lastFix) return;
    onMove?.({ lat: lastFix.lat, lng: lastFix.lng });
    void rideLocationProvider.pushFixes(fixes);
  }

  const interval = setInterval(reportFixes, SECOND_MS);
  return () => clearInterval(interval);
}
