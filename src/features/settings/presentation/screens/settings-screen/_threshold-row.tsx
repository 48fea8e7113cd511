import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import {
  getThresholdRange,
  type ThresholdName,
} from '../../../domain/settings';
import { settingsMessages } from '../../i18n';
import { useSettingsStore } from '../../settings-context';

interface ThresholdRowProps {
  readonly name: ThresholdName;
  readonly title: string;
  readonly swatchColor?: string;
  readonly formatValue: (value: number) => string;
}

/** A setting with minus and plus buttons, which disable at its limits. */
export function ThresholdRow({
  name,
  title,
  swatchColor,
  formatValue,
}: ThresholdRowProps): ReactNode {
  const styles = useStyles();
  const t = useMessages(settingsMessages);
  const { haptics } = useCore();
  const { settings, updateSettings } = useSettingsStore((state) => state);
  const value = settings[name];
  const { min, max, step } = getThresholdRange(settings, name);

  function changeValue(delta: number): void {
    void haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatValue(value + delta));
    void updateSettings({ [name]: value + delta });
  }

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {swatchColor !== undefined && (
          <View style={[styles.swatch, { backgroundColor: swatchColor }]} />
        )}
        <AppText style={styles.text}>{title}</AppText>
      </View>
      <View style={styles.stepper}>
        <IconButton
          glyph={Minus}
          label={t.decrease(title)}
          variant="plain"
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <AppText variant="rowTitle" style={styles.value}>
          {formatValue(value)}
        </AppText>
        <IconButton
          glyph={Plus}
          label={t.increase(title)}
          variant="plain"
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  label: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  swatch: { width: 12, height: 12, borderRadius: radius.round },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  value: { minWidth: 56, flexShrink: 1, textAlign: 'center' },
}));
