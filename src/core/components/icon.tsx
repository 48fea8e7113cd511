import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';

const MAX_ICON_SCALE = 1.4;

export type Glyph = LucideIcon;

interface IconProps {
  /** Import one at a time: `lucide-react-native/icons/bus`. */
  readonly glyph: Glyph;
  readonly size?: number;
  readonly color?: string;
}

/** A decorative icon that grows with large text. */
export function Icon({
  glyph: GlyphComponent,
  size = 22,
  color,
}: IconProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <View aria-hidden>
      <GlyphComponent
        size={size * Math.min(fontScale, MAX_ICON_SCALE)}
        color={color ?? colors.text}
      />
    </View>
  );
}
