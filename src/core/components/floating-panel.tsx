import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { FLOATING_SHADOW, radius } from '../theme/tokens';

/** A translucent panel over the map or a scrim. Android draws only the tint. */
export function FloatingPanel({
  style,
  children,
  ...viewProps
}: ViewProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <BlurView tint={isDark ? 'dark' : 'light'} style={styles.layer} />
      <View style={[styles.layer, { backgroundColor: colors.floating }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
