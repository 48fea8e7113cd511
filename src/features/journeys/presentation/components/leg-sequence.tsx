import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { LegBadge, type LegBadgeProps } from './leg-badge';

interface LegSequenceProps {
  readonly legs: readonly LegBadgeProps['leg'][];
  /** Follows the badges, on the same line if it fits. */
  readonly caption: string;
}

/** A journey's route numbers in travel order. */
export function LegSequence({ legs, caption }: LegSequenceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {legs.map((leg) => (
        <Fragment key={leg.index}>
          {leg.index > 0 && (
            <Icon glyph={ChevronRight} size={16} color={colors.secondaryText} />
          )}
          <LegBadge leg={leg} />
        </Fragment>
      ))}
      <AppText variant="secondary" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
  },
  caption: { flexShrink: 1, marginLeft: spacing.xxs },
});
