import type { RouteDetailsSource } from '@/features/catalog/data/route-details';
import type { FeedNetwork } from '@/features/catalog/domain/models';

const COLUMN_WIDTH = 12;
const HEADINGS = [
  'Feed',
  'Stops',
  'Routes',
  'Timetable',
  'Fare',
  'Shape',
  'Joint',
];

function createRow(
  { feedId, stops, routes, timetablesByRouteId }: FeedNetwork,
  details: RouteDetailsSource
): string[] {
  const jointRouteIds = new Set(details.jointRouteIds.flat());
  const formatShare = (isCovered: (routeId: string) => boolean): string => {
    const count = routes.filter(({ id }) => isCovered(id)).length;
    return `${((100 * count) / Math.max(routes.length, 1)).toFixed(1)}%`;
  };
  return [
    feedId,
    String(stops.length),
    String(routes.length),
    formatShare(
      (id) =>
        details.timetablesByRouteId.has(id) ||
        Boolean(timetablesByRouteId?.[id]?.length)
    ),
    formatShare((id) => details.fareStopsByRouteId.has(id)),
    formatShare((id) => details.shapesByRouteId.has(id)),
    formatShare((id) => jointRouteIds.has(id)),
  ];
}

/** Formats a table of the share of each feed's routes that has each detail. */
export function formatCoverage(
  networks: readonly FeedNetwork[],
  details: RouteDetailsSource
): string {
  return [HEADINGS, ...networks.map((network) => createRow(network, details))]
    .map((row) => row.map((cell) => cell.padStart(COLUMN_WIDTH)).join(''))
    .join('\n');
}
