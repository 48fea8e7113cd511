import type { ReactNode } from 'react';

import { useRouteParameter } from '@/core/navigation/use-route-parameter';
import { useStartAlertRide } from '@/features/ride/presentation/use-start-ride';
import { RouteDetailScreen } from '@/features/routes/presentation/screens/route-detail-screen';

export default function RouteDetailRoute(): ReactNode {
  return (
    <RouteDetailScreen
      routeId={useRouteParameter('routeId') ?? ''}
      stopIndex={Number(useRouteParameter('stopIndex'))}
      onStartAlert={useStartAlertRide()}
    />
  );
}
