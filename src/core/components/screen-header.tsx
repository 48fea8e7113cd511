import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/use-messages';
import { spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface ScreenHeaderProps {
  readonly title: ReactNode;
  /** Adds the back button, and makes a text title smaller. */
  readonly onBack?: () => void;
  /** Icon buttons at the trailing edge. */
  readonly children?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const t = useMessages(commonMessages);
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton glyph={ChevronLeft} label={t.back} onPress={onBack} />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant={onBack ? 'cardTitle' : 'screenTitle'}
            maxScale={1.3}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, paddingHorizontal: spacing.xxs },
});
