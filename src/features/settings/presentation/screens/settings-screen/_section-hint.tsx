import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';

export function SectionHint({ text }: { readonly text: string }): ReactNode {
  return (
    <AppText
      variant="secondary"
      style={{ paddingHorizontal: spacing.xs, paddingTop: spacing.sm }}
    >
      {text}
    </AppText>
  );
}
