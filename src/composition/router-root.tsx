import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { useAppFonts } from '@/core/theme/use-app-fonts';

const routeContext = require.context('../app', true, /\.tsx$/);

/**
 * Shows the routes once the stores and fonts have loaded. It is a module of its
 * own so that Fast Refresh does not register the app again.
 */
export function RouterRoot({
  startPromise,
}: {
  readonly startPromise: Promise<unknown>;
}): ReactNode {
  const [isStarted, setIsStarted] = useState(false);
  const isReady = useAppFonts() && isStarted;

  useEffect(() => {
    void startPromise.finally(() => setIsStarted(true));
  }, [startPromise]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady && <ExpoRoot context={routeContext} />;
}
