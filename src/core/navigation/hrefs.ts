import type { Href } from 'expo-router';

/**
 * Paths that more than one feature opens. Pass them to `router.navigate`, which
 * ignores the second tap of a double tap.
 */
export const hrefs = {
  home: '/',
  nearby: '/nearby',
  search: '/search',
  map: '/map',
  settings: '/settings',
  pickPoint: '/pick-point',
  newJourney: '/journey/new',
  ride: '/ride',
  journey: (journeyId: string): Href => ({
    pathname: '/journey/[journeyId]',
    params: { journeyId },
  }),
  route: (routeId: string, stopIndex?: number): Href => ({
    pathname: '/route/[routeId]',
    params: { routeId, stopIndex },
  }),
  routeMap: (routeId: string, stopIndex?: number): Href => ({
    pathname: '/route/[routeId]/map',
    params: { routeId, stopIndex },
  }),
} as const;
