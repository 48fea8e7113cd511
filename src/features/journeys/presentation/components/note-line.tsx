import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { type Glyph, Icon } from '@/core/components/icon';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

interface NoteLineProps {
  readonly glyph: Glyph;
  readonly text: string;
  /** Defaults to the secondary text colour. */
  readonly color?: string;
}

/** A line of secondary text after a small icon. */
export function NoteLine({ glyph, text, color }: NoteLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon glyph={glyph} size={16} color={color ?? colors.secondaryText} />
      </View>
      <AppText variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function WarningLine({ text }: Pick<NoteLineProps, 'text'>): ReactNode {
  const { colors } = useTheme();
  return (
    <NoteLine glyph={TriangleAlert} text={text} color={colors.tight.text} />
  );
}

/** Says what to change, beside the input that was refused. */
export function ErrorLine({ text }: Pick<NoteLineProps, 'text'>): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <View accessible role="alert">
      <NoteLine glyph={CircleAlert} text={text} color={colors.danger} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: spacing.xxs },
  text: { flex: 1 },
});
