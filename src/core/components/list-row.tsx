import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  readonly title: string;
  readonly detail?: string;
  /** Makes the title a coloured, semibold action. */
  readonly actionColor?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** A pressable row of a card: a title, an optional detail line and icons. */
export function ListRow({
  title,
  detail,
  actionColor,
  leading,
  trailing,
  ...pressableProps
}: ListRowProps): ReactNode {
  return (
    <Touchable style={styles.row} {...pressableProps}>
      {leading}
      <View style={styles.text}>
        <AppText color={actionColor} weight={actionColor ? 600 : 400}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary">{detail}</AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
