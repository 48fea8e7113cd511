import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorPair, Colors } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { type Glyph, Icon } from './icon';
import { Touchable } from './touchable';

export type ButtonVariant = 'filled' | 'tinted' | 'plain' | 'danger';

export interface ButtonAction {
  readonly label: string;
  readonly onPress: () => void;
  readonly glyph?: Glyph;
  readonly variant?: ButtonVariant;
}

interface ButtonProps extends ButtonAction {
  /** 48 pt high, for use inside a row or a card. */
  readonly isCompact?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

function getButtonColors(colors: Colors, variant: ButtonVariant): ColorPair {
  return {
    filled: { fill: colors.accent, text: colors.onAccent },
    tinted: { fill: colors.accentTint, text: colors.accent },
    plain: { fill: 'transparent', text: colors.accent },
    danger: { fill: colors.dangerTint, text: colors.danger },
  }[variant];
}

export function Button({
  label,
  onPress,
  glyph,
  variant = 'filled',
  isCompact = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { fill, text } = getButtonColors(useTheme().colors, variant);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: fill },
        style,
      ]}
    >
      {glyph && <Icon glyph={glyph} size={20} color={text} />}
      <AppText
        variant={isCompact ? 'rowTitle' : 'body'}
        weight={600}
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: 54 },
  label: { flexShrink: 1, textAlign: 'center' },
});
