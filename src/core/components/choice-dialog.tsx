import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { ListRow } from './list-row';

interface ChoiceDialogProps<T> {
  readonly title: string;
  readonly options: readonly {
    readonly value: T;
    readonly title: string;
    readonly detail?: string;
  }[];
  readonly value: T;
  readonly onChange: (value: T) => void;
  /** Also called after a choice. */
  readonly onDismiss: () => void;
}

/** A menu of options with the current one ticked. */
export function ChoiceDialog<T extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: ChoiceDialogProps<T>): ReactNode {
  const { colors } = useTheme();
  return (
    <Dialog title={title} placement="bottom" onDismiss={onDismiss}>
      <View role="radiogroup" style={{ marginHorizontal: -spacing.lg }}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.title}
            detail={option.detail}
            trailing={
              option.value === value && (
                <Icon glyph={Check} color={colors.accent} />
              )
            }
            onPress={() => {
              onDismiss();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
