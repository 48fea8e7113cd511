import { type ErrorBoundaryProps, router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { spacing } from '@/core/theme/tokens';

import { shellMessages } from '../i18n';

function FallbackScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  const t = useMessages(shellMessages);
  return (
    <FallbackScreen
      glyph={Compass}
      title={t.notFoundTitle}
      message={t.notFoundMessage}
      actions={[{ label: t.goHome, onPress: () => router.replace(hrefs.home) }]}
    />
  );
}

/** Replaces the app after an error in rendering. The stores keep running. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useMessages(shellMessages);
  const common = useMessages(commonMessages);
  return (
    <FallbackScreen
      glyph={TriangleAlert}
      title={t.errorTitle}
      message={t.errorMessage}
      actions={[{ label: common.retry, onPress: retry }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
