import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/use-messages';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Card } from './card';

interface SkeletonProps {
  readonly width: DimensionValue;
  /** The height at 100% text. */
  readonly height: number;
}

/** A grey block that reserves the space of content that is loading. */
export function Skeleton({ width, height }: SkeletonProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <View
      style={{
        width,
        height: height * fontScale,
        borderRadius: radius.chip,
        backgroundColor: colors.track,
      }}
    />
  );
}

/** A card of loading rows. */
export function SkeletonCard({
  rowCount,
}: {
  readonly rowCount: number;
}): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <Card accessible role="progressbar" aria-label={t.loading}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="16%" height={30} />
          <Skeleton width="44%" height={18} />
          <Skeleton width="26%" height={38} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
});
