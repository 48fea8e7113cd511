import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useLanguage } from '../i18n/use-messages';
import { useTheme } from '../theme/theme';
import { MAX_FONT_SCALE } from '../theme/tokens';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_TOKENS,
  type TextVariant,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly weight?: FontWeight;
  /** Defaults to the text colour; the `secondary` variant is muted. */
  readonly color?: string;
  /** Uses Inter's tabular numerals in every language. */
  readonly isNumeric?: boolean;
  /** A lower limit than 200%, for text that is already large or cannot wrap. */
  readonly maxScale?: number;
}

/**
 * All text in the app. It follows the system's text size up to 200%, and applies
 * that scale itself: Android 14 and later scale a line height less than its font
 * size, which crowds and clips the lines.
 */
export function AppText({
  variant = 'body',
  weight,
  color,
  isNumeric = false,
  maxScale = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const language = useLanguage();
  const token = TEXT_TOKENS[variant];
  const fontWeight = weight ?? token.weight;
  const scale = Math.min(fontScale, maxScale);

  // Inter has no Chinese glyphs, and fallback glyphs would lose their weight.
  const font: TextStyle =
    isNumeric || language === 'en'
      ? { fontFamily: FONT_FAMILIES[fontWeight] }
      : { fontWeight };

  return (
    <Text
      allowFontScaling={false}
      style={[
        font,
        {
          fontSize: token.fontSize * scale,
          lineHeight: token.lineHeight * scale,
          color:
            color ??
            (variant === 'secondary' ? colors.secondaryText : colors.text),
        },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
