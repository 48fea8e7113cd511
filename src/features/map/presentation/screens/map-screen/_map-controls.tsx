import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FloatingPanel } from '@/core/components/floating-panel';
import { useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';
import { MissingOperatorsBanner } from '@/features/catalog/presentation/components/missing-operators-banner';

import { mapMessages } from '../../i18n';
import { SearchButton } from './_search-button';

/** @param showsHints - Whether to explain the markers, and any that are missing. */
export function MapControls({
  showsHints,
}: {
  readonly showsHints: boolean;
}): ReactNode {
  const t = useMessages(mapMessages);
  return (
    <View style={styles.column}>
      <SearchButton />
      {showsHints && (
        <>
          <MissingOperatorsBanner />
          <FloatingPanel style={styles.hint}>
            <AppText variant="secondary" weight={500} maxScale={1.4}>
              {t.tapStop}
            </AppText>
          </FloatingPanel>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    pointerEvents: 'none',
  },
});
