import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCore } from '../core-context';
import { createStyles, useTheme } from '../theme/theme';
import { CARD_SHADOW, radius, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<T extends string> {
  /** Spoken by the screen reader. */
  readonly label: string;
  readonly options: readonly { readonly value: T; readonly label: string }[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

/** One choice among a few. The segments stack when text is large. */
export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useCore();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              if (isSelected) return;
              void haptics.playSelection();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondary"
              weight={600}
              color={isSelected ? colors.text : colors.secondaryText}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segment: {
    flex: isLargeText ? undefined : 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.thumb, boxShadow: CARD_SHADOW },
  label: { textAlign: 'center' },
}));
