import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStyles, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_TOKENS,
  type TextVariant,
} from '../theme/typography';

interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  readonly variant: TextVariant;
  readonly weight: FontWeight;
}

/** A one-line input that fills its row, and scales like `AppText`. */
export function AppTextInput({
  variant,
  weight,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      allowFontScaling={false}
      placeholderTextColor={colors.secondaryText}
      // Android fills the selection with this colour; iOS derives a tint.
      selectionColor={
        Platform.OS === 'android' ? colors.accentTint : colors.accent
      }
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[
        styles.input,
        {
          fontFamily: FONT_FAMILIES[weight],
          fontSize: TEXT_TOKENS[variant].fontSize * fontScale,
        },
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingVertical: spacing.xs,
    color: colors.text,
  },
}));
