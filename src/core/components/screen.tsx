import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** The padding of a screen's scroll view or list. */
export const SCREEN_CONTENT_STYLE = {
  paddingHorizontal: spacing.gutter,
  paddingBottom: spacing.xl,
} as const satisfies ViewStyle;

/** A full-height background that keeps its content below the status bar. */
export function Screen({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={{ flex: 1, paddingTop: top, backgroundColor: colors.background }}
    >
      {children}
    </View>
  );
}

/** Ends the scrolling content of a screen that has no tab bar. */
export function BottomInset(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
