import type { ReactNode } from 'react';

import { useRouteParameter } from '@/core/navigation/use-route-parameter';
import { RouteSearchScreen } from '@/features/routes/presentation/screens/route-search-screen';

export default function SearchRoute(): ReactNode {
  return <RouteSearchScreen initialQuery={useRouteParameter('query')} />;
}
