import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/theme';
import { CARD_SHADOW, radius, spacing } from '../theme/tokens';

interface CardProps extends ViewProps {
  /** Omit for a card of rows, which pad themselves. */
  readonly isPadded?: boolean;
}

export function Card({
  isPadded = false,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

interface CardSegmentProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  /** Whether a divider separates this segment from the one above. */
  readonly hasDivider?: boolean;
  readonly children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  children,
}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {hasDivider && !isFirst && <Divider />}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: CARD_SHADOW,
  },
  padded: { padding: spacing.lg },
  segment: { backgroundColor: colors.card },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: spacing.md,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
