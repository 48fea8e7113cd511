import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { radius } from '../theme/tokens';
import { type Glyph, Icon } from './icon';

interface IconDiscProps {
  readonly glyph: Glyph;
  readonly size: number;
}

/** An accent icon on a tinted circle. */
export function IconDisc({ glyph, size }: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor: colors.accentTint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} size={size * 0.46} color={colors.accent} />
    </View>
  );
}
