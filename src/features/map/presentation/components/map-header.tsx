import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FloatingPanel } from '@/core/components/floating-panel';
import { IconButton } from '@/core/components/icon-button';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { MIN_TOUCH_SIZE, spacing } from '@/core/theme/tokens';

interface MapHeaderProps {
  readonly title?: string;
  readonly onBack: () => void;
}

/** The back button and the title that float over a map. */
export function MapHeader({ title, onBack }: MapHeaderProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View style={styles.header}>
      <IconButton
        variant="floating"
        glyph={ChevronLeft}
        label={t.back}
        onPress={onBack}
      />
      {title !== undefined && (
        <FloatingPanel style={styles.title}>
          <AppText role="heading" variant="rowTitle" maxScale={1.4}>
            {title}
          </AppText>
        </FloatingPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
