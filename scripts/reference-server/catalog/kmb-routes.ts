import type { ReferenceNetwork, ReferenceRoute } from '../reference-network';
import { createEnvelopeReply, type ServerRoute } from '../server-route';
import { createNameFields, createStopRow } from './feed-rows';

function createVariantFields(route: ReferenceRoute): Record<string, string> {
  return {
    route: route.number,
    bound: route.bound,
    service_type: String(route.serviceType),
  };
}

export function createKmbCatalogRoutes({
  stops,
  routes,
}: ReferenceNetwork): ServerRoute[] {
  return [
    {
      service: 'kmb',
      pattern: /^\/route\/$/,
      createReply: ({ nowMs }) => {
        const rows = routes.map((route) => ({
          ...createVariantFields(route),
          ...createNameFields('orig', route.origin),
          ...createNameFields('dest', route.destination),
        }));
        return createEnvelopeReply('RouteList', rows, nowMs);
      },
    },
    {
      service: 'kmb',
      pattern: /^\/stop$/,
      createReply: ({ nowMs }) =>
        createEnvelopeReply('StopList', stops.map(createStopRow), nowMs),
    },
    {
      service: 'kmb',
      pattern: /^\/route-stop$/,
      createReply: ({ nowMs }) => {
        const rows = routes.flatMap((route) =>
          route.stopIds.map((stop, index) => ({
            ...createVariantFields(route),
            seq: String(index + 1),
            stop,
          }))
        );
        return createEnvelopeReply('RouteStopList', rows, nowMs);
      },
    },
  ];
}
