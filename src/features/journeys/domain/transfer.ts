import { getDistanceMeters } from '@/core/geo/coordinates';
import { getWalkingMinutes } from '@/core/geo/walking';

import type { JourneyLeg } from './models';

export const MAX_TRANSFER_METERS = 300;
const MIN_BUFFER_MINUTES = 2;
/** Poles this close together are one stop to a rider. */
const MAX_SAME_STOP_METERS = 15;

export interface Transfer {
  /** The straight-line distance from the alight stop to the next board stop. */
  readonly walkMeters: number;
  /** The walk, and at least 2 min. */
  readonly bufferMinutes: number;
  /** Over 300 m, which warns but can be saved. */
  readonly isFar: boolean;
}

export function isSameStop(walkMeters: number): boolean {
  return walkMeters <= MAX_SAME_STOP_METERS;
}

export function getTransfer(fromLeg: JourneyLeg, toLeg: JourneyLeg): Transfer {
  const walkMeters = getDistanceMeters(fromLeg.alightStop, toLeg.boardStop);
  return {
    walkMeters,
    bufferMinutes: Math.max(MIN_BUFFER_MINUTES, getWalkingMinutes(walkMeters)),
    isFar: walkMeters > MAX_TRANSFER_METERS,
  };
}

/** Returns the transfer that leads to `legs[legIndex]`; null for the first. */
export function getTransferBefore(
  legs: readonly JourneyLeg[],
  legIndex: number
): Transfer | null {
  const fromLeg = legs[legIndex - 1];
  const toLeg = legs[legIndex];
  return fromLeg && toLeg ? getTransfer(fromLeg, toLeg) : null;
}
