import { useState } from 'react';

import { useRefreshArrivals } from './use-arrivals';

interface PullToRefreshProps {
  readonly refreshing: boolean;
  readonly onRefresh: () => void;
}

/** Returns the props that make a list refresh its visible arrivals. */
export function usePullToRefresh(): PullToRefreshProps {
  const refreshArrivals = useRefreshArrivals();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refreshArrivals().then(() => setIsRefreshing(false));
    },
  };
}
