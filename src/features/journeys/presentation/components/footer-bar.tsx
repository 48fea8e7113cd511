import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomInset } from '@/core/components/screen';
import { createStyles } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

/** A bar below a screen's scrolling content, clear of the home indicator. */
export function FooterBar({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
      <BottomInset />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
