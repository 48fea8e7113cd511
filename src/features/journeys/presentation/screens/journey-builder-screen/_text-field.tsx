import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Card } from '@/core/components/card';
import { createStyles, useTheme } from '@/core/theme/theme';
import { MAX_FONT_SCALE, spacing } from '@/core/theme/tokens';
import { FONT_FAMILIES, TEXT_TOKENS } from '@/core/theme/typography';

/** Far above any name or query; it bounds what a paste can bring in. */
const MAX_INPUT_LENGTH = 600;

interface TextFieldProps extends TextInputProps {
  readonly hasError?: boolean;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** A one-line input that takes the focus when it appears. */
export function TextField({
  hasError = false,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card style={[styles.field, hasError && styles.invalid]}>
      {leading}
      <TextInput
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: spacing.xs,
    color: colors.text,
    fontFamily: FONT_FAMILIES[500],
    fontSize: TEXT_TOKENS.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
