import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NoticeToast } from '@/core/components/notice-toast';
import { useTheme } from '@/core/theme/theme';
import { OnboardingScreen } from '@/features/home/presentation/screens/onboarding-screen';
import { RideBarFrame } from '@/features/ride/presentation/components/ride-bar-frame';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

// A swipe back from anywhere on the screen would take over a pan of the map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const isOnboarded = useSettingsStore((state) => state.settings.locationAsked);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  return (
    <GestureHandlerRootView>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        {/* Onboarding is not a route, so a deep link survives the first launch. */}
        {isOnboarded ? (
          <RideBarFrame>
            <Stack screenOptions={SCREEN_OPTIONS}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen
                name="ride"
                options={{ animation: 'slide_from_bottom' }}
              />
            </Stack>
          </RideBarFrame>
        ) : (
          <OnboardingScreen />
        )}
        <NoticeToast />
      </NavigationThemeProvider>
    </GestureHandlerRootView>
  );
}
