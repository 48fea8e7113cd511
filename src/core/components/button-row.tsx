import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Button, type ButtonAction } from './button';

interface ButtonRowProps {
  readonly actions: readonly ButtonAction[];
}

/** Compact buttons, tinted by default, that share a line and wrap if needed. */
export function ButtonRow({ actions }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant="tinted"
          isCompact
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
