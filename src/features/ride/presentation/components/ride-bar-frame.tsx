import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { hrefs } from '@/core/navigation/hrefs';

import { useRideContext, useRideStore } from '../ride-context';
import { ReplaceRideDialog } from './replace-ride-dialog';
import { RideBar } from './ride-bar';

/**
 * Wraps the root navigator with the ways back to a ride: the bar above the
 * other screens, and a tap on a notification.
 */
export function RideBarFrame({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { notifier } = useRideContext();
  const isOnRideScreen = usePathname().startsWith(hrefs.ride);
  const hasRide = useRideStore(
    ({ ride }) => ride !== null && ride.status.phase !== 'cancelled'
  );
  const hasBar = hasRide && !isOnRideScreen;
  const insets = useSafeAreaInsets();
  // The bar takes over the status bar's inset from the screens below it.
  const screenInsets = useMemo(
    () => (hasBar ? { ...insets, top: 0 } : insets),
    [hasBar, insets]
  );

  useEffect(
    () => notifier.watchTaps(() => router.navigate(hrefs.ride)),
    [notifier]
  );

  return (
    <View style={styles.frame}>
      {hasBar && <RideBar />}
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
      <ReplaceRideDialog />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
