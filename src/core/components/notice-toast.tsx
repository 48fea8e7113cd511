import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAnnouncement } from '../accessibility/use-announcement';
import { useCore } from '../core-context';
import { commonMessages } from '../i18n/common-messages';
import { useLanguage, useMessages } from '../i18n/use-messages';
import { useTheme } from '../theme/theme';
import { spacing, TRANSITION_MS } from '../theme/tokens';
import { AppText } from './app-text';
import { FloatingPanel } from './floating-panel';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const INFO_DURATION_MS = 5_000;

/** Shows the notice store's message above every screen. */
export function NoticeToast(): ReactNode {
  const { notice, dismissNotice } = useStore(useCore().noticeStore);
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const language = useLanguage();
  const t = useMessages(commonMessages);
  const text =
    typeof notice?.text === 'object' ? notice.text[language] : notice?.text;

  useAnnouncement(text);

  useEffect(() => {
    if (notice?.tone !== 'info') return;
    const timeout = setTimeout(dismissNotice, INFO_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice, dismissNotice]);

  if (notice === null) return null;
  const isError = notice.tone === 'error';
  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_MS)}
      style={[styles.position, { top: top + spacing.sm }]}
    >
      <FloatingPanel role="alert" style={styles.panel}>
        <Icon
          glyph={isError ? CircleAlert : CircleCheck}
          color={isError ? colors.danger : colors.accent}
        />
        <AppText variant="secondary" color={colors.text} style={styles.text}>
          {text}
        </AppText>
        <IconButton
          glyph={X}
          label={t.close}
          variant="plain"
          onPress={dismissNotice}
        />
      </FloatingPanel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
  },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1, minWidth: 0 },
});
