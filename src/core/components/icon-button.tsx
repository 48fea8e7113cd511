import type { ReactNode } from 'react';

import { createStyles, useTheme } from '../theme/theme';
import { CARD_SHADOW, FLOATING_SHADOW, radius } from '../theme/tokens';
import { type Glyph, Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly glyph: Glyph;
  /** Spoken by the screen reader. */
  readonly label: string;
  readonly onPress: () => void;
  /** `card` is for the background, `floating` for the map, `track` for a sheet. */
  readonly variant?: 'card' | 'floating' | 'track' | 'filled' | 'plain';
  readonly isDisabled?: boolean;
}

export function IconButton({
  glyph,
  label,
  onPress,
  variant = 'card',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        glyph={glyph}
        color={variant === 'filled' ? colors.onAccent : colors.text}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  card: { backgroundColor: colors.card, boxShadow: CARD_SHADOW },
  floating: { backgroundColor: colors.floating, boxShadow: FLOATING_SHADOW },
  track: { backgroundColor: colors.track },
  filled: { backgroundColor: colors.accent },
  plain: {},
}));
