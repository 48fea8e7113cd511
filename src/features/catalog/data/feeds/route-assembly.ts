import { createStopId } from '../../domain/identifiers';
import type { Direction, FeedId, Route } from '../../domain/models';

export type TerminusNames = Pick<Route, 'originName' | 'destName'>;

export interface SequencedStop {
  /** Counts from 1. */
  readonly sequence: number;
  readonly stopId: string;
}

export const BOUNDS = ['O', 'I'] as const;

export const DIRECTION_BY_BOUND = { O: 'out', I: 'in' } as const;

/** Maps the minibus feed's `route_seq`, which is 1 or 2. */
export function getMinibusDirection(routeSequence: number): Direction {
  return routeSequence === 1 ? 'out' : 'in';
}

/** Returns the id that stands for a stop whose row is invalid or absent. */
export function getUnknownStopId(feedId: FeedId): string {
  return createStopId(feedId, 'unknown');
}

/** Puts each stop at `sequence - 1`, so that a lost row shifts no index. */
export function orderStopIds(
  feedId: FeedId,
  stops: readonly SequencedStop[]
): string[] {
  const stopIds: (string | undefined)[] = [];
  for (const { sequence, stopId } of stops) stopIds[sequence - 1] = stopId;
  return Array.from(stopIds, (stopId) => stopId ?? getUnknownStopId(feedId));
}

/** The two ends of a loop can be different poles, so the name counts too. */
export function isCircularRoute(
  { destName }: TerminusNames,
  stopIds: readonly string[]
): boolean {
  return (
    destName['zh-Hant'].includes('循環') ||
    (stopIds.length > 2 && stopIds[0] === stopIds.at(-1))
  );
}

/** Swaps the names for the inbound direction. The swap is its own inverse. */
export function orientNames(
  { originName, destName }: TerminusNames,
  direction: Direction
): TerminusNames {
  return direction === 'out'
    ? { originName, destName }
    : { originName: destName, destName: originName };
}
