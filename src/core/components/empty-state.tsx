import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { Card } from './card';
import type { Glyph } from './icon';
import { IconDisc } from './icon-disc';

interface EmptyStateProps {
  readonly glyph: Glyph;
  readonly title: string;
  readonly message: string;
  /** The first is the main action. */
  readonly actions?: readonly ButtonAction[];
}

/** A card that stands in for missing content and offers the next step. */
export function EmptyState({
  glyph,
  title,
  message,
  actions = [],
}: EmptyStateProps): ReactNode {
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.summary}>
        <IconDisc glyph={glyph} size={64} />
        <AppText
          role="heading"
          variant="cardTitle"
          maxScale={1.6}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="secondary" style={styles.message}>
          {message}
        </AppText>
      </View>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'filled' : 'tinted'}
          {...action}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { alignItems: 'center', padding: spacing.sm, gap: spacing.xs },
  title: { textAlign: 'center', marginTop: spacing.sm },
  message: { textAlign: 'center' },
});
