import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';

interface SectionTitleProps {
  readonly title: string;
  readonly action?: ButtonAction;
}

/** The heading above a card, with an optional text button beside it. */
export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="section"
        maxScale={1.6}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && (
        <Button variant="plain" isCompact style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1, paddingVertical: spacing.md },
  action: { paddingHorizontal: 0 },
});
