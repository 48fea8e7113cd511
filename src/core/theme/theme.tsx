import { createContext, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { MAX_FONT_SCALE } from './tokens';

/** Below this width, in points at 100% text, a row no longer fits on one line. */
const MIN_ROW_WIDTH = 310;
const REGULAR_ROW_WIDTH = 360;

export interface Theme {
  readonly colors: Colors;
  readonly isDark: boolean;
  /** The system's text scale, capped at 200%. */
  readonly fontScale: number;
  /** Whether text is so large for the screen that rows must stack vertically. */
  readonly isLargeText: boolean;
  /** Whether a row fits on one line only with compact parts. */
  readonly isNarrow: boolean;
}

const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  fontScale: 1,
  isLargeText: false,
  isNarrow: false,
});

export function ThemeProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const rowWidth = dimensions.width / fontScale;
  const isLargeText = fontScale >= 1.5 || rowWidth < MIN_ROW_WIDTH;
  const isNarrow = !isLargeText && rowWidth < REGULAR_ROW_WIDTH;
  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isLargeText,
      isNarrow,
    }),
    [isDark, fontScale, isLargeText, isNarrow]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Creates a hook that returns the style sheet, built once for each theme. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T
): () => T {
  const stylesByTheme = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
