import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { getLegColor } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import type { JourneyLeg } from '../../domain/models';

export interface LegBadgeProps {
  readonly leg: Pick<JourneyLeg, 'index' | 'routeNumber'>;
}

/** A leg's route number on the colour of its line. It never shrinks. */
export function LegBadge({ leg }: LegBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: getLegColor(colors, leg.index) },
      ]}
    >
      <AppText
        testID="route-number"
        variant="rowTitle"
        weight={700}
        color={colors.onAccent}
        isNumeric
        style={styles.number}
      >
        {leg.routeNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge + 2,
  },
  number: { fontVariant: ['proportional-nums'] },
});
