import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../accessibility/use-announcement';
import type { ColorPair, Colors } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import type { ButtonAction } from './button';
import { ButtonRow } from './button-row';
import { type Glyph, Icon } from './icon';

type BannerTone = 'card' | 'neutral' | 'warning' | 'danger';

interface BannerProps {
  readonly glyph: Glyph;
  readonly title: string;
  readonly message?: string;
  readonly tone?: BannerTone;
  readonly actions?: readonly ButtonAction[];
}

function getBannerColors(colors: Colors, tone: BannerTone): ColorPair {
  return {
    card: { fill: colors.card, text: colors.text },
    neutral: { fill: colors.track, text: colors.text },
    warning: colors.tight,
    danger: { fill: colors.dangerTint, text: colors.danger },
  }[tone];
}

/** Explains a condition inside a screen, with the next step if there is one. */
export function Banner({
  glyph,
  title,
  message,
  tone = 'neutral',
  actions = [],
}: BannerProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { fill, text } = getBannerColors(colors, tone);
  useAnnouncement(tone === 'warning' || tone === 'danger' ? title : undefined);
  const messageText = message !== undefined && (
    <AppText variant="secondary" color={tone === 'card' ? undefined : text}>
      {message}
    </AppText>
  );
  return (
    <View
      style={[
        styles.banner,
        tone === 'card' && styles.card,
        { backgroundColor: fill },
      ]}
    >
      <View style={[styles.row, isLargeText && styles.centered]}>
        <Icon glyph={glyph} color={text} />
        <View style={styles.text}>
          <AppText variant="rowTitle" color={text}>
            {title}
          </AppText>
          {!isLargeText && messageText}
        </View>
      </View>
      {isLargeText && messageText}
      {actions.length > 0 && <ButtonRow actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  card: { paddingVertical: spacing.lg, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: spacing.md },
  centered: { alignItems: 'center' },
  text: { flex: 1, gap: spacing.xxs },
});
