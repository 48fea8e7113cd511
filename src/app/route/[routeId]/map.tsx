import type { ReactNode } from 'react';

import { useRouteParameter } from '@/core/navigation/use-route-parameter';
import { RouteMapScreen } from '@/features/routes/presentation/screens/route-map-screen';

export default function RouteMapRoute(): ReactNode {
  return (
    <RouteMapScreen
      routeId={useRouteParameter('routeId') ?? ''}
      stopIndex={Number(useRouteParameter('stopIndex'))}
    />
  );
}
