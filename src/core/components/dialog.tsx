import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { commonMessages } from '../i18n/common-messages';
import { useMessages } from '../i18n/use-messages';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { FloatingPanel } from './floating-panel';
import { IconButton } from './icon-button';

const MAX_DIALOG_WIDTH = 402;

interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /**
   * Stacked in order, tinted by default. They do not close the dialog. Without
   * them, a close button stays in view while the body scrolls.
   */
  readonly actions?: readonly ButtonAction[];
  /** Called for a tap on the scrim and for Android's back button. */
  readonly onDismiss: () => void;
  /** `bottom` suits a menu or a long body, within reach of the thumb. */
  readonly placement?: 'center' | 'bottom';
  readonly children?: ReactNode;
}

/** A modal panel that is open while it is mounted. It scrolls when too tall. */
export function Dialog({
  title,
  message,
  actions,
  onDismiss,
  placement = 'center',
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const t = useMessages(commonMessages);
  const heading = (
    <AppText
      role="heading"
      variant="cardTitle"
      maxScale={1.6}
      style={styles.title}
    >
      {title}
    </AppText>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <SafeAreaProvider>
        <View style={styles.scrim}>
          <Pressable
            accessible={false}
            focusable={false}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
          <SafeAreaView style={[styles.frame, styles[placement]]}>
            <FloatingPanel
              style={styles.panel}
              onAccessibilityEscape={onDismiss}
            >
              {!actions && (
                <View style={styles.header}>
                  {heading}
                  <IconButton
                    glyph={X}
                    label={t.close}
                    variant="track"
                    onPress={onDismiss}
                  />
                </View>
              )}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.content,
                  !actions && styles.belowHeader,
                ]}
              >
                {actions && heading}
                {message !== undefined && (
                  <AppText variant="secondary">{message}</AppText>
                )}
                {children}
                <View style={styles.actions}>
                  {actions?.map((action) => (
                    <Button key={action.label} variant="tinted" {...action} />
                  ))}
                </View>
              </ScrollView>
            </FloatingPanel>
          </SafeAreaView>
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    flexShrink: 1,
    borderRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: 20,
  },
  title: { flexShrink: 1 },
  belowHeader: { paddingTop: 0 },
  content: { padding: 20, gap: spacing.sm },
  actions: { marginTop: spacing.sm, gap: spacing.sm },
}));
