import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { AppTextInput } from '@/core/components/app-text-input';
import { Card } from '@/core/components/card';
import { createStyles } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

/** Far above any name or query; it bounds what a paste can bring in. */
const MAX_INPUT_LENGTH = 600;

interface TextFieldProps extends TextInputProps {
  readonly hasError?: boolean;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** A one-line input that takes the focus when it appears. */
export function TextField({
  hasError = false,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.field, hasError && styles.invalid]}>
      {leading}
      <AppTextInput
        autoFocus
        variant="body"
        weight={500}
        maxLength={MAX_INPUT_LENGTH}
        {...inputProps}
      />
      {trailing}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
}));
