import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';

/** A very long stop name scrolls, so that it cannot push the map away. */
const MAX_HEIGHT_RATIO = 0.25;

interface PickerSummaryProps {
  readonly title: string;
  readonly detail?: string;
}

/** Says what a picker's button will choose. */
export function PickerSummary({
  title,
  detail,
}: PickerSummaryProps): ReactNode {
  const { height } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <ScrollView
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
      contentContainerStyle={{ gap: spacing.xxs, paddingBottom: spacing.xs }}
    >
      <AppText variant="rowTitle" maxScale={1.4}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="secondary" maxScale={1.4}>
          {detail}
        </AppText>
      )}
    </ScrollView>
  );
}
