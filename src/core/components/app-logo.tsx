import type { ReactNode } from 'react';
import { Image } from 'react-native';

import iconImage from '../../../assets/images/logo.png';

export function AppLogo({ size }: { readonly size: number }): ReactNode {
  return (
    <Image
      source={iconImage}
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
