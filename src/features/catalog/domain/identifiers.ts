import type { FeedId, OperatorId } from './models';

export function getFeedId(operatorId: OperatorId): FeedId {
  return operatorId === 'lwb' ? 'kmb' : operatorId;
}

export function createStopId(feedId: FeedId, feedStopId: string): string {
  return `${feedId}-${feedStopId}`;
}

export function getFeedStopId(stopId: string): string {
  return stopId.slice(stopId.indexOf('-') + 1);
}
