import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FloatingPanel } from '@/core/components/floating-panel';
import { Icon } from '@/core/components/icon';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { mapMessages } from '../../i18n';

/** Looks like the search field, and opens the Search tab. */
export function SearchButton(): ReactNode {
  const t = useMessages(mapMessages);
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => router.navigate(hrefs.search)}>
      <FloatingPanel style={styles.field}>
        <Icon glyph={Search} color={colors.secondaryText} />
        <AppText color={colors.secondaryText} maxScale={1.6}>
          {t.routeNumber}
        </AppText>
      </FloatingPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
  },
});
